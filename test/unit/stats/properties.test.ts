import fc from 'fast-check';

import { sumMoney } from '@/src/domain/decimal';
import { isDateInRange } from '@/src/domain/localDate';
import { SERVICE_TYPES } from '@/src/domain/serviceTypes';
import { calculateAllTimeStats } from '@/src/domain/stats/allTimeStats';
import { BAR_COUNTS } from '@/src/domain/stats/periods';
import { calculatePeriodStats, calculateRangeStats } from '@/src/domain/stats/periodStats';
import { convertEconomy } from '@/src/domain/units';
import { buildVehicleLog } from '@/src/domain/vehicleLog';

import { createVehicleLog } from '../../support/createVehicleLog';
import { createFuelEntry, createServiceEntry, TODAY, VEHICLE_ID } from '../../support/factories';
import { openTestRepository } from '../../support/openTestRepository';
import { setTimeZone } from '../../support/timeZone';

/** Uses UTC arithmetic, so it is independent of the time zone and of the code under test. */
function addUtcDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

const periodArbitrary = fc.constantFrom('week', 'month', 'year');

const stepArbitrary = fc.record({
  kind: fc.constantFrom('full', 'full', 'full', 'partial', 'missed', 'service'),
  dayCount: fc.nat(30),
  distance: fc.integer({ min: 200, max: 450 }),
  volume: fc.integer({ min: 7_001, max: 12_007 }).map((thousandths) => thousandths / 1000),
  cost: fc.nat(200_000).map((hundredths) => hundredths / 100),
  types: fc.subarray([...SERVICE_TYPES], { minLength: 1, maxLength: 2 }),
});

/** Entries with distinct odometers, each step going back from TODAY. */
const historyArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }).map((steps) => {
  const history = { fuelEntries: [], serviceEntries: [] };
  let date = TODAY;
  let odometer = 100_000;
  for (const { kind, dayCount, distance, volume, cost, types } of steps) {
    date = addUtcDays(date, -dayCount);
    odometer -= distance;
    if (kind === 'service') {
      history.serviceEntries.push(createServiceEntry({ date, odometer, cost, types }));
    } else {
      const flags = { fullTank: kind !== 'partial', missedPrevious: kind === 'missed' };
      history.fuelEntries.push(
        createFuelEntry({ date, odometer, volume, totalCost: cost, ...flags }),
      );
    }
  }
  return history;
});

test('the bars add up to the total card', () => {
  fc.assert(
    fc.property(historyArbitrary, periodArbitrary, (history, period) => {
      const log = createVehicleLog(history);

      const { bars, range } = calculatePeriodStats(log, period, TODAY);

      const { summary } = calculateRangeStats(log, range);
      const segments = bars.flatMap(({ costs }) => [costs.fuel, costs.service, costs.other]);
      expect(sumMoney(segments)).toBe(summary.costs.total);
    }),
  );
});

test('the categories add up to the total card', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const range = { startDate: '2026-01-01', endDate: TODAY };

      const { summary, categories } = calculateRangeStats(createVehicleLog(history), range);

      expect(sumMoney(categories.map((category) => category.cost))).toBe(summary.costs.total);
    }),
  );
});

// Santiago and Beirut skip midnight when daylight saving starts; Lord Howe shifts by 30 minutes.
test.each([
  'America/New_York',
  'America/Santiago',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s every date falls in exactly one bar', (timeZone) => {
  setTimeZone(timeZone);
  const todayArbitrary = fc.nat(3650).map((dayCount) => addUtcDays('2020-01-01', dayCount));

  fc.assert(
    fc.property(todayArbitrary, periodArbitrary, (today, period) => {
      const { bars, range } = calculatePeriodStats(createVehicleLog(), period, today);

      const matchCounts = new Set();
      for (let date = range.startDate; date <= range.endDate; date = addUtcDays(date, 1)) {
        matchCounts.add(bars.filter((bar) => isDateInRange(date, bar.range)).length);
      }
      expect([...matchCounts]).toEqual([1]);
      expect(bars.findIndex((bar) => isDateInRange(today, bar.range))).toBe(BAR_COUNTS[period] - 1);
    }),
  );
});

async function saveAndCalculateStats(records) {
  const { repository } = await openTestRepository({});
  for (const { kind, entry } of records) {
    const { createdAt } = repository.createIdentity();
    await repository.saveRecord({ kind, entry: { ...entry, createdAt } });
  }
  const log = buildVehicleLog(await repository.getVehicleHistory(VEHICLE_ID));
  const stats = calculatePeriodStats(log, 'month', TODAY);
  return [stats, calculateRangeStats(log, stats.range), calculateAllTimeStats(log)];
}

test('with distinct readings, the stats do not depend on the order of entry', async () => {
  const ordersArbitrary = historyArbitrary.chain((history) => {
    const { records } = createVehicleLog(history);
    return fc.tuple(
      fc.constant(records),
      fc.shuffledSubarray(records, { minLength: records.length }),
    );
  });

  await fc.assert(
    fc.asyncProperty(ordersArbitrary, async ([sortedRecords, shuffledRecords]) => {
      const expectedStats = await saveAndCalculateStats(sortedRecords);

      expect(await saveAndCalculateStats(shuffledRecords)).toEqual(expectedStats);
    }),
    { numRuns: 10 },
  );
});

/** Returns the average and each point of the Year chart, in `economyUnit`. */
function calculateEconomyValues(fuelEntries, units, economyUnit) {
  const { economyTrend } = calculatePeriodStats(createVehicleLog({ fuelEntries }), 'year', TODAY);
  fc.pre(economyTrend !== null);
  return [economyTrend.average, ...economyTrend.points].map((point) =>
    convertEconomy(point.value, units, economyUnit),
  );
}

test('a history in miles and gallons has the economy of its copy in kilometres and litres', () => {
  const usUnits = { distanceUnit: 'mi', fuelUnit: 'gal' };
  const metricUnits = { distanceUnit: 'km', fuelUnit: 'L' };
  const economyUnitArbitrary = fc.constantFrom('mpgUs', 'mpgUk', 'lPer100Km', 'kmPerL');

  fc.assert(
    fc.property(historyArbitrary, economyUnitArbitrary, ({ fuelEntries }, economyUnit) => {
      const metricEntries = fuelEntries.map((entry) => ({
        ...entry,
        odometer: entry.odometer * 1.609344,
        volume: entry.volume * 3.785411784,
      }));

      const metricValues = calculateEconomyValues(metricEntries, metricUnits, economyUnit);

      const usValues = calculateEconomyValues(fuelEntries, usUnits, economyUnit);
      expect(metricValues).toEqual(usValues.map((value) => expect.closeTo(value, 6)));
    }),
  );
});
