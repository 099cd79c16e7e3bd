import { SpendQuery, type SpendReport } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiCashMultiple, mdiFileSign, mdiSigma } from '@mdi/js';
import { api } from '../../services/api';
import { useReport } from '../../services/useReport';
import { Card, FigureCard } from '../../ui/Card';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { useMoney } from '../../ui/useMoney';
import { useUrlParams } from '../../ui/useUrlParams';
import { groupLink } from '../requests/links';
import { MissingRateBanners } from './MissingRateBanners';
import { ReportHeader } from './ReportHeader';
import { BarChart } from './charts/BarChart';
import { ColumnChart } from './charts/ColumnChart';
import { ChartSkeleton, Legend, spendParts } from './charts/parts';
import { GroupingFilters, groupName, NothingApproved, TruncationNote } from './grouping';

function SpendFigures(report: SpendReport) {
  const money = useMoney();
  const { by, total, items, unrated } = report;
  const title = t(`spendReport.chartTitle.${by}`);
  const chartItems = items.map((item) => ({
    key: item.key,
    label: groupName(by, item.name),
    detail: t('spendReport.groupDetail', { count: item.requests, spent: money.whole(item.spent) }),
    value: by === 'month' ? money.short(item.total) : money.whole(item.total),
    parts: spendParts(item),
    to: groupLink(by, item.key, report),
  }));
  const chart =
    by === 'month' ? <ColumnChart label={title} columns={chartItems} /> : <BarChart label={title} bars={chartItems} />;
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <FigureCard
          icon={mdiCashMultiple}
          label={t('budgetFigure.spent')}
          value={money.exact(total.spent)}
          note={t('spendReport.paidSoFar')}
        />
        <FigureCard
          icon={mdiFileSign}
          label={t('budgetFigure.committed')}
          value={money.exact(total.committed)}
          note={t('budgetFigure.committedNote')}
        />
        <FigureCard
          icon={mdiSigma}
          label={t('spendReport.together')}
          value={money.exact(total.total)}
          note={t('reportsPage.purchases', { count: total.requests })}
        />
      </SimpleGrid>
      <MissingRateBanners amounts={unrated} />
      <Card title={title} aside={<Legend strong={t('budgetFigure.spent')} soft={t('budgetFigure.committed')} />}>
        {total.requests > 0 ? chart : <NothingApproved />}
        <TruncationNote shown={items.length} />
      </Card>
    </>
  );
}

export function Spend() {
  const { params, set } = useUrlParams(SpendQuery);
  const query = useReport('spend', api.reports.spend, params);
  return (
    <>
      <ReportHeader subtitle={t('spendReport.subtitle')} filters={params} />
      <GroupingFilters params={params} set={set} />
      <Loaded query={query} skeleton={<ChartSkeleton />}>
        {(report) => <SpendFigures {...report} />}
      </Loaded>
    </>
  );
}
