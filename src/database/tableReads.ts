import type { SqlConnection, SqlValue } from './SqlConnection';
import { type ColumnType, getColumnName, type Table } from './tables';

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

/** Builds a query for the matching entities as one JSON array, in the table's order. */
export function buildEntitiesQuery<Entity>(table: Table<Entity>, condition = 'TRUE'): string {
  const properties = Object.entries<ColumnType>(table.columns).map(
    ([field, type]) => `'${field}', ${getJsonExpression(field, type)}`,
  );
  return `SELECT json_group_array(json_object(${properties.join(', ')}))
    FROM (SELECT * FROM ${table.name} WHERE ${condition} ORDER BY ${table.orderBy})`;
}

/**
 * Runs `queries` as one statement and parses the JSON value of each. A few strings cross the native
 * boundary much faster than a statement per table with a value per row and column.
 */
export async function selectJsonValues<Result>(
  connection: SqlConnection,
  queries: Record<keyof Result, string>,
  parameters: SqlValue[] = [],
): Promise<Result> {
  const columns = Object.entries<string>(queries).map(([name, query]) => `(${query}) AS ${name}`);
  const [row = {}] = await connection.selectRows<object>(
    `SELECT ${columns.join(', ')}`,
    parameters,
  );
  const entries = Object.entries(row).map(([name, json]) => [name, JSON.parse(String(json))]);
  return Object.fromEntries(entries) as Result;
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

export async function selectEntities<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  condition?: string,
  parameters?: SqlValue[],
): Promise<Entity[]> {
  const json = await selectValue<string>(
    connection,
    buildEntitiesQuery(table, condition),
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
