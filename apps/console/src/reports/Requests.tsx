import { PagedRequests, type ReportedRequest } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiClipboardTextOutline, mdiMagnify } from '@mdi/js';
import { Link, useLocation } from 'react-router';
import { api } from '../api';
import { ExportButton } from '../spreadsheets/ExportButton';
import { Card } from '../ui/Card';
import { formatCount, formatDay } from '../ui/format';
import { PagedTable } from '../ui/PagedTable';
import { PageHeader } from '../ui/PageHeader';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/Table';
import { usePagedList } from '../ui/usePagedList';
import { OPENS_REQUESTS, REQUEST_COLUMNS, RequestLink, TwoLines } from './request-columns';
import { RequestFilters } from './RequestFilters';
import { useMoney } from './wording';

const { number, title, requester, costCentre, supplier, stage, total } = REQUEST_COLUMNS;
const numberAndDay: Column<ReportedRequest> = {
  ...number,
  cell: (request) => <TwoLines main={<RequestLink request={request} />} below={formatDay(request.submittedOn)} />,
};

const noMatch = (
  <EmptyState
    icon={mdiMagnify}
    title="No request matches"
    action={
      <Button component={Link} to="/requests" variant="outline">
        Clear the filters
      </Button>
    }
  >
    Try other words, or fewer filters.
  </EmptyState>
);

const noneYet = (
  <EmptyState
    icon={mdiClipboardTextOutline}
    title="No requests yet"
    action={
      <Button component="a" href="/app/" variant="outline">
        Open the app
      </Button>
    }
  >
    People raise requests in the app. Those that you may see are listed here.
  </EmptyState>
);

export function Requests() {
  const money = useMoney();
  const filtered = useLocation().search !== '';
  const list = usePagedList({
    name: 'requests',
    schema: PagedRequests,
    defaults: { sort: 'number', order: 'desc' },
    fetch: api.reports.requests,
  });
  const sums = list.query.data;
  const saving: Column<ReportedRequest> = {
    header: 'Saving',
    sort: 'saving',
    align: 'right',
    cell: (row) => money.exact(row.saving),
  };
  const columns: Column<ReportedRequest>[] =
    list.params.sort === 'saving'
      ? [numberAndDay, title, costCentre, supplier, stage, total, saving]
      : [numberAndDay, title, requester, costCentre, { ...supplier, minor: true }, stage, total];

  return (
    <>
      <PageHeader
        title="Requests"
        subtitle={
          sums &&
          `${formatCount(sums.total, 'request')} · ${money.whole(sums.spent)} spent · ${money.whole(sums.committed)} committed`
        }
      >
        <ExportButton name="requests" filters={list.params} variant="filled" />
      </PageHeader>
      <RequestFilters filter={list.params} set={list.set} />
      <Card flush>
        <PagedTable
          label="Requests"
          list={list}
          columns={columns}
          empty={filtered ? noMatch : noneYet}
          {...OPENS_REQUESTS}
        />
      </Card>
    </>
  );
}
