import { msg, verbatim, type Message } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { Acting, Named } from '../schemas/common';
import { canTakeWork, checkCanTakeWork } from './auditors';
import { holds, roleName, workingRoles, type Person, type Role } from './person';

export interface Delegation {
  id: string;
  from: Person;
  to: Person;
  /** Both days are included. */
  startsOn: Day;
  endsOn: Day;
  lendsAuthority: boolean;
}

export interface DeputySchedule {
  today: Day;
  delegations: readonly Delegation[];
  /** Everyone whom a review rule names or who owns a cost centre, by id. Some may be deactivated. */
  reviewers: ReadonlyMap<string, Person>;
}

/** A person in their own right, or a deputy with the department, roles and limit that standing in gives them. */
export interface Actor extends Person {
  onBehalfOf?: Named;
}

const MOST_DELEGATIONS = 20;

const isApproverRole = (role: Role) => role === 'pre_approver' || role === 'final_approver';

/** Only roles that the absent person holds themselves count, so a delegation is never passed on. */
export function coveredRoles({ from, to, lendsAuthority }: Omit<Delegation, 'id'>): Role[] {
  if (!from.active || !canTakeWork(to)) return [];
  return workingRoles(from).filter((role) => holds(to, role) || (lendsAuthority && isApproverRole(role)));
}

/** Whether the person owns a cost centre or is named in a rule, and can give reviews. */
export function isReviewer(id: string, { reviewers }: Pick<DeputySchedule, 'reviewers'>): boolean {
  const reviewer = reviewers.get(id);
  return reviewer !== undefined && canTakeWork(reviewer);
}

/** A review takes no role and no limit, so any deputy can give it. */
export function coversReviews({ from, to }: Omit<Delegation, 'id'>, schedule: DeputySchedule): boolean {
  return isReviewer(from.id, schedule) && canTakeWork(to);
}

export const coversAnything = (delegation: Omit<Delegation, 'id'>, schedule: DeputySchedule) =>
  coveredRoles(delegation).length > 0 || coversReviews(delegation, schedule);

export const isInForce = ({ startsOn, endsOn }: Delegation, day: Day) => startsOn <= day && day <= endsOn;

/** The last day of a person's absence, if they are away today. Absences that follow each other count as one. */
export function awayUntil(person: Pick<Person, 'id'>, schedule: DeputySchedule): Day | undefined {
  const { delegations, today, reviewers } = schedule;
  const absence = delegations.find((delegation) => delegation.from.id === person.id && isInForce(delegation, today));
  return (
    absence && (awayUntil(person, { delegations, reviewers, today: addDays(absence.endsOn, 1) }) ?? absence.endsOn)
  );
}

export const isAway = (person: Pick<Person, 'id'>, schedule: DeputySchedule) =>
  awayUntil(person, schedule) !== undefined;

export function deputyWith(roles: readonly Role[], { from, to, lendsAuthority }: Delegation): Actor {
  const { approvalLimit } = lendsAuthority ? from : to;
  return { ...to, roles, approvalLimit, department: from.department, onBehalfOf: { id: from.id, name: from.name } };
}

/** A deputy takes over reviews and approvers' roles. Any buyer or finance user can already do a colleague's work. */
function asDeputy(delegation: Delegation, schedule: DeputySchedule): Actor[] {
  if (!isInForce(delegation, schedule.today)) return [];
  const roles = coveredRoles(delegation).filter(isApproverRole);
  return roles.length > 0 || coversReviews(delegation, schedule) ? [deputyWith(roles, delegation)] : [];
}

export function deputiesToday(schedule: DeputySchedule): Actor[] {
  return schedule.delegations.flatMap((delegation) => asDeputy(delegation, schedule));
}

/** A reviewer, followed by those who stand in for them today. */
export function reviewerAndDeputies(id: string | null, schedule: DeputySchedule): Actor[] {
  const reviewer = id && schedule.reviewers.get(id);
  if (!reviewer) return [];
  const absences = schedule.delegations.filter(({ from }) => from.id === id);
  return [reviewer, ...absences.flatMap((delegation) => asDeputy(delegation, schedule))];
}

