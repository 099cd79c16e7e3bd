import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { CATALOGUES_FOLDER, IMPORTS_FILE, SERVER_FILES } from '@countersign/messages/server-catalogue';
import { build, type BuildOptions } from 'esbuild';
import { splitCoreIndex } from './split-core-index';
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

const ENTRY_POINTS = {
  countersign: 'src/main.ts',
  'mail-thread': 'src/platform/mail/mail-thread.ts',
  'memory-watch-thread': 'src/platform/workers/memory-watch-thread.ts',
  'worker-thread': 'src/wiring/worker-thread.ts',
  'worker-process': 'src/wiring/worker-process.ts',
};

const OPTIONS = {
  metafile: true,
  outdir: 'dist',
  bundle: true,
  splitting: true,
  plugins: [splitCoreIndex],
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
} satisfies BuildOptions;

// Each is built by itself. Sharing would cut the code into many more files, and make each worker load what others need.
const outputs = new Set<string>();
for (const [name, source] of Object.entries(ENTRY_POINTS)) {
  const { metafile } = await build({ ...OPTIONS, entryPoints: { [name]: source } });
  for (const path of Object.keys(metafile.outputs)) outputs.add(path);
}

for (const path of outputs) await writeFile(path, withSteadyShapes(await readFile(path, 'utf8')));

for (const name of await readdir('dist'))
  if (name !== basename(TYPESETTING_FOLDER) && !outputs.has(`dist/${name}`))
    await rm(`dist/${name}`, { recursive: true });

for (const file of await readdir(CATALOGUES_FOLDER, { recursive: true }))
  if ([...SERVER_FILES, IMPORTS_FILE].includes(basename(file)))
    await cp(join(CATALOGUES_FOLDER, file), join('dist', file));

// Font packages hold every weight. Only those in use are shipped.
await cp('src/features/documents/typesetting/layout.typ', join(TYPESETTING_FOLDER, 'layout.typ'));
for (const font of FONTS)
  for (const file of [...font.files, font.licence])
    await cp(
      new URL(file, import.meta.resolve(font.package)),
      join(TYPESETTING_FOLDER, basename(font.package), basename(file)),
    );
