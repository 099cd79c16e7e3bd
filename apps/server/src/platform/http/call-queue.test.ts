import { expect, onTestFinished, test, vi } from 'vitest';
import { CallQueue } from './call-queue';

test('quick calls start together, but a colleague goes before the rest of someone’s slow ones', async () => {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const [rita, hugo] = [new CallQueue(vi.fn()), new CallQueue(vi.fn())];
  const started = [];
  const call = (queue, name, ms) =>
    new Promise((answered) =>
      queue.add(function start() {
        started.push(name);
        now += ms;
        queue.release(start);
        answered();
      }),
    );

  await Promise.all([
    call(rita, 'quick 1', 1),
    call(rita, 'quick 2', 1),
    call(rita, 'slow 1', 30),
    call(rita, 'slow 2', 30).then(() => setImmediate(call, hugo, 'colleague 2', 1)),
    call(rita, 'slow 3', 30),
    call(hugo, 'colleague 1', 1),
  ]);

  expect(started).toEqual(['quick 1', 'quick 2', 'slow 1', 'colleague 1', 'slow 2', 'colleague 2', 'slow 3']);
});

test('a slow call lets a colleague in before its answer is written, but not its own person’s next call', async () => {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const [rita, hugo] = [new CallQueue(vi.fn()), new CallQueue(vi.fn())];
  const done = [];
  const call = (queue, name, ms) =>
    new Promise((answered) =>
      queue.add(function start() {
        done.push(`read ${name}`);
        now += ms;
        queue.proceed(() => {
          done.push(`answer ${name}`);
          queue.release(start);
          answered();
        });
      }),
    );

  await Promise.all([call(rita, 'slow', 30), call(rita, 'next', 1), call(hugo, 'colleague', 1)]);

  expect(done).toEqual(['read slow', 'read colleague', 'answer colleague', 'answer slow', 'read next', 'answer next']);
});
