import type { Socket } from 'node:net';
import type { FastifyInstance, FastifyReply } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** For the log, once the call is known to be someone's. */
    callerId?: string;
    /** For the log, if the call was answered with a problem. */
    problemCode?: string;
  }
}

export type OpenCalls = () => FastifyReply[];

function logCall({ request, statusCode, elapsedTime, raw }: FastifyReply, ip: string): void {
  request.log.info(
    {
      method: request.method,
      // The pattern, not the URL, which may hold a secret or what someone searched for.
      route: request.routeOptions.url,
      ip,
      userId: request.callerId,
      status: raw.headersSent ? statusCode : undefined,
      code: request.problemCode,
      ms: Math.round(elapsedTime),
    },
    raw.headersSent ? 'Answered' : 'The caller left',
  );
}

/** Gives each call its id and one line in the log, and tracks those that are under way. */
export function followCalls(http: FastifyInstance): OpenCalls {
  const open = new Map<FastifyReply, Socket>();
  http.decorateRequest('callerId').decorateRequest('problemCode');
  http.addHook('onRequest', (request, reply, done) => {
    const { id, ip, socket } = request;
    open.set(reply.header('x-request-id', id), socket);
    reply.raw.on('close', () => {
      open.delete(reply);
      logCall(reply, ip);
    });
    done();
  });
  return () => {
    // A pipelined call gets no `close` event when its connection is lost.
    for (const [call, socket] of open) if (socket.destroyed) open.delete(call);
    return [...open.keys()];
  };
}
