import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './connection';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('fernday_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
