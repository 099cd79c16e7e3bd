import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { newSecret } from '../apps/server/src/platform/secrets';

const Message = z.strictObject({ to: z.string(), text: z.string() });

export interface CaughtText extends z.infer<typeof Message> {
  /** The sign-in code, if it carries one. */
  code: string | undefined;
}

/** An SMS gateway on this machine that delivers nothing. */
export async function startSmsCatcher(onText: (text: CaughtText) => void) {
  const token = newSecret();
  const server = createServer((request, response) => {
    if (request.headers.authorization !== `Bearer ${token}`) return void response.writeHead(401).end();
    json(request)
      .then((body) => {
        const message = Message.parse(body);
        onText({ ...message, code: /\b\d{8}\b/.exec(message.text)?.[0] });
        response.writeHead(202).end();
      })
      .catch(() => response.writeHead(400).end());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token,
    close: () => new Promise<void>((closed) => server.close(() => closed()).closeAllConnections()),
  };
}
