import { Piscina } from 'piscina';
import type { Location } from '../database/connect';
import { FairQueue, type JobOwner } from '../fair-queue';
import { WORKER_THREAD } from '../paths';
import type { Workers } from './jobs';
import { openTypesetters } from './typesetters';

/** Nobody may hold a whole pool, so a colleague's job finds a worker at once. */
const PLACES = {
  lasting: { total: 3, perPerson: 2 },
  passing: { total: 2, perPerson: 1 },
  typesetters: { total: 2, perPerson: 1 },
};

const THE_SERVER: JobOwner = { personId: 'the server' };

/** A job is stopped by ending its worker, which is not safe inside the database's driver. Other jobs run to their end. */
const STOPPABLE = ['typeset', 'readSpreadsheet'];

/** A job that ends within this time costs less than a new worker would. */
const GRACE_MS = 250;

async function untilLeft<Result>(left: AbortSignal | undefined, work: (stop: AbortSignal) => Promise<Result>) {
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

/** Threads start when there is work, and give their memory back soon after. */
export function openPools<Context>({ databaseUrl, dataDir }: Location): Workers<Context> {
  const threads = {
    filename: WORKER_THREAD,
    workerData: { databaseUrl, dataDir },
    minThreads: 0,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 768 },
  };
  const pools = {
    lasting: new Piscina({ ...threads, maxThreads: PLACES.lasting.total, idleTimeout: 60_000 }),
    passing: new Piscina({ ...threads, maxThreads: PLACES.passing.total, idleTimeout: 0 }),
    typesetters: openTypesetters(),
  };
  const queues = {
    lasting: new FairQueue(PLACES.lasting),
    passing: new FairQueue(PLACES.passing),
    typesetters: new FairQueue(PLACES.typesetters),
  };
  return {
    run({ name }, input, { large, owner = THE_SERVER } = {}) {
      const pool = name === 'typeset' ? 'typesetters' : large ? 'passing' : 'lasting';
      const task = name === 'typeset' ? input : { name, input };
      const work = (signal?: AbortSignal) => pools[pool].run(task, { signal }) as Promise<never>;
      return queues[pool].run(owner, () => (STOPPABLE.includes(name) ? untilLeft(owner.signal, work) : work()));
    },
    async close() {
      await Promise.all(Object.values(pools).map((pool) => pool.destroy()));
    },
  };
}
