import { setImmediate as otherCalls } from 'node:timers/promises';
import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { forCall } from '../heavy-work/for-call';
import { FairQueue } from '../platform/fair-queue';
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

  // A person's documents are read only when their turn comes, so those that wait take no memory.
  const turns = new FairQueue({ total: Infinity, perPerson: 1 });

  async function answerWith(reply: FastifyReply, read: () => Promise<Content>) {
    const { call } = reply.request;
    const heavyWork = forCall(services.heavyWork, call);
    call.stepAside();
    const { filename, contentType, content } = await turns.run(call, async () =>
      drawPdf({ ...services, heavyWork }, await read()),
    );
    return reply.type(contentType).header('content-disposition', attachmentNamed(filename)).send(content);
  }

  app.get('/requests/:id/order.pdf', { schema: { params: ById } }, ({ caller, params }, reply) =>
    answerWith(reply, async () => {
      const order = await readOrder(db, await loadVisible(db, caller, params.id));
      return orderDocument(order, caller.company.now);
    }),
  );

  app.get('/requests/:id/dossier.pdf', { schema: { params: ById } }, ({ caller, params }, reply) =>
    answerWith(reply, async () => {
      const record = await readRecord(db, caller, params.id);
      await otherCalls();
      return dossierDocument(record);
    }),
  );
}
