import { SetupInput } from '@countersign/core';
import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Link, Navigate, useLocation } from 'react-router';
import { LANGUAGE_OPTIONS, currencyOptions, timeZoneOptions } from '../../company/options';
import { FormProblem } from '../../forms/FormProblem';
import { SelectField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useLanguage } from '../../services/language';
import { installationQuery, setSession } from '../../services/session';
import { t } from '../../ui/messages';
import { SignInLayout } from '../sign-in/SignInLayout';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** Shown if the company was created but the answer was lost, or if someone else created it first. */
function AlreadySetUp({ company }: { company: string }) {
  return (
    <SignInLayout title={t('setupPage.doneTitle', { company })} lead={t('setupPage.doneLead')}>
      <Button component={Link} to="/" replace size="md">
        {t('setupPage.continue')}
      </Button>
    </SignInLayout>
  );
}

export function SetupPage() {
  const secret = useLocation().hash.slice(1);
  const installation = useQuery(installationQuery);
  const language = useLanguage();
  const { control, submit, busy, problem } = useSavingForm({
    schema: SetupInput,
    values: { company: '', currency: '', timeZone, language, adminName: '', adminEmail: '' },
    save: async (input) => setSession(await api.setUp({ ...input, secret })),
  });
  if (installation.isPending) return null;
  const company = installation.data?.company;
  if (company && problem) return <AlreadySetUp company={company} />;
  if (!secret || company) return <Navigate to="/" replace />;

  return (
    <SignInLayout title={t('setupPage.title')} lead={t('setupPage.lead')}>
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
              options={currencyOptions()}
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
          <SelectField
            control={control}
            name="language"
            label={t('settingsPage.language')}
            description={t('settingsPage.languageHint')}
            options={LANGUAGE_OPTIONS}
          />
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
    </SignInLayout>
  );
}
