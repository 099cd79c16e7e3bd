import { hasStatus } from '@countersign/client';
import { RefusalReason, type SupplierAccountView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useAttempt, useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Panel } from '@/components/ui/Card';
import { useToast } from '@/components/ui/Toast';
import { useUser } from '@/context/account';
import { dotted } from '@/i18n/format';
import { useAccountDecisions } from '@/queries/bank-accounts';
import { messageOf, SavedEarlier } from '@/queries/failures';
import { AccountDetails } from './AccountDetails';

/** An account was changed while its sheet was open. The list shows this above the account as it is now. */
export interface Mishap {
  lead: string;
  text: string;
}

interface SheetProps {
  onClose: () => void;
  onMishap: (mishap: Mishap) => void;
}

const Shown = ({ account }: { account: SupplierAccountView }) => (
  <Panel>
    <View className="py-3">
      <AccountDetails account={account} />
    </View>
  </Panel>
);

export function ConfirmAccountsSheet({
  accounts,
  onClose,
  onMishap,
}: SheetProps & { accounts: SupplierAccountView[] }) {
  const toast = useToast();
  const { confirm } = useAccountDecisions();
  const submission = useAttempt(async () => {
    const { confirmed, refused } = await confirm(accounts);
    const names = accounts.flatMap(({ id, supplier }) => (confirmed.includes(id) ? [] : supplier.name));
    if (refused[0]) onMishap({ lead: t('bankAccounts.leftOut', { names: dotted(...names) }), text: refused[0].detail });
    if (confirmed.length > 0) toast(t('bankAccounts.confirmed', { count: confirmed.length }));
    onClose();
  });
  return (
    <FormSheet
      title={t('bankAccounts.question', { count: accounts.length })}
      text={t('bankAccount.checkFirst')}
      titleIcon={{ icon: 'shield-check-outline', tone: 'green' }}
      submit={{ label: t('bankAccounts.confirm'), submission }}
      onClose={onClose}
    >
      {accounts.map((account) => (
        <Shown key={account.id} account={account} />
      ))}
    </FormSheet>
  );
}

export function RefuseAccountSheet({ account, onClose, onMishap }: SheetProps & { account: SupplierAccountView }) {
  const toast = useToast();
  const { id } = useUser();
  const { refuse } = useAccountDecisions();
  const form = useValidatedForm({ start: { comment: '' }, schema: RefusalReason });
  const submission = useSubmission(form, async (reason) => {
    try {
      const { comment, ended } = await refuse(account, reason);
      if (ended?.by.id === id && comment !== reason.comment) throw new SavedEarlier();
      toast(t('bankAccounts.refused'));
    } catch (failure) {
      if (!hasStatus(failure, 409)) throw failure;
      onMishap({ lead: t('bankAccounts.notRefused'), text: messageOf(failure) });
    }
    onClose();
  });
  return (
    <FormSheet
      title={t('bankAccounts.refuseTitle')}
      text={t('bankAccounts.refuseText')}
      titleIcon={{ icon: 'close-circle-outline', tone: 'red' }}
      edited={form.formState.isDirty}
      submit={{ label: t('bankAccounts.refuse'), look: 'destructive', submission }}
      onClose={onClose}
    >
      <Shown account={account} />
      <TextField form={form} name="comment" multiline label={t('bankAccounts.reason')} />
    </FormSheet>
  );
}
