/** The gallery's arithmetic. Points are relative to the centre of the viewport. */

export type Size = { width: number; height: number };
type Point = { x: number; y: number };

/** The image is scaled around its centre and then translated by `x` and `y`. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_RATIO = 0.3;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the size of `image` at a scale of 1. */
export function fitImageSize(image: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Changes the scale while the part of the image under `focalPoint` stays there. */
export function scaleAroundPoint(zoom: Zoom, targetScale: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = clampValue(targetScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio,
  };
}

/** Limits the translation to the part of the image that overflows the viewport. */
export function clampTranslation({ scale, x, y }: Zoom, fittedSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, fittedSize.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, fittedSize.height * scale - viewport.height) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** A swipe moves by one page at most. A short, fast swipe counts like a long one. */
export function getIndexAfterSwipe(
  swipe: { translationX: number; velocityX: number },
  pager: { index: number; pageCount: number; pageWidth: number },
): number {
  'worklet';
  const projectedX = swipe.translationX + swipe.velocityX * SWIPE_PROJECTION_SECONDS;
  if (Math.abs(projectedX) < pager.pageWidth * SWIPE_THRESHOLD_RATIO) return pager.index;
  return clampValue(pager.index - Math.sign(projectedX), 0, pager.pageCount - 1);
}
