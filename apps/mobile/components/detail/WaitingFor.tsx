import { STAGES, WORKING_STAGES, type Named, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { isAskedToReview } from '@/components/actions/action-display';
import { showAtBank } from '@/components/finance/finance-labels';
import { allOf, anyOf, showActor } from '@/components/people/person-labels';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/context/account';
import { dotted, isJustNow, showAmount, showDuration } from '@/i18n/format';

const countOpen = (reviews: RequestDetail['reviews']) => reviews.filter(({ status }) => status === 'open').length;

function showWithMe(absent: Named | undefined, duration: string | false): string {
  if (absent) return dotted(t('waitingFor.youAsDeputy', { absent: absent.name }), duration);
  return duration ? t('waitingFor.youSince', { duration }) : t('waitingFor.you');
}

function showWithOthers(
  people: RequestDetail['waitingFor']['people'],
  duration: string | false,
  list: typeof anyOf,
): string {
  const names = list(people.map(({ name, onBehalfOf }) => showActor(name, onBehalfOf)));
  // "With Bea for Aron for 2 days" would be hard to read.
  if (duration && people.every(({ onBehalfOf }) => !onBehalfOf))
    return t('waitingFor.othersSince', { names, duration });
  return dotted(t('waitingFor.others', { names }), duration);
}

/** Who has the request, and for how long: this person, or else those who can act, by name. */
export function useWaitingFor({ waitingFor: { people, since }, reviews, stage }: RequestDetail) {
  const user = useUser();
  if (!since || people.length === 0) return undefined;

  const me = people.find(({ id }) => id === user.id);
  // A deputy is the one to ask, rather than the colleague who is away.
  const hasDeputy = ({ id }: Named) => people.some(({ onBehalfOf }) => onBehalfOf?.id === id);
  const assignees = me ? [me] : people.filter((person) => person.onBehalfOf ?? !hasDeputy(person));
  const duration = !isJustNow(since) && showDuration(since);
  // Each review waits for someone, and at the Offer stage the buyers work meanwhile.
  const severalMustAct = countOpen(reviews) + Number(stage === 'offer') > 1;
  return {
    person: assignees.length === 1 ? assignees[0]?.name : undefined,
    sentence: me
      ? showWithMe(me.onBehalfOf, duration)
      : showWithOthers(assignees, duration, severalMustAct ? allOf : anyOf),
  };
}

export function WaitingFor({ request }: { request: RequestDetail }) {
  const { stuck } = request.waitingFor;
  const atBank = request.finance && showAtBank(request.finance);
  return (
    <>
      {stuck && (
        <Banner tone="amber" icon="account-alert-outline">
          {stuck}
        </Banner>
      )}
      <AssigneePanel request={request} />
      {atBank && (
        <Panel>
          <Row
            colour="ink"
            leading={<IconTile icon="bank-outline" tone="ink" background="card" />}
            title={t('invoice.sentToBank')}
            note={atBank}
          />
        </Panel>
      )}
    </>
  );
}

function AssigneePanel({ request }: { request: RequestDetail }) {
  const { approvalLimit, currency } = useUser();
  const waiting = useWaitingFor(request);
  if (!waiting) return null;

  const step = STAGES.indexOf(request.stage) + 1;
  const finalApproval = availabilityOf(request, request.order?.change ? 'approve_change' : 'final_approve');
  const openReviews = countOpen(request.reviews);
  // A deputy may be acting with a lent limit.
  const limit = finalApproval.onBehalfOf
    ? t('waitingFor.withinDeputyLimit')
    : approvalLimit !== null && t('waitingFor.withinLimit', { limit: showAmount({ amount: approvalLimit, currency }) });
  return (
    <Panel>
      <Row
        colour="ink"
        leading={
          waiting.person ? (
            <Avatar name={waiting.person} />
          ) : (
            <IconTile icon="account-multiple-outline" tone="ink" background="card" />
          )
        }
        title={waiting.sentence}
        note={dotted(
          request.stage !== 'done' && t('waitingFor.step', { step, steps: WORKING_STAGES.length }),
          isAskedToReview(request)
            ? t('waitingFor.yourReview')
            : openReviews > 0 && t('waitingFor.reviews', { count: openReviews }),
          finalApproval.enabled && limit,
          request.finance?.held && t('waitingFor.held'),
        )}
      />
    </Panel>
  );
}
