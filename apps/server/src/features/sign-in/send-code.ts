import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Row } from '../../platform/database/tables';
import { reasonOf } from '../../platform/failure-reason';
import type { Http } from '../../platform/http/server';
import type { Mail } from '../../platform/mail/mail-types';
import { t } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { CODE_MINUTES, type CodeChannel } from './codes';
import { noteHealth } from './method-health';

interface IssuedCode {
  recipient: Row<'users'>;
  code: string;
  company: string;
}

const codeMail = ({ recipient: { name, email }, company, code }: IssuedCode): Mail => ({
  to: { name, email },
  subject: t('signIn.codeMail.subject'),
  sender: company,
  heading: t('signIn.codeMail.heading'),
  paragraphs: [t('signIn.codeMail.text', { minutes: CODE_MINUTES })],
  code,
  footnote: t('signIn.codeMail.footnote'),
});

export const linkingMail = (issued: IssuedCode): Mail => ({
  ...codeMail(issued),
  subject: t('signIn.linkingMail.subject'),
  heading: t('signIn.linkingMail.heading'),
  paragraphs: [t('signIn.linkingMail.text', { minutes: CODE_MINUTES })],
});

const codeText = (code: string) => t('signIn.codeSms', { code, minutes: CODE_MINUTES });

/** Says whether the gateway took it, and notes that for administrators. */
export async function sendText(services: Services, phone: string, text: string): Promise<boolean> {
  if (!services.texter) return false;
  const problem = await services.texter.send(phone, text).then(() => null, reasonOf);
  await noteHealth(services, 'sms', problem);
  return problem === null;
}

async function deliver(services: Services, delivery: CodeChannel, issued: IssuedCode): Promise<void> {
  const { phone } = issued.recipient;
  const texted = delivery !== 'mail' && phone && (await sendText(services, phone, codeText(issued.code)));
  if (!texted) services.mailer?.send(codeMail(issued));
}

/** Sends after the response, so that its timing does not reveal who has an account. Closing waits for the sending. */
export function codeSender(app: Http, services: Services): (delivery: CodeChannel, issued: IssuedCode) => void {
  const underWay = new Set<Promise<void>>();
  app.addHook('onClose', () => Promise.all(underWay));
  return (delivery, issued) => {
    const sending = nextTurn()
      .then(() => deliver(services, delivery, issued))
      .catch((err: unknown) => services.log.error({ err }, 'A sign-in code could not be sent'))
      .finally(() => underWay.delete(sending));
    underWay.add(sending);
  };
}
