import { isStopped, type ReportedRequest } from '@countersign/core';
import { Anchor, Stack } from '@mantine/core';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { StageBadge, StatusBadge } from '../../ui/badges';
import { EMPTY_CELL, formatDay, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { requestUrl } from './links';

type Identified = Pick<ReportedRequest, 'id' | 'number'>;

export function RequestLink({ request }: { request: Identified }) {
  return (
    <Anchor href={requestUrl(request)} c="dimmed" fw={400} style={{ whiteSpace: 'nowrap' }}>
      {request.number}
    </Anchor>
  );
}

function Progress({ request }: { request: ReportedRequest }) {
  const { stage, status, orderState } = request;
  if (isStopped(request)) return <StatusBadge status={status} />;
  return (
    <Stack gap={4} align="flex-start">
      <StageBadge stage={stage} />
      {orderState && <StatusBadge status={orderState} />}
    </Stack>
  );
}

/** Spread into a table whose rows are requests. */
export const REQUEST_ROW_PROPS = {
  rowKey: ({ id }: Identified) => id,
  open: {
    label: ({ number }: Identified) => t('common.openNamed', { name: number }),
    run: (request: Identified) => location.assign(requestUrl(request)),
  },
};

const dayOrNothing = (day: string | null) => (day ? formatDay(day) : EMPTY_CELL);

export const requestColumns = () =>
  ({
    number: { header: t('requestColumn.number'), sort: 'number', cell: (request) => <RequestLink request={request} /> },
    title: { header: t('requestColumn.title'), sort: 'title', cell: ({ title }) => <b>{title}</b> },
    requester: {
      header: t('requestColumn.requester'),
      sort: 'requester',
      cell: ({ requester, department }) => <TwoLines main={requester.name} below={department} />,
    },
    costCentre: {
      header: t('common.costCentre'),
      sort: 'costCentre',
      minor: true,
      cell: ({ costCentre }) => costCentre,
    },
    category: {
      header: t('common.category'),
      sort: 'category',
      minor: true,
      cell: ({ category }) => category?.name ?? EMPTY_CELL,
    },
    supplier: { header: t('common.supplier'), sort: 'supplier', cell: ({ supplier }) => supplier?.name ?? EMPTY_CELL },
    stage: {
      header: t('requestColumn.stage'),
      sort: 'stage',
      cell: (request) => <Progress request={request} />,
    },
    approvedOn: {
      header: t('requestColumn.approved'),
      sort: 'approvedOn',
      minor: true,
      nowrap: true,
      cell: ({ approvedOn }) => dayOrNothing(approvedOn),
    },
    dueOn: { header: t('requestColumn.due'), sort: 'dueOn', nowrap: true, cell: ({ dueOn }) => dayOrNothing(dueOn) },
    total: {
      header: t('requestColumn.total'),
      sort: 'total',
      align: 'right',
      cell: ({ total }) => <b>{formatMoney(total)}</b>,
    },
  }) satisfies Record<string, Column<ReportedRequest>>;

export const unsortable = (column: Column<ReportedRequest>): Column<ReportedRequest> => ({
  ...column,
  sort: undefined,
});
