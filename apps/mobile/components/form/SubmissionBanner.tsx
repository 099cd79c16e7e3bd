import { hasStatus } from '@countersign/client';
import { t } from 'i18next';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Note } from '@/components/ui/Text';
import { dotted, showAmount } from '@/i18n/format';
import { SavedEarlier } from '@/queries/failures';
import type { RequestEvent } from './request-events';
import type { Submission } from './validated-form';

/** The banner is in a bar that does not scroll, and must leave room for the form. */
const EVENTS_LISTED = 2;

function showEvents(events: RequestEvent[]): string {
  const listed = events
    .slice(-EVENTS_LISTED)
    .reverse()
    .map(({ kind, actor, amount }) => dotted(t(`timelineTitle.${kind}`), actor.name, amount && showAmount(amount)));
  const count = events.length - listed.length;
  return (count > 0 ? [...listed, t('form.earlierChanges', { count })] : listed).join('\n');
}

/** Says why a form was not saved, and who has changed its request since it opened. */
export function SubmissionBanner({ submission }: { submission: Submission }) {
  const { failure, run, unanswered, events = [] } = submission;
  if (failure instanceof SavedEarlier) {
    return (
      <Banner urgent tone="amber" icon="check-circle-outline">
        {failure.message}
      </Banner>
    );
  }
  const conflict = hasStatus(failure, 409);
  const changed = events.length > 0;
  return (
    <>
      {!(conflict && changed) && <FailureBanner failure={failure} onRetry={run} />}
      {unanswered && hasStatus(failure, 0) && <Note className="text-center">{t('form.safeToRetry')}</Note>}
      {changed && (
        <Banner
          urgent
          tone="amber"
          icon="account-edit-outline"
          lead={conflict ? t('connection.conflict') : t('form.changedMeanwhile')}
        >
          {`${conflict ? t('form.conflictText') : ''}\n${showEvents(events)}`}
        </Banner>
      )}
    </>
  );
}
