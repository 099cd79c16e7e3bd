import { assign, canDo, unattended, type CompanyFacts, type Person, type Task } from '@countersign/core';

/** The task that nobody can do. One officer for each task settles it, and finding one is far quicker than finding all. */
export function stuckTask(tasks: readonly Task[], requester: Person, company: CompanyFacts): Task | undefined {
  const officers = tasks.flatMap((task) =>
    task.personId ? [] : (company.officers.find((officer) => canDo(officer, task, company)) ?? []),
  );
  return officers.length === tasks.length ? undefined : unattended(assign(tasks, { ...company, officers, requester }));
}
