import type { Day } from '../calendar';
import { awayUntil, isAway, speaksFor, type Actor } from '../people/deputies';
import { needsTwoSignatures } from './signatures';
import type { CompanyFacts } from './situation';
import type { Task } from './tasks';

/** Why the people who are at work today cannot complete a task. */
export type Obstacle =
  { kind: 'nobody' } | { kind: 'one_signer'; person: Actor } | { kind: 'away'; person: Actor; until: Day };

/** Whether the task needs two signatures and has neither yet. */
export function needsTwoPeople({ amount, signedBy }: Task, facts: CompanyFacts): boolean {
  return amount !== null && signedBy.length === 0 && needsTwoSignatures(amount, facts);
}

const countAsTwo = (one: Actor, other: Actor) => speaksFor(one).every((id) => !speaksFor(other).includes(id));

/** `takers` are all who can do the task, in every capacity in which they can. */
export function obstacleTo(task: Task, takers: readonly Actor[], facts: CompanyFacts): Obstacle | undefined {
  const needsTwo = needsTwoPeople(task, facts);
  const areEnough = (actors: readonly Actor[]) =>
    actors.some((one) => !needsTwo || actors.some((other) => countAsTwo(one, other)));

  if (!takers[0]) return { kind: 'nobody' };
  if (!areEnough(takers)) return { kind: 'one_signer', person: takers[0] };
  const present = takers.filter((person) => !isAway(person, facts));
  if (areEnough(present)) return undefined;

  // The task waits for the person whose return first makes them enough.
  return takers
    .flatMap((person) => {
      const until = awayUntil(person, facts);
      return until ? { kind: 'away' as const, person, until } : [];
    })
    .sort((a, b) => a.until.localeCompare(b.until))
    .find((_, index, absent) => areEnough([...present, ...absent.slice(0, index + 1).map(({ person }) => person)]));
}
