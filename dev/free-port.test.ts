import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, reservePort } from './free-port';

async function listenOn(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test('a port is given out only once, even before its server listens', async () => {
  const port = await freePort();
  expect(await reservePort(port)).toBe(false);
  expect(await listenOn(port)).toBe(port);
});

test('a port on which another program listens is not given out', async () => {
  expect(await reservePort(await listenOn(0))).toBe(false);
});
