import { calculateMedian } from './calculateMedian';
import type { FuelEntry } from './entities';
import type { LocalDate } from './localDate';
import { compareEntries } from './logRecords';

/** The span from one full fill-up to the next. Distance and volume are in the vehicle's units. */
export type FuelInterval = {
  closingEntryId: string;
  openingDate: LocalDate;
  closingDate: LocalDate;
  distance: number;
  volume: number;
  /** Distance per volume. */
  economy: number;
  outlier: 'high' | 'low' | null;
};

/** The fields of a fill-up that its economy depends on. */
export type EconomyInput = Pick<
  FuelEntry,
  'id' | 'date' | 'odometer' | 'createdAt' | 'volume' | 'fullTank' | 'missedPrevious'
>;

const MIN_INTERVAL_COUNT_FOR_OUTLIERS = 5;
const HIGH_OUTLIER_RATIO = 1.7;
const LOW_OUTLIER_RATIO = 1 / 3;

function markOutliers(intervals: FuelInterval[]): void {
  if (intervals.length < MIN_INTERVAL_COUNT_FOR_OUTLIERS) return;
  const median = calculateMedian(intervals.map((interval) => interval.economy));
  for (const interval of intervals) {
    if (interval.economy > median * HIGH_OUTLIER_RATIO) interval.outlier = 'high';
    if (interval.economy < median * LOW_OUTLIER_RATIO) interval.outlier = 'low';
  }
}

/**
 * Returns the intervals that have an economy, oldest first. An interval has none when its distance
 * is <= 0 or when any fill-up after its opening one has `missedPrevious`.
 *
 * @param fuelEntries One vehicle's fill-ups in `compareEntries` order.
 */
export function calculateFuelIntervals(fuelEntries: readonly EconomyInput[]): FuelInterval[] {
  const intervals: FuelInterval[] = [];
  let openingEntry: EconomyInput | null = null;
  let volume = 0;

  for (const entry of fuelEntries) {
    if (entry.missedPrevious) openingEntry = null;
    volume += entry.volume;
    if (!entry.fullTank) continue;

    if (openingEntry && entry.odometer > openingEntry.odometer) {
      const distance = entry.odometer - openingEntry.odometer;
      intervals.push({
        closingEntryId: entry.id,
        openingDate: openingEntry.date,
        closingDate: entry.date,
        distance,
        volume,
        economy: distance / volume,
        outlier: null,
      });
    }
    openingEntry = entry;
    volume = 0;
  }

  markOutliers(intervals);
  return intervals;
}

/** Returns the interval that `candidate` would close if it were saved, or null. */
export function previewFuelInterval(
  fuelEntries: readonly EconomyInput[],
  candidate: EconomyInput,
): FuelInterval | null {
  const entries = [...fuelEntries.filter(({ id }) => id !== candidate.id), candidate];
  const intervals = calculateFuelIntervals(entries.sort(compareEntries));
  return intervals.findLast(({ closingEntryId }) => closingEntryId === candidate.id) ?? null;
}

/** Total distance over total volume, without outliers. Returns null when no interval remains. */
export function calculateAverageEconomy(intervals: readonly FuelInterval[]): number | null {
  let distance = 0;
  let volume = 0;
  for (const interval of intervals) {
    if (interval.outlier) continue;
    distance += interval.distance;
    volume += interval.volume;
  }
  return volume > 0 ? distance / volume : null;
}
