import type { Location } from '../database/connect';
import type { Workers } from './jobs';

/** The pools' libraries are slow to load, so that waits for the first job. */
export function inOtherThreads<Context>(location: Location): Workers<Context> {
  let pools: Promise<Workers<Context>> | undefined;
  return {
    run(job, input, options) {
      pools ??= import('./pools').then(({ openPools }) => openPools(location));
      return pools.then((opened) => opened.run(job, input, options));
    },
    close: async () => (await pools)?.close(),
  };
}
