import type { Clock } from '@fernday/core/dates';
import { Semaphore } from 'async-mutex';

import { runTransaction, type SqliteDriver } from './driver';
import { migrateDatabase } from './migrate';
import { createOrm, type Orm } from './orm';
import type { TableName } from './schema';
import {
  createTransaction,
  type Edit,
  type Transaction,
  type TransactionContext,
  type TransactionLog,
} from './transaction';

export type Command<T> = (transaction: Transaction) => Promise<T>;
export type WriteResult<T> = { value: T; edits: Edit[] };

export type DatabaseChange = {
  tables: ReadonlySet<TableName>;
  /** True for local changes that need a sync. False for pulled records and device-only data. */
  hasQueuedOps: boolean;
};

/** `read` and `write` share one queue: calling either from inside the other deadlocks. */
export type Database = {
  clock: Clock;
  read<T>(query: (orm: Orm) => PromiseLike<T>): Promise<T>;
  /** The only write path. Runs `command` in one transaction, then notifies subscribers. */
  write<T>(command: Command<T>): Promise<WriteResult<T>>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (change: DatabaseChange) => void): () => void;
};

export type DatabaseOptions = Pick<TransactionContext, 'clock' | 'createId'> & {
  driver: SqliteDriver;
  /** Asynchronous so that the first screen can read before the schemas have loaded. */
  loadFieldParser: () => Promise<TransactionContext['parseFields']>;
};

const PERMIT_COUNT = 8;

// `synchronous = FULL` makes a commit survive power loss. Browsers ignore `journal_mode = WAL`.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -64000;
  PRAGMA temp_store = MEMORY;`;

export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { driver, clock, createId, loadFieldParser } = options;
  await driver.runScript(CONNECTION_PRAGMAS);
  await migrateDatabase(driver);

  const orm = createOrm(driver);
  // Reads overlap, because each takes several round trips to SQLite's thread. A write takes every
  // permit: there is one connection, so a read during a transaction would see uncommitted rows.
  const semaphore = new Semaphore(PERMIT_COUNT);
  const listeners = new Set<(change: DatabaseChange) => void>();
  const runningReads = new Set<Promise<unknown>>();

  // Overlapping reads settle together, so that a screen renders once for all its queries.
  async function runRead<T>(query: (orm: Orm) => PromiseLike<T>): Promise<T> {
    const result = Promise.resolve(query(orm));
    runningReads.add(result);
    return result.finally(() => {
      runningReads.delete(result);
      return Promise.allSettled(runningReads);
    });
  }

  return {
    clock,
    read: (query) => semaphore.runExclusive(() => runRead(query)),
    async write(command) {
      const log: TransactionLog = { tables: new Set(), edits: [], hasQueuedOps: false };
      const value = await semaphore.runExclusive(async () => {
        const parseFields = await loadFieldParser();
        const transaction = createTransaction({ orm, clock, createId, parseFields, log });
        return runTransaction(driver, () => command(transaction));
      }, PERMIT_COUNT);
      const { tables, hasQueuedOps, edits } = log;
      if (tables.size > 0) listeners.forEach((listener) => listener({ tables, hasQueuedOps }));
      return { value, edits };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
