import type { Amount, Day, Decimal, Month, Period } from '@countersign/core';
import { useMe } from '../session/me';
import { formatMoney, NOTHING } from '../ui/format';
import { t } from '../ui/messages';

const dates = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
const longDays = dates({ dateStyle: 'long' });
const months = dates({ month: 'short', year: 'numeric' });

export const formatMonth = (month: Month) => months.format(Date.parse(month));

/** A period that has not ended yet is shown as ending today. */
export const formatPeriod = ({ from, to }: Period, today: Day) =>
  longDays.formatRange(Date.parse(from), Date.parse(from <= today && today < to ? today : to));

export const formatTenths = (value: number) => value.toLocaleString(undefined, { minimumFractionDigits: 1 });

export const formatShare = (share: number) => share.toLocaleString(undefined, { style: 'percent' });

const MOST_NAMED = 5;

/** Shortens a long list, so that it reads "A, B, C, D, E and 495 more". */
export function firstFew(items: string[]): string[] {
  const count = items.length - MOST_NAMED;
  return count > 1 ? [...items.slice(0, MOST_NAMED), t('common.more', { count })] : items;
}

export const formatAmounts = (amounts: Amount[]) => t('common.andList', { items: amounts.map(formatMoney) });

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
