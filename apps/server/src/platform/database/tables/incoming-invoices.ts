import type { IncomingStatus, Instant, InvoiceSource } from '@countersign/core';

export interface IncomingInvoiceTables {
  incomingInvoices: {
    id: string;
    status: IncomingStatus;
    source: InvoiceSource;
    name: string;
    mimeType: string;
    sizeBytes: number;
    sha256: string;
    storagePath: string;
    addedAt: Instant;
    /** A person or an API key, and its name at the time. Null for the command line. */
    addedById: string | null;
    addedBy: string | null;
    digitsKey: string | null;
    /** The request that it goes to next: the one that a person chose, or else the first that it names. */
    orderNumber: string | null;
    /** All that it names, separated by spaces. */
    orderNumbers: string;
    startedRequestId: string | null;
    closedAt: Instant | null;
    /** The name of whoever recorded or dismissed it. */
    closedBy: string | null;
    comment: string | null;
    search: string;
    /** JSON of `{ read, embeddedProblem }`. The lines are kept apart, since there can be thousands. */
    reading: string;
    lineCount: number;
    lines: string;
  };
  /** The invoices that were recorded from an incoming one, voided ones included, and the file attached with each. */
  incomingEntries: { incomingId: string; requestSeq: number; invoiceId: string; fileId: string | null };
}
