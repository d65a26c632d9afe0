import { SECOND_MS } from '@fernday/core';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Connects lazily. The caller closes the pool with `database.$client.end()`. */
export function createDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });

  // A lost connection emits `error`, which ends the process when it has no listener. The pool
  // discards that connection, and a query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return drizzle(pool, DRIZZLE_CONFIG);
}

/**
 * Use this in place of `database.transaction`, which never releases a connection on which BEGIN
 * fails. After `POOL_SIZE` such failures, the process could run no query until it was restarted.
 */
export async function runTransaction<T>(
  database: Database,
  operation: (transaction: Transaction) => Promise<T>,
  config?: PgTransactionConfig,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(operation, config);
  } finally {
    client.release();
  }
}
