export const SHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

// Also matches text that already starts with apostrophes, like `'=1`, so that removing one always restores the text.
const FORMULA = /^'*[=+\-@＝＋－＠\t\r\n\0]/;

/** A spreadsheet runs a CSV cell that begins like a formula, unless an apostrophe comes first. */
export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
