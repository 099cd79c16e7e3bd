import type { FastifyInstance } from 'fastify';
import { Outage } from '../outages';
import type { OpenCalls } from './call-log';

declare module 'fastify' {
  interface FastifyContextConfig {
    neverShed?: boolean;
  }
}

const MANY_CALLS = 500;
const LONG_WAIT_MS = 5000;
const LONG_TURN_MS = 2000;
const COUNT_EVERY_MS = 250;

/** The route options for what must answer under overload too. */
export const NEVER_SHED = { config: { neverShed: true } };

/**
 * Refuses new calls while many are kept waiting, either for the database or within one turn of the event loop. A
 * slow server with few callers refuses none, since that would help nobody. The check runs as calls arrive, because
 * timers do not fire under real overload.
 */
export function shedOverload(http: FastifyInstance, calls: OpenCalls): void {
  const overloaded = new Outage('overloaded');
  let waiting = { count: 0, countedAt: 0 };
  let turn: { taken: number; startedAt: number } | undefined;

  function areManyWaiting(now: number): boolean {
    if (now - waiting.countedAt > COUNT_EVERY_MS) {
      const unanswered = calls().filter(({ raw, request }) => request.raw.complete && !raw.headersSent);
      waiting = { count: unanswered.filter(({ elapsedTime }) => elapsedTime > LONG_WAIT_MS).length, countedAt: now };
    }
    return waiting.count > MANY_CALLS;
  }

  function isTurnFull(now: number): boolean {
    if (!turn) setImmediate(() => (turn = undefined));
    turn ??= { taken: 0, startedAt: now };
    return ++turn.taken > MANY_CALLS && now - turn.startedAt > LONG_TURN_MS;
  }

  http.addHook('onRequest', (request, _, done) => {
    const now = performance.now();
    const shed = (isTurnFull(now) || areManyWaiting(now)) && !request.routeOptions.config.neverShed;
    done(shed ? overloaded : undefined);
  });
}
