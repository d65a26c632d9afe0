import { noop } from 'es-toolkit';

import type { SqlValue } from '@/lib/db/driver';

import { openSqlJsDriver } from '../device/sql-js-driver';

/** Opens SQLite behind a driver that can stop working between any two statements. */
export async function openCrashableDriver() {
  const driver = await openSqlJsDriver();
  let remainingStatementCount = Infinity;

  function countStatement() {
    remainingStatementCount -= 1;
    if (remainingStatementCount < 0) throw new Error('The simulated process has crashed.');
  }

  return {
    close: driver.close,
    async runQuery(sql: string, params: SqlValue[]) {
      countStatement();
      return driver.runQuery(sql, params);
    },
    async runScript(sql: string) {
      countStatement();
      return driver.runScript(sql);
    },
    crashAfter(statementCount: number) {
      remainingStatementCount = statementCount;
    },
    hasCrashed: () => remainingStatementCount < 0,
    /** Discards the open transaction, as SQLite does when a file is opened after a crash. */
    async recoverFromCrash() {
      remainingStatementCount = Infinity;
      await driver.runScript('ROLLBACK').catch(noop);
    },
  };
}
