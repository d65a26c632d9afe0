import initSqlJs from 'sql.js';

import type { SqliteDriver } from '@/lib/db/driver';

export type SqlJsDriver = SqliteDriver & { exportFile(): Uint8Array; close(): void };

/** Opens an in-memory SQLite database, empty or from the bytes of a database file. */
export async function openSqlJsDriver(file?: Uint8Array): Promise<SqlJsDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database(file);
  return {
    async runQuery(sql, params) {
      const statement = connection.prepare(sql, params);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    async runScript(sql) {
      connection.run(sql);
    },
    exportFile: () => connection.export(),
    close: () => connection.close(),
  };
}
