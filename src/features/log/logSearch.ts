import type { LogRecord } from '@/src/domain/logRecords';
import { normalizeText } from '@/src/lib/normalizeText';

export type SearchIndex = readonly { record: LogRecord; text: string }[];

function getSearchableText({ kind, entry }: LogRecord): string {
  if (kind === 'fuel') return entry.note ?? '';
  return kind === 'service' ? [entry.title, entry.shop, entry.notes].join(' ') : '';
}

/** Normalizes each record's text once, so that a keystroke only scans strings. */
export function buildSearchIndex(records: readonly LogRecord[]): SearchIndex {
  return records.map((record) => ({ record, text: normalizeText(getSearchableText(record)) }));
}

/** Returns the records that contain every word of `query`, in any order. */
export function searchRecords(index: SearchIndex, query: string): LogRecord[] {
  const words = normalizeText(query).split(/\s+/);
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ record }) => record);
}
