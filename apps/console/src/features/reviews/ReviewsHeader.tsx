import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { listPath } from '../../company/list-parts';
import { PageHeader } from '../../ui/PageHeader';
import { TabLinks } from '../../ui/TabLinks';
import { t } from '../../ui/messages';

const TABS = ['review-rules', 'categories'] as const;

export function ReviewsHeader({ shown, children }: { shown: (typeof TABS)[number]; children: ReactNode }) {
  const tabs = TABS.map((kind) => ({
    to: listPath(kind),
    label: t(`reviewsPage.tab.${kind}`),
    current: kind === shown,
  }));
  return (
    <>
      <PageHeader title={t('reviewsPage.title')} subtitle={t('reviewsPage.subtitle')}>
        {children}
      </PageHeader>
      <Box maw={360}>
        <TabLinks label={t('reviewsPage.title')} tabs={tabs} />
      </Box>
    </>
  );
}
