import { RefusalReason, type SupplierAccountView } from '@countersign/core';
import { Group, Stack, Text } from '@mantine/core';
import { mdiBankRemove, mdiCheck } from '@mdi/js';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { toast, toastFailure } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { AccountNumber, AccountWarnings } from './account-parts';

interface Props {
  account: SupplierAccountView;
}

export function RefuseAccountDrawer({ account, onClose }: Props & { onClose: () => void }) {
  const { name } = account.supplier;
  const form = useSavingForm({
    schema: RefusalReason,
    values: { comment: '' },
    async save(reason) {
      const { comment } = await api.bankAccounts.refuse(account, reason);
      if (comment !== reason.comment) toastFailure({ message: t('bankAccounts.refuse.before') });
      else toast(t('bankAccounts.refuse.done', { name }));
      onClose();
    },
  });
  return (
    <FormDrawer
      title={t('bankAccounts.refuse.title')}
      subtitle={name}
      icon={mdiBankRemove}
      form={form}
      submitLabel={t('bankAccounts.refuse.label')}
      onClose={onClose}
    >
      <AccountNumber account={account} />
      <TextField
        control={form.control}
        name="comment"
        label={t('bankAccounts.refuse.reason')}
        description={t('bankAccounts.refuse.hint')}
        first
      />
    </FormDrawer>
  );
}

export function DecisionButtons({ account, onRefuse }: Props & { onRefuse: (account: SupplierAccountView) => void }) {
  const { name } = account.supplier;
  const confirming = useAction(
    () => api.bankAccounts.confirm(account).then(() => toast(t('bankAccounts.confirm.done', { count: 1 }))),
    () =>
      confirm({
        title: t('bankAccounts.confirm.question', { name }),
        body: (
          <Stack gap={12}>
            <AccountNumber account={account} large />
            <AccountWarnings account={account} />
            <Text>{t('bankAccount.checkFirst')}</Text>
          </Stack>
        ),
        confirmLabel: t('bankAccounts.confirm.label'),
      }),
  );
  return (
    <Group gap={8} justify="flex-end" wrap="nowrap">
      <SmallButton flex="none" aria-label={t('bankAccounts.refuse.named', { name })} onClick={() => onRefuse(account)}>
        {t('bankAccounts.refuse.label')}
      </SmallButton>
      <SmallButton
        flex="none"
        variant="filled"
        icon={mdiCheck}
        aria-label={t('bankAccounts.confirm.named', { name })}
        loading={confirming.busy}
        onClick={confirming.run}
      >
        {t('bankAccounts.confirm.label')}
      </SmallButton>
    </Group>
  );
}
