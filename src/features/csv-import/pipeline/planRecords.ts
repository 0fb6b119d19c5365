import { compareEntries, getRecordCost, type LogRecord } from '@/src/domain/logRecords';
import type { VehicleUnits } from '@/src/domain/units';

import { convertRecord, hasOverlongNotes, type RecordUnits } from './convertRecord';
import type { SkippedRow, SourceRecord } from './SourceCollector';

export type PlannedRecords = {
  /** The records to add, oldest first, in the vehicle's units and with provisional ids. */
  records: LogRecord[];
  /** Includes the duplicates. */
  skippedRows: SkippedRow[];
  duplicateCount: number;
  truncatedNoteCount: number;
  /** True when a record's units differ from the vehicle's. */
  isConverted: boolean;
};

const DUPLICATE_REASON = 'This record is already in Brimlog.';

function getDuplicateKey(record: LogRecord): string {
  const volume = record.kind === 'fuel' ? record.entry.volume : '';
  return `${record.kind}|${record.entry.date}|${record.entry.odometer}|${volume}|${getRecordCost(record)}`;
}

/** Returns a function that tells whether a record is stored. Each stored record matches once. */
function createDuplicateMatcher(
  storedRecords: readonly LogRecord[],
): (record: LogRecord) => boolean {
  if (storedRecords.length === 0) return () => false;
  const counts = new Map<string, number>();
  for (const key of storedRecords.map(getDuplicateKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (record) => {
    const key = getDuplicateKey(record);
    const count = counts.get(key) ?? 0;
    if (count > 0) counts.set(key, count - 1);
    return count > 0;
  };
}

/** Records with the same date and odometer keep the file's order, read from its older end. */
function sortOldestFirst(records: LogRecord[]): void {
  const [first] = records;
  const last = records.findLast(({ kind }) => kind === first?.kind);
  if (first && last && compareEntries(first.entry, last.entry) > 0) records.reverse();
  records.sort((left, right) => compareEntries(left.entry, right.entry));
}

/** Converts one vehicle's records and drops the stored ones. `defaultUnits` fill unstated units. */
export function planRecords(
  sourceRecords: readonly SourceRecord[],
  defaultUnits: RecordUnits,
  targetUnits: VehicleUnits,
  storedRecords: readonly LogRecord[],
): PlannedRecords {
  const plan: PlannedRecords = {
    records: [],
    skippedRows: [],
    duplicateCount: 0,
    truncatedNoteCount: 0,
    isConverted: false,
  };
  const matchDuplicate = createDuplicateMatcher(storedRecords);
  for (const { fileName, row, record, units } of sourceRecords) {
    const distanceUnit = units.distanceUnit ?? defaultUnits.distanceUnit;
    const fuelUnit = units.fuelUnit ?? defaultUnits.fuelUnit;
    const result = convertRecord(record, { distanceUnit, fuelUnit }, targetUnits);
    if ('reason' in result) {
      plan.skippedRows.push({ fileName, row, reason: result.reason });
    } else if (matchDuplicate(result)) {
      plan.skippedRows.push({ fileName, row, reason: DUPLICATE_REASON });
      plan.duplicateCount += 1;
    } else {
      result.entry.id = `pending-${plan.records.length}`;
      plan.records.push(result);
      plan.isConverted ||=
        distanceUnit !== targetUnits.distanceUnit ||
        (record.kind === 'fuel' && fuelUnit !== targetUnits.fuelUnit);
      if (hasOverlongNotes(record)) plan.truncatedNoteCount += 1;
    }
  }
  sortOldestFirst(plan.records);
  return plan;
}
