import {
  calculateAverageEconomy,
  calculateFuelIntervals,
  previewFuelInterval,
} from '@/src/domain/economy';
import { convertEconomy, getEconomyUnit } from '@/src/domain/units';

import { createFuelEntry } from '../../support/factories';

function calculateIntervals(...entryOverrides) {
  return calculateFuelIntervals(entryOverrides.map(createFuelEntry));
}

/** Intervals of 10 gal each over the given distances. */
function calculateIntervalsFromDistances(distances) {
  let odometer = 0;
  return calculateIntervals(
    ...[0, ...distances].map((distance) => ({ odometer: (odometer += distance) })),
  );
}

function getEconomies(intervals) {
  return intervals.map((interval) => interval.economy);
}

describe('calculateFuelIntervals', () => {
  test('adds a partial fill-up to the next full one', () => {
    const intervals = calculateIntervals(
      { odometer: 10000 },
      { odometer: 10300, volume: 15, fullTank: false },
      { odometer: 10800, volume: 33 },
    );
    expect(intervals).toMatchObject([{ distance: 800, volume: 48, economy: 100 / 6 }]);
  });

  test('opens no interval with a partial fill-up', () => {
    expect(calculateIntervals({ odometer: 0, fullTank: false }, { odometer: 300 })).toEqual([]);
  });

  test('skips the interval that a missed fill-up closes and opens the next with it', () => {
    const intervals = calculateIntervals(
      { odometer: 1000 },
      { odometer: 1300 },
      { odometer: 1900, missedPrevious: true },
      { odometer: 2150 },
    );
    expect(getEconomies(intervals)).toEqual([30, 25]);
  });

  test('skips an interval that contains a partial fill-up with missedPrevious', () => {
    const intervals = calculateIntervals(
      { odometer: 0 },
      { odometer: 100, fullTank: false, missedPrevious: true },
      { odometer: 300 },
    );
    expect(intervals).toEqual([]);
  });

  test.each([0, -100])('skips an interval with a distance of %d', (distance) => {
    expect(calculateIntervals({ odometer: 500 }, { odometer: 500 + distance })).toEqual([]);
  });
});

describe('outliers', () => {
  test.each([
    [510, null],
    [511, 'high'],
    [100, null],
    [99, 'low'],
  ])('%d mi against a median of 300 mi gives %s', (distance, expectedOutlier) => {
    expect(calculateIntervalsFromDistances([300, 300, 300, 300, distance]).at(-1).outlier).toBe(
      expectedOutlier,
    );
  });

  test('are not marked among fewer than five intervals', () => {
    expect(calculateIntervalsFromDistances([300, 300, 300, 900]).at(-1).outlier).toBeNull();
  });
});

describe('calculateAverageEconomy', () => {
  test('is 27.5 for equal tanks at 30 and 25', () => {
    expect(calculateAverageEconomy(calculateIntervalsFromDistances([300, 250]))).toBe(27.5);
  });

  test('weights the intervals by volume', () => {
    const intervals = calculateIntervals(
      { odometer: 0 },
      { odometer: 400, volume: 10 },
      { odometer: 420, volume: 2 },
    );
    expect(calculateAverageEconomy(intervals)).toBe(35);
  });

  test('leaves outliers out', () => {
    expect(
      calculateAverageEconomy(calculateIntervalsFromDistances([300, 300, 300, 300, 900])),
    ).toBe(30);
  });

  test('is null without intervals', () => {
    expect(calculateAverageEconomy([])).toBeNull();
  });
});

describe('previewFuelInterval', () => {
  const entries = [
    createFuelEntry({ date: '2026-01-01', odometer: 0 }),
    createFuelEntry({ date: '2026-03-01', odometer: 600 }),
  ];

  test('sorts a backdated candidate into the history', () => {
    const candidate = createFuelEntry({ date: '2026-02-01', odometer: 250 });
    expect(previewFuelInterval(entries, candidate).economy).toBe(25);
  });

  test('replaces the stored version of an edited entry', () => {
    expect(previewFuelInterval(entries, { ...entries[1], odometer: 700 }).economy).toBe(70);
  });
});

describe('economy units', () => {
  test.each([
    ['mpgUk', 40.4],
    ['mpgUs', 33.6],
    ['lPer100Km', 7.0],
    ['kmPerL', 14.3],
  ])('400 mi on 45 L in %s is %d', (economyUnit, expectedValue) => {
    expect(
      convertEconomy(400 / 45, { distanceUnit: 'mi', fuelUnit: 'L' }, economyUnit),
    ).toBeCloseTo(expectedValue, 1);
  });

  test.each([
    ['mpgUk', 4.54609],
    ['mpgUs', 3.785411784],
    ['kmPerL', 1.609344],
  ])('1 mi per litre in %s is the exact factor %d', (economyUnit, expectedValue) => {
    const units = { distanceUnit: 'mi', fuelUnit: 'L' };
    expect(convertEconomy(1, units, economyUnit)).toBeCloseTo(expectedValue, 10);
  });

  test('300 km on 45 kWh is 15 kWh/100km', () => {
    expect(
      convertEconomy(300 / 45, { distanceUnit: 'km', fuelUnit: 'kWh' }, 'kwhPer100Km'),
    ).toBeCloseTo(15);
  });

  test.each([
    ['mi', 'gal', 'auto', 'mpgUs'],
    ['mi', 'L', 'auto', 'mpgUk'],
    ['km', 'L', 'auto', 'lPer100Km'],
    ['km', 'L', 'mpgUs', 'mpgUs'],
    ['mi', 'kWh', 'auto', 'miPerKwh'],
    ['km', 'kWh', 'auto', 'kwhPer100Km'],
    ['mi', 'kWh', 'kmPerL', 'kwhPer100Km'],
  ])('%s and %s with display %s use %s', (distanceUnit, fuelUnit, display, expectedUnit) => {
    expect(getEconomyUnit({ distanceUnit, fuelUnit }, display)).toBe(expectedUnit);
  });
});
