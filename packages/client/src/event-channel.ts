import { LiveEvent } from '@countersign/core';
import { createParser } from 'eventsource-parser';
import { ApiError } from './api-error';
import { createTransport, TIMEOUT_MS, type Connection, type Endpoint } from './transport';

/** The server says something every 20 seconds, so this is two heartbeats missed. */
const SILENCE_MS = 45_000;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;
/** A stream that ends sooner than this counts as a failed try, so that a proxy which cuts it is not hammered. */
const STEADY_MS = 5000;

type Handler = (event: LiveEvent) => void;

/** Reads one connection until it ends, falls silent or is aborted. */
async function readStream({ url, headers }: Endpoint, controller: AbortController, handler: Handler): Promise<void> {
  let watchdog = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      // A newer server may name changes that this client does not know.
      handler(LiveEvent.safeParse(JSON.parse(data)).data ?? { type: 'everything' });
    },
  });
  try {
    const reply = await fetch(url, { headers: { ...headers, accept: 'text/event-stream' }, signal: controller.signal });
    if (!reply.ok || !reply.body) throw ApiError.fromReply(await reply.json());
    const reader = reply.body.getReader();
    for (let chunk = await reader.read(); !chunk.done && !controller.signal.aborted; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => controller.abort(), SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    controller.abort();
  }
}

/** Spread out, so that a restarted server does not get every phone back in the same instant. */
const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS) * (0.5 + Math.random() / 2);

function followEvents(connection: Connection, handler: Handler): () => void {
  const { endpoint, call } = createTransport(connection);
  let controller: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function connect(failures: number) {
    const openedAt = Date.now();
    controller = new AbortController();
    const failure = await readStream(endpoint('/events'), controller, handler).catch((thrown: unknown) => thrown);
    if (stopped) return;
    if (failure instanceof ApiError && failure.status === 401) return connection.onOutcome?.(failure);

    // A proxy may break streams alone, so it takes an ordinary call to tell whether the server is lost.
    if (failure) call('GET', '/installation').catch(() => undefined);
    const inARow = Date.now() - openedAt < STEADY_MS ? failures : 0;
    retry = setTimeout(() => void connect(inARow + 1), retryDelay(inARow));
  }

  void connect(0);
  return () => {
    stopped = true;
    clearTimeout(retry);
    controller?.abort();
  };
}

/** The server's own event stream as a push channel. No vendor issues a token, so the device brings its own. */
export function createEventChannel(connection: Connection, installToken: () => Promise<string>) {
  return {
    register: installToken,
    /** Stays connected until the session ends, or the returned function is called. */
    onMessage: (handler: Handler) => followEvents(connection, handler),
  };
}
