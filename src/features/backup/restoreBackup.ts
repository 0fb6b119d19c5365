import type { Repository } from '@/src/database/Repository';
import type { FileStore } from '@/src/device/DeviceAdapters';
import { deletePhotoFiles, getPhotoFileName, getPhotoUri } from '@/src/features/photos/photoFiles';
import { openByteSource } from '@/src/lib/byteSource';
import { type ProgressCallback, yieldToEventLoop } from '@/src/lib/progress';
import type { ZipEntry } from '@/src/lib/zip/readZip';

import { type Backup, countRecords } from './backupFormat';
import { buildMergePlan, type MergePlan } from './mergePlan';
import { readBackupFile } from './readBackupFile';

type PhotoFile = { photoId: string; entry: ZipEntry };

export type RestorePlan = MergePlan & {
  backup: Backup;
  /** The archived photos that have no local file. A local file is never replaced. */
  photoFiles: PhotoFile[];
  /** The number of added photos that have neither an archive entry nor a local file. */
  missingPhotoCount: number;
  isGarageEmpty: boolean;
};

/** For progress only: extracting one photo takes about as long as writing this many rows. */
const ROWS_PER_PHOTO = 1000;

/** Validates the file at `uri` and compares it with the stored data. Writes nothing. */
export async function planRestore(
  repository: Repository,
  fileStore: FileStore,
  uri: string,
): Promise<RestorePlan> {
  const { backup, photoEntries } = await readBackupFile(await openByteSource(fileStore, uri));
  const localRecords = await repository.getGarageRecords();
  const mergePlan = buildMergePlan(backup, localRecords, await repository.getSettings());

  const localFileNames = new Set(await fileStore.listFileNames('photos'));
  const hasLocalFile = (photoId: string): boolean => localFileNames.has(getPhotoFileName(photoId));
  const photoFiles = [...photoEntries]
    .map(([photoId, entry]) => ({ photoId, entry }))
    .filter(({ photoId }) => !hasLocalFile(photoId) && !mergePlan.skippedPhotoIds.has(photoId));
  const missingPhotoCount = mergePlan.changedRecords.photos.filter(
    ({ id }) => !hasLocalFile(id) && !photoEntries.has(id),
  ).length;
  const isGarageEmpty = localRecords.vehicles.length === 0;
  return { ...mergePlan, backup, photoFiles, missingPhotoCount, isGarageEmpty };
}

export function hasChanges({ changedRecords, changedSettings, photoFiles }: RestorePlan): boolean {
  return countRecords(changedRecords) > 0 || changedSettings !== null || photoFiles.length > 0;
}

/** Writes to `staging` first, so that an interrupted write leaves no truncated photo. */
async function extractPhotoFile(
  fileStore: FileStore,
  { photoId, entry }: PhotoFile,
): Promise<void> {
  const stagingUri = fileStore.getUri('staging', getPhotoFileName(photoId));
  await fileStore.writeBytes(stagingUri, await entry.readBytes());
  await fileStore.moveFile(stagingUri, getPhotoUri(fileStore, photoId));
}

/**
 * Writes the photo files, then commits all rows in one transaction. On failure or cancellation the
 * new files are deleted. The file that `plan` was read from must still exist.
 */
export async function applyRestorePlan(
  repository: Repository,
  fileStore: FileStore,
  { photoFiles, changedRecords, changedSettings }: RestorePlan,
  onProgress: ProgressCallback,
): Promise<void> {
  const totalWork = photoFiles.length * ROWS_PER_PHOTO + countRecords(changedRecords);
  const extractedPhotoIds: string[] = [];
  function reportProgress(writtenRowCount: number): void {
    onProgress((extractedPhotoIds.length * ROWS_PER_PHOTO + writtenRowCount) / totalWork);
  }

  try {
    for (const photoFile of photoFiles) {
      await extractPhotoFile(fileStore, photoFile);
      extractedPhotoIds.push(photoFile.photoId);
      await yieldToEventLoop();
      reportProgress(0);
    }
    await repository.importRecords(changedRecords, {
      settings: changedSettings ?? undefined,
      onProgress: reportProgress,
    });
  } catch (error) {
    await deletePhotoFiles(fileStore, extractedPhotoIds);
    throw error;
  }
}
