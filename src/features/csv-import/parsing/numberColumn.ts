import {
  type DecimalMark,
  type NumberKind,
  parseNumber,
  parseNumberWithMark,
} from '@/src/domain/numberParsing';

/** Returns null for an empty cell, and NaN for a cell that is not a number. */
export type NumberParser = (text: string, isInHundredths?: boolean) => number | null;

const MAX_NUMBER_LENGTH = 40;
/** What people and spreadsheets write for "no value", such as "n/a" or "$ -". */
const PLACEHOLDER_PATTERN = /^([$€£\s]*[-–—?]*[$€£\s]*|n\/?a|nan|null|none|free)$/i;
/** Captures the currency or unit before the digits, the digits, the exponent and the suffix. */
const NUMBER_PATTERN =
  /^([^\d.,]{0,6}|[a-z]{2,3}\. ?)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:e([+-]?\d+))?(\D{0,12})$/i;
/** "42k" is a rounded figure, and a percentage is no amount. */
const REJECTED_SUFFIX_PATTERN = /^ ?(k( |$)|%)/i;
const HUNDREDTHS_SUFFIX_PATTERN = /^ ?(p|c|ct|¢)(\/|$)/;

type NumberParts = { digits: string; multiplier: number; isInHundredths?: boolean };

export function isPlaceholder(text: string): boolean {
  return text.length <= MAX_NUMBER_LENGTH && PLACEHOLDER_PATTERN.test(text);
}

function splitNumber(text: string): NumberParts | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (/^[\d.,]+$/.test(text)) return { digits: text, multiplier: 1 };

  const match = NUMBER_PATTERN.exec(text.normalize('NFKC'));
  if (!match) return null;
  const [, prefix = '', digits = '', exponent = '0', suffix = ''] = match;
  if (REJECTED_SUFFIX_PATTERN.test(suffix)) return null;
  const sign = /[-−–(]/.test(prefix) || suffix === '-' ? -1 : 1;
  const isInHundredths = HUNDREDTHS_SUFFIX_PATTERN.test(suffix);
  return { digits, multiplier: sign * 10 ** Number(exponent), isInHundredths };
}

/** Returns null when no value requires a particular mark, or when the values disagree. */
export function detectDecimalMark(values: readonly string[]): DecimalMark | null {
  let requiresDot = false;
  let requiresComma = false;
  for (const value of new Set(values)) {
    const digits = splitNumber(value)?.digits ?? '';
    if (!/[.,]/.test(digits)) continue;
    const acceptsDot = parseNumberWithMark(digits, '.') !== null;
    const acceptsComma = parseNumberWithMark(digits, ',') !== null;
    requiresDot ||= acceptsDot && !acceptsComma;
    requiresComma ||= acceptsComma && !acceptsDot;
  }
  if (requiresDot === requiresComma) return null;
  return requiresDot ? '.' : ',';
}

/** Makes a total round as written: `roundMoney` alone would read 51.544999999999995 as 51.545. */
function truncateToThousandths(value: number): number {
  return Number(String(value).replace(/(\.\d{3})\d+$/, '$1'));
}

/** Without `decimalMark`, the lone-separator rule of `parseNumber` applies. */
export function createNumberParser(
  decimalMark: DecimalMark | null,
  kind: NumberKind,
  groupingSeparator: string,
): NumberParser {
  return (text, isInHundredths) => {
    if (!isInHundredths && /^\d+$/.test(text)) return Number(text);
    const parts = splitNumber(text);
    if (!parts) return isPlaceholder(text) ? null : NaN;
    const value = decimalMark
      ? parseNumberWithMark(parts.digits, decimalMark)
      : parseNumber(parts.digits, kind, groupingSeparator);
    const divisor = isInHundredths || parts.isInHundredths ? 100 : 1;
    const scaledValue = ((value ?? NaN) * parts.multiplier) / divisor;
    return kind === 'money' ? truncateToThousandths(scaledValue) : scaledValue;
  };
}

export function hasNonZeroDigit(text: string): boolean {
  return /[1-9１-９]/.test(text);
}
