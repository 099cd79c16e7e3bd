import { YearQuery } from '@countersign/core';
import { Anchor, Grid } from '@mantine/core';
import { Link } from 'react-router';
import { api } from '../../api';
import { Checklist } from '../../checklist/Checklist';
import { useMe } from '../../session/me';
import { ExportButton } from '../../spreadsheets/ExportButton';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { PageHeader } from '../../ui/PageHeader';
import { Loaded } from '../../ui/states';
import { Table } from '../../ui/Table';
import { useUrlParams } from '../../ui/useUrlParams';
import { BudgetChart, budgetLegend } from '../charts/BudgetChart';
import { chartSkeleton } from '../charts/parts';
import { StageTimesCard } from '../charts/StageTimesCard';
import { linkTo } from '../links';
import { YearMenu } from '../PeriodMenus';
import { OPENS_REQUESTS } from '../request-columns';
import { UnratedInBudget } from '../Unrated';
import { useReport } from '../useReport';
import { nothingWaits, WAITING_COLUMNS } from '../waiting-columns';
import { formatPeriod } from '../wording';
import { Figures, figuresSkeleton } from './Figures';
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
        title="Overview"
        subtitle={overview.data && `${formatPeriod(overview.data, company.today)}, in ${company.currency}`}
      >
        <YearMenu year={params.year} onChange={set} />
        <ExportButton name="budgets" filters={params} variant="filled" />
      </PageHeader>
      <Checklist />
      <Loaded query={overview} skeleton={figuresSkeleton}>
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
          <Card title="Spend by cost centre" aside={budgetLegend}>
            <Loaded query={budgets} skeleton={chartSkeleton}>
              {(report) => <BudgetChart report={report} most={COST_CENTRES_SHOWN} />}
            </Loaded>
            {costCentres > COST_CENTRES_SHOWN && (
              <Anchor component={Link} to={linkTo('/reports', params)} display="inline-block" fz={13} mt={12}>
                See all {formatCount(costCentres, 'cost centre')}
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
        title="Waiting longest"
        aside={
          <Anchor component={Link} to="/reports?show=waiting" fz={13}>
            See all open requests
          </Anchor>
        }
      >
        <Loaded query={waiting}>
          {({ items }) =>
            items.length > 0 ? (
              <Table label="Waiting longest" columns={WAITING_COLUMNS} rows={items} {...OPENS_REQUESTS} />
            ) : (
              nothingWaits
            )
          }
        </Loaded>
      </Card>
    </>
  );
}
