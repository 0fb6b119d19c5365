import { roundDistance, roundQuantity } from './decimal';
import type { FuelEntry, OdometerEntry, Reminder, ServiceEntry, Vehicle } from './entities';
import { convertDistance, convertVolume, type VehicleUnits } from './units';

// A converted value can exceed LIMITS, so callers validate the results with the entity schemas.

function convertRoundedDistance(distance: number, from: VehicleUnits, to: VehicleUnits): number {
  return roundDistance(convertDistance(distance, from.distanceUnit, to.distanceUnit));
}

function convertOptionalDistance(
  distance: number | null,
  from: VehicleUnits,
  to: VehicleUnits,
): number | null {
  return distance === null ? null : convertRoundedDistance(distance, from, to);
}

export function convertVehicle(vehicle: Vehicle, to: VehicleUnits): Vehicle {
  return {
    ...vehicle,
    distanceUnit: to.distanceUnit,
    fuelUnit: to.fuelUnit,
    startOdometer: convertRoundedDistance(vehicle.startOdometer, vehicle, to),
  };
}

/** `totalCost` is unchanged. Throws unless `canConvertVolume(from.fuelUnit, to.fuelUnit)`. */
export function convertFuelEntry<
  Entry extends Pick<FuelEntry, 'odometer' | 'volume' | 'pricePerUnit'>,
>(entry: Entry, from: VehicleUnits, to: VehicleUnits): Entry {
  const volumeRatio = convertVolume(1, from.fuelUnit, to.fuelUnit);
  return {
    ...entry,
    odometer: convertRoundedDistance(entry.odometer, from, to),
    volume: roundQuantity(entry.volume * volumeRatio),
    pricePerUnit:
      entry.pricePerUnit === null ? null : roundQuantity(entry.pricePerUnit / volumeRatio),
  };
}

export function convertServiceEntry<Entry extends Pick<ServiceEntry, 'odometer'>>(
  entry: Entry,
  from: VehicleUnits,
  to: VehicleUnits,
): Entry {
  return { ...entry, odometer: convertOptionalDistance(entry.odometer, from, to) };
}

export function convertOdometerEntry<Entry extends Pick<OdometerEntry, 'odometer'>>(
  entry: Entry,
  from: VehicleUnits,
  to: VehicleUnits,
): Entry {
  return { ...entry, odometer: convertRoundedDistance(entry.odometer, from, to) };
}

export function convertReminder(
  reminder: Reminder,
  from: VehicleUnits,
  to: VehicleUnits,
): Reminder {
  return {
    ...reminder,
    intervalDistance: convertOptionalDistance(reminder.intervalDistance, from, to),
    lastDoneOdometer: convertOptionalDistance(reminder.lastDoneOdometer, from, to),
  };
}
