import { smtpMailer } from '../platform/mail/smtp';
import type { Settings } from '../settings';
import { fix, ok } from './finding';

const ADVICE: [RegExp, string][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'Check the host name in SMTP_URL'],
  [/certificate/i, 'Use the name on its certificate, or name your own authority in NODE_EXTRA_CA_CERTS'],
  [/STARTTLS/, 'Turn TLS on at the mail server, or end SMTP_URL in ?requireTLS=false to send in clear text'],
  [/wrong version number|Greeting/, 'Port 465 needs smtps://, and ports 587 and 25 need smtp://'],
  [/ECONNREFUSED|UNREACH|timeout/i, 'Check the host and port in SMTP_URL, and any firewall on the way'],
  [/login|auth/i, 'Check the user name and password in SMTP_URL'],
  [/recipient/i, 'Let this server relay mail, or try another address with --mail-to'],
];

export async function* checkMail({ smtp }: Settings, recipient: string | undefined) {
  if (!smtp) {
    yield fix('No sign-in code or notification can be mailed. Set SMTP_URL and MAIL_FROM.');
    return;
  }
  const email = recipient ?? /<(.+)>/.exec(smtp.from)?.[1] ?? smtp.from;
  const mailer = smtpMailer(smtp, () => undefined);
  const complaint = await mailer.sendNow({
    to: { name: '', email },
    subject: 'Mail from Countersign works',
    sender: 'Countersign',
    heading: 'Mail works',
    paragraphs: ['The mail server took this message, and it has reached you.'],
    footnote: 'Someone ran “countersign doctor” on the server.',
  });
  await mailer.close();

  const { host } = new URL(smtp.url);
  if (complaint === null) yield ok(`${host} took a test mail to ${email}.`);
  else {
    const advice = ADVICE.find(([symptom]) => symptom.test(complaint))?.[1] ?? 'Check SMTP_URL and MAIL_FROM';
    yield fix(`${host} took no mail (${complaint.trim()}). ${advice}.`);
  }
}
