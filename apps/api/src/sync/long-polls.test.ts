import { SYNC_LIMITS } from '@fernday/core';

import { createSyncDevice, createTaskOp, signIn, startLongPoll, startTestServer } from '@test/api';

import { createLongPollRegistry } from './long-polls';

describe('a poll of account a after sequence number 5', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['a', 6, true],
    ['a', 5, false],
    ['b', 6, false],
  ])('when account %s reaches %i, ends with changed=%s', async (accountId, headSeq, expected) => {
    const registry = createLongPollRegistry();
    const poll = registry.startPoll('a', 5);
    registry.notifyAccount(accountId, headSeq);
    jest.advanceTimersByTime(SYNC_LIMITS.longPollTimeoutMs);
    expect(await poll.result).toBe(expected);
  });
});

describe('GET /sync/changes', () => {
  let server, writer, idleDevice;
  beforeEach(async () => {
    server = await startTestServer();
    const session = await signIn(server);
    writer = createSyncDevice(session);
    idleDevice = createSyncDevice(session);
    await idleDevice.sync();
  });
  afterEach(() => server.close());

  test('reports a change made before the request', async () => {
    await writer.sync([createTaskOp()]);
    expect(await idleDevice.waitForChanges()).toBe(true);
  });

  test('wakes more waiting devices than the pool has connections', async () => {
    const pollCount = server.services.database.$client.options.max + 1;
    const results = [];
    while (results.length < pollCount)
      results.push((await startLongPoll(server, idleDevice)).result);
    await writer.sync([createTaskOp()]);
    expect(await Promise.all(results)).toEqual(Array(pollCount).fill(true));
  });

  test('is answered when the server shuts down', async () => {
    const poll = await startLongPoll(server, idleDevice);
    await server.app.close();
    expect(await poll.result).toBe(false);
  });
});
