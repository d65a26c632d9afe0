import { createClientAddress, signIn, startTestServer } from '@test/api';

import { MAX_FAILURES_PER_MINUTE } from './authentication';

const LIMITED_ADDRESS = createClientAddress();

let server;
beforeAll(async () => {
  server = await startTestServer();
  for (let index = 0; index < MAX_FAILURES_PER_MINUTE; index++) {
    await sendRequest(LIMITED_ADDRESS, `unknown-${index}`);
  }
});
afterAll(() => server.close());

function sendRequest(clientAddress, token) {
  const headers = { authorization: `Bearer ${token}`, 'x-forwarded-for': clientAddress };
  return server.app.inject({ url: '/account/sessions', headers });
}

describe('after too many invalid tokens from one address', () => {
  test('a further one is rate-limited', async () => {
    expect(await sendRequest(LIMITED_ADDRESS, 'unknown')).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  test('a valid session at that address is served', async () => {
    const { token } = await signIn(server);
    expect((await sendRequest(LIMITED_ADDRESS, token)).statusCode).toBe(200);
  });

  test('an invalid token from another address gets a 401', async () => {
    expect((await sendRequest(createClientAddress(), 'unknown')).statusCode).toBe(401);
  });
});
