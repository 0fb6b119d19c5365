import { type DateRange, getMonthStart, type LocalDate } from '@/src/domain/localDate';
import { BAR_COUNTS, type StatsPeriod } from '@/src/domain/stats/periods';
import { formatMonthDay, formatMonthYear, formatShortDate } from '@/src/lib/dateFormatting';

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

/** "Oct 24", "Oct 3–24" or "Sep 28 – Oct 4", with the year unless it is that of `today`. */
export function formatDayRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const endText = formatShortDate(endDate, today);
  if (startDate === endDate) return endText;
  const startText = formatMonthDay(startDate);
  if (getMonthStart(startDate) !== getMonthStart(endDate)) return `${startText} – ${endText}`;
  const endTextWithoutMonth = endText.slice(endText.indexOf(' ') + 1);
  return `${startText}–${endTextWithoutMonth}`;
}
