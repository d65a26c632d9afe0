import { randomUUID } from 'node:crypto';

import { signIn, startTestServer } from '@test/api';

const APP_ORIGIN = 'http://localhost:8081';

let server, document, operations;
beforeAll(async () => {
  server = await startTestServer({ extraAppOrigins: [APP_ORIGIN] });
  document = (await server.app.inject('/openapi.json')).json();
  operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      method,
      path,
      isPublic: security.length === 0,
    })),
  );
});
afterAll(() => server.close());

test('the health check passes without a session', async () => {
  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
});

test('only the expected routes are public', () => {
  const publicRoutes = operations
    .filter(({ isPublic }) => isPublic)
    .map(({ method, path }) => `${method} ${path}`);
  expect(publicRoutes.sort()).toEqual([
    'get /auth/authorize',
    'get /calendar-feed/{token}/fernday.ics',
    'get /health',
    'post /auth/authorize',
    'post /auth/session',
  ]);
});

test.each([
  ['no token', {}],
  ['an unknown token', { authorization: 'Bearer unknown' }],
])('every other route refuses %s', async (_name, headers) => {
  for (const { method, path } of operations.filter(({ isPublic }) => !isPublic)) {
    const url = path.replace(/{\w+}/g, randomUUID());
    const { statusCode } = await server.app.inject({ method, url, headers });
    expect({ method, path, statusCode }).toEqual({ method, path, statusCode: 401 });
  }
});

test('the OpenAPI document describes a sync op', () => {
  const { schema } = document.paths['/sync'].post.requestBody.content['application/json'];
  expect(schema.properties.ops.items.required).toContain('baseOpId');
});

test('the OpenAPI document describes a pulled record', () => {
  const { schema } = document.paths['/sync'].post.responses[200].content['application/json'];
  expect(schema.properties.records.items.required).toContain('payload');
});

test.each([
  [APP_ORIGIN, APP_ORIGIN],
  ['https://other.example.com', undefined],
])('a preflight from %s allows the origin %s', async (origin, expectedOrigin) => {
  const { headers } = await server.app.inject({
    method: 'OPTIONS',
    url: '/account',
    headers: { origin, 'access-control-request-method': 'DELETE' },
  });
  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});

test.each([
  ['malformed JSON', {}],
  ['a corrupt gzip stream', { 'content-encoding': 'gzip' }],
])('%s gets a 400 reply', async (_name, extraHeaders) => {
  const session = await signIn(server);
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { ...session.headers, ...extraHeaders, 'content-type': 'application/json' },
    body: '{"ops":',
  });
  expect([response.status, (await response.json()).error]).toEqual([400, 'invalid_request']);
});

test('requests are counted per account', async () => {
  const [first, second] = [await signIn(server), await signIn(server)];
  await first.sendRequest('GET', '/account/sessions');
  const responses = await Promise.all(
    [first, second].map((session) => session.sendRequest('GET', '/account/sessions')),
  );
  expect(responses.map(({ headers }) => headers.get('x-ratelimit-remaining'))).toEqual([
    '2998',
    '2999',
  ]);
});
