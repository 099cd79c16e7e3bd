import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Row } from '../../platform/database/tables';
import type { Http } from '../../platform/http/server';
import type { Mail } from '../../platform/mail/mailer';
import { reasonOf } from '../../platform/operator-error';
import type { Services } from '../../purchases/services';
import { CODE_MINUTES, type Delivery } from './codes';
import { noteHealth } from './health';

interface Issued {
  recipient: Row<'users'>;
  code: string;
  company: string;
}

const codeMail = ({ recipient: { name, email }, company, code }: Issued): Mail => ({
  to: { name, email },
  subject: 'Your Countersign sign-in code',
  sender: company,
  heading: 'Your sign-in code',
  paragraphs: [`Type this code on the sign-in page. It works once, for ${CODE_MINUTES} minutes.`],
  code,
  footnote: 'Never pass it on. If you did not ask for it, you can ignore this mail.',
});

export const linkingMail = (issued: Issued): Mail => ({
  ...codeMail(issued),
  subject: 'Confirm your company sign-in for Countersign',
  heading: 'Confirm your company sign-in',
  paragraphs: [
    `Type this code on the sign-in page, within ${CODE_MINUTES} minutes. From then on, the company account that was just used opens your Countersign account.`,
  ],
});

const codeText = (code: string) =>
  `${code} is your Countersign sign-in code. It works once, for ${CODE_MINUTES} minutes. Never pass it on.`;

/** Says whether the gateway took it, and notes that for administrators. */
export async function sendText(services: Services, phone: string, text: string): Promise<boolean> {
  if (!services.texter) return false;
  const problem = await services.texter.send(phone, text).then(() => null, reasonOf);
  await noteHealth(services, 'sms', problem);
  return problem === null;
}

async function deliver(services: Services, delivery: Delivery, issued: Issued): Promise<void> {
  const { phone } = issued.recipient;
  const texted = delivery !== 'mail' && phone && (await sendText(services, phone, codeText(issued.code)));
  if (!texted) services.mailer?.send(codeMail(issued));
}

/** Sends after the answer, whose timing then tells nothing about the person. Closing waits for what is under way. */
export function codeSender(app: Http, services: Services): (delivery: Delivery, issued: Issued) => void {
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
