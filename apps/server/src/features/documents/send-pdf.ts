import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { FairQueue } from '../../platform/fair-queue';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { runPdfJob } from './draw-pdf';
import type { PdfJob } from './pdf-jobs';

/** A person's documents are read one at a time, so those that wait take no memory. */
const queue = new FairQueue({ total: Infinity, perPerson: 1 });

export async function sendPdf<Source>(
  services: Services,
  reply: FastifyReply,
  job: PdfJob<Source>,
  read: () => Promise<Source>,
) {
  const { call } = reply.request;
  const workers = forCall(services.workers, call);
  call.stepAside();
  const { filename, contentType, content } = await queue.run(call, async () =>
    runPdfJob({ ...services, workers }, job, await read()),
  );
  return reply.type(contentType).header('content-disposition', attachmentNamed(filename)).send(content);
}
