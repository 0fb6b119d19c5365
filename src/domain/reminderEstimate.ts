import { addDaysToDate, countDaysBetween, isDateInRange, type LocalDate } from './localDate';
import type { OdometerReading } from './odometer';
import type { ReminderState } from './reminderStatus';

const RECENT_DAY_COUNT = 180;
const MIN_HISTORY_DAY_COUNT = 14;
const MAX_ESTIMATE_DAY_COUNT = 5 * 365;

/**
 * Extrapolates the average daily distance of the recent sorted `readings` to `dueOdometer`. Returns
 * null with too little history, or when the date is more than five years away.
 */
function extrapolateDate(
  readings: readonly OdometerReading[],
  dueOdometer: number,
  today: LocalDate,
): LocalDate | null {
  const recentRange = { startDate: addDaysToDate(today, -RECENT_DAY_COUNT), endDate: today };
  const firstReading = readings.find(({ date }) => isDateInRange(date, recentRange));
  const lastReading = readings.findLast(({ date }) => isDateInRange(date, recentRange));
  if (!firstReading || !lastReading) return null;

  const dayCount = countDaysBetween(firstReading.date, lastReading.date);
  const distance = lastReading.odometer - firstReading.odometer;
  if (dayCount < MIN_HISTORY_DAY_COUNT || distance <= 0) return null;

  const remainingDistance = Math.max(dueOdometer - lastReading.odometer, 0);
  const remainingDays = Math.ceil((remainingDistance * dayCount) / distance);
  if (remainingDays > MAX_ESTIMATE_DAY_COUNT) return null;
  return addDaysToDate(lastReading.date, remainingDays);
}

/** Returns null for an overdue reminder, and where the month interval ends before the estimate. */
export function estimateDueDate(
  { status, distanceDeadline, dateDeadline }: ReminderState,
  readings: readonly OdometerReading[],
  today: LocalDate,
): LocalDate | null {
  if (!distanceDeadline || status === 'overdue') return null;
  const date = extrapolateDate(readings, distanceDeadline.dueOdometer, today);
  return date !== null && dateDeadline && dateDeadline.dueDate <= date ? null : date;
}
