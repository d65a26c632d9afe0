import { eq } from 'drizzle-orm';

import { createOp, createSyncDevice, createTaskOp, signIn, startTestServer } from '@test/api';

import { accounts } from '../accounts/tables';

let server, session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  session = await signIn(server);
});

const requestExport = (body?) => session.sendRequest('POST', '/exports', body);
const readLastAttachments = () =>
  server.smtp.messages.at(-1).attachments.map(({ content }) => content.toString());

async function collectStatuses(requestCount) {
  const statuses = [];
  while (statuses.length < requestCount) statuses.push((await requestExport()).status);
  return statuses;
}

test('the CSV lists live tasks with their category and status', async () => {
  const category = createOp('category', { name: 'Café', color: '#112233', icon: 'cafe' });
  const doneTask = createTaskOp({ title: '=1+1', categoryId: category.entityId, sortOrder: 2 });
  await createSyncDevice(session).sync([
    category,
    doneTask,
    createOp('completion', { status: 'done' }, doneTask.entityId),
    createTaskOp({ title: 'Open', dueDate: '2027-03-04', sortOrder: 1 }),
    createTaskOp({ title: 'Deleted', deletedAt: Date.now() }),
  ]);
  await requestExport();
  expect(readLastAttachments()[0].split('\r\n')).toEqual([
    '\uFEFFtitle,due,priority,category,status,notes',
    'Open,2027-03-04,none,,open,',
    `"'=1+1",,none,Café,done,`,
    '',
  ]);
});

test("the mail goes to the account's address, whatever the request names", async () => {
  await requestExport({ to: 'other@example.com' });
  expect(server.smtp.messages.at(-1)).toMatchObject({
    to: session.account.email,
    text: expect.stringContaining('no images, audio'),
  });
});

test('an export holds nothing of another account', async () => {
  await createSyncDevice(await signIn(server)).sync([createTaskOp({ title: 'Private' })]);
  await requestExport();
  const [csv, json] = readLastAttachments();
  expect([csv.includes('Private'), JSON.parse(json).records]).toEqual([false, []]);
});

test('the sixth export in an hour is refused', async () => {
  expect(await collectStatuses(6)).toEqual([204, 204, 204, 204, 204, 429]);
});

test('attempts during a mail outage do not count towards the limit', async () => {
  server.smtp.setAvailable(false);
  const statuses = await collectStatuses(6);
  server.smtp.setAvailable(true);
  expect(statuses).toEqual([503, 503, 503, 503, 503, 503]);
});

test('an account that is too large to mail is refused with its size', async () => {
  await server.services.database
    .update(accounts)
    .set({ recordBytes: 40 * 1024 * 1024 })
    .where(eq(accounts.id, session.account.id));
  expect((await (await requestExport()).json()).message).toContain('40 MB');
});
