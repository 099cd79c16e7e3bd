import {
  formatAmount,
  formatNumber,
  localeForDates,
  type Amount,
  type Day,
  type Decimal,
  type DecimalSeparator,
  type Month,
  type Period,
} from '@countersign/core';
import { LOCALE, t } from '../services/language';

export const DECIMAL_SEPARATOR: DecimalSeparator = formatNumber('1.5', LOCALE).includes(',') ? ',' : '.';

/** Shown in an empty cell. */
export const EMPTY_CELL = '–';

export const formatMoney = (amount: Amount) => formatAmount(amount, LOCALE);

export const formatDecimal = (value: Decimal | number) => formatNumber(String(value), LOCALE);

/** Groups thousands only if there are decimals. Otherwise deleting a digit turns 25,000 into 25,00, which is 25. */
export function formatForTyping(value: Decimal): string {
  const [, whole, fraction = ''] = /^(-?\d+)\.(\d+)$/.exec(value) ?? [];
  return whole ? formatDecimal(whole) + DECIMAL_SEPARATOR + fraction : value;
}

const dateLocale = () => localeForDates(t.locale, LOCALE);

/** A format is slow to make, so it is kept until the language changes. */
function dateFormat(options: Intl.DateTimeFormatOptions) {
  const made: Record<string, Intl.DateTimeFormat> = {};
  return () => (made[t.locale] ??= new Intl.DateTimeFormat(dateLocale(), { ...options, timeZone: 'UTC' }));
}

const days = dateFormat({ dateStyle: 'medium' });

export const formatDay = (day: Day) => days().format(Date.parse(day));

export const formatDays = (first: Day, last: Day) => days().formatRange(Date.parse(first), Date.parse(last));

/** Give it the company's time zone, so that everyone reads the same time. A reader elsewhere is told the zone. */
export function formatDateTime(timestamp: string, timeZone: string): string {
  const locale = dateLocale();
  const moment = new Date(timestamp);
  const style = { dateStyle: 'medium', timeStyle: 'short' } as const;
  const atCompany = moment.toLocaleString(locale, { ...style, timeZone });
  if (atCompany === moment.toLocaleString(locale, style)) return atCompany;

  const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }).formatToParts(moment);
  return `${atCompany} ${parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone}`;
}

const longDays = dateFormat({ dateStyle: 'long' });
const months = dateFormat({ month: 'short', year: 'numeric' });

export const formatMonth = (month: Month) => months().format(Date.parse(month));

/** A period that has not ended yet is shown as ending today. */
export const formatPeriod = ({ from, to }: Period, today: Day) =>
  longDays().formatRange(Date.parse(from), Date.parse(from <= today && today < to ? today : to));

export const formatTenths = (value: number) => value.toLocaleString(undefined, { minimumFractionDigits: 1 });

export const formatShare = (share: number) => share.toLocaleString(undefined, { style: 'percent' });
