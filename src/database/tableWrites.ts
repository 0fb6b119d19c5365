import { convertToHundredths } from '@/src/domain/decimal';

import type { SqlConnection, SqlValue } from './SqlConnection';
import { type ColumnType, getColumnName, type Table } from './tables';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  switch (type) {
    case 'scalar':
      return value as SqlValue;
    case 'boolean':
      return value ? 1 : 0;
    case 'money':
      return convertToHundredths(value as number);
    case 'json':
      return JSON.stringify(value);
  }
}

/** Inserts or updates by id. `INSERT OR REPLACE` would delete first and cascade to child rows. */
export async function upsertEntities<Entity extends Record<string, unknown>>(
  connection: SqlConnection,
  table: Table<Entity>,
  entities: readonly Entity[],
  onBatchWritten?: (rowCount: number) => void,
): Promise<void> {
  const columns = Object.entries<ColumnType>(table.columns);
  const columnNames = columns.map(([field, type]) => getColumnName(field, type));
  const rowPlaceholders = `(${columnNames.map(() => '?').join(', ')})`;
  const assignments = columnNames
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);

  for (let offset = 0; offset < entities.length; offset += ROWS_PER_STATEMENT) {
    const batch = entities.slice(offset, offset + ROWS_PER_STATEMENT);
    await connection.runStatement(
      `INSERT INTO ${table.name} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((entity) => columns.map(([field, type]) => encodeValue(entity[field], type))),
    );
    onBatchWritten?.(batch.length);
  }
}

export function deleteRowById(
  connection: SqlConnection,
  tableName: string,
  id: string,
): Promise<void> {
  return connection.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}
