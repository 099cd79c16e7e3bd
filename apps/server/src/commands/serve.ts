import { Command } from 'commander';
import { pino } from 'pino';
import { buildApp } from '../app';
import { companyName } from '../company/standing';
import { inOtherThreads } from '../heavy-work/threaded';
import { openInstallation } from '../installation';
import { threadedMailer } from '../platform/mail/threaded';
import { usingSetting } from '../platform/operator-error';
import { readSettings } from '../settings';
import { SETUP_EXAMPLE } from './setup';

export const serve = new Command('serve')
  .description('migrate the database, then serve the API and the app')
  .action(async () => {
    const settings = readSettings(process.env);
    const log = pino();
    const mailer =
      settings.smtp && threadedMailer(settings.smtp, (reason) => log.warn({ reason }, 'A mail could not be sent'));
    const services = { ...(await openInstallation(settings, log)), mailer, heavyWork: inOtherThreads(settings) };
    const company = await companyName(services.db);

    const app = buildApp(services);
    await app.ready();
    await usingSetting('HOST or PORT', () => app.listen({ host: settings.host, port: settings.port }));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());

    console.log(`Countersign is at ${settings.publicUrl}/app/`);
    if (!company)
      console.log(
        `\nThis installation is empty. Create the company and its first administrator with:\n\n  npx ${SETUP_EXAMPLE}\n`,
      );
    if (!mailer)
      console.log('Nobody can sign in until SMTP_URL and MAIL_FROM are set, because sign-in codes go by mail.');
  });
