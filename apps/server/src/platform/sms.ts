import type { Message } from '@countersign/messages';
import { reasonOf } from './failure-reason';
import type { Log } from './log';
import { msg } from './messages';
import { WordedError } from './stored-messages';

export interface Texter {
  /** Rejects, with a sentence fit for administrators, unless the gateway took the text. */
  send(to: string, text: string): Promise<void>;
}

interface Gateway {
  url: string;
  token?: string;
}

const TIME_LIMIT_SECONDS = 10;

/** `+49 (0)30 123-456` is dialled as `+4930123456`. */
const dialled = (number: string) => number.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^+\d]/g, '');

/** A wrong address often leads to a page that answers 200 to anything. */
async function isWebPage(body: AsyncIterable<Uint8Array> | null): Promise<boolean> {
  for await (const start of body ?? []) return /^\s*<(!doctype )?html/i.test(Buffer.from(start).toString());
  return false;
}

/** Gives the reason if the gateway did not take the text. */
async function trySending({ url, token }: Gateway, to: string, text: string): Promise<Message | undefined> {
  const signal = AbortSignal.timeout(TIME_LIMIT_SECONDS * 1000);
  try {
    const { ok, status, body } = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to: dialled(to), text }),
      redirect: 'manual',
      signal,
    });
    // The answer itself is never quoted, since it may repeat the code.
    const page = await isWebPage(body);
    if (!ok) return msg([401, 403].includes(status) ? 'smsFailure.unauthorised' : 'smsFailure.refused', { status });
    return page ? msg('smsFailure.webPage') : undefined;
  } catch (failure) {
    if (signal.aborted) return msg('smsFailure.timedOut', { seconds: TIME_LIMIT_SECONDS });
    return msg('smsFailure.unreachable', { reason: reasonOf((failure instanceof Error && failure.cause) || failure) });
  }
}

export function gatewayTexter(gateway: Gateway, log: Log): Texter {
  return {
    async send(to, text) {
      const reason = await trySending(gateway, to, text);
      if (!reason) return;
      const failure = new WordedError(reason);
      log.warn({ reason: failure.message }, 'A text could not be sent');
      throw failure;
    },
  };
}
