import { coveredRoles, deputyWith, isInForce, speaksFor, type Actor, type Cover } from '../people/deputies';
import type { Person } from '../people/person';
import { canDo, type Assignment } from './assignment';
import { needsTwoPeople } from './obstacles';
import type { CompanyFacts, Situation } from './situation';
import { isDue, openTasks, type Task } from './tasks';
import { TRANSITIONS } from './transitions';
import type { ActionName } from './vocabulary';

const delegationsTo = ({ id }: Person, { delegations, today }: Cover) =>
  delegations.filter((delegation) => delegation.to.id === id && isInForce(delegation, today));

/** A signature by "B for A" bars both from giving the second. If only those two can sign, B's has to be their own. */
function usesUpBothSigners(deputy: Actor, task: Task, facts: CompanyFacts): boolean {
  if (!needsTwoPeople(task, facts)) return false;
  const signers = facts.officers.filter((officer) => canDo(officer, task, facts));
  return signers.length === 2 && signers.every(({ id }) => speaksFor(deputy).includes(id));
}

/** The person as the deputy of each absent colleague for whom the task waits, in the role that it asks for. */
function deputiesOn(task: Task, name: ActionName, person: Person, facts: CompanyFacts): Actor[] {
  return delegationsTo(person, facts)
    .filter(({ from }) => canDo(from, task, facts))
    .map((delegation) =>
      deputyWith(
        coveredRoles(delegation).filter((role) => role === task.role),
        delegation,
      ),
    )
    .filter((deputy) => canDo(deputy, task, facts))
    .filter((deputy) => name !== task.action || !usesUpBothSigners(deputy, task, facts));
}

/** The capacities in which a decision is recorded as "B for A", even if B could make it in their own right. */
export function deputiesDeciding(name: ActionName, { purchase, actor, facts }: Situation): Actor[] {
  if (!TRANSITIONS[name].decides || delegationsTo(actor, facts).length === 0) return [];
  const due = openTasks(purchase, facts).filter((task) => isDue(task, facts.today));
  const asked = due.filter(({ action }) => action === name);
  // No task asks for a rejection or a return, so those answer whatever is waiting.
  return (asked.length > 0 ? asked : due).flatMap((task) => deputiesOn(task, name, actor, facts));
}

/** An assignment's people, each as the timeline would name them. */
export function asRecorded({ task, people }: Assignment, facts: CompanyFacts): Actor[] {
  if (!TRANSITIONS[task.action].decides) return people;
  return people.map((person) => deputiesOn(task, task.action, person, facts)[0] ?? person);
}
