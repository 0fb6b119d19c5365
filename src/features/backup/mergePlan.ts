import {
  type GarageRecords,
  LIMITS,
  type Photo,
  type Reminder,
  type Settings,
} from '@/src/domain/entities';
import { collectIds, indexById } from '@/src/domain/garageRecords';

import type { Backup } from './backupFormat';
import { reconcileUnits } from './reconcileUnits';

export type MergePlan = {
  /** The added and replaced records. */
  changedRecords: GarageRecords;
  /** Null when the local settings stay. */
  changedSettings: Settings | null;
  /** These two counts exclude photos. */
  addedCount: number;
  replacedCount: number;
  /** Photos that are not imported because their owner has reached its maximum. */
  skippedPhotoIds: Set<string>;
};

const MAX_PHOTO_COUNTS: Record<Photo['ownerType'], number> = {
  vehicle: 1,
  fuel: LIMITS.photosPerRecord,
  service: LIMITS.photosPerRecord,
};

/** Fields are primitives or arrays of primitives. */
function hasSameContent<Entity extends object>(left: Entity, right: Entity): boolean {
  return (Object.keys(left) as (keyof Entity)[]).every(
    (field) =>
      left[field] === right[field] || JSON.stringify(left[field]) === JSON.stringify(right[field]),
  );
}

/** Local photos always stay, so a new photo is added only while its owner is below the maximum. */
function mergePhotos(
  incomingPhotos: Photo[],
  localPhotos: Photo[],
): { addedPhotos: Photo[]; skippedPhotoIds: Set<string> } {
  const photoCounts = new Map<string, number>();
  function incrementPhotoCount({ ownerType, ownerId }: Photo): number {
    const ownerKey = `${ownerType}/${ownerId}`;
    const photoCount = (photoCounts.get(ownerKey) ?? 0) + 1;
    photoCounts.set(ownerKey, photoCount);
    return photoCount;
  }

  localPhotos.forEach(incrementPhotoCount);
  const localPhotoIds = collectIds(localPhotos);
  const addedPhotos: Photo[] = [];
  const skippedPhotoIds = new Set<string>();
  for (const photo of incomingPhotos) {
    if (localPhotoIds.has(photo.id)) continue;
    if (incrementPhotoCount(photo) <= MAX_PHOTO_COUNTS[photo.ownerType]) addedPhotos.push(photo);
    else skippedPhotoIds.add(photo.id);
  }
  return { addedPhotos, skippedPhotoIds };
}

/**
 * Returns the incoming reminders, and unlinked copies of the local ones whose service the backup
 * assigns to another vehicle. Such a link would make the next export invalid.
 */
function unlinkMovedServices(incoming: GarageRecords, local: GarageRecords): Reminder[] {
  const incomingServices = indexById(incoming.serviceEntries);
  const reminders = indexById(incoming.reminders);
  for (const localReminder of local.reminders) {
    const reminder = reminders.get(localReminder.id) ?? localReminder;
    const service = reminder.linkedServiceId && incomingServices.get(reminder.linkedServiceId);
    if (service && service.vehicleId !== reminder.vehicleId) {
      reminders.set(reminder.id, { ...reminder, linkedServiceId: null });
    }
  }
  return [...reminders.values()];
}

/** Merges by id. A conflict is the same id with different content, and the backup wins it. */
export function buildMergePlan(
  backup: Backup,
  local: GarageRecords,
  localSettings: Settings,
): MergePlan {
  const counts = { addedCount: 0, replacedCount: 0 };
  function selectChanged<Entity extends { id: string }>(
    incomingEntities: Entity[],
    localEntities: Entity[],
  ): Entity[] {
    const localById = indexById(localEntities);
    const changedEntities = incomingEntities.filter((entity) => {
      const localEntity = localById.get(entity.id);
      return !localEntity || !hasSameContent(entity, localEntity);
    });
    const replacedCount = changedEntities.filter((entity) => localById.has(entity.id)).length;
    counts.replacedCount += replacedCount;
    counts.addedCount += changedEntities.length - replacedCount;
    return changedEntities;
  }

  const incoming = reconcileUnits(backup.records, local);
  const { addedPhotos, skippedPhotoIds } = mergePhotos(incoming.photos, local.photos);
  const changedRecords = {
    vehicles: selectChanged(incoming.vehicles, local.vehicles),
    fuelEntries: selectChanged(incoming.fuelEntries, local.fuelEntries),
    serviceEntries: selectChanged(incoming.serviceEntries, local.serviceEntries),
    odometerEntries: selectChanged(incoming.odometerEntries, local.odometerEntries),
    reminders: selectChanged(unlinkMovedServices(incoming, local), local.reminders),
    photos: addedPhotos,
  };
  const keepsSettings =
    backup.scope === 'vehicle' || hasSameContent(backup.settings, localSettings);
  const changedSettings = keepsSettings ? null : backup.settings;
  return { ...counts, changedRecords, changedSettings, skippedPhotoIds };
}
