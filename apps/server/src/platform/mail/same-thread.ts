import type { MailFailureReport, SmtpSettings } from './mailer';
import { smtpQueue } from './smtp-queue';
import { translatedMailer } from './translated-mailer';

/** A mailer that sends from the calling thread, for tests and development. The server uses `threadedMailer`. */
export const smtpMailer = (settings: SmtpSettings, report: MailFailureReport) =>
  translatedMailer(smtpQueue, settings, report);
