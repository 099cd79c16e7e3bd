import type { Person } from '../people/person';
import { refuse, type Refusal } from '../refusal';
import type { TimelineEntry } from '../schemas/timeline';
import { assign } from './assignment';
import { applyStep, type Change } from './change';
import type { Notice } from './notices';
import { step, type Situation } from './situation';
import { openTasks } from './tasks';

const MOST_COMMENTS = 500;

/** Anyone who sees a request may comment. The version stays, so nobody's open form goes stale. */
export function addComment(situation: Situation, timeline: readonly TimelineEntry[], text: string): Change | Refusal {
  if (timeline.filter(({ kind }) => kind === 'commented').length >= MOST_COMMENTS)
    return refuse('too_many_entries', { message: `A request can have at most ${MOST_COMMENTS} comments` });
  return applyStep(situation, step({ kind: 'commented', comment: text }, {}));
}

/**
 * A comment goes to the `participants`, who have acted on the request or commented and still see it. It also goes to
 * those whom the request waits for, unless one of them wrote it and so has the matter in hand.
 */
export function commentNotices(situation: Situation, participants: readonly Person[], text: string): Notice[] {
  const { purchase, actor, facts } = situation;
  const awaited = assign(openTasks(purchase, facts), facts).flatMap(({ people }) => people);
  const inHand = actor.id !== purchase.requesterId && awaited.some(({ id }) => id === actor.id);
  const told = new Set([actor.id]);
  return [...participants, ...(inHand ? [] : awaited)]
    .filter(({ id, active }) => active && !told.has(id) && told.add(id))
    .map((person) => ({
      person,
      kind: 'action_needed',
      topic: 'comment',
      title: `${actor.name} commented`,
      body: `“${text.replace(/\s+/g, ' ')}”\n${purchase.number} · ${purchase.title}`,
    }));
}
