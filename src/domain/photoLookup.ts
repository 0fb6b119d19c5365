import type { Photo } from './entities';
import type { RecordKind } from './logRecords';

/** Takes the owner's kind, because an id is unique only among the records of one kind. */
export type PhotoLookup = (ownerKind: RecordKind | 'vehicle', ownerId: string) => Photo[];

export function createPhotoLookup(photos: readonly Photo[]): PhotoLookup {
  const photosByOwnerId = new Map<string, Photo[]>();
  for (const photo of photos) {
    photosByOwnerId.set(photo.ownerId, [...(photosByOwnerId.get(photo.ownerId) ?? []), photo]);
  }
  return (ownerKind, ownerId) =>
    (photosByOwnerId.get(ownerId) ?? []).filter((photo) => photo.ownerType === ownerKind);
}
