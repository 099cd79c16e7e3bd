import { isDeepStrictEqual } from 'node:util';
import {
  blockerOf,
  canDo,
  changesHands,
  isAway,
  isDue,
  possibleAssignees,
  preApprovingDepartment,
  ROLES,
  workingRoles,
  type Actor,
  type CompanyData,
  type Day,
  type Role,
  type Task,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { enoughFor } from './quick-assignment';
import { toTask } from './task-store';

export const isDueOn = (day: Day) =>
  sql<boolean>`(${day} between coalesce("opensOn", ${day}) and coalesce("closesAfter", ${day}))`;

const assigneesAs = (role: Role, data: CompanyData) =>
  possibleAssignees(data).filter(({ roles }) => roles.includes(role));

interface Reassignment {
  /** The task gets stuck, or goes to entirely different people or to another department. */
  moves: boolean;
  /** Pre-approvers who are sent it for the first time, which lets them see it. */
  newcomerIds: string[];
}

export type ReassignedTask = Reassignment & Pick<Row<'tasks'>, 'requestSeq' | 'department'>;

/** The people who do one role's tasks, before and after a change in the company. */
class Assignees {
  readonly haveChanged: boolean;
  private readonly former: Actor[];
  private readonly current: Actor[];
  private readonly unchanged: Actor[];
  private readonly roleHolders: Actor[];
  private readonly byOrigin = new Map<string, Reassignment>();
  private readonly ids: Set<string>;

  constructor(
    role: Role,
    private readonly before: CompanyData,
    private readonly after: CompanyData,
  ) {
    const termsOf = ({ id, onBehalfOf, department, approvalLimit }: Actor, data: CompanyData) =>
      JSON.stringify([
        id,
        onBehalfOf?.id,
        isAway({ id }, data),
        role === 'pre_approver' && department,
        role === 'final_approver' && approvalLimit,
      ]);
    [this.former, this.current] = [assigneesAs(role, before), assigneesAs(role, after)];
    this.ids = new Set([...this.former, ...this.current].map(({ id }) => id));
    const formerTerms = new Set(this.former.map((actor) => termsOf(actor, before)));
    this.unchanged = this.current.filter((actor) => formerTerms.has(termsOf(actor, after)));
    this.roleHolders = this.current.filter(({ onBehalfOf }) => !onBehalfOf);
    this.haveChanged = !isDeepStrictEqual(formerTerms, new Set(this.current.map((actor) => termsOf(actor, after))));
  }

  moves(task: Task): boolean {
    return this.passesToOthers(task) || this.getsStuck(task);
  }

  private getsStuck(task: Task): boolean {
    if (!isDue(task, this.after.today) || enoughFor(task, this.after, this.roleHolders)) return false;
    const [former, current] = this.assigneesOf(task);
    const blocker = blockerOf(task, current, this.after);
    const known = isDue(task, this.before.today) ? blockerOf(task, former, this.before) : undefined;
    return blocker !== undefined && blocker.kind !== known?.kind;
  }

  private passesToOthers(task: Task): boolean {
    // Most tasks keep an assignee, and finding one is far quicker than finding them all.
    const keepsOne = this.unchanged.some((actor) => canDo(actor, task, this.before) && canDo(actor, task, this.after));
    return !keepsOne && changesHands(...this.assigneesOf(task));
  }

  preApproval(
    task: Task,
    origin: { requesterId: string; enteredById: string | null; department: string },
  ): Reassignment {
    // A department's requests all go the same way, unless a pre-approver raised them.
    const key = JSON.stringify([
      origin.department,
      task.department,
      this.ids.has(origin.requesterId) && origin.requesterId,
      origin.enteredById,
    ]);
    const reassignment = this.byOrigin.get(key) ?? {
      moves: preApprovingDepartment(origin, this.after.roleHolders) !== task.department || this.moves(task),
      newcomerIds: this.newcomersTo(task),
    };
    this.byOrigin.set(key, reassignment);
    return reassignment;
  }

  private newcomersTo(task: Task): string[] {
    const [former = [], current = []] = this.assigneesOf(task).map((actors) =>
      actors.flatMap(({ id, onBehalfOf }) => (onBehalfOf ? [] : id)),
    );
    return current.filter((id) => !former.includes(id));
  }

  private assigneesOf(task: Task): [Actor[], Actor[]] {
    return [
      this.former.filter((actor) => canDo(actor, task, this.before)),
      this.current.filter((actor) => canDo(actor, task, this.after)),
    ];
  }
}

/** The tasks that wait for other people after a change in the company. It loads no request, which would be far slower. */
export async function reassignedTasks(
  db: Database,
  before: CompanyData,
  after: CompanyData,
): Promise<ReassignedTask[]> {
  const assignees = new Map(workingRoles({ roles: ROLES }).map((role) => [role, new Assignees(role, before, after)]));
  const roles = [...assignees].filter(([, { haveChanged }]) => haveChanged).map(([role]) => role);
  const causes = [
    roles.length > 0 && sql`role in (${sql.join(roles)})`,
    (!isDeepStrictEqual(before.rates, after.rates) || before.secondApprovalAbove !== after.secondApprovalAbove) &&
      sql`amount is not null`,
    before.today !== after.today && sql`${isDueOn(before.today)} <> ${isDueOn(after.today)}`,
  ].filter(Boolean);
  if (causes.length === 0) return [];

  const affected = db.query.selectFrom('tasks').where(sql<boolean>`(${sql.join(causes, sql` or `)})`);
  const candidates = await affected.select('requestSeq').distinct().execute();
  const changed = [];
  for await (const seqs of inTurns(batchesOf(candidates.map(({ requestSeq }) => requestSeq)))) {
    const rows = await affected
      .crossJoin('requests')
      .whereRef('seq', '=', 'requestSeq')
      .selectAll('tasks')
      .select(['requesterId', 'enteredById', 'requests.department as origin'])
      .where('requestSeq', 'in', seqs)
      .execute();
    for (const row of rows) {
      const ofRole = row.role && assignees.get(row.role);
      if (!ofRole) continue;
      const task = toTask(row);
      const { moves, newcomerIds } =
        task.action === 'pre_approve'
          ? ofRole.preApproval(task, {
              requesterId: row.requesterId,
              enteredById: row.enteredById,
              department: row.origin,
            })
          : { moves: ofRole.moves(task), newcomerIds: [] };
      if (moves || newcomerIds.length > 0)
        changed.push({ requestSeq: row.requestSeq, department: task.department, moves, newcomerIds });
    }
  }
  return changed;
}
