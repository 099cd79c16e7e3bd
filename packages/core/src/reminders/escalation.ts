import { msg, type Message } from '@countersign/messages';
import { dayIn, type Instant } from '../calendar';
import type { CompanyData } from '../model/action-context';
import { isDue, isSameWork, type Task } from '../model/task';
import { actorLabel, capacitiesOf, coversAnything, isAway, isInForce, type DeputySchedule } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { canDo, eachOnce, possibleAssignees } from '../workflow/assignment';
import { TRANSITIONS } from '../workflow/transitions-and-permissions';
import { isInScope, scopeOf, type Audience } from '../workflow/visibility';
import type { OpenWork, ReminderLine } from './open-work';
import { amountNotes, lineAbout, taskName } from './reminder-labels';
import { workingDaysBetween } from './working-days';

export const ESCALATE_AFTER_WORKING_DAYS = 5;
const MOST_NAMES = 3;

export interface StalledDecision {
  /** A review has one for each of its reviewers. */
  tasks: Task[];
  since: Instant;
  workingDays: number;
  audience: Audience;
  line: ReminderLine;
}

export function stalledDecisions(work: OpenWork, { today, timeZone }: CompanyData): StalledDecision[] {
  const deciding = work.tasks.filter((task) => TRANSITIONS[task.action].decides && isDue(task, today));
  return deciding.flatMap((task) => {
    const tasks = deciding.filter((other) => isSameWork(task, other));
    const workingDays = workingDaysBetween(dayIn(timeZone, task.since), today);
    if (task !== tasks[0] || workingDays < ESCALATE_AFTER_WORKING_DAYS) return [];
    const line = lineAbout(work, taskName(task, work), ...amountNotes(task, work));
    return { tasks, since: task.since, workingDays, audience: work.audience, line };
  });
}

export function deputiesOf({ id }: Person, schedule: DeputySchedule): Person[] {
  return schedule.delegations
    .filter((delegation) => delegation.from.id === id && isInForce(delegation, schedule.today))
    .filter((delegation) => coversAnything(delegation, schedule))
    .map(({ to }) => to);
}

/** The person whom the company names, their deputies while they are away, or else the administrators. */
export function overseers(named: Person | undefined, data: CompanyData): Person[] {
  const administrators = data.roleHolders.filter((holder) => holds(holder, 'admin'));
  const inOrder = named?.active ? [[named], deputiesOf(named, data), administrators] : [administrators];
  const present = inOrder.map((people) => people.filter((person) => !isAway(person, data)));
  return present.find((people) => people.length > 0) ?? administrators;
}

/**
 * The stalled decisions, longest wait first. Those that the overseer can make are left out, being in their own list.
 */
export function heldByOthers(stalled: readonly StalledDecision[], overseer: Person, data: CompanyData) {
  const capacities = isAway(overseer, data) ? [] : capacitiesOf(overseer, data);
  return stalled
    .filter(({ tasks }) => !capacities.some((actor) => tasks.some((task) => canDo(actor, task, data))))
    .sort((a, b) => a.since - b.since);
}

function heldBy({ tasks, workingDays }: StalledDecision, data: CompanyData): Message {
  const people = eachOnce(
    tasks.flatMap((task) => possibleAssignees(data, task).filter((actor) => canDo(actor, task, data))),
  );
  const names = people.slice(0, MOST_NAMES).map(actorLabel);
  const more = people.length - names.length;
  if (names.length === 0) return msg('reminder.stalled.withNobody', { workingDays });
  return msg(more > 0 ? 'reminder.stalled.withMany' : 'reminder.stalled.with', { workingDays, names, more });
}

/** Of a request that they may not see, an overseer learns only who holds the decision and for how long. */
export function stalledLine(stalled: StalledDecision, overseer: Person, data: CompanyData): ReminderLine {
  const { audience, line } = stalled;
  const held = heldBy(stalled, data);
  return isInScope(scopeOf(overseer, data), audience)
    ? { ...line, notes: [...line.notes, held] }
    : { requestId: null, label: msg('reminder.stalled.hiddenRequest'), notes: [held] };
}
