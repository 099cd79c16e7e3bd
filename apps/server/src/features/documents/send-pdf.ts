import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { FairQueue } from '../../platform/fair-queue';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { drawPdf } from './draw-pdf';
import type { Content } from './typesetting/content';

/** A person's documents are read only when their turn comes, so those that wait take no memory. */
const turns = new FairQueue({ total: Infinity, perPerson: 1 });

export async function sendPdf(services: Services, reply: FastifyReply, read: () => Promise<Content>) {
  const { call } = reply.request;
  const workers = forCall(services.workers, call);
  call.stepAside();
  const { filename, contentType, content } = await turns.run(call, async () =>
    drawPdf({ ...services, workers }, await read()),
  );
  return reply.type(contentType).header('content-disposition', attachmentNamed(filename)).send(content);
}
