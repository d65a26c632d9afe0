// Writes the database dump of the current release, which every later release must be able to open.
// Usage: npx tsx test/api/create-dump-fixture.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { startTestServer } from './server';
import { signIn } from './sign-in';
import { createDeleteOp, createOp, createSyncDevice, createTaskOp } from './sync-device';
import { version } from '../../apps/api/package.json';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../apps/api/src/database/fixtures');
/** Blank lines, comments, and the meta-commands that only psql understands. */
const NON_SQL_LINE_PATTERN = /^(--.*|\\.*)?\n/gm;

async function createDumpFixture() {
  const server = await startTestServer();
  try {
    const task = createTaskOp({ title: 'Water the ferns 🌿', dueDate: '2027-01-08', allDay: true });
    await createSyncDevice(await signIn(server, 'dump@example.com')).sync([
      task,
      createOp('subTask', { taskId: task.entityId, title: 'Fill the can' }),
      createDeleteOp(createTaskOp({ title: 'Buy milk' })),
    ]);

    const dumpArguments = ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl];
    const dump = execFileSync('pg_dump', dumpArguments, { encoding: 'utf8' });
    writeFileSync(
      path.join(FIXTURES_DIRECTORY, `${version}.sql`),
      dump.replace(NON_SQL_LINE_PATTERN, ''),
    );
  } finally {
    await server.close();
  }
}

void createDumpFixture();
