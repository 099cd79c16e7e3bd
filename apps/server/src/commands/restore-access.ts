import { holds, UserInput, type User } from '@countersign/core';
import { fromFieldError } from '@countersign/messages';
import { Command } from 'commander';
import { findUser, toPerson } from '../company/people';
import { companyName } from '../company/snapshot';
import { administer, type Administration } from '../features/administration/administer';
import { changeUser, createUser } from '../features/people/save';
import { t } from '../platform/english';
import { readSettings } from '../platform/installation/settings';
import { commandLog, requireCurrent, withStoredData } from '../platform/installation/stored-data';
import { threadedMailer } from '../platform/mail/threaded-mailer';
import { OperatorError } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';
import { say } from './terminal';

const Input = UserInput.pick({ email: true, name: true }).partial({ name: true });

/** Undefined if there was nothing to change. */
async function makeAdministrator(
  administration: Administration,
  { email, name }: { email: string; name?: string },
): Promise<User | undefined> {
  const row = await findUser(administration.services.db, 'email', email);
  if (!row) {
    if (!name) throw new OperatorError(t('restoreAccessCommand.unknownAddress', { email }));
    return createUser(administration, { email, name, roles: ['requester', 'admin'] });
  }
  const person = toPerson(row);
  if (holds(person, 'admin')) return undefined;
  return changeUser(administration, person.id, {
    active: true,
    roles: [...new Set([...person.roles, 'admin' as const])],
  });
}

export const restoreAccessCommand = () =>
  new Command('restore-access')
    .description(t('restoreAccessCommand.description'))
    .argument('<email>', t('restoreAccessCommand.emailArgument'))
    .option('--name <name>', t('restoreAccessCommand.nameOption'))
    .addHelpText('after', t('restoreAccessCommand.help'))
    .action(async (email: string, options: { name?: string }) => {
      const { data: input, error } = Input.safeParse({ email, ...options });
      if (error)
        throw new OperatorError(
          error.issues
            .map(({ message }) => t('restoreAccessCommand.badInput', { problem: t(fromFieldError(message)) }))
            .join('\n'),
        );
      const settings = readSettings(process.env);
      await withStoredData(settings, async (data) => {
        requireCurrent(data);
        if (!(await companyName(data.db)))
          throw new OperatorError(t('restoreAccessCommand.empty', { command: t('setupCommand.example') }));
      });

      const mailer =
        settings.smtp &&
        threadedMailer(settings.smtp, (reason) => console.error(t('restoreAccessCommand.mailFailed', { reason })));
      const services = { ...(await openInstallation(settings, commandLog())), mailer };
      try {
        const changed = await administer(services, null, (administration) => makeAdministrator(administration, input));
        say(
          t(changed ? 'restoreAccessCommand.done' : 'restoreAccessCommand.unchanged', {
            email: input.email,
            publicUrl: settings.publicUrl,
          }),
        );
      } finally {
        await mailer?.close();
        await services.db.close();
      }
    });
