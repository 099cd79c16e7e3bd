import { refuse, SAME_SITE_HEADER, type Person } from '@countersign/core';
import { standingAt, type Standing } from '../company/standing';
import { toPerson } from '../people/users';
import type { Row } from '../platform/database/tables';
import { Refused } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { sessionCookie } from './cookie';
import { findSession, noteActivity } from './sessions';

/** Who is asking, and how the company stood when they did. */
export interface Caller {
  person: Person;
  company: Standing;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireSession`. */
    caller: Caller & { user: Row<'users'>; sessionId: string; token: string };
  }
}

export function requireSession(app: Http, services: Services): void {
  const cookie = sessionCookie(services.publicUrl);
  app.decorateRequest('caller');

  app.addHook('onRequest', async (request, reply) => {
    const { headers, method } = request;
    const bearer = /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    const token = bearer ?? request.cookies[cookie.name];
    const session = token ? await findSession(services, token) : undefined;
    if (!token || !session) {
      void reply.header('www-authenticate', 'Bearer');
      throw new Refused(refuse('not_signed_in'));
    }
    request.callerId = session.id;

    const writes = method !== 'GET' && method !== 'HEAD';
    const fromOurPages = headers[SAME_SITE_HEADER] && (headers.origin ?? services.publicUrl) === services.publicUrl;
    if (writes && !bearer && !fromOurPages) throw new Refused(refuse('cross_site'));

    await noteActivity(services, session.sessionId, session.lastActiveAt);
    const company = await standingAt(services, session.revision);
    request.caller = { person: toPerson(session), company, user: session, sessionId: session.sessionId, token };
  });
}
