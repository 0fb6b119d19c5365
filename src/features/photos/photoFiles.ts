import type { FileStore } from '@/src/device/DeviceAdapters';
import { logError } from '@/src/lib/logError';

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoUri(fileStore: FileStore, photoId: string): string {
  return fileStore.getUri('photos', getPhotoFileName(photoId));
}

/**
 * Deletes the files of photos whose rows are gone. Never rejects: the delete has already committed,
 * and a file that stays behind is removed as an orphan at the next launch.
 */
export async function deletePhotoFiles(
  fileStore: FileStore,
  photoIds: readonly string[],
): Promise<void> {
  for (const photoId of photoIds) {
    try {
      await fileStore.deleteFile(getPhotoUri(fileStore, photoId));
    } catch (error) {
      logError(`deleteFile(photoId=${photoId})`, error);
    }
  }
}
