import { setImmediate as otherCalls } from 'node:timers/promises';
import {
  daysToSearch,
  groupBy,
  isMoneyReturned,
  ownIdFinder,
  paymentDay,
  provePayments,
  toAmount,
  type Booking,
  type Proof,
  type ProvenTransfer,
  type TransferOutcome,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { batchesOf } from '../../platform/event-loop-turns';
import { translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { ownIdPrefix } from '../bank-files/own-ids';
import { settleTransfers } from '../bank-files/settle-transfers';
import { writeWithBank } from '../bank-files/transactions';
import { paymentsOfTransfers, sendRemittanceAdvice } from '../remittance/remittance-advice';
import { raiseAlerts, withoutKnownAlerts } from './alerts';
import { knownTransfers, withInvoices } from './look-up';
import { returnReason, tellOfReturns, transfersRecordedAgain, type ReturnedTransfer } from './returned-money';

/** What a statement changes in the bank files. */
type StatementChanges = Omit<Proof, 'returned'> & { returned: ReturnedTransfer[] };

/** Other writes wait for each transaction, so a large statement takes several. */
const TRANSFERS_AT_ONCE = 8;

async function changesIn(db: Database, ours: readonly Booking[], prefix: string): Promise<StatementChanges> {
  const idsOf = ownIdFinder(prefix);
  const messageIds = ours.flatMap((booking) => idsOf(booking).messageIds);
  const proof = provePayments(
    ours,
    await knownTransfers(db, messageIds, daysToSearch(ours.filter(isMoneyReturned))),
    prefix,
  );
  const cameBack = await withInvoices(
    db,
    proof.returned.map(({ transfer }) => transfer),
  );
  const recordedAgain = await transfersRecordedAgain(
    db,
    cameBack.map(({ endToEndId }) => endToEndId),
  );
  return {
    ...proof,
    alerts: await withoutKnownAlerts(db, proof.alerts),
    returned: proof.returned.map(
      ({ transfer: { endToEndId, fileId, supplier, amount }, booking: { bookedOn, reversal } }, index) => ({
        endToEndId,
        fileId,
        supplier,
        ...toAmount(amount),
        invoices: cameBack[index]?.invoices ?? [],
        bookedOn,
        reversal,
        recordedAgain: recordedAgain.has(endToEndId),
      }),
    ),
  };
}

/**
 * A supplier's transfers stay together, so that it gets one remittance advice. With an alert, all go at once, so that
 * it is raised with its payments.
 */
function nextToPay({ paid, alerts }: StatementChanges): ProvenTransfer[] {
  if (alerts.length > 0) return paid;
  const next: ProvenTransfer[] = [];
  for (const ofSupplier of groupBy(paid, ({ transfer }) => transfer.supplier.id).values())
    if (next.length < TRANSFERS_AT_ONCE) next.push(...ofSupplier);
  return next;
}

async function noteFirstDebits(db: Database, { firstDebits }: StatementChanges): Promise<void> {
  for (const [debitedOn, ofDay] of groupBy(firstDebits, (each) => each.debitedOn))
    for (const ids of batchesOf(ofDay.map(({ endToEndId }) => endToEndId)))
      await db.query.updateTable('bankTransfers').set({ debitedOn }).where('endToEndId', 'in', ids).execute();
}

/** Inside `writeWithBank`. Gives the transfers that it has marked as paid. */
async function recordSome(services: Services, caller: Caller, changes: StatementChanges): Promise<ProvenTransfer[]> {
  const { company } = caller;
  const paid = nextToPay(changes);
  // Returns come first, so that the payments are not judged as if that money were still gone.
  const changed = await settleTransfers(services, caller, [
    ...changes.returned.map((each): TransferOutcome => ({
      endToEndId: each.endToEndId,
      status: 'returned',
      comment: returnReason(translatorFor(company), each),
    })),
    ...paid.map(({ transfer, booking }): TransferOutcome => ({
      endToEndId: transfer.endToEndId,
      status: 'paid',
      paidOn: paymentDay(booking.bookedOn, company.today),
    })),
  ]);
  await noteFirstDebits(services.db, changes);
  await raiseAlerts(services, caller, changes.alerts);
  tellOfReturns(services, caller, changes.returned);
  await sendRemittanceAdvice(services, caller, await paymentsOfTransfers(services.db, changed));
  return paid;
}

async function areAsProven(db: Database, proven: readonly ProvenTransfer[]): Promise<boolean> {
  for (const some of batchesOf(proven)) {
    const statuses = new Map(some.map(({ transfer }) => [transfer.endToEndId, transfer.status]));
    const stored = await db.query
      .selectFrom('bankTransfers')
      .select(['endToEndId', 'status'])
      .where('endToEndId', 'in', [...statuses.keys()])
      .execute();
    if (stored.some(({ endToEndId, status }) => statuses.get(endToEndId) !== status)) return false;
  }
  return true;
}

/**
 * Others may confirm, cancel or read the same file between two transactions. One that finds its transfers changed works
 * out afresh what is left to do.
 */
export async function recordTransfers(
  services: Services,
  signedIn: Caller,
  bookings: readonly Booking[],
  dryRun: boolean,
): Promise<StatementChanges> {
  const { db } = services;
  const prefix = await ownIdPrefix(db);
  const idsOf = ownIdFinder(prefix);
  const ours = bookings.filter((booking) => isMoneyReturned(booking) || idsOf(booking).messageIds.length > 0);
  if (dryRun || ours.length === 0) return changesIn(db, ours, prefix);

  const done: Pick<StatementChanges, 'paid' | 'returned' | 'alerts'> = { paid: [], returned: [], alerts: [] };
  let left: StatementChanges | undefined;
  for (;;) {
    const { changes, paid } = await writeWithBank(services, signedIn, async (caller) => {
      const now = left && (await areAsProven(db, nextToPay(left))) ? left : await changesIn(db, ours, prefix);
      return { changes: now, paid: await recordSome(services, caller, now) };
    });
    done.paid.push(...paid);
    done.returned.push(...changes.returned);
    done.alerts.push(...changes.alerts);
    if (paid.length === changes.paid.length) return { ...changes, ...done };
    const unpaid = changes.paid.filter((each) => !paid.includes(each));
    left = { ...changes, paid: unpaid, returned: [], alerts: [], firstDebits: [] };
    await otherCalls();
  }
}
