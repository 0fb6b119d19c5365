import type { Vehicle } from './entities';
import { convertToLocalDate, countDaysBetween, type LocalDate } from './localDate';
import type { LogRecord } from './logRecords';

export type OdometerReading = { id: string; date: LocalDate; odometer: number };

export type OdometerWarning = {
  kind: 'lowerThanEarlier' | 'higherThanLater' | 'largeIncrease';
  /** The stored reading that the candidate conflicts with. */
  reading: OdometerReading;
};

const LARGE_INCREASE_DISTANCE = 10_000;
const LARGE_INCREASE_DAILY_DISTANCE = 1_000;

/** Returns the entries that have an odometer, in the order of `records`. */
export function getOdometerReadings(records: readonly LogRecord[]): OdometerReading[] {
  return records
    .map((record) => record.entry)
    .filter((entry): entry is typeof entry & OdometerReading => entry.odometer !== null);
}

/** Returns the last of the sorted `readings` that precedes the candidate. */
export function findPreviousReading(
  readings: readonly OdometerReading[],
  candidate: Pick<OdometerReading, 'id' | 'date'>,
): OdometerReading | null {
  const storedIndex = readings.findIndex(
    ({ id, date }) => id === candidate.id && date === candidate.date,
  );
  if (storedIndex >= 0) return readings[storedIndex - 1] ?? null;
  return readings.findLast(({ id, date }) => id !== candidate.id && date <= candidate.date) ?? null;
}

/** The vehicle's starting odometer, which is the previous reading of its first entry. */
export function getStartReading({ id, createdAt, startOdometer }: Vehicle): OdometerReading {
  return { id, date: convertToLocalDate(new Date(createdAt)), odometer: startOdometer };
}

function isLargeIncrease(previous: OdometerReading, candidate: OdometerReading): boolean {
  if (candidate.date < previous.date) return false;
  const distance = candidate.odometer - previous.odometer;
  const dayCount = countDaysBetween(previous.date, candidate.date);
  return distance > LARGE_INCREASE_DISTANCE && distance > dayCount * LARGE_INCREASE_DAILY_DISTANCE;
}

/** Checks `candidate` against the sorted `readings`, ignoring its own stored version. */
export function findOdometerWarning(
  readings: readonly OdometerReading[],
  candidate: OdometerReading,
  startReading: OdometerReading,
): OdometerWarning | null {
  const otherReadings = readings.filter(({ id }) => id !== candidate.id);

  const earlierReading = otherReadings.findLast(
    ({ date, odometer }) => date < candidate.date && odometer > candidate.odometer,
  );
  if (earlierReading) return { kind: 'lowerThanEarlier', reading: earlierReading };

  const laterReading = otherReadings.find(
    ({ date, odometer }) => date > candidate.date && odometer < candidate.odometer,
  );
  if (laterReading) return { kind: 'higherThanLater', reading: laterReading };

  const previousReading = findPreviousReading(readings, candidate) ?? startReading;
  return isLargeIncrease(previousReading, candidate)
    ? { kind: 'largeIncrease', reading: previousReading }
    : null;
}

/** Counts the sorted `readings` that are lower than the one before them. */
export function countOutOfOrderReadings(readings: readonly OdometerReading[]): number {
  return readings.filter(({ odometer }, index) => odometer < (readings[index - 1]?.odometer ?? 0))
    .length;
}
