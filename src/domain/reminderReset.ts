import type { Reminder, ServiceEntry } from './entities';
import { countDaysBetween, type LocalDate } from './localDate';
import { getDueDate } from './reminderStatus';
import type { ServiceType } from './serviceTypes';

/** Renewals that run from their due date, even when paid early. */
const ANNIVERSARY_TYPES: readonly ServiceType[] = ['insurance', 'registration'];

function getMaximum<Value extends number | string>(
  left: Value | null,
  right: Value | null,
): Value | null {
  if (left === null || right === null) return left ?? right;
  return right > left ? right : left;
}

/** A payment in the first half of a renewal's term pays for that term, not for the next one. */
function isDateInNextTerm(reminder: Reminder, serviceDate: LocalDate): boolean {
  const { lastDoneDate, type } = reminder;
  if (lastDoneDate === null) return true;
  const dueDate = getDueDate(reminder);
  if (dueDate === null || !ANNIVERSARY_TYPES.includes(type)) return serviceDate > lastDoneDate;
  return countDaysBetween(lastDoneDate, serviceDate) >= countDaysBetween(serviceDate, dueDate);
}

function getNextLastDoneDate(reminder: Reminder, serviceDate: LocalDate): LocalDate | null {
  if (!isDateInNextTerm(reminder, serviceDate)) return reminder.lastDoneDate;
  const keepsAnniversary = ANNIVERSARY_TYPES.includes(reminder.type);
  return keepsAnniversary ? getMaximum(getDueDate(reminder), serviceDate) : serviceDate;
}

/** True when `service` has the reminder's type and would move one of its due values forward. */
export function canResetReminder(reminder: Reminder, service: ServiceEntry): boolean {
  const isLaterByDistance =
    reminder.intervalDistance !== null &&
    (service.odometer ?? 0) > (reminder.lastDoneOdometer ?? 0);
  const isLaterByDate =
    reminder.intervalMonths !== null && isDateInNextTerm(reminder, service.date);
  return service.types.includes(reminder.type) && (isLaterByDistance || isLaterByDate);
}

/** Restarts the reminder's intervals from `service`. No value ever moves backwards. */
export function resetReminder(reminder: Reminder, service: ServiceEntry): Reminder {
  if (!canResetReminder(reminder, service)) return reminder;
  return {
    ...reminder,
    lastDoneOdometer: getMaximum(reminder.lastDoneOdometer, service.odometer),
    lastDoneDate: getNextLastDoneDate(reminder, service.date),
    linkedServiceId: service.id,
  };
}

/**
 * Applies an edit of the linked service. A value that was taken from `previousService` follows the
 * edit in both directions, so that a typo can be corrected. Any other value only moves forward.
 */
export function applyServiceEdit(
  reminder: Reminder,
  previousService: ServiceEntry,
  service: ServiceEntry,
): Reminder {
  const { lastDoneOdometer, lastDoneDate } = reminder;
  return {
    ...reminder,
    lastDoneOdometer:
      lastDoneOdometer === previousService.odometer
        ? (service.odometer ?? lastDoneOdometer)
        : getMaximum(lastDoneOdometer, service.odometer),
    lastDoneDate:
      lastDoneDate === previousService.date ? service.date : getMaximum(lastDoneDate, service.date),
  };
}
