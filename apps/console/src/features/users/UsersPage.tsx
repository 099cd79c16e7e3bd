import { ROLES, UserQuery, type User } from '@countersign/core';
import { useState } from 'react';
import { ActiveChips, ListActions, NothingMatches } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import { Person } from '../../ui/Person';
import type { Column } from '../../ui/Table';
import { RoleBadges, StatusBadge } from '../../ui/badges';
import { FilterBar, FilterMenu, SearchBox } from '../../ui/filters';
import { EMPTY_CELL } from '../../ui/format';
import { t } from '../../ui/messages';
import { UnlessReadOnly, useEditLabel } from '../../ui/read-only';
import { usePagedList } from '../../ui/usePagedList';
import { formatLimit } from './RoleAndLimitFields';
import { UserDrawer } from './UserDrawer';
import { WelcomeBanner } from './WelcomeBanner';

const roleOptions = () => ROLES.map((value) => ({ value, label: t(`role.${value}`) }));

const userColumns = (): Column<User>[] => [
  { header: t('common.name'), sort: 'name', cell: ({ name, email }) => <Person name={name} detail={email} /> },
  { header: t('common.department'), sort: 'department', cell: ({ department }) => department || EMPTY_CELL },
  {
    header: t('usersPage.roles'),
    cell: ({ roles, active }) => (active ? <RoleBadges roles={roles} /> : <StatusBadge status="deactivated" />),
  },
  {
    header: t('usersPage.approvalLimit'),
    sort: 'approvalLimit',
    align: 'right',
    cell: (user) => (user.roles.includes('final_approver') ? formatLimit(user) : EMPTY_CELL),
  },
];

export function UsersPage() {
  const list = usePagedList({
    name: 'users',
    schema: UserQuery,
    defaults: { active: 'true', sort: 'name', total: 'true' },
    fetch: api.users.list,
  });
  const counts = useSummary().data?.users;
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<{ user?: User }>();

  return (
    <>
      <PageHeader
        title={t('usersPage.title')}
        subtitle={
          counts &&
          t('common.dottedList', {
            items: [t('usersPage.counts', { count: counts.total }), t('usersPage.active', { count: counts.active })],
          })
        }
      >
        <ListActions
          kind="users"
          filters={list.params}
          addLabel={t('usersPage.addUser')}
          onAdd={() => setEditing({})}
        />
      </PageHeader>
      <UnlessReadOnly>
        <WelcomeBanner />
      </UnlessReadOnly>
      <FilterBar>
        <SearchBox placeholder={t('usersPage.searchHint')} value={list.params.q} onChange={(q) => list.set({ q })} />
        <ActiveChips {...list} />
        <FilterMenu
          anyLabel={t('usersPage.anyRole')}
          options={roleOptions()}
          value={list.params.role}
          onChange={(role) => list.set({ role })}
        />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('usersPage.title')}
          list={list}
          columns={userColumns()}
          rowKey={({ id }) => id}
          open={{ label: editLabel, run: (user) => setEditing({ user }) }}
          isSelected={({ id }) => id === editing?.user?.id}
          empty={<NothingMatches />}
        />
      </Card>
      {editing && <UserDrawer opened={editing.user} onClose={() => setEditing(undefined)} />}
    </>
  );
}
