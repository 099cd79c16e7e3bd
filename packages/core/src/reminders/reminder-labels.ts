import { msg, verbatim, type Message } from '@countersign/messages';
import { daysBetween, type Day } from '../calendar';
import type { Task } from '../model/task';
import type { Money } from '../money/money';
import type { OpenWork, ReminderLine } from './open-work';

export function taskName({ action, stage, signedBy }: Task): Message {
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

export function lineAbout(
  { id, number, title }: Pick<OpenWork, 'id' | 'number' | 'title'>,
  ...notes: (Message | false)[]
): ReminderLine {
  return { requestId: id, label: verbatim(`${number} · ${title}`), notes: notes.filter((note) => note !== false) };
}
