import { z } from 'zod';

import { roundDistance, roundMoney, roundQuantity } from '@/src/domain/decimal';
import { LIMITS } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import { type NumberKind, parseNumber } from '@/src/domain/numberParsing';
import type { Region } from '@/src/domain/region';

/** Validates the text of one form field and converts it to its stored type. */
type FieldSchema<Output> = z.ZodType<Output, string>;

type NumberRule = { kind: NumberKind; maxValue: number; roundValue(value: number): number };

const NUMBER_RULES = {
  distance: { kind: 'distance', maxValue: LIMITS.distance, roundValue: roundDistance },
  volume: { kind: 'quantity', maxValue: LIMITS.volume, roundValue: roundQuantity },
  price: { kind: 'quantity', maxValue: LIMITS.money, roundValue: roundQuantity },
  money: { kind: 'money', maxValue: LIMITS.money, roundValue: roundMoney },
} satisfies Record<string, NumberRule>;

type NumberFieldType = keyof typeof NUMBER_RULES;

export const TOO_LARGE_MESSAGE = 'This number is too large';
export const NOT_POSITIVE_MESSAGE = 'Must be more than 0';
export const MISSING_ODOMETER_MESSAGE = 'Enter the odometer reading';

/** Returns null when `text` is blank, unreadable or above the maximum of `type`. */
export function parseNumberField(
  text: string,
  type: NumberFieldType,
  region: Region,
): number | null {
  const { kind, maxValue, roundValue } = NUMBER_RULES[type];
  const value = parseNumber(text, kind, region.groupingSeparator);
  return value === null || value > maxValue ? null : roundValue(value);
}

/** Blank text gives null. */
export function createNumberField(
  type: NumberFieldType,
  region: Region,
): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    const value = parseNumberField(text, type, region);
    if (value !== null || text.trim() === '') return value;
    const isNumber = parseNumber(text, NUMBER_RULES[type].kind, region.groupingSeparator) !== null;
    context.addIssue(isNumber ? TOO_LARGE_MESSAGE : 'Enter a number, 0 or more');
    return z.NEVER;
  });
}

export function createOdometerField(region: Region): FieldSchema<number> {
  return createNumberField('distance', region).pipe(z.number(MISSING_ODOMETER_MESSAGE));
}

/** Blank text gives null. */
export function createIntegerField(minValue: number, maxValue: number): FieldSchema<number | null> {
  const message = `Enter a whole number from ${minValue} to ${maxValue}`;
  return z
    .string()
    .trim()
    .regex(/^\d*$/, message)
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(z.number(message).min(minValue, message).max(maxValue, message).nullable());
}

/** Blank text gives null. */
export function createTextField(maxLength: number): FieldSchema<string | null> {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .transform((text) => (text === '' ? null : text));
}

export function createRequiredTextField(maxLength: number, message: string): FieldSchema<string> {
  return createTextField(maxLength).pipe(z.string(message));
}

/** Refuses a future date unless it is `storedDate`, so that an imported entry stays editable. */
export function createDateField(
  today: LocalDate,
  storedDate?: LocalDate | null,
): FieldSchema<LocalDate> {
  return z
    .string()
    .refine((date) => date <= today || date === storedDate, 'Choose today or an earlier date');
}
