import { format } from 'date-fns/format';

import { type DateRange, type LocalDate, parseLocalDate } from '@/src/domain/localDate';
import { BAR_COUNTS, type StatsPeriod } from '@/src/domain/stats/periods';
import { formatMonthDay, formatMonthYear, formatShortDate } from '@/src/lib/dateFormatting';

/** "Oct 2026" */
export function formatShortMonthYear(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMM yyyy');
}

/** "12 months" */
export function formatChartDuration(period: StatsPeriod): string {
  return `${BAR_COUNTS[period]} ${period}s`;
}

/** "Last 12 months" */
export function formatChartTitle(period: StatsPeriod): string {
  return `Last ${formatChartDuration(period)}`;
}

/** "Week of Oct 19", "October 2026" or "2026" */
export function formatBarTitle({ startDate }: DateRange, period: StatsPeriod): string {
  if (period === 'week') return `Week of ${formatMonthDay(startDate)}`;
  return period === 'month' ? formatMonthYear(startDate) : startDate.slice(0, 4);
}

/** "Oct 24", "Oct 3 – Oct 24" or, in another year than that of `today`, "Oct 3 – Oct 24, 2025". */
export function formatDayRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const endText = formatShortDate(endDate, today);
  return startDate === endDate ? endText : `${formatMonthDay(startDate)} – ${endText}`;
}

/** "Mar 2019 – Oct 2026", or "Oct 2026" for a range within one month. */
export function formatMonthRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate].map(formatShortMonthYear))].join(' – ');
}
