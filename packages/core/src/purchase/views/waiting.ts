import { toTimestamp } from '../../calendar';
import { actingName } from '../../people/deputies';
import { holds, type Role } from '../../people/person';
import type { WaitingFor } from '../../schemas/request-views';
import { assign, eachOnce, type Assignment } from '../assignment';
import type { Purchase } from '../purchase';
import type { CompanyFacts, Facts } from '../situation';
import { asRecorded } from '../standing-in';
import { stuckSteps, whyStuck } from '../stuck';
import { openTasks } from '../tasks';

function rolesAtHand({ task: { role }, people }: Assignment): Role[] {
  return role && people.some((person) => holds(person, role)) ? [role] : [];
}

export function stuckView(assignments: readonly Assignment[], facts: CompanyFacts): Pick<WaitingFor, 'stuck' | 'away'> {
  const [step] = stuckSteps(assignments);
  if (!step) return { stuck: null, away: null };
  const { obstacle } = step;
  return {
    stuck: whyStuck(step, facts),
    away:
      obstacle.kind === 'away' ? { id: obstacle.person.id, name: obstacle.person.name, until: obstacle.until } : null,
  };
}

export function waitingFor(purchase: Purchase, facts: Facts): WaitingFor {
  const assignments = assign(openTasks(purchase, facts), facts);
  // A call that waited for another's change read the clock before that was made.
  const now = Math.max(facts.now, purchase.updatedAt);
  return {
    people: eachOnce(assignments.flatMap((assignment) => asRecorded(assignment, facts))).map(actingName),
    roles: [...new Set(assignments.flatMap(rolesAtHand))],
    since: assignments.length > 0 ? toTimestamp(Math.min(now, ...assignments.map(({ task }) => task.since))) : null,
    ...stuckView(assignments, facts),
  };
}
