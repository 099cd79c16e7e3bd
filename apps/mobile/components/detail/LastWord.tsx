import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { showActing } from '@/components/profile/person-words';
import { Banner } from '@/components/ui/Banner';
import { STATUS_MARKS } from '@/theme/marks';

const MARKS = {
  returned: { icon: 'undo-variant', tone: 'amber' },
  rejected: STATUS_MARKS.rejected,
  cancelled: STATUS_MARKS.cancelled,
} as const;

/** Who returned or ended the request, and why, for as long as that is the last word on it. */
export function LastWord({ request: { status, timeline } }: { request: RequestDetail }) {
  if (status !== 'draft' && status !== 'rejected' && status !== 'cancelled') return null;
  const kind = status === 'draft' ? 'returned' : status;
  const entry = timeline.findLast((candidate) => candidate.kind === kind);
  return (
    entry && (
      <Banner
        {...MARKS[kind]}
        lead={t(`detail.lastWord.${kind}`, { name: showActing(entry.actor.name, entry.onBehalfOf) })}
      >
        {entry.comment}
      </Banner>
    )
  );
}
