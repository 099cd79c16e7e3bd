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
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { changedColumns, only } from '../../platform/database/rows';
import type { Row } from '../../platform/database/tables';
import type { Reaction, SavedChange } from '../../purchases/services';
import { storeBalances } from './balances';
import { moveTotals } from './budget-totals';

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
function approvalOf({ purchase, data }: SavedChange, stored: Figures | undefined) {
  if (stored?.approvedOn) {
    const { approvedOn, approvalTenths, rate, estimateRate } = stored;
    return { approvedOn, approvalTenths, rate, estimateRate };
  }
  if (!isApproved(purchase)) return { approvedOn: null, approvalTenths: null, rate: null, estimateRate: null };
  const { amount } = selectedOffer(purchase);
  return {
    approvedOn: data.today,
    approvalTenths: tenthsOfDays(data.now - purchase.createdAt),
    rate: data.rates[amount.currency] ?? null,
    estimateRate: data.rates[purchase.estimatedTotal.currency] ?? null,
  };
}

function figuresOf(saved: SavedChange, stored: Figures | undefined): Figures {
  const { seq, purchase, data } = saved;
  const figures = {
    requestSeq: seq,
    costCentreKey: caseless(purchase.costCentre),
    supplierId: findSelectedOffer(purchase)?.supplierId ?? null,
    submittedOn: stored?.submittedOn ?? data.today,
    dueOn: deliveryDueOn(purchase),
    deliveredOn: deliveredOn(purchase),
    settledOn: stored?.settledOn ?? (purchase.stage === 'evaluation' ? data.today : null),
    currency: totalOf(purchase).currency,
    estimateCurrency: purchase.estimatedTotal.currency,
    ownEstimate: purchase.estimatedTotal.minor,
    ...approvalOf(saved, stored),
    ...ownFigures(purchase),
  };
  return { ...figures, ...companyFigures(figures, data.currency) };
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
  const { seq, event, data } = saved;
  if (!event || CHANGES_NO_FIGURE.has(event.kind)) return;

  if (event.kind === 'submitted') {
    const figures = figuresOf(saved, undefined);
    await insertFigures(db, figures);
    return moveTotals(db, data.currency, { before: [], after: [figures] });
  }

  const stored = only(await figuresOfRequest(db, seq));
  const figures = figuresOf(saved, stored);
  const changes = changedColumns(stored, figures);
  if (Object.keys(changes).length > 0) await updateFigures(db, seq, changes);
  if (stored.approvedOn) await storeBalances(db, saved, figures.settledOn);
  await moveTotals(db, data.currency, { before: [stored], after: [figures] });
};
