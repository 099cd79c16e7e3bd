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

/** Who has the request, and for how long: this person, another by name, or a role if several can act. */
export function useHolder({ waitingFor: { people, roles, since } }: RequestDetail) {
  const user = useUser();
  if (!since || people.length === 0) return undefined;

  const duration = !isJustNow(since) && showDuration(since);
  function heldBy(person: string, onBehalfOf?: Named) {
    const holder = t('holder.with', { name: showActing(person, onBehalfOf) });
    return duration && !onBehalfOf ? t('holder.lasting', { holder, duration }) : dotted(holder, duration);
  }

  const me = people.find(({ id }) => id === user.id);
  if (me) return { person: user.name, sentence: heldBy(t('holder.you'), me.onBehalfOf) };

  const [first, ...others] = people.filter(({ id }) => !people.some(({ onBehalfOf }) => onBehalfOf?.id === id));
  if (first && others.length === 0) return { person: first.name, sentence: heldBy(first.name, first.onBehalfOf) };

  const name = roles.map((role) => t(`holder.roles.${role}`)).join(t('holder.and'));
  const deputies = people.filter(({ onBehalfOf }) => onBehalfOf).map((each) => showActing(each.name, each.onBehalfOf));
  return { sentence: heldBy(name), deputies: deputies.join(', ') };
}

export function Holder({ request }: { request: RequestDetail }) {
  const { approvalLimit, currency } = useUser();
  const holder = useHolder(request);
  const { stuck } = request.waitingFor;
  if (stuck)
    return (
      <Banner tone="amber" icon="account-alert-outline">
        {stuck}
      </Banner>
    );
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
          holder.deputies,
          signing.enabled && limit,
          request.finance?.held && t('holder.held'),
        )}
      />
    </Panel>
  );
}
