import { once } from 'node:events';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { MAIL_THREAD } from '../../paths';
import type { Mailer, MailFailureReport, MailOutcome, SmtpSettings } from './mailer';
import type { FromMailThread, ToMailThread } from './thread';

/** On the main thread, mail would take time from calls and starve when they are many. */
export function threadedMailer(settings: SmtpSettings, report: MailFailureReport): Mailer {
  let thread: Worker | undefined;
  let hear: ((outcome: MailOutcome) => void) | undefined;

  const start = () =>
    new Worker(MAIL_THREAD, { workerData: settings, resourceLimits: { maxYoungGenerationSizeMb: 3 } })
      .on('message', (message: FromMailThread) =>
        'failure' in message ? report(message.failure) : hear?.(message.outcome),
      )
      .on('error', (failure) => report(failure.message))
      .on('exit', () => (thread = undefined));

  const post = (message: ToMailThread, ports: MessagePort[] = []) => (thread ??= start()).postMessage(message, ports);

  return {
    send: (letter) => post({ letter }),
    sendNow: (letter) =>
      new Promise((resolve) => {
        const { port1: answers, port2: answerTo } = new MessageChannel();
        answers.once('close', () => resolve('Sending was interrupted'));
        answers.once('message', (outcome: MailOutcome) => {
          resolve(outcome);
          answers.close();
        });
        post({ letter, answerTo }, [answerTo]);
      }),
    watch: (listener) => (hear = listener),
    async close() {
      thread?.postMessage('close');
      if (thread) await once(thread, 'exit');
    },
  };
}
