import { UserFacingError } from '@/src/lib/UserFacingError';

import { isKnownHeader } from './headerRules';
import type { CsvRow } from '../parsing/csvRows';
import { CsvTable, MAX_HEADER_ROW_COUNT } from '../parsing/CsvTable';
import { isWrittenDate } from '../parsing/dateColumn';
import { hasNonZeroDigit } from '../parsing/numberColumn';

const MIN_KNOWN_HEADER_COUNT = 2;

function countKnownHeaders(cells: string[]): number {
  return cells.some(isWrittenDate) ? 0 : cells.filter(isKnownHeader).length;
}

function isDataRow(cells: string[]): boolean {
  return cells.some(isWrittenDate) && cells.filter(hasNonZeroDigit).length >= 2;
}

/** Returns -1 when the file starts with its data. */
function findHeaderIndex(rows: readonly string[][]): number {
  const knownHeaderCounts = rows.map(countKnownHeaders);
  const maxCount = Math.max(...knownHeaderCounts);
  if (maxCount >= MIN_KNOWN_HEADER_COUNT) return knownHeaderCounts.indexOf(maxCount);
  const firstDataIndex = rows.findIndex(isDataRow);
  if (firstDataIndex >= 0) return firstDataIndex - 1;
  throw new UserFacingError(
    'No records were found. The file needs a row of headers, and a date in each row below it.',
  );
}

/** Returns the table below the titles of a file that is in no known format. */
export function findSpreadsheetTable(rows: readonly CsvRow[]): CsvTable {
  const headerIndex = findHeaderIndex(
    rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }) => cells),
  );
  const dataRows = rows.slice(headerIndex + 1);
  const [firstDataRow] = dataRows;
  if (!firstDataRow) throw new UserFacingError('The file has headers but no records.');
  const headers = rows[headerIndex]?.cells ?? firstDataRow.cells.map(() => '');
  return new CsvTable(headers, dataRows);
}
