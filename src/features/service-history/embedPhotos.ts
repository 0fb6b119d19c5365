import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import type { Photo } from '@/src/domain/entities';
import { getPhotoUri } from '@/src/features/photos/photoFiles';
import { logError } from '@/src/lib/logError';
import type { ProgressCallback } from '@/src/lib/progress';

import { MAX_RECEIPT_COUNT, type Receipt, type ServiceHistory } from './serviceHistory';

type Adapters = Pick<DeviceAdapters, 'fileStore' | 'imageResizer'>;

export type EmbeddedReceipt = Receipt & { dataUri: string };

/** Images are inline, because the print view on iOS cannot load files. */
export type EmbeddedPhotos = {
  vehicleDataUri: string | null;
  receipts: EmbeddedReceipt[];
  /** Requested receipts that are past MAX_RECEIPT_COUNT, missing or unreadable. */
  omittedReceiptCount: number;
};

/** Keeps a till receipt legible at half the page's width. */
const RESIZE_OPTIONS = { maxLongEdge: 1000, quality: 0.6 };

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Returns null when the photo's file is missing or cannot be decoded. */
async function createDataUri(
  { fileStore, imageResizer }: Adapters,
  photo: Photo,
): Promise<string | null> {
  const uri = getPhotoUri(fileStore, photo.id);
  if ((await fileStore.getFileSize(uri)) === null) return null;

  const image = await imageResizer
    .resizeImage(uri, RESIZE_OPTIONS)
    .catch((error: unknown) => logError(`resizeImage(photoId=${photo.id})`, error));
  if (!image) return null;
  try {
    return `data:image/jpeg;base64,${encodeBase64(await fileStore.readBytes(image.uri))}`;
  } finally {
    await fileStore.deleteFile(image.uri);
  }
}

/** Converts one photo at a time, because the resizer decodes each at full size. */
export async function embedPhotos(
  adapters: Adapters,
  history: ServiceHistory,
  onProgress: ProgressCallback,
): Promise<EmbeddedPhotos> {
  const requestedReceipts = history.options.includesReceipts ? history.receipts : [];
  const expectedCount = Math.min(requestedReceipts.length, MAX_RECEIPT_COUNT);
  const receipts: EmbeddedReceipt[] = [];
  for (const receipt of requestedReceipts) {
    if (receipts.length === MAX_RECEIPT_COUNT) break;
    onProgress(receipts.length / expectedCount);
    const dataUri = await createDataUri(adapters, receipt.photo);
    if (dataUri) receipts.push({ ...receipt, dataUri });
  }
  return {
    vehicleDataUri: history.vehiclePhoto && (await createDataUri(adapters, history.vehiclePhoto)),
    receipts,
    omittedReceiptCount: requestedReceipts.length - receipts.length,
  };
}
