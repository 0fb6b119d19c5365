import {
  type Photo,
  type Reminder,
  type Vehicle,
  type VehicleHistory,
  vehicleSchema,
  type VehicleSummary,
} from '@/src/domain/entities';
import { getMonthStart, type LocalDate } from '@/src/domain/localDate';

import type { SqlConnection } from '../SqlConnection';
import {
  deleteRowById,
  selectEntities,
  selectEntityById,
  selectValue,
  upsertEntities,
} from '../tableAccess';
import {
  ENTRY_TABLE_NAMES,
  FUEL_ENTRIES_TABLE,
  ODOMETER_ENTRIES_TABLE,
  REMINDERS_TABLE,
  SERVICE_ENTRIES_TABLE,
  type Table,
  VEHICLES_TABLE,
} from '../tables';
import { replaceOwnerPhotos, selectVehiclePhotos } from './photoQueries';

type VehicleAggregates = Omit<VehicleSummary, 'vehicle' | 'reminders'> & { id: string };

const CURRENT_ODOMETER_SQL = `max(startOdometer, ${Object.values(ENTRY_TABLE_NAMES)
  .map((name) => `coalesce((SELECT max(odometer) FROM ${name} WHERE vehicleId = vehicles.id), 0)`)
  .join(', ')})`;

const HAS_ENTRIES_SQL = Object.values(ENTRY_TABLE_NAMES)
  .map((name) => `EXISTS (SELECT 1 FROM ${name} WHERE vehicleId = vehicles.id)`)
  .join(' OR ');

const VEHICLE_AGGREGATES_SQL = `
  SELECT
    id,
    ${CURRENT_ODOMETER_SQL} AS currentOdometer,
    (
      (SELECT total(totalCostHundredths) FROM fuelEntries
        WHERE vehicleId = vehicles.id AND date BETWEEN ?1 AND ?2)
      + (SELECT total(costHundredths) FROM serviceEntries
        WHERE vehicleId = vehicles.id AND date BETWEEN ?1 AND ?2)
    ) / 100 AS monthToDateCost,
    (SELECT id FROM photos WHERE ownerVehicleId = vehicles.id ORDER BY createdAt) AS photoId
  FROM vehicles`;

function selectByVehicleId<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  vehicleId: string,
): Promise<Entity[]> {
  return selectEntities(connection, table, 'vehicleId = ?', [vehicleId]);
}

export function selectVehicleReminders(
  connection: SqlConnection,
  vehicleId: string,
): Promise<Reminder[]> {
  return selectByVehicleId(connection, REMINDERS_TABLE, vehicleId);
}

export function selectCurrentOdometer(
  connection: SqlConnection,
  vehicleId: string,
): Promise<number> {
  const query = `SELECT ${CURRENT_ODOMETER_SQL} FROM vehicles WHERE id = ?`;
  return selectValue<number>(connection, query, [vehicleId]);
}

export async function selectVehicleSummaries(
  connection: SqlConnection,
  today: LocalDate,
): Promise<VehicleSummary[]> {
  const vehicles = await selectEntities(connection, VEHICLES_TABLE);
  const reminders = await selectEntities(connection, REMINDERS_TABLE);
  const aggregateRows = await connection.selectRows<VehicleAggregates>(VEHICLE_AGGREGATES_SQL, [
    getMonthStart(today),
    today,
  ]);
  return vehicles.map((vehicle) => {
    const aggregates = aggregateRows.find((row) => row.id === vehicle.id);
    if (!aggregates) throw new Error(`Aggregates not found: vehicleId=${vehicle.id}`);
    return {
      vehicle,
      currentOdometer: aggregates.currentOdometer,
      monthToDateCost: aggregates.monthToDateCost,
      photoId: aggregates.photoId,
      reminders: reminders.filter((reminder) => reminder.vehicleId === vehicle.id),
    };
  });
}

export async function selectVehicleHistory(
  connection: SqlConnection,
  vehicleId: string,
): Promise<VehicleHistory | null> {
  const vehicle = await selectEntityById(connection, VEHICLES_TABLE, vehicleId);
  if (!vehicle) return null;
  return {
    vehicle,
    currentOdometer: await selectCurrentOdometer(connection, vehicleId),
    fuelEntries: await selectByVehicleId(connection, FUEL_ENTRIES_TABLE, vehicleId),
    serviceEntries: await selectByVehicleId(connection, SERVICE_ENTRIES_TABLE, vehicleId),
    odometerEntries: await selectByVehicleId(connection, ODOMETER_ENTRIES_TABLE, vehicleId),
    reminders: await selectVehicleReminders(connection, vehicleId),
    photos: await selectVehiclePhotos(connection, vehicleId),
  };
}

/** Returns the ids of the removed photos. Throws when a vehicle with entries changes its units. */
export async function upsertVehicle(
  connection: SqlConnection,
  vehicle: Vehicle,
  photos?: readonly Photo[],
): Promise<string[]> {
  const changesLockedUnits = await selectValue<number | null>(
    connection,
    `SELECT (fuelUnit != ? OR distanceUnit != ?) AND (${HAS_ENTRIES_SQL}) FROM vehicles WHERE id = ?`,
    [vehicle.fuelUnit, vehicle.distanceUnit, vehicle.id],
  );
  if (changesLockedUnits) {
    throw new Error(`Cannot change the units of a vehicle with entries: vehicleId=${vehicle.id}`);
  }
  await upsertEntities(connection, VEHICLES_TABLE, [vehicleSchema.parse(vehicle)]);
  if (!photos) return [];
  return replaceOwnerPhotos(connection, { ownerType: 'vehicle', ownerId: vehicle.id }, photos);
}

/** Returns the ids of the removed photos. */
export async function deleteVehicle(
  connection: SqlConnection,
  vehicleId: string,
): Promise<string[]> {
  const photos = await selectVehiclePhotos(connection, vehicleId);
  await deleteRowById(connection, VEHICLES_TABLE.name, vehicleId);
  return photos.map((photo) => photo.id);
}
