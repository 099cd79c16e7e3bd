import {
  formatAmount,
  formatNumber,
  type Amount,
  type Day,
  type Decimal,
  type DecimalSeparator,
} from '@countersign/core';

export const LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

export const DECIMAL_SEPARATOR: DecimalSeparator = formatNumber('1.5', LOCALE).includes(',') ? ',' : '.';

/** Shown in an empty cell. */
export const NOTHING = '–';

export const formatMoney = (amount: Amount) => formatAmount(amount, LOCALE);

export const formatDecimal = (value: Decimal | number) => formatNumber(String(value), LOCALE);

/** Groups thousands only if there are decimals. Otherwise deleting a digit would turn 25,000 into 25,00, which is 25. */
export function formatForTyping(value: Decimal): string {
  const [, whole, fraction = ''] = /^(-?\d+)\.(\d+)$/.exec(value) ?? [];
  return whole ? formatDecimal(whole) + DECIMAL_SEPARATOR + fraction : value;
}

export const formatCount = (count: number, one: string, many = `${one}s`) =>
  `${formatDecimal(count)} ${count === 1 ? one : many}`;

const days = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });

export const formatDay = (day: Day) => days.format(Date.parse(day));

export const formatDays = (first: Day, last: Day) => days.formatRange(Date.parse(first), Date.parse(last));

/** Give it the company's time zone, so that everyone reads the same time. A reader elsewhere is told the zone. */
export function formatMoment(timestamp: string, timeZone: string): string {
  const moment = new Date(timestamp);
  const style = { dateStyle: 'medium', timeStyle: 'short' } as const;
  const atCompany = moment.toLocaleString(LOCALE, { ...style, timeZone });
  if (atCompany === moment.toLocaleString(LOCALE, style)) return atCompany;

  const parts = new Intl.DateTimeFormat(LOCALE, { timeZone, timeZoneName: 'short' }).formatToParts(moment);
  return `${atCompany} ${parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone}`;
}
