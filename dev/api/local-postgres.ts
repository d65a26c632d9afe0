import os from 'node:os';

import { Client, type QueryResult } from 'pg';

/** `DATABASE_URL`, or `fernday_dev` on the local server as the operating system's user. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(os.userInfo().username)}@localhost:5432/fernday_dev`;

/** Returns the URL of another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the `postgres` maintenance database. */
export async function runAdminQuery(text: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
