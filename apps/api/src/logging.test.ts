import {
  createEmailAddress,
  createSignInFlow,
  createSyncDevice,
  createTaskOp,
  readSignInCode,
  signIn,
  startTestServer,
} from '@test/api';

const PRIVATE_TEXT = 'private-task-title';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function readLog() {
  return server.logLines.splice(0).join('');
}

test('a sign-in logs no address, code or token', async () => {
  const { account, token } = await signIn(server);
  const log = readLog();
  expect(log).toContain('/auth/session');
  expect(log).not.toContain(account.email);
  expect(log).not.toContain(token);
  expect(log).not.toMatch(
    new RegExp(`[^\\d.]${readSignInCode(server.smtp, account.email)}[^\\d,]`),
  );
});

test('a request is logged by its route pattern', async () => {
  const session = await signIn(server);
  await session.sendRequest('DELETE', `/account/sessions/${PRIVATE_TEXT}?code=${PRIVATE_TEXT}`);
  await session.sendRequest('POST', `/${PRIVATE_TEXT}`);
  const log = readLog();
  expect(log).toContain('"route":"/account/sessions/:id"');
  expect(log).not.toContain(PRIVATE_TEXT);
});

test('a failed query is logged with its SQLSTATE and without its parameters', async () => {
  await server.services.database.execute('alter table records add check (size_bytes < 0)');
  const device = createSyncDevice(await signIn(server));
  await expect(device.sync([createTaskOp({ title: PRIVATE_TEXT })])).rejects.toThrow('500');
  const log = readLog();
  expect(log).toContain('"code":"23514"');
  expect(log).not.toContain(PRIVATE_TEXT);
});

test('a failed e-mail is logged without its recipient', async () => {
  const email = createEmailAddress();
  server.smtp.setAvailable(false);
  await createSignInFlow(server.url).requestCode(email);
  server.smtp.setAvailable(true);
  const log = readLog();
  expect(log).toContain('mail_unavailable');
  expect(log).not.toContain(email);
});
