import { canAnswerOrder, isOvertaken, mailingUnderWay, orderOf, selectedOffer, supplierOf } from '@countersign/core';
import { found } from '../../platform/http/refused';
import { translatorFor } from '../../platform/messages';
import type { RequestWithActor, Services } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { drawPdf } from '../documents/draw-pdf';
import { recordOutcome } from './mail-outcome';
import { issueOrderLink } from './order-links';
import { orderMail } from './order-mail';
import { orderDocument } from './order-pdf';
import { readRevision } from './revisions';
import type { SupplierMailer } from './supplier-mailer';

/** Follows `send_order`, and mails the revision that it has stored. */
export async function mailOrder(
  services: Services,
  mailSupplier: SupplierMailer,
  request: RequestWithActor,
): Promise<void> {
  const { db, now } = services;
  const { seq, purchase, data, actor } = request;
  const { revision } = orderOf(purchase, data);
  const stored = await readRevision(db, seq, revision);
  const t = translatorFor(supplierOf(selectedOffer(purchase), data), data);
  const mailing = found(mailingUnderWay(request, await readTimeline(db, seq)));
  const url = canAnswerOrder(purchase, revision)
    ? await issueOrderLink(services, { requestSeq: seq, revision, mailedTo: mailing.to })
    : undefined;

  await mailSupplier(purchase, {
    async write() {
      const attachment = await drawPdf(services, orderDocument(stored, now()));
      return orderMail(t, stored, {
        email: mailing.to,
        url,
        replyTo: { name: actor.name, email: actor.email },
        attachment,
      });
    },
    isStillWanted: async () => !isOvertaken(mailing.position, await readTimeline(db, seq)),
    record: (outcome) => recordOutcome(services, purchase.id, mailing, outcome),
  });
}
