import {
  addComment,
  commentNotices,
  isInScope,
  scopeOf,
  type Person,
  type RequestDetail,
  type TimelineEntry,
} from '@countersign/core';
import { sendNotices } from '../notifications/notify';
import { toPerson } from '../people/users';
import type { Database } from '../platform/database/database';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { commitChange, detailOf, openForChange, writeAs } from './changing';
import { claimKey, type Once } from './idempotency';
import type { OpenRequest } from './loading';
import { loadAudience } from './routings';
import { readTimeline } from './timeline';

async function participants(
  db: Database,
  { purchase, facts }: OpenRequest,
  timeline: TimelineEntry[],
): Promise<Person[]> {
  const ids = [...new Set(timeline.map(({ actor }) => actor.id))];
  const users = await db.query.selectFrom('users').selectAll().where('id', 'in', ids).execute();
  const audience = await loadAudience(db, purchase.id);
  return users.map(toPerson).filter((person) => isInScope(scopeOf(person, facts), audience));
}

interface Remark extends Once {
  requestId: string;
  text: string;
}

export function comment(
  services: Services,
  asked: Caller,
  { requestId, text, ...once }: Remark,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, asked, async (caller) => {
    const request = await openForChange(db, caller, requestId);
    if (await claimKey(db, caller, once, requestId)) return detailOf(db, request);

    const timeline = await readTimeline(db, request.seq);
    const commented = await commitChange(services, request, addComment(request, timeline, text));
    await sendNotices(services, request, commentNotices(request, await participants(db, request, timeline), text));
    return detailOf(db, commented);
  });
}
