import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { showActor } from '@/components/people/person-labels';
import { Banner } from '@/components/ui/Banner';
import { STATUS_ICONS } from '@/components/ui/status-icons';

const OUTCOME_ICONS = {
  returned: { icon: 'undo-variant', tone: 'amber' },
  rejected: STATUS_ICONS.rejected,
  cancelled: STATUS_ICONS.cancelled,
} as const;

/** Who returned, rejected or cancelled the request, and why. It goes once the request is submitted again. */
export function OutcomeBanner({ request: { status, timeline } }: { request: RequestDetail }) {
  if (status !== 'draft' && status !== 'rejected' && status !== 'cancelled') return null;
  const kind = status === 'draft' ? 'returned' : status;
  const entry = timeline.findLast((candidate) => candidate.kind === kind);
  return (
    entry && (
      <Banner
        {...OUTCOME_ICONS[kind]}
        lead={t(`detail.outcome.${kind}`, { name: showActor(entry.actor.name, entry.onBehalfOf) })}
      >
        {entry.comment}
      </Banner>
    )
  );
}
