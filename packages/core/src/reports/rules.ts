import { DAY, type Instant } from '../calendar';
import { formatAmount } from '../money/format';
import { sum, toAmount, toBig } from '../money/money';
import type { Person, Role } from '../people/person';
import { assign } from '../purchase/assignment';
import { uncoveredInvoices } from '../purchase/ledger';
import { noticesFor, type Notice } from '../purchase/notices';
import { isApproved, type Purchase } from '../purchase/purchase';
import type { Situation } from '../purchase/situation';
import { openTasks } from '../purchase/tasks';
import { invalid, refuse, type Verdict } from '../refusal';
import type { RunPayment } from './queries';

export const REPORT_ROLES: readonly Role[] = ['buyer', 'final_approver', 'finance', 'admin'];

export function checkSeesReports({ roles }: Pick<Person, 'roles'>): Verdict {
  return roles.some((role) => REPORT_ROLES.includes(role)) ? undefined : refuse('not_allowed');
}

export const LONG_WAIT_DAYS = 3;
export const OLD_RATE_DAYS = 31;

export function isOldRate(updatedAt: Instant, now: Instant): boolean {
  return now - updatedAt > OLD_RATE_DAYS * DAY;
}

/** People are reminded of a request once a day at most, unless it has since come to wait for something else. */
export function isFreshReminder(remindedAt: Instant, waitingSince: Instant, now: Instant): boolean {
  return remindedAt >= waitingSince && now - remindedAt < DAY;
}

/** The call to action once more, for everyone whom the request waits for but the person who reminds. */
export function reminderNotices({ purchase, actor, facts }: Situation): Notice[] {
  const after = assign(openTasks(purchase, facts), facts).filter(({ people }) => people.length > 0);
  return noticesFor({ purchase, facts, before: [], after })
    .filter(({ person }) => person.id !== actor.id)
    .map((notice) => ({ ...notice, title: `Reminder from ${actor.name}: ${notice.title}` }));
}

/** A payment covers invoices in the order of their due dates, so it can stand only for those that are due first. */
export function checkRunPayment(purchase: Purchase, { version, invoiceIds, amount }: RunPayment): Verdict {
  if (version !== purchase.version) return refuse('stale_version');
  const open = isApproved(purchase) ? uncoveredInvoices(purchase) : [];
  const named = open.filter(({ invoice }) => invoiceIds.includes(invoice.id));
  const [first] = named;
  if (!first || named.length < invoiceIds.length)
    return invalid('invoiceIds', 'Name each of the request’s open invoices at most once');

  const skipped = open.slice(0, named.length).find((each) => !named.includes(each));
  if (skipped)
    return invalid('invoiceIds', `Invoice ${skipped.invoice.number} is due first, so a payment covers it first`);

  const outstanding = sum(
    named.map((each) => each.outstanding),
    first.outstanding.currency,
  );
  if (toBig(outstanding).eq(amount)) return undefined;
  return invalid('amount', `${formatAmount(toAmount(outstanding))} is outstanding on these invoices`);
}
