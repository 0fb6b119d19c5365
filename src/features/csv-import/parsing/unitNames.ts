import type { DistanceUnit, FuelUnit } from '@/src/domain/units';

import { normalizeWords } from './cellText';

/** `ukGal` is imported as litres. `kg` stands for any unit of gas, which is not imported. */
export type SourceFuelUnit = FuelUnit | 'ukGal' | 'kg';

const DISTANCE_UNIT_PATTERNS: [DistanceUnit, RegExp][] = [
  ['km', /kms?\b|\bkm|(k|qu|ch)ilomet|км|公里/],
  ['mi', /(\b|\d)mi\b|miles?\b|meilen|millas|milhas|мил[иь]/],
];

const FUEL_UNIT_PATTERNS: [SourceFuelUnit, RegExp][] = [
  ['kWh', /kwh|квт/],
  ['kg', /(\b|\d)(kg|m3|gge)\b|кг|м3/],
  ['ukGal', /\b(uk|imp|imperial) ?gal|gal\w* (uk|imp)/],
  ['gal', /gallon|gal(s|ao|oes|on|ones)?\b|гал/],
  ['L', /lit(er|r)|(\b|\d)(l|ltr?s?)\b|(^|[\d /])л$|л[иі]тр|升|リットル|리터/],
];

function detectUnit<Unit>(text: string, patterns: readonly [Unit, RegExp][]): Unit | null {
  if (/^[\d.,]*$/.test(text)) return null;
  const words = normalizeWords(text);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** Returns the unit that a header or a cell names, or null. */
export function detectDistanceUnit(text: string): DistanceUnit | null {
  return detectUnit(text, DISTANCE_UNIT_PATTERNS);
}

/** Returns the unit that a header or a cell names, or null. */
export function detectFuelUnit(text: string): SourceFuelUnit | null {
  return detectUnit(text, FUEL_UNIT_PATTERNS);
}
