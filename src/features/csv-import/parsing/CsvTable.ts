import { normalizeWords } from './cellText';
import { type CsvRow, getCell } from './csvRows';

/** The header must be among this many first rows. The rows above it are titles. */
export const MAX_HEADER_ROW_COUNT = 30;

/** Returns the key by which a column is looked up: "Odo (km)" and "ODO" both give "odo". */
export function getColumnKey(header: string): string {
  return normalizeWords(header.split(/[(（]/)[0] ?? '').replaceAll(' ', '');
}

/** A header and the rows below it. */
export class CsvTable {
  readonly columnKeys: readonly string[];

  constructor(
    readonly headers: readonly string[],
    readonly rows: readonly CsvRow[],
  ) {
    this.columnKeys = headers.map(getColumnKey);
  }

  hasColumns(...keys: string[]): boolean {
    return keys.every((key) => this.columnKeys.includes(key));
  }

  /** Returns the column index of the first of `keys` that the table has. */
  findColumn(...keys: string[]): number | undefined {
    const key = keys.find((candidate) => this.columnKeys.includes(candidate));
    return key === undefined ? undefined : this.columnKeys.indexOf(key);
  }

  getHeader(columnIndex: number | undefined): string {
    return columnIndex === undefined ? '' : (this.headers[columnIndex]?.trim() ?? '');
  }

  getText(row: CsvRow | undefined, ...keys: string[]): string {
    return getCell(row, this.findColumn(...keys));
  }

  /** Returns the column's non-empty cells. */
  getValues(columnIndex: number | undefined): string[] {
    return this.rows.map((row) => getCell(row, columnIndex)).filter(Boolean);
  }
}

/** Returns the table below the first header that has all column keys of one of `signatures`. */
export function findTable(rows: readonly CsvRow[], ...signatures: string[][]): CsvTable | null {
  const headerIndex = rows.slice(0, MAX_HEADER_ROW_COUNT).findIndex(({ cells }) => {
    const candidate = new CsvTable(cells, []);
    return signatures.some((keys) => candidate.hasColumns(...keys));
  });
  const header = rows[headerIndex];
  return header ? new CsvTable(header.cells, rows.slice(headerIndex + 1)) : null;
}
