import { namesOfZone } from './renamed-zones';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and days compare as text. */
export type Day = string;

/** Milliseconds since 1970. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const lastDays = new Map<string, { format: Intl.DateTimeFormat; minute: number; day: Day }>();
const clockFormats = new Map<string, Intl.DateTimeFormat>();

const DAY_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
const CLOCK_FIELDS = { ...DAY_FIELDS, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

function joinParts(parts: Intl.DateTimeFormatPart[], types: string[], separator: string): string {
  return types.map((type) => parts.find((part) => part.type === type)?.value).join(separator);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/**
 * The server accepts only zones that it knows, but a phone may know the zone by its other name, or be too old to know it
 * at all. It then goes by its own zone, and the server still checks every date.
 */
function formatIn(timeZone: string, fields: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { ...fields, timeZone: namesOfZone(timeZone).find(isTimeZone) });
}

/** Asking `Intl` is slow, and no day starts within a minute, so the last answer serves for that long. */
export function dayIn(timeZone: string, instant: Instant): Day {
  const minute = Math.floor(instant / MINUTE);
  const last = lastDays.get(timeZone);
  if (last?.minute === minute) return last.day;
  const format = last?.format ?? formatIn(timeZone, DAY_FIELDS);
  const day = joinParts(format.formatToParts(instant), ['year', 'month', 'day'], '-');
  lastDays.set(timeZone, { format, minute, day });
  return day;
}

/** What a calendar and a clock show there, as `YYYY-MM-DD HH:mm`. */
export function dayAndTimeIn(timeZone: string, instant: Instant): string {
  const format = clockFormats.get(timeZone) ?? formatIn(timeZone, CLOCK_FIELDS);
  clockFormats.set(timeZone, format);
  const parts = format.formatToParts(instant);
  return `${joinParts(parts, ['year', 'month', 'day'], '-')} ${joinParts(parts, ['hour', 'minute'], ':')}`;
}

/**
 * A binary search, which also works on days when the clocks change. Every zone's offset is a multiple of 15 minutes.
 */
export function startOfDay(timeZone: string, day: Day): Instant {
  let start = Date.parse(day) + 16 * HOUR;
  for (let jump = 16 * HOUR; jump >= 15 * MINUTE; jump /= 2) if (dayIn(timeZone, start - jump) >= day) start -= jump;
  return start;
}

export function addDays(day: Day, days: number): Day {
  return toTimestamp(Date.parse(day) + days * DAY).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** A financial year is named after the calendar year in which it starts. */
export function financialYearOf(day: Day, startMonth: number): number {
  return Number(day.slice(5, 7)) < startMonth ? yearOf(day) - 1 : yearOf(day);
}

export function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** A date has words in it, so it follows the language. A device in that language keeps its region's order. */
export const localeForDates = (language: string, region: string) =>
  region.split('-')[0] === language.split('-')[0] ? region : language;

const longDayFormats: Record<string, Intl.DateTimeFormat> = {};

/** As mails and documents write it: 9 April 2027. */
export function formatDay(day: Day, locale = 'en-GB'): string {
  const format = (longDayFormats[locale] ??= new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' }));
  return format.format(new Date(day));
}
