import { lookup } from 'node:dns/promises';
import { connect, isIP, type Socket } from 'node:net';

/** How webhooks reach the outside. */
export interface WebhookNetwork {
  /** Names, addresses and ranges that may be reached although they are not public. */
  privateHosts: string[];
  /** For one message, from looking up the name to the end of the answer. */
  timeLimitMs: number;
  resolve: (hostname: string) => Promise<string[]>;
  /** To whichever of these addresses answers first. */
  connect: (addresses: string[], port: number) => Socket;
}

export function webhookNetwork(privateHosts: string[]): WebhookNetwork {
  return {
    privateHosts,
    timeLimitMs: 15_000,
    resolve: async (hostname) => (await lookup(hostname, { all: true })).map(({ address }) => address),
    connect(addresses, port) {
      const answers = addresses.map((address) => ({ address, family: isIP(address) }));
      // Node tries several addresses only when it has looked up a name.
      return connect({
        host: 'checked.invalid',
        port,
        noDelay: true,
        autoSelectFamily: true,
        lookup: (_name, _options, answer) => setImmediate(() => answer(null, answers)),
      });
    },
  };
}
