import type { Message } from '@countersign/messages';
import type { Day, Instant } from '../calendar';
import type { RecordedInvoice } from '../finance/duplicate-invoices';
import type { ActionContext } from '../model/action-context';
import type { SupplierAccount } from '../model/bank-account';
import type { CodingRow } from '../model/coding';
import type { Purchase } from '../model/purchase';
import type { Party } from './match-parties';
import type { InvoiceSource, ReadInvoice } from './read-invoice';
import type { FindingCode, InvoiceValues } from './schemas';

export interface InvoiceDocument {
  name: string;
  source: InvoiceSource;
  read: ReadInvoice;
  addedAt: Instant;
}

/** An incoming invoice with all that has to be looked up before it can be checked. */
export interface InvoiceContext extends InvoiceDocument {
  company: Party & { currency: string; today: Day; now: Instant };
  orderNumbers: readonly string[];
  /** Why the e-invoice inside a PDF could not be used. */
  embeddedProblem?: Message;
  supplier?: Party;
  /** The approved purchase that it is matched to. */
  order?: ActionContext & { supplier: Party };
  /** Every account, past or present, of whoever would be paid: the order's supplier, or else `supplier`. */
  supplierAccounts?: readonly SupplierAccount[];
  /** The rows of the last invoice from the order's supplier. */
  lastCoding?: readonly CodingRow[];
  /** The numbers of the other orders that it names, and that have no share of it yet. */
  furtherOrders: readonly string[];
  /** The numbers that it names beside others, and that no approved order has. */
  unknownOrders: readonly string[];
  /** The request that was started from it. */
  started?: Pick<Purchase, 'id' | 'number' | 'stage' | 'status'>;
  /** What is already recorded of it, if it is spread over several orders. */
  shares: readonly RecordedInvoice[];
  /** The supplier's recorded invoices that have the same `invoiceDigitsKey`. */
  similar: readonly RecordedInvoice[];
  /** Incoming invoices with that key, from any seller, that came in before it or are recorded. */
  earlierWithDigits: readonly InvoiceDocument[];
  /** Open invoices for the same order that came in before it. */
  earlierForOrder: readonly InvoiceDocument[];
}

/** Gives a finding's sentence, or undefined if there is nothing to say. */
export type Check = (context: InvoiceContext, values: InvoiceValues) => Message | undefined;

export interface Finding {
  code: FindingCode;
  message: Message;
}
