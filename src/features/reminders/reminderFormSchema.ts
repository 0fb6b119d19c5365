import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { LIMITS, type Reminder } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import type { Region } from '@/src/domain/region';
import { SERVICE_TYPES } from '@/src/domain/serviceTypes';
import {
  createDateField,
  createIntegerField,
  createNumberField,
  createRequiredTextField,
  MISSING_ODOMETER_MESSAGE,
  NOT_POSITIVE_MESSAGE,
} from '@/src/lib/fieldSchemas';
import type { Formatter } from '@/src/lib/formatter';

export const TEXT_FIELD_NAMES = [
  'title',
  'intervalDistance',
  'lastDoneOdometer',
  'intervalMonths',
  'lastDoneDate',
] as const;

type ReminderFormValues = Pick<Reminder, 'type'> &
  Record<(typeof TEXT_FIELD_NAMES)[number], string>;
export type ReminderFormSchema = z.ZodType<Reminder, ReminderFormValues>;
export type ReminderForm = UseFormReturn<ReminderFormValues, unknown, Reminder>;

/** The output is `initialReminder` with the form's fields applied. */
export function createReminderFormSchema(
  region: Region,
  today: LocalDate,
  initialReminder: Reminder,
): ReminderFormSchema {
  return z
    .object({
      type: z.enum(SERVICE_TYPES),
      title: createRequiredTextField(LIMITS.titleLength, 'Enter a title'),
      intervalDistance: createNumberField('distance', region).refine(
        (distance) => distance !== 0,
        NOT_POSITIVE_MESSAGE,
      ),
      lastDoneOdometer: createNumberField('distance', region),
      intervalMonths: createIntegerField(1, LIMITS.intervalMonths),
      lastDoneDate: createDateField(today, initialReminder.lastDoneDate),
    })
    .refine((fields) => fields.intervalDistance !== null || fields.intervalMonths !== null, {
      path: ['intervalDistance'],
      error: 'Enter a distance, months or both',
    })
    .refine((fields) => fields.intervalDistance === null || fields.lastDoneOdometer !== null, {
      path: ['lastDoneOdometer'],
      error: MISSING_ODOMETER_MESSAGE,
    })
    .transform((fields) => {
      const lastDoneOdometer = fields.intervalDistance === null ? null : fields.lastDoneOdometer;
      const lastDoneDate = fields.intervalMonths === null ? null : fields.lastDoneDate;
      // Once the owner overrides a last-done value, an edit of the service must not undo that.
      const isOverridden =
        (lastDoneOdometer !== null && lastDoneOdometer !== initialReminder.lastDoneOdometer) ||
        (lastDoneDate !== null && lastDoneDate !== initialReminder.lastDoneDate);
      const linkedServiceId = isOverridden ? null : initialReminder.linkedServiceId;
      return { ...initialReminder, ...fields, lastDoneOdometer, lastDoneDate, linkedServiceId };
    });
}

export function getReminderFormValues(
  reminder: Reminder,
  today: LocalDate,
  formatter: Formatter,
): ReminderFormValues {
  return {
    type: reminder.type,
    title: reminder.title,
    intervalDistance: formatter.formatFieldValue(reminder.intervalDistance),
    intervalMonths: formatter.formatFieldValue(reminder.intervalMonths),
    lastDoneOdometer: formatter.formatFieldValue(reminder.lastDoneOdometer),
    lastDoneDate: reminder.lastDoneDate ?? today,
  };
}
