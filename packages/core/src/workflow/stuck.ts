import { checkLimit, currencyWithoutRate } from '../approval/approval-limit';
import { formatDay } from '../calendar';
import type { CompanyData } from '../model/action-context';
import type { Task } from '../model/task';
import { formatMoney } from '../money/format';
import { representedIds } from '../people/deputies';
import { holds, ROLE_NAMES, type Person } from '../people/person';
import { canDo, isAddressedTo, type Assignment } from './assignment';
import { needsTwoPeople, type Blocker } from './blockers';
import { TRANSITIONS } from './transitions';

export interface StuckTask {
  task: Task;
  blocker: Blocker;
}

const endsByItself = ({ blocker }: StuckTask) => blocker.kind === 'away';

/** Those that no return will cure come first. A lack of buyers stops nothing while there is an offer to select. */
export function stuckTasks(assignments: readonly Assignment[]): StuckTask[] {
  const selectable = assignments.some(({ task }) => task.action === 'select_offer');
  return assignments
    .flatMap(({ task, blocker }) => (blocker && !(selectable && task.action === 'add_offer') ? { task, blocker } : []))
    .sort((a, b) => Number(endsByItself(a)) - Number(endsByItself(b)));
}

/** A step that lacked a second signer is not stuck anew when the only signer signs. */
export function newlyStuckTask(before: readonly Assignment[], after: readonly Assignment[]): StuckTask | undefined {
  const known = stuckTasks(before);
  return stuckTasks(after).find(
    (step) => !known.some((old) => old.task.action === step.task.action && endsByItself(old) === endsByItself(step)),
  );
}

interface Explanation {
  cause: string;
  /** Completes "An administrator can". */
  remedy: string;
}

function explainNobody(task: Task, data: CompanyData): Explanation {
  const { roleHolders, rates } = data;
  const { amount, role, excludedId } = task;
  if (!role || task.personId)
    return { cause: 'Its requester can no longer change it', remedy: 'restore their access or cancel the request' };

  const recorder = roleHolders.find(
    (holder) => task.recordedBy.includes(holder.id) && canDo(holder, { ...task, recordedBy: [] }, data),
  );
  if (recorder && amount) {
    const remedy = `give someone else the role Final approver and a limit of ${formatMoney(amount)}`;
    return { cause: `${recorder.name} recorded an invoice on this request, and so may not sign`, remedy };
  }

  const addressed = roleHolders.filter((holder) => isAddressedTo(holder, task));
  const isSecond = task.signedBy.length > 0;
  if (!amount || addressed.length === 0) {
    const remedy = `give someone else the role ${ROLE_NAMES[role]}`;
    if (isSecond) return { cause: 'No other final approver can give the second signature', remedy };
    return roleHolders.some((holder) => holder.id === excludedId && holds(holder, role))
      ? { cause: `Nobody but the requester has the role ${ROLE_NAMES[role]}`, remedy: 'give it to someone else' }
      : { cause: `Nobody has the role ${ROLE_NAMES[role]}`, remedy: 'give it to someone' };
  }

  const unrated = addressed.find((holder) => checkLimit(holder, amount, rates)?.code === 'no_exchange_rate');
  if (unrated) {
    const currency = currencyWithoutRate(unrated, amount, rates);
    return { cause: `There is no exchange rate for ${currency}`, remedy: `enter a rate for ${currency}` };
  }
  return {
    cause: `No ${isSecond ? 'other ' : ''}final approver’s limit covers ${formatMoney(amount)}`,
    remedy: `raise ${isSecond ? 'another' : 'an'} approver’s limit`,
  };
}

function remedyForAbsence({ action, role, personId }: Task, absent: Person, takesTwo: boolean): string {
  if (!role || personId) return 'cancel the request if it cannot wait';
  return TRANSITIONS[action].decides
    ? `lend ${absent.name}’s authority to a deputy${takesTwo ? ' who is not the other signer' : ''}`
    : `give someone else the role ${ROLE_NAMES[role]}`;
}

function explain({ task, blocker }: StuckTask, data: CompanyData): Explanation {
  switch (blocker.kind) {
    case 'nobody':
      return explainNobody(task, data);
    case 'one_signer':
      return {
        cause: `Two signatures are needed, and only ${blocker.person.name} can sign`,
        remedy: explainNobody({ ...task, signedBy: representedIds(blocker.person) }, data).remedy,
      };
    case 'away': {
      const takesTwo = task.signedBy.length > 0 || needsTwoPeople(task, data);
      const step = takesTwo ? 'give the second signature' : 'take this step';
      return {
        cause: `${blocker.person.name} is away until ${formatDay(blocker.until)}, and nobody at work can ${step}`,
        remedy: remedyForAbsence(task, blocker.person, takesTwo),
      };
    }
  }
}

/** What holds the step up, and what an administrator can do about it. */
export function whyStuck(step: StuckTask, data: CompanyData): string {
  const { cause, remedy } = explain(step, data);
  return `${cause}. An administrator can ${remedy}.`;
}
