import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import { z } from 'zod';

import { createHttpClient } from './http-client';

const TOKEN = 'secret-token';

let server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function sendRequest(handleRequest, config = {}) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createHttpClient(`http://127.0.0.1:${server.address().port}`);
  return client.sendRequest({ url: '/', credentials: { token: TOKEN }, ...config }, z.object({}));
}

function replyWithRateLimit(_request, response) {
  response.writeHead(429, { 'content-type': 'application/json', 'retry-after': '7' });
  response.end(JSON.stringify({ error: 'rate_limited', message: 'Slow down.' }));
}

test.each(['json', 'arraybuffer'])(
  'an error body is read when responseType is %s',
  async (responseType) => {
    await expect(sendRequest(replyWithRateLimit, { responseType })).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
      message: 'Slow down.',
      retryAfterMs: 7000,
    });
  },
);

test('the page of a captive portal is an invalid response', async () => {
  const result = sendRequest((_request, response) => response.end('<h1>Free Wi-Fi</h1>'));

  await expect(result).rejects.toMatchObject({ status: null, code: 'invalid_response' });
});

test('a server that does not answer in time is unreachable', async () => {
  await expect(sendRequest(() => {}, { timeout: 20 })).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an error does not contain the token', async () => {
  const error = await sendRequest(replyWithRateLimit).catch((reason) => reason);

  expect(inspect(error, { depth: null })).not.toContain(TOKEN);
});
