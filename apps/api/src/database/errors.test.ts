import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createDatabase } from './connection';
import { isDatabaseUnavailableError } from './errors';

test('a missing Unix socket means that the database is unavailable', async () => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'fernday-socket-'));
  const database = createDatabase(`postgres://fernday@${encodeURIComponent(directory)}/fernday`);
  const error = await database.execute('select 1').catch((cause) => cause);
  await Promise.all([database.$client.end(), rm(directory, { recursive: true })]);

  expect(isDatabaseUnavailableError(error)).toBe(true);
});
