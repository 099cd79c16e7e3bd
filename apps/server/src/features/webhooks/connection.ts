import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import tls from 'node:tls';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { checkedAddresses, hostOf } from './address-guard';
import { resultOfAnswer, resultOfFailure, undelivered, type SendResult } from './results';
import { signatureHeaders, signingKey, type WebhookMessage } from './signature';

const MOST_ANSWER_BYTES = 64 * 1024;
const HEADERS = { 'content-type': 'application/json', 'user-agent': 'Countersign' };

/** Only the status counts. A short answer is read to its end so that the connection can carry the next message. */
function statusOf(request: http.ClientRequest): Promise<number> {
  return new Promise((resolve, reject) => {
    let status: number | undefined;
    let failure = new Error('The connection closed');
    request.on('response', (answer) => {
      status = answer.statusCode;
      let bytes = 0;
      answer.on('data', ({ length }: Buffer) => (bytes += length) > MOST_ANSWER_BYTES && answer.destroy());
    });
    request.on('error', (error) => (failure = error));
    request.on('close', () => (status === undefined ? reject(failure) : resolve(status)));
  });
}

export type WebhookConnection = ReturnType<typeof openConnection>;

/** Carries messages to one webhook, one at a time. Closing it breaks off the one under way. */
export function openConnection(
  { webhookNetwork: network, secretKey, now }: Services,
  webhook: { id: string; url: string },
) {
  const url = new URL(webhook.url);
  const host = hostOf(url);
  const key = signingKey(secretKey, webhook.id);
  const secure = url.protocol === 'https:';
  const { Agent, request } = secure ? https : http;

  let addresses: string[] = [];
  let sending: AbortController | undefined;
  let closed = false;
  const agent = Object.assign(new Agent({ keepAlive: true }), {
    createConnection() {
      const socket = network.connect(addresses, Number(url.port || (secure ? 443 : 80)));
      return secure ? tls.connect({ socket, host, servername: isIP(host) ? undefined : host }) : socket;
    },
  });

  async function send(message: WebhookMessage): Promise<SendResult> {
    const { signal } = (sending = new AbortController());
    const limit = setTimeout(() => sending?.abort(), network.timeLimitMs);
    try {
      addresses = await checkedAddresses(network, url, signal);
      const headers = { ...HEADERS, ...signatureHeaders(key, message, now()) };
      return resultOfAnswer(await statusOf(request(url, { method: 'POST', agent, headers, signal }).end(message.body)));
    } catch (failure) {
      return signal.aborted
        ? undelivered(msg('webhook.result.timedOut', { seconds: network.timeLimitMs / 1000 }))
        : resultOfFailure(failure);
    } finally {
      clearTimeout(limit);
    }
  }

  function close(): void {
    closed = true;
    sending?.abort();
    agent.destroy();
  }

  return { send, close, isClosed: () => closed };
}
