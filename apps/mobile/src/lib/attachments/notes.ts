import type { Transaction } from '@/lib/db/transaction';

export function addNote(transaction: Transaction, taskId: string, text: string): Promise<void> {
  return transaction.putRecords('attachment', [
    { id: transaction.createId(), taskId, kind: 'note', text, createdAt: transaction.now },
  ]);
}

/** Also revives a note that another device deleted while it was being edited. */
export function updateNote(transaction: Transaction, id: string, text: string): Promise<void> {
  return transaction.updateRecords('attachment', [{ id, text, deletedAt: null }]);
}
