import type { SqlConnection } from './SqlConnection';

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Runs operations on one connection, one at a time. expo-sqlite takes no lock for a transaction, so
 * without this queue overlapping operations would share it. An operation must use the connection
 * that it receives: calling back into the queue would deadlock.
 */
export class QueuedDatabase {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  runOperation<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = this.queueTail.then(() => operation(this.connection));
    // A rejection reaches the caller through `result` and must not block later operations.
    this.queueTail = Promise.allSettled([result]);
    return result;
  }

  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runOperation(async (connection) => {
      try {
        await connection.executeScript('BEGIN IMMEDIATE');
        const result = await operation(connection);
        await connection.executeScript('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, such as SQLITE_FULL.
        if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
        throw error;
      }
    });
  }
}
