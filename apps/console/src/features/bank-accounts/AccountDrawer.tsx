import {
  BankAccountInput,
  formatIban,
  type BankAccount,
  type Named,
  type SupplierAccountView,
} from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiBankOutline } from '@mdi/js';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';

interface Props {
  supplier: Named;
  /** The account that waits or is confirmed, as the person saw it. */
  current: SupplierAccountView | null;
  /** What an invoice states. */
  stated?: BankAccount;
  onClose: () => void;
}

export function AccountDrawer({ supplier, current, stated, onClose }: Props) {
  const me = useMe();
  const [replaced, setReplaced] = useState(current);
  // A stored IBAN is never filled in, so that whoever enters an account has had the number in their own hands.
  const [values] = useState({
    iban: formatIban(stated?.iban ?? ''),
    bic: stated?.bic ?? '',
    holder: stated?.holder ?? current?.holder ?? supplier.name,
  });
  const form = useSavingForm({
    schema: BankAccountInput,
    values,
    async save(input) {
      const { status } = await api.bankAccounts.enter(supplier.id, { ...input, replacesId: replaced?.id ?? null });
      toast(t(status === 'waiting' ? 'bankAccounts.form.saved' : 'bankAccounts.form.unchanged'));
      onClose();
    },
    async reload() {
      const { account, earlier } = await api.bankAccounts.ofSupplier(supplier.id);
      // The form may save again at once, and must name the newest account by then.
      flushSync(() => setReplaced(account));
      const author = account ? account.enteredBy.at(-1) : earlier[0]?.ended?.by;
      const shown = (each: BankAccount | null) =>
        each
          ? t('common.dottedList', { items: [formatIban(each.iban), each.holder, each.bic ?? []].flat() })
          : t('auditEntry.value.none');
      const change = {
        field: 'account',
        label: t('bankAccounts.form.title'),
        was: shown(replaced),
        now: shown(account),
      };
      return author ? [{ ...change, author: author.name, own: author.id === me.id }] : [];
    },
  });
  const { control } = form;

  return (
    <FormDrawer
      title={t('bankAccounts.form.title')}
      subtitle={supplier.name}
      icon={mdiBankOutline}
      form={form}
      submitLabel={t('bankAccounts.form.submit')}
      onClose={onClose}
    >
      {stated && (
        <Banner tone="amber">
          {t('bankAccounts.form.fromInvoice')} {t('bankAccount.checkFirst')}
        </Banner>
      )}
      <TextField control={control} name="iban" label={t('bankAccount.iban')} first />
      <TextField
        control={control}
        name="holder"
        label={t('bankAccount.holder')}
        description={t('bankAccounts.form.holderHint')}
      />
      <TextField
        control={control}
        name="bic"
        label={t('bankAccount.bic')}
        description={t('bankAccounts.form.bicHint')}
      />
      {replaced && <Banner>{t('bankAccounts.form.replaces', { iban: formatIban(replaced.iban) })}</Banner>}
      <Text fz={13} c="dimmed">
        {t(me.roles.includes('admin') ? 'bankAccounts.form.next' : 'bankAccounts.form.nextForFinance')}
      </Text>
    </FormDrawer>
  );
}
