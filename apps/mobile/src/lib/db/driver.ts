export type SqlValue = string | number | null;

/** One SQLite connection. Calls that only read can overlap. */
export type SqliteDriver = {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Runs several statements that have no parameters. */
  runScript(sql: string): Promise<void>;
};

export async function runTransaction<T>(
  driver: SqliteDriver,
  operation: () => Promise<T>,
): Promise<T> {
  await driver.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.runScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await driver.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
