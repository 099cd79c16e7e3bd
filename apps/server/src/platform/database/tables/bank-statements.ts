import type { BookingMarks, Instant, NewAlert } from '@countersign/core';

/** No statement is kept, and no entry but those that finance has accepted as payments of its invoices. */
export interface BankStatementTables {
  acceptedBookings: BookingMarks & {
    /** A digest of the marks and of what was recorded. */
    id: string;
    /** A digest of the marks alone. */
    marksKey: string;
    /** The payments that it recorded outside bank files, separated by spaces. */
    paymentIds: string;
  };
  bankAlerts: Omit<NewAlert, 'amount'> & {
    id: string;
    amount: number;
    currency: string;
    resolvedAt: Instant | null;
    /** A name. */
    resolvedBy: string | null;
    comment: string | null;
  };
}
