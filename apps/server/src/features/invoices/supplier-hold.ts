import {
  assign,
  checkCanBeHeld,
  checkHoldReason,
  type CommentInput,
  type Dispute,
  type SupplierHold,
} from '@countersign/core';
import { holdColumns, loadSuppliers } from '../../company/suppliers';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { enforce, found } from '../../platform/http/refused';
import { react } from '../../purchases/actions/run-reactions';
import { readPurchases } from '../../purchases/store/load-many';
import type { Administration } from '../administration/administer';
import { storeBalances } from '../figures/balances';
import { supplierAndTwins } from './find-similar-invoices';

/** Works out again what may be paid on the suppliers' open invoices, and whom their requests wait for. */
async function updateOpenInvoices({ services, company }: Administration, supplierIds: string[]): Promise<void> {
  const { db } = services;
  const withOpenInvoices = db.query
    .selectFrom('openInvoices as open')
    .crossJoin('requests')
    .whereRef('seq', '=', 'open.requestSeq')
    .where('selectedSupplierId', 'in', supplierIds)
    .selectAll('requests')
    .distinct();
  for (const rows of batchesOf(await withOpenInvoices.execute()))
    for await (const { load } of inTurns(await readPurchases(db, rows, company))) {
      const request = load();
      await react(services, { ...request, before: assign(request.data.storedTasks, request.data) });
      await storeBalances(db, request);
    }
}

async function saveDispute(
  administration: Administration,
  id: string,
  dispute: Dispute | null,
  comment?: string | null,
) {
  const { db } = administration.services;
  const ids = (await supplierAndTwins(db, id)).map((twin) => twin.id);
  const suppliers = await loadSuppliers(db, ids);
  await db.query.updateTable('suppliers').set(holdColumns(dispute)).where('id', 'in', ids).execute();
  await administration.audit(
    ...suppliers.map((supplier) => ({
      subject: 'supplier' as const,
      subjectId: supplier.id,
      subjectName: supplier.name,
      before: { paymentHold: supplier.dispute?.reason ?? null },
      after: { paymentHold: dispute?.reason ?? null, ...(comment && { releaseComment: comment }) },
    })),
  );
  await updateOpenInvoices(administration, ids);
}

/** Sending the same reason again changes nothing, so that a call whose answer was lost can be repeated. */
export async function holdSupplier(
  administration: Administration,
  id: string,
  input: CommentInput,
): Promise<SupplierHold> {
  const { services, company } = administration;
  const supplier = found((await loadSuppliers(services.db, [id]))[0]);
  enforce(checkHoldReason(input));
  const dispute = { reason: input.comment ?? '', heldOn: company.today };
  const refusal = checkCanBeHeld(supplier.dispute, company.today);
  if (refusal && supplier.dispute?.reason === dispute.reason) return supplier;
  enforce(refusal);
  await saveDispute(administration, id, dispute);
  return { ...supplier, dispute };
}

export async function releaseSupplier(
  administration: Administration,
  id: string,
  { comment }: CommentInput,
): Promise<SupplierHold> {
  const supplier = found((await loadSuppliers(administration.services.db, [id]))[0]);
  if (supplier.dispute) await saveDispute(administration, id, null, comment);
  return { ...supplier, dispute: null };
}
