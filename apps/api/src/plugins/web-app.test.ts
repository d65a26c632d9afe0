import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { startTestServer } from '@test/api';

const BUNDLE_NAME = `entry-${'a1'.repeat(16)}.js`;
const FILES = {
  'index.html': '<title>Fernday</title>',
  'sw.js': 'worker',
  [BUNDLE_NAME]: 'bundle',
  [`${BUNDLE_NAME}.map`]: '{}',
  [`${BUNDLE_NAME}.br`]: brotliCompressSync('bundle'),
};

let server, webAppDirectory;
beforeAll(async () => {
  webAppDirectory = await mkdtemp(path.join(os.tmpdir(), 'fernday-web-'));
  for (const [name, content] of Object.entries(FILES))
    await writeFile(path.join(webAppDirectory, name), content);
  server = await startTestServer({ webAppDirectory });
});
afterAll(async () => {
  await server.close();
  await rm(webAppDirectory, { recursive: true });
});

function fetchPage(route) {
  return fetch(`${server.url}${route}`, { headers: { accept: 'text/html' } });
}

test.each(['/', '/lists/inbox', '/signed-in?code=1'])('%s serves the app', async (route) => {
  const response = await fetchPage(route);
  expect([response.status, await response.text()]).toEqual([200, FILES['index.html']]);
});

test('a missing script is a 404, not the app page', async () => {
  const response = await fetch(`${server.url}/missing.js`);
  expect([response.status, (await response.json()).error]).toEqual([404, 'not_found']);
});

test('a source map is not served', async () => {
  expect((await fetch(`${server.url}/${BUNDLE_NAME}.map`)).status).toBe(404);
});

test.each([
  ['/', 'no-cache'],
  ['/calendar', 'no-cache'],
  ['/sw.js', 'no-cache'],
  [`/${BUNDLE_NAME}`, 'public, max-age=31536000, immutable'],
])('%s is cached as %s', async (route, cacheControl) => {
  expect((await fetchPage(route)).headers.get('cache-control')).toBe(cacheControl);
});

test('a precompressed file is served when the client accepts it', async () => {
  const response = await fetch(`${server.url}/${BUNDLE_NAME}`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect([response.headers.get('content-encoding'), await response.text()]).toEqual([
    'br',
    'bundle',
  ]);
});

test('the content security policy allows no inline or third-party script', async () => {
  const policy = (await fetchPage('/')).headers.get('content-security-policy');
  expect(policy.split(';')).toContain("script-src 'self' 'wasm-unsafe-eval'");
});
