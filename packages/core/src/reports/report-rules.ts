import { msg } from '@countersign/messages';
import { DAY, type Instant } from '../calendar';
import type { ActionContext } from '../model/action-context';
import type { NewNotification } from '../model/notification';
import { notificationsFor } from '../notifications/recipients';
import type { Person, Role } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { assign } from '../workflow/assignment';
import { openTasks } from '../workflow/tasks';

export const REPORT_ROLES: readonly Role[] = ['buyer', 'final_approver', 'finance', 'admin'];

export function checkSeesReports({ roles }: Pick<Person, 'roles'>): CheckResult {
  return roles.some((role) => REPORT_ROLES.includes(role)) ? undefined : refuse('not_allowed');
}

export const LONG_WAIT_DAYS = 3;

/** People are reminded of a request once a day at most, unless it has since come to wait for something else. */
export function isFreshReminder(remindedAt: Instant, waitingSince: Instant, now: Instant): boolean {
  return remindedAt >= waitingSince && now - remindedAt < DAY;
}

/** Notifies again everyone whom the request waits for, except the person who sends the reminder. */
export function reminderNotifications({ purchase, actor, data }: ActionContext): NewNotification[] {
  const after = assign(openTasks(purchase, data), data).map(({ task, people }) => ({ task, people }));
  return notificationsFor({ purchase, data, before: [], after })
    .filter(({ person }) => person.id !== actor.id)
    .map((notification) => ({
      ...notification,
      title: msg('notification.reminderFrom', { name: actor.name, title: notification.title }),
    }));
}
