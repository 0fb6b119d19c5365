import type { ImportOptions } from '@/src/database/queries/garageQueries';
import type { Repository } from '@/src/database/Repository';
import { createEmptyGarage, type OdometerEntry } from '@/src/domain/entities';

import type { VehiclePlan } from './planImport';

/** Gives the planned vehicles and records their identities, and writes them in one transaction. */
export function commitImport(
  repository: Repository,
  plans: readonly VehiclePlan[],
  onProgress?: ImportOptions['onProgress'],
): Promise<void> {
  function assignIdentity<Entry extends Pick<OdometerEntry, 'id'>>(
    entry: Entry,
    vehicleId: string,
  ): Entry {
    return { ...entry, ...repository.createIdentity(), vehicleId };
  }

  const garage = createEmptyGarage();
  for (const plan of plans) {
    const vehicle = plan.isNewVehicle
      ? { ...plan.vehicle, ...repository.createIdentity() }
      : plan.vehicle;
    if (plan.isNewVehicle) garage.vehicles.push(vehicle);
    for (const { kind, entry } of plan.records) {
      if (kind === 'fuel') garage.fuelEntries.push(assignIdentity(entry, vehicle.id));
      else if (kind === 'service') garage.serviceEntries.push(assignIdentity(entry, vehicle.id));
      else garage.odometerEntries.push(assignIdentity(entry, vehicle.id));
    }
  }
  return repository.importRecords(garage, { onProgress });
}
