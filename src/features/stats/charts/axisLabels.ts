import { format } from 'date-fns/format';

import {
  addDaysToDate,
  countDaysBetween,
  type DateRange,
  parseLocalDate,
} from '@/src/domain/localDate';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { CostBar } from '@/src/domain/stats/periodStats';
import { formatMonthDay, formatShortMonthYear } from '@/src/lib/dateFormatting';
import type { Formatter } from '@/src/lib/formatter';

const MAGNITUDES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** "Oct 19", "O" and "2026" */
const BAR_LABEL_PATTERNS: Record<StatsPeriod, string> = {
  week: 'MMM d',
  month: 'MMMMM',
  year: 'yyyy',
};

const MIN_DAYS_FOR_MIDDLE_LABEL = 14;
const MIN_DAYS_FOR_MONTH_LABELS = 120;

/** "$400", "$1.5k", "$2M". Intl on iOS has no compact notation. */
export function formatCostTick(cost: number, formatter: Formatter): string {
  const magnitude = MAGNITUDES.find(({ divisor }) => cost >= divisor);
  if (!magnitude) return formatter.formatMoney(cost, 0);
  const amount = cost / magnitude.divisor;
  return `${formatter.formatMoney(amount, Number.isInteger(amount) ? 0 : 1)}${magnitude.suffix}`;
}

/** A week's label is three bars wide, so only the middle bar of each three has one. */
export function selectLabeledBars(bars: readonly CostBar[], period: StatsPeriod): CostBar[] {
  return bars.filter((_, index) => period !== 'week' || index % 3 === 1);
}

export function formatBarLabel(bar: CostBar, period: StatsPeriod): string {
  return format(parseLocalDate(bar.range.startDate), BAR_LABEL_PATTERNS[period]);
}

/** Returns up to three evenly spaced labels, from the start of `range` to its end. */
export function formatTimeAxisLabels({ startDate, endDate }: DateRange): string[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const dates =
    dayCount >= MIN_DAYS_FOR_MIDDLE_LABEL
      ? [startDate, addDaysToDate(startDate, Math.round(dayCount / 2)), endDate]
      : [...new Set([startDate, endDate])];
  return dates.map(dayCount >= MIN_DAYS_FOR_MONTH_LABELS ? formatShortMonthYear : formatMonthDay);
}
