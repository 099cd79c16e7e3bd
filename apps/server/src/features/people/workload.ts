import {
  blockerOf,
  canDo,
  groupBy,
  holds,
  isOpenOffer,
  isRoleHolder,
  laterTasks,
  newlyStuckTask,
  preApprovingDepartment,
  whyStuck,
  workingRoles,
  type CompanyData,
  type Person,
  type PurchaseOutline,
  type SomeRequests,
  type StuckTask,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { translatorFor, type Translator } from '../../platform/messages';
import { assignQuickly, enoughFor } from '../../purchases/tasks/quick-assignment';
import { toTask } from '../../purchases/tasks/task-store';
import { tasksWaitingFor } from '../../purchases/tasks/work-queues';

const SHOWN = 20;

/** Oldest first. */
async function waitingFor(db: Database, holder: Caller): Promise<number[]> {
  const rows = await tasksWaitingFor(db, holder).select('requestSeq').execute();
  return [...new Set(rows.map(({ requestSeq }) => requestSeq))].sort((one, other) => one - other);
}

type StuckReason = Pick<SomeRequests['items'][number], 'reason' | 'stuckLaterAt'>;

async function describe(db: Database, seqs: number[], stuckReasons?: Map<number, StuckReason>): Promise<SomeRequests> {
  if (seqs.length === 0) return { total: 0, items: [] };
  const rows = await db.query
    .selectFrom('requests')
    .select(['seq', 'id', 'number', 'title', 'stage'])
    .where('seq', 'in', seqs.slice(0, SHOWN))
    .orderBy('seq')
    .execute();
  return { total: seqs.length, items: rows.map(({ seq, ...request }) => ({ ...request, ...stuckReasons?.get(seq) })) };
}

export async function workloadOf(db: Database, holder: Caller): Promise<SomeRequests> {
  return describe(db, await waitingFor(db, holder));
}

interface WaitingRequest extends PurchaseOutline, Pick<Row<'requests'>, 'seq' | 'department'> {
  requester: Person;
}

async function loadWaiting(db: Database, seqs: number[]): Promise<WaitingRequest[]> {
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
    .select(['seq', 'stage', 'enteredById', 'total', 'totalCurrency', 'requests.department as origin'])
    .where('seq', 'in', seqs)
    .orderBy('seq')
    .execute();
  const offers = await db.query
    .selectFrom('requests')
    .innerJoin('offers', 'requestSeq', 'seq')
    .select(['seq', 'offers.status', 'amount as minor', 'offers.currency'])
    .where('seq', 'in', seqs)
    .where('selectedOfferId', 'is', null)
    .execute();
  const tasksOf = groupBy(tasks, ({ requestSeq }) => requestSeq);
  const offersOf = groupBy(offers.filter(isOpenOffer), ({ seq }) => seq);
  return requests.map(({ seq, stage, total, totalCurrency, origin, enteredById, ...requester }) => ({
    seq,
    stage,
    department: origin,
    requesterId: requester.id,
    enteredById,
    requester: toPerson(requester),
    tasks: tasksOf.get(seq)?.map(toTask) ?? [],
    amounts: offersOf.get(seq) ?? [{ minor: total, currency: totalCurrency }],
  }));
}

function assignmentsOf({ tasks, department, requester, enteredById }: WaitingRequest, company: CompanyData) {
  const origin = { department, requesterId: requester.id, enteredById };
  const routed = tasks.map((task) =>
    task.action === 'pre_approve' ? { ...task, department: preApprovingDepartment(origin, company.roleHolders) } : task,
  );
  return assignQuickly(routed, requester, company);
}

/** The first future task that has enough people before the change, and not after it. */
function stuckLater(request: WaitingRequest, before: CompanyData, after: CompanyData): StuckTask | undefined {
  const task = laterTasks(request).find((each) => !enoughFor(each, after) && enoughFor(each, before));
  if (!task) return undefined;
  const assignees = after.roleHolders.filter((holder) => canDo(holder, task, after));
  const blocker = blockerOf(task, assignees, after);
  return blocker && { task, blocker };
}

/** Today's absences may be over by the time that a future task comes up. */
const withEveryoneAtWork = (company: CompanyData): CompanyData => ({ ...company, delegations: [] });

async function strandedAmong(
  t: Translator,
  db: Database,
  company: CompanyData,
  seqs: number[],
  changed: Person[],
): Promise<SomeRequests> {
  const byId = new Map(changed.map((person) => [person.id, person]));
  const current = (person: Person) => byId.get(person.id) ?? person;
  const roleHolders = [...company.roleHolders.filter(({ id }) => !byId.has(id)), ...changed].filter(isRoleHolder);
  const delegations = company.delegations.map((each) => ({ ...each, from: current(each.from), to: current(each.to) }));
  const reviewers = new Map(Array.from(company.reviewers, ([id, reviewer]) => [id, current(reviewer)]));
  const after = { ...company, roleHolders, delegations, reviewers };

  function stuckReasonOf(request: WaitingRequest): StuckReason | undefined {
    const afterwards = assignmentsOf({ ...request, requester: current(request.requester) }, after);
    const now = newlyStuckTask(assignmentsOf(request, company), afterwards);
    if (now) return { reason: t(whyStuck(now, after)) };
    const later = stuckLater(request, withEveryoneAtWork(company), withEveryoneAtWork(after));
    return later && { reason: t(whyStuck(later, after)), stuckLaterAt: later.task.stage };
  }

  const stuckReasons = new Map<number, StuckReason>();
  for await (const batch of inTurns(batchesOf(seqs))) {
    for (const request of await loadWaiting(db, batch)) {
      const stuckReason = stuckReasonOf(request);
      if (stuckReason) stuckReasons.set(request.seq, stuckReason);
    }
  }
  return describe(db, [...stuckReasons.keys()], stuckReasons);
}

/** With three, two can still sign even if one of them is the requester. */
const ENOUGH_PEERS = 3;

/** Whether enough others can do all that the person can, so that no purchase can come to depend on them. */
function hasPeers(person: Person, { roleHolders }: CompanyData): boolean {
  const own = person.approvalLimit;
  const signsAsMuch = ({ approvalLimit: limit }: Person) =>
    limit === null || (limit.currency === own?.currency && limit.minor >= own.minor);
  return workingRoles(person).every((role) => {
    const others = roleHolders.filter((other) => other.id !== person.id && holds(other, role));
    return (role === 'final_approver' ? others.filter(signsAsMuch) : others).length >= ENOUGH_PEERS;
  });
}

/** The requests that would be stuck, at once or at a later stage, if the person became `changed`. */
export async function strandedBy(db: Database, holder: Caller, changed: Person): Promise<SomeRequests> {
  const { person, company } = holder;
  const t = translatorFor(holder);
  return hasPeers(person, company)
    ? strandedAmong(t, db, company, await waitingFor(db, holder), [changed])
    : strandedByAll(t, db, company, [changed]);
}

/** The same for changes that are made together, so that one person can take over from another. */
export async function strandedByAll(
  t: Translator,
  db: Database,
  company: CompanyData,
  changed: Person[],
): Promise<SomeRequests> {
  const open = await db.query.selectFrom('tasks').select('requestSeq').distinct().orderBy('requestSeq').execute();
  const seqs = open.map(({ requestSeq }) => requestSeq);
  return strandedAmong(t, db, company, seqs, changed);
}
