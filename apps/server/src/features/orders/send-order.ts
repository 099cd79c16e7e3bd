import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { mailingUnderWay, type PurchaseOrder } from '@countersign/core';
import { found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Mail, Mailer, MailOutcome } from '../../platform/mail/mailer';
import { mailTracker } from '../../platform/mail/tracking';
import { t } from '../../platform/messages';
import { mailHeartbeat, noteMailing } from '../../purchases/actions/mail-heartbeat';
import type { OpenRequest, Services } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { drawPdf } from '../documents/draw-pdf';
import { readOrder } from './load-order';
import { recordOutcome } from './mail-outcome';
import { orderMail } from './order-mail';
import { orderDocument } from './order-pdf';

/** Short, so that a buyer hears of a failure while the order is still on their mind. */
const PAUSES_MS = [2000, 10_000, 45_000];

/** Waits, and then says whether another try still makes sense. */
type RetryPause = (pauseMs: number) => Promise<boolean>;

async function keepTrying(mailer: Mailer, mail: Mail, stillWantedAfter: RetryPause): Promise<MailOutcome> {
  const tryOnce = () => mailer.deliver(mail, { urgent: true, once: true });
  let outcome = await tryOnce();
  for (const pause of PAUSES_MS) {
    if (outcome.state === 'sent' || !outcome.temporary || !(await stillWantedAfter(pause))) break;
    outcome = await tryOnce();
  }
  return outcome;
}

async function mailOrder(
  services: Services,
  order: PurchaseOrder,
  to: string,
  stillWantedAfter: RetryPause,
): Promise<MailOutcome> {
  const { mailer, log, now } = services;
  if (!mailer) return { state: 'failed', reason: t('orderMail.noMailServer') };
  try {
    const pdf = await drawPdf(services, orderDocument(order, now()));
    return await keepTrying(mailer, orderMail(order, to, pdf), stillWantedAfter);
  } catch (err) {
    log.error({ err }, `${order.number} could not be mailed`);
    return { state: 'failed', reason: t('orderMail.serverError') };
  }
}

/** Gives the follow-up to `send_order`. It reads the order as it was confirmed, and mails it after the commit. */
export function orderMailing(app: Http, services: Services): (request: OpenRequest) => Promise<void> {
  const { db } = services;
  const track = mailTracker(app, services.mailer);
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  app.addHook('preClose', (done) => {
    stopping.abort();
    done();
  });

  return async (request) => {
    const order = await readOrder(db, request);
    const mailing = found(mailingUnderWay(request, await readTimeline(db, request.seq)));

    // Older terms must not reach the supplier after newer ones.
    const stillWantedAfter: RetryPause = async (pauseMs) => {
      await Promise.allSettled([sleep(pauseMs, undefined, { signal: stopping.signal })]);
      const since = (await readTimeline(db, request.seq)).slice(mailing.position);
      return !stopping.signal.aborted && !since.some(({ kind }) => kind === 'order_sent');
    };
    const { id } = request.purchase;
    const send = async () =>
      recordOutcome(services, id, mailing, await mailOrder(services, order, mailing.to, stillWantedAfter));
    await noteMailing(services, id);
    db.afterCommit(() => track({ send, heartbeat: mailHeartbeat(services, id) }));
  };
}
