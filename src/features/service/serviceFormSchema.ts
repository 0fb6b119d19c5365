import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { LIMITS, type ServiceEntry } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import type { Region } from '@/src/domain/region';
import { isExpenseOnly, SERVICE_TYPES } from '@/src/domain/serviceTypes';
import {
  createDateField,
  createNumberField,
  createRequiredTextField,
  createTextField,
  MISSING_ODOMETER_MESSAGE,
} from '@/src/lib/fieldSchemas';
import type { Formatter } from '@/src/lib/formatter';

export type ServiceFormOutput = Omit<ServiceEntry, 'id' | 'vehicleId' | 'createdAt'>;
export type ServiceFormValues = Pick<ServiceEntry, 'date' | 'types'> &
  Record<'title' | 'odometer' | 'cost' | 'shop' | 'notes', string>;
export type ServiceForm = UseFormReturn<ServiceFormValues, unknown, ServiceFormOutput>;

export function createServiceFormSchema(
  region: Region,
  today: LocalDate,
  storedEntry?: ServiceEntry,
): z.ZodType<ServiceFormOutput, ServiceFormValues> {
  // An imported service without an odometer can be edited without inventing one.
  const isOdometerUnknown = storedEntry?.odometer === null && !isExpenseOnly(storedEntry.types);
  return z
    .object({
      types: z.array(z.enum(SERVICE_TYPES)).min(1, 'Choose at least one type'),
      title: createRequiredTextField(LIMITS.titleLength, 'Enter a title'),
      date: createDateField(today, storedEntry?.date),
      odometer: createNumberField('distance', region),
      cost: createNumberField('money', region).transform((cost) => cost ?? 0),
      shop: createTextField(LIMITS.shopLength),
      notes: createTextField(LIMITS.notesLength),
    })
    .refine(
      ({ odometer, types }) => odometer !== null || isExpenseOnly(types) || isOdometerUnknown,
      {
        path: ['odometer'],
        error: MISSING_ODOMETER_MESSAGE,
      },
    );
}

export function getServiceFormValues(
  entry: Partial<ServiceEntry> | undefined,
  today: LocalDate,
  formatter: Formatter,
): ServiceFormValues {
  return {
    types: entry?.types ?? [],
    title: entry?.title ?? '',
    date: entry?.date ?? today,
    odometer: formatter.formatFieldValue(entry?.odometer ?? null),
    cost: formatter.formatFieldValue(entry?.cost || null, 2),
    shop: entry?.shop ?? '',
    notes: entry?.notes ?? '',
  };
}
