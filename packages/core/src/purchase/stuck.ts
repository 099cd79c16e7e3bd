import { formatDay } from '../calendar';
import { formatMoney } from '../money/format';
import { checkLimit, currencyWithoutRate } from '../people/authority';
import { speaksFor } from '../people/deputies';
import { holds, ROLE_NAMES, type Person } from '../people/person';
import { canDo, isAddressedTo, type Assignment } from './assignment';
import { needsTwoPeople, type Obstacle } from './obstacles';
import type { CompanyFacts } from './situation';
import type { Task } from './tasks';
import { TRANSITIONS } from './transitions';

export interface StuckStep {
  task: Task;
  obstacle: Obstacle;
}

const endsByItself = ({ obstacle }: StuckStep) => obstacle.kind === 'away';

/** Those that no return will cure come first. A lack of buyers stops nothing while there is an offer to select. */
export function stuckSteps(assignments: readonly Assignment[]): StuckStep[] {
  const selectable = assignments.some(({ task }) => task.action === 'select_offer');
  return assignments
    .flatMap(({ task, obstacle }) =>
      obstacle && !(selectable && task.action === 'add_offer') ? { task, obstacle } : [],
    )
    .sort((a, b) => Number(endsByItself(a)) - Number(endsByItself(b)));
}

/** A step that lacked a second signer is not stuck anew when the only signer signs. */
export function newlyStuckStep(before: readonly Assignment[], after: readonly Assignment[]): StuckStep | undefined {
  const known = stuckSteps(before);
  return stuckSteps(after).find(
    (step) => !known.some((old) => old.task.action === step.task.action && endsByItself(old) === endsByItself(step)),
  );
}

interface Explanation {
  cause: string;
  /** Completes "An administrator can". */
  remedy: string;
}

function explainNobody(task: Task, facts: CompanyFacts): Explanation {
  const { officers, rates } = facts;
  const { amount, role, excludedId } = task;
  if (!role || task.personId)
    return { cause: 'Its requester can no longer change it', remedy: 'restore their access or cancel the request' };

  const recorder = officers.find(
    (officer) => task.recordedBy.includes(officer.id) && canDo(officer, { ...task, recordedBy: [] }, facts),
  );
  if (recorder && amount) {
    const remedy = `give someone else the role Final approver and a limit of ${formatMoney(amount)}`;
    return { cause: `${recorder.name} recorded an invoice on this request, and so may not sign`, remedy };
  }

  const addressed = officers.filter((officer) => isAddressedTo(officer, task));
  const isSecond = task.signedBy.length > 0;
  if (!amount || addressed.length === 0) {
    const remedy = `give someone else the role ${ROLE_NAMES[role]}`;
    if (isSecond) return { cause: 'No other final approver can give the second signature', remedy };
    return officers.some((officer) => officer.id === excludedId && holds(officer, role))
      ? { cause: `Nobody but the requester has the role ${ROLE_NAMES[role]}`, remedy: 'give it to someone else' }
      : { cause: `Nobody has the role ${ROLE_NAMES[role]}`, remedy: 'give it to someone' };
  }

  const unrated = addressed.find((officer) => checkLimit(officer, amount, rates)?.code === 'no_exchange_rate');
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

function explain({ task, obstacle }: StuckStep, facts: CompanyFacts): Explanation {
  switch (obstacle.kind) {
    case 'nobody':
      return explainNobody(task, facts);
    case 'one_signer':
      return {
        cause: `Two signatures are needed, and only ${obstacle.person.name} can sign`,
        remedy: explainNobody({ ...task, signedBy: speaksFor(obstacle.person) }, facts).remedy,
      };
    case 'away': {
      const takesTwo = task.signedBy.length > 0 || needsTwoPeople(task, facts);
      const step = takesTwo ? 'give the second signature' : 'take this step';
      return {
        cause: `${obstacle.person.name} is away until ${formatDay(obstacle.until)}, and nobody at work can ${step}`,
        remedy: remedyForAbsence(task, obstacle.person, takesTwo),
      };
    }
  }
}

/** What holds the step up, and what an administrator can do about it. */
export function whyStuck(step: StuckStep, facts: CompanyFacts): string {
  const { cause, remedy } = explain(step, facts);
  return `${cause}. An administrator can ${remedy}.`;
}
