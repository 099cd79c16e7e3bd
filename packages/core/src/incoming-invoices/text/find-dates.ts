import { MONTH_NAME } from '../../schemas/written-days';
import type { Cell } from './cells';

const YEAR = String.raw`(?:(?:19|20)\d\d|\d\d)`;
const DAY = String.raw`[0-3]?\d(?: ?(?:st|nd|rd|th|er))?`;
const WEEKDAY = String.raw`(?:[a-z]{3,6}(?:day|tag|dag)|mittwoch|[a-z]{3,6}di|dimanche|lunes|martes|miercoles|jueves|viernes|sabado|domingo|mon|tue|wed|thu|fri|sat|sun),? `;
const SPELLINGS = [
  String.raw`(?:19|20)\d\d([-/.])(?:0?[1-9]|1[0-2])\1[0-3]?\d(?:t\d\d:[\d:]+)?`,
  String.raw`[0-3]?\d ?([-/.]) ?[0-3]?\d ?\2 ?${YEAR}`,
  String.raw`${DAY}\.?(?: de | of |[ /-])?${MONTH_NAME}[.,]{0,2}(?: del? |[ /-])?${YEAR}`,
  String.raw`${MONTH_NAME}\.? ${DAY}(?: ?, ?| )\d{4}`,
];
const DATE = new RegExp(
  String.raw`(?<![a-z\d/]|[a-z\d]-|\d\.)(?:${WEEKDAY})?(?:${SPELLINGS.join('|')})(?![a-z\d]|[-/.,]\d)`,
  'g',
);

export const datesIn = (folded: string) =>
  Array.from(folded.matchAll(DATE), ({ 0: text, index }) => ({ text, start: index }));

/** A cell's folded text with its dates blanked out, so that their figures are not taken for anything else. */
export const withoutDates = ({ folded }: Cell) => folded.replace(DATE, (date) => '~'.repeat(date.length));
