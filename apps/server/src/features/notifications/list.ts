import { toTimestamp, type Notification, type NotificationQuery, type Page } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { t } from '../../platform/messages';
import { fromStoredWording } from './stored-wording';
import { readUnreadCount } from './unread-counts';

export async function listNotifications(
  db: Database,
  userId: string,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const { readUpTo } = await readUnreadCount(db, userId);
  const rows = await db.query
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('seq', '<', readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER)
    .$if(query.unread === true, (all) => all.where('read', '=', 0).where('seq', '>', readUpTo))
    .orderBy('seq', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query,
    ({ seq }) => seq,
    (row) => {
      const { title, body } = fromStoredWording(row);
      return {
        ...row,
        title: t(title),
        body: t(body),
        read: row.read === 1 || row.seq <= readUpTo,
        createdAt: toTimestamp(row.createdAt),
      };
    },
  );
}
