import type { Database, Transaction } from '../../apps/api/src/database/connection';

/** Returns how many rows of the `records` table PostgreSQL reads for `query`. */
export function countRowsRead(
  database: Database,
  query: (transaction: Transaction) => Promise<unknown>,
): Promise<number> {
  return database.transaction(async (transaction) => {
    async function readCounter() {
      const { rows } = await transaction.execute(
        "select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'records'",
      );
      return Number(rows[0]!.count);
    }
    const countBefore = await readCounter();
    await query(transaction);
    return (await readCounter()) - countBefore;
  });
}
