import type { Translate } from '@countersign/messages';
import { toTimestamp } from '../../calendar';
import type { CompanyData, RuleData } from '../../model/action-context';
import type { Purchase } from '../../model/purchase';
import { actingName } from '../../people/deputies';
import { holds, type Role } from '../../people/person';
import { assign, eachOnce, type Assignment } from '../assignment';
import { asRecorded } from '../deputy-decisions';
import { stuckTasks, whyStuck } from '../stuck';
import { openTasks } from '../tasks';
import type { WaitingFor } from './schemas';

function rolesAtHand({ task: { role }, people }: Assignment): Role[] {
  return role && people.some((person) => holds(person, role)) ? [role] : [];
}

export function stuckView(
  assignments: readonly Assignment[],
  data: CompanyData,
  t: Translate,
): Pick<WaitingFor, 'stuck' | 'away'> {
  const [stuck] = stuckTasks(assignments);
  if (!stuck) return { stuck: null, away: null };
  const { blocker } = stuck;
  return {
    stuck: t(whyStuck(stuck, data)),
    away: blocker.kind === 'away' ? { id: blocker.person.id, name: blocker.person.name, until: blocker.until } : null,
  };
}

export function waitingFor(purchase: Purchase, data: RuleData, t: Translate): WaitingFor {
  const assignments = assign(openTasks(purchase, data), data);
  // `data.now` can be earlier than the last change, if this call read the clock and then waited for that change.
  const now = Math.max(data.now, purchase.updatedAt);
  return {
    people: eachOnce(assignments.flatMap((assignment) => asRecorded(assignment, data))).map(actingName),
    roles: [...new Set(assignments.flatMap(rolesAtHand))],
    since: assignments.length > 0 ? toTimestamp(Math.min(now, ...assignments.map(({ task }) => task.since))) : null,
    ...stuckView(assignments, data, t),
  };
}
