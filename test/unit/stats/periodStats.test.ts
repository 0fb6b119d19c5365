import { addDaysToDate } from '@/src/domain/localDate';
import { calculatePeriodStats } from '@/src/domain/stats/periodStats';

import { createVehicleLog } from '../../support/createVehicleLog';
import { createFuelEntry, TODAY } from '../../support/factories';
import { setTimeZone } from '../../support/timeZone';

function calculateFuelStats(overrideList, period = 'month', today = TODAY) {
  const log = createVehicleLog({ fuelEntries: overrideList.map(createFuelEntry) });
  return calculatePeriodStats(log, period, today);
}

function getValues(trend) {
  return trend.points.map((point) => point.value);
}

describe('cost bars', () => {
  test.each([
    ['week', 12],
    ['month', 12],
    ['year', 5],
  ])('an empty %s chart has %d zero bars', (period, barCount) => {
    const { bars } = calculateFuelStats([], period);

    expect(bars.map((bar) => bar.costs.total)).toEqual(Array(barCount).fill(0));
  });

  test.each([
    ['month', '2026-03-01'],
    ['week', '2026-02-23'],
  ])('in New York, an entry dated 2026-03-01 is in the %s from %s', (period, startDate) => {
    setTimeZone('America/New_York');

    const { bars } = calculateFuelStats([{ date: '2026-03-01' }], period, '2026-03-20');

    expect(bars.filter((bar) => bar.costs.total > 0)).toMatchObject([{ range: { startDate } }]);
  });

  test('entries before and after the chart range are in no bar', () => {
    const { bars } = calculateFuelStats([{ date: '2025-10-31' }, { date: '2026-11-01' }]);

    expect(bars.filter((bar) => bar.costs.total > 0)).toEqual([]);
  });
});

describe('the economy trend', () => {
  test('is null after one fill-up', () => {
    expect(calculateFuelStats([{}]).economyTrend).toBeNull();
  });

  test('has no point for a partial fill-up', () => {
    const { economyTrend } = calculateFuelStats([
      { odometer: 10000 },
      { odometer: 10300, volume: 15, fullTank: false },
      { odometer: 10800, volume: 33 },
    ]);

    expect(getValues(economyTrend)).toEqual([800 / 48]);
  });

  test('has no point for an outlier', () => {
    const fillUps = [0, 300, 600, 1200, 1500, 1800].map((odometer) => ({ odometer }));

    expect(getValues(calculateFuelStats(fillUps).economyTrend)).toEqual([30, 30, 30, 30]);
  });
});

describe('the price trend', () => {
  test('has no point for a fill-up without a cost', () => {
    const { priceTrend } = calculateFuelStats([{}, { pricePerUnit: null, totalCost: 0 }]);

    expect(getValues(priceTrend)).toEqual([3.5]);
  });

  test('derives a missing price from the total', () => {
    const { priceTrend } = calculateFuelStats([
      { volume: 40, pricePerUnit: null, totalCost: 58.36 },
    ]);

    expect(priceTrend.points[0].value).toBeCloseTo(1.459, 6);
  });

  test('weights its average by volume', () => {
    const { priceTrend } = calculateFuelStats([
      { volume: 9, pricePerUnit: 3, totalCost: 27 },
      { volume: 1, pricePerUnit: 5, totalCost: 5 },
    ]);

    expect(priceTrend.average.value).toBe(3.2);
  });
});

describe('twenty years of daily fill-ups', () => {
  const fillUps = Array.from({ length: 7305 }, (_, ageDays) => ({
    date: addDaysToDate(TODAY, -ageDays),
    odometer: 3_000_000 - 300 * ageDays,
  }));

  test.each([
    ['week', 'day', 83],
    ['month', 'week', 52],
    ['year', 'month', 58],
  ])('the %s chart has one point for each %s', (period, _unit, pointCount) => {
    expect(calculateFuelStats(fillUps, period).economyTrend.points).toHaveLength(pointCount);
  });

  test('a grouped point has the dates and the count of its tanks', () => {
    expect(calculateFuelStats(fillUps, 'year').economyTrend.points[0]).toEqual({
      startDate: '2022-01-01',
      endDate: '2022-01-31',
      sampleCount: 31,
      value: 30,
    });
  });
});
