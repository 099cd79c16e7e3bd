import { caseless, CostCentreQuery, financialYear, type CostCentre, type Decimal } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiWalletOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ReviewerNames } from '../../company/ReviewerNames';
import { YearMenu } from '../../company/YearMenu';
import { useCalendar } from '../../company/financial-years';
import { ActiveChips, ListActions, NothingMatches } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { StatusBadge } from '../../ui/badges';
import { FilterBar, SearchBox } from '../../ui/filters';
import { EMPTY_CELL, formatDay, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { UnlessReadOnly, useEditLabel } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { CopyBudgets } from './CopyBudgets';
import { CostCentreDrawer } from './CostCentreDrawer';

function NoCostCentres() {
  return (
    <EmptyState icon={mdiWalletOutline} title={t('costCentresPage.emptyTitle')}>
      {t('costCentresPage.emptyHint')}
    </EmptyState>
  );
}

export function CostCentresPage() {
  const { currency } = useMe().company;
  const list = usePagedList({
    name: 'cost-centres',
    schema: CostCentreQuery,
    defaults: { active: 'true', sort: 'code', total: 'true' },
    fetch: api.costCentres.list,
  });
  const { costCentres: counts, reviews } = useSummary().data ?? {};
  const chosen = { year: list.params.year };
  const { data: year } = useQuery({
    queryKey: ['cost-centre-budgets', chosen],
    queryFn: () => api.reports.budgets(chosen),
  });
  const shownYear = financialYear(useCalendar(), chosen.year).year;
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<{ centre?: CostCentre }>();

  const budgets = new Map(year?.items.map((budget) => [caseless(budget.code), budget]));
  const budgetOf = ({ code }: CostCentre) => budgets.get(caseless(code));
  const money = (amount: Decimal | null | undefined) => (amount ? formatMoney({ amount, currency }) : EMPTY_CELL);
  const left = (amount: Decimal | null | undefined) =>
    amount?.startsWith('-') ? (
      <Text span fw={600} c="var(--cs-red-text)">
        {t('budgetFigure.overBy', { amount: money(amount.slice(1)) })}
      </Text>
    ) : (
      <b>{money(amount)}</b>
    );

  const ownerColumn: Column<CostCentre> = {
    header: t('costCentresPage.owner'),
    minor: true,
    cell: ({ owner }) => (owner ? <ReviewerNames reviewers={[owner]} /> : EMPTY_CELL),
  };
  const columns: Column<CostCentre>[] = [
    {
      header: t('costCentresPage.code'),
      sort: 'code',
      nowrap: true,
      cell: ({ code }) => <Text c="dimmed">{code}</Text>,
    },
    {
      header: t('common.name'),
      sort: 'name',
      cell: ({ name, active }) => (
        <Group gap={8}>
          <b>{name}</b>
          {!active && <StatusBadge status="deactivated" />}
        </Group>
      ),
    },
    {
      header: t('common.department'),
      sort: 'department',
      minor: true,
      cell: ({ department }) => department ?? EMPTY_CELL,
    },
    ...(reviews?.owners ? [ownerColumn] : []),
    { header: t('budgetFigure.amount'), sort: 'budget', align: 'right', cell: ({ budget }) => money(budget) },
    { header: t('budgetFigure.spent'), align: 'right', cell: (centre) => money(budgetOf(centre)?.spent) },
    { header: t('budgetFigure.committed'), align: 'right', cell: (centre) => money(budgetOf(centre)?.committed) },
    { header: t('budgetFigure.left'), align: 'right', cell: (centre) => left(budgetOf(centre)?.left) },
  ];
  const period = year && t('costCentresPage.subtitle', { from: formatDay(year.from), to: formatDay(year.to) });

  return (
    <>
      <PageHeader title={t('costCentresPage.title')} subtitle={period}>
        <ListActions
          kind="cost-centres"
          filters={list.params}
          addLabel={t('costCentresPage.addCostCentre')}
          onAdd={() => setEditing({})}
        />
      </PageHeader>
      <FilterBar>
        <SearchBox
          placeholder={t('costCentresPage.searchHint')}
          value={list.params.q}
          onChange={(q) => list.set({ q })}
        />
        <ActiveChips {...list} />
        <Group gap={8} ml="auto">
          {counts?.total !== 0 && (
            <UnlessReadOnly>
              <CopyBudgets toYear={shownYear} />
            </UnlessReadOnly>
          )}
          <YearMenu {...chosen} onChange={list.set} />
        </Group>
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('costCentresPage.title')}
          list={list}
          columns={columns}
          rowKey={({ id }) => id}
          open={{ label: editLabel, run: (centre) => setEditing({ centre }) }}
          isSelected={({ id }) => id === editing?.centre?.id}
          empty={counts?.total === 0 ? <NoCostCentres /> : <NothingMatches />}
        />
      </Card>
      {editing && (
        <CostCentreDrawer
          opened={editing.centre}
          year={editing.centre?.year ?? chosen.year}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
