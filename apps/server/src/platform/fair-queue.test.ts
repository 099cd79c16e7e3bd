import { setImmediate as settled } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue';

/** A job's name begins with its person's letter. */
function openQueue(places) {
  const queue = new FairQueue(places);
  const started = new Map();
  return {
    add: (name, signal) =>
      queue.run({ personId: name[0], signal }, () => new Promise((end, fail) => started.set(name, { end, fail }))),
    started: () => settled().then(() => [...started.keys()].join(' ')),
    job: (name) => started.get(name),
  };
}

test('one person never holds every place, and people take turns at a free one', async () => {
  const { add, started, job } = openQueue({ total: 2, perPerson: 1 });
  for (const name of ['a1', 'a2', 'a3']) add(name);
  expect(await started()).toBe('a1');
  for (const name of ['b1', 'b2', 'c1']) add(name);
  expect(await started()).toBe('a1 b1');

  job('a1').end();
  expect(await started()).toBe('a1 b1 c1');
  job('b1').end();
  expect(await started()).toBe('a1 b1 c1 a2');
  job('a2').end();
  expect(await started()).toBe('a1 b1 c1 a2 b2');
});

test('a job whose asker has left never starts, and one that fails frees its place', async () => {
  const { add, started, job } = openQueue({ total: 1, perPerson: 1 });
  const leaving = new AbortController();
  const [failing, left] = [add('a1'), add('b1', leaving.signal)];
  leaving.abort();
  add('b2');
  await expect(left).rejects.toMatchObject({ name: 'AbortError' });
  await expect(add('c1', leaving.signal)).rejects.toMatchObject({ name: 'AbortError' });

  job('a1').fail(new Error('Out of paper'));
  await expect(failing).rejects.toThrow('Out of paper');
  expect(await started()).toBe('a1 b2');
});
