import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { FairQueue } from '../../platform/fair-queue';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { runPdfJob } from './draw-pdf';
import type { PdfJob } from './pdf-jobs';

/** A person's documents are read one at a time, so those that wait take no memory. */
const queue = new FairQueue({ total: Infinity, perPerson: 1 });

/** Reads and draws a document within the caller's share. `work` gets services whose workers drop it if they leave. */
export function inDocumentQueue<Result>(
  services: Services,
  call: FastifyRequest['call'],
  work: (ownShare: Services) => Promise<Result>,
): Promise<Result> {
  call.stepAside();
  return queue.run(call, () => work({ ...services, workers: forCall(services.workers, call) }));
}

export async function sendPdf<Source>(
  services: Services,
  reply: FastifyReply,
  job: PdfJob<Source>,
  read: () => Promise<Source>,
) {
  const { filename, contentType, content } = await inDocumentQueue(services, reply.request.call, async (ownShare) =>
    runPdfJob(ownShare, job, await read()),
  );
  return reply.type(contentType).header('content-disposition', attachmentNamed(filename)).send(content);
}
