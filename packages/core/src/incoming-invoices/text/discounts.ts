import { addDays, type Day } from '../../calendar';
import { daysIn } from '../../schemas/written-days';
import type { ReadInvoice } from '../read-invoice';
import { rowTexts, type Cell } from './cells';
import { datesIn } from './find-dates';
import { agreed, phrases } from './labels';

export const DISCOUNT = phrases(
  '(early|prompt).payment discount, (cash|settlement) discount, discount (if paid|for payment), skonto, escompte, pronto pago, betalingskorting, korting bij betaling',
);
/** `2/10 net 30` is 2% within 10 days. */
const SHORT_TERMS = /(?<![\d/.])(\d(?:\.\d+)?)(?:%? ?\/ ?|% )(\d\d?),? (?:net|n\/) ?\d/;

function discountIn(clause: string, issuedOn: Day | null): { percent: number; until: Day | null } {
  const numbers = (pattern: RegExp) =>
    Array.from(clause.matchAll(pattern), ([, number = '']) => Number(number.replace(',', '.')));
  const percent = agreed(numbers(/(?<![\d.,])(\d\d?(?:[.,]\d{1,3})?) ?%/g)) ?? 0;
  const dates = datesIn(clause)
    .flatMap(({ text }) => daysIn(text))
    .filter((day) => !issuedOn || (day >= issuedOn && day <= addDays(issuedOn, 60)));
  const days = agreed(numbers(/\b(\d\d?) (?:days|tagen?|jours|dias|dagen)\b/g));
  return { percent, until: dates.length === 0 && issuedOn && days ? addDays(issuedOn, days) : agreed(dates) };
}

/** Only those whose clause has one percentage and one deadline. */
export function discountsOf(cells: readonly Cell[], issuedOn: Day | null): ReadInvoice['discounts'] {
  const found = rowTexts(cells, 'folded').flatMap((row) => {
    const [, percent, days] = SHORT_TERMS.exec(row) ?? [];
    if (percent && issuedOn) return { percent: Number(percent), until: addDays(issuedOn, Number(days)) };
    const clauses = row.split(/[,;] (?!\d{4})| (?:or|oder|ou|o) /).filter((clause) => DISCOUNT.test(clause));
    return clauses.map((clause) => discountIn(clause, issuedOn));
  });
  const deadlines = new Map(
    found
      .filter(({ percent, until }) => until && percent > 0 && percent <= 10)
      .map(({ percent, until }) => [percent, until]),
  );
  return [...deadlines]
    .sort(([a], [b]) => b - a)
    .map(([percent, until]) => ({ percent: String(percent), until, base: null }));
}
