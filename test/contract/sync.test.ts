import { DAY_MS, SYNC_LIMITS } from '@fernday/core';
import { range } from 'es-toolkit';

import { createDeleteOp, createEditOp, createSyncBody, createTaskOp } from '@test/api';
import { BACKEND_HARNESSES } from '@test/sync/backend-harness';

describe.each(BACKEND_HARNESSES)('$name', ({ startHarness }) => {
  let harness;
  let session;
  beforeAll(async () => {
    harness = await startHarness();
  });
  beforeEach(async () => {
    harness.setTime(Date.now());
    session = await harness.signIn();
  });
  afterAll(() => harness.close());

  /** Each call comes from a different device. */
  function exchangeOps(ops = [], cursor = null) {
    return harness.backend.exchangeChanges(session, createSyncBody(ops, cursor));
  }

  async function pullOpIds(cursor = null) {
    return (await exchangeOps([], cursor)).records.map(({ opId }) => opId);
  }

  test('a pushed record is returned to other devices, with its unknown fields', async () => {
    const op = createTaskOp({ title: 'Café ☕', location: 'Library' });

    const { records } = await exchangeOps([op]);

    expect(records).toEqual([]);
    expect((await exchangeOps()).records).toMatchObject([{ opId: op.id, payload: op.payload }]);
  });

  test('a cursor returns only later changes', async () => {
    const { cursor } = await exchangeOps([createTaskOp()]);
    const laterOp = createTaskOp();
    await exchangeOps([laterOp]);

    expect(await pullOpIds(cursor)).toEqual([laterOp.id]);
  });

  test('a replayed op changes nothing', async () => {
    const op = createTaskOp();
    const { cursor } = await exchangeOps([op]);

    expect(await exchangeOps([op], cursor)).toMatchObject({ cursor, records: [], rejections: [] });
  });

  test('a losing op gets the winner and a replaced edit', async () => {
    const base = createTaskOp();
    const loser = createEditOp(base, { title: 'Loser' });
    const winner = createEditOp(base, { title: 'Winner', updatedAt: base.payload.updatedAt + 2 });
    const { cursor } = await exchangeOps([winner]);

    const { records } = await exchangeOps([loser], cursor);

    expect(
      Object.fromEntries(records.map(({ entity, payload }) => [entity, payload])),
    ).toMatchObject({
      task: { title: 'Winner' },
      replacedEdit: { fields: { title: 'Loser' } },
    });
  });

  test('an invalid op is rejected alone', async () => {
    const [invalidOp, validOp] = [createTaskOp({ title: '' }), createTaskOp()];

    const { rejections } = await exchangeOps([invalidOp, validOp]);

    expect(rejections).toMatchObject([{ opId: invalidOp.id, code: 'invalid' }]);
    expect(await pullOpIds()).toEqual([validOp.id]);
  });

  test('an op from the future is rejected, and the stored version is returned', async () => {
    const base = createTaskOp();
    const { cursor } = await exchangeOps([base]);

    const response = await exchangeOps(
      [createEditOp(base, { updatedAt: Date.now() + DAY_MS })],
      cursor,
    );

    expect(response).toMatchObject({
      rejections: [{ code: 'clock_ahead' }],
      records: [{ opId: base.id }],
    });
  });

  test('a long pull is paged', async () => {
    await exchangeOps(range(SYNC_LIMITS.recordsPerPage + 1).map(() => createTaskOp()));

    const firstPage = await exchangeOps();
    const lastPage = await exchangeOps([], firstPage.cursor);

    expect([firstPage, lastPage].map(({ records, hasMore }) => [records.length, hasMore])).toEqual([
      [SYNC_LIMITS.recordsPerPage, true],
      [1, false],
    ]);
  });

  test('accounts do not share records', async () => {
    await exchangeOps([createTaskOp()]);

    session = await harness.signIn();

    expect(await pullOpIds()).toEqual([]);
  });

  test('another protocol version is refused', async () => {
    const result = harness.backend.exchangeChanges(session, {
      ...createSyncBody(),
      protocolVersion: 0,
    });

    await expect(result).rejects.toMatchObject({ status: 400, code: 'unsupported_protocol' });
  });

  test('a cursor from before a purged tombstone has expired', async () => {
    const op = createTaskOp();
    const { cursor } = await exchangeOps([op]);
    await exchangeOps([createDeleteOp(op)]);
    harness.setTime(Date.now() + 31 * DAY_MS);

    await harness.purgeExpiredRecords();

    expect((await exchangeOps([], cursor)).reset).toBe('cursor_expired');
  });

  test('a cursor from before a restore has the wrong epoch', async () => {
    const restoreDump = await harness.createDump();
    const { cursor } = await exchangeOps([createTaskOp()]);

    await restoreDump();

    session = await harness.signIn(session.account.email);
    expect((await exchangeOps([], cursor)).reset).toBe('epoch_changed');
  });

  test('a long poll ends when another device pushes', async () => {
    const poll = harness.backend.waitForChanges(session, (await exchangeOps()).cursor);

    await exchangeOps([createTaskOp()]);

    expect(await poll).toBe(true);
  });

  test('a long poll can be aborted', async () => {
    const { cursor } = await exchangeOps();
    const controller = new AbortController();
    const poll = harness.backend.waitForChanges({ ...session, signal: controller.signal }, cursor);

    controller.abort();

    await expect(poll).rejects.toMatchObject({ code: 'canceled' });
  });
});
