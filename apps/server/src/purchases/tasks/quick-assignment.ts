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

/** Just enough officers at work to complete the task, if there are. Finding those is far quicker than finding all. */
export function enoughFor(task: Task, company: CompanyData, among = company.roleHolders): Person[] | undefined {
  const needed = needsTwoPeople(task, company) ? 2 : 1;
  const found = [];
  for (const holder of among) {
    if (canDo(holder, task, company) && !isAway(holder, company)) found.push(holder);
    if (found.length === needed) return found;
  }
  return undefined;
}

/** Has the same obstacles as core's `assign`, but may name fewer people. */
export function assignQuickly(tasks: readonly Task[], requester: Person, company: CompanyData): Assignment[] {
  const roleHolders = tasks
    .filter((task) => !task.personId && isDue(task, company.today))
    .flatMap((task) => enoughFor(task, company) ?? company.roleHolders);
  return assign(tasks, { ...company, roleHolders, requester });
}
