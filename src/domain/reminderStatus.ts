import { roundDistance } from './decimal';
import type { Reminder } from './entities';
import { addMonthsToDate, countDaysBetween, type LocalDate } from './localDate';

export type ReminderStatus = 'ok' | 'dueSoon' | 'overdue';

export type ReminderContext = {
  currentOdometer: number;
  today: LocalDate;
  dueSoonDistance: number;
};

type Urgency = {
  status: ReminderStatus;
  /** The elapsed fraction of the interval: 1 at the due value, and unbounded on both sides. */
  progress: number;
};

export type DistanceDeadline = Urgency & {
  kind: 'distance';
  dueOdometer: number;
  remainingDistance: number;
};
type DateDeadline = Urgency & { kind: 'date'; dueDate: LocalDate; remainingDays: number };
export type Deadline = DistanceDeadline | DateDeadline;

export type ReminderState = {
  reminder: Reminder;
  status: ReminderStatus;
  distanceDeadline: DistanceDeadline | null;
  dateDeadline: DateDeadline | null;
  /** The more urgent of the two deadlines, which decides `status`. */
  nextDeadline: Deadline;
};

const DUE_SOON_DAYS = 30;
const STATUS_PRIORITIES: Record<ReminderStatus, number> = { ok: 0, dueSoon: 1, overdue: 2 };

export function getDueOdometer({ lastDoneOdometer, intervalDistance }: Reminder): number | null {
  if (lastDoneOdometer === null || intervalDistance === null) return null;
  return roundDistance(lastDoneOdometer + intervalDistance);
}

export function getDueDate({ lastDoneDate, intervalMonths }: Reminder): LocalDate | null {
  if (lastDoneDate === null || intervalMonths === null) return null;
  return addMonthsToDate(lastDoneDate, intervalMonths);
}

function getStatus(remaining: number, dueSoonThreshold: number): ReminderStatus {
  if (remaining <= 0) return 'overdue';
  return remaining <= dueSoonThreshold ? 'dueSoon' : 'ok';
}

function getDistanceDeadline(
  reminder: Reminder,
  context: ReminderContext,
): DistanceDeadline | null {
  const dueOdometer = getDueOdometer(reminder);
  if (reminder.intervalDistance === null || dueOdometer === null) return null;
  const remainingDistance = roundDistance(dueOdometer - context.currentOdometer);
  return {
    kind: 'distance',
    dueOdometer,
    remainingDistance,
    status: getStatus(remainingDistance, context.dueSoonDistance),
    progress: 1 - remainingDistance / reminder.intervalDistance,
  };
}

function getDateDeadline(reminder: Reminder, today: LocalDate): DateDeadline | null {
  const dueDate = getDueDate(reminder);
  if (reminder.lastDoneDate === null || dueDate === null) return null;
  const remainingDays = countDaysBetween(today, dueDate);
  return {
    kind: 'date',
    dueDate,
    remainingDays,
    status: getStatus(remainingDays, DUE_SOON_DAYS),
    progress: 1 - remainingDays / countDaysBetween(reminder.lastDoneDate, dueDate),
  };
}

/** Orders the more urgent first. */
function compareUrgency(left: Urgency, right: Urgency): number {
  const priorityDifference = STATUS_PRIORITIES[right.status] - STATUS_PRIORITIES[left.status];
  return priorityDifference || right.progress - left.progress;
}

/** Orders the more urgent first. */
export function compareReminderStates(left: ReminderState, right: ReminderState): number {
  return compareUrgency(left.nextDeadline, right.nextDeadline);
}

export function getReminderState(reminder: Reminder, context: ReminderContext): ReminderState {
  const distanceDeadline = getDistanceDeadline(reminder, context);
  const dateDeadline = getDateDeadline(reminder, context.today);
  const [nextDeadline] = [distanceDeadline, dateDeadline]
    .filter((deadline) => deadline !== null)
    .sort(compareUrgency);
  if (!nextDeadline) throw new Error(`Reminder has no interval: reminderId=${reminder.id}`);
  return { reminder, status: nextDeadline.status, distanceDeadline, dateDeadline, nextDeadline };
}

/** Returns the most urgent first. */
export function getReminderStates(
  reminders: readonly Reminder[],
  context: ReminderContext,
): ReminderState[] {
  return reminders
    .map((reminder) => getReminderState(reminder, context))
    .sort(compareReminderStates);
}

export function isReminderDue(state: ReminderState): boolean {
  return state.status !== 'ok';
}

/** Returns the states whose status is more urgent than it was in `previousStates`. */
export function findNewlyDueReminders(
  previousStates: readonly ReminderState[],
  states: readonly ReminderState[],
): ReminderState[] {
  return states.filter(({ reminder, status }) => {
    const previousState = previousStates.find((state) => state.reminder.id === reminder.id);
    return STATUS_PRIORITIES[status] > STATUS_PRIORITIES[previousState?.status ?? 'ok'];
  });
}
