import {
  createBackup,
  encodeBackupJson,
  writeBackupArchive,
} from '@/src/features/backup/createBackup';
import { importBackup } from '@/src/features/backup/importBackup';
import { getPhotoUri } from '@/src/features/photos/photoFiles';

import { createGarageRecords, DEFAULT_SETTINGS } from './factories';
import { openTestRepository } from './openTestRepository';
import { createZipArchive } from './zipArchives';

// An `installation` is the `{ repository, adapters }` of openTestRepository or renderApp.

/** The parsed JSON of a backup with the default vehicle. */
export function createBackupDocument(overrides = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2026-10-02T17:00:00.000Z',
    settings: DEFAULT_SETTINGS,
    ...createGarageRecords(overrides),
  };
}

export function encodeJson(value) {
  return Buffer.from(JSON.stringify(value));
}

export function createPhotoBytes(photo) {
  return Buffer.from(`content of ${photo.id}`);
}

/** A deflated archive with `document` and a file for each of its photos. */
export function createBackupArchive(document, additionalFiles = {}) {
  const photoFiles = document.photos.map((photo) => [
    `photos/${photo.id}.jpg`,
    createPhotoBytes(photo),
  ]);
  return createZipArchive({
    'backup.json': encodeJson(document),
    ...Object.fromEntries(photoFiles),
    ...additionalFiles,
  });
}

export async function writePhotoFiles({ adapters: { fileStore } }, photos) {
  for (const photo of photos) {
    await fileStore.writeBytes(getPhotoUri(fileStore, photo.id), createPhotoBytes(photo));
  }
}

/** Opens a Repository with `records` and writes a file for each of their photos. */
export async function createInstallation(records) {
  const installation = await openTestRepository(records);
  await writePhotoFiles(installation, records?.photos ?? []);
  return installation;
}

/** Returns all that the user would lose: the rows, the settings and the photo files. */
export async function readStoredData({ repository, adapters: { fileStore } }) {
  const photoFiles = {};
  for (const fileName of await fileStore.listFileNames('photos')) {
    const bytes = await fileStore.readBytes(fileStore.getUri('photos', fileName));
    photoFiles[fileName] = Buffer.from(bytes);
  }
  const settings = await repository.getSettings();
  return { ...(await repository.getGarageRecords()), settings, photoFiles };
}

export async function exportJson({ repository, adapters }, vehicleId = null) {
  return encodeBackupJson(await createBackup(repository, adapters.getCurrentTime(), vehicleId));
}

export async function exportArchive({ repository, adapters }) {
  const uri = adapters.fileStore.getUri('exports', 'backup.zip');
  const backup = await createBackup(repository, adapters.getCurrentTime());
  await writeBackupArchive(adapters.fileStore, uri, backup, () => {});
  return adapters.fileStore.readBytes(uri);
}

/** Imports `bytes` and returns the confirmed plan, or null when nothing needed confirming. */
export async function importBytes({ repository, adapters }, bytes, onProgress = () => {}) {
  const confirmPlan = jest.fn(async () => true);
  const uri = adapters.writeCacheFile('bin', bytes);
  await importBackup(repository, adapters, uri, { onProgress, confirmPlan });
  return confirmPlan.mock.calls[0]?.[0] ?? null;
}
