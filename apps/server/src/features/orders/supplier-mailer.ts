import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Purchase } from '@countersign/core';
import type { Http } from '../../platform/http/server';
import type { Mail, MailOutcome } from '../../platform/mail/mail-types';
import { mailFailure, mailTracker } from '../../platform/mail/tracking';
import { msg } from '../../platform/messages';
import { mailHeartbeat, noteMailing } from '../../purchases/actions/mail-heartbeat';
import type { Services } from '../../purchases/services';

/** Short, so that a buyer hears of a failure while the order is still on their mind. */
const PAUSES_MS = [2000, 10_000, 45_000];

interface SupplierMail {
  /** `earlier` settles once this process has finished with the request's previous mail. */
  write: (earlier: Promise<unknown> | undefined) => Promise<Mail>;
  /** Asked before each further try. */
  isStillWanted?: () => Promise<boolean>;
  record: (outcome: MailOutcome) => Promise<void>;
}

/** Call it in the transaction that causes the mail, which leaves after the commit. */
export type SupplierMailer = (purchase: Purchase, mail: SupplierMail) => Promise<void>;

export function supplierMailer(app: Http, services: Services): SupplierMailer {
  const track = mailTracker(app, services.mailer);
  const lastUnderWay = new Map<string, Promise<MailOutcome>>();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  app.addHook('preClose', (done) => {
    stopping.abort();
    done();
  });

  async function keepTrying(mail: Mail, { isStillWanted }: SupplierMail): Promise<MailOutcome> {
    const { mailer } = services;
    if (!mailer) return mailFailure('failed', msg('orderMail.noMailServer'));
    const tryOnce = () => mailer.deliver(mail, { urgent: true, once: true });
    let outcome = await tryOnce();
    for (const pause of PAUSES_MS) {
      if (outcome.state === 'sent' || !outcome.temporary) break;
      await Promise.allSettled([sleep(pause, undefined, { signal: stopping.signal })]);
      if (stopping.signal.aborted || (await isStillWanted?.()) === false) break;
      outcome = await tryOnce();
    }
    return outcome;
  }

  async function send({ id, number }: Purchase, mail: SupplierMail): Promise<void> {
    const sending = mail
      .write(lastUnderWay.get(id))
      .then((written) => keepTrying(written, mail))
      .catch((err: unknown): MailOutcome => {
        services.log.error({ err }, `${number} could not be mailed`);
        return mailFailure('failed', msg('orderMail.serverError'));
      });
    lastUnderWay.set(id, sending);
    const outcome = await sending;
    if (lastUnderWay.get(id) === sending) lastUnderWay.delete(id);
    await mail.record(outcome);
  }

  return async (purchase, mail) => {
    await noteMailing(services, purchase.id);
    const heartbeat = mailHeartbeat(services, purchase.id);
    services.db.afterCommit(() => track({ send: () => send(purchase, mail), heartbeat }));
  };
}
