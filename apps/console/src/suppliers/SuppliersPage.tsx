import { SupplierQuery, type Supplier } from '@countersign/core';
import { Group } from '@mantine/core';
import { mdiStoreOutline } from '@mdi/js';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../api';
import { ActiveChips, describeCounts, ListActions, NothingMatches } from '../company/list-parts';
import { useSummary } from '../company/queries';
import { StatusBadge } from '../ui/badges';
import { Card } from '../ui/Card';
import { FilterBar, SearchBox } from '../ui/filters';
import { NOTHING } from '../ui/format';
import { PagedTable } from '../ui/PagedTable';
import { PageHeader } from '../ui/PageHeader';
import { Person } from '../ui/Person';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/Table';
import { usePagedList } from '../ui/usePagedList';
import { Score } from './Score';
import { SupplierDrawer } from './SupplierDrawer';

const COLUMNS: Column<Supplier>[] = [
  {
    header: 'Name',
    sort: 'name',
    cell: ({ name, email, active }) => (
      <Group gap={8}>
        <Person name={name} detail={email} />
        {!active && <StatusBadge status="deactivated" />}
      </Group>
    ),
  },
  { header: 'Category', sort: 'category', cell: ({ category }) => category || NOTHING },
  { header: 'Tax number', cell: ({ taxNumber }) => taxNumber || NOTHING },
  { header: 'Score', sort: 'avgScore', nowrap: true, cell: (supplier) => <Score {...supplier} /> },
];

const noSuppliers = (
  <EmptyState icon={mdiStoreOutline} title="No suppliers yet">
    Buyers choose from this list when they enter an offer. Import the list that you have, or add the first.
  </EmptyState>
);

export function SuppliersPage() {
  const list = usePagedList({
    name: 'suppliers',
    schema: SupplierQuery,
    defaults: { active: 'true', sort: 'name', total: 'true' },
    fetch: api.suppliers.list,
  });
  const counts = useSummary().data?.suppliers;
  const navigate = useNavigate();
  const [adding, setAdding] = useState(false);

  return (
    <>
      <PageHeader title="Suppliers" subtitle={describeCounts(counts, 'supplier')}>
        <ListActions kind="suppliers" filters={list.params} addLabel="Add supplier" onAdd={() => setAdding(true)} />
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder="Name, tax number or category" value={list.params.q} onChange={(q) => list.set({ q })} />
        <ActiveChips {...list} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label="Suppliers"
          list={list}
          columns={COLUMNS}
          rowKey={({ id }) => id}
          open={{ label: ({ name }) => `Open ${name}`, run: ({ id }) => navigate(`/suppliers/${id}`) }}
          empty={counts?.total === 0 ? noSuppliers : <NothingMatches />}
        />
      </Card>
      {adding && <SupplierDrawer opened={undefined} onClose={() => setAdding(false)} />}
    </>
  );
}
