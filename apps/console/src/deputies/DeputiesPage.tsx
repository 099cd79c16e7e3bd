import { DelegationQuery, type DelegationView } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiAccountSwitchOutline, mdiAlertOutline, mdiCalendarOutline, mdiCheck, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { api } from '../api';
import { Narrowed } from '../reports/Narrowed';
import { linkTo } from '../reports/links';
import { TwoLines } from '../reports/request-columns';
import { useMe } from '../session/me';
import { FormatMenu } from '../spreadsheets/FormatMenu';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PageHeader } from '../ui/PageHeader';
import { PagedTable } from '../ui/PagedTable';
import { Person } from '../ui/Person';
import { SmallButton } from '../ui/SmallButton';
import type { Column } from '../ui/Table';
import { Badge } from '../ui/badges';
import { confirm } from '../ui/confirm';
import { FilterBar } from '../ui/filters';
import { formatDays, NOTHING } from '../ui/format';
import { t } from '../ui/messages';
import { EmptyState } from '../ui/states';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';
import { usePagedList } from '../ui/usePagedList';
import { useUser } from '../users/queries';
import { DeputyDrawer } from './DeputyDrawer';

function State({ startsOn, roles }: DelegationView) {
  const { today } = useMe().company;
  if (roles.length === 0) return <Badge tone="red" icon={mdiAlertOutline} label="No role in common" />;
  if (startsOn > today) return <Badge tone="blue" icon={mdiCalendarOutline} label="Planned" />;
  return <Badge tone="green" icon={mdiCheck} label="In force" />;
}

function Covers({ roles, lendsAuthority }: DelegationView) {
  if (roles.length === 0) return NOTHING;
  return (
    <TwoLines
      main={roles.map((role) => t(`role.${role}`)).join(', ')}
      below={lendsAuthority ? 'With lent authority' : 'With their own authority'}
    />
  );
}

function EndButton({ id, from, to }: DelegationView) {
  const end = useAction(
    () => api.delegations.remove(id).then(() => toast(`${to.name} no longer stands in for ${from.name}`)),
    () =>
      confirm({
        title: `Stop ${to.name} standing in for ${from.name}?`,
        body: 'This takes effect at once. Decisions that were already made stand.',
        confirmLabel: 'End it',
        destructive: true,
      }),
  );
  return (
    <SmallButton aria-label={`End ${to.name} for ${from.name}`} loading={end.busy} onClick={end.run}>
      End
    </SmallButton>
  );
}

const COLUMNS: Column<DelegationView>[] = [
  { header: 'Away', cell: ({ from }) => <Person name={from.name} /> },
  { header: 'Deputy', cell: ({ to }) => <Person name={to.name} /> },
  { header: 'Days', cell: ({ startsOn, endsOn }) => formatDays(startsOn, endsOn) },
  { header: 'Stands in as', cell: (delegation) => <Covers {...delegation} /> },
  { header: 'Status', cell: (delegation) => <State {...delegation} /> },
  { header: 'End', heading: null, align: 'right', cell: (delegation) => <EndButton {...delegation} /> },
];

export function DeputiesPage() {
  const list = usePagedList({ name: 'delegations', schema: DelegationQuery, fetch: api.delegations.list });
  const { userId } = list.params;
  const person = useUser(userId);
  const [adding, setAdding] = useState(false);

  const nobodyAway = (
    <EmptyState icon={mdiAccountSwitchOutline} title={person ? `No deputy for ${person.name}` : 'Nobody is away'}>
      Add a deputy, so that requests keep moving during an absence. People can also name their own, on Profile in the
      app.
    </EmptyState>
  );

  return (
    <>
      <PageHeader title="Deputies" subtitle="Who stands in while someone is away">
        <FormatMenu label="Export" urlOf={(format) => linkTo(`/delegations.${format}`, { userId })} />
        <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setAdding(true)}>
          Add deputy
        </Button>
      </PageHeader>
      {userId && (
        <FilterBar>
          <Narrowed label={person?.name ?? 'One person'} onClear={() => list.set({ userId: undefined })} />
        </FilterBar>
      )}
      <Card flush>
        <PagedTable label="Deputies" list={list} columns={COLUMNS} rowKey={({ id }) => id} empty={nobodyAway} />
      </Card>
      {adding && <DeputyDrawer absentId={person?.id} onClose={() => setAdding(false)} />}
    </>
  );
}
