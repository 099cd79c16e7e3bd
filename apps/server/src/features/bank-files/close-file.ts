import {
  checkCancellation,
  checkConfirmation,
  checkFileIsOpen,
  checkReturnReason,
  refuse,
  type BankFile,
  type CommentInput,
  type ConfirmBankFileInput,
  type ReturnTransferInput,
  type TransferOutcome,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey, type Once } from '../../company/idempotency';
import { enforce, found } from '../../platform/http/refused';
import type { Services } from '../../purchases/services';
import { paymentsOfTransfers, sendRemittanceAdvice } from '../remittance/remittance-advice';
import { settleTransfers } from './settle-transfers';
import { writeWithBank } from './transactions';
import { readBankFile } from './views';

/** What finance says has become of a file's transfers. It throws a refusal. */
type OutcomeReport = (file: BankFile, caller: Caller) => { outcomes: TransferOutcome[]; comment?: string | null };

const stillAtBank = ({ transfers }: BankFile) => transfers.filter(({ status }) => status === 'sent');

export const confirming =
  (input: ConfirmBankFileInput): OutcomeReport =>
  (file, { company }) => {
    enforce(checkFileIsOpen(file) ?? checkConfirmation(input, file, company.today));
    const failed = new Set(input.failed);
    const outcomes = stillAtBank(file).map(({ endToEndId }): TransferOutcome =>
      failed.has(endToEndId) ? { endToEndId, status: 'failed' } : { endToEndId, status: 'paid', paidOn: input.paidOn },
    );
    // Failures come first, so that the payments are not judged as if that money were still on its way.
    return { outcomes: outcomes.sort((a, b) => Number(a.status === 'paid') - Number(b.status === 'paid')) };
  };

export const cancelling =
  ({ comment }: CommentInput): OutcomeReport =>
  (file) => {
    enforce(checkFileIsOpen(file) ?? checkCancellation(comment, file));
    return {
      comment,
      outcomes: stillAtBank(file).map(({ endToEndId }) => ({ endToEndId, status: 'cancelled', comment })),
    };
  };

export const returning =
  (endToEndId: string, { comment, neverPaid }: ReturnTransferInput): OutcomeReport =>
  ({ transfers }) => {
    const { status } = found(transfers.find((transfer) => transfer.endToEndId === endToEndId));
    enforce(status === 'paid' ? checkReturnReason(comment) : refuse('transfer_not_paid'));
    return { outcomes: [{ endToEndId, status: neverPaid ? 'failed' : 'returned', comment }] };
  };

/** Records it, unless the call repeats an earlier one, and gives the file. */
export async function recordOutcomes(
  services: Services,
  signedIn: Caller,
  id: string,
  once: Once,
  report: OutcomeReport,
) {
  const { db } = services;
  await writeWithBank(services, signedIn, async (caller) => {
    const file = await readBankFile(db, caller, id);
    if (await claimKey(db, caller, once, id)) return;
    const { outcomes, comment } = report(file, caller);
    const changed = await settleTransfers(services, caller, outcomes);
    await sendRemittanceAdvice(services, caller, await paymentsOfTransfers(db, changed));
    if (comment) await db.query.updateTable('bankFiles').set({ comment }).where('id', '=', id).execute();
  });
  return readBankFile(db, signedIn, id);
}
