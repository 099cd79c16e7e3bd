import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Language } from '@countersign/messages';
import type { Row } from '../../platform/database/tables';
import type { Http } from '../../platform/http/server';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor, type Reader } from '../../platform/messages';
import { failureWording } from '../../platform/stored-messages';
import type { Services } from '../../purchases/services';
import { CODE_MINUTES, type CodeChannel } from './codes';
import { noteHealth } from './method-health';

interface IssuedCode {
  recipient: Row<'users'>;
  code: string;
  company: Reader & { name: string };
  /** The language of the browser that asked for the code. */
  asked: Language | undefined;
}

/** At their first sign-in a person has no language yet, and their browser's is a better guess than the company's. */
const translatorOf = ({ recipient, asked, company }: IssuedCode) =>
  translatorFor({ language: recipient.language ?? asked ?? company.language });

function codeMail(issued: IssuedCode, kind: 'codeMail' | 'linkingMail' = 'codeMail'): Mail {
  const { recipient, company, code } = issued;
  const t = translatorOf(issued);
  return {
    to: { name: recipient.name, email: recipient.email },
    locale: t.locale,
    subject: t(`signIn.${kind}.subject`),
    sender: company.name,
    heading: t(`signIn.${kind}.heading`),
    paragraphs: [t(`signIn.${kind}.text`, { minutes: CODE_MINUTES })],
    code,
    footnote: t('signIn.codeMail.footnote'),
  };
}

export const linkingMail = (issued: IssuedCode) => codeMail(issued, 'linkingMail');

const codeText = (issued: IssuedCode) =>
  translatorOf(issued)('signIn.codeSms', { code: issued.code, minutes: CODE_MINUTES });

/** Says whether the gateway took it, and notes that for administrators. */
export async function sendText(services: Services, phone: string, text: string): Promise<boolean> {
  if (!services.texter) return false;
  const problem = await services.texter.send(phone, text).then(() => null, failureWording);
  await noteHealth(services, 'sms', problem);
  return problem === null;
}

async function deliver(services: Services, delivery: CodeChannel, issued: IssuedCode): Promise<void> {
  const { phone } = issued.recipient;
  const texted = delivery !== 'mail' && phone && (await sendText(services, phone, codeText(issued)));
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
