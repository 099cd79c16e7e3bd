import {
  assign,
  canDo,
  isAway,
  isDue,
  needsTwoPeople,
  type Assignment,
  type CompanyData,
  type Person,
  type Task,
} from '@countersign/core';

const candidatesFor = ({ action, personId }: Task, { reviewers, roleHolders }: CompanyData): readonly Person[] =>
  action === 'approve_review' ? [reviewers.get(personId ?? '') ?? []].flat() : roleHolders;

/** The first one or two people who can complete the task today, or undefined if there are too few. */
export function enoughFor(
  task: Task,
  company: CompanyData,
  among = candidatesFor(task, company),
): Person[] | undefined {
  const needed = needsTwoPeople(task, company) ? 2 : 1;
  const found = [];
  for (const holder of among) {
    if (canDo(holder, task, company) && !isAway(holder, company)) found.push(holder);
    if (found.length === needed) return found;
  }
  return undefined;
}

/** Finds the same blockers as core's `assign`, far more quickly, but may name fewer people. */
export function assignQuickly(tasks: readonly Task[], requester: Person, company: CompanyData): Assignment[] {
  const roleHolders = tasks
    .filter((task) => !task.personId && isDue(task, company.today))
    .flatMap((task) => enoughFor(task, company) ?? company.roleHolders);
  return assign(tasks, { ...company, roleHolders, requester });
}
