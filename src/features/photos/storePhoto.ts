import type { Repository } from '@/src/database/Repository';
import type { DeviceAdapters, ImageFile } from '@/src/device/DeviceAdapters';
import type { PhotoAttachment } from '@/src/domain/entities';
import { deleteUnreferencedFiles } from '@/src/lib/deleteUnreferencedFiles';

import { getPhotoUri } from './photoFiles';

const PHOTO_ENCODING = { maxLongEdge: 2048, quality: 0.8 };

/** Writes a picked image to private storage. Its cached copies are deleted, also on failure. */
export async function storePhoto(
  { fileStore, imageResizer }: DeviceAdapters,
  repository: Repository,
  image: ImageFile,
): Promise<PhotoAttachment> {
  const cachedUris = [image.uri];
  try {
    const { uri, width, height } = await imageResizer.resizeImage(image.uri, PHOTO_ENCODING);
    cachedUris.push(uri);
    const identity = repository.createIdentity();
    await fileStore.moveFile(uri, getPhotoUri(fileStore, identity.id));
    return { ...identity, width, height };
  } finally {
    await deleteUnreferencedFiles(fileStore, cachedUris);
  }
}
