import { DeviceTokenInput, field, pageOf, PageQuery, refuse, Session, toTimestamp } from '@countersign/core';
import { toFieldError } from '@countersign/messages';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/http/paging';
import { pathId } from '../../platform/http/params';
import { Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { sessionCookie } from './cookie';
import { signInMethodRoutes } from './method-routes';
import { endSessions, isLive, saveDeviceToken } from './sessions';

const OneSession = z.object({ id: z.union([z.literal('current'), pathId]) });
const OtherSessions = z.object({ others: z.literal('true', toFieldError(msg('signIn.sayOtherSessions'))) });

export function sessionRoutes(app: Http, services: Services): void {
  const { db, now, publicUrl } = services;
  const cookie = sessionCookie(publicUrl);
  app.register((scope) => signInMethodRoutes(scope, services));

  app.get(
    '/sessions',
    { schema: { querystring: PageQuery, response: { 200: pageOf(Session) } } },
    async ({ caller, query }) => {
      const { person, sessionId } = caller;
      const after = readCursor(query, field.id());
      const all = await db.query
        .selectFrom('sessions')
        .selectAll()
        .where('userId', '=', person.id)
        .orderBy('id', 'desc')
        .execute();
      return toPage(
        all.filter((session) => isLive(session, person, now()) && (!after || session.id < after)),
        query,
        ({ id }) => id,
        (session) => ({
          ...session,
          lastActiveAt: toTimestamp(session.lastActiveAt),
          current: session.id === sessionId,
        }),
      );
    },
  );

  app.delete('/sessions/:id', { schema: { params: OneSession } }, async ({ caller, params }, reply) => {
    const only = params.id === 'current' ? caller.sessionId : params.id;
    if ((await endSessions(db, { userId: caller.person.id, only })) === 0) throw new Refused(refuse('not_found'));
    if (only === caller.sessionId) void reply.clearCookie(cookie.name, cookie.options);
    return reply.code(204).send();
  });

  app.delete('/sessions', { schema: { querystring: OtherSessions } }, async ({ caller }, reply) => {
    await endSessions(db, { userId: caller.person.id, except: caller.sessionId });
    return reply.code(204).send();
  });

  app.put('/device-token', { schema: { body: DeviceTokenInput } }, async ({ caller, body }, reply) => {
    await saveDeviceToken(services, { ...body, userId: caller.person.id, sessionId: caller.sessionId });
    return reply.code(204).send();
  });
}
