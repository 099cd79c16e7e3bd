import { refuse, SAME_SITE_HEADER, type Person } from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import { standingAt, type Standing } from '../company/standing';
import { admitKey, asSeenByKey, KeyCaller } from '../integrations/key-access';
import { findApiKey, isApiKey, noteUse } from '../integrations/key-tokens';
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

async function keyCaller(services: Services, request: FastifyRequest, token: string) {
  const key = await findApiKey(services.db, token);
  if (!key) return undefined;
  request.callerId = key.id;

  await noteUse(services, key);
  await admitKey(services.db, request);
  return new KeyCaller(key, await standingAt(services, key.revision));
}

async function sessionCaller(services: Services, request: FastifyRequest, token: string, { inCookie = false } = {}) {
  const session = await findSession(services, token);
  if (!session) return undefined;
  request.callerId = session.id;

  const { headers, method } = request;
  const writes = method !== 'GET' && method !== 'HEAD';
  const fromOurPages = headers[SAME_SITE_HEADER] && (headers.origin ?? services.publicUrl) === services.publicUrl;
  if (writes && inCookie && !fromOurPages) throw new Refused(refuse('cross_site'));

  await noteActivity(services, session.sessionId, session.lastActiveAt);
  const company = await standingAt(services, session.revision);
  return { person: toPerson(session), company, user: session, sessionId: session.sessionId, token };
}

/** Lets in people with a session, and API keys on the routes that are open to them. */
export function requireSession(app: Http, services: Services): void {
  const cookie = sessionCookie(services.publicUrl);
  app.decorateRequest('caller');

  function identify(request: FastifyRequest) {
    const bearer = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (bearer)
      return isApiKey(bearer) ? keyCaller(services, request, bearer) : sessionCaller(services, request, bearer);
    const token = request.cookies[cookie.name];
    return token ? sessionCaller(services, request, token, { inCookie: true }) : undefined;
  }

  app.addHook('onRequest', async (request, reply) => {
    const caller = await identify(request);
    if (!caller) {
      void reply.header('www-authenticate', 'Bearer');
      throw new Refused(refuse('not_signed_in'));
    }
    request.caller = caller;
  });

  app.addHook('preSerialization', ({ caller }, _, answer, done) => {
    done(null, caller instanceof KeyCaller ? asSeenByKey(answer) : answer);
  });
}
