import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Page } from '@playwright/test';
import { freePort } from './free-port';

export type ThrowawaySample = Awaited<ReturnType<typeof startThrowawaySample>>;

/** What `npm run dev` runs, on a free port and with a new sample company that is deleted on closing. */
export async function startThrowawaySample() {
  const folder = await mkdtemp(join(tmpdir(), 'countersign-sample-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/serve.ts'], {
    cwd: join(import.meta.dirname, '..'),
    env: { ...process.env, PORT: String(await freePort()), SAMPLE_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'close');
  process.once('exit', () => server.kill());
  const terminal = createInterface(server.stdout)[Symbol.asyncIterator]();

  async function readPrinted(pattern: RegExp): Promise<string> {
    for (let line = await terminal.next(); !line.done; line = await terminal.next()) {
      const found = pattern.exec(line.value)?.[1];
      if (found) return found;
    }
    throw new Error('The sample server has stopped');
  }

  const printedCode = (email: string) => readPrinted(new RegExp(`code for ${email}: +(\\d+)`));

  /** From the first screen of the app or the console, with the code that the terminal prints. */
  async function signIn(page: Page, email: string): Promise<void> {
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page.getByLabel('Code').fill(await printedCode(email));
    await page.getByRole('button', { name: 'Sign in' }).click();
  }

  async function close(): Promise<void> {
    server.kill();
    await ended;
    await rm(folder, { recursive: true });
  }
  return { url: await readPrinted(/is running at (\S+)\/app\//), printedCode, signIn, close };
}
