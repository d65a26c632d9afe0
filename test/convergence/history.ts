import assert from 'node:assert/strict';

import {
  DAY_MS,
  ENTITIES,
  MINUTE_MS,
  type SyncRecord,
  TOMBSTONE_RETENTION_DAYS,
} from '@fernday/core';
import { differenceWith, isEqual, noop, uniq } from 'es-toolkit';

import { createJsonSource } from '@/lib/backup/archive';
import { restoreBackup } from '@/lib/backup/restore-backup';
import { selectRecords } from '@/lib/db/rows';
import { syncOps } from '@/lib/db/schema';
import { createExport } from '@/lib/export/create-export';
import { syncCheckpoint } from '@/lib/sync/checkpoint';
import { createRandom } from '@test/random';

import { createRandomTask } from './commands';
import { createEditLog } from './edit-log';
import {
  createSimulatedDevice,
  type SimulatedDevice,
  type SimulationState,
} from './simulated-device';
import { createEmailAddress, createSyncBody } from '../api';
import type { BackendHarness } from '../sync/backend-harness';

const START_TIME = Date.parse('2027-01-07T10:00:00Z');
const STEP_COUNT = 40;
const MAX_FINAL_ROUND_COUNT = 8;

type StepContext = {
  simulation: SimulationState;
  device: SimulatedDevice;
  dumps: (() => Promise<void>)[];
  /** The JSON files that devices have exported. */
  backups: string[];
};
type Step = (context: StepContext) => unknown;

function advanceTime(simulation: SimulationState, durationMs: number) {
  simulation.now += durationMs;
  simulation.harness.setTime(simulation.now);
}

const skipDays: Step = async ({ simulation }) => {
  advanceTime(simulation, simulation.random.pickItem([1, 16, 31]) * DAY_MS);
  if (simulation.random.getBoolean(0.8)) await simulation.harness.purgeExpiredRecords();
};

const dumpOrRestoreServer: Step = async ({ simulation, dumps }) => {
  const restoreDump = dumps.pop();
  if (restoreDump) {
    await restoreDump();
    simulation.editLog.recordRestore();
  } else {
    dumps.push(await simulation.harness.createDump());
  }
};

const exportOrRestoreBackup: Step = async ({ device, backups }) => {
  const json = backups.pop();
  if (json) {
    const source = createJsonSource(Buffer.from(json));
    await device.runCommand(({ transaction }) => restoreBackup(transaction, source, noop));
  } else {
    const { files } = await createExport(device.database, noop);
    backups.push(files.find(({ name }) => name.endsWith('.json'))!.parts.join(''));
  }
};

const WEIGHTED_STEPS: [number, Step][] = [
  [50, ({ device }) => device.runCommand()],
  [12, ({ device }) => device.syncReliably()],
  [12, ({ device }) => device.syncWithFaults()],
  [6, ({ device }) => device.crashDuringSync()],
  [3, ({ device }) => device.purgeRecords()],
  [3, ({ device }) => device.changeClock()],
  [1, ({ device }) => device.signOut()],
  [3, ({ simulation }) => simulation.delayedRequests.shift()?.().catch(noop)],
  [8, skipDays],
  [2, dumpOrRestoreServer],
  [3, exportOrRestoreBackup],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<Step>(weight).fill(step));

/** Omits tombstones past their retention, and their children, since a purge may come at any time. */
async function readRetainedRecords({ database }: SimulatedDevice, now: number) {
  const cutoff = now - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  const records = [];
  for (const entity of ENTITIES) {
    const rows = await database.read((orm) => selectRecords(orm, entity, undefined));
    const retainedRows = rows.filter((row) => row.deletedAt === null || row.updatedAt > cutoff);
    records.push(...retainedRows.map((row) => ({ entity, ...row })));
  }
  const taskIds = new Set(records.filter(({ entity }) => entity === 'task').map(({ id }) => id));
  return records.filter((record) => {
    if (record.entity === 'completion') return taskIds.has(record.id);
    return !('taskId' in record) || taskIds.has(record.taskId);
  });
}

/** Syncs each device in turn, until all have one cursor and an empty outbox. */
async function syncUntilSettled(devices: SimulatedDevice[]) {
  for (let round = 0; round < MAX_FINAL_ROUND_COUNT; round++) {
    const states = [];
    for (const { database, syncReliably } of devices) {
      const isSynced = await syncReliably();
      const { cursor } = await database.read(syncCheckpoint.read);
      states.push({ isSynced, cursor, opCount: await database.read((orm) => orm.$count(syncOps)) });
    }
    const settledState = { isSynced: true, cursor: states[0]!.cursor, opCount: 0 };
    if (states.every((state) => isEqual(state, settledState))) return;
  }
  assert.fail(`The devices still exchange changes after ${MAX_FINAL_ROUND_COUNT} rounds.`);
}

async function readServerRecords({ harness, email }: SimulationState) {
  const session = await harness.signIn(email);
  const records: SyncRecord[] = [];
  let cursor: string | null = null;
  do {
    const page = await harness.backend.exchangeChanges(session, {
      ...createSyncBody([], cursor),
      ops: [],
    });
    records.push(...page.records);
    cursor = page.hasMore ? page.cursor : null;
  } while (cursor !== null);
  return records;
}

async function assertConvergence(simulation: SimulationState, devices: SimulatedDevice[]) {
  const [expectedRecords, ...otherRecords] = await Promise.all(
    devices.map((device) => readRetainedRecords(device, simulation.now)),
  );
  for (const records of otherRecords) {
    assert.deepEqual(
      differenceWith(records, expectedRecords!, isEqual),
      differenceWith(expectedRecords!, records, isEqual),
    );
  }

  const occurrences = expectedRecords!.flatMap((record) =>
    'seriesId' in record && record.seriesId ? [`${record.seriesId}/${record.occurrenceIndex}`] : [],
  );
  assert.deepEqual(occurrences, uniq(occurrences));
  assert.deepEqual(
    simulation.editLog.findLostEdits(await readServerRecords(simulation), simulation.now),
    [],
  );
}

/**
 * Plays one random history on three devices. Throws unless they and a new fourth device end equal,
 * no occurrence is duplicated, and no edit is lost.
 */
export async function runHistory(harness: BackendHarness, seed: number) {
  const random = createRandom(seed);
  const simulation: SimulationState = {
    harness,
    random,
    email: createEmailAddress(),
    editLog: createEditLog(),
    now: START_TIME,
    delayedRequests: [],
  };
  harness.setTime(simulation.now);
  const allDevices = [];
  for (const name of 'ABCD')
    allDevices.push(await createSimulatedDevice(simulation, `${seed}${name}`));
  const activeDevices = allDevices.slice(0, 3);
  const dumps: StepContext['dumps'] = [];
  const backups: string[] = [];

  try {
    await activeDevices[0]!.runCommand(async (context) => void (await createRandomTask(context)));
    for (const device of activeDevices) await device.syncReliably();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      advanceTime(simulation, random.pickItem([0, 1, MINUTE_MS]));
      await random.pickItem(STEPS)({
        simulation,
        device: random.pickItem(activeDevices),
        dumps,
        backups,
      });
    }
    await syncUntilSettled(activeDevices);
    // The new device goes first, since its repair of successors can itself write.
    await syncUntilSettled(allDevices.toReversed());
    await assertConvergence(simulation, allDevices);
  } finally {
    allDevices.forEach((device) => device.close());
  }
}
