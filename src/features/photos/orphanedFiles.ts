import type { Repository } from '@/src/database/Repository';
import { type FileStore, STORAGE_DIRECTORIES } from '@/src/device/DeviceAdapters';

import type { RestoredForm } from './formDraft';
import { deletePhotoFiles, deleteUnreferencedFiles, getPhotoFileName } from './photoFiles';

/** Deletes the files of those `photoIds` that have no row. */
export async function deleteUnsavedPhotoFiles(
  repository: Repository,
  fileStore: FileStore,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const savedIds = await repository.getPhotoIds();
  const unsavedIds = photoIds.filter((photoId) => !savedIds.includes(photoId));
  await deletePhotoFiles(fileStore, unsavedIds);
}

/**
 * Empties the cache directories and deletes photo files without a row, except the files of
 * `restoredForm`. Must finish before a screen mounts, since files are written before their rows.
 */
export async function deleteOrphanedFiles(
  repository: Repository,
  fileStore: FileStore,
  restoredForm: RestoredForm | null,
): Promise<void> {
  const draftPhotoIds = restoredForm?.photos.map((photo) => photo.id) ?? [];
  const photoIds = [...(await repository.getPhotoIds()), ...draftPhotoIds];
  const photoFileNames = new Set(photoIds.map(getPhotoFileName));
  const pendingFileNames = new Set(
    restoredForm?.pendingImages.map((image) => image.uri.split('/').at(-1)),
  );
  for (const directory of STORAGE_DIRECTORIES) {
    const referencedNames = directory === 'photos' ? photoFileNames : pendingFileNames;
    const fileNames = await fileStore.listFileNames(directory);
    const orphanedUris = fileNames
      .filter((fileName) => !referencedNames.has(fileName))
      .map((fileName) => fileStore.getUri(directory, fileName));
    await deleteUnreferencedFiles(fileStore, orphanedUris);
  }
}
