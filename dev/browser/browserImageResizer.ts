import type { ImageResizer } from '@/src/device/DeviceAdapters';

import { readBlob, writeCacheFile } from './browserFileStore';

export const browserImageResizer: ImageResizer = {
  async resizeImage(uri, { maxLongEdge, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: await writeCacheFile(jpeg), width, height };
  },
};
