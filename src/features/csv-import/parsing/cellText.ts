import type { DistanceUnit, FuelUnit } from '@/src/domain/units';

/** `ukGal` is imported as litres. `kg` stands for any unit of gas, which is not imported. */
export type SourceFuelUnit = FuelUnit | 'ukGal' | 'kg';

function removeAccents(text: string): string {
  // `normalize` is a native call on Hermes, so ASCII text bypasses it.
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Returns lower-case words without accents or punctuation. All keyword patterns match this form. */
export function normalizeText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[\s_\-.,:;()[\]?!"'*]+/g, ' ')
    .trim();
}

/** Joins the distinct non-empty `texts`. */
export function joinTexts(texts: readonly string[], separator = ' · '): string {
  return [...new Set(texts)].filter(Boolean).join(separator);
}

/** Ends text over `maxLength` with an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

const YES_PATTERN =
  /^(1|y|yes|t|true|x|✓|✔|✅|j|ja|wahr|waar|s|si|sim|verdadero|verdadeiro|vero|o|oui|vrai|tak|ano|da|igen|evet|kylla|да|так|是|はい)$/;
const NO_PATTERN =
  /^(0|n|no|false|nein|falsch|nee|onwaar|nej|nei|nao|falso|non|faux|nie|ne|nu|nem|hayır|ei|tidak|нет|ні|否|いいえ)$/;
const FULL_PATTERN = /^(f$|full|filled|voll|plein|pieno|lleno|cheio)/;
const PARTIAL_PATTERN = /^(p$|par[tcz]|teil|half|not ?full)/;

/** Returns null when `text` is not a known word for yes or no. */
export function parseFlag(text: string): boolean | null {
  if (/^[01]([.,]0+(e\+0+)?)?$/i.test(text)) return text.startsWith('1');
  const word = normalizeText(text);
  if (YES_PATTERN.test(word)) return true;
  return NO_PATTERN.test(word) ? false : null;
}

/** Like `parseFlag`, and also reads words for "full" and "partial". */
export function parseFullTankFlag(text: string): boolean | null {
  const word = normalizeText(text);
  if (FULL_PATTERN.test(word)) return true;
  return PARTIAL_PATTERN.test(word) ? false : parseFlag(text);
}

/** A blank cell means full. An unknown word means partial, which cannot give a wrong economy. */
export function isFullTank(text: string): boolean {
  return text === '' || parseFullTankFlag(text) === true;
}

/** Reads a column in which any mark other than a "no" sets the flag. */
export function isMarked(text: string): boolean {
  return normalizeText(text) !== '' && parseFlag(text) !== false;
}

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
  const words = normalizeText(text);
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
