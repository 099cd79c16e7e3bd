#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { version } from '../package.json';
import { clearProgress } from './commands/terminal';
import { t } from './platform/english';
import { growHeapSlowly, limitYoungHeap } from './platform/heap';
import { OperatorError } from './platform/operator-error';

const [commandName = ''] = process.argv.slice(2);

const examples = (...lines: string[]) =>
  ['', t('commandHelp.examples'), ...lines.map((line) => `  ${line}`)].join('\n');

const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () =>
    (await import('./commands/serve'))
      .serveCommand()
      .addHelpText('after', examples('countersign serve', 'PORT=8080 DATA_DIR=/var/lib/countersign countersign serve')),
  setup: async () => (await import('./commands/setup')).setupCommand(),
  import: async () => (await import('./commands/import')).importCommand(),
  backup: async () => (await import('./commands/backup')).backupCommand(),
  restore: async () => (await import('./commands/restore')).restoreCommand(),
  verify: async () => (await import('./commands/verify')).verifyCommand(),
  rebuild: async () => (await import('./commands/rebuild')).rebuildCommand(),
  doctor: async () => (await import('./commands/doctor')).doctorCommand(),
  'restore-access': async () => (await import('./commands/restore-access')).restoreAccessCommand(),
  'enable-codes': async () =>
    (await import('./commands/enable-codes'))
      .enableCodesCommand()
      .addHelpText('after', examples('countersign enable-codes')),
};

// Output that nobody reads any more, as after `| head`, stops no command and no server.
process.stdout.on('error', () => undefined);

if (existsSync('.env')) process.loadEnvFile();

const program = new Command('countersign')
  .description(t('commandHelp.description'))
  .version(version)
  .addHelpText(
    'after',
    examples('countersign serve', 'countersign backup countersign.tar.gz', 'countersign restore --help'),
  );

// Only the command that is named is loaded. Help, and the guess at a mistyped name, need them all.
const named = Object.entries(COMMANDS).filter(([name]) => name === commandName);
for (const [, load] of named.length > 0 ? named : Object.entries(COMMANDS)) program.addCommand(await load());

// Only now, because once a V8 flag has changed, Node compiles its own modules anew instead of using their cached code.
growHeapSlowly();
// These commands make short-lived objects for every row, so they need a large young heap.
if (!['backup', 'restore', 'verify', 'rebuild'].includes(commandName)) limitYoungHeap();

try {
  await program.parseAsync().finally(clearProgress);
} catch (failure) {
  if (!(failure instanceof OperatorError)) throw failure;
  program.error(failure.message);
}
