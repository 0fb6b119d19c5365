import { roundDecimal, roundQuantity } from '@/src/domain/decimal';

export const PLOT_HEIGHT = 120;
/** The space above and below the plot, for the outer tick labels and the point markers. */
export const PLOT_MARGIN = 10;
export const CANVAS_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;
export const BASELINE_Y = PLOT_MARGIN + PLOT_HEIGHT;

/** `ticks` runs from `min` to `max` in increments of `step`. */
export type Axis = { min: number; max: number; step: number; ticks: number[] };

const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/**
 * Returns the finest axis with round ticks that includes both values.
 *
 * @param minStep A power of ten: the smallest difference that the tick labels can show.
 */
export function calculateAxis(minValue: number, maxValue: number, minStep: number): Axis {
  for (let magnitude = minStep; Number.isFinite(magnitude); magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = magnitude * multiplier;
      // Rounded first, because 0.3 / 0.1 is slightly below 3 in binary arithmetic.
      const firstIndex = Math.floor(roundDecimal(minValue / step, 9));
      const stepCount = Math.max(1, Math.ceil(roundDecimal(maxValue / step, 9)) - firstIndex);
      if (stepCount > MAX_STEP_COUNT) continue;

      const ticks = Array.from({ length: stepCount + 1 }, (_, index) =>
        roundQuantity((firstIndex + index) * step),
      );
      return { min: Math.min(...ticks), max: Math.max(...ticks), step, ticks };
    }
  }
  throw new Error(`Axis bounds must be finite: minValue=${minValue}, maxValue=${maxValue}`);
}

/** Returns the distance of `value` from the top of the canvas. */
export function convertValueToY(value: number, axis: Axis): number {
  return BASELINE_Y - ((value - axis.min) / (axis.max - axis.min)) * PLOT_HEIGHT;
}
