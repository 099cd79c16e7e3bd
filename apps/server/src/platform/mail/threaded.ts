import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MAIL_THREAD } from '../../paths';
import type { Mailer, MailFailureReport, SmtpSettings } from './mailer';

/** On the main thread, mail would take time from calls and starve when they are many. */
export function threadedMailer(settings: SmtpSettings, report: MailFailureReport): Mailer {
  let thread: Worker | undefined;

  const start = () =>
    new Worker(MAIL_THREAD, { workerData: settings, resourceLimits: { maxYoungGenerationSizeMb: 3 } })
      .on('message', report)
      .on('error', (failure) => report(failure.message))
      .on('exit', () => (thread = undefined));

  return {
    send: (letter) => (thread ??= start()).postMessage(letter),
    async close() {
      thread?.postMessage('close');
      if (thread) await once(thread, 'exit');
    },
  };
}
