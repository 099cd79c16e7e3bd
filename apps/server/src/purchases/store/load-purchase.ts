import { actingName, foreignCurrencies, isInScope, scopeOf, type Purchase, type Signature } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { loadPerson } from '../../company/people';
import type { CompanySnapshot } from '../../company/snapshot';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import { found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { LoadedRequest, OpenRequest } from '../services';
import { toTask } from '../tasks/task-store';
import { readDeliveryLines } from './delivery-lines';
import { filesOfRequest } from './file-records';
import { readParts } from './parts';
import { routedTo } from './routings';

const optionalMoney = (minor: number | null, currency: string) => (minor === null ? null : { minor, currency });

const toIds = (joined: string) => joined.split(' ').filter(Boolean);

async function readFirstSignatures(db: Database, { seq, totalCurrency }: Row<'requests'>): Promise<Signature[]> {
  const signatures = [];
  for (const { kind, signerId, onBehalfOfId, amount, at } of await readParts(db, 'signatures', seq)) {
    const onBehalfOf = onBehalfOfId ? actingName(await loadPerson(db, onBehalfOfId)) : undefined;
    const by = actingName({ ...(await loadPerson(db, signerId)), onBehalfOf });
    signatures.push({ kind, by, total: { minor: amount, currency: totalCurrency }, at });
  }
  return signatures;
}

async function readSourcing(db: Database, row: Row<'requests'>) {
  const { seq, reach, hasInvitations, hasSignature } = row;
  if (reach === 'submitted') return { offers: [], invitations: [], firstSignatures: [] };
  return {
    offers: (await readParts(db, 'offers', seq)).map(({ currency, ...offer }) => ({
      ...offer,
      amount: { minor: offer.amount, currency },
      recoverableTax: optionalMoney(offer.recoverableTax, currency),
      passedOver: offer.passedOver === 1,
    })),
    invitations: (hasInvitations ? await readParts(db, 'invitations', seq) : []).map((invitation) => ({
      ...invitation,
      fileIds: toIds(invitation.fileIds),
      closed: invitation.closed === 1,
    })),
    firstSignatures: hasSignature ? await readFirstSignatures(db, row) : [],
  };
}

async function readFulfilment(db: Database, row: Row<'requests'>) {
  const { seq, reach, stage, hasAcceptances, totalCurrency: currency } = row;
  if (reach !== 'approved')
    return { order: null, deliveries: [], invoices: [], payments: [], acceptances: [], evaluation: null };
  const deliveries = await readParts(db, 'deliveries', seq);
  const received = deliveries.length > 0 ? await readDeliveryLines(db, seq) : undefined;
  return {
    order: (await readParts(db, 'orders', seq))[0] ?? null,
    deliveries: deliveries.map((delivery) => ({ ...delivery, lines: received?.get(delivery.id) ?? [] })),
    invoices: (await readParts(db, 'invoices', seq)).map((invoice) => ({
      ...invoice,
      amount: { minor: invoice.amount, currency },
      recoverableTax: optionalMoney(invoice.recoverableTax, currency),
      shared: invoice.shared === 1,
      sharedTotal: optionalMoney(invoice.sharedTotal, currency),
    })),
    payments: (await readParts(db, 'payments', seq)).map((payment) => ({
      ...payment,
      amount: { minor: payment.amount, currency },
      invoiceIds: toIds(payment.invoiceIds),
      lastInvoice: payment.lastInvoice === 1,
    })),
    acceptances: (hasAcceptances ? await readParts(db, 'acceptances', seq) : []).map((acceptance) => ({
      ...acceptance,
      total: { minor: acceptance.total, currency },
      invoiceIds: toIds(acceptance.invoiceIds),
      paidWhenEnded: optionalMoney(acceptance.paidWhenEnded, currency),
    })),
    evaluation: stage === 'done' ? ((await readParts(db, 'evaluations', seq))[0] ?? null) : null,
  };
}

/** The request's own row is read before its parts, so a read that races a write bears the older version and cannot be acted on. */
export async function loadPurchase(
  db: Database,
  row: Row<'requests'>,
  company: CompanySnapshot,
): Promise<LoadedRequest> {
  const { seq } = row;
  const purchase: Purchase = {
    ...row,
    estimatedTotal: { minor: row.estimatedTotal, currency: row.currency },
    deliveryReopened: row.deliveryReopened === 1,
    approvedOn: row.signedOn,
    reachedOffer: row.reach !== 'submitted',
    lines: await readParts(db, 'requestLines', seq),
    ...(await readSourcing(db, row)),
    ...(await readFulfilment(db, row)),
    files: row.hasFiles ? await filesOfRequest(db, seq) : [],
    approvalRates: [],
    missedDates: [],
  };
  if (purchase.approvedOn && foreignCurrencies(purchase, company.currency).length > 0)
    purchase.approvalRates = await readParts(db, 'approvalRates', seq);
  if (purchase.order) purchase.missedDates = await readParts(db, 'missedDates', seq);
  const requester = await loadPerson(db, row.requesterId);
  const suppliers = await loadSuppliers(
    db,
    [...purchase.offers, ...purchase.invitations].map(({ supplierId }) => supplierId),
  );
  const storedTasks = (await readParts(db, 'tasks', seq)).map(toTask);
  return { seq, purchase, data: { ...company, requester, suppliers, storedTasks, newId } };
}

async function sees(db: Database, { person, company }: Caller, row: Row<'requests'>): Promise<boolean> {
  const scope = scopeOf(person, company);
  return (
    isInScope(scope, { ...row, routedTo: [] }) || isInScope(scope, { ...row, routedTo: await routedTo(db, row.seq) })
  );
}

const requestById = prepared((query, id: Given<string>) =>
  query.selectFrom('requests').selectAll().where('id', '=', id),
);

/** A request that is not the caller's to see is as missing as one that does not exist. */
export async function loadVisible(db: Database, caller: Caller, id: string): Promise<OpenRequest> {
  const [row] = await requestById(db, id);
  const visible = found(row && (await sees(db, caller, row)) ? row : undefined);
  return { ...(await loadPurchase(db, visible, caller.company)), actor: caller.person };
}
