import type { Reminder, ServiceEntry } from './entities';
import type { LocalDate } from './localDate';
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

function getNextLastDoneDate(reminder: Reminder, serviceDate: LocalDate): LocalDate | null {
  if (reminder.lastDoneDate !== null && serviceDate <= reminder.lastDoneDate) {
    return reminder.lastDoneDate;
  }
  const keepsAnniversary = ANNIVERSARY_TYPES.includes(reminder.type);
  return keepsAnniversary ? getMaximum(getDueDate(reminder), serviceDate) : serviceDate;
}

/** True when resetting from `service` would move one of the reminder's due values forward. */
export function canResetReminder(reminder: Reminder, service: ServiceEntry): boolean {
  const isLaterByDistance =
    reminder.intervalDistance !== null &&
    (service.odometer ?? 0) > (reminder.lastDoneOdometer ?? 0);
  const isLaterByDate =
    reminder.intervalMonths !== null && service.date > (reminder.lastDoneDate ?? '');
  return isLaterByDistance || isLaterByDate;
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
