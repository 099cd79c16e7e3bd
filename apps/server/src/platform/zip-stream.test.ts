import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { zipStream } from './zip-stream';

const megabyte = (path) => ({
  path,
  content: Readable.from(
    Array.from({ length: 16 }, () => Buffer.alloc(65_536)),
    { objectMode: false },
  ),
  modifiedAt: new Date(),
});

test('it takes no more entries than are read, and lets them go when the caller leaves', async () => {
  const seen = { taken: 0, closed: false };
  async function* entries() {
    try {
      while (seen.taken < 50) yield megabyte(`${++seen.taken}.pdf`);
    } finally {
      seen.closed = true;
    }
  }
  const caller = new AbortController();
  const zip = await zipStream(entries(), caller.signal);
  for (let turn = 0; turn < 100; turn++) await nextTurn();
  caller.abort();
  await once(zip, 'close');
  expect(seen).toEqual({ taken: 1, closed: true });
});

test('a failure midway gives no ZIP that looks whole', async () => {
  async function* entries() {
    yield megabyte('1.pdf');
    throw new Error('The disk is gone');
  }
  await expect(buffer(await zipStream(entries(), new AbortController().signal))).rejects.toThrow('The disk is gone');
});
