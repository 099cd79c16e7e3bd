import { MAX_FILE_BYTES } from '@countersign/core';
import { msg } from '../../platform/messages';
import type { NamedFile } from '../../platform/named-file';
import type { Workers } from '../../platform/workers/jobs';
import { OverLimit } from '../../platform/workers/limits';
import type { IncomingDocument } from './documents';
import { READING_LIMITS, readInvoiceFile } from './jobs';
import { problemOf, tooLarge } from './unreadable';
import { filesInZip, isZip } from './zip';

async function readDocument(
  workers: Workers<unknown>,
  name: string,
  content: Buffer | Promise<Buffer>,
): Promise<IncomingDocument> {
  try {
    const bytes = await content;
    const { outcome } = await workers.run(readInvoiceFile, bytes);
    if ('problem' in outcome) return { name, ...outcome };
    const { type, ...reading } = outcome;
    return { name, ...reading, original: { bytes, ...type } };
  } catch (failure) {
    if (!(failure instanceof OverLimit)) return { name, ...problemOf(failure) };
    const { seconds } = READING_LIMITS;
    const problem =
      failure.limit === 'time' ? msg('invoiceFile.tooSlow', { seconds }) : msg('invoiceFile.tooMuchMemory');
    return { name, problem };
  }
}

/**
 * Gives the document in a file, or each one in a ZIP, and always at least one. They come one at a time, so a ZIP is never
 * unpacked as a whole. Each is a job of its own, so one that cannot be read costs the others nothing.
 */
export async function* readDocuments(workers: Workers<unknown>, file: NamedFile): AsyncGenerator<IncomingDocument> {
  try {
    if (file.bytes.length > MAX_FILE_BYTES) throw tooLarge();
    if (!isZip(file)) yield await readDocument(workers, file.name, file.bytes);
    else for (const { name, unpack } of await filesInZip(file.bytes)) yield await readDocument(workers, name, unpack());
  } catch (failure) {
    yield { name: file.name, ...problemOf(failure) };
  }
}
