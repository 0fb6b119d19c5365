import type { ServiceEntry } from '@/src/domain/entities';
import type { LogRecord } from '@/src/domain/logRecords';
import { EXPENSE_TYPES, MAINTENANCE_TYPES, type ServiceType } from '@/src/domain/serviceTypes';

export type LogFilter = 'all' | 'fuel' | ServiceType;

/** An expense type gets a chip only once an entry has it. */
export function getLogFilters(serviceEntries: readonly ServiceEntry[]): LogFilter[] {
  const usedExpenseTypes = EXPENSE_TYPES.filter((type) =>
    serviceEntries.some((entry) => entry.types.includes(type)),
  );
  return ['all', 'fuel', ...MAINTENANCE_TYPES, ...usedExpenseTypes];
}

export function filterRecords(
  records: readonly LogRecord[],
  filter: LogFilter,
): readonly LogRecord[] {
  if (filter === 'all') return records;
  if (filter === 'fuel') return records.filter(({ kind }) => kind === 'fuel');
  return records.filter(({ kind, entry }) => kind === 'service' && entry.types.includes(filter));
}
