// Installs and builds whatever is missing or out of date. It is plain JavaScript because it runs before anything is installed.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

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

async function npm(command) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const [status] = await once(spawn(`npm ${command}`, { shell: true, stdio: 'inherit', env }), 'exit');
  if (status !== 0) throw new Error(`“npm ${command}” failed.`);
}

const COMPRESSIONS = {
  gz: (content) => promisify(gzip)(content, { level: 9 }),
  br: (content) => promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
};

/** The server sends these copies to browsers that take them. */
function compress(folder) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => /\.(js|json|css|ttf|svg)$/.test(name));
  return Promise.all(
    names.map(async (name) => {
      const file = join(folder, name);
      for (const [ending, pack] of Object.entries(COMPRESSIONS))
        writeFileSync(`${file}.${ending}`, await pack(readFileSync(file)));
    }),
  );
}

async function unlessCurrent(output, sources, message, make) {
  const stamp = join(output, '.made-from');
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.log(`\n${message}…`);
  await make();
  writeFileSync(stamp, current);
}

const install = () =>
  unlessCurrent('node_modules', ['package-lock.json'], 'Installing packages (a few minutes the first time)', () =>
    npm(`${existsSync('node_modules') ? 'install' : 'ci'} --include=dev --no-audit --no-fund --loglevel=error`),
  );

function build({ workspace, what, served }) {
  const output = join(workspace, 'dist');
  return unlessCurrent(output, ['package-lock.json', 'packages', workspace], `Building ${what}`, async () => {
    await npm(`run --silent build --workspace ${workspace}`);
    if (served) await compress(output);
  });
}

/** Lets every step finish before it gives up, so that none is left running. */
async function finish(steps) {
  const failures = (await Promise.allSettled(steps)).filter(({ status }) => status === 'rejected');
  for (const { reason } of failures) console.error(reason.message);
  if (failures.length > 0) process.exit(1);
}

// With no argument everything is built; `none` builds nothing, and `server` only that workspace.
const wanted = process.argv.slice(2).map((name) => `apps/${name}`);
await finish([install()]);
await finish(BUILDS.filter(({ workspace }) => wanted.length === 0 || wanted.includes(workspace)).map(build));
