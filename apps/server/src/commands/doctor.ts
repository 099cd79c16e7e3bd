import { field, holds } from '@countersign/core';
import { verbatim } from '@countersign/messages';
import { Command } from 'commander';
import { toPerson } from '../company/people';
import { checkAddress } from '../operations/doctor/address';
import { fix, type Finding } from '../operations/doctor/finding';
import { checkMail } from '../operations/doctor/mail';
import { checkProvider } from '../operations/doctor/provider';
import { checkDatabase, checkFileStore } from '../operations/doctor/storage';
import type { Database } from '../platform/database/database';
import { t } from '../platform/english';
import { reasonOf } from '../platform/failure-reason';
import { readSettings } from '../platform/installation/settings';
import { withStoredData } from '../platform/installation/stored-data';
import { OperatorError } from '../platform/operator-error';
import { say, showProgress } from './terminal';

type Subject = 'database' | 'files' | 'mail' | 'signIn' | 'web';

async function firstAdministratorEmail(db: Database): Promise<string | undefined> {
  const roleHolders = await db.query.selectFrom('users').selectAll().where('officer', '=', 1).orderBy('id').execute();
  return roleHolders.map(toPerson).find((person) => holds(person, 'admin'))?.email;
}

export const doctorCommand = () =>
  new Command('doctor')
    .description(t('doctor.description'))
    .option('--mail-to <address>', t('doctor.mailToOption'))
    .addHelpText('after', t('doctor.help'))
    .action(async ({ mailTo }: { mailTo?: string }) => {
      if (!field.email.optional().safeParse(mailTo).success) throw new OperatorError(t('doctor.badMailTo'));
      const settings = readSettings(process.env);
      let toFix = 0;

      function printFinding(subject: Subject, { level, message }: Finding) {
        if (level === 'fix') toFix++;
        say(`${t(`doctor.level.${level}`).padEnd(5)} ${t(`doctor.subject.${subject}`).padEnd(9)} ${t(message)}`);
      }
      const failed = (subject: Subject) => (failure: unknown) =>
        printFinding(subject, fix(verbatim(reasonOf(failure))));
      async function examine(subject: Subject, findings: AsyncIterable<Finding> | Iterable<Finding>) {
        showProgress(t(`doctor.subject.${subject}`));
        for await (const finding of findings) printFinding(subject, finding);
      }

      await withStoredData(settings, async (data) => {
        await examine('database', checkDatabase(settings, data));
        mailTo ??= await firstAdministratorEmail(data.db);
      }).catch(failed('database'));
      await examine('files', checkFileStore(settings)).catch(failed('files'));
      await examine('mail', checkMail(settings, mailTo)).catch(failed('mail'));
      if (settings.oidc) await examine('signIn', checkProvider(settings.oidc));
      await examine('web', checkAddress(settings));

      say(toFix > 0 ? t('doctor.toFix', { count: toFix }) : t('doctor.nothingToFix'));
      if (toFix > 0) process.exitCode = 1;
    });
