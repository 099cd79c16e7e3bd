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
import { api } from '../api';
import { useMe } from '../session/me';
import { IconDisc } from '../ui/IconDisc';
import { Person } from '../ui/Person';
import { SmallButton } from '../ui/SmallButton';
import type { Column } from '../ui/Table';
import { Badge } from '../ui/badges';
import { formatCount, formatDay } from '../ui/format';
import { t } from '../ui/messages';
import { EmptyState } from '../ui/states';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';
import { REQUEST_COLUMNS, TwoLines, unsortable } from './request-columns';
import { formatList } from './wording';

const MOST_NAMES = 3;

function WhoHasIt({ requester, waitingFor: { people, roles, stuck, away } }: WaitingRequest) {
  // A deputy is the one to ask, rather than the colleague who is away.
  const first = people.find(({ onBehalfOf }) => onBehalfOf) ?? people[0];
  if (!first)
    return (
      <span title={stuck ?? undefined}>
        <Badge tone="red" icon={mdiAlertOutline} label="Nobody" />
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
            below={away ? `Away until ${formatDay(away.until)}` : 'Needs an administrator'}
          />
        </div>
      </Group>
    );
  if (people.length === 1) return <Person name={t(actorLabel(first))} />;
  const withRequester = people.some(({ id }) => id === requester.id);
  const holders = new Set<Role>(withRequester ? ['requester', ...roles] : roles);
  return (
    <Group gap={10} wrap="nowrap" title={formatList(people.map((actor) => t(actorLabel(actor))))}>
      <IconDisc icon={mdiAccountMultipleOutline} tone="violet" size={32} />
      <div>
        <TwoLines main={[...holders].map((role) => t(`role.${role}`)).join(', ')} below={names} />
      </div>
    </Group>
  );
}

function RemindButton({ request }: { request: WaitingRequest }) {
  const me = useMe();
  const remind = useAction(async () => {
    const names = (await api.reports.remind(request.id)).people.map(({ name }) => name);
    if (names.length === 0) toast('They were already reminded in the last 24 hours');
    else toast(`Reminded ${names.length > MOST_NAMES ? `${names.length} people` : formatList(names)}`);
  });
  if (request.waitingFor.people.every(({ id }) => id === me.id)) return null;
  if (request.reminded) return <Badge tone="grey" icon={mdiCheck} label="Reminded" />;
  return (
    <SmallButton
      aria-label={`Remind about ${request.number}`}
      icon={mdiBellOutline}
      loading={remind.busy}
      onClick={remind.run}
    >
      Remind
    </SmallButton>
  );
}

const { number, title, stage, total } = REQUEST_COLUMNS;

export const WAITING_COLUMNS: Column<WaitingRequest>[] = [
  ...[number, title].map(unsortable),
  { ...unsortable(stage), minor: true },
  { header: 'Who has it', cell: (request) => <WhoHasIt {...request} /> },
  {
    header: 'For',
    nowrap: true,
    cell: ({ daysWaiting }) => (daysWaiting > 0 ? formatCount(daysWaiting, 'day') : 'Under a day'),
  },
  { ...unsortable(total), minor: true },
  {
    header: 'Remind',
    heading: null,
    align: 'right',
    width: 140,
    cell: (request) => <RemindButton request={request} />,
  },
];

export const nothingWaits = (
  <EmptyState icon={mdiCheckAll} title="Nothing is waiting">
    Requests that wait for someone are listed here, the oldest first.
  </EmptyState>
);
