import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { PageHeader } from '../../ui/PageHeader';
import { TabLinks } from '../../ui/TabLinks';
import { t } from '../../ui/messages';
import { RestoreCheckBanner } from './RestoreCheckBanner';

const TABS = { files: '/bank', statements: '/bank/statements' };

export function BankHeader({ shown, children }: { shown: keyof typeof TABS; children?: ReactNode }) {
  const tabs = (Object.keys(TABS) as (keyof typeof TABS)[]).map((tab) => ({
    to: TABS[tab],
    label: t(`bankPage.tab.${tab}`),
    current: TABS[tab] === TABS[shown],
  }));
  return (
    <>
      <PageHeader title={t('sideBar.bank')} subtitle={t('bankPage.subtitle')}>
        {children}
      </PageHeader>
      <RestoreCheckBanner />

      <Box maw={360}>
        <TabLinks label={t('sideBar.bank')} tabs={tabs} />
      </Box>
    </>
  );
}
