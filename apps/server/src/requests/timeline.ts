import { DECISION_OUTCOMES, type TimelineEntry } from '@countersign/core';
import { nextLink, requestChain } from '../audit/chain';
import type { Database } from '../platform/database/database';
import { newId } from '../platform/ids';
import type { Reaction } from './saved';

const linksOf = (db: Database, seq: number) => db.query.selectFrom('timeline').where('requestSeq', '=', seq);

export async function readTimeline(db: Database, seq: number): Promise<TimelineEntry[]> {
  const links = await linksOf(db, seq).select('text').orderBy('position').execute();
  return links.map(({ text }) => JSON.parse(text) as TimelineEntry);
}

export const appendToTimeline: Reaction = async ({ db, secretKey }, { seq, purchase, event }) => {
  if (!event) return;
  const last = await linksOf(db, seq).selectAll().orderBy('position', 'desc').limit(1).executeTakeFirst();
  const link = nextLink(secretKey, requestChain(purchase.id), last, event);
  await db.query
    .insertInto('timeline')
    .values({ requestSeq: seq, ...link })
    .execute();
};

export const recordDecision: Reaction = async ({ db }, { seq, event, facts }) => {
  const outcome = event && DECISION_OUTCOMES[event.kind];
  if (!outcome) return;
  const { stage, actor, onBehalfOf, comment = null } = event;
  const by = { actorId: actor.id, onBehalfOfId: onBehalfOf?.id ?? null };
  await db.query
    .insertInto('decisions')
    .values({ requestSeq: seq, id: newId(), stage, ...by, outcome, comment, at: facts.now })
    .execute();
};
