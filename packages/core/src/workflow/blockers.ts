import { needsTwoSignatures } from '../approval/second-signature';
import type { Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import type { Task } from '../model/task';
import { awayUntil, isAway, representedIds, type Actor } from '../people/deputies';

/** Why the people who are at work today cannot complete a task. */
export type Blocker =
  { kind: 'nobody' } | { kind: 'one_signer'; person: Actor } | { kind: 'away'; person: Actor; until: Day };

/** Whether the task needs two signatures and has neither yet. */
export function needsTwoPeople({ amount, signedBy }: Task, data: CompanyData): boolean {
  return amount !== null && signedBy.length === 0 && needsTwoSignatures(amount, data);
}

const countAsTwo = (one: Actor, other: Actor) => representedIds(one).every((id) => !representedIds(other).includes(id));

/** `assignees` are all who can do the task, in every capacity in which they can. */
export function blockerOf(task: Task, assignees: readonly Actor[], data: CompanyData): Blocker | undefined {
  const needsTwo = needsTwoPeople(task, data);
  const areEnough = (actors: readonly Actor[]) =>
    actors.some((one) => !needsTwo || actors.some((other) => countAsTwo(one, other)));

  if (!assignees[0]) return { kind: 'nobody' };
  if (!areEnough(assignees)) return { kind: 'one_signer', person: assignees[0] };
  const present = assignees.filter((person) => !isAway(person, data));
  if (areEnough(present)) return undefined;

  // The task waits for the first day on which enough people are back.
  return assignees
    .flatMap((person) => {
      const until = awayUntil(person, data);
      return until ? { kind: 'away' as const, person, until } : [];
    })
    .sort((a, b) => a.until.localeCompare(b.until))
    .find((_, index, absent) => areEnough([...present, ...absent.slice(0, index + 1).map(({ person }) => person)]));
}
