import {
  caseless,
  companyFigures,
  deliveredOn,
  deliveryDueOn,
  findSelectedOffer,
  isApproved,
  ownFigures,
  selectedOffer,
  tenthsOfDays,
  totalOf,
  type TimelineKind,
} from '@countersign/core';
import { insertInto, prepared, type Given } from '../platform/database/prepared';
import { changedColumns, only } from '../platform/database/rows';
import type { Row } from '../platform/database/tables';
import { storeBalances } from '../reports/stored-balances';
import type { Reaction, Saved } from '../requests/saved';
import { moveTotals } from './totals';

type Figures = Row<'figures'>;

const CHANGES_NO_FIGURE = new Set<TimelineKind>([
  'pre_approved',
  'offer_added',
  'offer_corrected',
  'offer_extended',
  'offer_shortlisted',
  'offer_unshortlisted',
  'offer_declined',
  'offer_reinstated',
  'first_signed',
  'overrun_first_signed',
  'evaluated',
  'commented',
  'file_attached',
  'file_deleted',
]);

/** What final approval fixes for good. */
function approvalOf({ purchase, facts }: Saved, stored: Figures | undefined) {
  if (stored?.approvedOn) {
    const { approvedOn, approvalTenths, rate, estimateRate } = stored;
    return { approvedOn, approvalTenths, rate, estimateRate };
  }
  if (!isApproved(purchase)) return { approvedOn: null, approvalTenths: null, rate: null, estimateRate: null };
  const { amount } = selectedOffer(purchase);
  return {
    approvedOn: facts.today,
    approvalTenths: tenthsOfDays(facts.now - purchase.createdAt),
    rate: facts.rates[amount.currency] ?? null,
    estimateRate: facts.rates[purchase.estimatedTotal.currency] ?? null,
  };
}

function figuresOf(saved: Saved, stored: Figures | undefined): Figures {
  const { seq, purchase, facts } = saved;
  const figures = {
    requestSeq: seq,
    costCentreKey: caseless(purchase.costCentre),
    supplierId: findSelectedOffer(purchase)?.supplierId ?? null,
    submittedOn: stored?.submittedOn ?? facts.today,
    dueOn: deliveryDueOn(purchase),
    deliveredOn: deliveredOn(purchase),
    settledOn: stored?.settledOn ?? (purchase.stage === 'evaluation' ? facts.today : null),
    currency: totalOf(purchase).currency,
    estimateCurrency: purchase.estimatedTotal.currency,
    ownEstimate: purchase.estimatedTotal.minor,
    ...approvalOf(saved, stored),
    ...ownFigures(purchase),
  };
  return { ...figures, ...companyFigures(figures, facts.currency) };
}

const figuresOfRequest = prepared((query, seq: Given<number>) =>
  query.selectFrom('figures').selectAll().where('requestSeq', '=', seq),
);
const insertFigures = insertInto('figures');
const updateFigures = prepared((query, seq: Given<number>, changes: Given<Partial<Figures>>) =>
  query.updateTable('figures').set(changes).where('requestSeq', '=', seq),
);

/** Keeps what budgets and reports add up, so that neither has to load a purchase. */
export const storeFigures: Reaction = async ({ db }, saved) => {
  const { seq, event, facts } = saved;
  if (!event || CHANGES_NO_FIGURE.has(event.kind)) return;

  if (event.kind === 'submitted') {
    const figures = figuresOf(saved, undefined);
    await insertFigures(db, figures);
    return moveTotals(db, facts.currency, { before: [], after: [figures] });
  }

  const stored = only(await figuresOfRequest(db, seq));
  const figures = figuresOf(saved, stored);
  const changes = changedColumns(stored, figures);
  if (Object.keys(changes).length > 0) await updateFigures(db, seq, changes);
  if (stored.approvedOn) await storeBalances(db, saved, figures.settledOn);
  await moveTotals(db, facts.currency, { before: [stored], after: [figures] });
};
