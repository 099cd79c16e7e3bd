import type { Amount, Day, Decimal, Month, Period } from '@countersign/core';
import { useMe } from '../session/me';
import { formatDecimal, formatMoney, NOTHING } from '../ui/format';

const dates = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
const longDays = dates({ dateStyle: 'long' });
const months = dates({ month: 'short', year: 'numeric' });
const lists = new Intl.ListFormat('en-GB');

export const formatMonth = (month: Month) => months.format(Date.parse(month));

/** A period that is still running is named up to today. */
export const formatPeriod = ({ from, to }: Period, today: Day) =>
  longDays.formatRange(Date.parse(from), Date.parse(from <= today && today < to ? today : to));

export const formatTenths = (value: number) => value.toLocaleString(undefined, { minimumFractionDigits: 1 });

export const formatShare = (share: number) => share.toLocaleString(undefined, { style: 'percent' });

export const formatList = (words: string[]) => lists.format(words);

const MOST_NAMED = 5;

/** "A, B, C, D, E and 495 more". */
export function formatFirstFew(words: string[]): string {
  const more = words.length - MOST_NAMED;
  return formatList(more > 1 ? [...words.slice(0, MOST_NAMED), `${formatDecimal(more)} more`] : words);
}

export const formatAmounts = (amounts: Amount[]) => formatList(amounts.map(formatMoney));

/** Amounts in the company's currency: exact in tables, whole in headlines, and short above a chart's columns. */
export function useMoney() {
  const { currency } = useMe().company;
  const rounded = (options: Intl.NumberFormatOptions) => (amount: Decimal | number) =>
    Number(amount).toLocaleString(undefined, { style: 'currency', currency, minimumFractionDigits: 0, ...options });
  return {
    exact: (amount: Decimal | null) => (amount === null ? NOTHING : formatMoney({ amount, currency })),
    whole: rounded({ maximumFractionDigits: 0 }),
    short: rounded({ notation: 'compact', maximumSignificantDigits: 3 }),
  };
}
