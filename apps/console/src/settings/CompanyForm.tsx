import { CompanyChange, financialYear, financialYearName, type Company, type FinancialYear } from '@countersign/core';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { mdiCheck, mdiLockOutline } from '@mdi/js';
import { api } from '../api';
import { MONTH_OPTIONS, timeZoneOptions } from '../company/options';
import { currencyName } from '../rates/wording';
import { useMe } from '../session/me';
import { ActionBar } from '../ui/ActionBar';
import { Card } from '../ui/Card';
import { confirm } from '../ui/confirm';
import { ParagraphField, SelectField, TextField } from '../ui/fields';
import { formatDay } from '../ui/format';
import { FormProblem } from '../ui/FormProblem';
import { Icon } from '../ui/Icon';
import { toast } from '../ui/toast';
import { confirmDiscard, useLeaveGuard } from '../ui/useLeaveGuard';
import { useSavingForm } from '../ui/useSavingForm';
import { useStored } from '../ui/useStored';
import { LogoField } from './LogoField';
import { PolicyCards } from './PolicyCards';

const confirmYearChange = (year: FinancialYear) =>
  confirm({
    title: 'Change the financial year?',
    body: `Today then falls in the financial year ${financialYearName(year)}, from ${formatDay(year.from)} to ${formatDay(year.to)}. The budgets that you see now become that year’s, and what was approved on those days counts against them.`,
    confirmLabel: 'Change it',
  });

export function CompanyForm({ newest, onSaved }: { newest: Company; onSaved: (company: Company) => void }) {
  const { today } = useMe().company;
  const { stored: company, setStored, catchUp } = useStored(newest);
  const { name, address, timeZone, financialYearStartMonth, invoiceTolerancePercent, currency, version } = company;
  const { secondApprovalAbove, warnAbove, escalateToId, paymentTerms } = company;
  const policy = { secondApprovalAbove, warnAbove, escalateToId, paymentTerms, invoiceTolerancePercent };
  const form = useSavingForm({
    schema: CompanyChange,
    values: { name, address, timeZone, financialYearStartMonth, ...policy, logo: undefined },
    async save(change) {
      const year = financialYear({ today, financialYearStartMonth, ...change });
      if (change.financialYearStartMonth !== financialYearStartMonth && !(await confirmYearChange(year))) return;
      onSaved(await api.company.update({ ...change, version }));
      toast('The settings are saved');
    },
    reload: () => catchUp('company', api.company.get()),
  });
  const { control } = form;
  const progress = form.dirty ? 'You have unsaved changes.' : 'No unsaved changes.';
  useLeaveGuard(form.dirty, () => confirmDiscard(form));
  // The page opens on the settings as they were last loaded, and follows newer ones until the person starts to edit.
  if (newest.version > version && !form.dirty && !form.inDoubt) setStored(newest);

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
      <ActionBar status={form.problem ? <FormProblem problem={form.problem} /> : progress}>
        <Button type="submit" loading={form.busy} leftSection={<Icon path={mdiCheck} />}>
          Save changes
        </Button>
      </ActionBar>
    </Stack>
  );
}
