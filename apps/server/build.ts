import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import installed from '../../package.json';
import { FONTS } from './src/documents/typesetting/fonts';
import { KIT } from './src/documents/typesetting/kit';
import { withSteadyShapes } from './steady-shapes';

/** Libraries ask for these only for features that the server does not use. */
const NEVER_LOADED = [
  'pg-native',
  'light-my-request',
  '@fastify/ajv-compiler',
  '@fastify/fast-json-stringify-compiler',
];

const { outputFiles } = await build({
  write: false,
  entryPoints: {
    countersign: 'src/main.ts',
    'mail-thread': 'src/platform/mail/thread.ts',
    'heavy-work-thread': 'src/heavy-work/thread.ts',
    typesetter: 'src/documents/typesetting/typeset.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(installed.dependencies), ...NEVER_LOADED],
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

await mkdir('dist', { recursive: true });
for (const { path, text } of outputFiles) await writeFile(path, withSteadyShapes(text));

const current = [KIT, ...outputFiles.map(({ path }) => path)].map((path) => basename(path));
for (const name of await readdir('dist')) if (!current.includes(name)) await rm(`dist/${name}`);

// Font packages hold every weight. Only those in use are shipped.
await cp('src/documents/typesetting/layout.typ', join(KIT, 'layout.typ'));
for (const font of FONTS)
  for (const file of [...font.files, font.licence])
    await cp(new URL(file, import.meta.resolve(font.package)), join(KIT, basename(font.package), basename(file)));
