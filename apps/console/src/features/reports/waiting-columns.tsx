import { actorLabel, type Role, type WaitingRequest } from '@countersign/core';
import { Group } from '@mantine/core';
import {
  mdiAccountAlertOutline,
  mdiAccountMultipleOutline,
  mdiAlertOutline,
  mdiBellOutline,
  mdiCheck,
  mdiCheckAll,
} from '@mdi/js';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { IconDisc } from '../../ui/IconDisc';
import { Person } from '../../ui/Person';
import { SmallButton } from '../../ui/SmallButton';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge } from '../../ui/badges';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { requestColumns, unsortable } from '../requests/request-columns';

const MOST_NAMES = 3;

function WhoHasIt({ requester, waitingFor: { people, roles, stuck, away } }: WaitingRequest) {
  // A deputy is the one to ask, rather than the colleague who is away.
  const first = people.find(({ onBehalfOf }) => onBehalfOf) ?? people[0];
  if (!first)
    return (
      <span title={stuck ?? undefined}>
        <Badge tone="red" icon={mdiAlertOutline} label={t('waitingReport.nobody')} />
      </span>
    );
  const names = people.length > 1 ? `${t(actorLabel(first))} +${people.length - 1}` : t(actorLabel(first));
  if (stuck)
    return (
      <Group gap={10} wrap="nowrap" title={stuck}>
        <IconDisc icon={mdiAccountAlertOutline} tone={away ? 'amber' : 'red'} size={32} />
        <div>
          <TwoLines
            main={away?.name ?? names}
            below={
              away
                ? t('waitingReport.awayUntil', { day: formatDay(away.until) })
                : t('waitingReport.needsAnAdministrator')
            }
          />
        </div>
      </Group>
    );
  if (people.length === 1) return <Person name={t(actorLabel(first))} />;
  const withRequester = people.some(({ id }) => id === requester.id);
  const holders = new Set<Role>(withRequester ? ['requester', ...roles] : roles);
  return (
    <Group gap={10} wrap="nowrap" title={t('common.andList', { items: people.map(actorLabel) })}>
      <IconDisc icon={mdiAccountMultipleOutline} tone="violet" size={32} />
      <div>
        <TwoLines
          main={t('common.commaList', { items: [...holders].map((role) => t(`role.${role}`)) })}
          below={names}
        />
      </div>
    </Group>
  );
}

function RemindButton({ request }: { request: WaitingRequest }) {
  const me = useMe();
  const remind = useAction(async () => {
    const names = (await api.reports.remind(request.id)).people.map(({ name }) => name);
    if (names.length === 0) toast(t('waitingReport.alreadyReminded'));
    else if (names.length > MOST_NAMES) toast(t('waitingReport.remindedCount', { count: names.length }));
    else toast(t('waitingReport.remindedNames', { names }));
  });
  if (request.waitingFor.people.every(({ id }) => id === me.id)) return null;
  if (request.reminded) return <Badge tone="grey" icon={mdiCheck} label={t('waitingReport.reminded')} />;
  if (!request.mayRemind) return null;
  return (
    <SmallButton
      aria-label={t('waitingReport.remindAbout', { number: request.number })}
      icon={mdiBellOutline}
      loading={remind.busy}
      onClick={remind.run}
    >
      {t('waitingReport.remind')}
    </SmallButton>
  );
}

export function waitingColumns(): Column<WaitingRequest>[] {
  const { number, title, stage, total } = requestColumns();
  return [
    ...[number, title].map(unsortable),
    { ...unsortable(stage), minor: true },
    { header: t('waitingReport.whoHasIt'), cell: (request) => <WhoHasIt {...request} /> },
    {
      header: t('waitingReport.waitingFor'),
      nowrap: true,
      cell: ({ daysWaiting }) =>
        daysWaiting > 0 ? t('reportsPage.days', { count: daysWaiting }) : t('waitingReport.underADay'),
    },
    { ...unsortable(total), minor: true },
    {
      header: t('waitingReport.remind'),
      heading: null,
      changes: true,
      align: 'right',
      width: 140,
      cell: (request) => <RemindButton request={request} />,
    },
  ];
}

export function NothingWaiting() {
  return (
    <EmptyState icon={mdiCheckAll} title={t('waitingReport.emptyTitle')}>
      {t('waitingReport.emptyHint')}
    </EmptyState>
  );
}
