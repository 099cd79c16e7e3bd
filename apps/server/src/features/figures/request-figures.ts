import {
  approvedRate,
  budgetDayOf,
  caseless,
  companyFigures,
  deliveredOn,
  deliveryDueOn,
  findSelectedOffer,
  ownFigures,
  startsRequest,
  tenthsOfDays,
  totalOf,
  type TimelineKind,
} from '@countersign/core';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { changedColumns, only } from '../../platform/database/rows';
import type { Row } from '../../platform/database/tables';
import type { LoadedRequest, Reaction } from '../../purchases/services';
import { replaceDerivedRows } from '../../purchases/store/derived-rows';
import { openInvoiceRowsOf, storeBalances } from './balances';
import { updateBudgetTotals } from './budget-totals';

type Figures = Row<'figures'>;

// `first_signed` is not among them, since the offer may have been selected in the same transaction.
const CHANGES_NO_FIGURE = new Set<TimelineKind>([
  'pre_approved',
  'offer_added',
  'offer_corrected',
  'offer_extended',
  'offer_shortlisted',
  'offer_unshortlisted',
  'offer_declined',
  'offer_reinstated',
  'change_proposed',
  'change_first_signed',
  'change_withdrawn',
  'change_rejected',
  'overrun_first_signed',
  'evaluated',
  'commented',
  'file_attached',
  'file_deleted',
]);

const ONLY_MARKS_INVOICES = new Set<TimelineKind>(['sent_to_bank', 'transfer_cancelled', 'transfer_failed']);

export function figuresOf({ seq, purchase, data }: LoadedRequest): Figures {
  const { estimatedTotal, approvedAt, createdAt, groupId } = purchase;
  const wasSubmitted = groupId === null || groupId === purchase.id;
  const { currency } = totalOf(purchase);
  const figures = {
    requestSeq: seq,
    costCentreKey: caseless(purchase.costCentre),
    supplierId: findSelectedOffer(purchase)?.supplierId ?? null,
    submittedOn: purchase.createdOn,
    approvedOn: purchase.approvedOn,
    budgetDay: purchase.approvedOn ? budgetDayOf(purchase, data) : purchase.neededBy,
    approvalTenths: approvedAt === null || !wasSubmitted ? null : tenthsOfDays(approvedAt - createdAt),
    dueOn: deliveryDueOn(purchase),
    deliveredOn: deliveredOn(purchase),
    settledOn: purchase.settledOn,
    currency,
    rate: approvedRate(purchase, currency, data),
    estimateCurrency: estimatedTotal.currency,
    estimateRate: approvedRate(purchase, estimatedTotal.currency, data),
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
  // No money has moved, and one bank file takes this step on hundreds of requests.
  if (ONLY_MARKS_INVOICES.has(event.kind)) return replaceDerivedRows(db, 'openInvoices', seq, openInvoiceRowsOf(saved));

  if (startsRequest(event.kind)) {
    const figures = figuresOf(saved);
    await insertFigures(db, figures);
    return updateBudgetTotals(db, data.currency, { before: [], after: [figures] });
  }

  const stored = only(await figuresOfRequest(db, seq));
  const figures = figuresOf(saved);
  const changes = changedColumns(stored, figures);
  if (Object.keys(changes).length > 0) await updateFigures(db, seq, changes);
  if (stored.approvedOn) await storeBalances(db, saved);
  await updateBudgetTotals(db, data.currency, { before: [stored], after: [figures] });
};
