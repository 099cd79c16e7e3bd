import type { FastifyInstance } from 'fastify';
import { Outage } from '../outages';
import type { OpenCalls } from './calls';

declare module 'fastify' {
  interface FastifyContextConfig {
    neverShed?: boolean;
  }
}

const CROWD = 500;
const LONG_WAIT_MS = 5000;
const LONG_TURN_MS = 2000;
const COUNT_EVERY_MS = 250;

/** The route options for what must answer under overload too. */
export const NEVER_SHED = { config: { neverShed: true } };

/**
 * Overload is a crowd of calls that is kept waiting: inside the server, as for the database, or within one turn of the
 * event loop. Slowness alone is not, since refusing a few callers on a slow machine would help nobody. It is judged as
 * calls arrive, because a real crowd keeps timers from running.
 */
export function shedOverload(http: FastifyInstance, calls: OpenCalls): void {
  const overloaded = new Outage('overloaded');
  let kept = { count: 0, countedAt: 0 };
  let turn: { taken: number; startedAt: number } | undefined;

  function keepsCrowdWaiting(now: number): boolean {
    if (now - kept.countedAt > COUNT_EVERY_MS) {
      const unanswered = calls().filter(({ raw, request }) => request.raw.complete && !raw.headersSent);
      kept = { count: unanswered.filter(({ elapsedTime }) => elapsedTime > LONG_WAIT_MS).length, countedAt: now };
    }
    return kept.count > CROWD;
  }

  function isTurnFull(now: number): boolean {
    if (!turn) setImmediate(() => (turn = undefined));
    turn ??= { taken: 0, startedAt: now };
    return ++turn.taken > CROWD && now - turn.startedAt > LONG_TURN_MS;
  }

  http.addHook('onRequest', (request, _, done) => {
    const now = performance.now();
    const shed = (isTurnFull(now) || keepsCrowdWaiting(now)) && !request.routeOptions.config.neverShed;
    done(shed ? overloaded : undefined);
  });
}
