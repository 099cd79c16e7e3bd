import { SpendQuery, type SavingsReport } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiCalculatorVariantOutline, mdiFileSign, mdiTrendingDown, mdiTrendingUp } from '@mdi/js';
import { api } from '../../services/api';
import { useReport } from '../../services/useReport';
import { Card, FigureCard } from '../../ui/Card';
import { formatShare } from '../../ui/format';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { useMoney } from '../../ui/useMoney';
import { useUrlParams } from '../../ui/useUrlParams';
import { groupLink } from '../requests/links';
import { MissingRateBanners } from './MissingRateBanners';
import { ReportHeader } from './ReportHeader';
import { BarChart, type Bar } from './charts/BarChart';
import { ChartSkeleton, Legend } from './charts/parts';
import { GroupingFilters, groupName, NothingApproved, TruncationNote } from './grouping';

function SavingsFigures(report: SavingsReport) {
  const money = useMoney();
  const { by, total, items, unrated } = report;
  const title = t(`savingsReport.chartTitle.${by}`);
  const difference = total.saving.replace('-', '');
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
          value={money.exact(difference)}
          note={t('savingsReport.shareOfEstimates', {
            share: formatShare(Number(difference) / Number(total.estimate) || 0),
          })}
        />
      </SimpleGrid>
      <MissingRateBanners amounts={unrated} />
      <Card
        title={title}
        aside={<Legend strong={t('savingsReport.saved')} negative={t('savingsReport.aboveTheEstimate')} />}
      >
        {total.requests > 0 ? <BarChart label={title} bars={bars} /> : <NothingApproved />}
        <TruncationNote shown={items.length} />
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
