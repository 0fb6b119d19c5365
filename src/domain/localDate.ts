import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export function convertToLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of `date`. `new Date(date)` would return UTC midnight. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return convertToLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return convertToLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
