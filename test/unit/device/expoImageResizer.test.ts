import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageResizer } from '@/src/device/expoImageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_IMAGE = { uri: 'file:///cache/ImageManipulator/1.jpg', width: 800, height: 600 };

/** Each render returns a new native reference, as the library does. */
function mockSourceImage(dimensions) {
  const renderedImages = [];
  const saveAsync = jest.fn(async () => ({ ...SAVED_IMAGE, base64: null }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    async renderAsync() {
      renderedImages.push({ ...dimensions, saveAsync, release: jest.fn() });
      return renderedImages.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, renderedImages, saveAsync };
}

function resizeImage() {
  return expoImageResizer.resizeImage('file:///source.heic', { maxLongEdge: 2048, quality: 0.8 });
}

test.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 1000, height: 2049 }, { height: 2048 }],
])('an image of %j is resized by its long edge only', async (dimensions, expectedSize) => {
  const { context } = mockSourceImage(dimensions);

  await resizeImage();

  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

test('an image within maxLongEdge is not scaled up', async () => {
  const { context } = mockSourceImage({ width: 800, height: 600 });

  await resizeImage();

  expect(context.resize).not.toHaveBeenCalled();
});

test('an image within maxLongEdge is still encoded as JPEG', async () => {
  const { saveAsync } = mockSourceImage({ width: 800, height: 600 });

  expect(await resizeImage()).toEqual(SAVED_IMAGE);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('every native reference is released when saving fails', async () => {
  const { context, renderedImages, saveAsync } = mockSourceImage({ width: 4032, height: 3024 });
  saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(resizeImage()).rejects.toThrow('No space left on device');

  const releaseCounts = [context, ...renderedImages].map(
    ({ release }) => release.mock.calls.length,
  );
  expect(releaseCounts).toEqual([1, 1, 1]);
});
