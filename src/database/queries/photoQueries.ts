import { type Photo, type PhotoOwner, photoSchema } from '@/src/domain/entities';

import type { SqlConnection } from '../SqlConnection';
import { deleteRowById, selectEntities, upsertEntities } from '../tableAccess';
import { PHOTOS_TABLE } from '../tables';

export function selectOwnerPhotos(connection: SqlConnection, owner: PhotoOwner): Promise<Photo[]> {
  return selectEntities(connection, PHOTOS_TABLE, 'ownerId = ? AND ownerType = ?', [
    owner.ownerId,
    owner.ownerType,
  ]);
}

/** Returns the photos of the vehicle and of all its entries. */
export function selectVehiclePhotos(
  connection: SqlConnection,
  vehicleId: string,
): Promise<Photo[]> {
  return selectEntities(
    connection,
    PHOTOS_TABLE,
    `? = coalesce(
       ownerVehicleId,
       (SELECT vehicleId FROM fuelEntries WHERE fuelEntries.id = ownerFuelEntryId),
       (SELECT vehicleId FROM serviceEntries WHERE serviceEntries.id = ownerServiceEntryId)
     )`,
    [vehicleId],
  );
}

export async function selectPhotoIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>('SELECT id FROM photos', []);
  return rows.map((row) => row.id);
}

/** Makes `photos` the owner's only photos and returns the ids of those that were removed. */
export async function replaceOwnerPhotos(
  connection: SqlConnection,
  owner: PhotoOwner,
  photos: readonly Photo[],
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
