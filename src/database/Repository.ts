import type {
  GarageRecords,
  PhotoAttachment,
  RecordIdentity,
  Reminder,
  Settings,
  Vehicle,
  VehicleHistory,
  VehicleSummary,
} from '@/src/domain/entities';
import { convertToLocalDate, type LocalDate } from '@/src/domain/localDate';
import type { LogRecord } from '@/src/domain/logRecords';
import { getDefaultSettings, type Region } from '@/src/domain/region';

import { migrateDatabase } from './migrations/migrateDatabase';
import * as entryQueries from './queries/entryQueries';
import * as garageQueries from './queries/garageQueries';
import * as localStateQueries from './queries/localStateQueries';
import * as photoQueries from './queries/photoQueries';
import * as reminderQueries from './queries/reminderQueries';
import * as settingsQueries from './queries/settingsQueries';
import * as vehicleQueries from './queries/vehicleQueries';
import { QueuedDatabase, type SqlOperation } from './QueuedDatabase';
import type { SqlConnection } from './SqlConnection';
import { selectEntities } from './tableReads';
import { REMINDERS_TABLE, VEHICLES_TABLE } from './tables';
import { deleteRowById } from './tableWrites';

/** The part of DeviceAdapters that the Repository uses. */
export type RepositoryDependencies = {
  openSqlConnection(): Promise<SqlConnection>;
  getCurrentTime(): Date;
  generateId(): string;
  region: Region;
};

// `synchronous = FULL` makes a commit survive a power loss; `secure_delete` overwrites deleted rows.
// The page cache may grow to 32 MiB, so that a long history is not read from storage after each save.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32768;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`;

/**
 * The app's only access to stored data. Each write is one transaction, after which subscribers are
 * notified. Methods that remove photo rows return them, and the caller deletes the files.
 */
export class Repository {
  private readonly listeners = new Set<() => void>();
  private latestCreationTime = 0;

  private constructor(
    private readonly database: QueuedDatabase,
    private readonly dependencies: RepositoryDependencies,
  ) {}

