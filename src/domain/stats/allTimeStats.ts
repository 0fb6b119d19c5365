import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { FuelInterval } from '../economy';
import { type DateRange, parseLocalDate } from '../localDate';
import type { LogSlice } from './logSlice';
import { calculateSummary, type Summary } from './summary';

type EconomyExtremes = { best: FuelInterval; worst: FuelInterval };

export type AllTimeStats = Summary & {
  /** From the first record to the last. */
  range: DateRange;
  /** The total cost divided by the number of calendar months that `range` overlaps. */
  costPerMonth: number;
  /** Null until two intervals differ in economy. Outliers are excluded. */
  economyExtremes: EconomyExtremes | null;
};

function findEconomyExtremes(intervals: readonly FuelInterval[]): EconomyExtremes | null {
  let best: FuelInterval | null = null;
  let worst: FuelInterval | null = null;
  for (const interval of intervals) {
    if (interval.outlier) continue;
    if (!best || interval.economy > best.economy) best = interval;
    if (!worst || interval.economy < worst.economy) worst = interval;
  }
  return best && worst && best !== worst ? { best, worst } : null;
}

/** Returns null when `log` has no records. */
export function calculateAllTimeStats(log: LogSlice): AllTimeStats | null {
  const startDate = log.records[0]?.entry.date;
  const endDate = log.records.at(-1)?.entry.date;
  if (!startDate || !endDate) return null;

  const summary = calculateSummary(log);
  const monthCount =
    1 + differenceInCalendarMonths(parseLocalDate(endDate), parseLocalDate(startDate));
  return {
    ...summary,
    range: { startDate, endDate },
    costPerMonth: summary.costs.total / monthCount,
    economyExtremes: findEconomyExtremes(log.intervals),
  };
}
