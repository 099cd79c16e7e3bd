import { Command } from 'commander';
import { pino } from 'pino';
import { companyName } from '../company/snapshot';
import { administer } from '../features/administration/administer';
import { switchCodesOn } from '../features/sign-in/code-switch';
import { readSettings } from '../platform/installation/settings';
import { OperatorError } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';

export const enableCodes = new Command('enable-codes')
  .description('let people sign in with codes again, for when company sign-in is out of order')
  .action(async () => {
    const services = await openInstallation(readSettings(process.env), pino({ level: 'warn' }));
    try {
      if (!(await companyName(services.db)))
        throw new OperatorError('There is no company here. Run this with the server’s DATA_DIR and DATABASE_URL.');
      const wereOff = await administer(services, null, switchCodesOn);
      console.log(wereOff ? 'Sign-in codes are on again. No restart is needed.' : 'Sign-in codes are already on.');
    } finally {
      await services.db.close();
    }
  });
