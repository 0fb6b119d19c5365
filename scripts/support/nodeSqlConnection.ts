import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/src/database/SqlConnection';

/** Opens real SQLite in Node, for the scripts and the tests. */
export function openNodeSqlConnection(filePath = ':memory:'): SqlConnection {
  const database = new Database(filePath);
  // This build of SQLite has no shared memory, so it supports WAL only with an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  // node-sqlite3-wasm enables foreign keys at open, and expo-sqlite does not.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters) => {
      database.run(sql, parameters);
    },
    selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    isInTransaction: async () => database.inTransaction,
    close: async () => database.close(),
  };
}
