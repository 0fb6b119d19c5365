import type { FileStore } from '@/src/device/DeviceAdapters';
import type { Photo, PhotoOwner } from '@/src/domain/entities';
import { type LocalDate, parseLocalDate } from '@/src/domain/localDate';
import { getPhotoUri } from '@/src/features/photos/photoFiles';

// Generated from the SVG files beside it by `npm run render:sample-photos`.
import IMAGES from './photos/images.json';

type SamplePhoto = PhotoOwner & {
  id: string;
  /** Without `base64` no file is written, so the app shows its placeholder. */
  image: { width: number; height: number; base64?: string };
};

const SAMPLE_PHOTOS: SamplePhoto[] = [
  { id: 'sample-photo-1', ownerType: 'vehicle', ownerId: 'sample-hatch', image: IMAGES.hatchback },
  {
    id: 'sample-photo-2',
    ownerType: 'service',
    ownerId: 'sample-hatch-oil-0',
    image: IMAGES['oil-receipt'],
  },
  {
    id: 'sample-photo-3',
    ownerType: 'service',
    ownerId: 'sample-hatch-oil-0',
    image: { width: 800, height: 600 },
  },
  {
    id: 'sample-photo-4',
    ownerType: 'service',
    ownerId: 'sample-hatch-battery-0',
    image: IMAGES['battery-receipt'],
  },
  {
    id: 'sample-photo-5',
    ownerType: 'service',
    ownerId: 'sample-hatch-brakes-0',
    image: IMAGES['brake-receipt'],
  },
];

export function generateSamplePhotos(today: LocalDate): Photo[] {
  return SAMPLE_PHOTOS.map(({ image, ...photo }, index) => ({
    ...photo,
    width: image.width,
    height: image.height,
    createdAt: new Date(parseLocalDate(today).getTime() + index).toISOString(),
  }));
}

export async function writeSamplePhotoFiles(fileStore: FileStore): Promise<void> {
  for (const { id, image } of SAMPLE_PHOTOS) {
    if (!image.base64) continue;
    const bytes = Uint8Array.from(atob(image.base64), (character) => character.charCodeAt(0));
    await fileStore.writeBytes(getPhotoUri(fileStore, id), bytes);
  }
}
