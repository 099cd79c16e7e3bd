import { PageQuery, type BankFileSummary } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiBankOutline, mdiBankTransferOut } from '@mdi/js';
import { Link, useNavigate } from 'react-router';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatDay } from '../../ui/format';
import { formatAmounts } from '../../ui/format-lists';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { BankHeader } from './BankHeader';
import { bankFilePath } from './queries';
import { BankBadge } from './transfer-parts';

const columns = (): Column<BankFileSummary>[] => [
  {
    header: t('bankFile.column.executeOn'),
    nowrap: true,
    cell: ({ executeOn, messageId }) => <TwoLines main={<b>{formatDay(executeOn)}</b>} below={messageId} />,
  },
  {
    header: t('bankPage.madeBy'),
    minor: true,
    cell: ({ madeBy, madeOn }) => <TwoLines main={madeBy} below={formatDay(madeOn)} />,
  },
  {
    header: t('bankPage.transfers'),
    cell: ({ sepaCount, byHandCount }) => (
      <TwoLines
        main={t('bankPage.transferCount', { count: sepaCount + byHandCount })}
        below={byHandCount > 0 && t('bankPage.byHandCount', { count: byHandCount })}
      />
    ),
  },
  { header: t('requestColumn.total'), align: 'right', cell: ({ totals }) => <b>{formatAmounts(totals)}</b> },
  { header: t('bankPage.state'), cell: ({ status }) => <BankBadge status={status} /> },
];

export function BankFilesPage() {
  const navigate = useNavigate();
  const list = usePagedList({ name: 'bank files', schema: PageQuery, fetch: api.bankFiles.list });
  return (
    <>
      <BankHeader shown="files">
        <UnlessReadOnly>
          <Button component={Link} to="/invoices" leftSection={<Icon path={mdiBankTransferOut} />}>
            {t('bankPage.payInvoices')}
          </Button>
        </UnlessReadOnly>
      </BankHeader>
      <Card flush>
        <PagedTable
          label={t('bankPage.tab.files')}
          list={list}
          columns={columns()}
          rowKey={({ id }) => id}
          open={{
            label: ({ messageId }) => t('common.openNamed', { name: messageId }),
            run: (file) => navigate(bankFilePath(file)),
          }}
          empty={
            <EmptyState icon={mdiBankOutline} title={t('bankPage.emptyTitle')}>
              {t('bankPage.emptyHint')}
            </EmptyState>
          }
        />
      </Card>
    </>
  );
}
