import { type ColumnContent, HEADER_RULES, type HeaderRule, normalizeHeader } from './headerRules';
import { getCell } from '../parsing/csvRows';
import type { CsvTable } from '../parsing/CsvTable';
import { isSerialDate, isWrittenDate } from '../parsing/dateColumn';
import { parseFullTankFlag } from '../parsing/flags';
import { createNumberParser, detectDecimalMark, isPlaceholder } from '../parsing/numberColumn';

/** What a spreadsheet column's header and first values say about it. */
export type ColumnProfile = {
  index: number;
  header: string;
  /** The first non-empty cells. */
  values: string[];
  contents: Record<ColumnContent, boolean>;
  /** True when the numbers only rise or only fall, as in an odometer or a running total. */
  isMonotonic: boolean;
  rule: HeaderRule | undefined;
};

const MAX_SAMPLE_COUNT = 100;
/** Fewer values can be in order by chance. */
const MIN_MONOTONIC_COUNT = 5;
/** No vehicle covers this distance on one tank. */
const MAX_TRIP_DISTANCE = 2_000;

function sampleValues(table: CsvTable, columnIndex: number): string[] {
  const values: string[] = [];
  for (const row of table.rows) {
    const value = getCell(row, columnIndex);
    if (!isPlaceholder(value)) values.push(value);
    if (values.length === MAX_SAMPLE_COUNT) break;
  }
  return values;
}

function isTrueForHalf<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.length > 0 && values.filter(predicate).length * 2 >= values.length;
}

function isMonotonicSequence(numbers: readonly number[]): boolean {
  const directions = numbers
    .slice(1)
    .map((value, index) => Math.sign(value - (numbers[index] ?? 0)));
  return (
    numbers.length >= MIN_MONOTONIC_COUNT && directions.includes(1) !== directions.includes(-1)
  );
}

function profileColumn(table: CsvTable, index: number): ColumnProfile {
  const values = sampleValues(table, index);
  const parseCell = createNumberParser(detectDecimalMark(values), 'distance', ',');
  const numbers = values.map((value) => parseCell(value) ?? NaN);
  const isMonotonic = isMonotonicSequence(numbers.filter(Number.isFinite));
  const isDate = isTrueForHalf(values, isWrittenDate);
  const isNumber = !isDate && isTrueForHalf(numbers, Number.isFinite);
  const contents = {
    date: isDate,
    serialDate: isTrueForHalf(values, isSerialDate),
    number: isNumber,
    reading:
      isNumber && (isMonotonic || isTrueForHalf(numbers, (value) => value > MAX_TRIP_DISTANCE)),
    flag: isTrueForHalf(values, (value) => parseFullTankFlag(value) !== null),
    text: !isDate && values.length > 0,
  };
  const header = table.getHeader(index);
  const words = normalizeHeader(header);
  const rule = HEADER_RULES.find(
    ({ content, pattern }) => contents[content] && pattern.test(words),
  );
  return { index, header: header || `Column ${index + 1}`, values, contents, isMonotonic, rule };
}

/** Leaves out the columns that have neither a header nor a value. */
export function profileColumns(table: CsvTable): ColumnProfile[] {
  return table.headers
    .map((_, index) => profileColumn(table, index))
    .filter(({ index, values }) => values.length > 0 || table.getHeader(index) !== '');
}
