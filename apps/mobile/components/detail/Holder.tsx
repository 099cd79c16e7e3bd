import { STAGES, WORKING_STAGES, type RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { permitFor } from '@/components/requests/permits';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Card';
import { MarkIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/context/account';
import { dotted, showAmount, showDuration } from '@/i18n/format';

/** Who has the request, and for how long: this person, another by name, or a role if several can act. */
export function useHolder({ waitingFor: { people, roles, since } }: RequestDetail) {
  const { t } = useTranslation();
  const user = useUser();
  const [first] = people;
  if (!since || !first) return undefined;

  const duration = showDuration(since);
  if (people.some(({ id }) => id === user.id)) return { person: user.name, sentence: t('holder.you', { duration }) };

  const person = people.length === 1 ? first.name : undefined;
  const name = person ?? roles.map((role) => t(`holder.roles.${role}`)).join(t('holder.and'));
  return { person, sentence: t('holder.other', { name, duration }) };
}

export function Holder({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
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
  const limit =
    approvalLimit !== null &&
    permitFor(request, 'final_approve').enabled &&
    showAmount({ amount: approvalLimit, currency });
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
          limit && t('holder.withinLimit', { limit }),
          request.finance?.held && t('holder.held'),
        )}
      />
    </Panel>
  );
}
