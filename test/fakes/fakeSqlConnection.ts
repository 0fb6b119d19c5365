import { openNodeSqlConnection } from '@/scripts/support/nodeSqlConnection';

import { createFailureInjector } from './failureInjector';

/** In-memory SQLite that can fail a write and that keeps its data over an app relaunch. */
export function createFakeSqlConnection() {
  const connection = openNodeSqlConnection();
  const { countWrite, failNextWrite } = createFailureInjector('SQL statement or COMMIT');

  return {
    ...connection,
    async runStatement(sql, parameters) {
      countWrite();
      return connection.runStatement(sql, parameters);
    },
    async executeScript(sql) {
      if (sql === 'COMMIT') countWrite();
      return connection.executeScript(sql);
    },
    close: jest.fn(async () => {}),
    failNextWrite,
  };
}
