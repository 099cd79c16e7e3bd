import { Command } from 'commander';
import { requireFittingKey } from '../company/seal-key';
import { verifyEverything } from '../operations/verify';
import { HEAD } from '../operations/verify/audit-log';
import { countRows } from '../platform/database/tables/batches';
import { t } from '../platform/english';
import { readSettings } from '../platform/installation/settings';
import { requireCurrent, usingDatabase, withStoredData } from '../platform/installation/stored-data';
import { msg } from '../platform/messages';
import { OperatorError } from '../platform/operator-error';
import { say, showProgress } from './terminal';

async function run(options: { head?: string }): Promise<void> {
  if (options.head !== undefined && !HEAD.test(options.head)) throw new OperatorError(t('verify.badHead'));
  const settings = readSettings(process.env);
  let problems = 0;
  function report(place: string, fault: string) {
    problems++;
    say(t('verify.finding', { place, fault }));
  }

  const { head, requests, files, needsRebuild } = await withStoredData(settings, async (data) => {
    const { db, fileStore, secretKey } = data;
    requireCurrent(data);
    if ((await countRows(db, 'users')) === 0) throw new OperatorError(t('verify.emptyInstallation'));
    await requireFittingKey(db, settings, secretKey);
    const context = { db, fileStore, secretKey: secretKey ?? '', report, progress: showProgress };
    return usingDatabase(settings, () => verifyEverything(context, options.head));
  });

  const checked = {
    requests: msg('verify.requestCount', { count: requests }),
    files: msg('verify.fileCount', { count: files }),
  };
  say(problems > 0 ? t('verify.problems', { ...checked, count: problems }) : t('verify.noProblems', checked));
  if (needsRebuild) say(t('verify.runRebuild'));
  if (head) say(t('verify.head', { head }));
  if (problems > 0) process.exitCode = 1;
}

export const verifyCommand = () =>
  new Command('verify')
    .description(t('verify.description'))
    .option('--head <head>', t('verify.headOption'))
    .addHelpText('after', t('verify.help'))
    .action(run);
