import { DECISION_OUTCOMES, type TimelineEntry } from '@countersign/core';
import { nextLink, requestChain } from '../../company/seal-chain';
import type { Database } from '../../platform/database/database';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { newId } from '../../platform/ids';
import type { Reaction } from '../services';

const entriesOf = prepared((query, seq: Given<number>) =>
  query.selectFrom('timeline').select('text').where('requestSeq', '=', seq).orderBy('position'),
);
const lastLinkOf = prepared((query, seq: Given<number>) =>
  query.selectFrom('timeline').selectAll().where('requestSeq', '=', seq).orderBy('position', 'desc').limit(1),
);
const insertLink = insertInto('timeline');
const insertDecision = insertInto('decisions');

export async function readTimeline(db: Database, seq: number): Promise<TimelineEntry[]> {
  return (await entriesOf(db, seq)).map(({ text }) => JSON.parse(text) as TimelineEntry);
}

export const appendToTimeline: Reaction = async ({ db, secretKey }, { seq, purchase, event }) => {
  if (!event) return;
  const [last] = await lastLinkOf(db, seq);
  await insertLink(db, { requestSeq: seq, ...nextLink(secretKey, requestChain(purchase.id), last, event) });
};

export const recordDecision: Reaction = async ({ db }, { seq, event, data }) => {
  const outcome = event && DECISION_OUTCOMES[event.kind];
  if (!outcome) return;
  const { stage, actor, onBehalfOf, comment = null } = event;
  const by = { actorId: actor.id, onBehalfOfId: onBehalfOf?.id ?? null };
  await insertDecision(db, { requestSeq: seq, id: newId(), stage, ...by, outcome, comment, at: data.now });
};
