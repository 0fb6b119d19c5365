import type { SqlConnection, SqlValue } from './SqlConnection';
import { type ColumnType, getColumnName, type Table } from './tables';

/** A query that yields one SQL value, with the conversion of that value. */
type ScalarQuery<Result> = { sql: string; decodeResult(value: unknown): Result };

function decodeValue(value: SqlValue, type: ColumnType): unknown {
  switch (type) {
    case 'scalar':
      return value;
    case 'boolean':
      return value === 1;
    case 'money':
      return Number(value) / 100;
    case 'json':
      return JSON.parse(String(value));
  }
}

/** `json` holds one array per field, each with a value for every row. */
function decodeEntities<Entity>(table: Table<Entity>, json: string): Entity[] {
  const valuesByField = JSON.parse(json) as Record<string, SqlValue[]>;
  const entities: Record<string, unknown>[] = [];
  for (const [field, type] of Object.entries<ColumnType>(table.columns)) {
    valuesByField[field]?.forEach((value, rowIndex) => {
      const entity = (entities[rowIndex] ??= {});
      entity[field] = decodeValue(value, type);
    });
  }
  return entities as Entity[];
}

/**
 * Builds a query for the matching entities, in the table's order. One JSON string crosses the native
 * boundary much faster than a value per row and column, and SQLite builds it fastest by column.
 */
export function buildEntitiesQuery<Entity>(
  table: Table<Entity>,
  condition = 'TRUE',
): ScalarQuery<Entity[]> {
  const properties = Object.entries<ColumnType>(table.columns).map(
    ([field, type]) => `'${field}', json_group_array(${getColumnName(field, type)})`,
  );
  return {
    sql: `SELECT json_object(${properties.join(', ')})
      FROM (SELECT * FROM ${table.name} WHERE ${condition} ORDER BY ${table.orderBy})`,
    decodeResult: (json) => decodeEntities(table, String(json)),
  };
}

export function buildNumberQuery(sql: string): ScalarQuery<number> {
  return { sql, decodeResult: Number };
}

/** Runs `queries` as one statement, because each statement costs several native calls. */
export async function selectResults<Results>(
  connection: SqlConnection,
  queries: { [Name in keyof Results]: ScalarQuery<Results[Name]> },
  parameters: SqlValue[],
): Promise<Results> {
  const namedQueries = Object.entries<ScalarQuery<unknown>>(queries);
  const sql = `SELECT ${namedQueries.map(([name, query]) => `(${query.sql}) AS ${name}`).join(', ')}`;
  const [row] = await connection.selectRows<Record<string, SqlValue>>(sql, parameters);
  const results = namedQueries.map(([name, query]) => [name, query.decodeResult(row?.[name])]);
  return Object.fromEntries(results) as Results;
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
  const { sql, decodeResult } = buildEntitiesQuery(table, condition);
  return decodeResult(await selectValue(connection, sql, parameters));
}

export async function selectEntityById<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  id: string,
): Promise<Entity | null> {
  const [entity] = await selectEntities(connection, table, 'id = ?', [id]);
  return entity ?? null;
}
