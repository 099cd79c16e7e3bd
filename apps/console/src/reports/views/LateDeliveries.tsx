import { PagedRequests, PeriodQuery, type LateDeliveriesReport, type ReportedRequest } from '@countersign/core';
import { mdiClockAlertOutline, mdiTruckCheckOutline } from '@mdi/js';
import { api } from '../../api';
import { Badge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { FilterBar } from '../../ui/filters';
import { formatCount, formatDay, formatDecimal } from '../../ui/format';
import { PagedTable } from '../../ui/PagedTable';
import { EmptyState, Loaded } from '../../ui/states';
import type { Column } from '../../ui/Table';
import { usePagedList } from '../../ui/usePagedList';
import { useUrlParams } from '../../ui/useUrlParams';
import { Bars, type Bar } from '../charts/Bars';
import { chartSkeleton, Legend } from '../charts/parts';
import { requestsLink } from '../links';
import { PeriodMenu } from '../PeriodMenus';
import { OPENS_REQUESTS, REQUEST_COLUMNS, TwoLines } from '../request-columns';
import { useReport } from '../useReport';
import { ReportHeader } from './ReportHeader';

const SUPPLIERS_SHOWN = 5;

const { number, title, supplier, dueOn, total } = REQUEST_COLUMNS;
const COLUMNS: Column<ReportedRequest>[] = [
  number,
  title,
  supplier,
  {
    ...dueOn,
    minor: true,
    cell: (request) => {
      const [missed] = request.missedDates;
      return <TwoLines main={dueOn.cell(request)} below={missed && `Missed ${formatDay(missed.dueOn)}`} />;
    },
  },
  {
    header: 'Delivered',
    nowrap: true,
    cell: ({ deliveredOn }) =>
      deliveredOn ? formatDay(deliveredOn) : <Badge tone="amber" icon={mdiClockAlertOutline} label="Still open" />,
  },
  { header: 'Late by', align: 'right', cell: ({ daysLate }) => formatCount(daysLate, 'day') },
  { ...total, minor: true },
];

const noneLate = (
  <EmptyState icon={mdiTruckCheckOutline} title="No late deliveries">
    Nothing was overdue in this period.
  </EmptyState>
);

function LateFigures({ from, to, items }: LateDeliveriesReport) {
  const list = usePagedList({
    name: 'late deliveries',
    schema: PagedRequests,
    defaults: { dated: 'late', from, to, sort: 'dueOn', order: 'desc' },
    fetch: api.reports.requests,
  });
  const bars = items.slice(0, SUPPLIERS_SHOWN).map(({ key, name, late, stillOpen }): Bar => ({
    key,
    label: name,
    detail: stillOpen > 0 ? `${formatDecimal(stillOpen)} still open` : 'All have arrived',
    value: `${formatDecimal(late)} late`,
    parts: [
      { shade: 'strong', size: stillOpen },
      { shade: 'soft', size: late - stillOpen },
    ],
    to: requestsLink({ dated: 'late', from, to, supplierId: key }),
  }));
  return (
    <>
      {bars.length > 0 && (
        <Card title="Most often late" aside={<Legend strong="Still open" soft="Arrived late" />}>
          <Bars label="Most often late" bars={bars} />
        </Card>
      )}
      <Card flush>
        <PagedTable label="Late deliveries" list={list} columns={COLUMNS} empty={noneLate} {...OPENS_REQUESTS} />
      </Card>
    </>
  );
}

export function LateDeliveries() {
  const { params, set } = useUrlParams(PeriodQuery);
  const query = useReport('late-deliveries', api.reports.lateDeliveries, params);
  return (
    <>
      <ReportHeader
        subtitle="Deliveries that were overdue in the period. A new date does not remove the days already late"
        filters={params}
      />
      <FilterBar>
        <PeriodMenu {...params} onChange={set} />
      </FilterBar>
      <Loaded query={query} skeleton={chartSkeleton}>
        {(report) => <LateFigures {...report} />}
      </Loaded>
    </>
  );
}
