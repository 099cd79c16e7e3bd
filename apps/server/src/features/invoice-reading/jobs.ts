import type { Instant } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { Reader } from '../../platform/messages';
import type { Job } from '../../platform/workers/jobs';
import { pdfJob } from '../documents/pdf-jobs';
import type { FileType, Reading } from './documents';
import { anyProblemOf, MEGABYTE } from './unreadable';

export const READING_LIMITS = { seconds: 20, megabytes: 768 };

interface ReadResult {
  outcome: (Reading & { type: FileType }) | { problem: Message };
  megabytesInUse: number;
}

export const readInvoiceFile: Job<unknown, Uint8Array, ReadResult> = {
  name: 'readInvoiceFile',
  stoppable: true,
  limits: READING_LIMITS,
  // What one file leaves behind must not count against the next.
  usedMuchMemory: ({ megabytesInUse }) => megabytesInUse > READING_LIMITS.megabytes / 2,
  async run(_, bytes) {
    const { readFile } = await import('./read-file');
    const outcome = await readFile(bytes).catch(anyProblemOf);
    return { outcome, megabytesInUse: process.memoryUsage.rss() / MEGABYTE };
  },
};

export const drawInvoiceXml = pdfJob(
  'drawInvoiceXml',
  async ({ xml, madeAt, ...reader }: { xml: Uint8Array; madeAt: Instant } & Reader) => {
    const { invoiceDocument } = await import('./drawing/invoice-document');
    return invoiceDocument(xml, madeAt, reader);
  },
);
