import { tenthsOfDays, type Day, type Instant, type Purchase, type TimelineEntry } from '@countersign/core';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import type { Reaction, StoredPurchase } from '../../purchases/services';

type Stay = Row<'stageStays'>;

const endsStay = (entry: TimelineEntry, next: Pick<Purchase, 'stage'>) =>
  entry.stage !== next.stage && entry.kind !== 'submitted';

/** A stay is the time that a request spent in one stage. It starts when the previous one ends, or at submission. */
function stayEndedBy({ seq, purchase }: StoredPurchase, entry: TimelineEntry, leftOn: Day, previous?: Stay): Stay {
  const leftAt = Date.parse(entry.at);
  return {
    requestSeq: seq,
    position: previous ? previous.position + 1 : 0,
    stage: entry.stage,
    leftAt,
    leftOn,
    tenths: tenthsOfDays(leftAt - (previous?.leftAt ?? purchase.createdAt)),
  };
}

/** All of a request's stays, as `recordStageStay` stored them one by one. */
export function stageStaysOf(request: StoredPurchase, timeline: TimelineEntry[], dayAt: (at: Instant) => Day): Stay[] {
  const stays: Stay[] = [];
  for (const [index, entry] of timeline.entries())
    if (endsStay(entry, timeline[index + 1] ?? request.purchase))
      stays.push(stayEndedBy(request, entry, dayAt(Date.parse(entry.at)), stays.at(-1)));
  return stays;
}

const staysOf = prepared((query, seq: Given<number>) =>
  query.selectFrom('stageStays').selectAll().where('requestSeq', '=', seq).orderBy('position', 'desc'),
);
const insertStay = insertInto('stageStays');

export const recordStageStay: Reaction = async ({ db }, saved) => {
  const { seq, purchase, event, data } = saved;
  if (!event || !endsStay(event, purchase)) return;
  const [previous] = await staysOf(db, seq);
  await insertStay(db, stayEndedBy(saved, event, data.today, previous));
};
