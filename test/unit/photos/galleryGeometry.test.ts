import {
  clampTranslation,
  fitImageSize,
  getIndexAfterSwipe,
  NO_ZOOM,
  scaleAroundPoint,
} from '@/src/features/photos/galleryGeometry';

const VIEWPORT = { width: 400, height: 800 };

test.each([
  [
    { width: 2000, height: 1500 },
    { width: 400, height: 300 },
  ],
  [
    { width: 500, height: 2000 },
    { width: 200, height: 800 },
  ],
])('an image of %j fits the viewport as %j', (imageSize, expectedSize) => {
  expect(fitImageSize(imageSize, VIEWPORT)).toEqual(expectedSize);
});

test('scaling keeps the focal point stationary', () => {
  expect(scaleAroundPoint(NO_ZOOM, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

test.each([
  [0.2, 1],
  [50, 6],
])('a target scale of %d is clamped to %d', (targetScale, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, targetScale, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('panning stops at the edge of the image', () => {
  const zoom = clampTranslation(
    { scale: 2, x: 900, y: 900 },
    { width: 400, height: 300 },
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  ['a long swipe left advances', 1, { translationX: -200, velocityX: 0 }, 2],
  ['a short, fast swipe right goes back', 1, { translationX: 30, velocityX: 900 }, 0],
  ['a short, slow swipe keeps the page', 1, { translationX: -40, velocityX: -50 }, 1],
  ['a very fast swipe moves one page', 0, { translationX: -300, velocityX: -9000 }, 1],
  ['a swipe past the last page keeps it', 2, { translationX: -300, velocityX: 0 }, 2],
])('%s', (_description, index, swipe, expectedIndex) => {
  expect(getIndexAfterSwipe(swipe, { index, pageCount: 3, pageWidth: 400 })).toBe(expectedIndex);
});
