import { readFile } from 'node:fs/promises';
import type { Plugin } from 'esbuild';

/**
 * To esbuild, whoever imports from core's index needs every file that the index names, so each command and worker would
 * load all of core. This gives each of the index's exports a module of its own, which leaves only what is really used.
 * Measured: `backup` loads 0.9 MB of code instead of 1.2.
 */
export const splitCoreIndex: Plugin = {
  name: 'split-core-index',
  setup(build) {
    build.onLoad({ filter: /[\\/]core[\\/]index\.ts$/ }, async ({ path, suffix }) => {
      const statements = (await readFile(path, 'utf8')).split(/^(?=export )/m);
      const contents = suffix
        ? statements[Number(suffix.slice(1))]
        : statements.map((_, nth) => `export * from './index.ts?${nth}';`).join('\n');
      return { contents, loader: 'ts' };
    });
  },
};
