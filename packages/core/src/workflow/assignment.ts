import { checkLimit } from '../approval/approval-limit';
import { isInDepartment } from '../approval/pre-approvers';
import type { CompanyData, RuleData } from '../model/action-context';
import { isDue, type Task } from '../model/task';
import { canTakeWork } from '../people/auditors';
import { deputiesToday, principalId, representedIds, reviewerAndDeputies, type Actor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { blockerOf, type Blocker } from './blockers';

export function isAddressedTo(person: Actor, task: Task): boolean {
  const isReview = task.action === 'approve_review';
  if (isReview && !canTakeWork(person)) return false;
  // Of the tasks that name a person, only a review passes to their deputy.
  const addressee = isReview ? principalId(person) : person.id;
  return (
    (task.role ? holds(person, task.role) : person.active) &&
    (task.personId ?? addressee) === addressee &&
    representedIds(person).every(
      (id) => id !== task.excludedId && !task.signedBy.includes(id) && !task.recordedBy.includes(id),
    ) &&
    isInDepartment(person, task.department)
  );
}

export function canDo(person: Actor, task: Task, { today, rates }: CompanyData): boolean {
  return isDue(task, today) && isAddressedTo(person, task) && !(task.amount && checkLimit(person, task.amount, rates));
}

/** Role holders come before deputies, so that a person who can act in their own right is found as such. */
export function possibleAssignees(data: CompanyData, task?: Task): Actor[] {
  if (task?.action === 'approve_review') return reviewerAndDeputies(task.personId, data);
  return [...data.roleHolders, ...deputiesToday(data)];
}

export function eachOnce(people: readonly Actor[]): Actor[] {
  const seen = new Set<string>();
  return people.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** One thing that is due today, and everyone who can do it. */
export interface Assignment {
  task: Task;
  people: Actor[];
  blocker?: Blocker;
}

export function assign(tasks: readonly Task[], data: CompanyData & Pick<RuleData, 'requester'>): Assignment[] {
  const candidates = [data.requester, ...possibleAssignees(data).filter(({ id }) => id !== data.requester.id)];
  const byWork = new Map<string, { task: Task; assignees: Actor[] }>();
  for (const task of tasks.filter((each) => isDue(each, data.today))) {
    const work = task.ruleId ?? task.action;
    const earlier = byWork.get(work)?.assignees ?? [];
    const among = task.action === 'approve_review' ? [...earlier, ...possibleAssignees(data, task)] : candidates;
    const assignees = among.filter((person) => earlier.includes(person) || canDo(person, task, data));
    byWork.set(work, { task, assignees });
  }
  return Array.from(byWork.values(), ({ task, assignees }) => ({
    task,
    people: eachOnce(assignees),
    blocker: blockerOf(task, assignees, data),
  }));
}

/** Whether nobody is in both lists. That includes work going from nobody to somebody, and the reverse. */
export function changesHands(from: readonly Person[], to: readonly Person[]): boolean {
  return from.length + to.length > 0 && from.every(({ id }) => to.every((person) => person.id !== id));
}
