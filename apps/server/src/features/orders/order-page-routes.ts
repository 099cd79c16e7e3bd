import {
  answerOrder,
  isRepeatedOrderAnswer,
  readOrderAnswer,
  TypedOrderAnswer,
  type OrderAnswer,
} from '@countersign/core';
import formBody from '@fastify/formbody';
import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { loadLogo } from '../../company/logo';
import { formProblems } from '../../platform/http/form-problems';
import { translatorForCall } from '../../platform/http/language';
import { found, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import { sendPage } from '../../platform/pages/page';
import { admitPost, keepAddressSecret } from '../../platform/pages/secret-links';
import { commitChange, writeOn } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { drawContent } from '../documents/pdf-jobs';
import { openOrderLink, orderPath, type OrderLink } from './order-links';
import { answerTo, deadOrderLinkPage, orderPage } from './order-page';
import { orderDocument } from './order-pdf';

const PAGE = orderPath(':token');
const schema = { params: z.object({ token: z.string() }) };

const sendDeadLink = (reply: FastifyReply, unsent?: TypedOrderAnswer) =>
  sendPage(reply, 404, deadOrderLinkPage(translatorForCall(reply.request), unsent));

function prefilled(link: OrderLink): TypedOrderAnswer {
  const { confirmedDeliveryOn } = answerTo(link);
  const deliveryOn = confirmedDeliveryOn ?? link.stored.order.deliverBy;
  return TypedOrderAnswer.parse({
    deliveryOn: deliveryOn >= link.data.today && deliveryOn,
    comment: confirmedDeliveryOn && link.ownAnswer?.comment,
  });
}

function saveAnswer(services: Services, { token, purchase }: OrderLink, answer: OrderAnswer): Promise<void> {
  return writeOn(services.db, purchase.id, async () => {
    // The link may have ended, or another post may have come first.
    const link = found(await openOrderLink(services, token));
    if (isRepeatedOrderAnswer(link.ownAnswer, answer)) return;
    await commitChange(services, link, answerOrder(link, link.stored.order.revision, answer));
  });
}

async function answerPost(services: Services, token: string, request: FastifyRequest, reply: FastifyReply) {
  const posted = TypedOrderAnswer.safeParse(request.body).data ?? TypedOrderAnswer.parse({});
  const link = await openOrderLink(services, token);
  if (!link) return sendDeadLink(reply, posted);

  const t = translatorFor(link);
  const { report, problem } = posted;
  const typed = report ? { ...prefilled(link), report, problem } : posted;
  if (!(await admitPost(services.db, 'orderPosts', link.purchase.id, services.now()))) {
    request.log.warn({ ip: request.ip, number: link.purchase.number }, 'Too many posts to an order page');
    return sendPage(reply, 429, orderPage(link, { typed, formProblem: t('supplierForm.sentTooOften') }));
  }
  try {
    await saveAnswer(services, link, readOrderAnswer(posted));
  } catch (failure) {
    if (failure instanceof Refused && failure.refusal.code === 'not_found') return sendDeadLink(reply, posted);
    const { status, ...faults } = formProblems(t, failure);
    return sendPage(reply, status, orderPage(link, { typed, ...faults }));
  }
  return reply.redirect(services.publicUrl + orderPath(token), 303);
}

/** An order's links share the workers as one person does, so that no holder of a link can crowd others out. */
async function sendOrderPdf({ db, workers, now }: Services, { purchase, stored }: OrderLink, reply: FastifyReply) {
  const left = new AbortController();
  reply.raw.on('close', () => left.abort());
  const input = { source: orderDocument(stored, now()), logo: (await loadLogo(db))?.content };
  const owner = { personId: purchase.id, signal: left.signal };
  const { filename, contentType, content } = await workers.run(drawContent, input, { owner });
  return reply.type(contentType).header('content-disposition', attachmentNamed(filename)).send(content);
}

export function orderPageRoutes(app: Http, services: Services): void {
  app.register(formBody);
  app.addHook('onRequest', keepAddressSecret);

  app.get(PAGE, { schema }, async ({ params }, reply) => {
    const link = await openOrderLink(services, params.token);
    return link ? sendPage(reply, 200, orderPage(link, { typed: prefilled(link) })) : sendDeadLink(reply);
  });

  app.post(PAGE, { schema }, (request, reply) => answerPost(services, request.params.token, request, reply));

  app.get(`${PAGE}/document`, { schema }, async ({ params }, reply) => {
    const link = await openOrderLink(services, params.token);
    return link ? sendOrderPdf(services, link, reply) : sendDeadLink(reply);
  });
}
