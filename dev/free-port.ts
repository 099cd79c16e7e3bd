import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Linux, macOS and Windows choose higher ports for `listen(0)` and for outgoing connections. */
const [LOWEST, HIGHEST] = [20_000, 32_767];

const IN_USE = ['EADDRINUSE', 'EACCES'];

/** Holds the UDP port of the same number until this process ends, which tells other callers that the port is taken. */
export async function reservePort(port: number): Promise<boolean> {
  const reservation = createSocket('udp4').unref();
  try {
    await once(reservation.bind(port, '127.0.0.1'), 'listening');
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch (failure) {
    reservation.close();
    if (IN_USE.includes((failure as NodeJS.ErrnoException).code ?? '')) return false;
    throw failure;
  }
}

/**
 * A port that stays free however long its server takes to start, and between restarts. A server needs its address
 * before it listens, because every link is built from it.
 */
export async function freePort(): Promise<number> {
  for (;;) {
    const port = randomInt(LOWEST, HIGHEST + 1);
    if (await reservePort(port)) return port;
  }
}
