import type { DateRange, LocalDate } from '../localDate';
import type { VehicleLog } from '../vehicleLog';

/** The records of a date range and the intervals that close in it, oldest first. */
export type LogSlice = Pick<VehicleLog, 'records' | 'fuelEntries' | 'serviceEntries' | 'intervals'>;

/** Binary search. `predicate` must be true for a prefix of `items`, whose length is returned. */
function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(items[middleIndex] as Item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the items whose date is in `range`. `items` must be sorted by date. */
export function sliceByDate<Item>(
  items: readonly Item[],
  getDate: (item: Item) => LocalDate,
  range: DateRange,
): Item[] {
  return items.slice(
    findPartitionIndex(items, (item) => getDate(item) < range.startDate),
    findPartitionIndex(items, (item) => getDate(item) <= range.endDate),
  );
}

export function sliceLog(log: LogSlice, range: DateRange): LogSlice {
  return {
    records: sliceByDate(log.records, (record) => record.entry.date, range),
    fuelEntries: sliceByDate(log.fuelEntries, (entry) => entry.date, range),
    serviceEntries: sliceByDate(log.serviceEntries, (entry) => entry.date, range),
    intervals: sliceByDate(log.intervals, (interval) => interval.closingDate, range),
  };
}
