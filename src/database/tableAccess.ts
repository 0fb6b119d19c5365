import { convertToHundredths } from '@/src/domain/decimal';

import type { SqlConnection, SqlValue } from './SqlConnection';
import type { ColumnType, Table } from './tables';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

function getColumnName(field: string, type: ColumnType): string {
  return type === 'money' ? `${field}Hundredths` : field;
}

function getJsonExpression(field: string, type: ColumnType): string {
  const column = getColumnName(field, type);
  switch (type) {
    case 'scalar':
      return column;
    case 'boolean':
      return `json(iif(${column}, 'true', 'false'))`;
    case 'money':
      return `${column} / 100.0`;
    case 'json':
      return `json(${column})`;
  }
}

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

/** Returns the only column of the first row of `query`, or null when it has no row. */
export async function selectValue<Value extends SqlValue>(
  connection: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const sql = `SELECT (${query}) AS value`;
  const [row] = await connection.selectRows<{ value: Value }>(sql, parameters);
  if (!row) throw new Error(`Scalar query returned no row: query=${query}`);
  return row.value;
}

/**
 * Returns the matching entities in the table's order. SQLite builds one JSON string, which crosses
 * the native boundary much faster than a value per row and column.
 */
export async function selectEntities<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  condition = 'TRUE',
  parameters: SqlValue[] = [],
): Promise<Entity[]> {
  const properties = Object.entries<ColumnType>(table.columns).map(
    ([field, type]) => `'${field}', ${getJsonExpression(field, type)}`,
  );
  const json = await selectValue<string>(
    connection,
    `SELECT json_group_array(json_object(${properties.join(', ')}))
     FROM (SELECT * FROM ${table.name} WHERE ${condition} ORDER BY ${table.orderBy})`,
    parameters,
  );
  return JSON.parse(json) as Entity[];
}

export async function selectEntityById<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  id: string,
): Promise<Entity | null> {
  const [entity] = await selectEntities(connection, table, 'id = ?', [id]);
  return entity ?? null;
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
