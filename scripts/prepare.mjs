// Installs and builds whatever is missing or out of date. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

process.chdir(join(import.meta.dirname, '..'));

const BUILDS = [
  { workspace: 'apps/server', what: 'the server' },
  { workspace: 'apps/console', what: 'the console', served: true },
  { workspace: 'apps/mobile', what: 'the app for the browser (a minute or two)', served: true },
];

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|test|.*\.test\.tsx?|.*\.tsbuildinfo|expo-env\.d\.ts)$/;

function filesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(paths) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of paths.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function npm(command) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(`npm ${command}`, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}

/** The server sends these copies to browsers that take them. */
function compress(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter((each) => /\.(js|css|ttf|svg)$/.test(each))) {
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }));
  }
}

function unlessCurrent(output, sources, message, make) {
  const stamp = join(output, '.made-from');
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.log(`\n${message}…`);
  make();
  writeFileSync(stamp, current);
}

unlessCurrent('node_modules', ['package-lock.json'], 'Installing packages (a few minutes the first time)', () =>
  npm(`${existsSync('node_modules') ? 'install' : 'ci'} --include=dev --no-audit --no-fund --loglevel=error`),
);

// With no argument everything is built; `none` builds nothing, and `server` only that workspace.
const wanted = process.argv.slice(2);
for (const { workspace, what, served } of BUILDS) {
  if (wanted.length > 0 && !wanted.some((name) => workspace === `apps/${name}`)) continue;
  const output = join(workspace, 'dist');
  unlessCurrent(output, ['package-lock.json', 'packages', workspace], `Building ${what}`, () => {
    npm(`run --silent build --workspace ${workspace}`);
    if (served) compress(output);
  });
}
