export type DecimalMark = '.' | ',';

/** Decides how a lone separator before exactly three digits is read; see `parseNumber`. */
export type NumberKind = 'distance' | 'money' | 'quantity';

// The integer part is plain digits, or groups of three (of two in Indian grouping).
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{2,3})*[.\s'’]\d{3})(?:,(\d*))?$/,
};

/** Converts the digits and separators of Arabic and Persian regions, which their keypads type. */
function convertArabicNumerals(text: string): string {
  // Both digit ranges start at a multiple of 16.
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ' ');
}

/** Returns null when `text` is not a non-negative number written with `decimalMark`. */
export function parseNumberWithMark(text: string, decimalMark: DecimalMark): number | null {
  const match = NUMBER_PATTERNS[decimalMark].exec(text.trim());
  if (!match) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  const value = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return Number.isFinite(value) ? value : null;
}

/**
 * Parses a non-negative number with either decimal mark, or returns null.
 *
 * Text such as "42,000" is valid with both marks. Its separator groups digits in a distance, and in
 * money when it equals `groupingSeparator`. Otherwise it is the decimal mark.
 */
export function parseNumber(
  text: string,
  kind: NumberKind,
  groupingSeparator: string,
): number | null {
  const latinText = convertArabicNumerals(text);
  const dotValue = parseNumberWithMark(latinText, '.');
  const commaValue = parseNumberWithMark(latinText, ',');
  if (dotValue === null || commaValue === null) return dotValue ?? commaValue;

  const isGrouped = kind === 'distance' || (kind === 'money' && text.includes(groupingSeparator));
  return isGrouped ? Math.max(dotValue, commaValue) : Math.min(dotValue, commaValue);
}
