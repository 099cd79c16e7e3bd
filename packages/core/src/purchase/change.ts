import { toTimestamp } from '../calendar';
import type { TimelineEntry } from '../schemas/timeline';
import type { Purchase } from './purchase';
import type { Situation, Step } from './situation';
import type { Outcome, TimelineKind } from './vocabulary';

/** The purchase as it now is, and the timeline entry that says why. */
export interface Change {
  ok: true;
  purchase: Purchase;
  event: TimelineEntry;
}

export function applyStep({ purchase, actor, facts }: Situation, { set, event }: Step): Change {
  const moved = set.stage !== undefined && set.stage !== purchase.stage;
  return {
    ok: true,
    purchase: { ...purchase, ...set, stageSince: moved ? facts.now : purchase.stageSince, updatedAt: facts.now },
    event: {
      ...event,
      comment: event.comment ?? undefined,
      stage: purchase.stage,
      actor: { id: actor.id, name: actor.name },
      at: toTimestamp(facts.now),
    },
  };
}

/** The timeline entries that are also kept as decision records. */
export const DECISION_OUTCOMES: Partial<Record<TimelineKind, Outcome>> = {
  pre_approved: 'approved',
  approved: 'approved',
  overrun_accepted: 'approved',
  rejected: 'rejected',
  returned: 'returned',
};
