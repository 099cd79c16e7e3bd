import { FIXED_ACCOUNTS, FixedAccountsChange, type FixedAccount, type FixedAccounts } from '@countersign/core';
import { mdiPound } from '@mdi/js';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';

const hintFor = (name: FixedAccount) =>
  name === 'bank' || name === 'discounts' ? undefined : t(`ledgerPage.accounts.${name}Hint`);

export function FixedAccountsDrawer({ stored: opened, onClose }: { stored: FixedAccounts; onClose: () => void }) {
  const [{ version, ...values }, setStored] = useState(opened);
  const form = useSavingForm({
    schema: FixedAccountsChange,
    values,
    async save(accounts) {
      await api.ledger.changeFixedAccounts({ ...accounts, version });
      toast(t('ledgerPage.accounts.saved'));
      onClose();
    },
    // Finance cannot read the audit log, so the fields themselves show what the other person entered.
    async reload() {
      const current = await api.ledger.fixedAccounts();
      flushSync(() => setStored(current));
      return [];
    },
  });

  return (
    <FormDrawer
      title={t('ledgerPage.accounts.title')}
      subtitle={t('ledgerPage.accounts.subtitle')}
      icon={mdiPound}
      form={form}
      submitLabel={t('ledgerPage.accounts.submit')}
      onClose={onClose}
    >
      {FIXED_ACCOUNTS.map((name, index) => {
        const label = t(`ledger.account.${name}`);
        return (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={label}
            placeholder={name === 'payables' ? t('ledgerPage.accounts.payablesExample', { payables: label }) : label}
            description={hintFor(name)}
            first={index === 0}
          />
        );
      })}
    </FormDrawer>
  );
}
