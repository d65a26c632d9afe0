import { runTransaction, type SqliteDriver } from './driver';
import { initialMigration } from './migrations/001-initial';

// Append only. `PRAGMA user_version` holds the number of migrations that a database has applied.
const MIGRATIONS = [initialMigration];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number) {
    super(`Database version ${version} exceeds supported version ${MIGRATIONS.length}.`);
  }
}

export async function migrateDatabase(driver: SqliteDriver): Promise<void> {
  const [row] = await driver.runQuery('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runTransaction(driver, () =>
      driver.runScript(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}
