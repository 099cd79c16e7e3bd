import { execFile, spawn } from 'node:child_process';
import { mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../../../dev/free-port';
import { startCompany } from '../../../../../test/support/server';
import { webhookNetwork } from '../../platform/webhook-network';

const ROOT = join(import.meta.dirname, '../../../../..');

test('the examples in docs/integrations.md work as printed', async () => {
  const page = await readFile(join(ROOT, 'docs/integrations.md'), 'utf8');
  const examples = [...page.matchAll(/^```\w+\n(.+?)^```/gms)].map(([, code]) => code);
  const files = ['export.sh', 'catch-up.mjs', 'receiver.mjs'];
  expect(examples).toHaveLength(files.length);
  const cwd = await mkdtemp(join(tmpdir(), 'countersign-examples-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await symlink(join(ROOT, 'node_modules'), join(cwd, 'node_modules'));
  for (const [index, file] of files.entries()) await writeFile(join(cwd, file), examples[index]);

  const { url, admin, paid, submitted } = await startCompany({ webhookNetwork: webhookNetwork(['127.0.0.1']) });
  const PORT = await freePort();
  const { key } = await admin.integrations.createKey({ name: 'Ledger' });
  const { secret } = await admin.integrations.createWebhook({ url: `http://127.0.0.1:${PORT}` });
  const env = { PATH: process.env.PATH, PORT, COUNTERSIGN_URL: url, COUNTERSIGN_KEY: key, WEBHOOK_SECRET: secret };
  const run = async (program, file) => (await promisify(execFile)(program, [file], { cwd, env })).stdout;

  const receiver = spawn(process.execPath, ['receiver.mjs'], { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => receiver.kill());
  const printed = createInterface(receiver.stdout)[Symbol.asyncIterator]();
  expect((await printed.next()).value).toBe('Listening');
  const { number } = await paid();
  expect((await printed.next()).value).toBe(`${number} Birch Supplies 1000.00`);

  expect(await run('sh', 'export.sh')).toContain(number);
  expect(await run(process.execPath, 'catch-up.mjs')).toBe(`${number} approved 1000.00 EUR\n`);
  const next = await submitted();
  expect(await run(process.execPath, 'catch-up.mjs')).toBe(`${next.number} pending 1000.00 EUR\n`);
});
