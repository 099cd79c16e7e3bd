import { stat } from 'node:fs/promises';
import { Command } from 'commander';
import { backUp } from '../operations/backup/back-up';
import { t } from '../platform/english';
import { reasonOf } from '../platform/failure-reason';
import { readSettings } from '../platform/installation/settings';
import { withStoredData } from '../platform/installation/stored-data';
import { msg } from '../platform/messages';
import { OperatorError } from '../platform/operator-error';
import { say, sayAtMost, showProgress } from './terminal';

export const backupCommand = () =>
  new Command('backup')
    .description(t('backupCommand.description'))
    .argument('<file>', t('backupCommand.fileArgument'))
    .addHelpText('after', t('backupCommand.help'))
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      const { path, requests, files, gaps } = await withStoredData(settings, (data) =>
        backUp(settings, data, file, showProgress),
      ).catch((cause: unknown) => {
        throw cause instanceof OperatorError
          ? cause
          : new OperatorError(t('backupCommand.failed', { reason: reasonOf(cause) }));
      });

      const megabytes = Math.max(0.1, (await stat(path)).size / 1e6).toFixed(1);
      sayAtMost(gaps, process.stderr);
      say(
        t('backupCommand.saved', {
          requests: msg('backupCommand.requests', { count: requests }),
          files: msg('backupCommand.files', { count: files }),
          path,
          megabytes,
        }),
      );
      if (settings.secretKey) say(t('backupCommand.keyLeftOut'));
      if (gaps.length > 0) throw new OperatorError(t('backupCommand.incomplete'));
    });
