import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { ById } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import { loadVisible } from '../requests/loading';
import type { Services } from '../services';
import { dossierDocument } from './dossier/document';
import { readRecord } from './dossier/record';
import { orderDocument } from './order/document';
import { readOrder } from './order/reading';
import { fileNameOf, type Content } from './typesetting/content';

export function documentRoutes(app: Http, { db, heavyWork }: Services): void {
  async function answerWith(content: Content, reply: FastifyReply) {
    const pdf = await heavyWork.run('drawDocument', content);
    return reply
      .type('application/pdf')
      .header('content-disposition', attachmentNamed(fileNameOf(content)))
      .send(pdf);
  }

  app.get('/requests/:id/order.pdf', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    const order = await readOrder(db, await loadVisible(db, caller, params.id));
    return answerWith(orderDocument(order, caller.company.now), reply);
  });

  app.get('/requests/:id/dossier.pdf', { schema: { params: ById } }, async ({ caller, params }, reply) =>
    answerWith(dossierDocument(await readRecord(db, caller, params.id)), reply),
  );
}
