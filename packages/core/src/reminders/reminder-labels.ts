import { daysBetween, type Day } from '../calendar';
import type { Task, TaskAction } from '../model/task';
import type { Acting } from '../schemas/common';
import { inDays } from '../warnings/warning-context';
import type { OpenWork, ReminderLine } from './open-work';

const TASK_NAMES: Record<TaskAction, string> = {
  edit: 'Returned for changes',
  pre_approve: 'Pre-approval',
  add_offer: 'Offers',
  select_offer: 'Offer selection',
  final_approve: 'Final approval',
  record_delivery: 'Delivery',
  record_invoice: 'Invoice to record',
  accept_overrun: 'Overrun',
  release_early: 'Early release',
  accept_loss: 'Loss',
  ask_approver: 'Paid for goods that did not come',
  // A payment that is owed is named by its invoice.
  record_payment: 'Refund due',
  evaluate: 'Evaluation',
};

export function taskName({ action, stage, signedBy }: Task): string {
  if (signedBy.length > 0) return 'Second signature';
  return action === 'add_offer' && stage === 'final_approval' ? 'New or extended offer' : TASK_NAMES[action];
}

/** A deputy reads "B for A". */
export const holderName = ({ name, onBehalfOf }: Acting) => (onBehalfOf ? `${name} for ${onBehalfOf.name}` : name);

export function relativeDay(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  return ['yesterday', 'today', 'tomorrow'][days + 1] ?? (days > 0 ? `in ${inDays(days)}` : `${inDays(-days)} ago`);
}

export function lineAbout(
  { id, number, title }: Pick<OpenWork, 'id' | 'number' | 'title'>,
  ...notes: (string | false)[]
): ReminderLine {
  return { requestId: id, label: `${number} · ${title}`, note: notes.filter(Boolean).join(' · ') };
}
