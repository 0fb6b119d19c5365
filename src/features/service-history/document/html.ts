/** Trusted markup, which `html` inserts without escaping. */
export type Html = { markup: string };

/** `false` and `null` insert nothing. */
type HtmlValue = string | number | Html | false | null | HtmlValue[];

function convertToMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(convertToMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + convertToMarkup(values[index] ?? null));
  return { markup: parts.join('') };
}
