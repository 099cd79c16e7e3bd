import { FILE_TYPES, NOTHING_READ, type FileExtension } from '@countersign/core';
import { msg } from '../../platform/messages';
import type { FileType, Reading } from './documents';
import { Unreadable } from './unreadable';
import { isXml } from './xml/collect';
import { readXml } from './xml/read-xml';

/** By the names that file-type gives them. */
const IMAGES: Partial<Record<string, FileExtension>> = {
  jpg: 'jpg',
  png: 'png',
  apng: 'png',
  gif: 'gif',
  webp: 'webp',
  heic: 'heic',
  tif: 'tif',
};

const typeOf = (extension: FileExtension): FileType => ({ extension, mimeType: FILE_TYPES[extension] });

/** Viewers accept other bytes before the header. */
const isPdf = (bytes: Uint8Array) => Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-');

/** Each library is loaded by the first file that needs it. */
export async function readFile(bytes: Uint8Array): Promise<Reading & { type: FileType }> {
  if (bytes.length === 0) throw new Unreadable(msg('invoiceFile.empty'));
  if (isXml(bytes))
    return { source: 'e_invoice', read: readXml(bytes), type: { extension: 'xml', mimeType: 'application/xml' } };
  if (isPdf(bytes)) {
    const { readPdf } = await import('./read-pdf');
    return { ...(await readPdf(bytes)), type: typeOf('pdf') };
  }

  const { fileTypeFromBuffer } = await import('file-type');
  // It throws on a file that ends within its header.
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const image = detected && IMAGES[detected.ext];
  if (!image) throw new Unreadable(msg('invoiceFile.otherType'));
  return { source: 'scan', read: NOTHING_READ, type: typeOf(image) };
}
