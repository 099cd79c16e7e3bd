import Big from 'big.js';
import * as z from 'zod';
import type { Day } from '../../calendar';
import { currencyDigits, isCurrency } from '../../money/currency';
import type { Decimal } from '../../money/money';
import { shortened } from '../../shortened';

const LONGEST_NAME = 500;
const XML_DECIMAL = /^[+-]?(\d{1,40}(\.\d{0,60})?|\.\d{1,60})$/;
/** UBL writes `2031-03-10`, perhaps with a time zone, and CII `20310310`, perhaps with a time. */
const XML_DATE = /^(\d{4})-?(\d\d)-?(\d\d)/;
/** UBL cannot name the seller's order without the buyer's, so sellers fill that in. */
const FILLER = /^(n\/?a|n\.a\.|-+)$/i;

const IsoDate = z.iso.date();

/** A name or an identifier, on one line. It loses the invisible marks that could reverse a sentence around it. */
export const nameOf = (text = '') =>
  shortened(text.replace(/\p{Bidi_Control}/gu, '').replace(/\s+/g, ' '), LONGEST_NAME) || null;

export const referenceOf = (text = '') => (FILLER.test(text) ? null : nameOf(text));

/** Free text keeps its line breaks, but not the file's indentation. */
export function proseOf(...texts: (string | undefined)[]): string | null {
  const lines = texts.flatMap((text) => text?.split('\n') ?? []).map((line) => line.trim());
  return lines.filter(Boolean).join('\n') || null;
}

export const numberOf = (text = '') => (XML_DECIMAL.test(text) ? new Big(text.replace('+', '')) : null);

export const decimalOf = (text: string | undefined) => numberOf(text)?.toFixed() ?? null;

export function dayOf(text = ''): Day | null {
  return IsoDate.safeParse(XML_DATE.exec(text)?.slice(1).join('-')).data ?? null;
}

export const distinctBy = <Item>(items: Item[], keyOf: (item: Item) => string) => {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
};

/** Writes one document's figures. Nothing is rounded: an amount has its currency's decimals, or more if it states more. */
export function figuresIn(currency: string | null, sign: 1 | -1) {
  const digits = currency && isCurrency(currency) ? currencyDigits(currency) : 2;
  const price = (value: Big | null | undefined): Decimal | null =>
    value?.toFixed(value.round(digits).eq(value) ? digits : undefined) ?? null;
  return {
    price,
    amount: (text: string | undefined) => price(numberOf(text)?.times(sign)),
    deduction: (text: string | undefined) => price(numberOf(text)?.times(-sign)),
    quantity: (text: string | undefined) => numberOf(text)?.times(sign).toFixed() ?? null,
  };
}
export type Figures = ReturnType<typeof figuresIn>;
