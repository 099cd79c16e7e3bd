import { holds, isInScope, itemOf, scopeOf, seesGoodsOf, withoutAuditorRole, type Person } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { loadPerson } from '../../company/people';
import type { CompanySnapshot } from '../../company/snapshot';
import { loadSuppliers, withPaymentTerms } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import { found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { actingAs, type LoadedRequest, type RequestWithActor } from '../services';
import { toTask } from '../tasks/task-store';
import { filesOfRequest } from './file-records';
import { readLinked } from './linked-requests';
import { readParts } from './read-parts';
import { routedTo } from './routings';
import { signerIds, supplierIds, toPurchase, type PurchaseRows } from './to-purchase';

/** Skips each table in which the request cannot have rows. */
async function readRows(db: Database, request: Row<'requests'>, company: CompanySnapshot): Promise<PurchaseRows> {
  const { seq, reach } = request;
  const approved = reach === 'approved';
  const offers = reach === 'submitted' ? [] : await readParts(db, 'offers', seq);
  const orders = approved ? await readParts(db, 'orders', seq) : [];
  const hasRates = approved && [request, ...offers].some(({ currency }) => currency !== company.currency);
  return {
    request,
    requestLines: await readParts(db, 'requestLines', seq),
    offers,
    offerLines: offers.some(({ hasLines }) => hasLines) ? await readParts(db, 'offerLines', seq) : [],
    invitations: request.hasInvitations ? await readParts(db, 'invitations', seq) : [],
    signatures: request.hasSignature ? await readParts(db, 'signatures', seq) : [],
    orders,
    orderChanges: request.hasOrderChanges ? await readParts(db, 'orderChanges', seq) : [],
    orderChangeLines: request.hasOrderChanges ? await readParts(db, 'orderChangeLines', seq) : [],
    approvalRates: hasRates ? await readParts(db, 'approvalRates', seq) : [],
    missedDates: orders.length > 0 ? await readParts(db, 'missedDates', seq) : [],
    deliveries: approved ? await readParts(db, 'deliveries', seq) : [],
    returns: request.hasReturns ? await readParts(db, 'returns', seq) : [],
    returnLines: request.hasReturns ? await readParts(db, 'returnLines', seq) : [],
    invoices: approved ? await readParts(db, 'invoices', seq) : [],
    payments: approved ? await readParts(db, 'payments', seq) : [],
    transferItems: request.hasTransfers ? await readParts(db, 'transferItems', seq) : [],
    acceptances: request.hasAcceptances ? await readParts(db, 'acceptances', seq) : [],
    evaluations: request.stage === 'done' ? await readParts(db, 'evaluations', seq) : [],
    files: request.hasFiles ? await filesOfRequest(db, seq) : [],
    linked: request.groupId ? (await readLinked(db, [request]))(request) : [],
    tasks: await readParts(db, 'tasks', seq),
  };
}

/** `row` was read before the parts. So if a write comes in between, the purchase has the older version and no action accepts it. */
export async function loadPurchase(
  db: Database,
  row: Row<'requests'>,
  company: CompanySnapshot,
): Promise<LoadedRequest> {
  const rows = await readRows(db, row, company);
  const signers: Person[] = [];
  for (const id of signerIds(rows)) signers.push(await loadPerson(db, id));
  const purchase = toPurchase(rows, (id) => itemOf(signers, id));
  const requester = await loadPerson(db, row.requesterId);
  const suppliers = (await loadSuppliers(db, supplierIds(rows))).map((supplier) => withPaymentTerms(supplier, company));
  const storedTasks = rows.tasks.map(toTask);
  return { seq: row.seq, purchase, data: { ...company, requester, suppliers, storedTasks, newId } };
}

async function sees(db: Database, { person, company }: Caller, row: Row<'requests'>): Promise<boolean> {
  const scope = scopeOf(person, company);
  return (
    isInScope(scope, { ...row, routedTo: [] }) || isInScope(scope, { ...row, routedTo: await routedTo(db, row.seq) })
  );
}

/** For a request that the caller sees: whether they would not without the Auditor role. */
export async function seesOnlyAsAuditor(db: Database, caller: Caller, row: Row<'requests'>): Promise<boolean> {
  const { person } = caller;
  return holds(person, 'auditor') && !(await sees(db, { ...caller, person: withoutAuditorRole(person) }, row));
}

const requestById = prepared((query, id: Given<string>) =>
  query.selectFrom('requests').selectAll().where('id', '=', id),
);

/** Answers "not found" both for a request that does not exist and for one that the caller may not see. */
export async function loadVisible(db: Database, caller: Caller, id: string): Promise<RequestWithActor> {
  const [row] = await requestById(db, id);
  const visible = found(row && (await sees(db, caller, row)) ? row : undefined);
  const readOnly = await seesOnlyAsAuditor(db, caller, visible);
  return { ...(await loadPurchase(db, visible, caller.company)), ...actingAs(caller), readOnly };
}

export interface GoodsInRequest extends RequestWithActor {
  /** The caller may not see the request, so they must be shown nothing but its expected delivery. */
  goodsOnly?: boolean;
}

/** Like `loadVisible`, but a receiver reaches anyone's approved request. */
export async function loadForGoodsIn(db: Database, caller: Caller, id: string): Promise<GoodsInRequest> {
  const row = found((await requestById(db, id))[0]);
  const goodsOnly = !(await sees(db, caller, row));
  const reached = found(!goodsOnly || seesGoodsOf(caller.person, row) ? row : undefined);
  const readOnly = await seesOnlyAsAuditor(db, caller, reached);
  return { ...(await loadPurchase(db, reached, caller.company)), ...actingAs(caller), goodsOnly, readOnly };
}
