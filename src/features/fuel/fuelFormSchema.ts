import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { type FuelEntry, LIMITS } from '@/src/domain/entities';
import { FUEL_AMOUNT_NAMES, type FuelAmounts, resolveFuelAmounts } from '@/src/domain/fuelAmounts';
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
      const amounts = resolveFuelAmounts(fields);
      return {
        ...fields,
        volume: amounts.volume ?? 0,
        pricePerUnit: amounts.pricePerUnit,
        totalCost: amounts.totalCost ?? 0,
        calculatedAmount: FUEL_AMOUNT_NAMES.find((name) => amounts[name] !== fields[name]) ?? null,
      };
    })
    .superRefine((fields, context) => {
      if (fields.volume === 0) {
        context.addIssue({ code: 'custom', path: ['volume'], message: NOT_POSITIVE_MESSAGE });
      }
      // A calculated amount can exceed its limit although the two typed ones do not.
      for (const name of FUEL_AMOUNT_NAMES) {
        if ((fields[name] ?? 0) > (name === 'volume' ? LIMITS.volume : LIMITS.money)) {
          context.addIssue({ code: 'custom', path: [name], message: TOO_LARGE_MESSAGE });
        }
      }
    });
}

/** Blanks the calculated amount, provided that the other two give exactly its stored value. */
function getTypedAmounts({
  volume,
  pricePerUnit,
  totalCost,
  calculatedAmount,
}: FuelEntry): FuelAmounts {
  const storedAmounts = {
    volume,
    pricePerUnit,
    totalCost: totalCost === 0 && pricePerUnit === null ? null : totalCost,
  };
  if (calculatedAmount === null) return storedAmounts;
  const typedAmounts = { ...storedAmounts, [calculatedAmount]: null };
  return resolveFuelAmounts(typedAmounts)[calculatedAmount] === storedAmounts[calculatedAmount]
    ? typedAmounts
    : storedAmounts;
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
