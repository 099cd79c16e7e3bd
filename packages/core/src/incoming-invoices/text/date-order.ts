import { daysBetween } from '../../calendar';
import { daysIn, type DateOrder } from '../../schemas/written-days';
import { rowTexts, type Cell } from './cells';
import { agreed, phrases } from './labels';

const ORDERS: DateOrder[] = ['day-first', 'month-first'];
const USUAL_TERMS = [7, 10, 14, 15, 20, 21, 30, 45, 60, 90];

const NOT_ENGLISH = phrases(
  'rechnung[a-z]*, datum, facture, montant, quantite, tva, factura, fecha, factuur[a-z]*, totaal',
);
const DAY_FIRST_COUNTRY = phrases(
  'eur, gbp, chf, aud, nzd, inr, rs, zar, aed, sgd, iban, sort code, abn, gstin, united kingdom, australia, india',
);
const STATES =
  'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]|california|florida|illinois|new york|texas|washington';
const US_ADDRESS = new RegExp(
  String.raw`[a-z],? (?:${STATES}),? \d{5}(?:-\d{4})?(?:$|,| us)|\bunited states\b|\busa\b`,
);

export const hasUsAddress = (cells: readonly Cell[]) => cells.some(({ folded }) => US_ADDRESS.test(folded));

interface WrittenDates {
  all: string[];
  issued?: string;
  due?: string;
}

/** Whether `05/04/2026` is in April or in May on this invoice, if anything on it says so. */
export function dateOrderOf(
  cells: readonly Cell[],
  { all, issued = '', due = '' }: WrittenDates,
): DateOrder | undefined {
  const text = rowTexts(cells, 'folded').join('\n');
  const dates = [...new Set(all)].filter((date) => daysIn(date).length > 0);
  const certain = dates.map((date) => agreed(daysIn(date)));
  const statedTerms = Array.from(text.matchAll(/\bnet ?(\d+)\b|\b(\d+) days/g), ([, net, days]) => Number(net ?? days));
  const termIn = (order: DateOrder) => daysBetween(daysIn(issued, order)[0] ?? '', daysIn(due, order)[0] ?? '');

  const signs: ((order: DateOrder) => boolean)[] = [
    (order) => dates.every((date) => daysIn(date, order).length > 0),
    (order) => order === 'day-first' && NOT_ENGLISH.test(text),
    (order) => daysIn(issued, order).some((day) => certain.includes(day)),
    (order) => statedTerms.includes(termIn(order)),
    (order) => termIn(order) >= 0,
    (order) => USUAL_TERMS.includes(termIn(order)),
    (order) => (order === 'month-first' ? hasUsAddress(cells) : /[€£₹]/.test(text) || DAY_FIRST_COUNTRY.test(text)),
  ];
  return signs.map((fits) => ORDERS.filter(fits)).find((orders) => orders.length === 1)?.[0];
}
