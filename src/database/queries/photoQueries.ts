import {
  type Photo,
  type PhotoAttachment,
  type PhotoOwner,
  photoSchema,
} from '@/src/domain/entities';

import type { SqlConnection } from '../SqlConnection';
import { selectEntities } from '../tableReads';
import { PHOTOS_TABLE } from '../tables';
import { deleteRowById, upsertEntities } from '../tableWrites';

export function selectOwnerPhotos(connection: SqlConnection, owner: PhotoOwner): Promise<Photo[]> {
  return selectEntities(connection, PHOTOS_TABLE, 'ownerId = ? AND ownerType = ?', [
    owner.ownerId,
    owner.ownerType,
  ]);
}

export async function selectPhotoIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>('SELECT id FROM photos', []);
  return rows.map((row) => row.id);
}

/** Makes `photos` the owner's only photos and returns the ids of those that were removed. */
export async function replaceOwnerPhotos(
  connection: SqlConnection,
  owner: PhotoOwner,
  photos: readonly PhotoAttachment[],
): Promise<string[]> {
  const storedPhotos = await selectOwnerPhotos(connection, owner);
  const removedPhotoIds = storedPhotos
    .map((photo) => photo.id)
    .filter((photoId) => !photos.some((photo) => photo.id === photoId));
  for (const photoId of removedPhotoIds) {
    await deleteRowById(connection, PHOTOS_TABLE.name, photoId);
  }
  const ownedPhotos = photos.map((photo) => photoSchema.parse({ ...photo, ...owner }));
  await upsertEntities(connection, PHOTOS_TABLE, ownedPhotos);
  return removedPhotoIds;
}
