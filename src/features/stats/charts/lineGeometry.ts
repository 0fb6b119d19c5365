import { millisecondsInHour } from 'date-fns/constants';

import type { TrendPoint } from '@/src/domain/stats/trends';

import { type Axis, calculateAxis, convertValueToY, PLOT_MARGIN } from './axis';

export type Coordinates = { x: number; y: number };

/** The axis extends at least this fraction around the middle value, so noise does not fill it. */
const MIN_RELATIVE_RADIUS = 0.04;
/** Keeps points of one date apart, so that each can be touched. */
const MIN_TIME_GAP_MS = 6 * millisecondsInHour;

export function calculateLineAxis(values: readonly number[], minStep: number): Axis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const middleValue = (minValue + maxValue) / 2;
  return calculateAxis(
    Math.min(minValue, middleValue * (1 - MIN_RELATIVE_RADIUS)),
    Math.max(maxValue, middleValue * (1 + MIN_RELATIVE_RADIUS)),
    minStep,
  );
}

/** Spreads the sorted `points` over `width` in proportion to time. A single point is centred. */
export function calculateVertices(
  points: readonly TrendPoint[],
  axis: Axis,
  width: number,
): Coordinates[] {
  const samples: { time: number; value: number }[] = [];
  let endTime = -Infinity;
  for (const { endDate, value } of points) {
    // Only differences are used, so parsing as UTC is correct here.
    endTime = Math.max(Date.parse(endDate), endTime + MIN_TIME_GAP_MS);
    samples.push({ time: endTime, value });
  }
  const startTime = samples[0]?.time ?? endTime;
  return samples.map(({ time, value }) => {
    const fraction = endTime > startTime ? (time - startTime) / (endTime - startTime) : 0.5;
    return {
      x: PLOT_MARGIN + fraction * (width - 2 * PLOT_MARGIN),
      y: convertValueToY(value, axis),
    };
  });
}

export function findNearestIndex(vertices: readonly Coordinates[], targetX: number): number {
  const distances = vertices.map(({ x }) => Math.abs(x - targetX));
  return distances.indexOf(Math.min(...distances));
}

export function buildLinePath(vertices: readonly Coordinates[]): string {
  return `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
