import { compareEntries } from '@/src/domain/logRecords';
import { buildVehicleLog } from '@/src/domain/vehicleLog';

import { createGarageRecords } from './factories';

/** Builds the first vehicle's log without a database. Takes the overrides of createGarageRecords. */
export function createVehicleLog(overrides = {}) {
  const records = createGarageRecords(overrides);
  const [vehicle] = records.vehicles;
  const entries = [...records.fuelEntries, ...records.serviceEntries, ...records.odometerEntries];
  return buildVehicleLog({
    ...records,
    vehicle,
    fuelEntries: [...records.fuelEntries].sort(compareEntries),
    serviceEntries: [...records.serviceEntries].sort(compareEntries),
    currentOdometer: Math.max(vehicle.startOdometer, ...entries.map((entry) => entry.odometer)),
  });
}
