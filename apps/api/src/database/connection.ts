import { SECOND_MS } from '@fernday/core';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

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

  return drizzle(pool, { casing: 'snake_case' });
}
