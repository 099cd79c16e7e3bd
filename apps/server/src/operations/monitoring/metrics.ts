import { checkMayRead } from '@countersign/core';
import { collectDefaultMetrics, Counter, Histogram, Registry } from 'prom-client';
import { NEVER_SHED } from '../../platform/http/overload';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { installationMetrics } from './installation-metrics';

const SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 15];

let ofProcess: Registry | undefined;

/** Collecting these costs time, so it starts with the first scrape. */
function processMetrics(): Registry {
  if (!ofProcess) collectDefaultMetrics({ register: (ofProcess = new Registry()) });
  return ofProcess;
}

/** Counts every call to the server, and gives the route that reports them. */
export function measureCalls(app: Http) {
  const ofCalls = new Registry();
  const calls = new Counter({
    name: 'countersign_http_requests_total',
    help: 'Calls that this process has answered.',
    labelNames: ['method', 'route', 'status'],
    registers: [ofCalls],
  });
  const durations = new Histogram({
    name: 'countersign_http_request_duration_seconds',
    help: 'How long they took.',
    labelNames: ['method', 'route'],
    buckets: SECONDS,
    registers: [ofCalls],
  });

  app.addHook('onResponse', ({ method, routeOptions: { url: route = 'other' } }, reply, done) => {
    calls.inc({ method, route, status: reply.statusCode });
    if (route !== '/events') durations.observe({ method, route }, reply.elapsedTime / 1000);
    done();
  });

  return function metricsRoute(signedIn: Http, services: Services): void {
    signedIn.get('/metrics', NEVER_SHED, async ({ caller }, reply) => {
      enforce(checkMayRead(caller.person, ['admin']));
      const all = Registry.merge([await installationMetrics(services, caller.company), ofCalls, processMetrics()]);
      return reply.type(all.contentType).send(await all.metrics());
    });
  };
}
