import {
  caseless,
  findSelectedOffer,
  fold,
  invoiceDigitsKey,
  reachOf,
  referenceKey,
  selectedOffer,
  totalOf,
  type Entry,
  type Instant,
  type Purchase,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { changedColumns, only } from '../../platform/database/rows';
import { bit, type Row } from '../../platform/database/tables';
import type { SavedChange } from '../services';
import { saveRequestFiles } from './file-records';
import { nextUpdatedAt, notBeforeSyncCursor } from './sync-cursor';
import { writeParts } from './write-parts';

type RequestColumns = Omit<Row<'requests'>, 'seq' | 'timelineLength' | 'mailingAt'>;

function toRow(purchase: Purchase): RequestColumns {
  const total = totalOf(purchase);
  return {
    id: purchase.id,
    number: purchase.number,
    title: purchase.title,
    search: fold(`${purchase.number} ${purchase.title}`),
    requesterId: purchase.requesterId,
    department: purchase.department,
    departmentKey: caseless(purchase.department),
    costCentre: purchase.costCentre,
    costCentreMatch: caseless(purchase.costCentre),
    titleMatch: fold(purchase.title),
    currency: purchase.estimatedTotal.currency,
    neededBy: purchase.neededBy,
    justification: purchase.justification,
    estimatedTotal: purchase.estimatedTotal.minor,
    total: total.minor,
    totalCurrency: total.currency,
    stage: purchase.stage,
    status: purchase.status,
    reach: reachOf(purchase),
    stageSince: purchase.stageSince,
    selectedOfferId: purchase.selectedOfferId,
    selectedSupplierId: findSelectedOffer(purchase)?.supplierId ?? null,
    hasSignature: bit(purchase.firstSignatures.length > 0),
    hasInvitations: bit(purchase.invitations.length > 0),
    signedOn: purchase.approvedOn,
    approvedAt: purchase.approvedAt,
    settledOn: purchase.settledOn,
    financeId: purchase.financeId,
    tolerancePercent: purchase.tolerancePercent,
    deliveryReopened: bit(purchase.deliveryReopened),
    askedFor: purchase.askedFor,
    hasAcceptances: bit(purchase.acceptances.length > 0),
    invoicingClosedOn: purchase.invoicingClosedOn,
    hasFiles: bit(purchase.files.length > 0),
    version: purchase.version,
    createdAt: purchase.createdAt,
    createdOn: purchase.createdOn,
    submittedAt: purchase.submittedAt,
    // Callers compare it with timestamps, which carry only whole milliseconds.
    updatedAt: Math.floor(purchase.updatedAt),
  };
}

const entryColumns = ({ id, recordedBy, recordedAt, voidedAt }: Entry) => ({ id, recordedBy, recordedAt, voidedAt });

const insertDeliveryLines = insertInto('deliveryLines');
const insertPaymentInvoices = insertInto('paymentInvoices');

/** Each table is written after those that it refers to. */
async function saveParts(db: Database, seq: number, earlier: Purchase | undefined, purchase: Purchase): Promise<void> {
  const versions = <Part>(partsOf: (version: Purchase) => readonly Part[]) => ({
    before: earlier ? partsOf(earlier) : [],
    after: partsOf(purchase),
  });
  /** An entry can only be voided, so its lines or invoices are written once, when it is added. */
  const added = <Part extends Entry>(entriesOf: (version: Purchase) => readonly Part[]) =>
    entriesOf(purchase).slice(earlier ? entriesOf(earlier).length : 0);

  await writeParts(db, 'requestLines', seq, { ...versions(({ lines }) => lines), toRow: (line) => line });
  await writeParts(db, 'offers', seq, {
    ...versions(({ offers }) => offers),
    toRow: ({ amount, recoverableTax, ...offer }) => ({
      ...offer,
      amount: amount.minor,
      currency: amount.currency,
      recoverableTax: recoverableTax?.minor ?? null,
      passedOver: bit(offer.passedOver),
    }),
  });
  await writeParts(db, 'invitations', seq, {
    ...versions(({ invitations }) => invitations),
    toRow: (invitation) => ({ ...invitation, fileIds: invitation.fileIds.join(' '), closed: bit(invitation.closed) }),
  });
  await writeParts(db, 'signatures', seq, {
    ...versions(({ firstSignatures }) => firstSignatures),
    toRow: ({ kind, by, total, at }) => ({
      kind,
      signerId: by.id,
      onBehalfOfId: by.onBehalfOf?.id ?? null,
      amount: total.minor,
      at,
    }),
  });
  await writeParts(db, 'orders', seq, { ...versions(({ order }) => (order ? [order] : [])), toRow: (order) => order });
  await writeParts(db, 'approvalRates', seq, {
    ...versions(({ approvalRates }) => approvalRates),
    toRow: (rate) => rate,
  });
  await writeParts(db, 'missedDates', seq, { ...versions(({ missedDates }) => missedDates), toRow: (date) => date });
  await writeParts(db, 'deliveries', seq, {
    ...versions(({ deliveries }) => deliveries),
    toRow: ({ deliveredOn, noteNumber, status, comment, ...entry }) => ({
      ...entryColumns(entry),
      deliveredOn,
      noteNumber,
      status,
      comment,
    }),
  });
  for (const { id: deliveryId, lines } of added(({ deliveries }) => deliveries))
    await insertDeliveryLines(
      db,
      ...lines.map((line, position) => ({ ...line, requestSeq: seq, deliveryId, position })),
    );
  await writeParts(db, 'invoices', seq, {
    ...versions(({ invoices }) => invoices),
    toRow: (invoice) => ({
      ...invoice,
      supplierId: selectedOffer(purchase).supplierId,
      numberKey: referenceKey(invoice.number),
      digitsKey: invoiceDigitsKey(invoice.number),
      amount: invoice.amount.minor,
      recoverableTax: invoice.recoverableTax?.minor ?? null,
      shared: bit(invoice.shared),
      sharedTotal: invoice.sharedTotal?.minor ?? null,
    }),
  });
  await writeParts(db, 'payments', seq, {
    ...versions(({ payments }) => payments),
    toRow: ({ paidOn, amount, reference, lastInvoice, ...entry }) => ({
      ...entryColumns(entry),
      paidOn,
      amount: amount.minor,
      reference,
      lastInvoice: bit(lastInvoice),
    }),
  });
  for (const { id: paymentId, invoiceIds } of added(({ payments }) => payments)) {
    const links = invoiceIds.map((invoiceId, position) => ({ requestSeq: seq, paymentId, invoiceId, position }));
    await insertPaymentInvoices(db, ...links);
  }
  await writeParts(db, 'acceptances', seq, {
    ...versions(({ acceptances }) => acceptances),
    toRow: (acceptance) => ({
      ...acceptance,
      total: acceptance.total.minor,
      invoiceIds: acceptance.invoiceIds.join(' '),
      paidWhenEnded: acceptance.paidWhenEnded?.minor ?? null,
    }),
  });
  await writeParts(db, 'evaluations', seq, {
    ...versions(({ evaluation }) => (evaluation ? [evaluation] : [])),
    toRow: (evaluation) => evaluation,
  });
  await saveRequestFiles(db, seq, earlier?.files ?? [], purchase.files);
}

const insertRequest = prepared((query, row: Given<RequestColumns>) =>
  query
    .insertInto('requests')
    .values({ ...row, updatedAt: notBeforeSyncCursor(row.updatedAt), timelineLength: 1 })
    .returning('seq'),
);

export async function insertPurchase(db: Database, purchase: Purchase): Promise<number> {
  const { seq } = only(await insertRequest(db, toRow(purchase)));
  await saveParts(db, seq, undefined, purchase);
  return seq;
}

const updateRequest = prepared(
  (query, seq: Given<number>, changes: Given<Partial<RequestColumns>>, at: Given<Instant>, entries: Given<number>) =>
    query
      .updateTable('requests')
      .set({ ...changes, updatedAt: nextUpdatedAt(at), timelineLength: sql`"timelineLength" + ${entries}` })
      .where('seq', '=', seq),
);

/** The request counts its timeline's entries, so that `verify` can tell when the last ones are gone. */
export async function updatePurchase(
  db: Database,
  seq: number,
  earlier: Purchase,
  { purchase, event }: Pick<SavedChange, 'purchase' | 'event'>,
): Promise<void> {
  const row = toRow(purchase);
  await updateRequest(db, seq, changedColumns(toRow(earlier), row), row.updatedAt, event ? 1 : 0);
  await saveParts(db, seq, earlier, purchase);
}
