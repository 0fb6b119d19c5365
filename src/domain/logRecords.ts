import { sumMoney } from './decimal';
import type { FuelEntry, OdometerEntry, ServiceEntry, VehicleRecords } from './entities';
import { type DateRange, isDateInRange } from './localDate';

/** An entry of any kind, tagged with that kind. */
export type LogRecord =
  | { kind: 'fuel'; entry: FuelEntry }
  | { kind: 'service'; entry: ServiceEntry }
  | { kind: 'odometer'; entry: OdometerEntry };

export type RecordKind = LogRecord['kind'];

type EntrySortKey = Pick<ServiceEntry, 'date' | 'odometer' | 'createdAt'>;
type EntryLists = Pick<VehicleRecords, 'fuelEntries' | 'serviceEntries' | 'odometerEntries'>;

/** Orders by date, odometer, then createdAt. A null odometer sorts first, as it does in SQLite. */
export function compareEntries(left: EntrySortKey, right: EntrySortKey): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  if (left.odometer !== right.odometer) return (left.odometer ?? -1) - (right.odometer ?? -1);
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? -1 : 1;
  return 0;
}

/** Merges the entry lists into one, oldest first. */
export function buildLogRecords(lists: EntryLists): LogRecord[] {
  const records: LogRecord[] = [
    ...lists.fuelEntries.map((entry) => ({ kind: 'fuel' as const, entry })),
    ...lists.serviceEntries.map((entry) => ({ kind: 'service' as const, entry })),
    ...lists.odometerEntries.map((entry) => ({ kind: 'odometer' as const, entry })),
  ];
  return records.sort((left, right) => compareEntries(left.entry, right.entry));
}

export function getRecordCost(record: LogRecord): number {
  if (record.kind === 'fuel') return record.entry.totalCost;
  return record.kind === 'service' ? record.entry.cost : 0;
}

export function sumCostInRange(records: readonly LogRecord[], range: DateRange): number {
  return sumMoney(
    records.filter(({ entry }) => isDateInRange(entry.date, range)).map(getRecordCost),
  );
}
