import { CommentInput, type BankAlert } from '@countersign/core';
import { mdiBankCheck } from '@mdi/js';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { toast, toastFailure } from '../../ui/toast';

export function ResolveAlertDrawer({ alert, onClose }: { alert: BankAlert; onClose: () => void }) {
  const form = useSavingForm({
    schema: CommentInput,
    values: { comment: '' },
    async save(input) {
      const { resolved } = await api.bankStatements.resolveAlert(alert.id, input);
      if (resolved && resolved.comment !== input.comment)
        toastFailure({ message: t('statementsPage.alert.already', { name: resolved.by, comment: resolved.comment }) });
      else toast(t('statementsPage.alert.done'));
      onClose();
    },
  });
  return (
    <FormDrawer
      title={t('statementsPage.alert.resolve')}
      subtitle={alert.messageId}
      icon={mdiBankCheck}
      form={form}
      submitLabel={t('statementsPage.alert.resolve')}
      onClose={onClose}
    >
      <Banner>{alert.message}</Banner>
      <TextField control={form.control} name="comment" label={t('statementsPage.alert.comment')} first />
    </FormDrawer>
  );
}
