import { SetupInput } from '@countersign/core';
import { fromFieldError, LANGUAGES } from '@countersign/messages';
import { Command } from 'commander';
import { createCompany } from '../features/setup/create-company';
import { t } from '../platform/english';
import { readSettings } from '../platform/installation/settings';
import { commandLog } from '../platform/installation/stored-data';
import { OperatorError } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';

export const setupCommand = () =>
  new Command('setup')
    .description(t('setupCommand.description'))
    .requiredOption('--company <name>', t('setupCommand.option.company'))
    .requiredOption('--currency <code>', t('setupCommand.option.currency'))
    .requiredOption('--time-zone <zone>', t('setupCommand.option.timeZone'))
    .requiredOption('--admin-name <name>', t('setupCommand.option.adminName'))
    .requiredOption('--admin-email <address>', t('setupCommand.option.adminEmail'))
    .option('--language <code>', t('setupCommand.option.language', { codes: LANGUAGES }))
    .addHelpText('after', t('setupCommand.help', { example: t('setupCommand.example') }))
    .action(async (options: unknown, command: Command) => {
      const { data: input, error } = SetupInput.safeParse(options);
      if (error) {
        const flagOf = (name: unknown) => command.options.find((option) => option.attributeName() === name)?.long ?? '';
        throw new OperatorError(
          error.issues
            .map(({ path, message }) =>
              t('setupCommand.badOption', { option: flagOf(path[0]), problem: t(fromFieldError(message)) }),
            )
            .join('\n'),
        );
      }

      const services = await openInstallation(readSettings(process.env), commandLog());
      const administrator = await createCompany(services, input).finally(() => services.db.close());
      if (!administrator) throw new OperatorError(t('setupCommand.alreadySetUp'));
      console.log(
        t('setupCommand.done', { company: input.company, email: administrator.email, publicUrl: services.publicUrl }),
      );
    });
