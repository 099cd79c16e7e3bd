import { STAGES, WORKING_STAGES, type Named, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { showActing } from '@/components/profile/person-words';
import { permitFor } from '@/components/requests/permits';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Card';
import { MarkIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/context/account';
import { dotted, isJustNow, showAmount, showDuration } from '@/i18n/format';

const MOST_NAMES = 3;

/** "A", "A or B", "A, B or C", and then "A, B or 4 others". */
function anyOf(names: string[]): string {
  const first = names.slice(0, Math.min(names.length, MOST_NAMES) - 1);
  const rest = names.slice(first.length);
  const last = rest.length > 1 ? t('holder.others', { number: rest.length }) : rest.join();
  return first.length > 0 ? t('holder.either', { first: first.join(', '), last }) : last;
}

/** Who has the request, and for how long: this person, or else those who can act, by name. */
export function useHolder({ waitingFor: { people, since } }: RequestDetail) {
  const user = useUser();
  if (!since || people.length === 0) return undefined;

  const me = people.find(({ id }) => id === user.id);
  // A deputy is the one to ask, rather than the colleague who is away.
  const hasDeputy = ({ id }: Named) => people.some(({ onBehalfOf }) => onBehalfOf?.id === id);
  const holders = me ? [me] : people.filter((person) => person.onBehalfOf ?? !hasDeputy(person));
  const names = holders.map((person) => showActing(person === me ? t('holder.you') : person.name, person.onBehalfOf));

  const holder = t('holder.with', { name: anyOf(names) });
  const duration = !isJustNow(since) && showDuration(since);
  const namesDeputy = holders.some(({ onBehalfOf }) => onBehalfOf);
  return {
    person: holders.length === 1 ? holders[0]?.name : undefined,
    sentence: duration && !namesDeputy ? t('holder.lasting', { holder, duration }) : dotted(holder, duration),
  };
}

export function Holder({ request }: { request: RequestDetail }) {
  const { stuck } = request.waitingFor;
  return (
    <>
      {stuck && (
        <Banner tone="amber" icon="account-alert-outline">
          {stuck}
        </Banner>
      )}
      <WhoHasIt request={request} />
    </>
  );
}

function WhoHasIt({ request }: { request: RequestDetail }) {
  const { approvalLimit, currency } = useUser();
  const holder = useHolder(request);
  if (!holder) return null;

  const step = STAGES.indexOf(request.stage) + 1;
  const signing = permitFor(request, 'final_approve');
  // A deputy may be acting with a lent limit.
  const limit = signing.onBehalfOf
    ? t('holder.withinDeputyLimit')
    : approvalLimit !== null && t('holder.withinLimit', { limit: showAmount({ amount: approvalLimit, currency }) });
  return (
    <Panel>
      <Row
        colour="ink"
        leading={
          holder.person ? (
            <Avatar name={holder.person} />
          ) : (
            <MarkIcon icon="account-multiple-outline" tone="ink" ground="card" />
          )
        }
        title={holder.sentence}
        note={dotted(
          request.stage !== 'done' && t('holder.step', { step, steps: WORKING_STAGES.length }),
          signing.enabled && limit,
          request.finance?.held && t('holder.held'),
        )}
      />
    </Panel>
  );
}
