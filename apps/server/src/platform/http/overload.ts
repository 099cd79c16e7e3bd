import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import { Outage } from '../outages';
import type { OpenCalls } from './calls';

const CROWD = 500;
const LONG_WAIT_MS = 5000;
const LONG_TURN_MS = 2000;
const CHECK_EVERY_MS = 250;

/** The route options for what must answer under overload too. */
export const NEVER_SHED = { config: { pressureHandler: () => undefined } };

/**
 * Overload is a crowd of calls that is kept waiting: inside the server, as for the database, or for their turn of the
 * event loop. Slowness alone is not, since refusing a few callers on a slow machine would help nobody.
 */
export function shedOverload(http: FastifyInstance, calls: OpenCalls): void {
  const overloaded = new Outage('overloaded');
  let takenThisTurn = 0;

  function keepsUp(): Promise<boolean> {
    const kept = calls().filter(
      (call) => !call.raw.headersSent && call.request.raw.complete && call.elapsedTime > LONG_WAIT_MS,
    );
    return Promise.resolve(kept.length <= CROWD);
  }

  function fitsThisTurn(): boolean {
    if (takenThisTurn === 0) setImmediate(() => (takenThisTurn = 0));
    return ++takenThisTurn <= CROWD;
  }

  http.register(underPressure, {
    maxEventLoopDelay: LONG_TURN_MS,
    healthCheck: keepsUp,
    healthCheckInterval: CHECK_EVERY_MS,
    pressureHandler(_request, reply, sign) {
      if (sign === underPressure.TYPE_HEALTH_CHECK || !fitsThisTurn()) void reply.send(overloaded);
    },
  });
}
