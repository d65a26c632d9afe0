import { DAY_MS } from '@fernday/core';
import { eq } from 'drizzle-orm';

import { createOp, createSyncDevice, createTaskOp, signIn, startTestServer } from '@test/api';
import { readEvents } from '@test/calendar-feed/read-events';

import { calendarFeeds } from './tables';
import { invalidateClientState } from '../accounts/service';
import { hashToken } from '../accounts/tokens';

const FUTURE_DATE = '2999-01-01';

let server, session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  session = await signIn(server);
});

async function createLink(timeZone = 'Europe/London') {
  const response = await session.sendRequest('POST', '/calendar-feed', { timeZone });
  return (await response.json()).url;
}

const getToken = (url) => url.split('/').at(-2);
const addTask = (fields) =>
  createSyncDevice(session).sync([createTaskOp({ dueDate: FUTURE_DATE, ...fields })]);
const listStoredFeeds = () =>
  server.services.database
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.accountId, session.account.id));

async function downloadFeed(url, previous?) {
  const response = await fetch(url, {
    headers: previous && { 'if-none-match': previous.headers.get('etag') },
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

test('the link serves a private calendar without a session', async () => {
  const { headers } = await downloadFeed(await createLink());
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/calendar; charset=utf-8',
    'cache-control': 'private, no-cache',
  });
});

test('the feed has titles and no notes', async () => {
  await addTask({ title: 'Dentist', notes: 'Door code 4711' });
  const { text } = await downloadFeed(await createLink());
  expect(text).toContain('SUMMARY:Dentist');
  expect(text).not.toContain('Door code');
});

test("another account's records stay out, even under the same ids", async () => {
  const op = createTaskOp({ title: 'Mine', dueDate: FUTURE_DATE });
  await createSyncDevice(session).sync([op]);
  await createSyncDevice(await signIn(server)).sync([
    createTaskOp({ title: 'Theirs', dueDate: FUTURE_DATE }),
    createOp('completion', { status: 'done' }, op.entityId),
    createOp('subTask', { taskId: op.entityId, title: 'Theirs', dueDate: '2999-02-02' }),
  ]);
  const { text } = await downloadFeed(await createLink());
  expect(readEvents(text).map(({ title }) => title)).toEqual(['Mine']);
});

test('the token has 256 bits', async () => {
  expect(Buffer.from(getToken(await createLink()), 'base64url')).toHaveLength(32);
});

test('only the hash of the token is stored', async () => {
  const token = getToken(await createLink());
  const feeds = await listStoredFeeds();
  expect(feeds).toMatchObject([{ tokenHash: hashToken(token) }]);
  expect(JSON.stringify(feeds)).not.toContain(token);
});

test('the token stays out of the log, also for a mistyped link', async () => {
  const url = await createLink();
  await downloadFeed(url);
  await downloadFeed(`${url}.txt`);
  const log = JSON.stringify(server.logLines);
  expect(log).toContain('/calendar-feed/:token/fernday.ics');
  expect(log).not.toContain(getToken(url));
});

test('the token is not a session', async () => {
  const headers = { authorization: `Bearer ${getToken(await createLink())}` };
  expect((await fetch(`${server.url}/calendar-feed`, { headers })).status).toBe(401);
});

test('a new link revokes the previous one', async () => {
  const [oldUrl, newUrl] = [await createLink(), await createLink()];
  expect([await downloadFeed(oldUrl), await downloadFeed(newUrl)]).toMatchObject([
    { status: 404 },
    { status: 200 },
  ]);
});

test('a revoked link is not found, even with a current ETag', async () => {
  const url = await createLink();
  const previous = await downloadFeed(url);
  await session.sendRequest('DELETE', '/calendar-feed');
  expect((await downloadFeed(url, previous)).status).toBe(404);
});

test('deleting the account deletes its link', async () => {
  await createLink();
  await session.sendRequest('DELETE', '/account');
  expect(await listStoredFeeds()).toEqual([]);
});

test('a restore from a dump revokes every link', async () => {
  const url = await createLink();
  await invalidateClientState(server.services.database);
  expect((await downloadFeed(url)).status).toBe(404);
});

test.each([
  ['nothing has changed', 304, () => {}],
  ['a task was added', 200, () => addTask({})],
  ['a day has passed', 200, () => server.clock.advanceBy(DAY_MS)],
])('when %s, a conditional request gets %i', async (_, expectedStatus, applyChange) => {
  const url = await createLink();
  const previous = await downloadFeed(url);
  await applyChange();
  expect((await downloadFeed(url, previous)).status).toBe(expectedStatus);
});

test('the 61st download in an hour is refused', async () => {
  const url = await createLink();
  const statuses = [];
  while (statuses.length < 61) statuses.push((await downloadFeed(url)).status);
  expect(statuses).toEqual([...Array(60).fill(200), 429]);
});

test.each(['Mars/Olympus', '', 'UTC\r\nX-NAME:1'])(
  'the time zone %j is refused',
  async (timeZone) => {
    expect((await session.sendRequest('POST', '/calendar-feed', { timeZone })).status).toBe(400);
  },
);
