import { field, holds } from '@countersign/core';
import { Command } from 'commander';
import { toPerson } from '../company/people';
import { checkAddress } from '../operations/doctor/address';
import { fix, type Finding } from '../operations/doctor/finding';
import { checkMail } from '../operations/doctor/mail';
import { checkProvider } from '../operations/doctor/provider';
import { checkDatabase, checkFileStore } from '../operations/doctor/storage';
import type { Database } from '../platform/database/database';
import { readSettings } from '../platform/installation/settings';
import { withStoredData } from '../platform/installation/stored-data';
import { OperatorError, reasonOf } from '../platform/operator-error';
import { countOf, say, showProgress } from './terminal';

const HELP = `
Run it with the server's own account and settings. It changes nothing, and sends
one test mail. The exit code is 1 when there is something to fix.

Examples:
  countersign doctor
  countersign doctor --mail-to you@example.com`;

async function anAdministratorsAddress(db: Database): Promise<string | undefined> {
  const roleHolders = await db.query.selectFrom('users').selectAll().where('officer', '=', 1).orderBy('id').execute();
  return roleHolders.map(toPerson).find((person) => holds(person, 'admin'))?.email;
}

export const doctor = new Command('doctor')
  .description('try the database, the file store, the mail server and the other settings, and say what to fix')
  .option('--mail-to <address>', 'where the test mail goes (default: the first administrator, or else MAIL_FROM)')
  .addHelpText('after', HELP)
  .action(async ({ mailTo }: { mailTo?: string }) => {
    if (!field.email.optional().safeParse(mailTo).success)
      throw new OperatorError('--mail-to must be an e-mail address.');
    const settings = readSettings(process.env);
    let toFix = 0;

    function tell(subject: string, { level, sentence }: Finding) {
      if (level === 'fix') toFix++;
      say(`${(level === 'fix' ? 'FIX' : level).padEnd(6)}${subject.padEnd(10)}${sentence}`);
    }
    const failed = (subject: string) => (failure: unknown) => tell(subject, fix(reasonOf(failure)));
    async function examine(subject: string, findings: AsyncIterable<Finding> | Iterable<Finding>) {
      showProgress(subject);
      for await (const finding of findings) tell(subject, finding);
    }

    await withStoredData(settings, async (data) => {
      await examine('Database', checkDatabase(settings, data));
      mailTo ??= await anAdministratorsAddress(data.db);
    }).catch(failed('Database'));
    await examine('Files', checkFileStore(settings)).catch(failed('Files'));
    await examine('Mail', checkMail(settings, mailTo)).catch(failed('Mail'));
    if (settings.oidc) await examine('Sign-in', checkProvider(settings.oidc));
    await examine('Web', checkAddress(settings));

    say(toFix > 0 ? `${countOf(toFix, 'thing')} to fix.` : 'Nothing to fix.');
    if (toFix > 0) process.exitCode = 1;
  });
