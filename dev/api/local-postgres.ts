import { existsSync } from 'node:fs';
import os from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

// Linux packages require a password over TCP, and none on their socket. Homebrew and Postgres.app
// require none over TCP.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const LOCAL_HOST = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
  ? encodeURIComponent(LINUX_SOCKET_DIRECTORY)
  : 'localhost';

/** `DATABASE_URL`, or `fernday_dev` on the local server as the operating system's user. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(os.userInfo().username)}@${LOCAL_HOST}:5432/fernday_dev`;

/** Returns the URL of another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement in the `postgres` maintenance database. */
export function runAdminQuery(statement: string): Promise<void> {
  return runQuery(getDatabaseUrl('postgres'), statement);
}

export async function ensureDevDatabase(): Promise<void> {
  try {
    await runQuery(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) throw error;
    const name = decodeURI(new URL(DEV_DATABASE_URL).pathname.slice(1));
    await runAdminQuery(`create database ${escapeIdentifier(name)}`);
  }
}
