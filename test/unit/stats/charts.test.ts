import fc from 'fast-check';

import { BASELINE_Y, calculateAxis, PLOT_HEIGHT } from '@/src/features/stats/charts/axis';
import { formatCostTick, formatTimeAxisLabels } from '@/src/features/stats/charts/axisLabels';
import { calculateBarSegments } from '@/src/features/stats/charts/barGeometry';
import {
  calculateLineAxis,
  calculateVertices,
  findNearestIndex,
} from '@/src/features/stats/charts/lineGeometry';
import { Formatter } from '@/src/lib/formatter';

import { DEFAULT_SETTINGS, US_REGION } from '../../support/factories';

const COST_AXIS = calculateAxis(0, 400, 1);

describe('the value axis', () => {
  test.each([
    [0, 361.5, 1, [0, 100, 200, 300, 400]],
    [0, 401, 1, [0, 200, 400, 600]],
    [0, 0.4, 1, [0, 1]],
    [28.4, 33.6, 0.1, [28, 30, 32, 34]],
    [0.3, 0.7, 0.1, [0.3, 0.4, 0.5, 0.6, 0.7]],
  ])('from %d to %d has round ticks', (minValue, maxValue, minStep, expectedTicks) => {
    expect(calculateAxis(minValue, maxValue, minStep).ticks).toEqual(expectedTicks);
  });

  test('includes every value of a line', () => {
    const valueArbitrary = fc.integer({ min: 1, max: 1e9 }).map((value) => value / 1000);

    fc.assert(
      fc.property(fc.array(valueArbitrary, { minLength: 1 }), (values) => {
        const { min, max } = calculateLineAxis(values, 0.01);

        expect(values.filter((value) => value < min || value > max)).toEqual([]);
      }),
    );
  });

  test('extends to both sides of a flat line', () => {
    expect(calculateLineAxis([30, 30], 0.1)).toMatchObject({ min: 28, max: 32 });
  });

  test.each([
    [500, '$500'],
    [1_500, '$1.5k'],
    [20_000, '$20k'],
    [2_000_000, '$2M'],
  ])('labels a cost of %d as %s', (cost, expectedLabel) => {
    const formatter = new Formatter(US_REGION, DEFAULT_SETTINGS);

    expect(formatCostTick(cost, formatter)).toBe(expectedLabel);
  });
});

describe('a bar', () => {
  test('is as tall as its total', () => {
    const segments = calculateBarSegments({ fuel: 100, service: 60, other: 40 }, COST_AXIS);

    expect(segments.at(-1).y).toBe(BASELINE_Y - PLOT_HEIGHT / 2);
  });

  test('keeps a tiny cost visible', () => {
    const segments = calculateBarSegments({ fuel: 0, service: 0.01, other: 0 }, COST_AXIS);

    expect(segments).toMatchObject([{ color: 'chart-service', height: 3 }]);
  });

  test('is a neutral stub when its total is zero', () => {
    const segments = calculateBarSegments({ fuel: 0, service: 0, other: 0, total: 0 }, COST_AXIS);

    expect(segments).toMatchObject([{ color: 'control-track', height: 3 }]);
  });
});

describe('a line', () => {
  function calculateXPositions(dates) {
    const points = dates.map((endDate) => ({ endDate, value: 0 }));
    return calculateVertices(points, COST_AXIS, 120).map((vertex) => vertex.x);
  }

  test('spaces its points by date', () => {
    expect(calculateXPositions(['2026-10-01', '2026-10-02', '2026-10-11'])).toEqual([10, 20, 110]);
  });

  test('keeps points of one date apart', () => {
    expect(calculateXPositions(['2026-10-01', '2026-10-01', '2026-10-01'])).toEqual([10, 60, 110]);
  });

  test('centres a single point', () => {
    expect(calculateXPositions(['2026-10-01'])).toEqual([60]);
  });

  test('resolves a touch to the nearest point', () => {
    expect(findNearestIndex([{ x: 10 }, { x: 20 }, { x: 110 }], 60)).toBe(1);
  });

  test.each([
    ['2026-10-24', ['Oct 24']],
    ['2026-10-20', ['Oct 20', 'Oct 24']],
    ['2026-10-04', ['Oct 4', 'Oct 14', 'Oct 24']],
    ['2022-10-24', ['Oct 2022', 'Oct 2024', 'Oct 2026']],
  ])('from %s to 2026-10-24 has the labels %j', (startDate, expectedLabels) => {
    expect(formatTimeAxisLabels({ startDate, endDate: '2026-10-24' })).toEqual(expectedLabels);
  });
});
