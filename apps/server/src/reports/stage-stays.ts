import { tenthsOfDays } from '@countersign/core';
import type { Reaction } from '../requests/saved';

/** A stay began when the one before it ended, or else when the request was submitted. */
export const recordStageStay: Reaction = async ({ db }, { seq, purchase, event, facts }) => {
  if (!event || event.stage === purchase.stage || event.kind === 'submitted') return;
  const previous = await db.query
    .selectFrom('stageStays')
    .select('leftAt')
    .where('requestSeq', '=', seq)
    .orderBy('version', 'desc')
    .executeTakeFirst();
  await db.query
    .insertInto('stageStays')
    .values({
      requestSeq: seq,
      version: purchase.version,
      stage: event.stage,
      leftAt: facts.now,
      leftOn: facts.today,
      tenths: tenthsOfDays(facts.now - (previous?.leftAt ?? purchase.createdAt)),
    })
    .execute();
};
