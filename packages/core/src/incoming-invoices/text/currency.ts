import { isCurrency } from '../../money/currency';
import type { Cell } from './cells';
import { hasUsAddress } from './date-order';
import { agreed, phrases } from './labels';

const MARK =
  /(?:(?<!\p{L})[A-Z]{1,3})?\p{Sc}|(?<!\p{L})(?:[A-Z]{3}|[Ee]uros?|EUROS?|[Ee]ur|usd|F?CFA|DHS?|[Dd]hs?|(?:Rs|S?Fr|kr|Bs|Rp)\.?|zł|Kč)(?!\p{L})/gu;

/** The signs that stand for one currency only. */
const SIGNS: Partial<Record<string, string>> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  US$: 'USD',
  A$: 'AUD',
  AU$: 'AUD',
  CA$: 'CAD',
  NZ$: 'NZD',
  HK$: 'HKD',
  MX$: 'MXN',
  R$: 'BRL',
  ZŁ: 'PLN',
  KČ: 'CZK',
};
const DOLLAR_CODE = /\b(?:USD|CAD|AUD|NZD|SGD|HKD|MXN|ARS|CLP|COP)\b/g;
const OTHER_DOLLAR = phrases('canada, australia, new zealand, singapore, hong kong, mexico, gst, hst, abn, iva');

function codeOf(mark: string): string | undefined {
  const written = mark.toUpperCase();
  return isCurrency(written) ? written : SIGNS[written];
}

export function currencyMarksIn(text: string): { mark: string; start: number }[] {
  return Array.from(text.matchAll(MARK), ({ 0: mark, index }) => ({ mark, start: index })).filter(
    ({ mark }) => !/^(?!CFA|DHS)[A-Z]{3}$/.test(mark) || isCurrency(mark),
  );
}

/** `$` and `USD` can be the same currency, and `$` and `€` cannot. */
export function areOneCurrency(a: string, b: string): boolean {
  const [first, second] = [codeOf(a), codeOf(b)];
  if (first && second) return first === second;
  const code = first ?? second;
  return !code || ![a, b].includes('$') || code.match(DOLLAR_CODE) !== null;
}

/** The currency beside the total, or else the only one on the invoice. */
export function currencyOf(cells: readonly Cell[], totalMark: string | undefined): string | null {
  // Codes such as ALL, CUP and TOP are words too, so away from the total only the common ones count.
  const isClear = (mark: string) => /\p{Sc}|^(?:eur|usd|gbp|chf)/iu.test(mark);
  const marks = totalMark
    ? [totalMark]
    : cells.flatMap(({ text }) => currencyMarksIn(text).map(({ mark }) => mark)).filter(isClear);
  const dollars = cells.flatMap(({ text }) => text.match(DOLLAR_CODE) ?? []);
  const isAmerican =
    dollars.length === 0 && hasUsAddress(cells) && !cells.some(({ folded }) => OTHER_DOLLAR.test(folded));
  const dollar = isAmerican ? 'USD' : agreed(dollars);
  return agreed(marks.map((mark) => (mark === '$' ? dollar : (codeOf(mark) ?? null))));
}
