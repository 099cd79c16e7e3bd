import type { Database } from '../platform/database/database';

/** What the server's processes tell one another, so that each can update its own open streams. */
export type Announcement =
  | { type: 'request'; requestId: string }
  | { type: 'notifications' | 'sessions' | 'language'; userId: string }
  | { type: 'everything' };

export function announce(db: Database, announcement: Announcement): void {
  db.afterCommit(() => db.dialect.channel.send(JSON.stringify(announcement)));
}

export function onAnnouncement(db: Database, hear: (announcement: Announcement) => void): void {
  db.dialect.channel.listen((message) => hear(JSON.parse(message) as Announcement));
}
