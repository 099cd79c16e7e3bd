import { addDays, type Day } from '../../calendar';
import type { StatedInvoice, StatedTerms } from './stated-invoice';
import { dayOf, numberOf, proseOf, type Figures } from './values';

/** XRechnung's way to state a discount inside the terms' text. */
const CODED_DISCOUNT = /#SKONTO#TAGE=(\d+)#PROZENT=([\d.]+)#(?:BASISBETRAG=(-?[\d.]+)#)?/g;

const DAYS_IN_UNIT = new Map([
  ['DAY', 1],
  ['WEE', 7],
]);

function codedDiscounts({ text = '' }: StatedTerms): StatedTerms[] {
  return Array.from(text.matchAll(CODED_DISCOUNT), ([, discountPeriod, discountPercent, discountBase]) => ({
    discountPeriod,
    discountPercent,
    discountBase,
  }));
}

function lastDayOf(terms: StatedTerms, issuedOn: string | undefined): Day | null {
  const { discountPeriod, discountPeriodUnit = 'DAY', discountFrom, discountUntil, dueDate } = terms;
  if (!discountPeriod) return dayOf(discountUntil ?? discountFrom ?? dueDate);
  const from = dayOf(discountFrom ?? issuedOn);
  const days = Number(discountPeriod) * (DAYS_IN_UNIT.get(discountPeriodUnit) ?? NaN);
  return from && days >= 0 && days < 1000 ? dayOf(addDays(from, days)) : null;
}

export function paymentTermsOf({ terms, issuedOn, dueDate }: StatedInvoice, figures: Figures) {
  const discounts = [...terms, ...terms.flatMap(codedDiscounts)].flatMap((each) => {
    const percent = numberOf(each.discountPercent);
    if (!percent?.gt(0) || percent.gte(100)) return [];
    return { percent: percent.toFixed(), until: lastDayOf(each, issuedOn), base: figures.amount(each.discountBase) };
  });
  // The date in terms that grant a discount may be only the discount's last day.
  const dated = terms.filter((each) => each.dueDate);
  const inFull = dated.find((each) => !numberOf(each.discountPercent)?.gt(0))?.dueDate;
  const latest = dated
    .flatMap((each) => each.dueDate ?? [])
    .sort()
    .at(-1);
  return {
    dueDate: dayOf(dueDate ?? inFull ?? latest),
    paymentTerms: proseOf(terms.map(({ text = '' }) => text.replace(CODED_DISCOUNT, '')).join('\n')),
    discounts: discounts.sort((a, b) => Number(b.percent) - Number(a.percent)),
  };
}
