import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createSyncDevice,
  createTaskOp,
  createTestDatabase,
  signIn,
  startTestServer,
} from '@test/api';

import { createDatabase } from './connection';
import { migrateDatabase } from './migrate';
import journal from '../../migrations/meta/_journal.json';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

let testDatabase, database;
beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase(testDatabase.url);
});
afterEach(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

test('concurrent connections apply each migration once', async () => {
  await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(database)));
  const { rowCount } = await database.execute('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});

test.each(readdirSync(FIXTURES_DIRECTORY))(
  'an account in the dump %s still syncs',
  async (fileName) => {
    await database.$client.query(readFileSync(path.join(FIXTURES_DIRECTORY, fileName), 'utf8'));
    const server = await startTestServer({ databaseUrl: testDatabase.url });
    try {
      const device = createSyncDevice(await signIn(server, 'dump@example.com'));
      const { records } = await device.sync([createTaskOp()]);
      expect(records.map(({ payload }) => payload)).toMatchObject([
        { title: 'Water the ferns 🌿', dueDate: '2027-01-08' },
        { title: 'Fill the can' },
        { title: 'Buy milk', deletedAt: expect.any(Number) },
      ]);
    } finally {
      await server.close();
    }
  },
);

test('the due dates in the dump of 1.0.0 are indexed for the calendar feed', async () => {
  await database.$client.query(readFileSync(path.join(FIXTURES_DIRECTORY, '1.0.0.sql'), 'utf8'));
  // The dump clears the connection's search path.
  await database.execute('reset search_path');
  await migrateDatabase(database);

  const { rows } = await database.execute('select due_date from records order by seq');
  expect(rows.map((row) => row.due_date)).toEqual(['2027-01-08', null, null]);
});
