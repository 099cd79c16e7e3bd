import { PagedRequests, type ReportedRequest } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiClipboardTextOutline, mdiMagnify } from '@mdi/js';
import { Link, useLocation } from 'react-router';
import { useHasCategories } from '../../company/queries';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { ExportButton } from '../../ui/ExportButton';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { useMoney } from '../../ui/useMoney';
import { usePagedList } from '../../ui/usePagedList';
import { DossiersItem } from './DossiersItem';
import { RequestFilters } from './RequestFilters';
import { REQUEST_ROW_PROPS, requestColumns, RequestLink } from './request-columns';

function NoMatch() {
  return (
    <EmptyState
      icon={mdiMagnify}
      title={t('requestsPage.noMatchTitle')}
      action={
        <Button component={Link} to="/requests" variant="outline">
          {t('requestsPage.clearTheFilters')}
        </Button>
      }
    >
      {t('requestsPage.noMatchHint')}
    </EmptyState>
  );
}

function NoRequests() {
  return (
    <EmptyState
      icon={mdiClipboardTextOutline}
      title={t('requestsPage.emptyTitle')}
      action={
        <Button component="a" href="/app/" variant="outline">
          {t('common.openApp')}
        </Button>
      }
    >
      {t('requestsPage.emptyHint')}
    </EmptyState>
  );
}

export function RequestsPage() {
  const money = useMoney();
  const filtered = useLocation().search !== '';
  const list = usePagedList({
    name: 'requests',
    schema: PagedRequests,
    defaults: { sort: 'number', order: 'desc' },
    fetch: api.reports.requests,
  });
  const sums = list.query.data;
  const { number, title, requester, costCentre, category, supplier, stage, total } = requestColumns();
  const chargedTo = useHasCategories() ? [costCentre, category] : [costCentre];
  const numberAndDay: Column<ReportedRequest> = {
    ...number,
    cell: (request) => <TwoLines main={<RequestLink request={request} />} below={formatDay(request.submittedOn)} />,
  };
  const saving: Column<ReportedRequest> = {
    header: t('requestsPage.saving'),
    sort: 'saving',
    align: 'right',
    cell: (row) => money.exact(row.saving),
  };
  const columns: Column<ReportedRequest>[] =
    list.params.sort === 'saving'
      ? [numberAndDay, title, ...chargedTo, supplier, stage, total, saving]
      : [numberAndDay, title, { ...requester, minor: true, width: 130 }, ...chargedTo, supplier, stage, total];

  return (
    <>
      <PageHeader
        title={t('requestsPage.title')}
        subtitle={
          sums &&
          t('requestsPage.totals', {
            count: sums.total,
            spent: money.whole(sums.spent),
            committed: money.whole(sums.committed),
          })
        }
      >
        <ExportButton name="requests" filters={list.params} variant="filled">
          <DossiersItem filter={list.params} total={sums?.total} />
        </ExportButton>
      </PageHeader>
      <RequestFilters filter={list.params} set={list.set} />
      <Card flush>
        <PagedTable
          label={t('requestsPage.title')}
          list={list}
          columns={columns}
          empty={filtered ? <NoMatch /> : <NoRequests />}
          {...REQUEST_ROW_PROPS}
        />
      </Card>
    </>
  );
}
