import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, runAdminQuery } from '../../dev/api/local-postgres';

type TestDatabase = { url: string; drop(): Promise<void> };

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `fernday_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`drop database ${name} with (force)`);
    },
  };
}
