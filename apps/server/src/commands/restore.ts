import { CHECKS_AFTER_RESTORE } from '@countersign/core';
import { Command } from 'commander';
import { timeTaken, type Manifest } from '../operations/backup/format';
import { inspect } from '../operations/backup/inspect';
import { restore } from '../operations/backup/restore';
import type { Safeguards } from '../operations/backup/restore-safeguards';
import { t } from '../platform/english';
import { reasonOf } from '../platform/failure-reason';
import { readSettings } from '../platform/installation/settings';
import { msg } from '../platform/messages';
import { OperatorError } from '../platform/operator-error';
import { REACTIONS } from '../wiring/reactions';
import { say, showProgress } from './terminal';

interface Options {
  check?: boolean;
  lostKey?: boolean;
  moving?: boolean;
}

const describe = (manifest: Manifest) => ({ company: manifest.company, time: timeTaken(manifest) });

function explain(
  { skippedNumbers, pausedKeys, pausedWebhooks, requestsToInviteAgain }: Safeguards,
  manifest: Manifest,
) {
  say(t('restoreCommand.signedOut'));
  if (requestsToInviteAgain > 0) say(t('restoreCommand.inviteAgain', { count: requestsToInviteAgain }));
  if (pausedKeys + pausedWebhooks > 0) {
    const keys = msg('restoreCommand.keys', { count: pausedKeys });
    const webhooks = msg('restoreCommand.webhooks', { count: pausedWebhooks });
    say(t('restoreCommand.paused', { keys, webhooks }));
  }
  say(t('restoreCommand.skipped', { numbers: skippedNumbers }));
  say('');
  say(t('restoreCommand.missing', { time: timeTaken(manifest) }));
  for (const check of CHECKS_AFTER_RESTORE) say(`- ${t(check)}`);
  say('');
}

async function run(file: string, { check, lostKey, moving }: Options): Promise<void> {
  if (check) {
    const { manifest, key } = await inspect(file, showProgress);
    const contents = { ...describe(manifest), file, release: manifest.release };
    return say(t(key ? 'restoreCommand.wholeWithKey' : 'restoreCommand.wholeWithoutKey', contents));
  }
  const restored = await restore(readSettings(process.env), file, {
    lostKey,
    moving,
    progress: showProgress,
    reactions: REACTIONS,
  });
  const { manifest, requests, files, resealed, safeguards } = restored;
  say(
    t('restoreCommand.restored', {
      ...describe(manifest),
      requests: msg('restoreCommand.requests', { count: requests }),
      files: msg('restoreCommand.files', { count: files }),
    }),
  );
  if (resealed) say(t('restoreCommand.resealed'));
  if (safeguards) explain(safeguards, manifest);
  say(t('restoreCommand.start'));
}

export const restoreCommand = () =>
  new Command('restore')
    .description(t('restoreCommand.help.description'))
    .argument('<file>', t('restoreCommand.help.file'))
    .option('--check', t('restoreCommand.help.check'))
    .option('--moving', t('restoreCommand.help.moving'))
    .option('--lost-key', t('restoreCommand.help.lostKey'))
    .addHelpText('after', t('restoreCommand.help.details'))
    .action((file: string, options: Options) =>
      run(file, options).catch((cause: unknown) => {
        throw cause instanceof OperatorError
          ? cause
          : new OperatorError(t('restoreCommand.failed', { reason: reasonOf(cause) }));
      }),
    );
