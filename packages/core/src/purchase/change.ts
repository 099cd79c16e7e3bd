import { toTimestamp } from '../calendar';
import type { Acting } from '../schemas/common';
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

/** Stands in the timeline for what no person did. */
export const THE_SERVER = { id: 'countersign', name: 'Countersign' };

export function applyStep(
  { purchase, actor, facts }: Omit<Situation, 'actor'> & { actor: Acting },
  { set, event }: Step,
): Change {
  const moved = set.stage !== undefined && set.stage !== purchase.stage;
  return {
    ok: true,
    purchase: { ...purchase, ...set, stageSince: moved ? facts.now : purchase.stageSince, updatedAt: facts.now },
    event: {
      ...event,
      comment: event.comment ?? undefined,
      stage: purchase.stage,
      actor: { id: actor.id, name: actor.name },
      onBehalfOf: actor.onBehalfOf,
      at: toTimestamp(facts.now),
    },
  };
}

/** The timeline entries that are also kept as decision records. */
export const DECISION_OUTCOMES: Partial<Record<TimelineKind, Outcome>> = {
  pre_approved: 'approved',
  first_signed: 'approved',
  approved: 'approved',
  overrun_first_signed: 'approved',
  overrun_accepted: 'approved',
  release_first_signed: 'approved',
  released_early: 'approved',
  release_declined: 'rejected',
  loss_first_signed: 'approved',
  loss_accepted: 'approved',
  loss_declined: 'rejected',
  rejected: 'rejected',
  returned: 'returned',
};
