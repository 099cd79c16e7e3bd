import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { metafile } = await build({
  metafile: true,
  entryPoints: {
    countersign: 'src/main.ts',
    'mail-thread': 'src/platform/mail/thread.ts',
    'heavy-work-thread': 'src/heavy-work/thread.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['better-sqlite3', 'piscina', 'pg-native'],
  // Bundled CommonJS packages still call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});

for (const name of await readdir('dist')) if (!(`dist/${name}` in metafile.outputs)) await rm(`dist/${name}`);
