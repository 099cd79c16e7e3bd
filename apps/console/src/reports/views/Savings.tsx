import { SpendQuery, type SavingsReport } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiCalculatorVariantOutline, mdiFileSign, mdiTrendingDown, mdiTrendingUp } from '@mdi/js';
import { api } from '../../api';
import { Card, FigureCard } from '../../ui/Card';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { useUrlParams } from '../../ui/useUrlParams';
import { Unrated } from '../Unrated';
import { Bars, type Bar } from '../charts/Bars';
import { ChartSkeleton, Legend } from '../charts/parts';
import { groupLink } from '../links';
import { useReport } from '../useReport';
import { formatShare, useMoney } from '../wording';
import { ReportHeader } from './ReportHeader';
import { GroupingFilters, groupName, NothingApproved, OnlyTheLargest } from './grouping';

function SavingsFigures(report: SavingsReport) {
  const money = useMoney();
  const { by, total, items, unrated } = report;
  const title = t(`savingsReport.chartTitle.${by}`);
  const gap = total.saving.replace('-', '');
  const outcome =
    Number(total.saving) < 0
      ? ({ icon: mdiTrendingUp, tone: 'red', label: t('savingsReport.aboveTheEstimates') } as const)
      : ({ icon: mdiTrendingDown, tone: 'green', label: t('savingsReport.saved') } as const);
  const bars = items.map(({ key, name, estimate, approved, saving }): Bar => ({
    key,
    label: groupName(by, name),
    detail: t('savingsReport.comparison', { approved: money.whole(approved), estimate: money.whole(estimate) }),
    value: money.whole(saving),
    parts: [{ shade: Number(saving) < 0 ? 'negative' : 'strong', size: Math.abs(Number(saving)) }],
    to: groupLink(by, key, report, { sort: 'saving', order: 'desc' }),
  }));
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <FigureCard
          icon={mdiCalculatorVariantOutline}
          label={t('savingsReport.estimated')}
          value={money.exact(total.estimate)}
          note={t('reportsPage.purchases', { count: total.requests })}
        />
        <FigureCard
          icon={mdiFileSign}
          label={t('savingsReport.approved')}
          value={money.exact(total.approved)}
          note={t('savingsReport.approvedNote')}
        />
        <FigureCard
          {...outcome}
          value={money.exact(gap)}
          note={t('savingsReport.shareOfEstimates', { share: formatShare(Number(gap) / Number(total.estimate) || 0) })}
        />
      </SimpleGrid>
      <Unrated amounts={unrated} />
      <Card
        title={title}
        aside={<Legend strong={t('savingsReport.saved')} negative={t('savingsReport.aboveTheEstimate')} />}
      >
        {total.requests > 0 ? <Bars label={title} bars={bars} /> : <NothingApproved />}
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
      <ReportHeader subtitle={t('savingsReport.subtitle')} filters={params} />
      <GroupingFilters params={params} set={set} />
      <Loaded query={query} skeleton={<ChartSkeleton />}>
        {(report) => <SavingsFigures {...report} />}
      </Loaded>
    </>
  );
}
