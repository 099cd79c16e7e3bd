import type { Purchase } from '../model/purchase';
import { STAGES } from '../model/stages-and-statuses';
import type { Task } from '../model/task';
import type { Money } from '../money/money';
import { barredAsEnterer } from './tasks';
import { TRANSITIONS } from './transitions-and-permissions';

/** Just enough of a purchase to tell whom it will need, so that it need not be loaded whole. */
export interface PurchaseOutline extends Pick<Purchase, 'stage' | 'requesterId' | 'enteredById'> {
  tasks: readonly Task[];
  /** What may come up for final approval: the selected offer, or else each open offer, or else the estimate. */
  amounts: readonly Money[];
}

/** The tasks that every purchase has, from this one's stage on. An overrun cannot be foreseen. */
export function laterTasks({ stage, requesterId, enteredById, tasks, amounts }: PurchaseOutline): Task[] {
  const everyTask: (Pick<Task, 'stage' | 'action' | 'role'> & Partial<Task>)[] = [
    // Any pre-approver will do, since the others take over from a department that has none.
    { stage: 'pre_approval', action: 'pre_approve', role: 'pre_approver' },
    { stage: 'offer', action: 'add_offer', role: 'buyer' },
    { stage: 'offer', action: 'select_offer', role: 'final_approver' },
    ...amounts.map(
      (amount) => ({ stage: 'final_approval', action: 'final_approve', role: 'final_approver', amount }) as const,
    ),
    { stage: 'finance', action: 'record_payment', role: 'finance' },
    { stage: 'evaluation', action: 'evaluate', role: 'buyer' },
  ];
  // A late invoice brings work for finance back after its stage.
  const first = Math.min(...[stage, ...tasks.map((task) => task.stage)].map((each) => STAGES.indexOf(each)));
  const hasOffer = tasks.some(({ action }) => action === 'select_offer');
  return everyTask
    .filter((later) => STAGES.indexOf(later.stage) >= first && !(hasOffer && later.action === 'add_offer'))
    .map((later) => ({
      personId: null,
      ruleId: null,
      department: null,
      excludedId: TRANSITIONS[later.action].decides ? requesterId : null,
      signedBy: tasks.find(({ action }) => action === later.action)?.signedBy ?? [],
      recordedBy: barredAsEnterer(later, { enteredById }),
      amount: null,
      opensOn: null,
      closesAfter: null,
      since: 0,
      ...later,
    }));
}
