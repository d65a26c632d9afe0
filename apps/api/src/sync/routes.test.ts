import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { DAY_MS, SYNC_LIMITS } from '@fernday/core';
import { eq } from 'drizzle-orm';

import {
  createDeleteOp,
  createEditOp,
  createOp,
  createSyncBody,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';

import { MAX_ACCOUNT_RECORD_BYTES } from './merge';
import { invalidateClientState } from '../accounts/service';
import { accounts } from '../accounts/tables';

let server, session, phone, tablet;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.setTime(Date.now());
  session = await signIn(server);
  phone = createSyncDevice(session);
  tablet = createSyncDevice(session);
});

function getOpIds(records) {
  return records.map(({ opId }) => opId);
}

function createTaskOps(count, fields = {}) {
  return Array.from({ length: count }, () => createTaskOp(fields));
}

function postGzip(body) {
  return fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { ...session.headers, 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(JSON.stringify(body)),
  });
}

describe('pulling', () => {
  test('a pushed record reaches another device', async () => {
    const op = createTaskOp({ title: 'Water the ferns' });
    await phone.sync([op]);
    expect(await tablet.pullAll()).toMatchObject([
      { entity: 'task', entityId: op.entityId, opId: op.id, payload: op.payload },
    ]);
  });

  test('a device does not receive its own writes', async () => {
    const { records } = await phone.sync([createTaskOp()]);
    expect([...records, ...(await phone.pullAll())]).toEqual([]);
  });

  test('an edit with an old updatedAt is pulled after a newer cursor', async () => {
    await tablet.sync([createTaskOp()]);
    const offlineOp = createTaskOp({ updatedAt: Date.now() - 20 * DAY_MS });
    await phone.sync([offlineOp]);
    expect(getOpIds(await tablet.pullAll())).toEqual([offlineOp.id]);
  });

  test('pages are limited by record count', async () => {
    await phone.sync(createTaskOps(SYNC_LIMITS.recordsPerPage));
    await phone.sync(createTaskOps(1));
    const pages = [await tablet.sync(), await tablet.sync()];
    expect(pages.map(({ records, hasMore }) => [records.length, hasMore])).toEqual([
      [SYNC_LIMITS.recordsPerPage, true],
      [1, false],
    ]);
  });

  test('pages are limited by size', async () => {
    await phone.sync(createTaskOps(500, { notes: 'n'.repeat(10_000) }));
    const firstPage = await tablet.sync();
    expect(firstPage.hasMore).toBe(true);
    expect([...firstPage.records, ...(await tablet.pullAll())]).toHaveLength(500);
  });

  test('a child is stored before its parent exists', async () => {
    const op = createOp('subTask', { taskId: randomUUID(), title: 'Oat milk' });
    await phone.sync([op]);
    expect(getOpIds(await tablet.pullAll())).toEqual([op.id]);
  });
});

describe('last write wins', () => {
  test('a losing op receives the winner even when the cursor is past it', async () => {
    const winner = createTaskOp();
    await phone.sync([winner]);
    const { records } = await phone.sync([createEditOp(winner, { updatedAt: 5 })]);
    expect(getOpIds(records)).toEqual([winner.id]);
  });

  test('a reply omits a version that the same request replaced', async () => {
    const original = createTaskOp();
    await phone.sync([original]);
    const { records } = await tablet.sync([createEditOp(original, { title: 'Newer' })]);
    expect(records).toEqual([]);
  });

  test.each([
    ['first', ['f', '0']],
    ['last', ['0', 'f']],
  ])(
    'with equal updatedAt, the greater op id wins when it arrives %s',
    async (_order, prefixes) => {
      const op = createTaskOp();
      for (const prefix of prefixes) await phone.sync([{ ...op, id: prefix + op.id.slice(1) }]);
      expect(getOpIds(await tablet.pullAll())).toEqual([`f${op.id.slice(1)}`]);
    },
  );

  test('a replayed request changes nothing', async () => {
    const ops = createTaskOps(2);
    const { cursor } = await phone.sync(ops);
    expect(await phone.sync(ops)).toMatchObject({ cursor, records: [], rejections: [] });
  });

  test('a deletion of an unknown record wins over its late creation', async () => {
    const creation = createTaskOp();
    const deletion = createDeleteOp(creation);
    await phone.sync([deletion]);
    expect(getOpIds((await tablet.sync([creation])).records)).toEqual([deletion.id]);
  });

  test('of two ops for one record in a request, the newer is stored whatever the id case', async () => {
    const older = createTaskOp();
    const newer = { ...createEditOp(older, {}), entityId: older.entityId.toUpperCase() };
    await phone.sync([newer, older]);
    expect(getOpIds(await tablet.pullAll())).toEqual([newer.id]);
  });
});

describe('clock skew', () => {
  test('an updatedAt far ahead of the server is rejected', async () => {
    const op = createTaskOp({ updatedAt: Date.now() + DAY_MS });
    expect((await phone.sync([op])).rejections).toMatchObject([
      { opId: op.id, code: 'clock_ahead' },
    ]);
    expect(await tablet.pullAll()).toEqual([]);
  });

  test('the rejection comes with the stored version', async () => {
    const original = createTaskOp();
    await phone.sync([original]);
    const { records } = await phone.sync([
      createEditOp(original, { updatedAt: Date.now() + DAY_MS }),
    ]);
    expect(getOpIds(records)).toEqual([original.id]);
  });

  test('a record stays editable after the server clock moves back', async () => {
    const original = createTaskOp();
    await phone.sync([original]);
    server.clock.advanceBy(-DAY_MS);
    expect((await phone.sync([createEditOp(original, {})])).rejections).toEqual([]);
  });
});

