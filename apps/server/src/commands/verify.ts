import { Command } from 'commander';
import { requireFittingKey } from '../company/seal-key';
import { verifyEverything } from '../operations/verify';
import { HEAD } from '../operations/verify/audit-log';
import { countRows } from '../platform/database/tables/batches';
import { readSettings } from '../platform/installation/settings';
import { requireCurrent, usingDatabase, withStoredData } from '../platform/installation/stored-data';
import { OperatorError } from '../platform/operator-error';
import { countOf, say, showProgress } from './terminal';

const HELP = `
It names each request, person or file that was altered, and then exits with 1.
It also prints the head of the audit log. Keep that on another machine: only
against it can a log be seen to have been cut short or rewritten.

Examples:
  countersign verify
  countersign verify --head "$(cat last-head.txt)"`;

export const verify = new Command('verify')
  .description('check the timelines, the audit log and the files, also while the server runs')
  .option('--head <head>', 'a head printed earlier, which the audit log must still hold')
  .addHelpText('after', HELP)
  .action(async (options: { head?: string }) => {
    if (options.head !== undefined && !HEAD.test(options.head))
      throw new OperatorError('--head must be as “countersign verify” printed it: a number, a colon and a seal.');
    const settings = readSettings(process.env);
    let problems = 0;
    function report(place: string, fault: string) {
      problems++;
      say(`${place}: ${fault}.`);
    }

    const { head, requests, files } = await withStoredData(settings, async (data) => {
      const { db, fileStore, secretKey } = data;
      requireCurrent(data);
      if ((await countRows(db, 'users')) === 0)
        throw new OperatorError('This installation is empty, so there is nothing to verify.');
      await requireFittingKey(db, settings, secretKey);
      const context = { db, fileStore, secretKey: secretKey ?? '', report, progress: showProgress };
      return usingDatabase(settings, () => verifyEverything(context, options.head));
    });

    const verdict = problems > 0 ? countOf(problems, 'problem') : 'no problems';
    say(`Checked the audit log, ${countOf(requests, 'request')} and ${countOf(files, 'file')}: ${verdict}.`);
    if (head) say(`Head of the audit log, to keep elsewhere: ${head}`);
    if (problems > 0) process.exitCode = 1;
  });
