import { DelegationQuery, type DelegationView } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiAccountSwitchOutline, mdiAlertOutline, mdiCalendarOutline, mdiCheck, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { FormatMenu } from '../../ui/FormatMenu';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import { Person } from '../../ui/Person';
import { RemovableFilter } from '../../ui/RemovableFilter';
import { SmallButton } from '../../ui/SmallButton';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge } from '../../ui/badges';
import { confirm } from '../../ui/confirm';
import { FilterBar } from '../../ui/filters';
import { EMPTY_CELL, formatDays } from '../../ui/format';
import { linkTo } from '../../ui/link-to';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { usePagedList } from '../../ui/usePagedList';
import { useUser } from '../users/queries';
import { DeputyDrawer } from './DeputyDrawer';

function DeputyStatus({ startsOn, roles, coversReviews }: DelegationView) {
  const { today } = useMe().company;
  if (roles.length === 0 && !coversReviews)
    return <Badge tone="red" icon={mdiAlertOutline} label={t('deputiesPage.noRoleInCommon')} />;
  if (startsOn > today) return <Badge tone="blue" icon={mdiCalendarOutline} label={t('deputiesPage.planned')} />;
  return <Badge tone="green" icon={mdiCheck} label={t('deputiesPage.inForce')} />;
}

function CoveredRoles({ roles, coversReviews, lendsAuthority }: DelegationView) {
  const reviewer = coversReviews ? [t('review.reviewer')] : [];
  if (roles.length === 0) return reviewer[0] ?? EMPTY_CELL;
  return (
    <TwoLines
      main={t('common.commaList', { items: [...roles.map((role) => t(`role.${role}`)), ...reviewer] })}
      below={lendsAuthority ? t('deputiesPage.withLentAuthority') : t('deputiesPage.withTheirOwnAuthority')}
    />
  );
}

function EndButton({ id, from, to }: DelegationView) {
  const end = useAction(
    () => api.delegations.remove(id).then(() => toast(t('deputiesPage.ended', { deputy: to.name, absent: from.name }))),
    () =>
      confirm({
        title: t('deputiesPage.endTitle', { deputy: to.name, absent: from.name }),
        body: t('deputiesPage.endBody'),
        confirmLabel: t('deputiesPage.endConfirm'),
        destructive: true,
      }),
  );
  return (
    <SmallButton
      aria-label={t('deputiesPage.endNamed', { deputy: to.name, absent: from.name })}
      loading={end.busy}
      onClick={end.run}
    >
      {t('deputiesPage.end')}
    </SmallButton>
  );
}

const deputyColumns = (): Column<DelegationView>[] => [
  { header: t('deputiesPage.away'), cell: ({ from }) => <Person name={from.name} /> },
  { header: t('deputiesPage.deputy'), cell: ({ to }) => <Person name={to.name} /> },
  { header: t('deputiesPage.days'), cell: ({ startsOn, endsOn }) => formatDays(startsOn, endsOn) },
  { header: t('deputiesPage.standsInAs'), cell: (delegation) => <CoveredRoles {...delegation} /> },
  { header: t('common.status'), cell: (delegation) => <DeputyStatus {...delegation} /> },
  {
    header: t('deputiesPage.end'),
    heading: null,
    changes: true,
    align: 'right',
    cell: (delegation) => <EndButton {...delegation} />,
  },
];

export function DeputiesPage() {
  const list = usePagedList({ name: 'delegations', schema: DelegationQuery, fetch: api.delegations.list });
  const { userId } = list.params;
  const person = useUser(userId);
  const [adding, setAdding] = useState(false);

  const nobodyAway = (
    <EmptyState
      icon={mdiAccountSwitchOutline}
      title={person ? t('deputiesPage.noDeputyFor', { name: person.name }) : t('deputiesPage.emptyTitle')}
    >
      {t('deputiesPage.emptyHint')}
    </EmptyState>
  );

  return (
    <>
      <PageHeader title={t('deputiesPage.title')} subtitle={t('deputiesPage.subtitle')}>
        <FormatMenu label={t('exportMenu.label')} urlOf={(format) => linkTo(`/delegations.${format}`, { userId })} />
        <UnlessReadOnly>
          <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setAdding(true)}>
            {t('deputiesPage.addDeputy')}
          </Button>
        </UnlessReadOnly>
      </PageHeader>
      {userId && (
        <FilterBar>
          <RemovableFilter
            label={person?.name ?? t('deputiesPage.onePerson')}
            onClear={() => list.set({ userId: undefined })}
          />
        </FilterBar>
      )}
      <Card flush>
        <PagedTable
          label={t('deputiesPage.title')}
          list={list}
          columns={deputyColumns()}
          rowKey={({ id }) => id}
          empty={nobodyAway}
        />
      </Card>
      {adding && <DeputyDrawer absentId={person?.id} onClose={() => setAdding(false)} />}
    </>
  );
}
