import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { withdrawMailing, type Mailing, type PurchaseOrder } from '@countersign/core';
import { COMPANY_LOCK, currentStanding } from '../../company/standing';
import { sendNotices } from '../../notifications/notify';
import type { Http } from '../../platform/http/server';
import type { Letter, Mailer, MailOutcome } from '../../platform/mail/mailer';
import { commitChange } from '../../requests/changing';
import { loadPurchase, type OpenRequest } from '../../requests/loading';
import { readTimeline } from '../../requests/timeline';
import type { Services } from '../../services';
import { drawPdf } from '../drawing';
import { orderDocument } from './document';
import { orderLetter } from './letter';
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

function recordFailure(services: Services, requestId: string, mailing: Mailing, complaint: string): Promise<void> {
  const { db } = services;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    await db.lock(`request ${requestId}`);
    const row = await db.query.selectFrom('requests').selectAll().where('id', '=', requestId).executeTakeFirstOrThrow();
    const request = await loadPurchase(db, row, await currentStanding(services));
    const { change, notices } = withdrawMailing(request, await readTimeline(db, row.seq), mailing, complaint);
    await commitChange(services, { ...request, actor: mailing.buyer }, change);
    await sendNotices(services, request, notices);
  });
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

  return async (request) => {
    const order = await readOrder(db, request);
    const position = (await readTimeline(db, request.seq)).length;
    const mailing = { position, buyer: request.actor, to: String(order.supplier.email) };

    // Older terms must not reach the supplier after newer ones.
    const patience: Patience = async (pauseMs) => {
      await Promise.allSettled([sleep(pauseMs, undefined, { signal: stopping.signal })]);
      const since = (await readTimeline(db, request.seq)).slice(position);
      return !stopping.signal.aborted && !since.some(({ kind }) => kind === 'order_sent');
    };
    db.afterCommit(() => {
      const delivery: Promise<void> = post(services, order, mailing.to, patience)
        .then(async (complaint) => {
          if (complaint !== null) await recordFailure(services, request.purchase.id, mailing, complaint);
        })
        .catch((err: unknown) => log.error({ err }, `${order.number} was not mailed, and this could not be recorded`))
        .finally(() => underWay.delete(delivery));
      underWay.add(delivery);
    });
  };
}
