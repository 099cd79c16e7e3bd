import { CODING_KINDS } from '@countersign/core';
import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { listPath } from '../../company/list-parts';
import { PageHeader } from '../../ui/PageHeader';
import { TabLinks } from '../../ui/TabLinks';
import { t } from '../../ui/messages';

/** The heading and the tabs that all pages under Ledger share. */
export function LedgerHeader({ subtitle, children }: { subtitle: string; children?: ReactNode }) {
  const { pathname } = useLocation();
  const tabs = [
    { to: '/ledger', label: t('ledgerPage.exports.tab') },
    { to: '/ledger/closing', label: t('ledgerPage.closing.tab') },
    ...CODING_KINDS.map((kind) => ({ to: listPath(kind), label: t(`importPage.kind.${kind}.name`) })),
  ];
  return (
    <>
      <PageHeader title={t('sideBar.ledger')} subtitle={subtitle}>
        {children}
      </PageHeader>
      <Box maw={180 * tabs.length}>
        <TabLinks label={t('sideBar.ledger')} tabs={tabs.map((tab) => ({ ...tab, current: tab.to === pathname }))} />
      </Box>
    </>
  );
}
