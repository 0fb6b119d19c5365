/**
 * Matches text that a spreadsheet would evaluate, which the export prefixes with an apostrophe.
 * Text that already has such apostrophes gets one more, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
