import { createTestDatabase } from '@test/api';

import { createDatabase } from './connection';
import { migrateDatabase } from './migrate';
import journal from '../../migrations/meta/_journal.json';

let testDatabase, databases;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
  databases = Array.from({ length: 3 }, () => createDatabase(testDatabase.url));
});
afterAll(async () => {
  await Promise.all(databases.map((database) => database.$client.end()));
  await testDatabase.drop();
});

test('servers that start together apply each migration once', async () => {
  await Promise.all(databases.map(migrateDatabase));
  const { rowCount } = await databases[0].execute('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});
