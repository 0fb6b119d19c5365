import { normalizeText } from '@/src/lib/normalizeText';

const ASCII_PATTERN = /^[ -~]*$/;

/** Returns lower-case words without accents or punctuation. All keyword patterns match this form. */
export function normalizeWords(text: string): string {
  // `normalize` is a native call on Hermes, so ASCII text bypasses it.
  const plainText = ASCII_PATTERN.test(text)
    ? text.toLowerCase()
    : normalizeText(text).normalize('NFKC');
  return plainText.replace(/[\s_\-.,:;()[\]?!"'*]+/g, ' ').trim();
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
