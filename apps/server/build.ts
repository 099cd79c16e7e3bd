import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { FONTS } from './src/features/documents/typesetting/fonts';
import { TYPESETTING_FOLDER } from './src/platform/paths';
import { withSteadyShapes } from './steady-shapes';

/** Libraries ask for these only for features that the server does not use. */
const NEVER_LOADED = [
  'pg-native',
  'light-my-request',
  '@fastify/ajv-compiler',
  '@fastify/fast-json-stringify-compiler',
];

const { metafile } = await build({
  metafile: true,
  entryPoints: {
    countersign: 'src/main.ts',
    'mail-thread': 'src/platform/mail/mail-thread.ts',
    'memory-watch-thread': 'src/platform/workers/memory-watch-thread.ts',
    'worker-thread': 'src/wiring/worker-thread.ts',
    'worker-process': 'src/wiring/worker-process.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['better-sqlite3', 'tinypool', '@myriaddreamin/typst-ts-node-compiler', ...NEVER_LOADED],
  // Less to read at the start. Names stay, for the sake of stack traces.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  // Bundled CommonJS packages still call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});

for (const path of Object.keys(metafile.outputs)) await writeFile(path, withSteadyShapes(await readFile(path, 'utf8')));

for (const name of await readdir('dist'))
  if (name !== basename(TYPESETTING_FOLDER) && !(`dist/${name}` in metafile.outputs)) await rm(`dist/${name}`);

// Font packages hold every weight. Only those in use are shipped.
await cp('src/features/documents/typesetting/layout.typ', join(TYPESETTING_FOLDER, 'layout.typ'));
for (const font of FONTS)
  for (const file of [...font.files, font.licence])
    await cp(
      new URL(file, import.meta.resolve(font.package)),
      join(TYPESETTING_FOLDER, basename(font.package), basename(file)),
    );
