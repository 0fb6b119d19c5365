import type { SqlConnection } from '../SqlConnection';
import { selectValue } from '../tableReads';

export type LocalStateKey = 'formDraft' | 'backupStatus';

/** Returns the stored JSON value, or null when `key` has none. */
export async function selectLocalState(
  connection: SqlConnection,
  key: LocalStateKey,
): Promise<unknown> {
  const query = 'SELECT value FROM localState WHERE key = ?';
  const json = await selectValue<string | null>(connection, query, [key]);
  return json === null ? null : JSON.parse(json);
}

export function upsertLocalState(
  connection: SqlConnection,
  key: LocalStateKey,
  value: object | null,
): Promise<void> {
  return connection.runStatement('INSERT OR REPLACE INTO localState (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
