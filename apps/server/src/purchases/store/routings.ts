import { caseless, type Audience, type Person } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { bit, type Row } from '../../platform/database/tables';
import type { LoadedRequest, Reaction, StoredPurchase } from '../services';

type Routing = Row<'routings'>;

const updateRoutings = prepared((query, seq: Given<number>, changes: Given<Partial<Routing>>) =>
  query.updateTable('routings').set(changes).where('requestSeq', '=', seq),
);

export const addRoutings = prepared((query, routings: Given<Routing[]>) =>
  query
    .insertInto('routings')
    .values(routings)
    .onConflict((conflict) =>
      conflict.columns(['requestSeq', 'userId']).doUpdateSet((eb) => ({
        // A reviewer's deputy finds it only here, so it stays listed.
        fromElsewhere: eb('excluded.fromElsewhere', '|', eb.ref('routings.forReview')),
        forReview: eb('excluded.forReview', '|', eb.ref('routings.forReview')),
      })),
    ),
);

/**
 * Pre-approvers and reviewers can go on seeing every request that ever waited for them personally, or that they
 * pre-approved as a deputy.
 */
export const recordRouting: Reaction = async ({ db }, { seq, event, tasks, after, purchase: { stage, status } }) => {
  // Once it is submitted again, it may come from another department.
  if (event?.kind === 'resubmitted') await updateRoutings(db, seq, { stage, status, fromElsewhere: 1 });
  else if (event?.kind !== 'submitted') await updateRoutings(db, seq, { stage, status });

  const { task, people = [] } = after.find((assignment) => assignment.task.action === 'pre_approve') ?? {};
  const deputy = !task && event?.onBehalfOf && event.stage === 'pre_approval' ? event.actor : undefined;
  const fromElsewhere = bit(typeof task?.department !== 'string');
  const routed = deputy ? [deputy] : people.filter(({ onBehalfOf }) => !onBehalfOf);
  const reviewerIds = tasks.flatMap(({ action, personId }) => (action === 'approve_review' && personId) || []);
  const userIds = new Set([...routed.map(({ id }) => id), ...reviewerIds]);
  const routings = Array.from(userIds, (userId) => ({
    requestSeq: seq,
    userId,
    fromElsewhere,
    forReview: bit(reviewerIds.includes(userId)),
    stage,
    status,
  }));
  if (routings.length > 0) await addRoutings(db, routings);
};

/** Shows the request to its cost centre's owner, who may have taken over since it was reviewed. */
export async function routeToOwner(db: Database, { seq, purchase, data }: LoadedRequest): Promise<void> {
  const { costCentre, stage, status } = purchase;
  const userId = data.ownerIds.get(caseless(costCentre));
  if (userId) await addRoutings(db, [{ requestSeq: seq, userId, fromElsewhere: 1, forReview: 1, stage, status }]);
}

/** Lets a pre-approver who leaves a department still find the requests that were sent to them there. */
export async function keepRoutedVisible(db: Database, { id, department }: Person): Promise<void> {
  await db.query
    .updateTable('routings')
    .set({ fromElsewhere: 1 })
    .where('userId', '=', id)
    .where(
      'requestSeq',
      'in',
      db.query.selectFrom('requests').select('seq').where('departmentKey', '=', caseless(department)),
    )
    .execute();
}

const routingsOf = prepared((query, seq: Given<number>) =>
  query.selectFrom('routings').select(['userId', 'forReview']).where('requestSeq', '=', seq),
);

export const toRouting = ({ userId, forReview }: Pick<Routing, 'userId' | 'forReview'>) => ({
  userId,
  forReview: forReview === 1,
});

export async function routedTo(db: Database, seq: number): Promise<Audience['routedTo']> {
  return (await routingsOf(db, seq)).map(toRouting);
}

const audienceOf = prepared((query, id: Given<string>) =>
  query.selectFrom('requests').select(['seq', 'requesterId', 'departmentKey', 'reach']).where('id', '=', id),
);

export async function loadAudience(db: Database, requestId: string): Promise<Audience> {
  const { seq, ...request } = only(await audienceOf(db, requestId));
  return { ...request, routedTo: await routedTo(db, seq) };
}

/** Those who see a request because it was sent to them also see the requests that are made from it. */
export async function copyRoutings(
  db: Database,
  fromSeq: number,
  { seq, purchase: { stage, status } }: StoredPurchase,
): Promise<void> {
  const routings = await db.query.selectFrom('routings').selectAll().where('requestSeq', '=', fromSeq).execute();
  if (routings.length > 0)
    await addRoutings(
      db,
      routings.map((routing) => ({ ...routing, requestSeq: seq, stage, status })),
    );
}
