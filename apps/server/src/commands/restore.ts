import { Command } from 'commander';
import type { Manifest } from '../backup/format';
import { inspect } from '../backup/inspecting';
import { restore as restoreFrom } from '../backup/restoring';
import { OperatorError, reasonOf } from '../platform/operator-error';
import { readSettings } from '../settings';
import { countOf, say, showProgress } from './terminal';

interface Options {
  check?: boolean;
  lostKey?: boolean;
}

const HELP = `
Stop the server first. A backup of either database restores into either, in the
same release or a later one.

Examples:
  countersign restore countersign.tar.gz
  DATABASE_URL=postgres://… countersign restore countersign.tar.gz
  countersign restore countersign.tar.gz --check

If an installation has lost its key, back it up and restore that with --lost-key.
Whatever was altered before then can no longer be told.`;

const describe = ({ company, takenAt }: Manifest) => `${company} as of ${takenAt.slice(0, 16).replace('T', ' ')} UTC`;

async function run(file: string, { check, lostKey }: Options): Promise<void> {
  if (check) {
    const { manifest, key } = await inspect(file, showProgress);
    const contents = `${describe(manifest)}, from release ${manifest.release}, ${key ? 'with' : 'without'} its key`;
    return say(`${file} is whole. It holds ${contents}.`);
  }
  const restored = await restoreFrom(readSettings(process.env), file, { lostKey, progress: showProgress });
  const { manifest, requests, files, resealed } = restored;
  say(`Restored ${describe(manifest)}: ${countOf(requests, 'request')} and ${countOf(files, 'file')}.`);
  if (resealed) say('The records are sealed under a new key, and the audit log says so.');
  say('Start it with “countersign serve”.');
}

export const restore = new Command('restore')
  .description('fill an empty installation from a backup')
  .argument('<file>', 'an archive that “countersign backup” wrote')
  .option('--check', 'only check that the archive is whole')
  .option('--lost-key', 'seal the records again under a new key, because theirs is lost')
  .addHelpText('after', HELP)
  .action((file: string, options: Options) =>
    run(file, options).catch((cause: unknown) => {
      throw cause instanceof OperatorError ? cause : new OperatorError(`Nothing was restored: ${reasonOf(cause)}.`);
    }),
  );
