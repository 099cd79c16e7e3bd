import type { Message } from '@countersign/messages';
import type { Day, Instant } from '../calendar';
import type { Dispute } from '../model/dispute';
import type { Order } from '../model/order';
import type { Task } from '../model/task';
import type { OfferStatus } from '../model/vocabulary';
import type { Money } from '../money/money';
import type { Audience } from '../workflow/visibility';

interface OpenOrder {
  supplier: string;
  dueOn: Day;
  /** It is placed, or something has arrived. */
  underWay: boolean;
  /** The request is at that stage. */
  inDelivery: boolean;
  /** Ordered goods are outstanding again at a later stage, as after a voided delivery. */
  reopened: boolean;
  ended: boolean;
  /** When a delivery was last recorded. */
  lastReceivedAt: Instant | null;
  /** Once a buyer has saved its terms. */
  record: Order | undefined;
}

export interface InvoiceToSettle {
  number: string;
  dueDate: Day;
  outstanding: Money;
  /** What may be paid now on all of the request's invoices together. */
  payable: Money;
  directDebit: boolean;
  /** What settling it by `discountUntil` saves. */
  discount: Money;
  discountUntil: Day | null;
  /** Its own, or else its supplier's. */
  dispute: Dispute | null;
}

/** The little that reminders need to know of a purchase, so that none has to be loaded whole. */
export interface OpenWork {
  id: string;
  number: string;
  title: string;
  total: Money;
  /** It belongs to a group of linked requests, so its tasks' amounts are the group's total. */
  isLinked: boolean;
  audience: Audience;
  tasks: Task[];
  /** Those of active suppliers. */
  offers: { supplier: string; status: OfferStatus; validUntil: Day; incomplete: boolean }[];
  /** From final approval on. */
  order: OpenOrder | null;
  openInvoices: InvoiceToSettle[];
}

export interface ReminderLine {
  /** Null for a request that the reader may not see. */
  requestId: string | null;
  /** Set in its place for an incoming invoice. */
  incomingId?: string;
  /** Set in its place for a bank file. */
  bankFileId?: string;
  /** Set in its place for anything else that has a page, below the server's address. */
  path?: string;
  label: Message;
  notes: Message[];
}
