import { SpendQuery, type SpendReport } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiCashMultiple, mdiFileSign, mdiSigma } from '@mdi/js';
import { api } from '../../api';
import { Card, FigureCard } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Loaded } from '../../ui/states';
import { useUrlParams } from '../../ui/useUrlParams';
import { Bars } from '../charts/Bars';
import { Columns } from '../charts/Columns';
import { chartSkeleton, Legend, spendParts } from '../charts/parts';
import { groupLink } from '../links';
import { Unrated } from '../Unrated';
import { useReport } from '../useReport';
import { useMoney } from '../wording';
import { GROUPING_NAMES, GroupingFilters, groupName, nothingApproved, OnlyTheLargest } from './grouping';
import { ReportHeader } from './ReportHeader';

function SpendFigures(report: SpendReport) {
  const money = useMoney();
  const { by, total, items, unrated } = report;
  const title = `Spend by ${GROUPING_NAMES[by]}`;
  const marks = items.map((item) => ({
    key: item.key,
    label: groupName(by, item.name),
    detail: `${formatCount(item.requests, 'purchase')} · ${money.whole(item.spent)} spent`,
    value: by === 'month' ? money.short(item.total) : money.whole(item.total),
    parts: spendParts(item),
    to: groupLink(by, item.key, report),
  }));
  const chart = by === 'month' ? <Columns label={title} columns={marks} /> : <Bars label={title} bars={marks} />;
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <FigureCard icon={mdiCashMultiple} label="Spent" value={money.exact(total.spent)} note="Paid so far" />
        <FigureCard
          icon={mdiFileSign}
          label="Committed"
          value={money.exact(total.committed)}
          note="Approved, not yet paid"
        />
        <FigureCard
          icon={mdiSigma}
          label="Together"
          value={money.exact(total.total)}
          note={formatCount(total.requests, 'purchase')}
        />
      </SimpleGrid>
      <Unrated amounts={unrated} />
      <Card title={title} aside={<Legend strong="Spent" soft="Committed" />}>
        {total.requests > 0 ? chart : nothingApproved}
        <OnlyTheLargest shown={items.length} />
      </Card>
    </>
  );
}

export function Spend() {
  const { params, set } = useUrlParams(SpendQuery);
  const query = useReport('spend', api.reports.spend, params);
  return (
    <>
      <ReportHeader subtitle="Purchases by the day of their final approval, without recoverable tax" filters={params} />
      <GroupingFilters params={params} set={set} />
      <Loaded query={query} skeleton={chartSkeleton}>
        {(report) => <SpendFigures {...report} />}
      </Loaded>
    </>
  );
}
