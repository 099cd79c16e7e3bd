import {
  hasUnsentRevision,
  lineProgress,
  missingLines,
  quantityOf,
  reportLostCancellation,
  selectedOffer,
  supplierOf,
  type Purchase,
  type PurchaseOrder,
} from '@countersign/core';
import { newId } from '../../platform/ids';
import type { Mail, MailOutcome } from '../../platform/mail/mail-types';
import { LOST_MAIL } from '../../platform/mail/tracking';
import { translatorFor } from '../../platform/messages';
import { changeUnattended, commitChange } from '../../purchases/actions/transactions';
import type { LoadedRequest, RequestWithActor, Services } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { sendNotifications } from '../notifications/notify';
import { readRevision } from './revisions';
import type { SupplierMailer } from './supplier-mailer';

/** A supplier who was never sent the last change still goes by the quantities of the revision that it has. */
function cancelledLines(purchase: Purchase, lastSent?: PurchaseOrder) {
  const lines = lineProgress(purchase);
  const known = new Map(lastSent?.lines.map(({ lineId, quantity }) => [lineId, quantity]));
  const owed = missingLines(
    lines.map((line) => ({ ...line, orderedQty: known.get(line.id) ?? '0', expectedQty: line.receivedQty })),
  );
  return owed.length > 0 ? owed : missingLines(lines);
}

function cancellationMail({ purchase, data, actor }: RequestWithActor, reason: string, lastSent?: PurchaseOrder): Mail {
  const { number, title } = purchase;
  const supplier = supplierOf(selectedOffer(purchase), data);
  const t = translatorFor(supplier, data);
  const extent = lineProgress(purchase).every(({ receivedQty }) => receivedQty === '0') ? 'all' : 'rest';
  const cancelled = cancelledLines(purchase, lastSent).map((line) => {
    const about = { description: line.description, quantity: quantityOf(line) };
    if (line.quantity === line.orderedQty) return t('orderMail.cancellation.wholeLine', about);
    const ordered = quantityOf({ ...line, quantity: line.orderedQty });
    return t('orderMail.cancellation.partOfLine', { ...about, ordered });
  });
  return {
    to: { name: supplier.name, email: supplier.email ?? '' },
    locale: t.locale,
    replyTo: { name: actor.name, email: actor.email },
    subject: t(`orderMail.cancellation.${extent}.subject`, { number, company: data.name }),
    sender: data.name,
    heading: t(`orderMail.cancellation.${extent}.heading`, { number }),
    paragraphs: [
      t('orderMail.cancellation.intro', { title }),
      ...cancelled.map((text) => t('orderMail.listItem', { text })),
      t('orderMail.cancellation.reason', { reason }),
    ],
    footnote: t('orderMail.cancellation.footnote'),
  };
}

/** Records the outcome of one mail, or of all the request's that still have none. Gives the request as that leaves it. */
async function settle(services: Services, request: LoadedRequest, outcome: MailOutcome, id?: string) {
  const all = services.db.query.deleteFrom('cancellationMails').where('requestSeq', '=', request.seq);
  const mails = await (id ? all.where('id', '=', id) : all).returning(['buyerId', 'mailedTo as to']).execute();
  if (outcome.state === 'sent') return request;
  let current = request;
  for (const mail of mails) {
    const { change, notifications } = reportLostCancellation(current, mail, outcome);
    current = await commitChange(services, current, change);
    await sendNotifications(services, current, notifications);
  }
  return current;
}

export const recordLostCancellations = (services: Services, request: LoadedRequest) =>
  settle(services, request, LOST_MAIL);

/** Follows `end_order`, and tells the supplier if the buyer asked for that. */
export async function mailCancellation(services: Services, mailSupplier: SupplierMailer, request: RequestWithActor) {
  const { db } = services;
  const { seq, purchase, actor } = request;
  const ending = (await readTimeline(db, seq)).findLast(({ kind }) => kind === 'order_ended');
  if (!ending?.tellSupplier) return;

  const { order } = purchase;
  const lastSent = order && hasUnsentRevision(order) ? await readRevision(db, seq, order.sentRevision) : undefined;
  const mail = cancellationMail(request, ending.comment ?? '', lastSent?.order);
  const id = newId();
  await db.query
    .insertInto('cancellationMails')
    .values({ requestSeq: seq, id, buyerId: actor.id, mailedTo: mail.to.email })
    .execute();
  await mailSupplier(purchase, {
    async write(earlier) {
      // The order's own mail may still be on its way, and must not arrive after its cancellation.
      await earlier;
      return mail;
    },
    record: (outcome) =>
      changeUnattended(services, purchase.id, async (ended) => {
        await settle(services, ended, outcome, id);
        return undefined;
      }),
  });
}
