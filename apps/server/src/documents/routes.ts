import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { ById } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import { loadVisible } from '../requests/loading';
import type { Services } from '../services';
import { dossierDocument } from './dossier/document';
import { readRecord } from './dossier/record';
import { drawPdf } from './drawing';
import { orderDocument } from './order/document';
import { readOrder } from './order/reading';
import type { Content } from './typesetting/content';

export function documentRoutes(app: Http, services: Services): void {
  const { db } = services;

  async function answerWith(document: Content, reply: FastifyReply) {
    const { filename, contentType, content } = await drawPdf(services, document);
    return reply.type(contentType).header('content-disposition', attachmentNamed(filename)).send(content);
  }

  app.get('/requests/:id/order.pdf', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    const order = await readOrder(db, await loadVisible(db, caller, params.id));
    return answerWith(orderDocument(order, caller.company.now), reply);
  });

  app.get('/requests/:id/dossier.pdf', { schema: { params: ById } }, async ({ caller, params }, reply) =>
    answerWith(dossierDocument(await readRecord(db, caller, params.id)), reply),
  );
}
