export const SHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

// Apostrophes that already stand in front count too, so that the guard can always be taken off again.
const FORMULA = /^'*[=+\-@＝＋－＠\t\r\n\0]/;

/** A spreadsheet runs a CSV cell that begins like a formula, unless an apostrophe comes first. */
export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
