import { msg, type Message } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import * as field from '../schemas/fields';
import { fold } from '../text-matching';
import type { ImportChoices, OfferedChoice } from './choices';
import type { Cell } from './sheet';
import { cellText } from './text-cells';

type DateOrder = NonNullable<ImportChoices['dateOrder']>;

/** How each month's name begins in English, German, French and Spanish. */
const MONTHS = 'jan|ene feb|fev mar|mrz apr|avr|abr may|mai jun|juin jul|juil aug|aou|ago sep oct|okt nov dec|dez|dic'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));
const YEAR = String.raw`(?<year>\d{4}|\d\d)\b`;

/** Each spelling, and the order that it stands for where there are two. */
const SPELLINGS: [pattern: string, order?: DateOrder][] = [
  [String.raw`\b(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)`],
  [String.raw`^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$`],
  [String.raw`\b(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?${YEAR}`],
  [String.raw`\b(?<day>\d\d?)(st|nd|rd|th|\.)?[ /-]?(?<month>[a-z]{3,9})[.,]?[ /-]?${YEAR}`],
  [String.raw`\b(?<month>[a-z]{3,9})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})\b`],
  [String.raw`\b(?<day>\d\d?)[/-](?<month>\d\d?)[/-]${YEAR}`, 'day-first'],
  [String.raw`\b(?<month>\d\d?)[/-](?<day>\d\d?)[/-]${YEAR}`, 'month-first'],
];
const PATTERNS = SPELLINGS.map(([pattern, order]) => ({ pattern: new RegExp(pattern), order }));

const RealDay = field.day();

/** Every day that a text could mean: none, one or, like `01/02/2027` where the order is not known, two. */
export function daysIn(text: string, wanted?: DateOrder): Day[] {
  // A spreadsheet's count of days, from a cell that has lost its format.
  if (/^[3-6]\d{4}$/.test(text)) return [addDays('1899-12-30', Number(text))];
  const plain = fold(text.slice(0, 300)).replaceAll(' de ', ' ');
  const days = PATTERNS.flatMap(({ pattern, order }) => {
    const { year, month = '', day = '' } = pattern.exec(plain)?.groups ?? {};
    if (!year || (order && wanted && order !== wanted)) return [];
    const monthNumber = Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1;
    const written = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
    return RealDay.safeParse(written).data ?? [];
  });
  return [...new Set(days)];
}

const ORDERS: { value: DateOrder; label: Message }[] = [
  { value: 'day-first', label: msg('sheetChoice.dayFirst') },
  { value: 'month-first', label: msg('sheetChoice.monthFirst') },
];

/** The latest date that a file may have. It can be tomorrow already in the time zone where the file was made. */
export const latestDay = (today: Day) => addDays(today, 1);

/** Reads a column of days that have passed. Their order is the one chosen, or else the only one that fits them all. */
export function pastDays(column: readonly Cell[], today: Day, chosen?: DateOrder) {
  const slashed = [...new Set(column.map((cell) => cellText(cell)))].filter((text) =>
    /\b\d\d?[/-]\d\d?[/-]\d/.test(text),
  );
  const latest = latestDay(today);
  const fitting = ORDERS.filter(({ value }) =>
    slashed.every((text) => daysIn(text, value).some((day) => day <= latest)),
  );
  const shown = fitting.length === 1 ? fitting[0]?.value : undefined;
  const isOpen = !shown && slashed.some((text) => daysIn(text).length > 1);
  const openChoice: OfferedChoice<Message> | undefined = isOpen
    ? { name: 'dateOrder', options: ORDERS, value: chosen ?? null }
    : undefined;
  const days = new Map([...new Set(column)].map((cell) => [cell, daysIn(cellText(cell), chosen ?? shown)]));
  return { openChoice, daysOf: (cell: Cell = '') => days.get(cell) ?? [] };
}
