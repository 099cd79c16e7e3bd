import { SpendQuery, type SavingsReport } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiCalculatorVariantOutline, mdiFileSign, mdiTrendingDown, mdiTrendingUp } from '@mdi/js';
import { api } from '../../api';
import { Card, FigureCard } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Loaded } from '../../ui/states';
import { useUrlParams } from '../../ui/useUrlParams';
import { Bars, type Bar } from '../charts/Bars';
import { chartSkeleton, Legend } from '../charts/parts';
import { groupLink } from '../links';
import { Unrated } from '../Unrated';
import { useReport } from '../useReport';
import { formatShare, useMoney } from '../wording';
import { GROUPING_NAMES, GroupingFilters, groupName, nothingApproved, OnlyTheLargest } from './grouping';
import { ReportHeader } from './ReportHeader';

function SavingsFigures(report: SavingsReport) {
  const money = useMoney();
  const { by, total, items, unrated } = report;
  const title = `Savings by ${GROUPING_NAMES[by]}`;
  const gap = total.saving.replace('-', '');
  const outcome =
    Number(total.saving) < 0
      ? ({ icon: mdiTrendingUp, tone: 'red', label: 'Above the estimates' } as const)
      : ({ icon: mdiTrendingDown, tone: 'green', label: 'Saved' } as const);
  const bars = items.map(({ key, name, estimate, approved, saving }): Bar => ({
    key,
    label: groupName(by, name),
    detail: `${money.whole(approved)} against ${money.whole(estimate)}`,
    value: money.whole(saving),
    parts: [{ shade: Number(saving) < 0 ? 'negative' : 'strong', size: Math.abs(Number(saving)) }],
    to: groupLink(by, key, report, { sort: 'saving', order: 'desc' }),
  }));
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <FigureCard
          icon={mdiCalculatorVariantOutline}
          label="Estimated"
          value={money.exact(total.estimate)}
          note={formatCount(total.requests, 'purchase')}
        />
        <FigureCard
          icon={mdiFileSign}
          label="Approved"
          value={money.exact(total.approved)}
          note="The selected offers"
        />
        <FigureCard
          {...outcome}
          value={money.exact(gap)}
          note={`${formatShare(Number(gap) / Number(total.estimate) || 0)} of the estimates`}
        />
      </SimpleGrid>
      <Unrated amounts={unrated} />
      <Card title={title} aside={<Legend strong="Saved" negative="Above the estimate" />}>
        {total.requests > 0 ? <Bars label={title} bars={bars} /> : nothingApproved}
        <OnlyTheLargest shown={items.length} />
      </Card>
    </>
  );
}

export function Savings() {
  const { params, set } = useUrlParams(SpendQuery);
  const query = useReport('savings', api.reports.savings, params);
  return (
    <>
      <ReportHeader subtitle="What requesters estimated, less what was approved" filters={params} />
      <GroupingFilters params={params} set={set} />
      <Loaded query={query} skeleton={chartSkeleton}>
        {(report) => <SavingsFigures {...report} />}
      </Loaded>
    </>
  );
}
