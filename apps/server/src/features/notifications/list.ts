import { toTimestamp, type Notification, type NotificationQuery, type Page } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import type { Translator } from '../../platform/messages';
import { fromStoredWording } from './stored-wording';
import { readUnreadCount } from './unread-counts';

interface Filter {
  userId: string;
  before: number;
  readUpTo: number;
  unread: boolean;
  limit: number;
}

const newestOf = prepared((query, { userId, before, readUpTo, unread, limit }: Given<Filter>) =>
  query
    .selectFrom('notifications')
    .select(['seq', 'id', 'requestId', 'requestNumber', 'kind', 'topic'])
    .select(['title', 'body', 'isPlainText', 'read', 'createdAt'])
    .where('userId', '=', userId)
    .where('seq', '<', before)
    .$if(unread, (all) => all.where('read', '=', 0).where('seq', '>', readUpTo))
    .orderBy('seq', 'desc')
    .limit(limit),
);

export async function listNotifications(
  t: Translator,
  db: Database,
  userId: string,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const { readUpTo } = await readUnreadCount(db, userId);
  const before = readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER;
  const rows = await newestOf(db, { userId, before, readUpTo, unread: query.unread === true, limit: query.limit + 1 });
  return toPage(
    rows,
    query,
    ({ seq }) => seq,
    (row) => {
      const { id, requestId, requestNumber, kind, topic } = row;
      const { title, body } = fromStoredWording(row);
      return {
        id,
        userId,
        requestId,
        requestNumber,
        kind,
        topic,
        title: t(title),
        body: t(body),
        read: row.read === 1 || row.seq <= readUpTo,
        createdAt: toTimestamp(row.createdAt),
      };
    },
  );
}
