import { Piscina } from 'piscina';
import { HEAVY_WORK_THREAD } from '../paths';
import type { Location } from '../platform/database/connect';
import type { HeavyWork } from './jobs';

/** Threads start when there is work, and give their memory back soon after. */
export function inOtherThreads({ databaseUrl, dataDir }: Location): HeavyWork {
  const threads = {
    filename: HEAVY_WORK_THREAD,
    workerData: { databaseUrl, dataDir },
    minThreads: 0,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 768 },
  };
  const lasting = new Piscina({ ...threads, maxThreads: 2, idleTimeout: 60_000 });
  const passing = new Piscina({ ...threads, maxThreads: 1, idleTimeout: 0 });
  return {
    run: (name, input, size) => (size?.large ? passing : lasting).run({ name, input }),
    async close() {
      await Promise.all([lasting.destroy(), passing.destroy()]);
    },
  };
}
