import { format } from 'date-fns/format';

import {
  addDaysToDate,
  type DateRange,
  type LocalDate,
  parseLocalDate,
} from '@/src/domain/localDate';

/** "Oct 24, 2026" */
export function formatDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMM d, yyyy');
}

/** "Oct 24" */
export function formatMonthDay(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMM d');
}

/** "Oct 24" in the year of `today`, otherwise "Oct 24, 2025". */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatDate(date);
}

/** "Today, Oct 24", "Yesterday, Oct 23", otherwise "Oct 22, 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return `Today, ${formatMonthDay(date)}`;
  if (date === addDaysToDate(today, -1)) return `Yesterday, ${formatMonthDay(date)}`;
  return formatDate(date);
}

/** "Saturday, October 24, 2026" */
export function formatLongDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE, MMMM d, yyyy');
}

/** "October 2026" */
export function formatMonthYear(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMMM yyyy');
}

/** "Oct 2026" */
export function formatShortMonthYear(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMM yyyy');
}

/** "Mar 2019 – Oct 2026", or "Oct 2026" for a range within one month. */
export function formatMonthRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate].map(formatShortMonthYear))].join(' – ');
}
