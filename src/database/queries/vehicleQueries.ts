import {
  type PhotoAttachment,
  type Vehicle,
  type VehicleHistory,
  vehicleSchema,
  type VehicleSummary,
} from '@/src/domain/entities';
import { getMonthStart, type LocalDate } from '@/src/domain/localDate';

import type { SqlConnection } from '../SqlConnection';
import {
  buildEntitiesQuery,
  buildNumberQuery,
  selectEntities,
  selectResults,
  selectValue,
} from '../tableReads';
import {
  ENTRY_TABLE_NAMES,
  FUEL_ENTRIES_TABLE,
  ODOMETER_ENTRIES_TABLE,
  PHOTOS_TABLE,
  REMINDERS_TABLE,
  SERVICE_ENTRIES_TABLE,
  VEHICLES_TABLE,
} from '../tables';
import { deleteRowById, upsertEntities } from '../tableWrites';
import { replaceOwnerPhotos } from './photoQueries';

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

// In these queries, parameter 1 is the vehicle id.
const VEHICLE_CONDITION = 'vehicleId = ?1';
const VEHICLE_PHOTOS_CONDITION = `?1 = coalesce(
  ownerVehicleId,
  (SELECT vehicleId FROM fuelEntries WHERE fuelEntries.id = ownerFuelEntryId),
  (SELECT vehicleId FROM serviceEntries WHERE serviceEntries.id = ownerServiceEntryId)
)`;
export const CURRENT_ODOMETER_QUERY = buildNumberQuery(
  `SELECT ${CURRENT_ODOMETER_SQL} FROM vehicles WHERE id = ?1`,
);
export const VEHICLE_REMINDERS_QUERY = buildEntitiesQuery(REMINDERS_TABLE, VEHICLE_CONDITION);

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
  const { vehicles, ...history } = await selectResults(
    connection,
    {
      vehicles: buildEntitiesQuery(VEHICLES_TABLE, 'id = ?1'),
      currentOdometer: CURRENT_ODOMETER_QUERY,
      fuelEntries: buildEntitiesQuery(FUEL_ENTRIES_TABLE, VEHICLE_CONDITION),
      serviceEntries: buildEntitiesQuery(SERVICE_ENTRIES_TABLE, VEHICLE_CONDITION),
      odometerEntries: buildEntitiesQuery(ODOMETER_ENTRIES_TABLE, VEHICLE_CONDITION),
      reminders: VEHICLE_REMINDERS_QUERY,
      photos: buildEntitiesQuery(PHOTOS_TABLE, VEHICLE_PHOTOS_CONDITION),
    },
    [vehicleId],
  );
  return vehicles[0] ? { ...history, vehicle: vehicles[0] } : null;
}

/** Returns the ids of the removed photos. Throws when a vehicle with entries changes its units. */
export async function upsertVehicle(
  connection: SqlConnection,
  vehicle: Vehicle,
  photos?: readonly PhotoAttachment[],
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
  const photos = await selectEntities(connection, PHOTOS_TABLE, VEHICLE_PHOTOS_CONDITION, [
    vehicleId,
  ]);
  await deleteRowById(connection, VEHICLES_TABLE.name, vehicleId);
  return photos.map((photo) => photo.id);
}
