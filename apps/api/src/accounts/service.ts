import type { Account } from '@fernday/core';
import { eq, sql } from 'drizzle-orm';

import { calendarFeeds } from '../calendar-feed/tables';
import { type Database, runTransaction } from '../database/connection';
import type { Services } from '../services';
import { accounts, sessions } from './tables';
import { authorizationCodes, emailCodes } from '../sign-in/tables';
import { records } from '../sync/tables';

export async function findOrCreateAccount(
  { database, clock }: Services,
  email: string,
): Promise<Account> {
  const [account] = await database
    .insert(accounts)
    .values({ email, createdAt: clock.now() })
    // DO NOTHING would return no row for an existing account.
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id, email: accounts.email });
  return account!;
}

export async function deleteAccount({ database }: Services, accountId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // The account goes first: its row lock waits for a running sync and stops any later one.
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
    await transaction.delete(records).where(eq(records.accountId, accountId));
  });
}

/**
 * Invalidates every cursor and credential. A restored dump reuses sequence numbers that devices
 * have already seen, and contains credentials that were revoked after it was taken.
 */
export async function invalidateClientState(database: Database): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.update(accounts).set({ epoch: sql`gen_random_uuid()` });
    await transaction.delete(sessions);
    await transaction.delete(emailCodes);
    await transaction.delete(authorizationCodes);
    await transaction.delete(calendarFeeds);
  });
}
