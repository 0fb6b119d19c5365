import { parse } from 'papaparse';

import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@/src/domain/importLimits';
import { UserFacingError } from '@/src/lib/UserFacingError';

/** `lineNumber` is the 1-based line on which the row starts. */
export type CsvRow = { lineNumber: number; cells: string[] };

/** The comma is last, so it loses a tie: it also occurs in numbers and text. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** Keeps the punctuation of one long note from outweighing the other lines. */
const MAX_DELIMITER_SCORE_PER_LINE = 6;
/** Leaves room for headers and sections that hold no records. */
const MAX_ROW_COUNT = IMPORT_LIMITS.recordCount + 1_000;

/** Spreadsheets can pad each row with thousands of empty cells. */
const MAX_COLUMN_COUNT = 256;

/** papaparse's own detection needs rows of equal length, which titles and sections break. */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  const lines = sample.replace(/"[^"\n]*"/g, '').split('\n');
  const scores = DELIMITERS.map((delimiter) =>
    lines
      .map((line) => Math.min(line.split(delimiter).length - 1, MAX_DELIMITER_SCORE_PER_LINE))
      .reduce((sum, score) => sum + score, 0),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores, 1))] ?? ',';
}

/**
 * Rewrites the invalid quoting that exports contain: `\"` for a quote (Spritmonitor), and spaces
 * before the opening or text after the closing quote (Drivvo). Valid CSV is returned unchanged.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const plainCharacter = `[^"\\n${delimiter}]`;
  if (!new RegExp(`${plainCharacter}"${plainCharacter}`).test(text)) return text;

  const hasBackslashEscapes = new RegExp(`\\\\"${plainCharacter}`).test(text);
  const quotedCellPattern = new RegExp(
    `(^|[${delimiter}]) *"([^"]*(?:""[^"]*)*)"(${plainCharacter}*)(?=[${delimiter}]|$)`,
    'gm',
  );
  const escapedText = hasBackslashEscapes ? text.replaceAll('\\"', '""') : text;
  return escapedText.replace(quotedCellPattern, '$1"$2$3"');
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    0,
  );
}

/** Returns the rows that have at least one non-blank cell. */
export function parseCsvRows(rawText: string): CsvRow[] {
  // papaparse assumes one kind of line ending per file, and SQLite truncates text at U+0000.
  const text = rawText.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows: CsvRow[] = [];
  let lineNumber = 1;

  parse<string[]>(normalizeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      const lineBreakCount = countLineBreaks(cells);
      // Within one line a stray quote is harmless. Across lines it has merged rows.
      if (errors.length > 0 && lineBreakCount > 0) {
        throw new UserFacingError(
          `Line ${lineNumber} has a quotation mark that is not closed. Correct it and try again.`,
        );
      }
      if (cells.splice(MAX_COLUMN_COUNT).some((cell) => cell.trim())) {
        throw new UserFacingError(
          `Line ${lineNumber} is over the limit of ${MAX_COLUMN_COUNT} columns.`,
        );
      }
      if (cells.some((cell) => cell.trim())) rows.push({ lineNumber, cells });
      if (rows.length > MAX_ROW_COUNT) throw new UserFacingError(IMPORT_LIMIT_MESSAGES.recordCount);
      lineNumber += lineBreakCount + 1;
    },
  });
  return rows;
}

/** Returns the trimmed cell, or '' when the row or the column is absent. */
export function getCell(row: CsvRow | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row?.cells[columnIndex]?.trim() ?? '');
}
