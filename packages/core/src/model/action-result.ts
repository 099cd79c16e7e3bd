import { toTimestamp } from '../calendar';
import type { Refusal } from '../refusal';
import type { Acting } from '../schemas/common';
import type { ActionContext } from './action-context';
import type { Purchase } from './purchase';
import type { TimelineEntry } from './timeline';
import type { Outcome, TimelineKind } from './vocabulary';

/** What an action does: the fields that it sets, and what the timeline says of it. */
export interface ActionResult {
  ok: true;
  set: Partial<Purchase>;
  event: Omit<TimelineEntry, 'stage' | 'actor' | 'onBehalfOf' | 'at' | 'comment'> & { comment?: string | null };
  /** The linked requests that it starts. */
  created?: Change[];
}

export function actionResult(event: ActionResult['event'], set: ActionResult['set']): ActionResult {
  return { ok: true, set, event };
}
export type Effect<Input> = (context: ActionContext, input: Input) => ActionResult | Refusal;

/** The purchase as it now is, and the timeline entry that says why. */
export interface Change {
  ok: true;
  purchase: Purchase;
  event: TimelineEntry;
  created?: Change[];
}

/** The actor of timeline entries that no person caused. */
export const THE_SERVER = { id: 'countersign', name: 'Countersign' };

export function applyResult(
  { purchase, actor, data }: Omit<ActionContext, 'actor'> & { actor: Acting },
  { set, event, created }: ActionResult,
): Change {
  const moved = set.stage !== undefined && set.stage !== purchase.stage;
  const stageSince = moved ? data.now : purchase.stageSince;
  const settledOn = purchase.settledOn ?? (set.stage === 'evaluation' ? data.today : null);
  return {
    ok: true,
    created,
    purchase: { ...purchase, ...set, stageSince, settledOn, updatedAt: data.now },
    event: {
      ...event,
      comment: event.comment ?? undefined,
      stage: purchase.stage,
      actor: { id: actor.id, name: actor.name },
      onBehalfOf: actor.onBehalfOf,
      at: toTimestamp(data.now),
    },
  };
}

/** The timeline entries that are also kept as decision records. */
export const DECISION_OUTCOMES: Partial<Record<TimelineKind, Outcome>> = {
  pre_approved: 'approved',
  reviewed: 'approved',
  first_signed: 'approved',
  approved: 'approved',
  change_first_signed: 'approved',
  change_approved: 'approved',
  change_rejected: 'rejected',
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
