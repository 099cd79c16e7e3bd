import {
  isOfficer,
  preApprovingDepartment,
  whyUnattended,
  type CompanyFacts,
  type Person,
  type SomeRequests,
  type Task,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';
import { batchesOf, inTurns } from '../platform/turns';
import { grouped } from '../reports/scope';
import { stuckTask } from '../requests/stuck';
import { toTask } from '../requests/task-store';
import { tasksWaitingFor } from '../requests/waiting';
import type { Caller } from '../sign-in/caller';
import { toPerson } from './users';

const SHOWN = 20;

/** Oldest first. */
async function waitingFor(db: Database, holder: Caller): Promise<number[]> {
  const rows = await tasksWaitingFor(db, holder).select('requestSeq').execute();
  return [...new Set(rows.map(({ requestSeq }) => requestSeq))].sort((one, other) => one - other);
}

async function describe(db: Database, seqs: number[], reasons?: Map<number, string>): Promise<SomeRequests> {
  if (seqs.length === 0) return { total: 0, items: [] };
  const rows = await db.query
    .selectFrom('requests')
    .select(['seq', 'id', 'number', 'title', 'stage'])
    .where('seq', 'in', seqs.slice(0, SHOWN))
    .orderBy('seq')
    .execute();
  return { total: seqs.length, items: rows.map(({ seq, ...request }) => ({ ...request, reason: reasons?.get(seq) })) };
}

export async function workloadOf(db: Database, holder: Caller): Promise<SomeRequests> {
  return describe(db, await waitingFor(db, holder));
}

interface OpenRequest extends Pick<Row<'requests'>, 'seq' | 'department'> {
  requester: Person;
  tasks: Task[];
}

async function loadOpen(db: Database, seqs: number[]): Promise<OpenRequest[]> {
  const tasks = await db.query
    .selectFrom('tasks')
    .selectAll()
    .where('requestSeq', 'in', seqs)
    .orderBy('position')
    .execute();
  const requests = await db.query
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .selectAll('users')
    .select(['seq', 'requests.department as origin'])
    .where('seq', 'in', seqs)
    .orderBy('seq')
    .execute();
  const byRequest = grouped(tasks, ({ requestSeq }) => requestSeq);
  return requests.map(({ seq, origin, ...requester }) => ({
    seq,
    department: origin,
    requester: toPerson(requester),
    tasks: byRequest.get(seq)?.map(toTask) ?? [],
  }));
}

function stuckOn({ tasks, department, requester }: OpenRequest, company: CompanyFacts): Task | undefined {
  const deciding = preApprovingDepartment({ department, requesterId: requester.id }, company.officers);
  const routed = tasks.map((task) => (task.action === 'pre_approve' ? { ...task, department: deciding } : task));
  return stuckTask(routed, requester, company);
}

async function strandedAmong(
  db: Database,
  company: CompanyFacts,
  seqs: number[],
  changed: Person[],
): Promise<SomeRequests> {
  const byId = new Map(changed.map((person) => [person.id, person]));
  const current = (person: Person) => byId.get(person.id) ?? person;
  const officers = [...company.officers.filter(({ id }) => !byId.has(id)), ...changed].filter(isOfficer);
  const delegations = company.delegations.map((each) => ({ ...each, from: current(each.from), to: current(each.to) }));
  const after = { ...company, officers, delegations };

  const reasons = new Map<number, string>();
  for await (const batch of inTurns(batchesOf(seqs))) {
    for (const request of await loadOpen(db, batch)) {
      const task = stuckOn({ ...request, requester: current(request.requester) }, after);
      if (task && !stuckOn(request, company)) reasons.set(request.seq, whyUnattended(task, after));
    }
  }
  return describe(db, [...reasons.keys()], reasons);
}

/** The requests that wait for a person now, and that nobody could act on if the person became `changed`. */
export async function strandedBy(db: Database, holder: Caller, changed: Person): Promise<SomeRequests> {
  return strandedAmong(db, holder.company, await waitingFor(db, holder), [changed]);
}

/** The same for changes that are made together, so that one person can take over from another. */
export async function strandedByAll(db: Database, company: CompanyFacts, changed: Person[]): Promise<SomeRequests> {
  const open = await db.query.selectFrom('tasks').select('requestSeq').distinct().orderBy('requestSeq').execute();
  const seqs = open.map(({ requestSeq }) => requestSeq);
  return strandedAmong(db, company, seqs, changed);
}
