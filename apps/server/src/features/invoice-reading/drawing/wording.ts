import { isCurrency, shortened, type Decimal, type ReadInvoice } from '@countersign/core';
import type { Translator } from '../../../platform/messages';
import { quiet, type Passage } from '../../documents/typesetting/content';

// A file may hold any amount of text, and typesetting is slow.
export const MOST_LISTED = 30;
const LONGEST_TEXT = 3000;

/** The usual codes of UN/ECE Recommendations 20 and 21. */
const UNITS = [
  ...(['C62', 'H87', 'EA', 'XPP', 'NAR', 'PR', 'SET', 'LS', 'P1', 'XBX', 'XCT', 'XPK', 'XPX', 'XBO', 'XRO'] as const),
  ...([
    'MIN',
    'HUR',
    'DAY',
    'WEE',
    'MON',
    'ANN',
    'GRM',
    'KGM',
    'TNE',
    'MTR',
    'KMT',
    'MTK',
    'MTQ',
    'LTR',
    'KWH',
  ] as const),
];

export function unitName(t: Translator, code: string | null): string | null {
  const known = UNITS.find((unit) => unit === code);
  return known ? t(`invoicePdf.unit.${known}`) : code;
}

export const excerpt = (text: string | null, longest = LONGEST_TEXT) => text && shortened(text, longest);

export const percentText = (t: Translator, rate: Decimal | null) => rate && t('invoicePdf.percent', { rate });

/** The currency may be one that is no longer in use. */
export function amountText(t: Translator, { currency }: ReadInvoice, amount: Decimal | null): string {
  if (amount === null) return '';
  if (currency && isCurrency(currency)) return t.money({ amount, currency });
  return [excerpt(currency, 10), t.number(amount)].filter(Boolean).join(' ');
}

export const leftOut = (t: Translator, { length }: unknown[]) =>
  length > MOST_LISTED && quiet(t('invoicePdf.more', { count: length - MOST_LISTED }));

export function listed<Item>(t: Translator, items: Item[], show: (item: Item) => Passage): Passage {
  return [items.slice(0, MOST_LISTED).map(show), leftOut(t, items)];
}
