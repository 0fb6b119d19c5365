import { calculateAverageEconomy, type FuelInterval } from '../economy';
import type { FuelEntry } from '../entities';
import type { DateRange, LocalDate } from '../localDate';
import { sliceByDate } from './logSlice';
import { type CalendarUnit, splitRange, type StatsPeriod } from './periods';

/** The average of `sampleCount` samples. The range runs from the first sample to the last. */
export type TrendPoint = DateRange & { value: number; sampleCount: number };

export type Trend = {
  /** Oldest first, and never empty. */
  points: TrendPoint[];
  /** The average of all samples. */
  average: TrendPoint;
};

type SampleFunctions<Sample> = {
  getDate(sample: Sample): LocalDate;
  calculateAverage(samples: readonly Sample[]): number | null;
};

const MAX_UNGROUPED_SAMPLE_COUNT = 60;

/** These bound a chart to 84 days, 54 weeks or 60 months. */
const GROUPING_UNITS: Record<StatsPeriod, CalendarUnit> = {
  week: 'day',
  month: 'week',
  year: 'month',
};

/** Returns null when `samples` is empty. */
function buildPoint<Sample>(
  samples: readonly Sample[],
  { getDate, calculateAverage }: SampleFunctions<Sample>,
): TrendPoint | null {
  const firstSample = samples[0];
  const lastSample = samples.at(-1);
  const value = calculateAverage(samples);
  if (!firstSample || !lastSample || value === null) return null;
  return {
    startDate: getDate(firstSample),
    endDate: getDate(lastSample),
    value,
    sampleCount: samples.length,
  };
}

function buildTrend<Sample>(
  samples: readonly Sample[],
  period: StatsPeriod,
  functions: SampleFunctions<Sample>,
): Trend | null {
  const average = buildPoint(samples, functions);
  if (!average) return null;
  const groups =
    samples.length <= MAX_UNGROUPED_SAMPLE_COUNT
      ? samples.map((sample) => [sample])
      : splitRange(average, GROUPING_UNITS[period]).map((range) =>
          sliceByDate(samples, functions.getDate, range),
        );
  return { points: groups.flatMap((group) => buildPoint(group, functions) ?? []), average };
}

/** Values are distances per volume. Returns null when there are only outliers or no intervals. */
export function buildEconomyTrend(
  intervals: readonly FuelInterval[],
  period: StatsPeriod,
): Trend | null {
  const samples = intervals.filter((interval) => !interval.outlier);
  return buildTrend(samples, period, {
    getDate: (interval) => interval.closingDate,
    calculateAverage: calculateAverageEconomy,
  });
}

/** Weighted by volume. The stored price takes precedence, because totalCost is rounded. */
function calculateAveragePrice(fuelEntries: readonly FuelEntry[]): number | null {
  let cost = 0;
  let volume = 0;
  for (const entry of fuelEntries) {
    cost += entry.pricePerUnit ? entry.pricePerUnit * entry.volume : entry.totalCost;
    volume += entry.volume;
  }
  return volume > 0 ? cost / volume : null;
}

/** Values are prices per unit of volume. Returns null when no fill-up has a cost. */
export function buildPriceTrend(
  fuelEntries: readonly FuelEntry[],
  period: StatsPeriod,
): Trend | null {
  const samples = fuelEntries.filter((entry) => entry.totalCost > 0);
  return buildTrend(samples, period, {
    getDate: (entry) => entry.date,
    calculateAverage: calculateAveragePrice,
  });
}
