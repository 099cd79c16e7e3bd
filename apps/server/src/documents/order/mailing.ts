import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { mailingUnderWay, type PurchaseOrder } from '@countersign/core';
import { found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { repeatWhileServing } from '../../platform/jobs';
import type { Letter, Mailer, MailOutcome } from '../../platform/mail/mailer';
import type { OpenRequest } from '../../requests/loading';
import { readTimeline } from '../../requests/timeline';
import type { Services } from '../../services';
import { drawPdf } from '../drawing';
import { orderDocument } from './document';
import { orderLetter } from './letter';
import { LONGEST_MAILING, recordOutcome, withdrawLostMailings } from './outcomes';
import { readOrder } from './reading';

/** Short, so that a buyer hears of a failure while the order is still on their mind. */
const PAUSES_MS = [2000, 10_000, 45_000];

const PERMANENT_REFUSAL = /: 5\d\d[ -]/;

/** Waits, and then says whether another try still makes sense. */
type Patience = (pauseMs: number) => Promise<boolean>;

async function keepTrying(mailer: Mailer, letter: Letter, stillWantedAfter: Patience): Promise<MailOutcome> {
  let complaint = await mailer.sendNow(letter);
  for (const pause of PAUSES_MS) {
    if (complaint === null || PERMANENT_REFUSAL.test(complaint) || !(await stillWantedAfter(pause))) break;
    complaint = await mailer.sendNow(letter);
  }
  return complaint;
}

async function post(services: Services, order: PurchaseOrder, to: string, patience: Patience): Promise<MailOutcome> {
  const { mailer, log, now } = services;
  if (!mailer) return 'No mail server is set up';
  try {
    const pdf = await drawPdf(services, orderDocument(order, now()));
    return await keepTrying(mailer, orderLetter(order, to, pdf), patience);
  } catch (err) {
    log.error({ err }, `${order.number} could not be mailed`);
    return 'Something went wrong on the server';
  }
}

/** Gives the follow-up to `send_order`. It reads the order as it was confirmed, and mails it after the commit. */
export function orderMailing(app: Http, services: Services): (request: OpenRequest) => Promise<void> {
  const { db, log } = services;
  const underWay = new Set<Promise<void>>();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  app.addHook('onClose', async () => {
    stopping.abort();
    await Promise.all(underWay);
  });
  repeatWhileServing(app, LONGEST_MAILING, () => withdrawLostMailings(services));

  return async (request) => {
    const order = await readOrder(db, request);
    const mailing = found(mailingUnderWay(request, await readTimeline(db, request.seq)));

    // Older terms must not reach the supplier after newer ones.
    const patience: Patience = async (pauseMs) => {
      await Promise.allSettled([sleep(pauseMs, undefined, { signal: stopping.signal })]);
      const since = (await readTimeline(db, request.seq)).slice(mailing.position);
      return !stopping.signal.aborted && !since.some(({ kind }) => kind === 'order_sent');
    };
    db.afterCommit(() => {
      const delivery: Promise<void> = post(services, order, mailing.to, patience)
        .then((outcome) => recordOutcome(services, request.purchase.id, mailing, outcome))
        .catch((err: unknown) => log.error({ err }, `Whether ${order.number} was mailed could not be recorded`))
        .finally(() => underWay.delete(delivery));
      underWay.add(delivery);
    });
  };
}
