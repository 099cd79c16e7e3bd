import { YearQuery } from '@countersign/core';
import { Anchor, Grid } from '@mantine/core';
import { Link } from 'react-router';
import { api } from '../../api';
import { Checklist } from '../../checklist/Checklist';
import { useMe } from '../../session/me';
import { ExportButton } from '../../spreadsheets/ExportButton';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/PageHeader';
import { Table } from '../../ui/Table';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { useUrlParams } from '../../ui/useUrlParams';
import { YearMenu } from '../PeriodMenus';
import { UnratedInBudget } from '../Unrated';
import { BudgetChart, BudgetLegend } from '../charts/BudgetChart';
import { StageTimesCard } from '../charts/StageTimesCard';
import { ChartSkeleton } from '../charts/parts';
import { linkTo } from '../links';
import { OPENS_REQUESTS } from '../request-columns';
import { useReport } from '../useReport';
import { NothingWaiting, waitingColumns } from '../waiting-columns';
import { formatPeriod } from '../wording';
import { Figures, FiguresSkeleton } from './Figures';
import { NeedsAttention } from './NeedsAttention';

const COST_CENTRES_SHOWN = 6;
const WAITING_SHOWN = 5;

export function Overview() {
  const { company } = useMe();
  const { params, set } = useUrlParams(YearQuery);
  const overview = useReport('overview', api.reports.overview, params);
  const budgets = useReport('budgets', api.reports.budgets, params);
  const chosenYear = params.year === undefined ? undefined : budgets.data;
  const stageTimes = useReport('stage-times', api.reports.stageTimes, { from: chosenYear?.from, to: chosenYear?.to });
  const waiting = useReport('waiting', api.reports.waiting, { limit: WAITING_SHOWN });
  const costCentres = budgets.data?.items.length ?? 0;

  return (
    <>
      <PageHeader
        title={t('overviewPage.title')}
        subtitle={
          overview.data &&
          t('overviewPage.subtitle', { period: formatPeriod(overview.data, company.today), currency: company.currency })
        }
      >
        <YearMenu year={params.year} onChange={set} />
        <ExportButton name="budgets" filters={params} variant="filled" />
      </PageHeader>
      <Checklist />
      <Loaded query={overview} skeleton={<FiguresSkeleton />}>
        {(report) => (
          <>
            <Figures {...report} />
            <UnratedInBudget budget={report.budget} />
          </>
        )}
      </Loaded>
      <NeedsAttention />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 6, xl: 7 }} display="grid">
          <Card title={t('budgetsReport.chartTitle')} aside={<BudgetLegend />}>
            <Loaded query={budgets} skeleton={<ChartSkeleton />}>
              {(report) => <BudgetChart report={report} most={COST_CENTRES_SHOWN} />}
            </Loaded>
            {costCentres > COST_CENTRES_SHOWN && (
              <Anchor component={Link} to={linkTo('/reports', params)} display="inline-block" fz={13} mt={12}>
                {t('overviewPage.allCostCentres', { count: costCentres })}
              </Anchor>
            )}
          </Card>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 6, xl: 5 }} display="grid">
          <StageTimesCard query={stageTimes} />
        </Grid.Col>
      </Grid>
      <Card
        flush
        title={t('waitingReport.title')}
        aside={
          <Anchor component={Link} to="/reports?show=waiting" fz={13}>
            {t('overviewPage.allOpenRequests')}
          </Anchor>
        }
      >
        <Loaded query={waiting}>
          {({ items }) =>
            items.length > 0 ? (
              <Table label={t('waitingReport.title')} columns={waitingColumns()} rows={items} {...OPENS_REQUESTS} />
            ) : (
              <NothingWaiting />
            )
          }
        </Loaded>
      </Card>
    </>
  );
}
