import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';

export type Log = FastifyBaseLogger;

const GATHER_MS = 100;
const MOST_UNREAD_BYTES = 4 * 1024 * 1024;

/** Libraries hang whole clients and requests on their errors, passwords included. */
function withoutAttachments(failure: unknown) {
  const { name, message, code, stack } = Object(failure) as Partial<NodeJS.ErrnoException>;
  return { type: name, message: message ?? String(failure), code, stack };
}

/** JSON lines on standard output, gathered into few writes. A log that is full or unread loses lines, and stops nothing. */
export function serverLog(): Log {
  let lines = '';
  function flush() {
    if (lines && process.stdout.writableLength < MOST_UNREAD_BYTES) process.stdout.write(lines);
    lines = '';
  }
  function write(line: string) {
    if (!lines) setTimeout(flush, GATHER_MS).unref();
    lines += line;
  }
  process.once('exit', flush);
  return pino({ serializers: { err: withoutAttachments } }, { write });
}
