import type { Location } from '../platform/database/connect';
import type { HeavyWork } from './jobs';

/** The pools' libraries are slow to load, so that waits for the first job. */
export function inOtherThreads(location: Location): HeavyWork {
  let pools: Promise<HeavyWork> | undefined;
  return {
    run(name, input, options) {
      pools ??= import('./pools').then(({ openPools }) => openPools(location));
      return pools.then((opened) => opened.run(name, input, options));
    },
    close: async () => (await pools)?.close(),
  };
}
