// After a release ships, its fixtures never change. Until then, `create-fixtures.ts` renews them.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_ENTITIES } from '@fernday/core/backup';
import { noop, omit, sortBy } from 'es-toolkit';

import { createJsonSource } from '@/lib/backup/archive';
import { restoreBackup } from '@/lib/backup/restore-backup';
import { attachmentFiles } from '@/lib/db/schema';
import { openSqlJsDriver } from '@test/device/sql-js-driver';
import { openTestDatabase } from '@test/device/test-database';
import { countOps, listRecords } from '@test/sync/fixtures';

import { version as currentVersion } from '../../apps/api/package.json';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

const readFixture = (version, fileName) =>
  readFileSync(path.join(FIXTURES_DIRECTORY, version, fileName));
const readBackupRecords = (version) =>
  JSON.parse(String(readFixture(version, 'backup.json'))).records;
const readSchema = ({ driver }) =>
  driver.runQuery('select name, sql from sqlite_schema order by name', []);
const sortRecords = (records) => sortBy(records, ['entity', 'id']);

async function listAllRecords(database) {
  const records = [];
  for (const entity of BACKUP_ENTITIES) {
    const entityRecords = await listRecords({ database }, entity);
    records.push(...entityRecords.map((record) => ({ ...record, entity })));
  }
  return sortRecords(records);
}

test('the fixtures of the current release hold every entity', () => {
  const entities = readBackupRecords(currentVersion).map(({ entity }) => entity);
  expect(new Set(entities)).toEqual(new Set(BACKUP_ENTITIES));
});

describe.each(readdirSync(FIXTURES_DIRECTORY))('release %s', (version) => {
  const expectedRecords = sortRecords(readBackupRecords(version));

  test('its backup restores every field of every record', async () => {
    const database = await openTestDatabase();
    const source = createJsonSource(readFixture(version, 'backup.json'));

    await database.write((transaction) => restoreBackup(transaction, source, noop));

    expect(await listAllRecords(database)).toMatchObject(
      expectedRecords.map((record) => omit(record, ['updatedAt'])),
    );
  });

  describe('its device database', () => {
    let database;
    beforeAll(async () => {
      const driver = await openSqlJsDriver(readFixture(version, 'device.db'));
      database = await openTestDatabase({ driver });
    });

    test('migrates to the schema of a new install', async () => {
      expect(await readSchema(database)).toEqual(await readSchema(await openTestDatabase()));
    });

    test('keeps every field of every record', async () => {
      expect(await listAllRecords(database)).toMatchObject(expectedRecords);
    });

    test('keeps its replaced edit', async () => {
      expect(await listRecords({ database }, 'replacedEdit')).toMatchObject([
        { fields: { title: 'Order seeds' } },
      ]);
    });

    test('keeps its unsent changes', async () => {
      expect(await countOps({ database })).toBe(2);
    });

    test('keeps its queued upload', async () => {
      const files = await database.read((orm) => orm.select().from(attachmentFiles));
      expect(files).toMatchObject([{ uploadState: 'local' }]);
    });
  });
});
