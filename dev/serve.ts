// `npm run dev`: the built `countersign serve` on the sample company, with a tour in place of its log.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { sampleSettings } from './sample-settings';

const COMMAND = join(import.meta.dirname, '../apps/server/dist/countersign.js');
const LOGGED_ERROR = /^{"level":[56]0/;

const settings = await sampleSettings();
const server = spawn(process.execPath, [COMMAND, 'serve'], {
  // Out of reach of the checkout's .env.
  cwd: settings.DATA_DIR,
  env: { ...settings, PORT: process.env.PORT },
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.on('SIGTERM', () => server.kill());
server.on('close', (exitCode) => process.exit(exitCode ?? 1));

// Loaded while the server is starting.
const { welcome } = await import('./welcome');
for await (const line of createInterface(server.stdout)) {
  const publicUrl = /^Countersign is at (\S+)\/app\/$/.exec(line)?.[1];
  if (publicUrl) console.log(welcome(publicUrl));
  else if (LOGGED_ERROR.test(line)) console.error(line);
}