  /** Opens and migrates the database. On failure the stored data is left as it was. */
  static async open(dependencies: RepositoryDependencies): Promise<Repository> {
    const connection = await dependencies.openSqlConnection();
    const database = new QueuedDatabase(connection);
    const repository = new Repository(database, dependencies);
    try {
      await connection.executeScript(CONNECTION_PRAGMAS);
      await migrateDatabase(database);
      await settingsQueries.initializeSettings(connection, getDefaultSettings(dependencies.region));
      await repository.loadLatestCreationTime(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return repository;
  }

  close(): Promise<void> {
    return this.database.runOperation((connection) => connection.close());
  }

  /** Calls `listener` after each committed write. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `createdAt` strictly increases, also within one millisecond and when the clock is set back. */
  createIdentity(): RecordIdentity {
    const currentTime = this.dependencies.getCurrentTime().getTime();
    this.latestCreationTime = Math.max(currentTime, this.latestCreationTime + 1);
    return {
      id: this.dependencies.generateId(),
      createdAt: new Date(this.latestCreationTime).toISOString(),
    };
  }

  getSettings(): Promise<Settings> {
    return this.runRead(settingsQueries.selectSettings);
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.runWrite(async (connection) => {
      const settings = await settingsQueries.selectSettings(connection);
      await settingsQueries.upsertSettings(connection, { ...settings, ...changes });
    });
  }

  /** Includes archived vehicles. */
  getVehicles(): Promise<Vehicle[]> {
    return this.runRead((connection) => selectEntities(connection, VEHICLES_TABLE));
  }

  /** Includes archived vehicles. */
  getVehicleSummaries(today: LocalDate): Promise<VehicleSummary[]> {
    return this.runRead((connection) => vehicleQueries.selectVehicleSummaries(connection, today));
  }

  getVehicleHistory(vehicleId: string): Promise<VehicleHistory | null> {
    return this.runRead((connection) => vehicleQueries.selectVehicleHistory(connection, vehicleId));
  }

  /** Returns the removed photo ids. When `photos` is omitted, the stored photos stay. */
  saveVehicle(vehicle: Vehicle, photos?: readonly PhotoAttachment[]): Promise<string[]> {
    return this.runWrite((connection) => vehicleQueries.upsertVehicle(connection, vehicle, photos));
  }

  /** Returns the removed photo ids. */
  deleteVehicle(vehicleId: string): Promise<string[]> {
    return this.runWrite((connection) => vehicleQueries.deleteVehicle(connection, vehicleId));
  }

  saveRecord(
    record: LogRecord,
    options: entryQueries.SaveRecordOptions = {},
  ): Promise<entryQueries.SaveRecordResult> {
    const today = convertToLocalDate(this.dependencies.getCurrentTime());
    return this.runWrite((connection) =>
      entryQueries.saveRecord(connection, record, options, today),
    );
  }

  deleteRecord(record: LogRecord): Promise<entryQueries.DeletedRecord> {
    return this.runWrite((connection) => entryQueries.deleteRecord(connection, record));
  }

  restoreRecord(deletedRecord: entryQueries.DeletedRecord): Promise<void> {
    return this.runWrite((connection) => entryQueries.restoreRecord(connection, deletedRecord));
  }

  saveReminder(reminder: Reminder): Promise<void> {
    return this.runWrite((connection) => reminderQueries.upsertReminder(connection, reminder));
  }

  resetReminder(reminderId: string, serviceId: string): Promise<void> {
    return this.runWrite((connection) =>
      reminderQueries.resetReminderFromService(connection, reminderId, serviceId),
    );
  }

  deleteReminder(reminderId: string): Promise<void> {
    return this.runWrite((connection) =>
      deleteRowById(connection, REMINDERS_TABLE.name, reminderId),
    );
  }

  getPhotoIds(): Promise<string[]> {
    return this.runRead(photoQueries.selectPhotoIds);
  }

  getGarageRecords(): Promise<GarageRecords> {
    return this.runRead(garageQueries.selectGarageRecords);
  }

  /** Inserts or replaces by id. The caller has validated `records` with the entity schemas. */
  importRecords(records: GarageRecords, options: garageQueries.ImportOptions = {}): Promise<void> {
    return this.runWrite(async (connection) => {
      await garageQueries.upsertGarageRecords(connection, records, options);
      await this.loadLatestCreationTime(connection);
    });
  }

  async deleteAllData(): Promise<void> {
    const defaultSettings = getDefaultSettings(this.dependencies.region);
    await this.runWrite((connection) => garageQueries.deleteAllRows(connection, defaultSettings));
    // The write-ahead log still holds copies of the deleted pages until it is truncated.
    await this.database.runOperation((connection) =>
      connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'),
    );
  }

  getLatestCreatedAt(): Promise<string | null> {
    return this.runRead(entryQueries.selectLatestCreatedAt);
  }

  /** Counts all entries when `timestamp` is null. */
  countEntriesCreatedAfter(timestamp: string | null): Promise<number> {
    return this.runRead((connection) =>
      entryQueries.countEntriesCreatedAfter(connection, timestamp),
    );
  }

  getLocalState(key: localStateQueries.LocalStateKey): Promise<unknown> {
    return this.runRead((connection) => localStateQueries.selectLocalState(connection, key));
  }

  setLocalState(key: localStateQueries.LocalStateKey, value: object | null): Promise<void> {
    return this.runWrite((connection) =>
      localStateQueries.upsertLocalState(connection, key, value),
    );
  }

  private runRead<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.database.runOperation(operation);
  }

  private async runWrite<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = await this.database.runTransaction(operation);
    for (const listener of [...this.listeners]) listener();
    // Waits for the reads that the listeners queued, so the next screen never shows stale data.
    return this.runRead(async () => result);
  }

  private async loadLatestCreationTime(connection: SqlConnection): Promise<void> {
    const createdAt = await entryQueries.selectLatestCreatedAt(connection);
    if (createdAt === null) return;
    this.latestCreationTime = Math.max(this.latestCreationTime, Date.parse(createdAt));
  }
}
