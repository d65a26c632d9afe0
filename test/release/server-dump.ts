import { execFileSync } from 'node:child_process';

import {
  createDeleteOp,
  createOp,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';

/** Blank lines, comments, and the meta-commands that only psql understands. */
const NON_SQL_LINE_PATTERN = /^(--.*|\\.*)?\n/gm;

/** Returns the SQL dump of a server with one account. */
export async function createServerDump() {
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
    return dump.replace(NON_SQL_LINE_PATTERN, '');
  } finally {
    await server.close();
  }
}
