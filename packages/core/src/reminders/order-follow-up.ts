import { msg, verbatim, type Message } from '@countersign/messages';
import { dayIn } from '../calendar';
import type { CompanyData } from '../model/action-context';
import type { Task } from '../model/task';
import { quoted } from '../notifications/quoted-comment';
import { hasUnsentRevision } from '../orders/order-state';
import type { OpenWork } from './open-work';
import type { ReminderItem } from './reminder-items';
import { lineAbout, relativeDay } from './reminder-labels';
import { workingDaysBetween } from './working-days';

const CONFIRM_WITHIN_WORKING_DAYS = 2;

/** Addresses a reminder to every buyer. It is never stored, since no purchase waits for a follow-up. */
const BUYERS_TASK: Task = {
  action: 'record_delivery',
  stage: 'delivery',
  role: 'buyer',
  personId: null,
  ruleId: null,
  department: null,
  excludedId: null,
  signedBy: [],
  recordedBy: [],
  amount: null,
  opensOn: null,
  closesAfter: null,
  since: 0,
};

/** What buyers have to take up with the supplier of a placed order, if anything. */
export function orderFollowUp(work: OpenWork, { today, timeZone }: CompanyData): ReminderItem | undefined {
  if (!work.order?.record || work.order.ended) return undefined;
  const { supplier, dueOn, inDelivery, lastReceivedAt, record } = work.order;

  // The daily mail lists each request only once, so this line must also say if the delivery is due.
  function item(topic: ReminderItem['topic'], note: Message): ReminderItem {
    const due = inDelivery && dueOn <= today && msg('reminder.deliveryDue', { when: relativeDay(dueOn, today) });
    return { topic, task: BUYERS_TASK, at: Date.parse(dueOn), line: lineAbout(work, verbatim(supplier), note, due) };
  }

  if (hasUnsentRevision(record)) return item('unsent', msg('reminder.unsentRevision', { revision: record.revision }));
  if (!inDelivery || record.confirmedDeliveryOn) return undefined;
  if (record.supplierProblem) return item('problem', quoted(record.supplierProblem));

  const askedOn = record.confirmationAskedOn;
  if (!askedOn || workingDaysBetween(askedOn, today) < CONFIRM_WITHIN_WORKING_DAYS) return undefined;
  if (lastReceivedAt !== null && dayIn(timeZone, lastReceivedAt) >= askedOn) return undefined;
  return item('unconfirmed', msg('reminder.mailed', { when: relativeDay(askedOn, today) }));
}
