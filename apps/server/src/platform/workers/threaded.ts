import type { Options } from 'tinypool';
import type { Location } from '../database/connect';
import { FairQueue, type JobOwner, type Limits } from '../fair-queue';
import { WORKER_PROCESS, WORKER_THREAD } from '../paths';
import type { Workers } from './jobs';
import { withinLimits } from './limits';
import { WorkerPool } from './pool';

const THE_SERVER: JobOwner = { personId: 'the server' };

/** A job that ends within this time costs less than a new worker would. */
const GRACE_MS = 250;

const PROCESS: Options = {
  filename: WORKER_PROCESS,
  runtime: 'child_process',
  serialization: 'advanced',
  // Typst would otherwise use every core.
  env: { RAYON_NUM_THREADS: '1' },
  execArgv: [],
};

async function stopSoonAfter<Result>(left: AbortSignal | undefined, work: (stop: AbortSignal) => Promise<Result>) {
  const stop = new AbortController();
  let grace: NodeJS.Timeout | undefined;
  const stopSoon = () => (grace = setTimeout(() => stop.abort(), GRACE_MS));
  left?.addEventListener('abort', stopSoon);
  try {
    return await work(stop.signal);
  } finally {
    left?.removeEventListener('abort', stopSoon);
    clearTimeout(grace);
  }
}

const queuedPool = (options: Options, limits: Limits) => ({
  pool: new WorkerPool(options),
  queue: new FairQueue(limits),
});

/** Workers start when there is work, and give their memory back soon after. */
export function inOtherThreads<Context>({ databaseUrl, dataDir }: Location): Workers<Context> {
  const thread: Options = {
    filename: WORKER_THREAD,
    workerData: { databaseUrl, dataDir },
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 768 },
    // An idle thread must notice when the database closes its connection.
    useAtomics: false,
  };
  // Nobody may hold a whole pool, so a colleague's job finds a worker at once.
  const threads = queuedPool(thread, { total: 3, perPerson: 2 });
  const oneOffThreads = queuedPool(thread, { total: 2, perPerson: 1 });
  const processes = queuedPool(PROCESS, { total: 2, perPerson: 1 });

  return {
    run({ name, inChildProcess, stoppable, limits, usedMuchMemory }, input, options = {}) {
      const { large, transferList, owner = THE_SERVER } = options;
      const { pool, queue } = inChildProcess || limits ? processes : large ? oneOffThreads : threads;
      const keepWorker = (result: never) => !large && !usedMuchMemory?.(result);
      const work = (signal?: AbortSignal) =>
        withinLimits(limits, signal, (stop) =>
          pool.run<never>({ name, input, limits }, { signal: stop, transferList, keepWorker }),
        );
      return queue.run(owner, () => (stoppable ? stopSoonAfter(owner.signal, work) : work()));
    },
    async close() {
      await Promise.all([threads, oneOffThreads, processes].map(({ pool }) => pool.close()));
    },
  };
}
