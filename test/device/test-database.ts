import { randomUUID } from 'node:crypto';

import { parseLocalDateTime, toTimestamp } from '@fernday/core/dates';
import { parseFields } from '@fernday/core/records';

import { type Command, type DatabaseOptions, openDatabase } from '@/lib/db/database';
import { createTasks, type TaskDraft } from '@/lib/tasks/create-tasks';

import { openSqlJsDriver } from './sql-js-driver';

/** A clock that moves only when told to. `localDateTime` is `YYYY-MM-DDTHH:mm` in `timeZone`. */
export function createTestClock(localDateTime = '2027-01-07T10:00', timeZone = 'Europe/London') {
  let now = toTimestamp(parseLocalDateTime(localDateTime), timeZone);
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    setLocalTime(value: string) {
      now = toTimestamp(parseLocalDateTime(value), timeZone);
    },
    setTimeZone(value: string) {
      timeZone = value;
    },
    advanceBy(durationMs: number) {
      now += durationMs;
    },
  };
}

/** Opens the app's database on real SQLite, with shortcuts for arranging tests. */
export async function openTestDatabase(options: Partial<DatabaseOptions> = {}) {
  const driver = options.driver ?? (await openSqlJsDriver());
  const database = await openDatabase({
    clock: createTestClock(),
    createId: randomUUID,
    loadFieldParser: async () => parseFields,
    ...options,
    driver,
  });
  const runCommand = async <T>(command: Command<T>) => (await database.write(command)).value;
  return {
    ...database,
    driver,
    runCommand,
    async addTask(draft: Partial<TaskDraft> = {}) {
      const [taskId] = await runCommand((transaction) =>
        createTasks(transaction, [{ title: 'Task', ...draft }]),
      );
      return taskId as string;
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;
