import { DAY, type Instant } from '../calendar';
import type { Person, Role } from '../people/person';
import { assign } from '../purchase/assignment';
import { noticesFor, type Notice } from '../purchase/notices';
import type { Situation } from '../purchase/situation';
import { openTasks } from '../purchase/tasks';
import { refuse, type Verdict } from '../refusal';

export const REPORT_ROLES: readonly Role[] = ['buyer', 'final_approver', 'finance', 'admin'];

export function checkSeesReports({ roles }: Pick<Person, 'roles'>): Verdict {
  return roles.some((role) => REPORT_ROLES.includes(role)) ? undefined : refuse('not_allowed');
}

export const LONG_WAIT_DAYS = 3;

/** People are reminded of a request once a day at most, unless it has since come to wait for something else. */
export function isFreshReminder(remindedAt: Instant, waitingSince: Instant, now: Instant): boolean {
  return remindedAt >= waitingSince && now - remindedAt < DAY;
}

/** The call to action once more, for everyone whom the request waits for but the person who reminds. */
export function reminderNotices({ purchase, actor, facts }: Situation): Notice[] {
  const after = assign(openTasks(purchase, facts), facts).map(({ task, people }) => ({ task, people }));
  return noticesFor({ purchase, facts, before: [], after })
    .filter(({ person }) => person.id !== actor.id)
    .map((notice) => ({ ...notice, title: `Reminder from ${actor.name}: ${notice.title}` }));
}
