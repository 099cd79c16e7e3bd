import { msg, type Message } from '@countersign/messages';
import { checkLimit, currencyWithoutRate } from '../approval/approval-limit';
import type { CompanyData } from '../model/action-context';
import { knownAmount, type Task } from '../model/task';
import { representedIds } from '../people/deputies';
import { holds, roleName, type Person } from '../people/person';
import { canDo, isAddressedTo, type Assignment } from './assignment';
import { needsTwoPeople, type Blocker } from './blockers';
import { TRANSITIONS } from './transitions-and-permissions';

export interface StuckTask {
  task: Task;
  blocker: Blocker;
}

const endsByItself = ({ blocker }: StuckTask) => blocker.kind === 'away';

/** Tasks that stay stuck even when everyone is back come first. A lack of buyers stops nothing while there is an offer to select. */
export function stuckTasks(assignments: readonly Assignment[]): StuckTask[] {
  const selectable = assignments.some(({ task }) => task.action === 'select_offer');
  return assignments
    .flatMap(({ task, blocker }) => (blocker && !(selectable && task.action === 'add_offer') ? { task, blocker } : []))
    .sort((a, b) => Number(endsByItself(a)) - Number(endsByItself(b)));
}

/** A task that already lacked a second signer does not count as newly stuck when the only signer signs. */
export function newlyStuckTask(before: readonly Assignment[], after: readonly Assignment[]): StuckTask | undefined {
  const known = stuckTasks(before);
  const isSame = (one: StuckTask, other: StuckTask) =>
    one.task.action === other.task.action &&
    one.task.ruleId === other.task.ruleId &&
    endsByItself(one) === endsByItself(other);
  return stuckTasks(after).find((stuck) => !known.some((old) => isSame(old, stuck)));
}

interface Explanation {
  cause: Message;
  remedy: Message;
}

const explainNoRate = (currency: string): Explanation => ({
  cause: msg('stuck.cause.noRate', { currency }),
  remedy: msg('stuck.remedy.enterRate', { currency }),
});

function explainNoReviewer({ ruleId }: Task, { reviewRules }: CompanyData): Explanation {
  const rule = reviewRules.find(({ id }) => id === ruleId);
  return rule
    ? { cause: msg('stuck.cause.noReviewer', { name: rule.name }), remedy: msg('stuck.remedy.addReviewer') }
    : { cause: msg('stuck.cause.ownerGone'), remedy: msg('stuck.remedy.nameOwner') };
}

function whyBarred({ action, stage, recordedBy: [first] }: Task, { id }: Person) {
  if (action === 'approve_change' && id === first) return 'proposedChange';
  return stage === 'finance' ? 'recordedInvoice' : 'enteredRequest';
}

function explainNobody(task: Task, data: CompanyData): Explanation {
  const { roleHolders, rates } = data;
  const { amount, role, excludedId } = task;
  if (task.action === 'approve_review') return explainNoReviewer(task, data);
  if (!role || task.personId)
    return { cause: msg('stuck.cause.requesterGone'), remedy: msg('stuck.remedy.restoreAccess') };
  if (amount && !knownAmount(task)) return explainNoRate(amount.currency);

  const recorder = roleHolders.find(
    (holder) => task.recordedBy.includes(holder.id) && canDo(holder, { ...task, recordedBy: [] }, data),
  );
  if (recorder)
    return {
      cause: msg(`stuck.cause.${whyBarred(task, recorder)}`, { name: recorder.name }),
      remedy: amount
        ? msg('stuck.remedy.addApprover', { amount })
        : msg('stuck.remedy.addRoleHolder', { role: roleName(role) }),
    };

  const addressed = roleHolders.filter((holder) => isAddressedTo(holder, task));
  const isSecond = task.signedBy.length > 0;
  if (!amount || addressed.length === 0) {
    const remedy = msg('stuck.remedy.addRoleHolder', { role: roleName(role) });
    if (isSecond) return { cause: msg('stuck.cause.noSecondApprover'), remedy };
    return roleHolders.some((holder) => holder.id === excludedId && holds(holder, role))
      ? {
          cause: msg('stuck.cause.onlyRequesterHasRole', { role: roleName(role) }),
          remedy: msg('stuck.remedy.giveRoleToAnother'),
        }
      : { cause: msg('stuck.cause.nobodyHasRole', { role: roleName(role) }), remedy: msg('stuck.remedy.giveRole') };
  }

  const unrated = addressed.find((holder) => checkLimit(holder, amount, rates)?.code === 'no_exchange_rate');
  if (unrated) return explainNoRate(currencyWithoutRate(unrated, amount, rates));
  return isSecond
    ? { cause: msg('stuck.cause.aboveOtherLimits', { amount }), remedy: msg('stuck.remedy.raiseAnotherLimit') }
    : { cause: msg('stuck.cause.aboveAllLimits', { amount }), remedy: msg('stuck.remedy.raiseLimit') };
}

function remedyForAbsence({ action, role, personId }: Task, absent: Person, takesTwo: boolean): Message {
  if (action === 'approve_review') return msg('stuck.remedy.nameDeputy');
  if (!role || personId) return msg('stuck.remedy.cancel');
  if (!TRANSITIONS[action].decides) return msg('stuck.remedy.addRoleHolder', { role: roleName(role) });
  return takesTwo
    ? msg('stuck.remedy.lendToThirdPerson', { name: absent.name })
    : msg('stuck.remedy.lend', { name: absent.name });
}

function explain({ task, blocker }: StuckTask, data: CompanyData): Explanation {
  switch (blocker.kind) {
    case 'nobody':
      return explainNobody(task, data);
    case 'one_signer':
      return {
        cause: msg('stuck.cause.oneSigner', { name: blocker.person.name }),
        remedy: explainNobody({ ...task, signedBy: representedIds(blocker.person) }, data).remedy,
      };
    case 'away': {
      const takesTwo = task.signedBy.length > 0 || needsTwoPeople(task, data);
      const absence = { name: blocker.person.name, until: blocker.until };
      return {
        cause: takesTwo ? msg('stuck.cause.secondSignerAway', absence) : msg('stuck.cause.away', absence),
        remedy: remedyForAbsence(task, blocker.person, takesTwo),
      };
    }
  }
}

/** What holds the task up, and what an administrator can do about it. */
export function whyStuck(step: StuckTask, data: CompanyData): Message {
  return msg('stuck.explanation', explain(step, data));
}
