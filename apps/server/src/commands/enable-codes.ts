import { Command } from 'commander';
import { pino } from 'pino';
import { companyName } from '../company/snapshot';
import { administer } from '../features/administration/administer';
import { switchCodesOn } from '../features/sign-in/code-switch';
import { t } from '../platform/english';
import { readSettings } from '../platform/installation/settings';
import { OperatorError } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';

export const enableCodesCommand = () =>
  new Command('enable-codes').description(t('enableCodesCommand.description')).action(async () => {
    const services = await openInstallation(readSettings(process.env), pino({ level: 'warn' }));
    try {
      if (!(await companyName(services.db))) throw new OperatorError(t('enableCodesCommand.noCompany'));
      const wereOff = await administer(services, null, switchCodesOn);
      console.log(wereOff ? t('enableCodesCommand.done') : t('enableCodesCommand.alreadyOn'));
    } finally {
      await services.db.close();
    }
  });
