import type { FileStore } from '@/src/device/DeviceAdapters';
import { deleteUnreferencedFiles } from '@/src/lib/deleteUnreferencedFiles';

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoUri(fileStore: FileStore, photoId: string): string {
  return fileStore.getUri('photos', getPhotoFileName(photoId));
}

/** Deletes the files of photos that have no row. Never rejects. */
export function deletePhotoFiles(fileStore: FileStore, photoIds: readonly string[]): Promise<void> {
  const uris = photoIds.map((photoId) => getPhotoUri(fileStore, photoId));
  return deleteUnreferencedFiles(fileStore, uris);
}
