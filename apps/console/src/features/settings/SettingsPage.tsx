import type { Company } from '@countersign/core';
import { Grid, Stack } from '@mantine/core';
import { useState } from 'react';
import { useCompany, useSummary } from '../../company/queries';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/PageHeader';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { AppAddress } from '../setup/AppAddress';
import { MailStatus, TestMailButton } from '../setup/mail-status';
import { CompanyForm } from './CompanyForm';
import { SignInCard } from './SignInCard';

export function SettingsPage() {
  const company = useCompany();
  const summary = useSummary();
  const [saved, setSaved] = useState<Company>();

  return (
    <>
      <PageHeader title={t('settingsPage.title')} subtitle={t('settingsPage.subtitle')} />
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }} mb={{ base: 24, md: 0 }}>
          <Loaded query={company}>
            {(loaded) => (
              <CompanyForm
                key={saved?.version}
                newest={saved && saved.version > loaded.version ? saved : loaded}
                onSaved={setSaved}
              />
            )}
          </Loaded>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <Loaded query={summary}>
            {(loaded) => (
              <Stack>
                <Card title={t('settingsPage.mail')} aside={<TestMailButton {...loaded.mail} />}>
                  <MailStatus {...loaded.mail} />
                </Card>
                <SignInCard />
                <Card title={t('settingsPage.appAddress')}>
                  <AppAddress {...loaded} />
                </Card>
              </Stack>
            )}
          </Loaded>
        </Grid.Col>
      </Grid>
    </>
  );
}
