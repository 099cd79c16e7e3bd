import type { MailFailureReport, SmtpSettings } from './mailer';
import { smtpQueue } from './smtp-queue';
import { translatedMailer } from './translated-mailer';

/** Sends from this thread. */
export const smtpMailer = (settings: SmtpSettings, report: MailFailureReport) =>
  translatedMailer(smtpQueue, settings, report);
