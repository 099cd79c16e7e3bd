import { Notification, NotificationQuery, pageOf } from '@countersign/core';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { listNotifications } from './list';
import { markAllRead, markRead } from './unread-counts';

export function notificationRoutes(app: Http, { db }: Services): void {
  app.get(
    '/notifications',
    { schema: { querystring: NotificationQuery, response: { 200: pageOf(Notification) } } },
    ({ caller, query }) => listNotifications(translatorFor(caller), db, caller.person.id, query),
  );

  app.post('/notifications/:id/read', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await markRead(db, caller.person.id, params.id);
    return reply.code(204).send();
  });

  app.post('/notifications/read-all', async ({ caller }, reply) => {
    await markAllRead(db, caller.person.id);
    return reply.code(204).send();
  });
}
