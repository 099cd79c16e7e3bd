import { Command } from 'commander';
import { issueSetupLink } from '../features/setup/first-run';
import { t } from '../platform/english';
import { readSettings } from '../platform/installation/settings';
import { serverLog } from '../platform/log';
import { threadedMailer } from '../platform/mail/threaded-mailer';
import { usingSetting } from '../platform/operator-error';
import { inOtherThreads } from '../platform/workers/threaded';
import { buildApp } from '../wiring/app';
import { openInstallation } from '../wiring/installation';

const LAST_LINES_MS = 1000;

/** Suggests npx only in a checkout. Anywhere else, npx would fetch and run a registry's package of that name. */
const LAUNCHER = process.env.npm_command ? 'npx ' : '';

export const serveCommand = () =>
  new Command('serve').description(t('serveCommand.description')).action(async () => {
    const settings = readSettings(process.env);
    const log = serverLog();
    const mailer =
      settings.smtp && threadedMailer(settings.smtp, (reason) => log.warn({ reason }, 'A mail could not be sent'));
    const services = { ...(await openInstallation(settings, log)), mailer, workers: inOtherThreads(settings) };
    const setupLink = await issueSetupLink(services);

    const app = buildApp(services);
    await app.ready();
    await usingSetting(t('serveCommand.hostOrPort'), () => app.listen({ host: settings.host, port: settings.port }));
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.once(signal, () => {
        log.info({ signal }, 'Stopping once calls and mail are finished');
        // A log that nobody reads would otherwise keep the process alive.
        void app.close().then(() => setTimeout(() => process.exit(), LAST_LINES_MS).unref());
      });

    console.log(t('serveCommand.started', { publicUrl: settings.publicUrl }));
    if (setupLink)
      console.log(t('serveCommand.empty', { link: setupLink, command: LAUNCHER + t('setupCommand.example') }));
    if (!mailer) console.log(t('serveCommand.noMailServer'));
  });
