import type { Day } from '../calendar';
import { fold } from '../text-matching';
import * as field from './fields';

export type DateOrder = 'day-first' | 'month-first';

/** How each month's name begins in English, German, French, Spanish and Dutch. */
const MONTH_STARTS =
  'jan|ene feb|fev mar|mrz|maa|mrt apr|avr|abr may|mai|mei jun|juin jul|juil aug|aou|ago sep oct|okt nov dec|dez|dic'.split(
    ' ',
  );
const MONTHS = MONTH_STARTS.map((names) => new RegExp(`^(${names})`));

/** A pattern for a month's name in folded text. */
export const MONTH_NAME = `(?:${MONTH_STARTS.join('|')})[a-z]{0,7}`;

const YEAR = String.raw`(?<year>\d{4}|\d\d)\b`;

/** Each spelling, and the order that it stands for where there are two. */
const SPELLINGS: [pattern: string, order?: DateOrder][] = [
  [String.raw`\b(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)`],
  [String.raw`^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$`],
  [String.raw`\b(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?${YEAR}`],
  [String.raw`\b(?<day>\d\d?)( ?(st|nd|rd|th|er)|\.)?[ /-]?(?<month>[a-z]{3,10})[.,]{0,2}[ /-]?${YEAR}`],
  [String.raw`\b(?<month>[a-z]{3,10})\.? (?<day>\d\d?)( ?(st|nd|rd|th))?( ?, ?| )(?<year>\d{4})\b`],
  [String.raw`\b(?<day>\d\d?)[/-](?<month>\d\d?)[/-]${YEAR}`, 'day-first'],
  [String.raw`\b(?<month>\d\d?)[/-](?<day>\d\d?)[/-]${YEAR}`, 'month-first'],
];
const PATTERNS = SPELLINGS.map(([pattern, order]) => ({ pattern: new RegExp(pattern), order }));

const RealDay = field.day();

/** Every day that a text could mean: none, one or, like `01/02/2027` where the order is not known, two. */
export function daysIn(text: string, wanted?: DateOrder): Day[] {
  const plain = fold(text.slice(0, 300)).replace(/ (del?|of) /g, ' ');
  const days = PATTERNS.flatMap(({ pattern, order }) => {
    const { year, month = '', day = '' } = pattern.exec(plain)?.groups ?? {};
    if (!year || (order && wanted && order !== wanted)) return [];
    const monthNumber = Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1;
    const written = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
    return RealDay.safeParse(written).data ?? [];
  });
  return [...new Set(days)];
}
