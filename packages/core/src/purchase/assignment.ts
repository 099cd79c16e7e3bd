import { toTimestamp } from '../calendar';
import { formatAmount } from '../money/format';
import { toAmount } from '../money/money';
import { checkLimit } from '../people/authority';
import { actingName, deputiesToday, speaksFor, type Actor } from '../people/deputies';
import { holds, ROLE_NAMES, type Person, type Role } from '../people/person';
import type { WaitingFor } from '../schemas/request-views';
import type { Purchase } from './purchase';
import { isInDepartment } from './routing';
import type { CompanyFacts, Facts } from './situation';
import { isDue, openTasks, type Task, type TaskAction } from './tasks';

function isAddressedTo(person: Actor, task: Task): boolean {
  return (
    (task.role ? holds(person, task.role) : person.active) &&
    (task.personId ?? person.id) === person.id &&
    speaksFor(person).every((id) => id !== task.excludedId && !task.signedBy.includes(id)) &&
    isInDepartment(person, task.department)
  );
}

export function canDo(person: Actor, task: Task, { today, rates }: CompanyFacts): boolean {
  return isDue(task, today) && isAddressedTo(person, task) && !(task.amount && checkLimit(person, task.amount, rates));
}

/** Officers come before deputies, so that a person who can act in their own right is found as such. */
export function possibleTakers(facts: CompanyFacts): Actor[] {
  return [...facts.officers, ...deputiesToday(facts)];
}

function eachOnce(people: readonly Actor[]): Actor[] {
  const seen = new Set<string>();
  return people.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** One thing that is due today, and everyone who can do it. */
export interface Assignment {
  task: Task;
  people: Actor[];
}

export function assign(tasks: readonly Task[], facts: CompanyFacts & Pick<Facts, 'requester'>): Assignment[] {
  const candidates = [facts.requester, ...possibleTakers(facts).filter(({ id }) => id !== facts.requester.id)];
  const byAction = new Map<TaskAction, Assignment>();
  for (const task of tasks.filter((each) => isDue(each, facts.today))) {
    const earlier = byAction.get(task.action)?.people ?? [];
    const people = eachOnce(candidates.filter((person) => earlier.includes(person) || canDo(person, task, facts)));
    byAction.set(task.action, { task, people });
  }
  return [...byAction.values()];
}

/** Whether work has passed altogether to other people, from nobody or to nobody included. */
export function changesHands(from: readonly Person[], to: readonly Person[]): boolean {
  return from.length + to.length > 0 && from.every(({ id }) => to.every((person) => person.id !== id));
}

/** The step that nobody can take. A lack of buyers stops nothing while there is an offer to select. */
export function unattended(assignments: readonly Assignment[]): Task | undefined {
  const selectable = assignments.some(({ task }) => task.action === 'select_offer');
  return assignments.find(({ task, people }) => people.length === 0 && !(selectable && task.action === 'add_offer'))
    ?.task;
}

export function whyUnattended(task: Task, { officers, rates }: CompanyFacts): string {
  const { amount, role, excludedId } = task;
  if (!role || task.personId) return 'Its requester can no longer change it';

  const addressed = officers.filter((officer) => isAddressedTo(officer, task));
  const isSecond = task.signedBy.length > 0;
  if (isSecond && addressed.length === 0) return 'No other final approver can give the second signature';
  if (!amount || addressed.length === 0) {
    const excluded = officers.some((officer) => officer.id === excludedId && holds(officer, role));
    return `Nobody ${excluded ? 'but the requester ' : ''}has the role ${ROLE_NAMES[role]}`;
  }
  const noRate = addressed
    .map((officer) => checkLimit(officer, amount, rates))
    .find((refusal) => refusal?.code === 'no_exchange_rate');
  return (
    noRate?.message ?? `No ${isSecond ? 'other ' : ''}final approver’s limit covers ${formatAmount(toAmount(amount))}`
  );
}

function rolesAtHand({ task: { role }, people }: Assignment): Role[] {
  return role && people.some((person) => holds(person, role)) ? [role] : [];
}

export function waitingFor(purchase: Purchase, facts: Facts): WaitingFor {
  const assignments = assign(openTasks(purchase, facts), facts);
  const stuckOn = unattended(assignments);
  // A call that waited for another's change read the clock before that was made.
  const now = Math.max(facts.now, purchase.updatedAt);
  return {
    people: eachOnce(assignments.flatMap(({ people }) => people)).map(actingName),
    roles: [...new Set(assignments.flatMap(rolesAtHand))],
    since: assignments.length > 0 ? toTimestamp(Math.min(now, ...assignments.map(({ task }) => task.since))) : null,
    stuck: stuckOn ? whyUnattended(stuckOn, facts) : null,
  };
}
