// Saves the data formats of the current release, which every later release must be able to open.
// Usage: npx tsx test/release/create-fixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDeviceFiles } from './device-files';
import { createServerDump } from './server-dump';
import { version } from '../../apps/api/package.json';

const DEVICE_DIRECTORY = path.join(__dirname, 'fixtures', version);
const SERVER_DIRECTORY = path.join(__dirname, '../../apps/api/src/database/fixtures');

async function createFixtures() {
  const { databaseFile, backupJson } = await createDeviceFiles();
  mkdirSync(DEVICE_DIRECTORY, { recursive: true });
  writeFileSync(path.join(DEVICE_DIRECTORY, 'device.db'), databaseFile);
  writeFileSync(path.join(DEVICE_DIRECTORY, 'backup.json'), backupJson);
  writeFileSync(path.join(SERVER_DIRECTORY, `${version}.sql`), await createServerDump());
}

void createFixtures();
