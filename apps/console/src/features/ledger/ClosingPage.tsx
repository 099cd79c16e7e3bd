import { BALANCE_REPORTS, checkMayExportOrClose, monthEndsToClose, type Closing } from '@countersign/core';
import { Anchor, Button, Group } from '@mantine/core';
import { mdiLockOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Table, type Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatDateTime, formatDay } from '../../ui/format';
import { linkTo } from '../../ui/link-to';
import { t } from '../../ui/messages';
import { EmptyState, Loaded } from '../../ui/states';
import { balanceReportName, ClosingDrawer } from './ClosingDrawer';
import { LedgerHeader } from './LedgerHeader';

const closingColumns = (timeZone: string): Column<Closing>[] => [
  { header: t('ledgerPage.closing.through'), nowrap: true, cell: ({ through }) => <b>{formatDay(through)}</b> },
  {
    header: t('ledgerPage.closing.closedBy'),
    cell: ({ closedBy, closedAt }) => <TwoLines main={closedBy.name} below={formatDateTime(closedAt, timeZone)} />,
  },
  {
    header: t('sideBar.reports'),
    cell: ({ through }) => (
      <Group gap={24}>
        {BALANCE_REPORTS.map((show) => (
          <Anchor key={show} component={Link} to={linkTo('/reports', { show, asOf: through })} inherit>
            {balanceReportName(show)}
          </Anchor>
        ))}
      </Group>
    ),
  },
];

export function ClosingPage() {
  const me = useMe();
  const period = useQuery({ queryKey: ['closed-period'], queryFn: api.ledger.closedPeriod });
  const monthEnds = period.data && monthEndsToClose(me.company.today, period.data.through);
  /** The choices stay as they were opened, since a retry may find that its first try has closed them. */
  const [choices, setChoices] = useState<string[]>();

  return (
    <>
      <LedgerHeader subtitle={t('ledgerPage.closing.subtitle')}>
        {!checkMayExportOrClose(me) && (
          <Button
            leftSection={<Icon path={mdiLockOutline} />}
            disabled={!monthEnds?.length}
            onClick={() => setChoices(monthEnds)}
          >
            {t('ledgerPage.closing.add')}
          </Button>
        )}
      </LedgerHeader>
      {monthEnds?.length === 0 && <Banner tone="green">{t('ledgerPage.closing.upToDate')}</Banner>}
      <Card flush>
        <Loaded query={period}>
          {({ closings }) =>
            closings.length === 0 ? (
              <EmptyState icon={mdiLockOutline} title={t('ledgerPage.closing.emptyTitle')}>
                {t('ledgerPage.closing.emptyHint')}
              </EmptyState>
            ) : (
              <Table
                label={t('ledgerPage.closing.tab')}
                columns={closingColumns(me.company.timeZone)}
                rows={closings}
                rowKey={({ through }) => through}
              />
            )
          }
        </Loaded>
      </Card>
      {choices && <ClosingDrawer monthEnds={choices} onClose={() => setChoices(undefined)} />}
    </>
  );
}
