import type { Orm } from '@/lib/db/orm';

import { openSqlJsDriver } from './sql-js-driver';
import { openTestDatabase, type TestDatabase } from './test-database';

// The indexes named `tasks_open_*` and `tasks_deleted` are partial and exclude the history.
const FULL_SCAN =
  /^SCAN (tasks|predecessor|completions|sub_tasks|reminders|attachments|child)\b(?!.* INDEX tasks_(open|deleted))/;

/** Runs `scenario` and returns the steps of its query plans that read a whole table of task data. */
export async function findScenarioTableScans(
  scenario: (database: TestDatabase) => Promise<unknown>,
) {
  const driver = await openSqlJsDriver();
  const steps: string[] = [];
  const database = await openTestDatabase({
    driver: {
      ...driver,
      async runQuery(sql, params) {
        const plan = await driver.runQuery(`EXPLAIN QUERY PLAN ${sql}`, params);
        steps.push(...plan.map((row) => String(row[3])));
        return driver.runQuery(sql, params);
      },
    },
  });
  await scenario(database);
  return steps.filter((step) => FULL_SCAN.test(step));
}

export function findTableScans(query: (orm: Orm) => PromiseLike<unknown>) {
  return findScenarioTableScans((database) => database.read(query));
}
