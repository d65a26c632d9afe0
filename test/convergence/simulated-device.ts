import { DAY_MS, deriveId, MINUTE_MS } from '@fernday/core';
import { attemptAsync } from 'es-toolkit';

import { accountLink } from '@/lib/account/account-link';
import { BackendError } from '@/lib/api/backend-error';
import { clockOffsetMs } from '@/lib/db/device-state';
import type { Edit } from '@/lib/db/transaction';
import { purgeWhileSignedOut } from '@/lib/sync/purge';
import {
  addFaultInjection,
  delayResponse,
  dropRequest,
  dropResponse,
  type Fault,
  refuseRequest,
} from '@dev/backend';
import type { Random } from '@test/random';

import { runRandomCommand } from './commands';
import type { EditLog } from './edit-log';
import type { BackendHarness } from '../sync/backend-harness';
import { openCrashableDriver } from '../sync/crashable-driver';
import { createTestDevice } from '../sync/test-device';

const CLOCK_SKEWS_MS = [0, 0, 0, 1, 4 * MINUTE_MS, 9 * MINUTE_MS, 2 * DAY_MS, 800 * DAY_MS];

export type SimulationState = {
  harness: BackendHarness;
  email: string;
  random: Random;
  editLog: EditLog;
  /** The true time, which is also the server's. */
  now: number;
  /** Requests that their sender gave up on, and that can still reach the server. */
  delayedRequests: (() => Promise<unknown>)[];
};

export async function createSimulatedDevice(simulation: SimulationState, name: string) {
  const { harness, random, editLog } = simulation;
  const pickClockSkew = () => random.pickItem(CLOCK_SKEWS_MS) * random.pickItem([-1, 1]);
  let clockSkewMs = pickClockSkew();
  let idCount = 0;
  let commandCount = 0;
  let previousEdits: Edit[] = [];

  const connection = addFaultInjection({
    ...harness.backend,
    async exchangeChanges({ token }, request) {
      const response = await harness.backend.exchangeChanges({ token }, request);
      editLog.recordExchange(request, response);
      return response;
    },
  });
  const driver = await openCrashableDriver();
  const device = await createTestDevice(connection, {
    driver,
    clock: { getNow: () => simulation.now + clockSkewMs, getTimeZone: () => 'UTC' },
    createId: () => deriveId(name, String(idCount++)),
  });
  const { database } = device;

  async function runCommand(command = runRandomCommand) {
    const text = `${name} ${commandCount++}`;
    const { edits } = await database.write((transaction) =>
      command({ transaction, random, text, previousEdits }),
    );
    previousEdits = edits;
    await database.read((orm) => editLog.recordEdits(orm, edits));
  }

  async function signInIfNeeded() {
    await device.client.session.load();
    if (device.client.session.store.getState().account) return;
    await device.signIn(await harness.signIn(simulation.email));
  }

  /** Resolves with whether the sync finished, once none of its requests is in flight. */
  async function attemptSync(fault: Fault = (sendCall) => sendCall()) {
    const requests: Promise<unknown>[] = [];
    connection.setFault((...args) => {
      requests.push(fault(...args));
      return requests.at(-1)!;
    });
    const [error] = await attemptAsync(device.client.syncNow);
    if (error && !(error instanceof BackendError) && !driver.hasCrashed()) throw error;
    await Promise.allSettled(requests);
    connection.setFault(null);
    return error === null;
  }

  const delayRequest: Fault = (sendCall, method) => {
    simulation.delayedRequests.push(sendCall);
    return dropRequest(sendCall, method);
  };
  const editDuringRequest = delayResponse(() => runCommand());
  const faults = [
    dropRequest,
    dropResponse,
    dropResponse,
    delayRequest,
    editDuringRequest,
    editDuringRequest,
    refuseRequest(413),
    refuseRequest(503),
  ];

  return {
    database,
    close: driver.close,
    runCommand,
    async syncReliably() {
      await signInIfNeeded();
      return attemptSync();
    },
    async syncWithFaults() {
      await signInIfNeeded();
      await attemptSync((sendCall, method) =>
        random.getBoolean(0.5) ? random.pickItem(faults)(sendCall, method) : sendCall(),
      );
    },
    async crashDuringSync() {
      await signInIfNeeded();
      driver.crashAfter(random.getInteger(1, 50));
      await attemptSync();
      await driver.recoverFromCrash();
      device.restartApp();
    },
    async purgeRecords() {
      // Signed out, a device whose clock has jumped ahead cannot know that it purges early.
      const isClockAhead = clockSkewMs + (await database.read(clockOffsetMs.read)) > 0;
      const link = await database.read(accountLink.read);
      if (link?.status === 'signedIn' || !isClockAhead) await database.write(purgeWhileSignedOut);
    },
    signOut: () => device.client.session.signOut('keep'),
    changeClock() {
      clockSkewMs = pickClockSkew();
    },
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
