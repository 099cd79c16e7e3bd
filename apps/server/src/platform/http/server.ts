import { randomUUID } from 'node:crypto';
import { refuse } from '@countersign/core';
import cookie from '@fastify/cookie';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Log } from '../log';
import { followCalls } from './call-log';
import { discardRefusedUploads, dropStalledUploads, finishCallsOnClose } from './connections';
import { sendProblem } from './error-responses';
import { shedOverload } from './overload';
import { Refused } from './refused';
import { schemaController } from './validation';

interface HttpSettings {
  log: Log;
  trustedProxies: string[];
  /** Where a form may redirect to. Browsers check that against `form-action` too. */
  formTargets: string[];
}

export type Http = ReturnType<typeof createHttpServer>;

export function createHttpServer({ log, trustedProxies, formTargets }: HttpSettings) {
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    genReqId: () => randomUUID(),
    return503OnClosing: false,
    frameworkErrors: sendProblem,
    schemaController,
  }).withTypeProvider<ZodTypeProvider>();

  // Scripts often name JSON on every call, also on those that have no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler((request, reply) => sendProblem(new Refused(refuse('not_found')), request, reply));

  http.addHook('onRequest', (_, reply, done) => {
    void reply.header('cache-control', 'no-store').header('vary', 'accept-language');
    done();
  });
  const calls = followCalls(http);
  dropStalledUploads(http);
  discardRefusedUploads(http);
  finishCallsOnClose(http, calls);
  shedOverload(http, calls);
  http.register(cookie);
  const addSecurityHeaders = helmet({
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: { maxAge: 365 * 24 * 3600, includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ['blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'", ...formTargets],
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) => addSecurityHeaders(request.raw, reply.raw, () => done()));
  return http;
}
