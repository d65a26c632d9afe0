import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/connection';

/** Each payload is `<accountId>:<headSeq>`. */
export const CHANGES_CHANNEL = 'fernday_changes';

const BATCH_DELAY_MS = 25;

export type ChangePublisher = {
  publishChange(accountId: string, headSeq: number): void;
  flushChanges(): Promise<void>;
};

/**
 * Sends notifications in batches, after the writes have committed. NOTIFY inside a transaction takes
 * a global lock through the commit's disk flush, which would serialize the writes of all accounts.
 * A lost notification delays a device only until its next long poll.
 */
export function createChangePublisher(database: Database, log: FastifyBaseLogger): ChangePublisher {
  const pendingPayloads: string[] = [];

  async function flushChanges(): Promise<void> {
    if (pendingPayloads.length === 0) return;
    const payloads = sql.param(pendingPayloads.splice(0));
    try {
      await database.execute(
        sql`select pg_notify(${CHANGES_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`,
      );
    } catch (error) {
      log.warn({ err: error }, 'change notification failed');
    }
  }

  function publishChange(accountId: string, headSeq: number): void {
    if (pendingPayloads.length === 0) setTimeout(flushChanges, BATCH_DELAY_MS);
    pendingPayloads.push(`${accountId}:${headSeq}`);
  }

  return { publishChange, flushChanges };
}
