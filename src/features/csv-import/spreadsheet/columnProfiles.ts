import type { NumberKind } from '@/src/domain/numberParsing';

import type { ColumnAnswers } from './columnFields';
import {
  type ColumnContent,
  CURRENCY_SIGN_PATTERN,
  HEADER_RULES,
  type HeaderRule,
  normalizeHeader,
} from './headerRules';
import { type CsvRow, getCell } from '../parsing/csvRows';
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
  /** The cells of the first rows, empty ones included, so that columns can be compared. */
  cells: string[];
  /** `cells` as numbers, or NaN. */
  numbers: number[];
  contents: Record<ColumnContent, boolean>;
  rule: HeaderRule | undefined;
};

type Trend = 'monotonic' | 'fluctuating' | null;

const MAX_SAMPLE_COUNT = 100;
/** Fewer values can be in order by chance. */
const MIN_TREND_COUNT = 5;
/** The share of steps that must go in each direction. Typos in an odometer stay below it. */
const MIN_FLUCTUATION_RATIO = 0.3;
/** No vehicle covers this distance on one tank. */
const MAX_TRIP_DISTANCE = 2_000;
/** Such as 95, E10 or Super 98. */
const FUEL_GRADE_PATTERN = /^(8[5-9]|9\d|100)$|^[a-z]/i;

function sampleValues(rows: readonly CsvRow[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const row of rows) {
    const value = getCell(row, columnIndex);
    if (!isPlaceholder(value)) values.push(value);
    if (values.length === MAX_SAMPLE_COUNT) break;
  }
  return values;
}

export function isTrueForHalf<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.length > 0 && values.filter(predicate).length * 2 >= values.length;
}

function parseNumbers(values: readonly string[], kind: NumberKind): number[] {
  const parseCell = createNumberParser(detectDecimalMark(values), kind, ',');
  return values.map((value) => parseCell(value) ?? NaN);
}

function detectTrend(numbers: readonly number[]): Trend {
  if (numbers.length < MIN_TREND_COUNT) return null;
  const steps = numbers.slice(1).map((value, index) => value - (numbers[index] ?? 0));
  const riseCount = steps.filter((step) => step > 0).length;
  const fallCount = steps.filter((step) => step < 0).length;
  if ((riseCount === 0) !== (fallCount === 0)) return 'monotonic';
  return Math.min(riseCount, fallCount) >= steps.length * MIN_FLUCTUATION_RATIO
    ? 'fluctuating'
    : null;
}

function detectContents(values: readonly string[]): ColumnProfile['contents'] {
  const numbers = parseNumbers(values, 'distance');
  const trend = detectTrend(numbers.filter(Number.isFinite));
  const isDate = isTrueForHalf(values, isWrittenDate);
  const isNumber = !isDate && isTrueForHalf(numbers, Number.isFinite);
  const isMonotonic = isNumber && trend === 'monotonic';
  const isLarge = isNumber && isTrueForHalf(numbers, (value) => value > MAX_TRIP_DISTANCE);
  return {
    date: isDate,
    serialDate: isTrueForHalf(values, isSerialDate),
    number: isNumber,
    monotonic: isMonotonic,
    reading: isMonotonic || isLarge,
    trip: isNumber && !isLarge && trend === 'fluctuating',
    rowNumber: isMonotonic && Math.max(...numbers) - Math.min(...numbers) === numbers.length - 1,
    itemCount: isTrueForHalf(numbers, (value) => value === 1),
    fuelGrade: isNumber && values.every((value) => FUEL_GRADE_PATTERN.test(value)),
    money: isNumber && isTrueForHalf(values, (value) => CURRENCY_SIGN_PATTERN.test(value)),
    flag: isTrueForHalf(values, (value) => parseFullTankFlag(value) !== null),
    name: !isDate && isTrueForHalf(values, (value) => /[a-z]/i.test(value)),
    text: !isDate && values.length > 0,
  };
}

function profileColumn(rows: readonly CsvRow[], header: string, index: number): ColumnProfile {
  const values = sampleValues(rows, index);
  const contents = detectContents(values);
  const words = normalizeHeader(header);
  const cells = rows.slice(0, MAX_SAMPLE_COUNT).map((row) => getCell(row, index));
  return {
    index,
    header: header || `Column ${index + 1}`,
    values,
    cells,
    numbers: parseNumbers(cells, 'quantity'),
    contents,
    rule: HEADER_RULES.find(({ content, pattern }) => contents[content] && pattern.test(words)),
  };
}

/** Leaves out the columns that have neither a header nor a value. */
export function profileColumns(table: CsvTable): ColumnProfile[] {
  // Rows without a date hold totals, or formulas that await their input.
  const rows = table.rows.filter(({ cells }) =>
    cells.some((cell) => isSerialDate(cell.trim()) || isWrittenDate(cell.trim())),
  );
  return table.headers
    .map((header, index) => profileColumn(rows, header.trim(), index))
    .filter(({ index, values }) => values.length > 0 || table.getHeader(index) !== '');
}

export function getUnusedProfiles(
  profiles: readonly ColumnProfile[],
  matches: ColumnAnswers,
): ColumnProfile[] {
  const usedIndexes = Object.values(matches);
  return profiles.filter(({ index }) => !usedIndexes.includes(index));
}
