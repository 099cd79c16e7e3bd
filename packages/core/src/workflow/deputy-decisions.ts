import type { ActionContext, CompanyData } from '../model/action-context';
import { isDue, type Task } from '../model/task';
import type { ActionName } from '../model/vocabulary';
import { canTakeWork } from '../people/auditors';
import {
  coveredRoles,
  deputyWith,
  isInForce,
  representedIds,
  type Actor,
  type DeputySchedule,
} from '../people/deputies';
import type { Person } from '../people/person';
import { canDo, type Assignment } from './assignment';
import { needsTwoPeople } from './blockers';
import { openTasks } from './tasks';
import { TRANSITIONS } from './transitions-and-permissions';

const delegationsTo = ({ id }: Person, { delegations, today }: DeputySchedule) =>
  delegations.filter((delegation) => delegation.to.id === id && isInForce(delegation, today));

/** A signature by "B for A" bars both from giving the second. If only those two can sign, B's has to be their own. */
function usesUpBothSigners(deputy: Actor, task: Task, data: CompanyData): boolean {
  if (!needsTwoPeople(task, data)) return false;
  const signers = data.roleHolders.filter((holder) => canDo(holder, task, data));
  return signers.length === 2 && signers.every(({ id }) => representedIds(deputy).includes(id));
}

/** The person as the deputy of each absent colleague for whom the task waits, in the role that it asks for. */
function deputiesOn(task: Task, name: ActionName, person: Person, data: CompanyData): Actor[] {
  return delegationsTo(person, data)
    .filter(({ from, to }) => canTakeWork(to) && canDo(from, task, data))
    .map((delegation) =>
      deputyWith(
        coveredRoles(delegation).filter((role) => role === task.role),
        delegation,
      ),
    )
    .filter((deputy) => canDo(deputy, task, data))
    .filter((deputy) => name !== task.action || !usesUpBothSigners(deputy, task, data));
}

/** The capacities in which a decision is recorded as "B for A", even if B could make it in their own right. */
export function deputiesDeciding(name: ActionName, { purchase, actor, data }: ActionContext): Actor[] {
  if (!TRANSITIONS[name].decides || delegationsTo(actor, data).length === 0) return [];
  const due = openTasks(purchase, data).filter((task) => isDue(task, data.today));
  const asked = due.filter(({ action }) => action === name);
  // Rejecting and returning have no task of their own, so for those every due task counts.
  return (asked.length > 0 ? asked : due).flatMap((task) => deputiesOn(task, name, actor, data));
}

/** An assignment's people, each as the timeline would name them. */
export function asRecorded({ task, people }: Assignment, data: CompanyData): Actor[] {
  if (!TRANSITIONS[task.action].decides) return people;
  return people.map((person) => deputiesOn(task, task.action, person, data)[0] ?? person);
}
