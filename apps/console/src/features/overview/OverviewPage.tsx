import { YearQuery } from '@countersign/core';
import { Anchor, Grid } from '@mantine/core';
import { Link } from 'react-router';
import { YearMenu } from '../../company/YearMenu';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { useReport } from '../../services/useReport';
import { Card } from '../../ui/Card';
import { ExportButton } from '../../ui/ExportButton';
import { PageHeader } from '../../ui/PageHeader';
import { Table } from '../../ui/Table';
import { formatPeriod } from '../../ui/format';
import { linkTo } from '../../ui/link-to';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { useUrlParams } from '../../ui/useUrlParams';
import { WaitingAccounts } from '../bank-accounts/links';
import { BudgetMissingRateBanners } from '../reports/MissingRateBanners';
import { BudgetChart, BudgetLegend } from '../reports/charts/BudgetChart';
import { StageTimesCard } from '../reports/charts/StageTimesCard';
import { ChartSkeleton } from '../reports/charts/parts';
import { NothingWaiting, waitingColumns } from '../reports/waiting-columns';
import { REQUEST_ROW_PROPS } from '../requests/request-columns';
import { Checklist } from '../setup/Checklist';
import { ProposedSuppliers } from '../suppliers/ProposedSuppliers';
import { KeyFigures, KeyFiguresSkeleton } from './KeyFigures';
import { NeedsAttention } from './NeedsAttention';

const COST_CENTRES_SHOWN = 6;
const WAITING_SHOWN = 5;

export function OverviewPage() {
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
      <Loaded query={overview} skeleton={<KeyFiguresSkeleton />}>
        {(report) => (
          <>
            <KeyFigures {...report} />
            <BudgetMissingRateBanners budget={report.budget} />
          </>
        )}
      </Loaded>
      <WaitingAccounts />
      <NeedsAttention />
      <ProposedSuppliers />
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
              <Table label={t('waitingReport.title')} columns={waitingColumns()} rows={items} {...REQUEST_ROW_PROPS} />
            ) : (
              <NothingWaiting />
            )
          }
        </Loaded>
      </Card>
    </>
  );
}
