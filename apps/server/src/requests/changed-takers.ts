import { isDeepStrictEqual } from 'node:util';
import {
  canDo,
  changesHands,
  possibleTakers,
  preApprovingDepartment,
  ROLES,
  workingRoles,
  type Actor,
  type CompanyFacts,
  type Day,
  type Role,
  type Task,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { batchesOf, inTurns } from '../platform/turns';
import { toTask } from './task-store';

export const isDueOn = (day: Day) =>
  sql<boolean>`(${day} between coalesce("opensOn", ${day}) and coalesce("closesAfter", ${day}))`;

const takersAs = (role: Role, facts: CompanyFacts) => possibleTakers(facts).filter(({ roles }) => roles.includes(role));

/** Those who take one role's work, before and after a change in the company. */
class Takers {
  readonly haveChanged: boolean;
  private readonly former: Actor[];
  private readonly current: Actor[];
  private readonly staying: Actor[];
  private readonly byOrigin = new Map<string, boolean>();

  constructor(
    role: Role,
    private readonly before: CompanyFacts,
    private readonly after: CompanyFacts,
  ) {
    const termsOf = ({ id, onBehalfOf, department, approvalLimit }: Actor) =>
      JSON.stringify([
        id,
        onBehalfOf?.id,
        role === 'pre_approver' && department,
        role === 'final_approver' && approvalLimit,
      ]);
    [this.former, this.current] = [takersAs(role, before), takersAs(role, after)];
    const formerTerms = new Set(this.former.map(termsOf));
    this.staying = this.current.filter((actor) => formerTerms.has(termsOf(actor)));
    this.haveChanged = !isDeepStrictEqual(formerTerms, new Set(this.current.map(termsOf)));
  }

  handOver(task: Task): boolean {
    // Most tasks keep a taker, and finding one is far quicker than finding them all.
    const keepsOne = this.staying.some((actor) => canDo(actor, task, this.before) && canDo(actor, task, this.after));
    return !keepsOne && changesHands(...this.of(task));
  }

  /** Any new pre-approver matters, not only a change of hands: being sent a request lets them see it. */
  routeAnew(task: Task, origin: { requesterId: string; department: string }): boolean {
    // A department's requests all go the same way, unless a pre-approver raised them.
    const ownRequest = [this.former, this.current].some((all) => all.some(({ id }) => id === origin.requesterId));
    const key = JSON.stringify([origin.department, task.department, ownRequest && origin.requesterId]);
    const anew =
      this.byOrigin.get(key) ??
      (preApprovingDepartment(origin, this.after.officers) !== task.department ||
        this.gain(task) ||
        this.handOver(task));
    this.byOrigin.set(key, anew);
    return anew;
  }

  private gain(task: Task): boolean {
    const [former, current] = this.of(task);
    const wasRouted = ({ id }: Actor) => former.some((person) => person.id === id && !person.onBehalfOf);
    return current.some((person) => !person.onBehalfOf && !wasRouted(person));
  }

  private of(task: Task): [Actor[], Actor[]] {
    return [
      this.former.filter((actor) => canDo(actor, task, this.before)),
      this.current.filter((actor) => canDo(actor, task, this.after)),
    ];
  }
}

/** The requests that wait for other officers now. They are judged from their tasks, which is far quicker than loading them. */
export async function withOtherTakers(db: Database, before: CompanyFacts, after: CompanyFacts): Promise<number[]> {
  const takers = new Map(workingRoles({ roles: ROLES }).map((role) => [role, new Takers(role, before, after)]));
  const roles = [...takers].filter(([, { haveChanged }]) => haveChanged).map(([role]) => role);
  const causes = [
    roles.length > 0 && sql`role in (${sql.join(roles)})`,
    !isDeepStrictEqual(before.rates, after.rates) && sql`amount is not null`,
    before.today !== after.today && sql`${isDueOn(before.today)} <> ${isDueOn(after.today)}`,
  ].filter(Boolean);
  if (causes.length === 0) return [];

  const touched = db.query.selectFrom('tasks').where(sql<boolean>`(${sql.join(causes, sql` or `)})`);
  const candidates = await touched.select('requestSeq').distinct().execute();
  const moved = [];
  for await (const seqs of inTurns(batchesOf(candidates.map(({ requestSeq }) => requestSeq)))) {
    const rows = await touched
      .crossJoin('requests')
      .whereRef('seq', '=', 'requestSeq')
      .selectAll('tasks')
      .select(['requesterId', 'requests.department as origin'])
      .where('requestSeq', 'in', seqs)
      .execute();
    for (const row of rows) {
      const [task, ofRole] = [toTask(row), row.role && takers.get(row.role)];
      const origin = { requesterId: row.requesterId, department: row.origin };
      if (task.action === 'pre_approve' ? ofRole?.routeAnew(task, origin) : ofRole?.handOver(task))
        moved.push(row.requestSeq);
    }
  }
  return moved;
}
