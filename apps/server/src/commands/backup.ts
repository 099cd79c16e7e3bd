import { stat } from 'node:fs/promises';
import { Command } from 'commander';
import { backUp } from '../operations/backup/back-up';
import { readSettings } from '../platform/installation/settings';
import { withStoredData } from '../platform/installation/stored-data';
import { OperatorError, reasonOf } from '../platform/operator-error';
import { countOf, say, sayAtMost, showProgress } from './terminal';

const HELP = `
The archive holds every record, every file and, unless SECRET_KEY is set, the
generated key. It is not encrypted, so guard it as you guard the server.

Examples:
  countersign backup countersign.tar.gz
  countersign backup /var/backups/countersign/$(date +%F).tar.gz

If a file or the key is missing, the rest is saved as <file>.incomplete and the
exit code is 1.`;

export const backup = new Command('backup')
  .description('save everything in one archive, also while the server runs')
  .argument('<file>', 'the archive to write; an earlier backup of that name is replaced')
  .addHelpText('after', HELP)
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    const { path, requests, files, gaps } = await withStoredData(settings, (data) =>
      backUp(settings, data, file, showProgress),
    ).catch((cause: unknown) => {
      throw cause instanceof OperatorError ? cause : new OperatorError(`No backup was made: ${reasonOf(cause)}.`);
    });

    const megabytes = Math.max(0.1, (await stat(path)).size / 1e6).toFixed(1);
    sayAtMost(gaps, process.stderr);
    say(`Saved ${countOf(requests, 'request')} and ${countOf(files, 'file')} in ${path} (${megabytes} MB).`);
    if (settings.secretKey) say('SECRET_KEY is not in the archive. A restore needs it too.');
    if (gaps.length > 0) throw new OperatorError('This backup is incomplete. “countersign verify” says more.');
  });
