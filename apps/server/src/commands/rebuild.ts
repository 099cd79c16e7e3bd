import { Command } from 'commander';
import { rebuildEverything } from '../operations/rebuild';
import { countRows } from '../platform/database/tables/batches';
import { t } from '../platform/english';
import { readSettings } from '../platform/installation/settings';
import { requireCurrent, usingDatabase, withStoredData } from '../platform/installation/stored-data';
import { OperatorError } from '../platform/operator-error';
import { say, showProgress } from './terminal';

async function run(): Promise<void> {
  const settings = readSettings(process.env);
  const { requests, repaired, unreadable } = await withStoredData(settings, async (data) => {
    const { db } = data;
    requireCurrent(data);
    if ((await countRows(db, 'users')) === 0) throw new OperatorError(t('rebuild.emptyInstallation'));
    return usingDatabase(settings, () => rebuildEverything({ db, now: Date.now, progress: showProgress }));
  });

  for (const [place, fault] of unreadable) say(t('verify.finding', { place, fault }));
  say(t('rebuild.done', { count: requests }));
  say(repaired > 0 ? t('rebuild.repaired', { count: repaired }) : t('rebuild.nothingRepaired'));
  if (unreadable.size > 0) process.exitCode = 1;
}

export const rebuildCommand = () =>
  new Command('rebuild').description(t('rebuild.description')).addHelpText('after', t('rebuild.help')).action(run);
