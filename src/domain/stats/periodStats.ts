import type { FuelInterval } from '../economy';
import type { DateRange, LocalDate } from '../localDate';
import { type CostCategory, type Costs, sumCostsByCategory, sumCostsByGroup } from './costs';
import { type LogSlice, sliceLog } from './logSlice';
import { getChartRange, splitRange, type StatsPeriod } from './periods';
import { calculateSummary, type Summary } from './summary';
import { buildEconomyTrend, buildPriceTrend, type Trend } from './trends';

export type CostBar = { range: DateRange; costs: Costs };

/** The data of the three charts. */
type PeriodStats = {
  range: DateRange;
  recordCount: number;
  /** Oldest first, with one bar for each period, including those without records. */
  bars: CostBar[];
  economyTrend: Trend | null;
  priceTrend: Trend | null;
  /** The intervals that `economyTrend` excludes, oldest first. */
  outliers: FuelInterval[];
};

/** The data of the cards, which cover either the whole chart or one bar. */
type RangeStats = { summary: Summary; categories: CostCategory[] };

export function calculatePeriodStats(
  log: LogSlice,
  period: StatsPeriod,
  today: LocalDate,
): PeriodStats {
  const range = getChartRange(period, today);
  const { records, intervals, fuelEntries } = sliceLog(log, range);
  return {
    range,
    recordCount: records.length,
    bars: splitRange(range, period).map((barRange) => ({
      range: barRange,
      costs: sumCostsByGroup(sliceLog(log, barRange)),
    })),
    economyTrend: buildEconomyTrend(intervals, period),
    priceTrend: buildPriceTrend(fuelEntries, period),
    outliers: intervals.filter((interval) => interval.outlier),
  };
}

export function calculateRangeStats(log: LogSlice, range: DateRange): RangeStats {
  const slice = sliceLog(log, range);
  return { summary: calculateSummary(slice), categories: sumCostsByCategory(slice) };
}
