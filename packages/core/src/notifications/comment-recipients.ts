import type { ActionContext } from '../model/action-context';
import type { NewNotification } from '../model/notification';
import type { Person } from '../people/person';
import { assign } from '../workflow/assignment';
import { openTasks } from '../workflow/tasks';

/**
 * A comment goes to the `participants`, who have acted on the request or commented and still see it. It also goes to
 * those whom the request waits for, unless one of them wrote it and so has the matter in hand.
 */
export function commentNotifications(
  context: ActionContext,
  participants: readonly Person[],
  text: string,
): NewNotification[] {
  const { purchase, actor, data } = context;
  const awaited = assign(openTasks(purchase, data), data).flatMap(({ people }) => people);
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
