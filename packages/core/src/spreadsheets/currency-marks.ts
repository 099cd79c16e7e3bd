import { CURRENCIES, isCurrency, isCurrencySign, SIGN } from '../money/currency';
import type { Cell, SheetRow } from './sheet';
import { cellText } from './text-cells';

const SIGN_AT_AN_END = new RegExp(`^-?(${SIGN})|(${SIGN})$`, 'iu');

/** The ISO code that stands before or after a number, as in `500 USD`. */
export function currencyIn(cell: Cell | undefined): string | undefined {
  const code = /^[a-z]{3}|[a-z]{3}$/i.exec(cellText(cell))?.[0].toUpperCase();
  return code && isCurrency(code) ? code : undefined;
}

/** The code or sign that is shown with a number. */
export function currencyMarkAt({ cells, currencies }: Omit<SheetRow, 'row'>, position: number): string | undefined {
  const cell = cells[position];
  if (typeof cell !== 'string') return currencies?.[position];
  if (/^[\d.,]*$/.test(cell)) return undefined;
  const [, before, after] = SIGN_AT_AN_END.exec(cellText(cell)) ?? [];
  return currencyIn(cell) ?? before ?? after;
}

/** Among words, `Ft` is the forint and `ft` is a length. */
export const isCurrencyMark = (word: string) => isCurrency(word) || (isCurrencySign(word) && word !== 'ft');

/** The code or sign in a heading: `Budget (USD)`, `price_usd` or `Price in €`. */
export function currencyNamedIn(heading: string): string | undefined {
  // Many codes are words too, such as “all” and “top”, so small letters count only where no word would stand.
  const small = /(?:_| [ie]n )([a-z]{3})$|\b(usd|eur|gbp|chf|jpy)\b/i.exec(heading) ?? [];
  const words = heading.match(/[\p{L}\p{Sc}]+/gu) ?? [];
  return [...words, (small[1] ?? small[2] ?? '').toUpperCase()].find(isCurrencyMark);
}

const signs = new Map<string, string[]>();

function signsOf(currency: string): string[] {
  const shownAs = (currencyDisplay: 'symbol' | 'narrowSymbol') =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, '')
      .toUpperCase();
  const isFranc = () => CURRENCIES.some(({ code, name }) => code === currency && name.includes('Franc'));
  const known = signs.get(currency) ?? [shownAs('symbol'), shownAs('narrowSymbol'), ...(isFranc() ? ['FR'] : [])];
  signs.set(currency, known);
  return known;
}

/** `$` can mean any dollar or peso, `US$` only one of them, and neither means the euro. */
export function canMean(mark: string, currency: string): boolean {
  const written = mark.normalize('NFKC').toUpperCase().replace(/\.$/, '');
  if (isCurrency(written)) return written === currency;
  return signsOf(currency).some(
    (sign) => written.endsWith(sign) && currency.startsWith(written.slice(0, -sign.length)),
  );
}

/** A Currency column may also spell the name out. */
export function namesCurrency(text: string, currency: string): boolean {
  const isItsName = () =>
    CURRENCIES.some(({ code, name }) => code === currency && text.toLowerCase().startsWith(name.toLowerCase()));
  return canMean(currencyNamedIn(text) ?? text, currency) || isItsName();
}
