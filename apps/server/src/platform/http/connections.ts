import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Outage } from '../outages';
import type { OpenCalls } from './call-log';

const STALL_MS = 15_000;
const CLOSING_GRACE_MS = 30_000;
const CLOSING_POLL_MS = 10;

/** A phone that loses its network closes nothing, and would hold a half-written file for ever. */
export function dropStalledUploads(http: FastifyInstance): void {
  http.addHook('onRequest', ({ method, raw }, reply, done) => {
    // Once the whole body has arrived, it is the server that is slow, so the call goes on.
    if (method !== 'GET') reply.raw.setTimeout(STALL_MS, () => raw.complete || raw.destroy());
    done();
  });
}

/**
 * A call can be refused before its body is read. Node would then discard the body in runs of 2 MB for each connection,
 * and other calls would wait. This takes one chunk in each turn of the event loop.
 */
export function discardRefusedUploads(http: FastifyInstance): void {
  http.addHook('onSend', ({ method, raw }, _reply, payload, done) => {
    if (method !== 'GET' && raw.readableFlowing === null)
      raw.on('data', () => {
        raw.pause();
        setImmediate(() => raw.resume());
      });
    done(null, payload);
  });
}

/** On closing, refuses new calls, lets those under way finish, and then drops the idle connections. */
export function finishCallsOnClose(http: FastifyInstance, calls: OpenCalls): void {
  let closing = false;

  async function dropConnections() {
    const deadline = performance.now() + CLOSING_GRACE_MS;
    const busy = () => http.server.listening || calls().length > 0;
    while (busy() && performance.now() < deadline) await sleep(CLOSING_POLL_MS, undefined, { ref: false });
    http.server.closeAllConnections();
  }

  http.addHook('onRequest', (_request, _reply, done) => done(closing ? new Outage('stopping') : undefined));
  http.addHook('preClose', (done) => {
    closing = true;
    void dropConnections();
    done();
  });
}
