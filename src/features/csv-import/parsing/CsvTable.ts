import { normalizeText } from './cellText';
import { type CsvRow, getCell } from './csvRows';

/** The header must be among this many first rows. The rows above it are titles. */
export const MAX_HEADER_ROW_COUNT = 30;

/** Returns the key by which a column is looked up: "Odo (km)" and "ODO" both give "odo". */
export function getColumnKey(header: string): string {
  return normalizeText(header.split(/[(（]/)[0] ?? '').replaceAll(' ', '');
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

/** `key` is the title without `#`, in the form of a column key. */
export type CsvSection = { title: string; key: string; table: CsvTable };

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.trim()).length;
}

/** The header is the first row that is more than half as full as the fullest. */
function buildSectionTable(rows: readonly CsvRow[]): CsvTable {
  const cellCounts = rows.slice(0, MAX_HEADER_ROW_COUNT).map(countFilledCells);
  const headerIndex = cellCounts.findIndex((count) => count * 2 > Math.max(...cellCounts));
  return new CsvTable(rows[headerIndex]?.cells ?? [], rows.slice(headerIndex + 1));
}

/** Splits at each row whose only cell matches `titlePattern`. */
export function splitSections(rows: readonly CsvRow[], titlePattern: RegExp): CsvSection[] {
  const groups: { title: string; rows: CsvRow[] }[] = [];
  for (const row of rows) {
    const title = getCell(row, 0);
    const isTitle = titlePattern.test(title) && countFilledCells(row) === 1;
    if (isTitle) groups.push({ title, rows: [] });
    else groups.at(-1)?.rows.push(row);
  }
  return groups.map((group) => ({
    title: group.title,
    key: getColumnKey(group.title.replaceAll('#', '')),
    table: buildSectionTable(group.rows),
  }));
}
