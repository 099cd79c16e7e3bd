import { CHECKS_AFTER_RESTORE } from '@countersign/core';
import { Command } from 'commander';
import { timeTaken, type Manifest } from '../operations/backup/format';
import { inspect } from '../operations/backup/inspect';
import { restore as restoreFrom } from '../operations/backup/restore';
import type { Safeguards } from '../operations/backup/restore-safeguards';
import { readSettings } from '../platform/installation/settings';
import { OperatorError, reasonOf } from '../platform/operator-error';
import { REACTIONS } from '../wiring/reactions';
import { countOf, say, showProgress } from './terminal';

interface Options {
  check?: boolean;
  lostKey?: boolean;
  moving?: boolean;
}

const HELP = `
Stop the server first. A backup of either database restores into either, in the
same release or a later one.

Access may have been revoked, and numbers given out, since the backup. So a
restore ends all sessions and suppliers' links, pauses API keys and webhooks, and
skips request numbers. --moving keeps everything: use it only if the server was
stopped before the backup and has not run since.

Examples:
  countersign restore countersign.tar.gz
  DATABASE_URL=postgres://… countersign restore move.tar.gz --moving
  countersign restore countersign.tar.gz --check

If an installation has lost its key, back it up and restore that with --lost-key.
Whatever was altered before then can no longer be told.`;

const describe = (manifest: Manifest) => `${manifest.company} as of ${timeTaken(manifest)}`;

function explain(
  { skippedNumbers, pausedKeys, pausedWebhooks, requestsToInviteAgain }: Safeguards,
  manifest: Manifest,
) {
  say('Everyone is signed out, and suppliers’ links no longer work.');
  if (requestsToInviteAgain > 0)
    say(`The app asks the buyers of ${countOf(requestsToInviteAgain, 'request')} to invite suppliers again.`);
  if (pausedKeys + pausedWebhooks > 0) {
    const paused = `${countOf(pausedKeys, 'API key')} and ${countOf(pausedWebhooks, 'webhook')}`;
    say(`${paused} are paused. Resume those that you still use in the console, under Integrations.`);
  }
  say(`The numbers ${skippedNumbers} are skipped, because some may have been given out.`);
  say('');
  say(`Whatever happened after ${timeTaken(manifest)} is missing:`);
  for (const check of CHECKS_AFTER_RESTORE) say(`- ${check}`);
  say('');
}

async function run(file: string, { check, lostKey, moving }: Options): Promise<void> {
  if (check) {
    const { manifest, key } = await inspect(file, showProgress);
    const contents = `${describe(manifest)}, from release ${manifest.release}, ${key ? 'with' : 'without'} its key`;
    return say(`${file} is whole. It holds ${contents}.`);
  }
  const restored = await restoreFrom(readSettings(process.env), file, {
    lostKey,
    moving,
    progress: showProgress,
    reactions: REACTIONS,
  });
  const { manifest, requests, files, resealed, safeguards } = restored;
  say(`Restored ${describe(manifest)}: ${countOf(requests, 'request')} and ${countOf(files, 'file')}.`);
  if (resealed) say('The records are sealed under a new key, and the audit log says so.');
  if (safeguards) explain(safeguards, manifest);
  say('Start it with “countersign serve”.');
}

export const restore = new Command('restore')
  .description('fill an empty installation from a backup')
  .argument('<file>', 'an archive that “countersign backup” wrote')
  .option('--check', 'only check that the archive is whole')
  .option('--moving', 'keep sessions, links, keys, webhooks and numbering, for a planned move')
  .option('--lost-key', 'seal the records again under a new key, because theirs is lost')
  .addHelpText('after', HELP)
  .action((file: string, options: Options) =>
    run(file, options).catch((cause: unknown) => {
      throw cause instanceof OperatorError ? cause : new OperatorError(`Nothing was restored: ${reasonOf(cause)}.`);
    }),
  );
