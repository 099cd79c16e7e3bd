import { PagedRequests, PeriodQuery, type LateDeliveriesReport, type ReportedRequest } from '@countersign/core';
import { mdiClockAlertOutline, mdiTruckCheckOutline } from '@mdi/js';
import { api } from '../../services/api';
import { useReport } from '../../services/useReport';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge, StatusBadge } from '../../ui/badges';
import { FilterBar } from '../../ui/filters';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState, Loaded } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { useUrlParams } from '../../ui/useUrlParams';
import { requestsLink } from '../requests/links';
import { REQUEST_ROW_PROPS, requestColumns } from '../requests/request-columns';
import { PeriodMenu } from './PeriodMenus';
import { ReportHeader } from './ReportHeader';
import { BarChart, type Bar } from './charts/BarChart';
import { ChartSkeleton, Legend } from './charts/parts';

const SUPPLIERS_SHOWN = 5;

function outcomeCell({ deliveredOn, orderEndedOn }: ReportedRequest) {
  if (orderEndedOn) return <TwoLines main={<StatusBadge status="ended" />} below={formatDay(orderEndedOn)} />;
  if (deliveredOn) return formatDay(deliveredOn);
  return <Badge tone="amber" icon={mdiClockAlertOutline} label={t('lateDeliveriesReport.stillOpen')} />;
}

function describeOutcomes({ stillOpen, ended }: Omit<LateDeliveriesReport['total'], 'late'>): string {
  const items = [
    ...(stillOpen > 0 ? [t('lateDeliveriesReport.stillOpenCount', { count: stillOpen })] : []),
    ...(ended > 0 ? [t('lateDeliveriesReport.endedCount', { count: ended })] : []),
  ];
  return items.length > 0 ? t('common.commaList', { items }) : t('lateDeliveriesReport.allHaveArrived');
}

function lateColumns(): Column<ReportedRequest>[] {
  const { number, title, supplier, dueOn, total } = requestColumns();
  return [
    number,
    title,
    supplier,
    {
      ...dueOn,
      minor: true,
      cell: (request) => {
        const [missed] = request.missedDates;
        return (
          <TwoLines
            main={dueOn.cell(request)}
            below={missed && t('lateDeliveriesReport.missed', { day: formatDay(missed.dueOn) })}
          />
        );
      },
    },
    {
      header: t('lateDeliveriesReport.delivered'),
      nowrap: true,
      cell: outcomeCell,
    },
    {
      header: t('lateDeliveriesReport.lateBy'),
      align: 'right',
      cell: ({ daysLate }) => t('reportsPage.days', { count: daysLate }),
    },
    { ...total, minor: true },
  ];
}

function NoLateDeliveries() {
  return (
    <EmptyState icon={mdiTruckCheckOutline} title={t('lateDeliveriesReport.emptyTitle')}>
      {t('lateDeliveriesReport.emptyHint')}
    </EmptyState>
  );
}

function LateFigures({ from, to, total, items }: LateDeliveriesReport) {
  const list = usePagedList({
    name: 'late deliveries',
    schema: PagedRequests,
    defaults: { dated: 'late', from, to, sort: 'dueOn', order: 'desc' },
    fetch: api.reports.requests,
  });
  const bars = items.slice(0, SUPPLIERS_SHOWN).map(({ key, name, late, stillOpen, ended }): Bar => ({
    key,
    label: name,
    detail: describeOutcomes({ stillOpen, ended }),
    value: t('lateDeliveriesReport.lateCount', { count: late }),
    parts: [
      { shade: 'strong', size: stillOpen },
      { shade: 'soft', size: late - stillOpen },
    ],
    to: requestsLink({ dated: 'late', from, to, supplierId: key }),
  }));
  const noLongerOpen = t(`lateDeliveriesReport.${total.ended > 0 ? 'arrivedLateOrEnded' : 'arrivedLate'}`);
  return (
    <>
      {bars.length > 0 && (
        <Card
          title={t('lateDeliveriesReport.chartTitle')}
          aside={<Legend strong={t('lateDeliveriesReport.stillOpen')} soft={noLongerOpen} />}
        >
          <BarChart label={t('lateDeliveriesReport.chartTitle')} bars={bars} />
        </Card>
      )}
      <Card flush>
        <PagedTable
          label={t('lateDeliveriesReport.tableLabel')}
          list={list}
          columns={lateColumns()}
          empty={<NoLateDeliveries />}
          {...REQUEST_ROW_PROPS}
        />
      </Card>
    </>
  );
}

export function LateDeliveries() {
  const { params, set } = useUrlParams(PeriodQuery);
  const query = useReport('late-deliveries', api.reports.lateDeliveries, params);
  return (
    <>
      <ReportHeader subtitle={t('lateDeliveriesReport.subtitle')} filters={params} />
      <FilterBar>
        <PeriodMenu {...params} onChange={set} />
      </FilterBar>
      <Loaded query={query} skeleton={<ChartSkeleton />}>
        {(report) => <LateFigures {...report} />}
      </Loaded>
    </>
  );
}
