import { Command } from 'commander';
import { pino } from 'pino';
import { administer } from '../company/administration';
import { companyName } from '../company/standing';
import { openInstallation } from '../installation';
import { OperatorError } from '../platform/operator-error';
import { readSettings } from '../settings';
import { switchCodesOn } from '../sign-in/code-switch';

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
