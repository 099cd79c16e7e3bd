import { ESCALATE_AFTER_WORKING_DAYS } from '@countersign/core';
import { SimpleGrid, Stack } from '@mantine/core';
import { NumberField, TextField } from '../../forms/fields';
import { Card } from '../../ui/Card';
import { t } from '../../ui/messages';
import { PersonField } from '../users/PersonField';
import type { SettingsControl } from './settings-form';

interface Props {
  control: SettingsControl;
  currency: string;
}

export function PolicyCards({ control, currency }: Props) {
  return (
    <>
      <Card title={t('settingsPage.approvals')}>
        <Stack gap={12}>
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={12}>
            <NumberField
              control={control}
              name="secondApprovalAbove"
              label={t('settingsPage.secondSignature')}
              unit={currency}
              whenEmpty={null}
              placeholder={t('settingsPage.never')}
              description={t('settingsPage.secondSignatureHint')}
            />
            <NumberField
              control={control}
              name="warnAbove"
              label={t('settingsPage.warnAbove')}
              unit={currency}
              description={t('settingsPage.warnAboveHint')}
            />
          </SimpleGrid>
          <PersonField
            control={control}
            name="escalateToId"
            label={t('settingsPage.escalateTo')}
            placeholder={t('settingsPage.escalateToDefault')}
            description={t('settingsPage.escalateToHint', { count: ESCALATE_AFTER_WORKING_DAYS })}
            optional
          />
        </Stack>
      </Card>
      <Card title={t('settingsPage.ordersAndInvoices')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={12}>
          <TextField
            control={control}
            name="paymentTerms"
            label={t('settingsPage.paymentTerms')}
            description={t('settingsPage.paymentTermsHint')}
          />
          <NumberField
            control={control}
            name="invoiceTolerancePercent"
            label={t('settingsPage.invoiceTolerance')}
            unit="%"
            description={t('settingsPage.invoiceToleranceHint')}
          />
        </SimpleGrid>
      </Card>
    </>
  );
}
