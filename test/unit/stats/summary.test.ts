import { calculateAllTimeStats } from '@/src/domain/stats/allTimeStats';
import { sumCostsByCategory } from '@/src/domain/stats/costs';
import { calculateRangeStats } from '@/src/domain/stats/periodStats';
import { calculateSummary } from '@/src/domain/stats/summary';

import { createVehicleLog } from '../../support/createVehicleLog';
import { createFuelEntry, createOdometerEntry, createServiceEntry } from '../../support/factories';

const OCTOBER = { startDate: '2026-10-01', endDate: '2026-10-31' };

/** Full fill-ups of 10 gal at each of `odometers`. */
function createFuelLog(odometers) {
  return createVehicleLog({
    fuelEntries: odometers.map((odometer) => createFuelEntry({ odometer })),
  });
}

function createServiceLog(...overrideList) {
  return createVehicleLog({ serviceEntries: overrideList.map(createServiceEntry) });
}

describe('costs', () => {
  test('amounts add up without binary rounding error', () => {
    const log = createServiceLog({ cost: 0.1 }, { cost: 0.2 });

    expect(calculateSummary(log).costs.total).toBe(0.3);
  });

  test('an expense counts as another cost and not as a service', () => {
    const log = createServiceLog({ types: ['insurance', 'parking'], cost: 400 });

    expect(calculateSummary(log)).toMatchObject({
      costs: { service: 0, other: 400, total: 400 },
      serviceCount: 0,
    });
  });

  test('a service with several types counts once', () => {
    const log = createServiceLog({ types: ['oil', 'inspection', 'registration'], cost: 150 });

    expect(calculateSummary(log)).toMatchObject({
      costs: { service: 150, total: 150 },
      serviceCount: 1,
    });
  });
});

describe('cost per distance', () => {
  test('divides by the distance from the lowest odometer to the highest', () => {
    const log = createServiceLog(
      { date: '2026-01-02', odometer: 0, cost: 40 },
      { date: '2026-01-30', odometer: 1000, cost: 60 },
      { date: '2026-02-20', odometer: 1500, cost: 300 },
    );

    expect(calculateSummary(log)).toMatchObject({ distance: 1500, costPerDistance: 400 / 1500 });
  });

  test('is null with a single reading', () => {
    expect(calculateSummary(createFuelLog([42000])).costPerDistance).toBeNull();
  });

  test('includes odometer readings in the distance', () => {
    const log = createVehicleLog({
      serviceEntries: [createServiceEntry({ odometer: 42000 })],
      odometerEntries: [createOdometerEntry({ odometer: 42400 })],
    });

    expect(calculateSummary(log).distance).toBe(400);
  });

  test('does not take a missing odometer for zero', () => {
    const log = createServiceLog({ odometer: null }, { odometer: 42000 }, { odometer: 42100 });

    expect(calculateSummary(log).distance).toBe(100);
  });
});

describe('average economy', () => {
  test('is total distance over total volume', () => {
    const log = createVehicleLog({
      fuelEntries: [
        createFuelEntry({ odometer: 1000 }),
        createFuelEntry({ odometer: 1400, volume: 10 }),
        createFuelEntry({ odometer: 1420, volume: 2 }),
      ],
    });

    expect(calculateSummary(log).averageEconomy).toBe(35);
  });

  test('skips the interval of a missed fill-up', () => {
    const log = createVehicleLog({
      fuelEntries: [1000, 1300, 1900, 2150].map((odometer) =>
        createFuelEntry({ odometer, missedPrevious: odometer === 1900 }),
      ),
    });

    expect(calculateSummary(log).averageEconomy).toBe(27.5);
  });

  test('includes an interval that opens before the range and closes in it', () => {
    const log = createVehicleLog({
      fuelEntries: [
        createFuelEntry({ date: '2026-09-28', odometer: 1000 }),
        createFuelEntry({ date: '2026-10-01', odometer: 1300 }),
        createFuelEntry({ date: '2026-11-01', odometer: 1700 }),
      ],
    });

    expect(calculateRangeStats(log, OCTOBER).summary.averageEconomy).toBe(30);
  });

  test('excludes and counts outliers', () => {
    const summary = calculateSummary(createFuelLog([0, 300, 600, 900, 1200, 1800]));

    expect(summary).toMatchObject({ averageEconomy: 30, intervalCount: 4, outlierCount: 1 });
  });
});

describe('cost by category', () => {
  function getCategoryCosts(log) {
    return sumCostsByCategory(log).map(({ key, cost }) => [key, cost]);
  }

  test('lists the largest first', () => {
    const log = createVehicleLog({
      fuelEntries: [createFuelEntry({ totalCost: 35 }), createFuelEntry({ totalCost: 30 })],
      serviceEntries: [
        createServiceEntry({ types: ['wash'], cost: 14 }),
        createServiceEntry({ types: ['insurance'], cost: 400 }),
      ],
    });

    expect(getCategoryCosts(log)).toEqual([
      ['insurance', 400],
      ['fuel', 65],
      ['wash', 14],
    ]);
  });

  test('treats the same types in any order as one category', () => {
    const log = createServiceLog(
      { types: ['oil', 'tires'], cost: 100 },
      { types: ['tires', 'oil'], cost: 20 },
    );

    expect(getCategoryCosts(log)).toEqual([['oil+tires', 120]]);
  });

  test('omits a category without cost', () => {
    expect(getCategoryCosts(createServiceLog({ cost: 0 }))).toEqual([]);
  });
});

describe('all-time stats', () => {
  test('are null without records', () => {
    expect(calculateAllTimeStats(createVehicleLog())).toBeNull();
  });

  test('the best and worst tank exclude outliers', () => {
    const log = createFuelLog([0, 300, 620, 900, 1200, 1800, 1850]);

    expect(calculateAllTimeStats(log).economyExtremes).toMatchObject({
      best: { economy: 32 },
      worst: { economy: 28 },
    });
  });

  test('a single tank is neither the best nor the worst', () => {
    expect(calculateAllTimeStats(createFuelLog([0, 300])).economyExtremes).toBeNull();
  });

  test('cost per month counts the months between records too', () => {
    const log = createServiceLog(
      { date: '2025-12-20', cost: 100 },
      { date: '2026-03-02', cost: 300 },
    );

    expect(calculateAllTimeStats(log).costPerMonth).toBe(100);
  });
});
