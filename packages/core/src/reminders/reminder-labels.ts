import { msg, verbatim, type Message } from '@countersign/messages';
import { daysBetween, type Day } from '../calendar';
import { knownAmount, type Task } from '../model/task';
import type { Money } from '../money/money';
import type { OpenWork, ReminderLine } from './open-work';

export function taskName({ action, stage, signedBy }: Task, { order }: OpenWork): Message {
  if (action === 'record_delivery' && order && !order.inDelivery && !order.reopened)
    return msg('reminder.task.replacement');
  if (signedBy.length > 0) return msg('reminder.task.secondSignature');
  return action === 'add_offer' && stage === 'final_approval'
    ? msg('reminder.task.validOffer')
    : msg(`reminder.task.${action}`);
}

export function relativeDay(day: Day, today: Day): Message {
  const days = daysBetween(today, day);
  const near = (['yesterday', 'today', 'tomorrow'] as const)[days + 1];
  if (near) return msg(`reminder.when.${near}`);
  return msg(days > 0 ? 'reminder.when.ahead' : 'reminder.when.ago', { count: Math.abs(days) });
}

export const amountNote = (amount: Money) => msg('general.amount', { amount });

/** The amount that a task is about. An order's total would mislead once part of it was cancelled, or for a replacement. */
export function amountNotes(task: Task, { total, isLinked, order }: OpenWork): Message[] {
  const { action } = task;
  const amount = knownAmount(task);
  if (!amount) {
    if (action === 'record_delivery' && order && !order.reopened) return [verbatim(order.supplier)];
    return [order?.ended ? msg('reminder.orderEnded') : amountNote(total)];
  }
  if (!isLinked || amount.minor === total.minor) return [amountNote(amount)];
  const together = msg('reminder.withLinked', { amount });
  return action === 'final_approve' ? [amountNote(total), together] : [together];
}

export function lineAbout(
  { id, number, title }: Pick<OpenWork, 'id' | 'number' | 'title'>,
  ...notes: (Message | false)[]
): ReminderLine {
  return { requestId: id, label: verbatim(`${number} · ${title}`), notes: notes.filter((note) => note !== false) };
}
