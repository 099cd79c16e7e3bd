import { caseless, CostCentreQuery, type CostCentre, type Decimal } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiWalletOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api';
import { ActiveChips, ListActions, NothingMatches } from '../company/list-parts';
import { useSummary } from '../company/queries';
import { useMe } from '../session/me';
import { StatusBadge } from '../ui/badges';
import { Card } from '../ui/Card';
import { FilterBar, SearchBox } from '../ui/filters';
import { formatDay, formatMoney, NOTHING } from '../ui/format';
import { PagedTable } from '../ui/PagedTable';
import { PageHeader } from '../ui/PageHeader';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/Table';
import { usePagedList } from '../ui/usePagedList';
import { CostCentreDrawer } from './CostCentreDrawer';

const noCostCentres = (
  <EmptyState icon={mdiWalletOutline} title="No cost centres yet">
    Until you list the first, requesters type their cost centre as free text, and there are no budgets.
  </EmptyState>
);

export function CostCentresPage() {
  const { currency } = useMe().company;
  const list = usePagedList({
    name: 'cost-centres',
    schema: CostCentreQuery,
    defaults: { active: 'true', sort: 'code', total: 'true' },
    fetch: api.costCentres.list,
  });
  const counts = useSummary().data?.costCentres;
  const { data: year } = useQuery({ queryKey: ['cost-centre-budgets'], queryFn: () => api.reports.budgets({}) });
  const [editing, setEditing] = useState<{ centre?: CostCentre }>();

  const budgets = new Map(year?.items.map((budget) => [caseless(budget.code), budget]));
  const budgetOf = ({ code }: CostCentre) => budgets.get(caseless(code));
  const money = (amount: Decimal | null | undefined) => (amount ? formatMoney({ amount, currency }) : NOTHING);
  const left = (amount: Decimal | null | undefined) =>
    amount?.startsWith('-') ? (
      <Text span fw={600} c="var(--cs-red-text)">
        Over by {money(amount.slice(1))}
      </Text>
    ) : (
      <b>{money(amount)}</b>
    );

  const columns: Column<CostCentre>[] = [
    { header: 'Code', sort: 'code', nowrap: true, cell: ({ code }) => <Text c="dimmed">{code}</Text> },
    {
      header: 'Name',
      sort: 'name',
      cell: ({ name, active }) => (
        <Group gap={8}>
          <b>{name}</b>
          {!active && <StatusBadge status="deactivated" />}
        </Group>
      ),
    },
    { header: 'Department', sort: 'department', minor: true, cell: ({ department }) => department ?? NOTHING },
    { header: 'Budget', sort: 'budget', align: 'right', cell: ({ budget }) => money(budget) },
    { header: 'Spent', align: 'right', cell: (centre) => money(budgetOf(centre)?.spent) },
    { header: 'Committed', align: 'right', cell: (centre) => money(budgetOf(centre)?.committed) },
    { header: 'Left', align: 'right', cell: (centre) => left(budgetOf(centre)?.left) },
  ];
  const period = year && `Budgets for ${formatDay(year.from)} to ${formatDay(year.to)}`;

  return (
    <>
      <PageHeader title="Cost centres" subtitle={period}>
        <ListActions
          kind="cost-centres"
          filters={list.params}
          addLabel="Add cost centre"
          onAdd={() => setEditing({})}
        />
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder="Code or name" value={list.params.q} onChange={(q) => list.set({ q })} />
        <ActiveChips {...list} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label="Cost centres"
          list={list}
          columns={columns}
          rowKey={({ id }) => id}
          open={{ label: ({ name }) => `Edit ${name}`, run: (centre) => setEditing({ centre }) }}
          isSelected={({ id }) => id === editing?.centre?.id}
          empty={counts?.total === 0 ? noCostCentres : <NothingMatches />}
        />
      </Card>
      {editing && <CostCentreDrawer opened={editing.centre} onClose={() => setEditing(undefined)} />}
    </>
  );
}
