import { addMoney } from '@/src/domain/decimal';
import { getMonthStart, type LocalDate } from '@/src/domain/localDate';
import { getRecordCost, type LogRecord } from '@/src/domain/logRecords';

type MonthHeading = { kind: 'month'; monthStart: LocalDate; totalCost: number };

export type LogRow = MonthHeading | LogRecord;

/** Turns `records`, oldest first, into rows, newest first, with a heading above each month. */
export function buildLogRows(records: readonly LogRecord[]): LogRow[] {
  const rows: LogRow[] = [];
  let heading: MonthHeading | null = null;
  for (const record of [...records].reverse()) {
    if (heading === null || record.entry.date < heading.monthStart) {
      heading = { kind: 'month', monthStart: getMonthStart(record.entry.date), totalCost: 0 };
      rows.push(heading);
    }
    heading.totalCost = addMoney(heading.totalCost, getRecordCost(record));
    rows.push(record);
  }
  return rows;
}
