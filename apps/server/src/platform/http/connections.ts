import type { FastifyInstance } from 'fastify';

const STALL_MS = 15_000;
const CLOSING_GRACE_MS = 4000;

/** A phone that loses its network closes nothing, and would hold a half-written file, or a restart, for ever. */
export function dropSilentConnections(http: FastifyInstance): void {
  http.addHook('onRequest', ({ method, raw }, reply, done) => {
    // Once the body is in, the silence is the server's own.
    if (method !== 'GET') reply.raw.setTimeout(STALL_MS, () => raw.complete || raw.destroy());
    done();
  });
  http.addHook('preClose', (done) => {
    setTimeout(() => http.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
    done();
  });
}
