import type { Settings } from '../../platform/installation/settings';
import { senderAddress, smtpMailer } from '../../platform/mail/smtp';
import { fix, ok } from './finding';

const PATIENCE_MS = 60_000;
const USE_OAUTH = 'Sign in with OAuth instead: set SMTP_TOKEN_URL, SMTP_CLIENT_ID and SMTP_CLIENT_SECRET';

type Advice = [symptom: RegExp, advice: string];

const SMTP_AUTH_IS_OFF: Advice = [
  /SmtpClientAuthentication is disabled/i,
  'In the Microsoft 365 admin centre, turn on Authenticated SMTP for this mailbox',
];

const OAUTH_ADVICE: Advice[] = [
  [/AADSTS7000222/, 'The client secret has expired. Make a new one, and put its value in SMTP_CLIENT_SECRET'],
  [
    /OAuth token.*(invalid|unauthorized)_client/,
    'Check SMTP_CLIENT_ID, and that SMTP_CLIENT_SECRET is the secret’s value and not its ID',
  ],
  [/OAuth token.*invalid_(scope|resource)/, 'Check SMTP_SCOPE'],
  [/OAuth token/, 'Check SMTP_TOKEN_URL, and that this machine can reach it'],
  SMTP_AUTH_IS_OFF,
  [
    /Invalid login/,
    'The token was refused. In Microsoft 365, the application needs the permission SMTP.SendAsApp, a service principal in Exchange, and access to the mailbox in SMTP_URL',
  ],
];

/** The first that fits is given. */
const ADVICE: Advice[] = [
  SMTP_AUTH_IS_OFF,
  [
    /\b5\.7\.30\b|basic authentication is disabled/i,
    `Microsoft 365 has turned off signing in with a password. ${USE_OAUTH}`,
  ],
  [
    /\b5\.7\.139\b(?!.*credentials were incorrect)/,
    `A security policy in Microsoft 365 does not let this account sign in with a password. ${USE_OAUTH}`,
  ],
  [/Application-specific password/i, 'Google needs an app password in SMTP_URL, not the account’s own'],
  [
    /\b5\.7\.60\b|send ?as ?denied/i,
    'Set MAIL_FROM to the mailbox that signs in, or let that mailbox send as MAIL_FROM',
  ],
  [/SubmissionQuotaExceeded|\b5\.4\.5\b/, 'The mailbox has sent all that it may in one day. Wait, or use another'],
  [/: 432 4\.3\.2/, 'The mailbox has too many connections open. Try again, and let no other program use it'],
  [
    /\b(EHLO|HELO)\b/i,
    'It may have refused the name that we greet it with. Set PUBLIC_URL, or end SMTP_URL in ?name= and this server’s full host name',
  ],
  [/no answer/, 'Check the port in SMTP_URL, and any firewall on the way. Port 465 needs smtps://'],
  [/ENOTFOUND|EAI_AGAIN/, 'Check the host name in SMTP_URL'],
  [/certificate/i, 'Use the name on its certificate, or name your own authority in NODE_EXTRA_CA_CERTS'],
  [/STARTTLS/, 'Turn TLS on at the mail server, or end SMTP_URL in ?requireTLS=false to send in clear text'],
  [/wrong version number/, 'Port 465 needs smtps://, and ports 587 and 25 need smtp://'],
  [/ECONNREFUSED|UNREACH|timeout/i, 'Check the host and port in SMTP_URL, and any firewall on the way'],
  [/login|auth/i, 'Check the user name and password in SMTP_URL'],
  [/recipient/i, 'Let this server relay mail, or try another address with --mail-to'],
];

export async function* checkMail({ smtp }: Settings, recipient: string | undefined) {
  if (!smtp) {
    yield fix('No sign-in code or notification can be mailed. Set SMTP_URL and MAIL_FROM.');
    return;
  }
  const email = recipient ?? senderAddress(smtp);
  const mailer = smtpMailer(smtp, () => undefined);
  const mail = {
    to: { name: '', email },
    subject: 'Mail from Countersign works',
    sender: 'Countersign',
    heading: 'Mail works',
    paragraphs: ['The mail server took this message, and it has reached you.'],
    footnote: 'Someone ran “countersign doctor” on the server.',
  };
  const outcome = await mailer.deliver(mail, { once: true, withinMs: PATIENCE_MS });
  await mailer.close();

  const { host } = new URL(smtp.url);
  if (outcome.state === 'sent') yield ok(`${host} took a test mail to ${email}.`);
  else if (outcome.state === 'unconfirmed')
    yield fix(
      `${host} did not confirm the test mail (${outcome.reason}). See whether it reached ${email}, and check the mail server’s log.`,
    );
  else {
    const known = [...(smtp.oauth ? OAUTH_ADVICE : []), ...ADVICE].find(([symptom]) => symptom.test(outcome.reason));
    yield fix(`${host} took no mail (${outcome.reason}). ${known?.[1] ?? 'Check SMTP_URL and MAIL_FROM'}.`);
  }
}