/** The ways in which a person can act today: first as themselves, then as deputy for each absent colleague. */
export function capacitiesOf(person: Person, schedule: DeputySchedule): Actor[] {
  const delegations = schedule.delegations.filter(({ to }) => to.id === person.id);
  return [person, ...delegations.flatMap((delegation) => asDeputy(delegation, schedule))];
}

export function actingName({ id, name, onBehalfOf }: Actor): Acting {
  return onBehalfOf ? { id, name, onBehalfOf } : { id, name };
}

/** The name to show, such as "Bea for Aron" when Bea acts as Aron's deputy. */
export function actorLabel({ name, onBehalfOf }: Acting): Message {
  return onBehalfOf ? msg('deputy.actingFor', { name, absent: onBehalfOf.name }) : verbatim(name);
}

/** The person in whose name someone acts: the absent colleague, or else they themselves. */
export const principalId = ({ id, onBehalfOf }: Acting) => onBehalfOf?.id ?? id;

/** A person and the deputy acting for them count as one. */
export function representedIds({ id, onBehalfOf }: Acting): string[] {
  return onBehalfOf ? [id, onBehalfOf.id] : [id];
}

export function checkManagesDeputies(actor: Person, absentId: string): CheckResult {
  if (actor.id === absentId || holds(actor, 'admin')) return undefined;
  return refuse('not_allowed', { message: msg('deputy.onlyAdministratorsArrange') });
}

function checkLending(actor: Person, deputy: Person): CheckResult {
  if (!holds(actor, 'admin')) return refuse('not_allowed', { message: msg('deputy.onlyAdministratorsLend') });
  if (actor.id !== deputy.id) return undefined;
  return refuse('own_authority', { message: msg('deputy.lendToSelf') });
}

/** A deputy who could do nothing would let work stall while everyone believes it covered. */
function checkDeputy(delegation: Omit<Delegation, 'id'>, schedule: DeputySchedule): CheckResult {
  const { from, to } = delegation;
  if (!from.active) return invalid('fromUserId', msg('deputy.deactivated', { name: from.name }));
  const unfit = checkCanTakeWork('toUserId', to);
  if (unfit) return unfit;
  if (to.id === from.id) return invalid('toUserId', msg('deputy.chooseSomeoneElse'));
  if (coversAnything(delegation, schedule)) return undefined;

  const needed = workingRoles(from).map(roleName);
  return needed.length === 0
    ? invalid('fromUserId', msg('deputy.noWork', { name: from.name }))
    : invalid('toUserId', msg('deputy.lacksRole', { name: to.name, roles: needed }));
}

export function checkDelegation(
  actor: Person,
  delegation: Omit<Delegation, 'id'>,
  schedule: DeputySchedule,
): CheckResult {
  const { from, to, startsOn, endsOn, lendsAuthority } = delegation;
  const objection = checkManagesDeputies(actor, from.id) ?? (lendsAuthority ? checkLending(actor, to) : undefined);
  if (objection) return objection;
  if (endsOn < schedule.today) return invalid('endsOn', msg('field.datePassed'));
  if (endsOn < startsOn) return invalid('endsOn', msg('deputy.endsBeforeStart'));

  const planned = schedule.delegations.filter((other) => other.from.id === from.id && other.endsOn >= schedule.today);
  if (planned.some((other) => other.to.id === to.id && other.startsOn <= endsOn && startsOn <= other.endsOn))
    return refuse('already_exists', {
      path: 'toUserId',
      message: msg('deputy.overlaps', { name: to.name }),
    });
  if (planned.length >= MOST_DELEGATIONS)
    return refuse('too_many_entries', { message: msg('deputy.tooManyAbsences', { max: MOST_DELEGATIONS }) });
  return checkDeputy(delegation, schedule);
}
