import type { Repository } from '@/src/database/Repository';
import type { FileStore } from '@/src/device/DeviceAdapters';
import type { Photo } from '@/src/domain/entities';
import { filterRecordsByVehicle } from '@/src/domain/garageRecords';
import { createPhotoLookup } from '@/src/domain/photoLookup';
import { getDueOdometer } from '@/src/domain/reminderStatus';
import { getPhotoUri } from '@/src/features/photos/photoFiles';
import { type ProgressCallback, yieldToEventLoop } from '@/src/lib/progress';
import { writeZipArchive } from '@/src/lib/zip/writeZip';

import { assertWithinLimit } from './backupErrors';
import {
  type Backup,
  BACKUP_JSON_FILE_NAME,
  BACKUP_SCHEMA_VERSION,
  countRecords,
  getPhotoArchivePath,
} from './backupFormat';

/** Reads one vehicle, or all of them when `vehicleId` is null. */
export async function createBackup(
  repository: Repository,
  exportTime: Date,
  vehicleId: string | null = null,
): Promise<Backup> {
  const records = await repository.getGarageRecords();
  return {
    exportedAt: exportTime.toISOString(),
    scope: vehicleId === null ? 'garage' : 'vehicle',
    settings: await repository.getSettings(),
    records: vehicleId === null ? records : filterRecordsByVehicle(records, vehicleId),
  };
}

/** Adds the derived fields, which are for other readers of the file. The import ignores them. */
function buildJsonDocument({ records, ...metadata }: Backup): object {
  const getPhotos = createPhotoLookup(records.photos);

  function getPhotoIds(ownerType: Photo['ownerType'], ownerId: string): string[] {
    return getPhotos(ownerType, ownerId).map((photo) => photo.id);
  }

  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    ...metadata,
    vehicles: records.vehicles.map((vehicle) => ({
      ...vehicle,
      photoUri: getPhotoIds('vehicle', vehicle.id).map(getPhotoArchivePath)[0] ?? null,
    })),
    fuelEntries: records.fuelEntries.map((entry) => ({
      ...entry,
      photoIds: getPhotoIds('fuel', entry.id),
    })),
    serviceEntries: records.serviceEntries.map((entry) => ({
      ...entry,
      photoIds: getPhotoIds('service', entry.id),
    })),
    odometerEntries: records.odometerEntries,
    reminders: records.reminders.map((reminder) => ({
      ...reminder,
      dueOdometer: getDueOdometer(reminder),
    })),
    photos: records.photos.map((photo) => ({ ...photo, fileUri: getPhotoArchivePath(photo.id) })),
  };
}

/** Returns UTF-8 JSON. Throws UserFacingError for a backup that the import would refuse. */
export function encodeBackupJson(backup: Backup): Uint8Array {
  assertWithinLimit('recordCount', countRecords(backup.records));
  const bytes = new TextEncoder().encode(JSON.stringify(buildJsonDocument(backup)));
  assertWithinLimit('textBytes', bytes.length);
  return bytes;
}

/** Writes the JSON and the photos, one at a time. Returns the number of missing photo files. */
export async function writeBackupArchive(
  fileStore: FileStore,
  archiveUri: string,
  backup: Backup,
  onProgress: ProgressCallback,
): Promise<number> {
  const { photos } = backup.records;
  let missingPhotoCount = 0;
  await writeZipArchive(await fileStore.openWriter(archiveUri), async (addEntry) => {
    await addEntry(BACKUP_JSON_FILE_NAME, encodeBackupJson(backup));
    for (const [index, photo] of photos.entries()) {
      onProgress(index / photos.length);
      await yieldToEventLoop();
      const photoUri = getPhotoUri(fileStore, photo.id);
      if ((await fileStore.getFileSize(photoUri)) === null) missingPhotoCount += 1;
      else await addEntry(getPhotoArchivePath(photo.id), await fileStore.readBytes(photoUri));
    }
  });
  onProgress(1);
  return missingPhotoCount;
}
