import {
  checkLoosening,
  HOUR,
  invalid,
  rateLoosening,
  startOfDay,
  toTimestamp,
  type CheckResult,
  type Day,
  type Decimal,
  type ExchangeRate,
  type Loosening,
} from '@countersign/core';
import type { Audited } from '../../company/audit-log';
import type { Row } from '../../platform/database/tables';
import { enforce, found } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { rateWaitingAmounts } from '../figures/missing-rates';
import { addFormerRate, clearFormerRates, loadFormerRates } from './former-rates';

/** `date` is the day that a file gives for the rate. */
type DatedRate = Pick<ExchangeRate, 'currency' | 'rate'> & { date?: Day };

/** A rate that is removed becomes null. */
function auditedRate(currency: string, from: Decimal | undefined, to: Decimal | null): Audited {
  const before = from === undefined ? null : { rate: from };
  return { subject: 'exchange_rate', subjectId: currency, subjectName: currency, before, after: { rate: to } };
}

function checkForeign(currency: string, company: { currency: string }): CheckResult {
  return currency === company.currency ? invalid('currency', msg('companyEdit.ownCurrency', { currency })) : undefined;
}

async function saveRate(
  { services: { db }, company, audit, loosenedControls }: Administration,
  { before, after: { currency, rate, date } }: Edit<DatedRate>,
  loosening: Loosening | undefined,
): Promise<void> {
  // The date says only how old the rate is. Moves are judged by when they were saved, which no file can change.
  const quotedAt = date && date < company.today ? startOfDay(company.timeZone, date) + 12 * HOUR : company.now;
  const confirmedAt = before?.rate === rate ? (company.ratesUpdatedAt[currency] ?? 0) : 0;
  const row = { currency, rate, updatedAt: Math.min(Math.max(quotedAt, confirmedAt), company.now) };
  await db.query
    .insertInto('exchangeRates')
    .values(row)
    .onConflict((conflict) => conflict.column('currency').doUpdateSet(row))
    .execute();
  if (loosening) {
    loosenedControls.push(loosening.announcement);
    // Otherwise every small move for a month after a devaluation would count as a large one.
    await clearFormerRates(db, currency);
  } else if (before && before.rate !== rate) await addFormerRate(db, currency, before.rate, company.now);
  await rateWaitingAmounts(db, currency, rate);
  await audit(auditedRate(currency, before?.rate, rate));
}

export const rateEditor: OpenListEditor<DatedRate, DatedRate> = ({ services: { db }, actor, company }) => {
  const currentRates = new Map(Object.entries(company.rates).map(([currency, rate]) => [currency, { currency, rate }]));
  const loosenings = new Map<string, Loosening | undefined>();
  let history: Row<'formerRates'>[] = [];

  return {
    async load(inputs) {
      history = await loadFormerRates(
        db,
        inputs.map(({ currency }) => currency),
      );
    },
    find: ({ currency }) => currentRates.get(currency) ?? null,
    propose(before, after) {
      const { currency, rate } = after;
      const formerRates = history.filter((former) => former.currency === currency);
      const loosening = rateLoosening({ currency, from: before?.rate, to: rate, formerRates }, company);
      const refusal = checkForeign(currency, company) ?? checkLoosening(actor, loosening, company);
      if (refusal) return refusal;
      currentRates.set(currency, after);
      loosenings.set(currency, loosening);
      return { ok: true, before, after };
    },
    renew: (before, { date }) => ({ ok: true, before, after: { ...before, date } }),
    async save(administration, edits) {
      for (const edit of edits) await saveRate(administration, edit, loosenings.get(edit.after.currency));
    },
  };
};

export async function setRate(administration: Administration, currency: string, rate: Decimal): Promise<ExchangeRate> {
  const { rates, now } = administration.company;
  const former = rates[currency];
  await saveOne(administration, rateEditor, former ? { currency, rate: former } : null, { currency, rate });
  return { currency, rate, updatedAt: toTimestamp(now) };
}

/** Any administrator may do this, since no limit covers an amount without a rate. Approved purchases keep their rate. */
export async function removeRate(
  { services: { db }, company, audit }: Administration,
  currency: string,
): Promise<void> {
  enforce(checkForeign(currency, company));
  const rate = found(company.rates[currency]);
  await db.query.deleteFrom('exchangeRates').where('currency', '=', currency).execute();
  await clearFormerRates(db, currency);
  await audit(auditedRate(currency, rate, null));
}
