import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/src/database/SqlConnection';

export async function openExpoSqlConnection(storageName: string): Promise<SqlConnection> {
  // By default expo-sqlite returns a cached connection, whose transactions two callers would share.
  const database = await openDatabaseAsync(`${storageName}.db`, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
