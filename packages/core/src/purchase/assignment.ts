import { checkLimit } from '../people/authority';
import { deputiesToday, speaksFor, type Actor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { obstacleTo, type Obstacle } from './obstacles';
import { isInDepartment } from './routing';
import type { CompanyFacts, Facts } from './situation';
import { isDue, type Task, type TaskAction } from './tasks';

export function isAddressedTo(person: Actor, task: Task): boolean {
  return (
    (task.role ? holds(person, task.role) : person.active) &&
    (task.personId ?? person.id) === person.id &&
    speaksFor(person).every(
      (id) => id !== task.excludedId && !task.signedBy.includes(id) && !task.recordedBy.includes(id),
    ) &&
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

export function eachOnce(people: readonly Actor[]): Actor[] {
  const seen = new Set<string>();
  return people.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** One thing that is due today, and everyone who can do it. */
export interface Assignment {
  task: Task;
  people: Actor[];
  obstacle?: Obstacle;
}

export function assign(tasks: readonly Task[], facts: CompanyFacts & Pick<Facts, 'requester'>): Assignment[] {
  const candidates = [facts.requester, ...possibleTakers(facts).filter(({ id }) => id !== facts.requester.id)];
  const byAction = new Map<TaskAction, { task: Task; takers: Actor[] }>();
  for (const task of tasks.filter((each) => isDue(each, facts.today))) {
    const earlier = byAction.get(task.action)?.takers ?? [];
    const takers = candidates.filter((person) => earlier.includes(person) || canDo(person, task, facts));
    byAction.set(task.action, { task, takers });
  }
  return Array.from(byAction.values(), ({ task, takers }) => ({
    task,
    people: eachOnce(takers),
    obstacle: obstacleTo(task, takers, facts),
  }));
}

/** Whether work has passed altogether to other people, from nobody or to nobody included. */
export function changesHands(from: readonly Person[], to: readonly Person[]): boolean {
  return from.length + to.length > 0 && from.every(({ id }) => to.every((person) => person.id !== id));
}
