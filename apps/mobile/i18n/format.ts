import {
  dayAndTimeIn,
  formatAmount,
  formatNumber,
  MINUTE,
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
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';

type Moment = string | Instant;

const [{ languageTag, decimalSeparator }] = getLocales();
const separator = decimalSeparator === ',' ? ',' : '.';

export const showAmount = (amount: Amount) => formatAmount(amount, languageTag);
export const showMoney = (amount: Money) => showAmount(toAmount(amount));
export const showNumber = (value: Decimal) => formatNumber(value, languageTag);
export const showQuantity = (quantity: Decimal, unit: string) => `${showNumber(quantity)} ${unit}`.trim();
export const showPercent = (share: number) => `${Math.round(share * 100)}%`;

/** Keeps every digit and groups none, as fields and scores need. */
export const toTyped = (value: Decimal) => toTypedNumber(value, separator);

/** What is not a number is passed on as it is, for the schema to refuse. */
export const fromTyped = (text: string) => readTypedNumber(text, separator) ?? text.trim();

export const showDay = (day: Day) => format(parseISO(day), 'd MMM yyyy');
export const showShortDay = (day: Day) => showDate(parseISO(day).getTime());
export const showDate = (at: Moment) => format(at, isThisYear(at) ? 'd MMM' : 'd MMM yyyy');
export const showMoment = (at: Moment) => `${showDate(at)}, ${showTime(at)}`;
export const showFileStamp = (at: Moment) => format(at, 'yyyy-MM-dd HH.mm.ss');

let companyTimeZone: string | undefined;

export function setCompanyTimeZone(timeZone: string | undefined): void {
  companyTimeZone = timeZone;
}

/** By the device's clock. Where the company's clock shows another time, it says its zone: "14:05 GMT+7". */
export function showTime(at: Moment): string {
  const sameClock =
    !companyTimeZone || dayAndTimeIn(companyTimeZone, new Date(at).getTime()) === format(at, 'yyyy-MM-dd HH:mm');
  return format(at, sameClock ? 'HH:mm' : 'HH:mm O');
}

export function showWhen(at: Moment): string {
  const time = showTime(at);
  return isToday(at) ? t('time.todayAt', { time }) : t('time.dayAt', { day: showDate(at), time });
}

export const isJustNow = (at: Moment) => Date.now() - new Date(at).getTime() < MINUTE;

export function showDuration(since: Moment): string {
  return isJustNow(since) ? t('time.underMinute') : formatDistanceToNowStrict(since, { roundingMethod: 'floor' });
}

export function showAge(at: Moment): string {
  return isJustNow(at) ? t('time.justNow') : t('time.ago', { duration: showDuration(at) });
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
