import { bankFileStatus, toDecimal, type TimelineEntry, type TransferStatus } from '@countersign/core';
import { fileDigest } from '../../features/bank-files/file-digest';
import type { Row } from '../../platform/database/tables';
import { inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { msg } from '../../platform/messages';
import { readTimeline } from '../../purchases/store/timeline';
import type { Check } from './check';
import type { VerifyContext } from './verify-context';

const STATUS_AFTER: Partial<Record<TimelineEntry['kind'], TransferStatus>> = {
  payment_recorded: 'paid',
  transfer_cancelled: 'cancelled',
  transfer_failed: 'failed',
  transfer_returned: 'returned',
};

/** Changing one of these would let an invoice that is at the bank, or that the bank has paid, be paid again. */
export const checkTransferItems: Check = function* ({ purchase }, entries) {
  const sealed = entries.flatMap(({ bankFile, transferItems = [] }) =>
    transferItems.map(({ invoiceId, endToEndId, amount, discount }) => {
      const history = entries.filter((entry) => entry.endToEndId === endToEndId);
      const last = history.at(-1);
      const paymentId = history.findLast(({ kind }) => kind === 'payment_recorded')?.itemId;
      const status = last ? STATUS_AFTER[last.kind] : 'sent';
      return [invoiceId, bankFile?.id, endToEndId, amount.amount, discount.amount, status, paymentId];
    }),
  );
  const stored = purchase.transferItems.map(
    ({ invoiceId, fileId, endToEndId, amount, discount, status, paymentId }) => [
      [invoiceId, fileId, endToEndId],
      [toDecimal(amount), toDecimal(discount), status, paymentId],
    ],
  );
  if (stored.join() !== sealed.join()) yield msg('verify.request.otherTransfers');
};

async function isAsSealed({ db }: VerifyContext, file: Row<'bankFiles'>): Promise<boolean> {
  const { query } = db;
  const transfers = await query
    .selectFrom('bankTransfers')
    .selectAll()
    .where('fileId', '=', file.id)
    .orderBy('position')
    .execute();
  const items = await query.selectFrom('transferItems').selectAll().where('fileId', '=', file.id).execute();
  const timeline = items[0] ? await readTimeline(db, items[0].requestSeq) : [];
  const sealed = timeline.find(({ bankFile }) => bankFile?.id === file.id)?.bankFile;
  const statuses = new Map(transfers.map(({ endToEndId, status }) => [endToEndId, status]));
  return (
    sealed?.sha256 === fileDigest(file, transfers) &&
    file.status === bankFileStatus(transfers) &&
    items.every(({ endToEndId, status }) => statuses.get(endToEndId) === status)
  );
}

/** Compares each file with the timeline of a request that it pays. */
export async function verifyBankFiles(context: VerifyContext): Promise<void> {
  for await (const files of inBatches<Row<'bankFiles'>>(context.db, 'bankFiles', ['id']))
    for (const file of files)
      if (!(await isAsSealed(context, file).catch(() => false)))
        context.report(file.messageId, t('verify.bankFileChanged'));
}
