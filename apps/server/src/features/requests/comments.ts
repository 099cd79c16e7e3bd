import {
  addComment,
  commentNotifications,
  isInScope,
  scopeOf,
  type Person,
  type RequestDetail,
  type TimelineEntry,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey, type Once } from '../../company/idempotency';
import { toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { commitChange, detailOf, openForChange, writeAs } from '../../purchases/actions/transactions';
import type { RequestWithActor, Services } from '../../purchases/services';
import { loadAudience } from '../../purchases/store/routings';
import { readTimeline } from '../../purchases/store/timeline';
import { sendNotifications } from '../notifications/notify';

async function participants(
  db: Database,
  { purchase, data }: RequestWithActor,
  timeline: TimelineEntry[],
): Promise<Person[]> {
  const ids = [...new Set(timeline.map(({ actor }) => actor.id))];
  const users = await db.query.selectFrom('users').selectAll().where('id', 'in', ids).execute();
  const audience = await loadAudience(db, purchase.id);
  return users.map(toPerson).filter((person) => isInScope(scopeOf(person, data), audience));
}

interface NewComment extends Once {
  requestId: string;
  text: string;
}

export function comment(
  services: Services,
  asked: Caller,
  { requestId, text, ...once }: NewComment,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, asked, async (caller) => {
    const request = await openForChange(db, caller, requestId);
    if (await claimKey(db, caller, once, requestId)) return detailOf(services, request);

    const timeline = await readTimeline(db, request.seq);
    const commented = await commitChange(services, request, addComment(request, timeline, text));
    await sendNotifications(
      services,
      request,
      commentNotifications(request, await participants(db, request, timeline), text),
    );
    return detailOf(services, commented);
  });
}
