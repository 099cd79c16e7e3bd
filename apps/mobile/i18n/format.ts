import {
  currencyDigits,
  DAY,
  dayAndTimeIn,
  formatAmount,
  formatNumber,
  HOUR,
  MINUTE,
  readPastedPrices,
  readTypedNumber,
  toAmount,
  toTypedNumber,
  type Amount,
  type Day,
  type Decimal,
  type Instant,
  type Money,
} from '@countersign/core';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { currentLocale } from './index';

type Moment = string | Instant;

const [{ languageTag, decimalSeparator }] = getLocales();
const separator = decimalSeparator === ',' ? ',' : '.';

export const showAmount = (amount: Amount) => formatAmount(amount, languageTag);
export const showMoney = (amount: Money) => showAmount(toAmount(amount));
export const showNumber = (value: Decimal) => formatNumber(value, languageTag);
export const showQuantity = (quantity: Decimal, unit: string) =>
  t('line.quantityWithUnit', { quantity: showNumber(quantity), unit }).trim();
export const showPercent = (share: number) => t('common.percent', { percent: String(Math.round(share * 100)) });

/** Keeps every digit and groups none, as fields and scores need. */
export const toTyped = (value: Decimal) => toTypedNumber(value, separator);

/** A unit price of 12.5 reads "12.50". Whole and finer prices stay as they are. */
export const toTypedPrice = (price: Decimal, currency: string) =>
  toTyped(price.replace(/\.\d+$/, (fraction) => fraction.padEnd(currencyDigits(currency) + 1, '0')));

/** What is not a number is passed on as it is, for the schema to refuse. */
export const fromTyped = (text: string) => readTypedNumber(text, separator) ?? text.trim();

export const fromPastedColumn = (text: string) => readPastedPrices(text, separator);

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit' },
} as const;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** By the device's clock. A kept format would stay in the zone that it was made in, so it is handed that time as UTC. */
function inStyle(style: keyof typeof DATE_STYLES, date: Date): string {
  const key = `${currentLocale()} ${style}`;
  const made =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(currentLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, made);
  return made.format(date.getTime() - date.getTimezoneOffset() * MINUTE);
}

export const showDay = (day: Day) => inStyle('dayWithYear', parseISO(day));
export const showShortDay = (day: Day) => showDate(parseISO(day).getTime());
export const showDate = (at: Moment) => inStyle(isThisYear(at) ? 'day' : 'dayWithYear', new Date(at));
export const showMoment = (at: Moment) => t('time.dateAndTime', { day: showDate(at), time: showTime(at) });

let companyTimeZone: string | undefined;

export function setCompanyTimeZone(timeZone: string | undefined): void {
  companyTimeZone = timeZone;
}

/** By the device's clock. Where the company's clock shows another time, it says its zone: "14:05 GMT+7". */
export function showTime(at: Moment): string {
  const sameClock =
    !companyTimeZone || dayAndTimeIn(companyTimeZone, new Date(at).getTime()) === format(at, 'yyyy-MM-dd HH:mm');
  const time = inStyle('time', new Date(at));
  return sameClock ? time : `${time} ${format(at, 'O')}`;
}

/** For a sentence that has one form for today, and another for an earlier day. */
export const dayAndTime = (at: Moment) =>
  ({ form: isToday(at) ? 'today' : 'earlier', day: showDate(at), time: showTime(at) }) as const;

export const isJustNow = (at: Moment) => Date.now() - new Date(at).getTime() < MINUTE;

const TIME_UNITS = [
  ['years', 365 * DAY],
  ['months', 30 * DAY],
  ['days', DAY],
  ['hours', HOUR],
] as const;

/** The time since then in its largest whole unit: 50 hours is 2 days. */
function elapsedSince(at: Moment) {
  const elapsed = Date.now() - new Date(at).getTime();
  const [unit, length] = TIME_UNITS.find(([, size]) => elapsed >= size) ?? (['minutes', MINUTE] as const);
  const count = Math.floor(elapsed / length);
  return unit === 'months' && count === 12 ? ({ unit: 'years', count: 1 } as const) : { unit, count };
}

export function showDuration(since: Moment): string {
  const { unit, count } = elapsedSince(since);
  return isJustNow(since) ? t('time.underMinute') : t(`time.duration.${unit}`, { count });
}

export function showAge(at: Moment): string {
  const { unit, count } = elapsedSince(at);
  return isJustNow(at) ? t('time.justNow') : t(`time.ago.${unit}`, { count });
}

export function showSize(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000
    ? t('files.kilobytes', { size: String(kilobytes) })
    : t('files.megabytes', { size: showNumber((kilobytes / 1024).toFixed(1)) });
}

export const firstName = (name: string) => name.split(' ')[0] ?? name;

/** Joins the parts that there are: "You · 4 hours ago". */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** "Supplier: Birch". */
export const labelled = (label: string, value: string): string => t('common.labelled', { label, value });

/** Adds the full stop to a title or an error that is followed by more text. */
export const asSentence = (text: string): string => (text.endsWith('.') ? text : t('common.sentence', { text }));
