import type { Reminder } from '@/src/domain/entities';
import { countDaysBetween, type LocalDate } from '@/src/domain/localDate';
import type { Deadline, ReminderState } from '@/src/domain/reminderStatus';
import type { VehicleUnits } from '@/src/domain/units';
import { formatDate, formatMonthDay, formatMonthYear } from '@/src/lib/dateFormatting';
import type { Formatter } from '@/src/lib/formatter';

export const STATUS_STYLES = {
  ok: { label: 'OK', tone: 'success', barColor: 'success' },
  dueSoon: { label: 'Due soon', tone: 'warning', barColor: 'chart-service' },
  overdue: { label: 'Overdue', tone: 'danger', barColor: 'danger' },
} as const;

/** Longer spans are given in months, since an exact day would overstate their precision. */
const MAX_EXACT_DAY_COUNT = 60;
const DAYS_PER_MONTH = 365.25 / 12;

function formatDayCount(dayCount: number, formatter: Formatter): string {
  return dayCount > MAX_EXACT_DAY_COUNT
    ? formatter.formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month')
    : formatter.formatCount(dayCount, 'day');
}

/** "385 mi left", "215 mi over", "12 days left" */
export function describeRemaining(
  deadline: Deadline,
  units: VehicleUnits,
  formatter: Formatter,
): string {
  const isDistance = deadline.kind === 'distance';
  const remaining = isDistance ? deadline.remainingDistance : deadline.remainingDays;
  if (remaining === 0) return isDistance ? 'Due now' : 'Due today';
  const amountText = isDistance
    ? formatter.formatDistance(Math.abs(remaining), units)
    : formatDayCount(Math.abs(remaining), formatter);
  return `${amountText} ${remaining > 0 ? 'left' : 'over'}`;
}

/** "5,000 mi", "12 months", "5,000 mi or 6 months" */
export function describeInterval(
  { intervalDistance, intervalMonths }: Pick<Reminder, 'intervalDistance' | 'intervalMonths'>,
  units: VehicleUnits,
  formatter: Formatter,
): string {
  const parts = [
    intervalDistance !== null && formatter.formatDistance(intervalDistance, units),
    intervalMonths !== null && formatter.formatCount(intervalMonths, 'month'),
  ];
  return parts.filter(Boolean).join(' or ');
}

/** "Due at 43,000 mi", "Due on Mar 1, 2027", "Due at 43,000 mi or on Mar 1, 2027" */
export function describeDueValues(
  { distanceDeadline, dateDeadline }: ReminderState,
  units: VehicleUnits,
  formatter: Formatter,
): string {
  const parts = [
    distanceDeadline && `at ${formatter.formatDistance(distanceDeadline.dueOdometer, units)}`,
    dateDeadline && `on ${formatDate(dateDeadline.dueDate)}`,
  ];
  return `Due ${parts.filter(Boolean).join(' or ')}`;
}

/** "around Nov 11", "around June 2027" */
export function describeEstimate(estimatedDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, estimatedDate);
  if (dayCount <= 0) return 'any day now';
  const formatEstimate = dayCount > MAX_EXACT_DAY_COUNT ? formatMonthYear : formatMonthDay;
  return `around ${formatEstimate(estimatedDate)}`;
}

/** "Oil change is due soon", or undefined when `states` is empty. */
export function describeNewlyDueReminders(states: readonly ReminderState[]): string | undefined {
  const [state] = states;
  if (!state) return undefined;
  const text = `${state.reminder.title} is ${STATUS_STYLES[state.status].label.toLowerCase()}`;
  return states.length > 1 ? `${text}, and ${states.length - 1} more` : text;
}
