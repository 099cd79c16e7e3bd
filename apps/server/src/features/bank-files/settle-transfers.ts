import { bankFileStatus, canBecome, settleTransfer, type TransferOutcome } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import { inTurns } from '../../platform/event-loop-turns';
import { commitChange } from '../../purchases/actions/transactions';
import type { WriteServices } from '../../purchases/services';
import { loadApproved } from './transactions';

type Transfer = Row<'bankTransfers'>;

const transferById = prepared((query, endToEndId: Given<string>) =>
  query.selectFrom('bankTransfers').selectAll().where('endToEndId', '=', endToEndId),
);
const requestsOfTransfer = prepared((query, endToEndId: Given<string>) =>
  query.selectFrom('transferItems').select('requestSeq').where('endToEndId', '=', endToEndId),
);
const updateTransfer = prepared((query, { endToEndId, status, paidOn }: Given<Transfer>) =>
  query.updateTable('bankTransfers').set({ status, paidOn }).where('endToEndId', '=', endToEndId),
);

async function updateFile(db: Database, { person, company }: Caller, id: string): Promise<void> {
  const transfers = await db.query.selectFrom('bankTransfers').select('status').where('fileId', '=', id).execute();
  const status = bankFileStatus(transfers);
  await db.query
    .updateTable('bankFiles')
    .set({ status, closedAt: company.now, closedBy: person.name })
    .where('id', '=', id)
    .where('status', '<>', status)
    .execute();
}

/**
 * Inside `writeWithBank`: records what has become of transfers, in this order. A paid one records its payments, and any
 * other opens its invoices again. An outcome that cannot follow a transfer's status, or names no transfer, changes nothing. Gives the transfers
 * that changed, as they were after each outcome.
 */
export async function settleTransfers(
  services: WriteServices,
  caller: Caller,
  outcomes: readonly TransferOutcome[],
): Promise<Transfer[]> {
  const { db } = services;
  const changed: Transfer[] = [];
  const outcomesBySeq = new Map<number, Set<TransferOutcome>>();
  for (const outcome of outcomes) {
    const [stored] = await transferById(db, outcome.endToEndId);
    if (!stored || !canBecome(stored.status, outcome.status)) continue;
    const { status } = outcome;
    const paidOn = outcome.status === 'paid' ? outcome.paidOn : status === 'returned' ? stored.paidOn : null;
    const transfer = { ...stored, status, paidOn };
    await updateTransfer(db, transfer);
    changed.push(transfer);
    for (const { requestSeq } of await requestsOfTransfer(db, outcome.endToEndId))
      outcomesBySeq.set(requestSeq, (outcomesBySeq.get(requestSeq) ?? new Set<TransferOutcome>()).add(outcome));
  }

  for await (let request of inTurns(await loadApproved(db, caller, 'seq', outcomesBySeq.keys())))
    for (const outcome of outcomesBySeq.get(request.seq) ?? []) {
      const steps = settleTransfer(request, outcome);
      const last = steps.pop();
      if (last) request = await commitChange(services, request, last, steps[0]);
    }
  for (const fileId of new Set(changed.map((transfer) => transfer.fileId))) await updateFile(db, caller, fileId);
  return changed;
}
