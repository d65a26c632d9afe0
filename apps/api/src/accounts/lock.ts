import { eq } from 'drizzle-orm';

import { accounts } from './tables';
import { UnauthorizedError } from '../api-error';
import type { Transaction } from '../database/connection';

/** Holds the account's row lock until `transaction` ends. Throws if the account was deleted. */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<typeof accounts.$inferSelect> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw new UnauthorizedError();
  return account;
}
