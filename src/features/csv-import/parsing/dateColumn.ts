import { MIN_YEAR } from '@/src/domain/entities';
import { addDaysToDate, type LocalDate } from '@/src/domain/localDate';

import { normalizeWords } from './cellText';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The three numbers of a date. `order` is null when the spelling does not determine it. */
type DateParts = { numbers: string[]; order: DateOrder | null };

const MAX_YEAR = 2199;
const MAX_DATE_LENGTH = 80;
/** Spreadsheets count days from this date. The pattern covers the years 1954 to 2064. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([2-5]\d{4})([.,]\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:$|[ T])/;
const NUMERIC_DATE_PATTERN = /^\D*(\d+) ?[-/.\\ 年년] ?(\d\d?) ?[-/.\\ 月월] ?(\d+)(?![-/.,]?\d)/;
const TIME_PATTERN = /\d\d?:\d\d(:\d\d([.,]\d+)?)?( ?(gmt|utc)?[+-]\d\d(:?\d\d)?)?/i;

/** January to December in English and the larger European languages. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen|sty|янв)/,
  /^(fe[bv]|lut|фев)/,
  /^(mar|maa?r|mr[tz]|мар)/,
  /^(a[pbv]r|kwi|апр)/,
  /^(ma[yijg]|mei|ма[ия])/,
  /^(jun|juin|giu|cze|июн)/,
  /^(jul|juil|lug|lip|июл)/,
  /^(aug|ago|aou|sie|авг)/,
  /^(se[pt]|wrz|сен)/,
  /^(o[ckut]t|paz|окт)/,
  /^(nov|lis|ноя)/,
  /^(de[czs]|dic|gru|дек)/,
];

/** The last month name wins, because a weekday such as "mardi" comes before it. */
function findMonthNumber(text: string): number | undefined {
  return normalizeWords(text.replace(/[\d/]/g, ' '))
    .split(' ')
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .findLast((monthNumber) => monthNumber > 0);
}

function splitDate(text: string): DateParts | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) return { numbers: yearFirstMatch.slice(1), order: 'ymd' };
  const serialMatch = SERIAL_PATTERN.exec(text);
  if (serialMatch) return splitDate(addDaysToDate(SERIAL_EPOCH, Number(serialMatch[1])));

  const dateText = text.replace(TIME_PATTERN, ' ');
  const numbers = dateText.match(/\d+/g) ?? [];
  const [first = '', second = ''] = numbers;
  if (NUMERIC_DATE_PATTERN.test(dateText)) {
    return { numbers: numbers.slice(0, 3), order: first.length === 4 ? 'ymd' : null };
  }

  const monthNumber = numbers.length === 2 ? findMonthNumber(dateText) : undefined;
  if (monthNumber === undefined) return null;
  return { numbers: [first, `${monthNumber}`, second], order: first.length === 4 ? 'ymd' : 'dmy' };
}

function buildDate(parts: DateParts, columnOrder: DateOrder, today: LocalDate): LocalDate | null {
  const order = parts.order ?? columnOrder;
  const yearText = parts.numbers[order.indexOf('y')] ?? '';
  const month = Number(parts.numbers[order.indexOf('m')]);
  const day = Number(parts.numbers[order.indexOf('d')]);
  const monthAndDay = `${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

  let year = Number(yearText);
  if (yearText.length === 2) year += `20${yearText}` <= today.slice(0, 4) ? 2000 : 1900;
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12) return null;
  const dayCountOfMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return day >= 1 && day <= dayCountOfMonth ? `${year}-${monthAndDay}` : null;
}

/**
 * Returns the calendar date as written, ignoring any time and zone, or null. A two-digit year is
 * the latest one that is not after the year of `today`.
 */
export function parseDate(text: string, order: DateOrder, today: LocalDate): LocalDate | null {
  const parts = splitDate(text);
  return parts && buildDate(parts, order, today);
}

export function isSerialDate(text: string): boolean {
  return SERIAL_PATTERN.test(text);
}

/** True when `text` is a date in some order. Serial numbers don't count: they resemble odometers. */
export function isWrittenDate(text: string): boolean {
  const parts = isSerialDate(text) ? null : splitDate(text);
  return (
    parts !== null && DATE_ORDERS.some((order) => buildDate(parts, order, `${MAX_YEAR}-12-31`))
  );
}

/** True for a column such as 24-03-15, 24-03-28, in which the first number varies least. */
function isYearFirstPlausible(dates: readonly DateParts[]): boolean {
  const firstNumbers = new Set(dates.map(({ numbers }) => numbers[0]));
  const lastNumbers = new Set(dates.map(({ numbers }) => numbers[2]));
  return firstNumbers.size < lastNumbers.size;
}

/** `example` is a value that the orders read differently. It is null when one order remains. */
export type DateOrderCandidates = { orders: DateOrder[]; example: string | null };

/** A file that a spreadsheet saved again no longer follows its pattern; its separators show that. */
function getDeclaredOrder(pattern: string, example: string): DateOrder | undefined {
  const match = /^(d|M)+([./-])/.exec(pattern);
  if (!match?.[2] || !example.includes(match[2])) return undefined;
  return match[1] === 'd' ? 'dmy' : 'mdy';
}

/**
 * Returns the orders that read every date in `values` or, when none does, those that read some.
 * `declaredPattern`, such as `dd.MM.yyyy`, decides among several.
 */
export function findDateOrders(
  values: readonly string[],
  today: LocalDate,
  declaredPattern = '',
): DateOrderCandidates {
  const dates = [...new Set(values)].flatMap((text) => {
    const parts = splitDate(text);
    return parts?.order === null ? [{ text, ...parts }] : [];
  });
  const plausibleOrders = DATE_ORDERS.filter(
    (order) =>
      (order !== 'ymd' || isYearFirstPlausible(dates)) &&
      dates.some((date) => buildDate(date, order, today)),
  );
  const validDates = dates.filter((date) =>
    plausibleOrders.some((order) => buildDate(date, order, today)),
  );
  const completeOrders = plausibleOrders.filter((order) =>
    validDates.every((date) => buildDate(date, order, today)),
  );
  const orders = completeOrders.length > 0 ? completeOrders : plausibleOrders;
  const ambiguousDate = validDates.find(
    (date) => new Set(orders.map((order) => buildDate(date, order, today))).size > 1,
  );
  if (!ambiguousDate) return { orders: orders.slice(0, 1), example: null };
  const declaredOrder = getDeclaredOrder(declaredPattern, ambiguousDate.text);
  if (declaredOrder) return { orders: [declaredOrder], example: null };
  return { orders, example: ambiguousDate.text };
}
