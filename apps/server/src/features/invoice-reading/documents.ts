import type { FileExtension, InvoiceSource, ReadInvoice } from '@countersign/core';
import type { Message } from '@countersign/messages';

/** What a file's content is, whatever its name says. */
export interface FileType {
  extension: FileExtension | 'xml';
  mimeType: string;
}

export interface Reading {
  source: InvoiceSource;
  read: ReadInvoice;
  /** Why the e-invoice inside a PDF could not be used, so that its pages were read instead. */
  embeddedProblem?: Message;
}

export type IncomingDocument =
  { name: string; problem: Message } | (Reading & { name: string; original: FileType & { bytes: Buffer } });
