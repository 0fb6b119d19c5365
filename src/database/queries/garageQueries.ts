import type { GarageRecords, Settings } from '@/src/domain/entities';

import type { SqlConnection } from '../SqlConnection';
import { selectEntities } from '../tableReads';
import {
  FUEL_ENTRIES_TABLE,
  ODOMETER_ENTRIES_TABLE,
  PHOTOS_TABLE,
  REMINDERS_TABLE,
  SERVICE_ENTRIES_TABLE,
  VEHICLES_TABLE,
} from '../tables';
import { upsertEntities } from '../tableWrites';
import { upsertSettings } from './settingsQueries';

export type ImportOptions = {
  settings?: Settings;
  /** Called inside the transaction after each batch. Throwing from it rolls the import back. */
  onProgress?(writtenCount: number, totalCount: number): void;
};

export async function selectGarageRecords(connection: SqlConnection): Promise<GarageRecords> {
  return {
    vehicles: await selectEntities(connection, VEHICLES_TABLE),
    fuelEntries: await selectEntities(connection, FUEL_ENTRIES_TABLE),
    serviceEntries: await selectEntities(connection, SERVICE_ENTRIES_TABLE),
    odometerEntries: await selectEntities(connection, ODOMETER_ENTRIES_TABLE),
    reminders: await selectEntities(connection, REMINDERS_TABLE),
    photos: await selectEntities(connection, PHOTOS_TABLE),
  };
}

export async function upsertGarageRecords(
  connection: SqlConnection,
  records: GarageRecords,
  { settings, onProgress }: ImportOptions,
): Promise<void> {
  const { vehicles, fuelEntries, serviceEntries, odometerEntries, reminders, photos } = records;
  const lists = [vehicles, fuelEntries, serviceEntries, odometerEntries, reminders, photos];
  const totalCount = lists.reduce((count, list) => count + list.length, 0);
  let writtenCount = 0;
  function reportProgress(rowCount: number): void {
    writtenCount += rowCount;
    onProgress?.(writtenCount, totalCount);
  }

  // Referenced tables come before the tables that reference them.
  await upsertEntities(connection, VEHICLES_TABLE, vehicles, reportProgress);
  await upsertEntities(connection, FUEL_ENTRIES_TABLE, fuelEntries, reportProgress);
  await upsertEntities(connection, SERVICE_ENTRIES_TABLE, serviceEntries, reportProgress);
  await upsertEntities(connection, ODOMETER_ENTRIES_TABLE, odometerEntries, reportProgress);
  await upsertEntities(connection, REMINDERS_TABLE, reminders, reportProgress);
  await upsertEntities(connection, PHOTOS_TABLE, photos, reportProgress);
  if (settings) await upsertSettings(connection, settings);
}

export async function deleteAllRows(
  connection: SqlConnection,
  defaultSettings: Settings,
): Promise<void> {
  await connection.runStatement('DELETE FROM vehicles', []);
  await connection.runStatement('DELETE FROM localState', []);
  await upsertSettings(connection, defaultSettings);
}