describe('a full account', () => {
  const original = createTaskOp({ title: 'Long title' });
  beforeEach(async () => {
    await phone.sync([original]);
    await server.services.database
      .update(accounts)
      .set({ recordBytes: MAX_ACCOUNT_RECORD_BYTES })
      .where(eq(accounts.id, session.account.id));
  });

  test.each([
    ['a new record', createTaskOp()],
    ['an edit that grows a record', createEditOp(original, { title: 'Even longer title' })],
  ])('rejects %s', async (_name, op) => {
    expect((await phone.sync([op])).rejections).toMatchObject([{ code: 'quota_exceeded' }]);
  });

  test.each([
    ['a deletion', createDeleteOp(original)],
    ['an edit that shrinks a record', createEditOp(original, { title: 'Short' })],
  ])('accepts %s', async (_name, op) => {
    expect((await phone.sync([op])).rejections).toEqual([]);
  });
});

describe('after a restore from a dump', () => {
  test('an earlier cursor is reset and its ops are not applied', async () => {
    const { cursor } = await phone.sync();
    await invalidateClientState(server.services.database);
    const newSession = await signIn(server, session.account.email);

    const response = await newSession.sendRequest(
      'POST',
      '/sync',
      createSyncBody([createTaskOp()], cursor),
    );
    expect(await response.json()).toMatchObject({ reset: 'epoch_changed' });
    expect(await createSyncDevice(newSession).pullAll()).toEqual([]);
  });

  test('earlier sessions are revoked', async () => {
    await invalidateClientState(server.services.database);
    await expect(phone.sync()).rejects.toThrow('401');
  });

  test.each([
    ['ahead of the account', (cursor) => cursor.replace('.0.', '.7.')],
    ['malformed', () => 'malformed'],
  ])('a cursor that is %s is reset', async (_name, changeCursor) => {
    const { cursor } = await phone.sync();
    const response = await session.sendRequest(
      'POST',
      '/sync',
      createSyncBody([], changeCursor(cursor)),
    );
    expect(await response.json()).toMatchObject({ reset: 'epoch_changed', cursor });
  });
});

describe('transport', () => {
  test('a request may be compressed', async () => {
    await postGzip(createSyncBody(createTaskOps(3)));
    expect(await tablet.pullAll()).toHaveLength(3);
  });

  test('a large reply is compressed', async () => {
    await phone.sync(createTaskOps(20));
    const response = await session.sendRequest('POST', '/sync', createSyncBody());
    expect(response.headers.get('content-encoding')).toBe('gzip');
  });

  test('the size limit applies after decompression', async () => {
    const response = await postGzip(createSyncBody(['x'.repeat(SYNC_LIMITS.requestBytes)]));
    expect([response.status, (await response.json()).error]).toEqual([413, 'too_large']);
  });

  test('a request that targets too much stored data is refused', async () => {
    const largeOps = createTaskOps(36, { unknownField: 'x'.repeat(1_000_000) });
    for (let index = 0; index < largeOps.length; index += 6)
      await phone.sync(largeOps.slice(index, index + 6));
    const smallOps = largeOps.map(({ entityId }) => createTaskOp({}, entityId));
    await expect(phone.sync(smallOps)).rejects.toThrow('413');
  });

  test('an unknown protocol version is refused', async () => {
    const response = await session.sendRequest('POST', '/sync', {
      ...createSyncBody(),
      protocolVersion: 2,
    });
    expect(await response.json()).toEqual({
      error: 'unsupported_protocol',
      message: 'Sync is paused until the server is updated.',
    });
  });
});

describe('invalid input', () => {
  test('an invalid op does not block the others', async () => {
    const [invalidOp, validOp] = [createTaskOp({ title: '' }), createTaskOp()];
    const { rejections } = await phone.sync([invalidOp, null, validOp]);
    expect(getOpIds(rejections)).toEqual([invalidOp.id, '']);
    expect(getOpIds(await tablet.pullAll())).toEqual([validOp.id]);
  });

  test('NUL and lone surrogates are sanitized, in unknown fields too', async () => {
    await phone.sync([createTaskOp({ title: 'a\0b', 'new\0Field': ['\ud83c'] })]);
    expect(await tablet.pullAll()).toMatchObject([
      { payload: { title: 'ab', newField: ['\ufffd'] } },
    ]);
  });

  test('a __proto__ key does not fail the request', async () => {
    await phone.sync([createTaskOp({ extra: JSON.parse('{"__proto__":{"a":1},"b":2}') })]);
    expect((await tablet.pullAll())[0].payload.extra).toEqual({ b: 2 });
  });

  test('a sortOrder beyond 32 bits is stored exactly', async () => {
    await phone.sync([createTaskOp({ sortOrder: Number.MAX_SAFE_INTEGER })]);
    expect((await tablet.pullAll())[0].payload.sortOrder).toBe(Number.MAX_SAFE_INTEGER);
  });
});
