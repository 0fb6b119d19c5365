import type { GarageRecords, Photo } from './entities';

export function collectIds(entities: readonly { id: string }[]): Set<string> {
  return new Set(entities.map((entity) => entity.id));
}

export function indexById<Entity extends { id: string }>(
  entities: readonly Entity[],
): Map<string, Entity> {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

/** Returns, for each `ownerType`, the ids in `records` that a photo may have as its `ownerId`. */
export function collectPhotoOwnerIds(
  records: Pick<GarageRecords, 'vehicles' | 'fuelEntries' | 'serviceEntries'>,
): Record<Photo['ownerType'], Set<string>> {
  return {
    vehicle: collectIds(records.vehicles),
    fuel: collectIds(records.fuelEntries),
    service: collectIds(records.serviceEntries),
  };
}

export function filterRecordsByVehicle(records: GarageRecords, vehicleId: string): GarageRecords {
  function belongsToVehicle(entity: { vehicleId: string }): boolean {
    return entity.vehicleId === vehicleId;
  }

  const lists = {
    vehicles: records.vehicles.filter((vehicle) => vehicle.id === vehicleId),
    fuelEntries: records.fuelEntries.filter(belongsToVehicle),
    serviceEntries: records.serviceEntries.filter(belongsToVehicle),
    odometerEntries: records.odometerEntries.filter(belongsToVehicle),
    reminders: records.reminders.filter(belongsToVehicle),
  };
  const ownerIds = collectPhotoOwnerIds(lists);
  const photos = records.photos.filter((photo) => ownerIds[photo.ownerType].has(photo.ownerId));
  return { ...lists, photos };
}
