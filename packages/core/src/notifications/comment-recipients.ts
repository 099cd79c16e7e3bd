import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { Person } from '../people/person';
import { assign } from '../workflow/assignment';
import { openTasks } from '../workflow/tasks';
import { quoted } from './quoted-comment';

/**
 * A comment goes to the `participants`, who have acted on the request or commented and still see it. It also goes to
 * everyone whom the request waits for.
 */
export function commentNotifications(
  context: ActionContext,
  participants: readonly Person[],
  text: string,
): NewNotification[] {
  const { purchase, actor, data } = context;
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
