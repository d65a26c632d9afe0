import { MINUTE_MS } from '@fernday/core';

import { dropRequest, refuseRequest } from '@dev/backend';
import { countOps, createSyncFixture, listTitles, syncDevices } from '@test/sync/fixtures';
import { createOnDemandPushChannel } from '@test/sync/on-demand-push-channel';

import { startSyncScheduler } from './scheduler';

let backend;
let device;
let otherDevice;
let pushChannel;
let scheduler;
let exchangeChanges;

/** The database and the backend answer through promises alone, so this also waits for them. */
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function addRemoteTask() {
  await otherDevice.database.addTask({ title: 'Remote' });
  await syncDevices(otherDevice);
  await advanceTime(0);
}

beforeEach(async () => {
  ({ backend, deviceA: device, deviceB: otherDevice } = await createSyncFixture());
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  exchangeChanges = jest.spyOn(backend, 'exchangeChanges');
  pushChannel = createOnDemandPushChannel();
  scheduler = startSyncScheduler({ ...device, pushChannel });
  await advanceTime(0);
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('it syncs once on launch, and not again while nothing changes', async () => {
  await advanceTime(10 * MINUTE_MS);

  expect(exchangeChanges).toHaveBeenCalledTimes(1);
});

test('it syncs 3 seconds after the last of several changes', async () => {
  await device.database.addTask();
  await advanceTime(2000);
  await device.database.addTask();

  await advanceTime(2999);
  expect(await countOps(device)).toBe(2);
  await advanceTime(1);
  expect(await countOps(device)).toBe(0);
});

test('its own push causes no further sync', async () => {
  exchangeChanges.mockClear();

  await device.database.addTask();
  await advanceTime(MINUTE_MS);

  expect(exchangeChanges).toHaveBeenCalledTimes(1);
});

test('an idle device receives a remote change through the long poll', async () => {
  await addRemoteTask();

  expect(await listTitles(device)).toEqual(['Remote']);
});

test('a change made in the background arrives on foreground', async () => {
  scheduler.setForeground(false);
  await addRemoteTask();
  expect(await listTitles(device)).toEqual([]);

  scheduler.setForeground(true);
  await advanceTime(0);

  expect(await listTitles(device)).toEqual(['Remote']);
});

test('a push message triggers a sync in the background', async () => {
  scheduler.setForeground(false);
  await addRemoteTask();

  pushChannel.emitMessage();
  await advanceTime(0);

  expect(await listTitles(device)).toEqual(['Remote']);
});

test('going to the background sends a change without waiting for the debounce', async () => {
  await device.database.addTask();

  scheduler.setForeground(false);
  await advanceTime(0);

  expect(await countOps(device)).toBe(0);
});

test('failed syncs are retried with exponential backoff, up to 30 seconds apart', async () => {
  const startTime = Date.now();
  const attemptTimesSec = [];
  backend.setFault((...args) => {
    attemptTimesSec.push((Date.now() - startTime) / 1000);
    return dropRequest(...args);
  });

  scheduler.requestSync();
  await advanceTime(100_000);

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a retry waits as long as the server asks', async () => {
  exchangeChanges.mockClear();
  backend.queueFaults(refuseRequest(429, 45_000));

  scheduler.requestSync();

  await advanceTime(44_999);
  expect(exchangeChanges).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(exchangeChanges).toHaveBeenCalledTimes(2);
});

test('polling resumes after a failed poll', async () => {
  backend.queueFaults(null, dropRequest);
  scheduler.requestSync();
  await advanceTime(1000);

  await addRemoteTask();

  expect(await listTitles(device)).toEqual(['Remote']);
});

test('a stopped scheduler does not sync', async () => {
  scheduler.stop();

  await device.database.addTask();
  pushChannel.emitMessage();
  await advanceTime(MINUTE_MS);

  expect(await countOps(device)).toBe(1);
});
