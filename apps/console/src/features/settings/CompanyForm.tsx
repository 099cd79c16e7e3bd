import { financialYear, financialYearName, type Company, type FinancialYear } from '@countersign/core';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { mdiCheck, mdiLockOutline } from '@mdi/js';
import { LANGUAGE_OPTIONS, currencyName, monthOptions, timeZoneOptions } from '../../company/options';
import { FormProblem } from '../../forms/FormProblem';
import { ParagraphField, SelectField, TextField } from '../../forms/fields';
import { confirmDiscard, useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSavingForm } from '../../forms/useSavingForm';
import { useStoredRecord } from '../../forms/useStoredRecord';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { ActionBar } from '../../ui/ActionBar';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { confirm } from '../../ui/confirm';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { toast } from '../../ui/toast';
import { BankAccountCard } from './BankAccountCard';
import { LogoField } from './LogoField';
import { PolicyCards } from './PolicyCards';
import { accountValues, changeOf, SettingsForm } from './settings-form';

const confirmYearChange = (year: FinancialYear) =>
  confirm({
    title: t('settingsPage.yearChangeTitle'),
    body: t('settingsPage.yearChangeBody', {
      year: financialYearName(year),
      from: formatDay(year.from),
      to: formatDay(year.to),
    }),
    confirmLabel: t('settingsPage.yearChangeConfirm'),
  });

export function CompanyForm({ newest, onSaved }: { newest: Company; onSaved: (company: Company) => void }) {
  const { today } = useMe().company;
  const { stored: company, setStored, reloadWithChanges } = useStoredRecord(newest);
  const { name, address, taxNumber, timeZone, financialYearStartMonth, invoiceTolerancePercent, currency, version } =
    company;
  const { secondApprovalAbove, warnAbove, escalateToId, paymentTerms, language, remittanceAdvice } = company;
  const policy = { secondApprovalAbove, warnAbove, escalateToId, paymentTerms, invoiceTolerancePercent };
  const form = useSavingForm({
    schema: SettingsForm,
    values: {
      name,
      address,
      taxNumber,
      language,
      timeZone,
      financialYearStartMonth,
      ...policy,
      remittanceAdvice,
      ...accountValues(company),
      logo: undefined,
    },
    async save(change) {
      const year = financialYear({ today, financialYearStartMonth, ...change });
      if (change.financialYearStartMonth !== financialYearStartMonth && !(await confirmYearChange(year))) return;
      onSaved(await api.company.update({ ...changeOf(change), version }));
      toast(t('settingsPage.saved'));
    },
    reload: () => reloadWithChanges('company', api.company.get()),
  });
  const { control } = form;
  const progress = form.dirty ? t('settingsPage.unsaved') : t('settingsPage.nothingUnsaved');
  useLeaveGuard(form.dirty, () => confirmDiscard(form));
  // The form opens with the cached settings, and takes newer ones until the person starts to edit.
  if (newest.version > version && !form.dirty && !form.maybeSaved) setStored(newest);

  return (
    <Stack component="form" onSubmit={form.submit}>
      <Card title={t('settingsPage.company')}>
        <Stack gap={12}>
          <TextField control={control} name="name" label={t('common.name')} />
          <ParagraphField control={control} name="address" label={t('settingsPage.address')} />
          <TextField
            control={control}
            name="taxNumber"
            label={t('settingsPage.taxNumber')}
            description={t('settingsPage.taxNumberHint')}
          />
          <SelectField
            control={control}
            name="language"
            label={t('settingsPage.language')}
            description={t('settingsPage.languageHint')}
            options={LANGUAGE_OPTIONS}
          />
          <LogoField control={control} storedId={company.logoId} />
        </Stack>
      </Card>
      <Card title={t('settingsPage.datesAndMoney')}>
        <SimpleGrid cols={{ base: 1, xs: 3 }} spacing={12}>
          <SelectField
            control={control}
            name="timeZone"
            label={t('common.timeZone')}
            description={t('settingsPage.timeZoneHint')}
            options={timeZoneOptions(timeZone)}
            searchable
          />
          <SelectField
            control={control}
            name="financialYearStartMonth"
            label={t('settingsPage.yearStart')}
            description={t('settingsPage.yearStartHint')}
            options={monthOptions()}
          />
          <TextInput
            label={t('common.currency')}
            readOnly
            value={`${currency} · ${currencyName(currency)}`}
            rightSection={<Icon path={mdiLockOutline} />}
            description={t('settingsPage.currencyHint')}
          />
        </SimpleGrid>
      </Card>
      <PolicyCards control={control} currency={currency} />
      <BankAccountCard control={control} />
      <UnlessReadOnly>
        <ActionBar status={form.problem ? <FormProblem problem={form.problem} /> : progress}>
          <Button type="submit" loading={form.busy} leftSection={<Icon path={mdiCheck} />}>
            {t('common.saveChanges')}
          </Button>
        </ActionBar>
      </UnlessReadOnly>
    </Stack>
  );
}
