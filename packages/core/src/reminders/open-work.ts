import type { Message } from '@countersign/messages';
import type { Day } from '../calendar';
import type { Task } from '../model/task';
import type { OfferStatus } from '../model/vocabulary';
import type { Money } from '../money/money';
import type { Audience } from '../workflow/visibility';

/** The little that reminders need to know of a purchase, so that none has to be loaded whole. */
export interface OpenWork {
  id: string;
  number: string;
  title: string;
  total: Money;
  audience: Audience;
  tasks: Task[];
  /** Those of active suppliers. */
  offers: { supplier: string; status: OfferStatus; validUntil: Day }[];
  /** From final approval on. `underWay` once it is placed, or something has arrived. `reopened` while a voided delivery is not put right. */
  order: { supplier: string; dueOn: Day; underWay: boolean; reopened: boolean } | null;
  /** `payable` is what may be paid now on all of them together. */
  openInvoices: { number: string; dueDate: Day; outstanding: Money; payable: Money }[];
}

export interface ReminderLine {
  /** Null for a request that the reader may not see. */
  requestId: string | null;
  label: Message;
  notes: Message[];
}
