import type { FileStore } from '@/src/device/DeviceAdapters';
import { logError } from '@/src/lib/logError';

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoUri(fileStore: FileStore, photoId: string): string {
  return fileStore.getUri('photos', getPhotoFileName(photoId));
}

/** Never rejects: a file that stays behind is removed as an orphan at the next launch. */
export async function deleteUnreferencedFiles(
  fileStore: FileStore,
  uris: readonly string[],
): Promise<void> {
  for (const uri of uris) {
    try {
      await fileStore.deleteFile(uri);
    } catch (error) {
      logError(`deleteFile(uri=${uri})`, error);
    }
  }
}

/** Deletes the files of photos that have no row. Never rejects. */
export function deletePhotoFiles(fileStore: FileStore, photoIds: readonly string[]): Promise<void> {
  const uris = photoIds.map((photoId) => getPhotoUri(fileStore, photoId));
  return deleteUnreferencedFiles(fileStore, uris);
}
