import type { Message } from '@countersign/messages';
import { t } from '../../platform/english';
import type { Settings } from '../../platform/installation/settings';
import type { SmtpSettings } from '../../platform/mail/mail-types';
import { senderAddress, smtpQueue } from '../../platform/mail/smtp-queue';
import { failureText } from '../../platform/mail/translated-mailer';
import { msg } from '../../platform/messages';
import { fix, ok } from './finding';

const TIMEOUT_MS = 60_000;

/** The symptom is matched against what the mail server or the token service answered. */
type Advice = [symptom: RegExp, advice: Message];

const SMTP_AUTH_IS_OFF: Advice = [/SmtpClientAuthentication is disabled/i, msg('doctor.advice.smtpAuthOff')];

const TOKEN_ADVICE: Advice[] = [
  [/AADSTS7000222/, msg('doctor.advice.secretExpired')],
  [/(invalid|unauthorized)_client/, msg('doctor.advice.client')],
  [/invalid_(scope|resource)/, msg('doctor.advice.scope')],
];

const OAUTH_ADVICE: Advice[] = [SMTP_AUTH_IS_OFF, [/Invalid login/, msg('doctor.advice.tokenRefused')]];

/** The first that fits is given. */
const ADVICE: Advice[] = [
  SMTP_AUTH_IS_OFF,
  [/\b5\.7\.30\b|basic authentication is disabled/i, msg('doctor.advice.passwordsOff')],
  [/\b5\.7\.139\b(?!.*credentials were incorrect)/, msg('doctor.advice.securityPolicy')],
  [/Application-specific password/i, msg('doctor.advice.appPassword')],
  [/\b5\.7\.60\b|send ?as ?denied/i, msg('doctor.advice.sendAs')],
  [/SubmissionQuotaExceeded|\b5\.4\.5\b/, msg('doctor.advice.dailyQuota')],
  [/: 432 4\.3\.2/, msg('doctor.advice.connections')],
  [/\b(EHLO|HELO)\b/i, msg('doctor.advice.greeting')],
  [/ENOTFOUND|EAI_AGAIN/, msg('doctor.advice.hostName')],
  [/certificate/i, msg('doctor.advice.certificate')],
  [/STARTTLS/, msg('doctor.advice.noTls')],
  [/wrong version number/, msg('doctor.advice.scheme')],
  [/ECONNREFUSED|UNREACH|timeout/i, msg('doctor.advice.unreachable')],
  [/login|auth/i, msg('doctor.advice.login')],
  [/recipient/i, msg('doctor.advice.relay')],
];

function adviceFor(reason: Message, { oauth }: SmtpSettings): Message {
  const firstMatch = (advice: Advice[]) => advice.find(([symptom]) => symptom.test(failureText(reason)))?.[1];
  if (reason.code === 'mailFailure.silent') return msg('doctor.advice.port');
  if (reason.code === 'mailFailure.noToken') return firstMatch(TOKEN_ADVICE) ?? msg('doctor.advice.tokenUrl');
  return firstMatch(oauth ? [...OAUTH_ADVICE, ...ADVICE] : ADVICE) ?? msg('doctor.advice.general');
}

export async function* checkMail({ smtp }: Settings, recipient: string | undefined) {
  if (!smtp) {
    yield fix(msg('doctor.mail.notSetUp'));
    return;
  }
  const email = recipient ?? senderAddress(smtp);
  const mailer = smtpQueue(smtp, () => undefined);
  const mail = {
    to: { name: '', email },
    locale: t.locale,
    subject: t('testMail.subject'),
    sender: 'Countersign',
    heading: t('testMail.heading'),
    paragraphs: [t('testMail.fromDoctor.text')],
    footnote: t('testMail.fromDoctor.footnote'),
  };
  const outcome = await mailer.deliver(mail, { once: true, withinMs: TIMEOUT_MS });
  await mailer.close();

  const { host } = new URL(smtp.url);
  if (outcome.state === 'sent') yield ok(msg('doctor.mail.ok', { host, email }));
  else if (outcome.state === 'unconfirmed')
    yield fix(msg('doctor.mail.unconfirmed', { host, reason: failureText(outcome.reason), email }));
  else
    yield fix(
      msg('doctor.mail.failed', { host, reason: failureText(outcome.reason), advice: adviceFor(outcome.reason, smtp) }),
    );
}
