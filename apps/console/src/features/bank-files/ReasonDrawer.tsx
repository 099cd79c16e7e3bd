import { mayBeAtBank, ReturnTransferInput, type BankFile, type BankTransfer } from '@countersign/core';
import { mdiCancel, mdiUndoVariant } from '@mdi/js';
import { FormDrawer } from '../../forms/FormDrawer';
import { CheckField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { useRecordOnce } from './useRecordOnce';

interface Props {
  file: BankFile;
  /** The transfer whose money came back. Without one, the file is cancelled. */
  transfer?: BankTransfer;
  onClose: () => void;
}

/** Cancels a file or marks a transfer as returned. Both reopen invoices, so both ask for a reason. */
export function ReasonDrawer({ file, transfer, onClose }: Props) {
  const step = transfer ? 'return' : 'cancel';
  const record = useRecordOnce(t(`bankPage.${step}.done`), onClose);
  const form = useSavingForm({
    schema: ReturnTransferInput,
    values: { comment: '' },
    save: (input) =>
      record(input, (once) =>
        transfer
          ? api.bankFiles.markReturned(file.id, transfer.endToEndId, input, once)
          : api.bankFiles.cancel(file.id, input, once),
      ),
  });
  const needsReason = transfer !== undefined || mayBeAtBank(file);
  return (
    <FormDrawer
      title={t(`bankPage.${step}.title`)}
      subtitle={transfer ? `${transfer.supplier.name} · ${formatMoney(transfer)}` : file.messageId}
      icon={transfer ? mdiUndoVariant : mdiCancel}
      form={form}
      submitLabel={t(`bankPage.${step}.submit`)}
      onClose={onClose}
    >
      <Banner tone={needsReason ? 'amber' : 'ink'}>
        {t(needsReason ? `bankPage.${step}.warning` : 'bankPage.cancel.notDownloaded')}
      </Banner>
      <TextField
        control={form.control}
        name="comment"
        label={t(needsReason ? `bankPage.${step}.reason` : 'bankPage.cancel.optionalReason')}
        first
      />
      {transfer && <CheckField control={form.control} name="neverPaid" label={t('bankPage.return.neverPaid')} />}
    </FormDrawer>
  );
}
