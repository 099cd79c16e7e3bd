import { invoiceDigitsKey, referenceKey, selectedOffer, type Entry, type Purchase } from '@countersign/core';
import { holdColumns } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { insertInto } from '../../platform/database/prepared';
import { bit } from '../../platform/database/tables';
import { saveRequestFiles } from './file-records';
import { writeParts } from './write-changed-rows';
import { deleteOldLines, insertNewLines } from './write-lines';

const entryColumns = ({ id, recordedBy, recordedAt, voidedAt }: Entry) => ({ id, recordedBy, recordedAt, voidedAt });

const insertDeliveryLines = insertInto('deliveryLines');
const insertPaymentInvoices = insertInto('paymentInvoices');

/** Each table is written after those that it refers to. */
export async function saveParts(
  db: Database,
  seq: number,
  earlier: Purchase | undefined,
  purchase: Purchase,
): Promise<void> {
  const versions = <Part>(partsOf: (version: Purchase) => readonly Part[]) => ({
    before: earlier ? partsOf(earlier) : [],
    after: partsOf(purchase),
  });
  /** An entry can only be voided, so its lines or invoices are written once, when it is added. */
  const added = <Part extends Entry>(entriesOf: (version: Purchase) => readonly Part[]) =>
    entriesOf(purchase).slice(earlier ? entriesOf(earlier).length : 0);

  const offers = versions((each) => each.offers);
  await deleteOldLines(db, 'offerLines', seq, offers);
  await writeParts(db, 'requestLines', seq, { ...versions(({ lines }) => lines), toRow: (line) => line });
  await writeParts(db, 'offers', seq, {
    ...offers,
    toRow: ({ amount, recoverableTax, lines, ...offer }) => ({
      ...offer,
      hasLines: bit(lines !== null),
      amount: amount.minor,
      currency: amount.currency,
      recoverableTax: recoverableTax?.minor ?? null,
      passedOver: bit(offer.passedOver),
    }),
  });
  await insertNewLines(db, 'offerLines', seq, offers);
  await writeParts(db, 'invitations', seq, {
    ...versions(({ invitations }) => invitations),
    toRow: (invitation) => ({ ...invitation, fileIds: invitation.fileIds.join(' '), closed: bit(invitation.closed) }),
  });
  await writeParts(db, 'signatures', seq, {
    ...versions(({ firstSignatures }) => firstSignatures),
    toRow: ({ kind, by, total, linkedTotal, at }) => ({
      kind,
      signerId: by.id,
      onBehalfOfId: by.onBehalfOf?.id ?? null,
      amount: total.minor,
      linkedTotal: linkedTotal.minor,
      at,
    }),
  });
  await writeParts(db, 'orders', seq, { ...versions(({ order }) => (order ? [order] : [])), toRow: (order) => order });
  const changes = versions(({ orderChanges }) => orderChanges);
  await writeParts(db, 'orderChanges', seq, {
    ...changes,
    toRow: ({ amount, recoverableTax, lines: _lines, ...change }) => ({
      ...change,
      needsApproval: bit(change.needsApproval),
      amount: amount.minor,
      recoverableTax: recoverableTax?.minor ?? null,
    }),
  });
  await insertNewLines(db, 'orderChangeLines', seq, changes);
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
      isReplacement: bit(entry.isReplacement),
    }),
  });
  for (const { id: deliveryId, lines } of added(({ deliveries }) => deliveries))
    await insertDeliveryLines(
      db,
      ...lines.map((line, position) => ({ ...line, requestSeq: seq, deliveryId, position })),
    );
  const returns = versions((each) => each.returns);
  await deleteOldLines(db, 'returnLines', seq, returns);
  await writeParts(db, 'returns', seq, {
    ...returns,
    toRow: ({ lines: _lines, ...entry }) => ({ ...entry, replacement: bit(entry.replacement) }),
  });
  await insertNewLines(db, 'returnLines', seq, returns);
  await writeParts(db, 'invoices', seq, {
    ...versions(({ invoices }) => invoices),
    toRow: ({ dispute, ...invoice }) => ({
      ...invoice,
      ...holdColumns(dispute),
      directDebit: bit(invoice.directDebit),
      supplierId: selectedOffer(purchase).supplierId,
      numberKey: referenceKey(invoice.number),
      digitsKey: invoiceDigitsKey(invoice.number),
      amount: invoice.amount.minor,
      recoverableTax: invoice.recoverableTax?.minor ?? null,
      shared: bit(invoice.shared),
      sharedTotal: invoice.sharedTotal?.minor ?? null,
      codings: invoice.codings.length > 0 ? JSON.stringify(invoice.codings) : null,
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
      beyondApproval: bit(entry.beyondApproval),
    }),
  });
  for (const { id: paymentId, invoiceIds } of added(({ payments }) => payments)) {
    const links = invoiceIds.map((invoiceId, position) => ({ requestSeq: seq, paymentId, invoiceId, position }));
    await insertPaymentInvoices(db, ...links);
  }
  await writeParts(db, 'transferItems', seq, {
    ...versions(({ transferItems }) => transferItems),
    toRow: (item) => ({ ...item, amount: item.amount.minor, discount: item.discount.minor }),
  });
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
