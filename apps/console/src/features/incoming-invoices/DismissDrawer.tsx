import { CommentInput, type IncomingInvoice } from '@countersign/core';
import { mdiArchiveOutline } from '@mdi/js';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';
import { nameOf } from './labels';

export interface DrawerProps {
  invoice: IncomingInvoice;
  onDone: (message: string) => void;
  onClose: () => void;
}

export function DismissDrawer({ invoice, onDone, onClose }: DrawerProps) {
  const name = nameOf(invoice);
  const likelyReason = invoice.findings.find(({ code }) => code === 'duplicate' || code === 'other_buyer');
  const form = useSavingForm({
    schema: CommentInput,
    values: { comment: likelyReason ? t(`incomingPage.finding.${likelyReason.code}`) : '' },
    async save(input) {
      await api.incomingInvoices.dismiss(invoice.id, input);
      onDone(t('invoiceReview.dismiss.done', { name, reason: input.comment ?? '' }));
    },
  });
  return (
    <FormDrawer
      title={t('invoiceReview.dismiss.title')}
      subtitle={name}
      icon={mdiArchiveOutline}
      form={form}
      submitLabel={t('invoiceReview.dismiss.submit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="comment"
        label={t('invoiceReview.dismiss.reason')}
        description={t('invoiceReview.dismiss.hint')}
        first
      />
    </FormDrawer>
  );
}
