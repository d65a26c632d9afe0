import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs, { rm } from 'node:fs/promises';

import { signIn, startTestServer, waitUntil } from '@test/api';
import { postFile } from '@test/api/transfers';

import { getFilePath, getIncomingDirectory, listDirectory } from './paths';
import { files } from './tables';

const MEGABYTE = 1024 * 1024;

let server, session, id;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  session = await signIn(server);
  id = randomUUID();
});

const uploadFile = (content, type?) => postFile(server, session, id, new Blob([content], { type }));
const downloadFile = (caller = session) => caller.sendRequest('GET', `/attachments/${id}`);
const listRemoteIds = async (caller = session) =>
  (await (await caller.sendRequest('GET', '/attachments')).json()).remoteIds;

test('an upload replies with its id and URL', async () => {
  const response = await uploadFile('content');
  expect(await response.json()).toEqual({
    remoteId: id,
    remoteUrl: `${server.url}/attachments/${id}`,
  });
});

test('a file of exactly 20 MB comes back byte for byte', async () => {
  const content = randomBytes(20 * MEGABYTE);
  await uploadFile(content);
  expect(content.equals(Buffer.from(await (await downloadFile()).arrayBuffer()))).toBe(true);
});

describe('when the disk fills during an upload', () => {
  beforeEach(() => {
    jest.spyOn(fs, 'writeFile').mockImplementation(async (_path, chunks) => {
      await chunks.next();
      await chunks.return();
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
  });
  afterEach(() => jest.restoreAllMocks());

  test('the reply gives the cause', async () => {
    const response = await uploadFile('content');
    expect([response.status, (await response.json()).error]).toEqual([507, 'storage_full']);
  });

  test('the rest of the request is read, so the client is not left sending', async () => {
    const [[request]] = await Promise.all([
      once(server.app.server, 'request'),
      uploadFile(Buffer.alloc(MEGABYTE)),
    ]);
    await waitUntil(async () => request.closed);
    expect(request.complete).toBe(true);
  });
});

test('concurrent repeats of an upload leave one file', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => uploadFile('content')));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await listRemoteIds()).toEqual([id]);
});

test.each([
  [20 * MEGABYTE + 1, '20.1 MB'],
  [25 * MEGABYTE, '25 MB'],
])('a file of %d bytes is refused with its size', async (sizeBytes, expectedSize) => {
  const response = await uploadFile(Buffer.alloc(sizeBytes));
  expect([response.status, (await response.json()).message]).toEqual([
    413,
    `That file is ${expectedSize}. An attachment can be up to 20 MB.`,
  ]);
  expect(await listRemoteIds()).toEqual([]);
});

test('a truncated repeat leaves the stored file and no partial one', async () => {
  await uploadFile('complete');
  const response = await fetch(`${server.url}/attachments?id=${id}`, {
    method: 'POST',
    headers: { ...session.headers, 'content-type': 'multipart/form-data; boundary=x' },
    body: '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncomp',
  });
  expect(response.status).toBe(400);
  expect(await (await downloadFile()).text()).toBe('complete');
  expect(await listDirectory(getIncomingDirectory(server.services))).toEqual([]);
});

test('a body that is not multipart is refused', async () => {
  expect((await session.sendRequest('POST', `/attachments?id=${id}`, {})).status).toBe(400);
});

test('an id that is not a UUID is refused', async () => {
  expect((await postFile(server, session, 'a/b', new Blob(['content']))).status).toBe(400);
});

test('an account that has used its quota is refused', async () => {
  await server.services.database.insert(files).values({
    accountId: session.account.id,
    attachmentId: randomUUID(),
    mimeType: 'image/jpeg',
    sizeBytes: 2048 * MEGABYTE - 1,
    uploadedAt: server.clock.now(),
  });
  expect((await (await uploadFile('content')).json()).error).toBe('quota_exceeded');
});

test.each([
  ['text/html', '<!doctype html><p>Hello', 'application/octet-stream'],
  ['image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'application/octet-stream'],
  ['image/jpeg', '<?xml version="1.0"?><svg/>', 'application/octet-stream'],
  ['text/html', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'image/jpeg'],
  ['text/plain', '%PDF-1.7', 'application/pdf'],
])('a file sent as %s is served by its leading bytes', async (type, content, expectedType) => {
  await uploadFile(content, type);
  expect(Object.fromEntries((await downloadFile()).headers)).toMatchObject({
    'content-type': expectedType,
    'content-disposition': 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test('a file that is gone from the disk is reported as missing', async () => {
  await uploadFile('content');
  await rm(getFilePath(server.services, { accountId: session.account.id, attachmentId: id }));
  expect([(await downloadFile()).status, await listRemoteIds()]).toEqual([404, []]);
});

test('another account can neither list nor download the file', async () => {
  await uploadFile('private');
  const other = await signIn(server);
  expect([(await downloadFile(other)).status, await listRemoteIds(other)]).toEqual([404, []]);
});

test("another account's upload under the same id leaves the file unchanged", async () => {
  await uploadFile('private');
  await postFile(server, await signIn(server), id, new Blob(['other']));
  expect(await (await downloadFile()).text()).toBe('private');
});
