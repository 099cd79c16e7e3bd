import type { Instant } from '@countersign/core';
import type { Language } from '@countersign/messages';
import type { NamedFile } from '../../platform/named-file';
import type { Workers } from '../../platform/workers/jobs';
import type { PdfFile } from '../documents/pdf-jobs';
import { drawInvoiceXml } from './jobs';

/**
 * Draws an XML invoice that `readDocuments` has read, and embeds the XML unchanged. That takes far longer than reading it,
 * so wait until someone needs the PDF. The same file and time give the same bytes.
 */
export async function readablePdf(
  workers: Workers<unknown>,
  { name, bytes }: NamedFile,
  madeAt: Instant,
  language: Language,
): Promise<PdfFile> {
  // It is the supplier's document, so it does not get the company's logo.
  const pdf = await workers.run(drawInvoiceXml, { source: { xml: bytes, madeAt, language }, logo: undefined });
  return { ...pdf, filename: `${name.replace(/\.(xml|pdf)$/i, '')}.pdf` };
}
