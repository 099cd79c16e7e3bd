import { checkMayExportOrClose, PageQuery, type LedgerExport } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiBookArrowRightOutline, mdiFolderZipOutline, mdiPlus, mdiPound } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { DownloadItem, FormatMenu } from '../../ui/FormatMenu';
import { Icon } from '../../ui/Icon';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatDateTime, formatDay, formatDecimal } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { ExportDrawer } from './ExportDrawer';
import { FixedAccountsDrawer } from './FixedAccountsDrawer';
import { LedgerHeader } from './LedgerHeader';
import { RestoredNotice } from './RestoredNotice';

function Downloads({ id }: LedgerExport) {
  return (
    <FormatMenu
      label={t('ledgerPage.exports.download')}
      size="xs"
      inTable
      urlOf={(format) => api.ledger.fileEndpoint(id, `journal.${format}`).url}
    >
      <DownloadItem href={api.ledger.fileEndpoint(id, 'documents.zip').url} icon={mdiFolderZipOutline}>
        {t('ledgerPage.exports.zip')}
      </DownloadItem>
    </FormatMenu>
  );
}

const exportColumns = (timeZone: string): Column<LedgerExport>[] => [
  {
    header: t('ledgerPage.exports.export'),
    nowrap: true,
    cell: ({ number }) => <b>{t('ledgerPage.exports.name', { number: number ?? '' })}</b>,
  },
  { header: t('ledgerPage.exports.through'), nowrap: true, cell: ({ through }) => formatDay(through) },
  {
    header: t('ledgerPage.exports.madeBy'),
    cell: ({ madeBy, madeAt }) => <TwoLines main={madeBy.name} below={formatDateTime(madeAt, timeZone)} />,
  },
  { header: t('ledgerPage.exports.entries'), align: 'right', cell: ({ entries }) => formatDecimal(entries) },
  {
    header: t('ledgerPage.exports.documents'),
    align: 'right',
    minor: true,
    cell: ({ documents }) => formatDecimal(documents),
  },
  { header: t('ledgerPage.exports.download'), heading: null, align: 'right', cell: (row) => <Downloads {...row} /> },
];

export function ExportsPage() {
  const me = useMe();
  const list = usePagedList({ name: 'ledger-exports', schema: PageQuery, fetch: api.ledger.exports });
  const accounts = useQuery({ queryKey: ['fixed-accounts'], queryFn: api.ledger.fixedAccounts }).data;
  const [drawer, setDrawer] = useState<'export' | 'accounts'>();
  const close = () => setDrawer(undefined);
  const { items: [latest] = [], restoredBackupOf } = list.query.data ?? {};

  return (
    <>
      <LedgerHeader subtitle={t('ledgerPage.exports.subtitle')}>
        <Button variant="outline" leftSection={<Icon path={mdiPound} />} onClick={() => setDrawer('accounts')}>
          {t('ledgerPage.accounts.title')}
        </Button>
        {!checkMayExportOrClose(me) && (
          <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setDrawer('export')}>
            {t('ledgerPage.exports.add')}
          </Button>
        )}
      </LedgerHeader>
      {restoredBackupOf && <RestoredNotice takenAt={restoredBackupOf} />}
      <Card flush>
        <PagedTable
          label={t('ledgerPage.exports.tab')}
          list={list}
          columns={exportColumns(me.company.timeZone)}
          rowKey={({ id }) => id}
          empty={
            <EmptyState icon={mdiBookArrowRightOutline} title={t('ledgerPage.exports.emptyTitle')}>
              {t('ledgerPage.exports.emptyHint')}
            </EmptyState>
          }
        />
      </Card>
      {drawer === 'export' && list.query.data && <ExportDrawer latest={latest} onClose={close} />}
      {drawer === 'accounts' && accounts && <FixedAccountsDrawer stored={accounts} onClose={close} />}
    </>
  );
}
