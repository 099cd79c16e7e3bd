import { SetupInput } from '@countersign/core';
import { fromFieldError } from '@countersign/messages';
import { Command } from 'commander';
import { createCompany } from '../features/setup/create-company';
import { readSettings } from '../platform/installation/settings';
import { commandLog } from '../platform/installation/stored-data';
import { t } from '../platform/messages';
import { OperatorError } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';

export const SETUP_EXAMPLE =
  'countersign setup --company "Your company" --currency EUR --time-zone Europe/Berlin --admin-name "Your name" --admin-email you@example.com';

export const setup = new Command('setup')
  .description('create the company and its first administrator, once')
  .requiredOption('--company <name>', 'the company’s name')
  .requiredOption('--currency <code>', 'its currency, such as EUR; this cannot be changed later')
  .requiredOption('--time-zone <zone>', 'the time zone in which its days begin, such as Europe/Berlin')
  .requiredOption('--admin-name <name>', 'the first administrator’s name')
  .requiredOption('--admin-email <address>', 'the address to which their sign-in codes go')
  .addHelpText('after', `\nExample:\n  ${SETUP_EXAMPLE}`)
  .action(async (options: unknown, command: Command) => {
    const { data: input, error } = SetupInput.safeParse(options);
    if (error) {
      const flagOf = (name: unknown) => command.options.find((option) => option.attributeName() === name)?.long ?? '';
      throw new OperatorError(
        error.issues.map(({ path, message }) => `${flagOf(path[0])}: ${t(fromFieldError(message))}.`).join('\n'),
      );
    }

    const services = await openInstallation(readSettings(process.env), commandLog());
    const administrator = await createCompany(services, input).finally(() => services.db.close());
    if (!administrator) throw new OperatorError('This installation is already set up.');
    console.log(`${input.company} is set up. ${administrator.email} can sign in at ${services.publicUrl}/app/`);
  });
