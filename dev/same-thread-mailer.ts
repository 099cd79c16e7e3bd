import type { MailFailureReport, SmtpSettings } from '../apps/server/src/platform/mail/mail-types';
import { smtpQueue } from '../apps/server/src/platform/mail/smtp-queue';
import { translatedMailer } from '../apps/server/src/platform/mail/translated-mailer';

/** A mailer that sends from the calling thread, for tests and development. The server uses `threadedMailer`. */
export const smtpMailer = (settings: SmtpSettings, report: MailFailureReport) =>
  translatedMailer(smtpQueue, settings, report);
