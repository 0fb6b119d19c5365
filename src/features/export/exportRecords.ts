import type { GarageRecords, Photo, Reminder } from '@/src/domain/entities';
import { calculateDueOdometer } from '@/src/domain/reminderStatus';

type PhotoIdLookup = (ownerType: Photo['ownerType'], ownerId: string) => string[];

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

export function createPhotoIdLookup(photos: readonly Photo[]): PhotoIdLookup {
  const photoIds: Record<Photo['ownerType'], Map<string, string[]>> = {
    vehicle: new Map(),
    fuel: new Map(),
    service: new Map(),
  };
  const getPhotoIds: PhotoIdLookup = (ownerType, ownerId) => photoIds[ownerType].get(ownerId) ?? [];
  for (const { id, ownerType, ownerId } of photos) {
    photoIds[ownerType].set(ownerId, [...getPhotoIds(ownerType, ownerId), id]);
  }
  return getPhotoIds;
}

export function getDueOdometer({ lastDoneOdometer, intervalDistance }: Reminder): number | null {
  if (lastDoneOdometer === null || intervalDistance === null) return null;
  return calculateDueOdometer(lastDoneOdometer, intervalDistance);
}
