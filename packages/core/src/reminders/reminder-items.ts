import { msg, verbatim } from '@countersign/messages';
import { DAY, type Instant } from '../calendar';
import type { CompanyData } from '../model/action-context';
import type { Task } from '../model/task';
import { isOpenOffer } from '../sourcing/compare-offers';
import { TRANSITIONS } from '../workflow/transitions-and-permissions';
import { holdReminder, paymentReminder } from './invoice-reminders';
import type { OpenWork, ReminderLine } from './open-work';
import { amountNote, amountNotes, lineAbout, relativeDay, taskName } from './reminder-labels';
import { nextWorkingDay } from './working-days';

const REMIND_AFTER_DAYS = 2;

/** In the order in which a mail has them. */
export const REMINDER_TOPICS = [
  'expiring',
  'decision',
  'problem',
  'unordered',
  'unsent',
  'unconfirmed',
  'delivery',
  'invoice',
  'discount',
  'debit',
  'hold',
  'step',
] as const;

/** Something to be reminded of, for everyone who can do its task. */
export interface ReminderItem {
  topic: (typeof REMINDER_TOPICS)[number];
  task: Task;
  /** The earliest comes first. */
  at: Instant;
  line: ReminderLine;
}

type Rule = (task: Task, work: OpenWork, data: CompanyData) => ReminderItem | undefined;

const daysWaited = ({ since }: Task, { now }: CompanyData) => Math.floor((now - since) / DAY);

const longWait: Rule = (task, work, data) => {
  const days = daysWaited(task, data);
  if (days < REMIND_AFTER_DAYS) return undefined;
  const line = lineAbout(
    work,
    taskName(task, work),
    ...amountNotes(task, work),
    msg('reminder.waitingFor', { count: days }),
  );
  return { topic: TRANSITIONS[task.action].decides ? 'decision' : 'step', task, at: task.since, line };
};

const expiringOffer: Rule = (task, work, { today }) => {
  const lastDay = nextWorkingDay(nextWorkingDay(today));
  const selected = work.offers.filter(({ status, validUntil }) => status === 'selected' && validUntil >= today);
  // Approvers cannot select an offer that leaves lines out, but buyers can still split the request to use it.
  const usable = work.offers.filter(
    (offer) => isOpenOffer(offer) && (!offer.incomplete || task.action === 'add_offer'),
  );
  const [offer] = (selected.length > 0 ? selected : usable)
    .filter(({ validUntil }) => today <= validUntil && validUntil <= lastDay)
    .sort((a, b) => a.validUntil.localeCompare(b.validUntil));
  if (!offer) return undefined;

  const lapse = msg('reminder.offerEnds', { supplier: offer.supplier, when: relativeDay(offer.validUntil, today) });
  return {
    topic: 'expiring',
    // The buyers' task opens only after the offer expires. Remind them now, while they can still have it extended.
    task: task.action === 'add_offer' ? { ...task, opensOn: null } : task,
    at: Date.parse(offer.validUntil),
    line: lineAbout(
      work,
      taskName(task, work),
      ...amountNotes(task, work),
      lapse,
      offer.incomplete && msg('reminder.incompleteOffer'),
    ),
  };
};

const dueDelivery: Rule = (task, work, { today }) => {
  if (!work.order || work.order.dueOn > today) return undefined;
  const { supplier, dueOn, underWay } = work.order;
  const line = lineAbout(
    work,
    verbatim(supplier),
    msg('reminder.deliveryDue', { when: relativeDay(dueOn, today) }),
    !underWay && msg('reminder.notOrdered'),
  );
  return { topic: 'delivery', task, at: Date.parse(dueOn), line };
};

const unordered: Rule = (task, work, data) => {
  const days = daysWaited(task, data);
  if (task.role !== 'buyer' || !work.order || work.order.underWay || days < REMIND_AFTER_DAYS) return undefined;
  const line = lineAbout(
    work,
    verbatim(work.order.supplier),
    amountNote(work.total),
    msg('reminder.approvedAgo', { count: days }),
  );
  return { topic: 'unordered', task, at: task.since, line };
};

export const reminderItemFor: Rule = (...about) => {
  const [task, work, { today }] = about;
  const forTask = (item?: Omit<ReminderItem, 'task'>) => item && { ...item, task };
  switch (task.action) {
    case 'add_offer':
    case 'select_offer':
    case 'final_approve':
      return expiringOffer(...about) ?? longWait(...about);
    case 'approve_review':
      return (task.stage === 'delivery' ? undefined : expiringOffer(...about)) ?? longWait(...about);
    case 'record_delivery':
      return work.order?.inDelivery ? (dueDelivery(...about) ?? unordered(...about)) : longWait(...about);
    case 'record_payment':
      return work.openInvoices.length > 0 ? forTask(paymentReminder(work, today)) : longWait(...about);
    case 'release_invoice':
      return forTask(holdReminder(work, today));
    default:
      return longWait(...about);
  }
};
