import { createSignInFlow, readSignInCode, signIn, startTestServer } from '@test/api';

import { isEmailAllowed } from './allow-list';
import { sendEmailCode } from './email-codes';

const ALLOWED_EMAILS = ['ann@example.com', '@example.org'];

let server;
beforeAll(async () => {
  server = await startTestServer({ allowedEmails: ALLOWED_EMAILS });
});
afterAll(() => server.close());

test.each([
  ['ann@example.com', true],
  ['bob@example.org', true],
  ['joann@example.com', false],
  ['bob@mail.example.org', false],
  ['bob@notexample.org', false],
])('%s is allowed: %s', (email, expected) => {
  expect(isEmailAllowed(email, ALLOWED_EMAILS)).toBe(expected);
});

test('a listed address signs in', async () => {
  expect((await signIn(server, 'ann@example.com')).account.email).toBe('ann@example.com');
});

test('the page is the same for a listed and an unlisted address', async () => {
  const flow = createSignInFlow(server.url);
  const readPage = async (email) =>
    (await (await flow.requestCode(email)).text()).replaceAll(email, '');
  expect(await readPage('eve@example.com')).toBe(await readPage('ann@example.com'));
});

test('an unlisted address is mailed the reason instead of a code', async () => {
  await createSignInFlow(server.url).requestCode('eve@example.com');
  expect(server.smtp.messages.at(-1).text).toMatch(/^This Fernday server is private\D+$/);
});

test('a valid code does not sign in an unlisted address', async () => {
  const email = 'removed@example.com';
  await sendEmailCode(
    { ...server.services, allowedEmails: undefined },
    { email, clientAddress: '::1' },
  );
  const response = await createSignInFlow(server.url).submitCode(
    email,
    readSignInCode(server.smtp, email),
  );
  expect(response.status).toBe(400);
});
