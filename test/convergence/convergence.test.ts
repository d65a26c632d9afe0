import { chunk, range } from 'es-toolkit';

import { runHistory } from './history';
import { type BackendHarness, startHttpHarness, startMemoryHarness } from '../sync/backend-harness';

const FIRST_SEED = Number(process.env.CONVERGENCE_FIRST_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.CONVERGENCE_HISTORY_COUNT ?? 200);
const POSTGRES_HISTORY_COUNT = 10;
const HISTORIES_PER_TEST = 10;
/** Small enough that a fault often lands between two pages of one pull. */
const PAGE_SIZE = 8;

function createSeedGroups(historyCount: number) {
  return chunk(range(FIRST_SEED, FIRST_SEED + historyCount), HISTORIES_PER_TEST).map((seeds) => ({
    seeds,
    firstSeed: seeds[0],
  }));
}

/** Returns the message of each history that failed. */
async function runHistories(harness: BackendHarness, seeds: number[]) {
  const failures: string[] = [];
  for (const seed of seeds) {
    await runHistory(harness, seed).catch((error) => failures.push(`Seed ${seed}: ${error.stack}`));
  }
  await harness.close();
  return failures;
}

test.each(createSeedGroups(HISTORY_COUNT))(
  'devices converge and lose no edit on the in-memory backend, from seed $firstSeed',
  async ({ seeds }) => {
    expect(await runHistories(await startMemoryHarness(PAGE_SIZE), seeds)).toEqual([]);
  },
);

test.each(createSeedGroups(POSTGRES_HISTORY_COUNT))(
  'devices converge and lose no edit on PostgreSQL, from seed $firstSeed',
  async ({ seeds }) => {
    expect(await runHistories(await startHttpHarness(), seeds)).toEqual([]);
  },
);
