export type SqlValue = string | number | null;

/** One SQLite connection. It does no locking of its own; see QueuedDatabase. */
export type SqlConnection = {
  /** Executes one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
};
