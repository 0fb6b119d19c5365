import { normalizeWords } from './cellText';

const YES_PATTERN =
  /^(1|y|yes|t|true|x|✓|✔|✅|j|ja|wahr|waar|s|si|sim|verdadero|verdadeiro|vero|o|oui|vrai|tak|ano|da|igen|evet|kylla|да|так|是|はい)$/;
const NO_PATTERN =
  /^(0|n|no|false|nein|falsch|nee|onwaar|nej|nei|nao|falso|non|faux|nie|ne|nu|nem|hayir|ei|tidak|нет|ні|否|いいえ)$/;
const FULL_PATTERN = /^(f$|full|filled|voll|plein|pieno|lleno|cheio)/;
const PARTIAL_PATTERN = /^(p$|par[tcz]|teil|half|not ?full)/;

/** Returns null when `text` is not a known word for yes or no. */
export function parseFlag(text: string): boolean | null {
  if (/^[01]([.,]0+(e\+0+)?)?$/i.test(text)) return text.startsWith('1');
  const word = normalizeWords(text);
  if (YES_PATTERN.test(word)) return true;
  return NO_PATTERN.test(word) ? false : null;
}

/** Like `parseFlag`, and also reads words for "full" and "partial". */
export function parseFullTankFlag(text: string): boolean | null {
  const word = normalizeWords(text);
  if (FULL_PATTERN.test(word)) return true;
  return PARTIAL_PATTERN.test(word) ? false : parseFlag(text);
}

/** A blank cell means full. An unknown word means partial, which cannot give a wrong economy. */
export function isFullTank(text: string): boolean {
  return text === '' || parseFullTankFlag(text) === true;
}

/** Reads a column in which any mark other than a "no" sets the flag. */
export function isMarked(text: string): boolean {
  return normalizeWords(text) !== '' && parseFlag(text) !== false;
}
