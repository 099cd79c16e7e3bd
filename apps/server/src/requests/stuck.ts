import {
  assign,
  canDo,
  isAway,
  isDue,
  needsTwoPeople,
  type Assignment,
  type CompanyFacts,
  type Person,
  type Task,
} from '@countersign/core';

/** Just enough officers at work to complete the task, if there are. Finding those is far quicker than finding all. */
export function enoughFor(task: Task, company: CompanyFacts, among = company.officers): Person[] | undefined {
  const needed = needsTwoPeople(task, company) ? 2 : 1;
  const found = [];
  for (const officer of among) {
    if (canDo(officer, task, company) && !isAway(officer, company)) found.push(officer);
    if (found.length === needed) return found;
  }
  return undefined;
}

/** Has the same obstacles as core's `assign`, but may name fewer people. */
export function assignBriefly(tasks: readonly Task[], requester: Person, company: CompanyFacts): Assignment[] {
  const officers = tasks
    .filter((task) => !task.personId && isDue(task, company.today))
    .flatMap((task) => enoughFor(task, company) ?? company.officers);
  return assign(tasks, { ...company, officers, requester });
}
