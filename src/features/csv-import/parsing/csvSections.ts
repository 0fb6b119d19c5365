import { type CsvRow, getCell } from './csvRows';
import { CsvTable, getColumnKey, MAX_HEADER_ROW_COUNT } from './CsvTable';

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
