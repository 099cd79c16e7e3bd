import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpServer } from './server';

test('a caller who leaves before a long answer has begun is no error of the server’s', async () => {
  const logged = [];
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line).msg) });
  const http = createHttpServer({ log, trustedProxies: [], formTargets: [] });
  onTestFinished(() => http.close());
  const leaving = new AbortController();
  const brokenOff = new Promise((resolve) => http.addHook('onError', async () => resolve()));
  http.post('/', async (_, reply) => {
    leaving.abort();
    await once(reply.raw, 'close');
    return new PassThrough();
  });

  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const body = new Blob(['{}'], { type: 'application/json' });
  await expect(fetch(url, { method: 'POST', body, signal: leaving.signal })).rejects.toThrow();
  await brokenOff;
  await new Promise(setImmediate);
  expect(logged.slice(1)).toEqual(['The caller left']);
});
