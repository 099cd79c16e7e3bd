import { refuse, SAME_SITE_HEADER } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { toPerson } from '../../company/people';
import { snapshotAt } from '../../company/snapshot';
import { answerLanguage } from '../../platform/http/language';
import { Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { admitKey, asSeenByKey, KeyCaller } from '../api-keys/key-access';
import { findApiKey, isApiKey, noteUse } from '../api-keys/key-tokens';
import { sessionCookie } from './cookie';
import { findSession, noteActivity } from './sessions';

function notSignedIn(reply: FastifyReply, details?: { message: Message }): Refused {
  void reply.header('www-authenticate', 'Bearer');
  return new Refused(refuse('not_signed_in', details));
}

async function keyCaller(services: Services, request: FastifyRequest, reply: FastifyReply, token: string) {
  const key = await findApiKey(services.db, token);
  if (!key) return undefined;
  request.callerId = key.id;
  if (key.pausedAt !== null) throw notSignedIn(reply, { message: msg('apiKey.paused') });

  await noteUse(services, key);
  await admitKey(services.db, request, key.purpose);
  return new KeyCaller(key, await snapshotAt(services, key.revision), answerLanguage(request));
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
  const company = await snapshotAt(services, session.revision);
  // A browser that follows a link to a download names its own language, and not the one on screen.
  const chosen = inCookie && !headers[SAME_SITE_HEADER] ? session.language : null;
  const language = chosen ?? answerLanguage(request);
  return { person: toPerson(session), company, language, user: session, sessionId: session.sessionId, token };
}

/** Lets in people with a session, and API keys on the routes that are open to them. */
export function requireSession(app: Http, services: Services): void {
  const cookie = sessionCookie(services.publicUrl);
  app.decorateRequest('caller');

  function identify(request: FastifyRequest, reply: FastifyReply) {
    const bearer = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (bearer)
      return isApiKey(bearer) ? keyCaller(services, request, reply, bearer) : sessionCaller(services, request, bearer);
    const token = request.cookies[cookie.name];
    return token ? sessionCaller(services, request, token, { inCookie: true }) : undefined;
  }

  app.addHook('onRequest', async (request, reply) => {
    const caller = await identify(request, reply);
    if (!caller) throw notSignedIn(reply);
    request.caller = caller;
  });

  app.addHook('preSerialization', ({ caller }, _, answer, done) => {
    done(null, caller instanceof KeyCaller ? asSeenByKey(answer) : answer);
  });
}
