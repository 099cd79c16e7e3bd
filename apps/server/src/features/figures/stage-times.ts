import { tenthsOfDays } from '@countersign/core';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import type { Reaction } from '../../purchases/services';

const staysOf = prepared((query, seq: Given<number>) =>
  query.selectFrom('stageStays').select('leftAt').where('requestSeq', '=', seq).orderBy('version', 'desc'),
);
const insertStay = insertInto('stageStays');

/** A stay began when the one before it ended, or else when the request was submitted. */
export const recordStageStay: Reaction = async ({ db }, { seq, purchase, event, data }) => {
  if (!event || event.stage === purchase.stage || event.kind === 'submitted') return;
  const [previous] = await staysOf(db, seq);
  await insertStay(db, {
    requestSeq: seq,
    version: purchase.version,
    stage: event.stage,
    leftAt: data.now,
    leftOn: data.today,
    tenths: tenthsOfDays(data.now - (previous?.leftAt ?? purchase.createdAt)),
  });
};
