import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { webhookNetwork } from '../../apps/server/src/platform/webhook-network';
import { freePort } from '../../dev/free-port';

/** Counts as public. Only the fake connector below is ever given it. */
export const PUBLIC_ADDRESS = '11.22.33.44';

/** Keeps what it is sent. A test changes `answer` to make it fail. */
export async function openReceiver() {
  const receiver = { messages: [], answer: (reply) => reply.end() };
  const server = createServer(async (request, reply) => {
    const body = await text(request);
    const message = { path: request.url, headers: request.headers, body, ...JSON.parse(body) };
    receiver.messages.push(message);
    receiver.answer(reply, message);
  }).listen(await freePort(), '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const close = () => server.close().closeAllConnections();
  return Object.assign(receiver, { port, url: `http://127.0.0.1:${port}`, close });
}

/** Resolves only the `names` that it is given, notes each dial, and leads them all to one port on loopback. */
export function fakeNetwork({ port, names = {}, privateHosts = [] }) {
  const dials = [];
  return {
    ...webhookNetwork(privateHosts),
    names,
    dials,
    resolve: async (name) => names[name] ?? Promise.reject(Object.assign(new Error(name), { code: 'ENOTFOUND' })),
    connect(addresses, dialled) {
      dials.push(`${addresses.join(' or ')} port ${dialled}`);
      return connect(port, '127.0.0.1');
    },
  };
}
