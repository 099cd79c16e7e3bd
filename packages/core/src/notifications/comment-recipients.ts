import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { TimelineEntry } from '../model/timeline';
import type { Person } from '../people/person';
import type { Named } from '../schemas/common';
import { assign } from '../workflow/assignment';
import { openTasks } from '../workflow/tasks';
import { buyersInCharge } from './mailed-at-once';
import type { PurchaseUpdate } from './purchase-update';
import { quoted } from './quoted-comment';

/**
 * A comment goes to the `participants`, who have acted on the request or commented and still see it. It also goes to
 * everyone whom the request waits for.
 */
export function commentNotifications(
  { purchase, actor, data }: Omit<ActionContext, 'actor'> & { actor: Named },
  participants: readonly Person[],
  text: string,
): NewNotification[] {
  const awaited = assign(openTasks(purchase, data), data).flatMap(({ people }) => people);
  const told = new Set([actor.id]);
  return [...participants, ...awaited]
    .filter(({ id, active }) => active && !told.has(id) && told.add(id))
    .map((person) => ({
      person,
      kind: 'action_needed',
      topic: 'comment',
      title: msg('notification.commented', { name: actor.name }),
      body: aboutRequest(purchase, quoted(text)),
    }));
}

/** A review is often given on a condition, such as "only the yearly plan", which those who buy and approve must hear. */
export function reviewComment(
  { purchase, data, event }: PurchaseUpdate,
  timeline: readonly TimelineEntry[],
): NewNotification[] {
  if (event?.kind !== 'reviewed' || !event.comment) return [];
  const concerned = [data.requester, ...buyersInCharge(timeline, data)];
  return commentNotifications({ purchase, actor: event.actor, data }, concerned, event.comment);
}
