import { SetupInput } from '@countersign/core';
import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Link, Navigate, useLocation } from 'react-router';
import { api, queryClient } from '../api';
import { timeZoneOptions } from '../company/options';
import { FormProblem } from '../ui/FormProblem';
import { CURRENCY_OPTIONS, SelectField, TextField } from '../ui/fields';
import { t } from '../ui/messages';
import { useSavingForm } from '../ui/useSavingForm';
import { Doorway } from './Doorway';
import { installationQuery, sessionQuery } from './me';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** Shown if the company was created but the answer was lost, or if someone else created it first. */
function AlreadySetUp({ company }: { company: string }) {
  return (
    <Doorway title={t('setupPage.doneTitle', { company })} lead={t('setupPage.doneLead')}>
      <Button component={Link} to="/" replace size="md">
        {t('setupPage.continue')}
      </Button>
    </Doorway>
  );
}

export function FirstRun() {
  const secret = useLocation().hash.slice(1);
  const installation = useQuery(installationQuery);
  const { control, submit, busy, problem } = useSavingForm({
    schema: SetupInput,
    values: { company: '', currency: '', timeZone, adminName: '', adminEmail: '' },
    save: async (input) => queryClient.setQueryData(sessionQuery.queryKey, await api.setUp({ ...input, secret })),
  });
  if (installation.isPending) return null;
  const company = installation.data?.company;
  if (company && problem) return <AlreadySetUp company={company} />;
  if (!secret || company) return <Navigate to="/" replace />;

  return (
    <Doorway title={t('setupPage.title')} lead={t('setupPage.lead')}>
      <form noValidate onSubmit={submit}>
        <Stack gap={12}>
          <FormProblem problem={problem} />
          <TextField control={control} name="company" label={t('setupPage.companyName')} />
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={8}>
            <SelectField
              control={control}
              name="currency"
              label={t('common.currency')}
              description={t('setupPage.currencyHint')}
              options={CURRENCY_OPTIONS}
              searchable
            />
            <SelectField
              control={control}
              name="timeZone"
              label={t('common.timeZone')}
              options={timeZoneOptions(timeZone)}
              searchable
            />
          </SimpleGrid>
          <TextField control={control} name="adminName" label={t('setupPage.yourName')} />
          <TextField
            control={control}
            name="adminEmail"
            label={t('setupPage.yourEmailAddress')}
            type="email"
            description={t('setupPage.emailHint')}
          />
          <Button type="submit" size="md" mt={8} loading={busy}>
            {t('setupPage.submit')}
          </Button>
        </Stack>
      </form>
    </Doorway>
  );
}
