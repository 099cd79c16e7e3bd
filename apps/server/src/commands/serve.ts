import { Command } from 'commander';
import { issueSetupLink } from '../features/setup/first-run';
import { readSettings } from '../platform/installation/settings';
import { serverLog } from '../platform/log';
import { threadedMailer } from '../platform/mail/threaded';
import { usingSetting } from '../platform/operator-error';
import { inOtherThreads } from '../platform/workers/threaded';
import { buildApp } from '../wiring/app';
import { openInstallation } from '../wiring/installation';
import { SETUP_EXAMPLE } from './setup';

const LAST_LINES_MS = 1000;

/** Only a checkout has it under npx. Anywhere else, npx would fetch and run whatever a registry has of that name. */
const LAUNCHER = process.env.npm_command ? 'npx ' : '';

const setupAdvice = (link: string) => `
This installation is empty. To create the company and its first administrator, open this link within an hour:

  ${link}

Or run:

  ${LAUNCHER}${SETUP_EXAMPLE}
`;

export const serve = new Command('serve')
  .description('migrate the database, then serve the API, the app and the console')
  .action(async () => {
    const settings = readSettings(process.env);
    const log = serverLog();
    const mailer =
      settings.smtp && threadedMailer(settings.smtp, (reason) => log.warn({ reason }, 'A mail could not be sent'));
    const services = { ...(await openInstallation(settings, log)), mailer, workers: inOtherThreads(settings) };
    const setupLink = await issueSetupLink(services);

    const app = buildApp(services);
    await app.ready();
    await usingSetting('HOST or PORT', () => app.listen({ host: settings.host, port: settings.port }));
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.once(signal, () => {
        log.info({ signal }, 'Stopping once calls and mail are finished');
        // A log that nobody reads would otherwise keep the process alive.
        void app.close().then(() => setTimeout(() => process.exit(), LAST_LINES_MS).unref());
      });

    console.log(`Countersign is at ${settings.publicUrl}/app/\nIts console is at ${settings.publicUrl}/console/`);
    if (setupLink) console.log(setupAdvice(setupLink));
    if (!mailer)
      console.log('Nobody can sign in until SMTP_URL and MAIL_FROM are set, because sign-in codes go by mail.');
  });
