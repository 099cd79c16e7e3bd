import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { domainToASCII } from 'node:url';
import type { Message } from '@countersign/messages';
import MailComposer from 'nodemailer/lib/mail-composer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { isLoopback } from '../loopback';
import { LOGO_IMAGE } from '../paths';
import { accessTokens } from './access-tokens';
import { LOGO_CID, mailHtml, mailText } from './layout';
import type { Mail, Mailer, MailFailureReport, SmtpSettings } from './mail-types';
import { Pace } from './pace';
import { mailQueue } from './retry-queue';
import type { MailServer } from './smtp-connection';

/** The greeting and socket timeouts are longer than the queue's own, so that the queue decides when to give up. */
const TIMEOUTS = { dnsTimeout: 3000, connectionTimeout: 60_000, greetingTimeout: 120_000, socketTimeout: 660_000 };

/** Clear text is allowed only on this machine, or when the URL ends in `?requireTLS=false`. */
function requiresTls(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const stated = searchParams.get('requireTLS');
  return stated === null ? !isLoopback(hostname) : stated !== 'false';
}

export const senderAddress = ({ from }: SmtpSettings) => /<(.+)>/.exec(from)?.[1] ?? from;

/** Relays such as Google's turn away a client that greets with `localhost` or `[127.0.0.1]`. */
function ehloName(settings: SmtpSettings): string {
  const { publicHost = '' } = settings;
  if (publicHost.includes('.') && !isIP(publicHost)) return publicHost;
  return domainToASCII(senderAddress(settings).replace(/.*@/, ''));
}

function serverOf(settings: SmtpSettings): MailServer {
  const { auth, authMethod, ...stated } = parseConnectionUrl(settings.url);
  // A connection that lingered after closing would count against the mail server's limit.
  const defaults = { ...TIMEOUTS, socketCloseTimeout: 0, name: ehloName(settings) };
  return {
    options: { ...defaults, ...stated, requireTLS: requiresTls(settings.url) },
    login: auth && { ...auth, method: typeof authMethod === 'string' ? authMethod : undefined },
    tokens: settings.oauth && accessTokens(settings.oauth),
  };
}

/** Runs in the mail thread, which has no translator, so it gives its reasons as messages. */
export function smtpQueue(settings: SmtpSettings, report: MailFailureReport<Message>): Mailer<Message> {
  const { from, mailsPerMinute } = settings;
  const logo = { cid: LOGO_CID, filename: 'countersign.png', content: readFileSync(LOGO_IMAGE) };

  const compose = (mail: Mail) =>
    new MailComposer({
      from: from.includes('<') ? from : { name: 'Countersign', address: from },
      to: { name: mail.to.name, address: mail.to.email },
      subject: mail.subject,
      text: mailText(mail),
      html: mailHtml(mail),
      replyTo: mail.replyTo && { name: mail.replyTo.name, address: mail.replyTo.email },
      attachments: mail.attachment
        ? [logo, { ...mail.attachment, content: Buffer.from(mail.attachment.content) }]
        : [logo],
      headers: { 'Auto-Submitted': 'auto-generated' },
    }).compile();

  return mailQueue({ server: serverOf(settings), pace: new Pace(mailsPerMinute), compose, report });
}
