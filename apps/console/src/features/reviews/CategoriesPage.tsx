import { CategoryQuery, type Category } from '@countersign/core';
import { Anchor } from '@mantine/core';
import { mdiShapeOutline } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { ActiveChips, ListActions, NothingMatches } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { StatusBadge } from '../../ui/badges';
import { FilterBar, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import { useEditLabel } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { requestsLink } from '../requests/links';
import { CategoryDrawer } from './CategoryDrawer';
import { ReviewsHeader } from './ReviewsHeader';

function NoCategories() {
  return (
    <EmptyState icon={mdiShapeOutline} title={t('categoriesPage.emptyTitle')}>
      {t('categoriesPage.emptyHint')}
    </EmptyState>
  );
}

const categoryColumns = (): Column<Category>[] => [
  { header: t('common.name'), sort: 'name', width: '55%', cell: ({ name }) => <b>{name}</b> },
  { header: t('common.status'), cell: ({ active }) => <StatusBadge status={active ? 'active' : 'deactivated'} /> },
  {
    header: t('requestsPage.title'),
    heading: null,
    align: 'right',
    nowrap: true,
    cell: ({ id }) => (
      <Anchor component={Link} to={requestsLink({ categoryId: id })} fz={13}>
        {t('common.seeRequests')}
      </Anchor>
    ),
  },
];

export function CategoriesPage() {
  const list = usePagedList({
    name: 'categories',
    schema: CategoryQuery,
    defaults: { active: 'true', sort: 'name', total: 'true' },
    fetch: api.categories.list,
  });
  const hasNone = useSummary().data?.reviews.categories === 0;
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<{ category?: Category }>();

  return (
    <>
      <ReviewsHeader shown="categories">
        <ListActions
          kind="categories"
          filters={list.params}
          addLabel={t('categoriesPage.addCategory')}
          onAdd={() => setEditing({})}
        />
      </ReviewsHeader>
      {!hasNone && (
        <FilterBar>
          <SearchBox placeholder={t('common.name')} value={list.params.q} onChange={(q) => list.set({ q })} />
          <ActiveChips {...list} />
        </FilterBar>
      )}
      <Card flush>
        <PagedTable
          label={t('reviewsPage.tab.categories')}
          list={list}
          columns={categoryColumns()}
          rowKey={({ id }) => id}
          open={{ label: editLabel, run: (category) => setEditing({ category }) }}
          isSelected={({ id }) => id === editing?.category?.id}
          empty={hasNone ? <NoCategories /> : <NothingMatches />}
        />
      </Card>
      {editing && <CategoryDrawer opened={editing.category} onClose={() => setEditing(undefined)} />}
    </>
  );
}
