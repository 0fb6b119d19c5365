import type { GarageRecords, Vehicle } from '@/src/domain/entities';
import { collectIds, indexById } from '@/src/domain/garageRecords';
import {
  convertFuelEntry,
  convertOdometerEntry,
  convertReminder,
  convertServiceEntry,
  convertVehicle,
} from '@/src/domain/unitConversion';
import { canConvertVolume, type VehicleUnits } from '@/src/domain/units';
import { UserFacingError } from '@/src/lib/UserFacingError';

import { ENTRY_LIST_NAMES } from './backupFormat';
import { parseRecords } from './parseBackupJson';

/** Keyed by vehicle id. */
type Conversions = Map<string, { from: VehicleUnits; to: VehicleUnits }>;

function hasEntries(records: GarageRecords, vehicle: Vehicle): boolean {
  return ENTRY_LIST_NAMES.some((listName) =>
    records[listName].some((entry) => entry.vehicleId === vehicle.id),
  );
}

function hasSameUnits(left: VehicleUnits, right: VehicleUnits): boolean {
  return left.distanceUnit === right.distanceUnit && left.fuelUnit === right.fuelUnit;
}

function assertConvertibleVolumes(incoming: GarageRecords, from: Vehicle, to: Vehicle): void {
  const hasFuelEntries = incoming.fuelEntries.some((entry) => entry.vehicleId === from.id);
  if (!hasFuelEntries || canConvertVolume(from.fuelUnit, to.fuelUnit)) return;
  throw new UserFacingError(
    `${to.name} uses ${from.fuelUnit} in the file but ${to.fuelUnit} on this phone.`,
  );
}

/** A local vehicle with entries keeps its units. One without entries takes those of the backup. */
function findConversions(
  incoming: GarageRecords,
  local: GarageRecords,
): { incomingConversions: Conversions; localConversions: Conversions } {
  const localVehicles = indexById(local.vehicles);
  const incomingConversions: Conversions = new Map();
  const localConversions: Conversions = new Map();
  for (const vehicle of incoming.vehicles) {
    const localVehicle = localVehicles.get(vehicle.id);
    if (!localVehicle || hasSameUnits(vehicle, localVehicle)) continue;
    if (hasEntries(local, localVehicle)) {
      assertConvertibleVolumes(incoming, vehicle, localVehicle);
      incomingConversions.set(vehicle.id, { from: vehicle, to: localVehicle });
    } else {
      localConversions.set(vehicle.id, { from: localVehicle, to: vehicle });
    }
  }
  return { incomingConversions, localConversions };
}

function convertList<Entity extends { vehicleId: string }>(
  entities: Entity[],
  conversions: Conversions,
  convertEntity: (entity: Entity, from: VehicleUnits, to: VehicleUnits) => Entity,
): Entity[] {
  return entities.map((entity) => {
    const conversion = conversions.get(entity.vehicleId);
    return conversion ? convertEntity(entity, conversion.from, conversion.to) : entity;
  });
}

/**
 * Returns `incoming` in the units that each vehicle has after the import. Where a local vehicle's
 * units change, the result also has its reminders that the backup lacks, converted.
 */
export function reconcileUnits(incoming: GarageRecords, local: GarageRecords): GarageRecords {
  const { incomingConversions, localConversions } = findConversions(incoming, local);
  if (incomingConversions.size === 0 && localConversions.size === 0) return incoming;

  const incomingReminderIds = collectIds(incoming.reminders);
  const localOnlyReminders = local.reminders.filter(
    ({ id, vehicleId }) => localConversions.has(vehicleId) && !incomingReminderIds.has(id),
  );
  // Parsed again, because a converted value can exceed its limit.
  return parseRecords({
    vehicles: incoming.vehicles.map((vehicle) =>
      convertVehicle(vehicle, incomingConversions.get(vehicle.id)?.to ?? vehicle),
    ),
    fuelEntries: convertList(incoming.fuelEntries, incomingConversions, convertFuelEntry),
    serviceEntries: convertList(incoming.serviceEntries, incomingConversions, convertServiceEntry),
    odometerEntries: convertList(
      incoming.odometerEntries,
      incomingConversions,
      convertOdometerEntry,
    ),
    reminders: [
      ...convertList(incoming.reminders, incomingConversions, convertReminder),
      ...convertList(localOnlyReminders, localConversions, convertReminder),
    ],
    photos: incoming.photos,
  });
}
