import type { QueuedDatabase } from '../QueuedDatabase';
import { selectValue } from '../tableReads';
import { VERSION_1_SQL } from './version1';

/** The script at index N migrates version N to N + 1. A released script is never edited. */
const MIGRATION_SCRIPTS = [VERSION_1_SQL];

const SCHEMA_VERSION = MIGRATION_SCRIPTS.length;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Unsupported schema: storedVersion=${storedVersion}, SCHEMA_VERSION=${SCHEMA_VERSION}`);
  }
}

/** Applies all pending migrations in one transaction. Throws NewerSchemaError without writing. */
export function migrateDatabase(database: QueuedDatabase): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.executeScript(
      'CREATE TABLE IF NOT EXISTS schemaVersion (version INTEGER PRIMARY KEY) STRICT',
    );
    const storedVersion = await selectValue<number>(
      connection,
      'SELECT coalesce(max(version), 0) FROM schemaVersion',
    );
    if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion);

    for (const [index, script] of MIGRATION_SCRIPTS.entries()) {
      if (index < storedVersion) continue;
      await connection.executeScript(script);
      await connection.runStatement('INSERT INTO schemaVersion (version) VALUES (?)', [index + 1]);
    }
  });
}
