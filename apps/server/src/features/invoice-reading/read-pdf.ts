import { MAX_FILE_BYTES, NOTHING_READ, type ReadInvoice } from '@countersign/core';
import { readInvoiceText } from '@countersign/core/invoice-text';
import type { Message } from '@countersign/messages';
import type { Reading } from './documents';
import { withPdf, type Pdf } from './open-pdf';
import { problemOf, tooLarge } from './unreadable';
import { isXml } from './xml/collect';
import { readXml } from './xml/read-xml';

const STANDARD_NAME = /^(factur-x|zugferd-invoice|xrechnung)\.xml$/i;

interface Embedded {
  read?: ReadInvoice;
  problem?: Message;
}

function readAttachment(content: Uint8Array): Embedded {
  try {
    if (content.length > MAX_FILE_BYTES) throw tooLarge();
    return { read: readXml(content) };
  } catch (failure) {
    return problemOf(failure);
  }
}

/** An attachment with a standard name is the invoice. Others may be earlier invoices, so they count only without one. */
async function embeddedInvoice(pdf: Pdf): Promise<Embedded> {
  const attachments = await pdf.attachments();
  const named = attachments.find(({ filename }) => STANDARD_NAME.test(filename));
  if (named) return readAttachment(named.content ?? new Uint8Array());
  for (const { content } of attachments) {
    const { read } = content && isXml(content) ? readAttachment(content) : {};
    if (read) return { read };
  }
  return {};
}

export function readPdf(bytes: Uint8Array): Promise<Reading> {
  return withPdf(bytes, async (pdf) => {
    const { read, problem: embeddedProblem } = await embeddedInvoice(pdf);
    if (read) return { source: 'e_invoice', read };

    const pages = await pdf.text();
    if (pages.every((items) => items.length === 0)) return { source: 'scan', read: NOTHING_READ, embeddedProblem };
    return { source: 'text', read: readInvoiceText(pages), embeddedProblem };
  });
}
