import { CompanyChange, financialYearOf, type Company } from '@countersign/core';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { mdiCheck, mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import { api } from '../api';
import { MONTH_OPTIONS, timeZoneOptions } from '../company/options';
import { currencyName } from '../rates/wording';
import { useMe } from '../session/me';
import { ActionBar } from '../ui/ActionBar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { confirm } from '../ui/confirm';
import { ParagraphField, SelectField, TextField } from '../ui/fields';
import { Icon } from '../ui/Icon';
import { toast } from '../ui/toast';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { useSavingForm } from '../ui/useSavingForm';
import { LogoField } from './LogoField';
import { PolicyCards } from './PolicyCards';

const confirmYearChange = (from: number, to: number) =>
  confirm({
    title: 'Change the financial year?',
    body: `Today then falls in the financial year that starts in ${to}. The budgets that you see now stay with the one that starts in ${from}, so check Cost centres afterwards.`,
    confirmLabel: 'Change it',
  });

export function CompanyForm({ opened, onSaved }: { opened: Company; onSaved: (company: Company) => void }) {
  const { today } = useMe().company;
  const [company, setCompany] = useState(opened);
  const { name, address, timeZone, financialYearStartMonth, invoiceTolerancePercent, currency, version } = company;
  const { secondApprovalAbove, warnAbove, escalateToId, paymentTerms } = company;
  const policy = { secondApprovalAbove, warnAbove, escalateToId, paymentTerms, invoiceTolerancePercent };
  const form = useSavingForm({
    schema: CompanyChange,
    values: { name, address, timeZone, financialYearStartMonth, ...policy, logo: undefined },
    async save(change) {
      const from = financialYearOf(today, financialYearStartMonth);
      const to = financialYearOf(today, change.financialYearStartMonth ?? financialYearStartMonth);
      if (from !== to && !(await confirmYearChange(from, to))) return;
      onSaved(await api.company.update({ ...change, version }));
      toast('The settings are saved');
    },
    reload: () => api.company.get().then(setCompany),
  });
  const { control } = form;
  const progress = form.dirty ? 'You have unsaved changes.' : 'No unsaved changes.';
  useLeaveGuard(form.dirty);

  return (
    <Stack component="form" onSubmit={form.submit}>
      <Card title="Company">
        <Stack gap={12}>
          <TextField control={control} name="name" label="Name" />
          <ParagraphField control={control} name="address" label="Address" />
          <LogoField control={control} storedId={company.logoId} />
        </Stack>
      </Card>
      <Card title="Dates and money">
        <SimpleGrid cols={{ base: 1, xs: 3 }} spacing={12}>
          <SelectField
            control={control}
            name="timeZone"
            label="Time zone"
            description="Decides when a day begins and an offer expires."
            options={timeZoneOptions(timeZone)}
            searchable
          />
          <SelectField
            control={control}
            name="financialYearStartMonth"
            label="Financial year starts in"
            description="Budgets run for one financial year."
            options={MONTH_OPTIONS}
          />
          <TextInput
            label="Currency"
            readOnly
            value={`${currency} · ${currencyName(currency)}`}
            rightSection={<Icon path={mdiLockOutline} />}
            description="Fixed when the company was set up."
          />
        </SimpleGrid>
      </Card>
      <PolicyCards control={control} currency={currency} />
      <ActionBar status={form.problem ? <Banner tone={form.problem.tone}>{form.problem.message}</Banner> : progress}>
        <Button type="submit" loading={form.busy} leftSection={<Icon path={mdiCheck} />}>
          Save changes
        </Button>
      </ActionBar>
    </Stack>
  );
}
