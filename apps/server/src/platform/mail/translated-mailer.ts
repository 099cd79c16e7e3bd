import type { Message } from '@countersign/messages';
import { t } from '../english';
import { shortLine, withShortLines } from '../stored-messages';
import type { Mailer, MailFailureReport, SmtpSettings } from './mail-types';

type OpenQueue = (settings: SmtpSettings, report: MailFailureReport<Message>) => Mailer<Message>;

export const failureText = (reason: Message) => shortLine(t(reason));

function inWords(reason: Message) {
  const isOurs = reason.code !== 'general.verbatim';
  return { reason: failureText(reason), ...(isOurs && { wording: withShortLines(reason) }) };
}

/** Opens a mail queue, and puts the reasons for its failures into English. */
export function translatedMailer(openQueue: OpenQueue, settings: SmtpSettings, report: MailFailureReport): Mailer {
  const queue = openQueue(settings, (reason) => report(failureText(reason)));
  return {
    send: (mail) => queue.send(mail),
    async deliver(mail, options) {
      const outcome = await queue.deliver(mail, options);
      return outcome.state === 'sent' ? outcome : { ...outcome, ...inWords(outcome.reason) };
    },
    watch: (watcher) => queue.watch?.((problem) => watcher(problem && failureText(problem), problem ?? undefined)),
    close: (options) => queue.close(options),
  };
}
