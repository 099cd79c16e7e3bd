import { msg } from '@countersign/messages';
import { DAY, type Instant } from '../calendar';
import type { ActionContext } from '../model/action-context';
import type { NewNotification } from '../model/notification';
import { notificationsFor } from '../notifications/recipients';
import { assign } from '../workflow/assignment';
import { openTasks } from '../workflow/tasks';

/** People are reminded of a request once a day at most, unless it has since come to wait for something else. */
export function isFreshReminder(remindedAt: Instant, waitingSince: Instant, now: Instant): boolean {
  return remindedAt >= waitingSince && now - remindedAt < DAY;
}

/** Notifies and mails everyone whom the request waits for, except the person who sends the reminder. */
export function reminderNotifications({ purchase, actor, data }: ActionContext): NewNotification[] {
  const after = assign(openTasks(purchase, data), data).map(({ task, people }) => ({ task, people }));
  return notificationsFor({ purchase, data, before: [], after })
    .filter(({ person }) => person.id !== actor.id)
    .map((notification) => ({
      ...notification,
      forDailyMail: false,
      title: msg('notification.reminderFrom', { name: actor.name, title: notification.title }),
    }));
}
