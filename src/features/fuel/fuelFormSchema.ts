import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { calculateTotalCost } from '@/src/domain/decimal';
import { type FuelEntry, LIMITS } from '@/src/domain/entities';
import { calculateUnitPrice, type FuelAmounts, resolveFuelAmounts } from '@/src/domain/fuelAmounts';
import type { LocalDate } from '@/src/domain/localDate';
import type { Region } from '@/src/domain/region';
import {
  createDateField,
  createNumberField,
  createOdometerField,
  createTextField,
  NOT_POSITIVE_MESSAGE,
  TOO_LARGE_MESSAGE,
} from '@/src/lib/fieldSchemas';
import type { Formatter } from '@/src/lib/formatter';

export type FuelFormOutput = Omit<FuelEntry, 'id' | 'vehicleId' | 'createdAt'>;
export type FuelFormValues = Pick<FuelEntry, 'date' | 'fullTank' | 'missedPrevious'> &
  Record<'odometer' | 'note' | keyof FuelAmounts, string>;
export type FuelForm = UseFormReturn<FuelFormValues, unknown, FuelFormOutput>;

const MISSING_VOLUME_MESSAGE = 'Enter this, or both price and total';

export function createFuelFormSchema(
  region: Region,
  today: LocalDate,
  storedEntry?: FuelEntry,
): z.ZodType<FuelFormOutput, FuelFormValues> {
  return z
    .object({
      date: createDateField(today, storedEntry?.date),
      odometer: createOdometerField(region),
      volume: createNumberField('volume', region),
      pricePerUnit: createNumberField('price', region),
      totalCost: createNumberField('money', region),
      fullTank: z.boolean(),
      missedPrevious: z.boolean(),
      note: createTextField(LIMITS.notesLength),
    })
    .refine(
      ({ volume, pricePerUnit, totalCost }) => volume !== null || (pricePerUnit && totalCost),
      {
        path: ['volume'],
        error: MISSING_VOLUME_MESSAGE,
        // Runs although another field is invalid, so that a blank form shows both of its errors.
        when: () => true,
      },
    )
    .transform((fields) => {
      const { volume, pricePerUnit, totalCost } = resolveFuelAmounts(fields);
      return { ...fields, volume: volume ?? 0, pricePerUnit, totalCost: totalCost ?? 0 };
    })
    .superRefine((fields, context) => {
      if (fields.volume === 0) {
        context.addIssue({ code: 'custom', path: ['volume'], message: NOT_POSITIVE_MESSAGE });
      }
      // A calculated amount can exceed its limit although the two typed ones do not.
      for (const name of ['volume', 'pricePerUnit', 'totalCost'] as const) {
        if ((fields[name] ?? 0) > (name === 'volume' ? LIMITS.volume : LIMITS.money)) {
          context.addIssue({ code: 'custom', path: [name], message: TOO_LARGE_MESSAGE });
        }
      }
    });
}

/**
 * Blanks the amount that was calculated when `entry` was saved, so that it follows an edit of the
 * other two. Where either could have been calculated, the total counts as typed.
 */
function getTypedAmounts({ volume, pricePerUnit, totalCost }: FuelEntry): FuelAmounts {
  if (pricePerUnit === null || pricePerUnit === calculateUnitPrice(totalCost, volume)) {
    return { volume, pricePerUnit: null, totalCost: totalCost === 0 ? null : totalCost };
  }
  if (volume === resolveFuelAmounts({ volume: null, pricePerUnit, totalCost }).volume) {
    return { volume: null, pricePerUnit, totalCost };
  }
  const isTotalCalculated = totalCost === calculateTotalCost(volume, pricePerUnit);
  return { volume, pricePerUnit, totalCost: isTotalCalculated ? null : totalCost };
}

export function getFuelFormValues(
  entry: FuelEntry | undefined,
  today: LocalDate,
  formatter: Formatter,
): FuelFormValues {
  const amounts = entry && getTypedAmounts(entry);
  return {
    date: entry?.date ?? today,
    odometer: formatter.formatFieldValue(entry?.odometer ?? null),
    volume: formatter.formatFieldValue(amounts?.volume ?? null),
    pricePerUnit: formatter.formatFieldValue(amounts?.pricePerUnit ?? null, 2),
    totalCost: formatter.formatFieldValue(amounts?.totalCost ?? null, 2),
    fullTank: entry?.fullTank ?? true,
    missedPrevious: entry?.missedPrevious ?? false,
    note: entry?.note ?? '',
  };
}
