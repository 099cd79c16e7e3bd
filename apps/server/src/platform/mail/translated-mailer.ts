import type { Message } from '@countersign/messages';
import { t } from '../messages';
import type { Mailer, MailFailureReport, SmtpSettings } from './mail-types';
import type { SmtpQueueSettings } from './smtp-queue';

type OpenQueue = (settings: SmtpQueueSettings, report: MailFailureReport<Message>) => Mailer<Message>;

/** One line of limited length, since it may quote whatever the mail server answered. */
export const failureText = (reason: Message) =>
  t(reason)
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, 500);

/** Opens a mail queue, and puts the reasons for its failures into words. */
export function translatedMailer(openQueue: OpenQueue, settings: SmtpSettings, report: MailFailureReport): Mailer {
  const queue = openQueue({ ...settings, language: t('general.language') }, (reason) => report(failureText(reason)));
  return {
    send: (mail) => queue.send(mail),
    async deliver(mail, options) {
      const outcome = await queue.deliver(mail, options);
      return outcome.state === 'sent' ? outcome : { ...outcome, reason: failureText(outcome.reason) };
    },
    watch: (watcher) => queue.watch?.((problem) => watcher(problem && failureText(problem))),
    close: (options) => queue.close(options),
  };
}
