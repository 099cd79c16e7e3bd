import { ROLES, UserQuery, type User } from '@countersign/core';
import { useState } from 'react';
import { api } from '../api';
import { ActiveChips, describeCounts, ListActions, NothingMatches } from '../company/list-parts';
import { useSummary } from '../company/queries';
import { Card } from '../ui/Card';
import { PageHeader } from '../ui/PageHeader';
import { PagedTable } from '../ui/PagedTable';
import { Person } from '../ui/Person';
import type { Column } from '../ui/Table';
import { RoleBadges, StatusBadge } from '../ui/badges';
import { FilterBar, FilterMenu, SearchBox } from '../ui/filters';
import { NOTHING } from '../ui/format';
import { t } from '../ui/messages';
import { usePagedList } from '../ui/usePagedList';
import { formatLimit } from './AuthorityFields';
import { UserDrawer } from './UserDrawer';
import { WelcomeBanner } from './WelcomeBanner';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: t(`role.${value}`) }));

const COLUMNS: Column<User>[] = [
  { header: 'Name', sort: 'name', cell: ({ name, email }) => <Person name={name} detail={email} /> },
  { header: 'Department', sort: 'department', cell: ({ department }) => department || NOTHING },
  {
    header: 'Roles',
    cell: ({ roles, active }) => (active ? <RoleBadges roles={roles} /> : <StatusBadge status="deactivated" />),
  },
  {
    header: 'Approval limit',
    sort: 'approvalLimit',
    align: 'right',
    cell: (user) => (user.roles.includes('final_approver') ? formatLimit(user) : NOTHING),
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
  const [editing, setEditing] = useState<{ user?: User }>();

  return (
    <>
      <PageHeader title="Users" subtitle={describeCounts(counts, 'person', 'people')}>
        <ListActions kind="users" filters={list.params} addLabel="Add user" onAdd={() => setEditing({})} />
      </PageHeader>
      <WelcomeBanner />
      <FilterBar>
        <SearchBox placeholder="Name, e-mail or department" value={list.params.q} onChange={(q) => list.set({ q })} />
        <ActiveChips {...list} />
        <FilterMenu
          anyLabel="Any role"
          options={ROLE_OPTIONS}
          value={list.params.role}
          onChange={(role) => list.set({ role })}
        />
      </FilterBar>
      <Card flush>
        <PagedTable
          label="Users"
          list={list}
          columns={COLUMNS}
          rowKey={({ id }) => id}
          open={{ label: ({ name }) => `Edit ${name}`, run: (user) => setEditing({ user }) }}
          isSelected={({ id }) => id === editing?.user?.id}
          empty={<NothingMatches />}
        />
      </Card>
      {editing && <UserDrawer opened={editing.user} onClose={() => setEditing(undefined)} />}
    </>
  );
}
