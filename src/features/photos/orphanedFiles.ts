import type { Repository } from '@/src/database/Repository';
import { type FileStore, STORAGE_DIRECTORIES } from '@/src/device/DeviceAdapters';
import type { PhotoAttachment } from '@/src/domain/entities';
import { deleteUnreferencedFiles } from '@/src/lib/deleteUnreferencedFiles';

import { readFormDraft, type RestoredForm } from './formDraft';
import { deletePhotoFiles, getPhotoFileName } from './photoFiles';

async function getReferencedPhotoIds(
  repository: Repository,
  draftPhotos: readonly PhotoAttachment[] = [],
): Promise<string[]> {
  return [...(await repository.getPhotoIds()), ...draftPhotos.map((photo) => photo.id)];
}

/**
 * Deletes the files of those `photoIds` that neither a row nor the draft refers to. A form unmounts
 * with a stored draft when Android destroys the activity and keeps the process.
 */
export async function deleteUnsavedPhotoFiles(
  repository: Repository,
  fileStore: FileStore,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const draft = await readFormDraft(repository);
  const referencedIds = await getReferencedPhotoIds(repository, draft?.photos);
  const unsavedIds = photoIds.filter((photoId) => !referencedIds.includes(photoId));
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
  const photoIds = await getReferencedPhotoIds(repository, restoredForm?.photos);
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
