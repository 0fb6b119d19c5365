import { normalizeText } from '@/src/lib/normalizeText';

const MAX_VALUE_COUNT = 5;
/** Longer text is a note, not the name of a station or a shop. */
const MAX_VALUE_LENGTH = 40;

/** Returns the distinct `values` that complete `typedText`. Takes oldest first, gives newest first. */
export function findRecentValues(values: readonly (string | null)[], typedText: string): string[] {
  const query = normalizeText(typedText.trim());
  const newestFirst = values.filter((value): value is string => Boolean(value)).reverse();
  return [...new Set(newestFirst)]
    .filter((value) => value.length <= MAX_VALUE_LENGTH && value !== typedText)
    .filter((value) => normalizeText(value).includes(query))
    .slice(0, MAX_VALUE_COUNT);
}
