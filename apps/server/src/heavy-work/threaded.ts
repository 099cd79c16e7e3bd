import { Piscina } from 'piscina';
import { HEAVY_WORK_THREAD } from '../paths';
import type { Location } from '../platform/database/connect';
import type { HeavyWork } from './jobs';

/** Threads start when there is work, and give their memory back soon after. */
export function inOtherThreads({ databaseUrl, dataDir }: Location): HeavyWork {
  const pool = new Piscina({
    filename: HEAVY_WORK_THREAD,
    workerData: { databaseUrl, dataDir },
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
  return { run: (name, input) => pool.run({ name, input }), close: () => pool.destroy() };
}
