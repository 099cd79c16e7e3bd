import type { Socket } from 'node:net';
import { refuse } from '@countersign/core';
import type { JobOwner } from '../fair-queue';
import { CallQueue, type Start } from './call-queue';
import { Refused } from './refused';
import type { Http } from './server';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `shareFairly`. */
    call: OpenCall;
  }
  interface FastifyContextConfig {
    /** The route's calls last as long as the app is open, so they are counted apart from the others. */
    staysOpen?: boolean;
  }
}

export const MOST_OPEN_CALLS = 128;

interface Share {
  calls: Set<OpenCall>;
  streams: Set<OpenCall>;
  queue: CallQueue;
}

class OpenCall implements JobOwner {
  private leaving: AbortController | undefined;
  private start: Start | undefined;
  private ended = false;

  constructor(
    readonly personId: string,
    readonly socket: Socket,
    readonly queue: CallQueue,
  ) {}

  private get isOver(): boolean {
    return this.ended || this.socket.destroyed;
  }

  /** Made on demand, since it is slow to make and few calls need it. */
  get signal(): AbortSignal {
    return this.isOver ? AbortSignal.abort() : (this.leaving ??= new AbortController()).signal;
  }

  /** If the caller has left by then, the call fails without doing its work. */
  awaitTurn(proceed: (failure?: Error) => void): void {
    this.start = () => proceed(this.isOver ? (this.signal.reason as Error) : undefined);
    this.queue.add(this.start);
  }

  /** Lets the person's next call start. For a call that from here on mostly waits, as for an upload or a worker. */
  stepAside(): void {
    if (this.start) this.queue.release(this.start);
  }

  end(): void {
    this.ended = true;
    this.leaving?.abort();
  }
}

function isFull(open: Set<OpenCall>): boolean {
  // A pipelined call gets no `close` event when its connection is lost.
  if (open.size >= MOST_OPEN_CALLS) for (const call of open) if (call.socket.destroyed) open.delete(call);
  return open.size >= MOST_OPEN_CALLS;
}

/** Each person, and each API key, has a limit on open calls, and takes turns with the others. */
export function shareFairly(app: Http): void {
  const shares = new Map<string, Share>();

  function forgetIfIdle(personId: string): void {
    const share = shares.get(personId);
    if (share?.queue.isIdle && share.calls.size + share.streams.size === 0) shares.delete(personId);
  }

  function shareOf(personId: string): Share {
    const share = shares.get(personId) ?? {
      calls: new Set(),
      streams: new Set(),
      queue: new CallQueue(() => forgetIfIdle(personId)),
    };
    shares.set(personId, share);
    return share;
  }

  app.decorateRequest('call');
  app.addHook('onRequest', (request, reply, done) => {
    const personId = request.caller.person.id;
    const share = shareOf(personId);
    const open = request.routeOptions.config.staysOpen ? share.streams : share.calls;
    if (isFull(open)) return done(new Refused(refuse('too_many_calls')));

    const call = (request.call = new OpenCall(personId, request.socket, share.queue));
    function end() {
      call.end();
      open.delete(call);
      forgetIfIdle(personId);
    }
    open.add(call);
    if (call.socket.destroyed) end();
    else reply.raw.on('close', end);
    done();
  });
  app.addHook('preValidation', ({ call }, _, done) => call.awaitTurn(done));
  app.addHook('preSerialization', ({ call }: { call?: OpenCall }, _, payload, done) => {
    if (call) call.queue.proceed(() => done(null, payload));
    else done(null, payload);
  });
  app.addHook('onSend', ({ call }: { call?: OpenCall }, _, payload, done) => {
    // A request that was refused in `onRequest` has no call.
    call?.stepAside();
    done(null, payload);
  });
}
