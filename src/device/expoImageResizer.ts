import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from './DeviceAdapters';

type ManipulatorContext = ReturnType<typeof ImageManipulator.manipulate>;

async function renderDownscaledImage(
  context: ManipulatorContext,
  maxLongEdge: number,
): Promise<ImageRef> {
  // The decoded image has its EXIF rotation applied, so its dimensions are the displayed ones.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) <= maxLongEdge) return original;
  original.release();
  // Given one dimension, the manipulator keeps the aspect ratio.
  context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
  return context.renderAsync();
}

/** Small images are encoded again too, which converts HEIC and drops the GPS metadata. */
export const expoImageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await renderDownscaledImage(context, maxLongEdge);
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      image?.release();
      context.release();
    }
  },
};
