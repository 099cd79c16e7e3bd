import { mayRead, SupplierQuery, type Supplier } from '@countersign/core';
import { Group } from '@mantine/core';
import { mdiStoreOutline } from '@mdi/js';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { ActiveChips, ListActions, NothingMatches } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import { Person } from '../../ui/Person';
import type { Column } from '../../ui/Table';
import { StatusBadge } from '../../ui/badges';
import { FilterBar, SearchBox } from '../../ui/filters';
import { EMPTY_CELL } from '../../ui/format';
import { t } from '../../ui/messages';
import { ReadOnlyContext } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { BankAccountsLink, WaitingAccounts } from '../bank-accounts/links';
import { ProposedSuppliers } from './ProposedSuppliers';
import { Score } from './Score';
import { SupplierDrawer } from './SupplierDrawer';

const supplierColumns = (): Column<Supplier>[] => [
  {
    header: t('common.name'),
    sort: 'name',
    cell: ({ name, email, active }) => (
      <Group gap={8}>
        <Person name={name} detail={email} />
        {!active && <StatusBadge status="deactivated" />}
      </Group>
    ),
  },
  { header: t('suppliersPage.category'), sort: 'category', cell: ({ category }) => category || EMPTY_CELL },
  { header: t('suppliersPage.taxNumber'), cell: ({ taxNumber }) => taxNumber || EMPTY_CELL },
  { header: t('suppliersPage.score'), sort: 'avgScore', nowrap: true, cell: (supplier) => <Score {...supplier} /> },
];

function NoSuppliers() {
  return (
    <EmptyState icon={mdiStoreOutline} title={t('suppliersPage.emptyTitle')}>
      {t('suppliersPage.emptyHint')}
    </EmptyState>
  );
}

export function SuppliersPage() {
  const list = usePagedList({
    name: 'suppliers',
    schema: SupplierQuery,
    defaults: { active: 'true', sort: 'name', total: 'true' },
    fetch: api.suppliers.list,
  });
  const me = useMe();
  // Finance comes here only to find a supplier, enter its bank account or hold its payments.
  const administers = mayRead(me, ['admin']);
  const counts = useSummary({ enabled: administers }).data?.suppliers;
  const navigate = useNavigate();
  const [adding, setAdding] = useState(false);

  return (
    <>
      <PageHeader
        title={t('suppliersPage.title')}
        subtitle={
          counts &&
          t('common.dottedList', {
            items: [
              t('suppliersPage.counts', { count: counts.total }),
              t('suppliersPage.active', { count: counts.active }),
            ],
          })
        }
      >
        <BankAccountsLink />
        {administers && (
          <ReadOnlyContext value={!me.roles.includes('admin')}>
            <ListActions
              kind="suppliers"
              filters={list.params}
              addLabel={t('suppliersPage.addSupplier')}
              onAdd={() => setAdding(true)}
            />
          </ReadOnlyContext>
        )}
      </PageHeader>
      <WaitingAccounts />
      <ProposedSuppliers />
      <FilterBar>
        <SearchBox
          placeholder={t('suppliersPage.searchHint')}
          value={list.params.q}
          onChange={(q) => list.set({ q })}
        />
        <ActiveChips {...list} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('suppliersPage.title')}
          list={list}
          columns={supplierColumns()}
          rowKey={({ id }) => id}
          open={{ label: ({ name }) => t('common.openNamed', { name }), run: ({ id }) => navigate(`/suppliers/${id}`) }}
          empty={counts?.total === 0 ? <NoSuppliers /> : <NothingMatches />}
        />
      </Card>
      {adding && <SupplierDrawer opened={undefined} onClose={() => setAdding(false)} />}
    </>
  );
}
