import { Piscina } from 'piscina';
import { Tinypool } from 'tinypool';
import { TYPESETTER } from '../documents/typesetting/kit';
import { HEAVY_WORK_THREAD } from '../paths';
import type { Location } from '../platform/database/connect';
import type { HeavyWork } from './jobs';

/** Threads start when there is work, and give their memory back soon after. */
export function openPools({ databaseUrl, dataDir }: Location): HeavyWork {
  const threads = {
    filename: HEAVY_WORK_THREAD,
    workerData: { databaseUrl, dataDir },
    minThreads: 0,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 768 },
  };
  const lasting = new Piscina({ ...threads, maxThreads: 2, idleTimeout: 60_000 });
  const passing = new Piscina({ ...threads, maxThreads: 1, idleTimeout: 0 });
  // Typst is native code, and only the end of a process gives all of its memory back.
  const typesetters = new Tinypool({
    filename: TYPESETTER,
    name: 'typeset',
    runtime: 'child_process',
    serialization: 'advanced',
    env: { RAYON_NUM_THREADS: '1' },
    execArgv: [],
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
  return {
    run: (name, input, size) =>
      name === 'typeset' ? typesetters.run(input) : (size?.large ? passing : lasting).run({ name, input }),
    async close() {
      await Promise.all([lasting.destroy(), passing.destroy(), typesetters.destroy()]);
    },
  };
}
