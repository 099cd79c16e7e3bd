import { SimpleGrid, Stack } from '@mantine/core';
import { useFormState, useWatch } from 'react-hook-form';
import { CheckField, TextField } from '../../forms/fields';
import { Card } from '../../ui/Card';
import { t } from '../../ui/messages';
import type { SettingsControl } from './settings-form';

export function BankAccountCard({ control }: { control: SettingsControl }) {
  const [iban, name, advises] = useWatch({ control, name: ['iban', 'name', 'remittanceAdvice'] });
  // An error in a hidden field would stop the form from saving, and say nothing.
  const { errors } = useFormState({ control, name: ['bic', 'accountHolder'] });
  return (
    <Card title={t('bankAccounts.form.title')}>
      <Stack gap={12}>
        <TextField
          control={control}
          name="iban"
          label={t('bankAccount.iban')}
          description={t('bankAccounts.ownHint')}
        />
        {(iban.trim() !== '' || Boolean(errors.bic ?? errors.accountHolder)) && (
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={12}>
            <TextField
              control={control}
              name="accountHolder"
              label={t('bankAccount.holder')}
              placeholder={name}
              description={t('bankAccounts.form.holderHint')}
            />
            <TextField
              control={control}
              name="bic"
              label={t('bankAccount.bic')}
              description={t('bankAccounts.form.bicHint')}
            />
          </SimpleGrid>
        )}
        {(iban.trim() !== '' || advises) && (
          <CheckField control={control} name="remittanceAdvice" label={t('settingsPage.remittanceAdvice')} />
        )}
      </Stack>
    </Card>
  );
}
