import type { Day, Decimal, FixedAccounts, Instant, Posting } from '@countersign/core';
import type { Bit } from './columns';

/** An export or a closing goes through the requests in batches. */
interface InBatches {
  /** The last request that it has dealt with. Null once it is finished. */
  reachedSeq: number | null;
}

export interface LedgerTables {
  /** `digest` covers its rows in the next two tables. The audit log has it too. */
  closings: InBatches & { through: Day; closedById: string; closedAt: Instant; digest: string };
  /** What the month-end reports show beside a balance. `description` is a `ReportedRequest` as JSON. */
  closedRequests: {
    through: Day;
    requestSeq: number;
    supplierId: string;
    supplierName: string;
    currency: string;
    rate: Decimal | null;
    description: string;
  };
  /** The balance periods of the days that one closing closed. */
  closedBalances: { through: Day; requestSeq: number; since: Day; until: Day; uninvoiced: number; unpaid: number };
  ledgerExports: InBatches & {
    id: string;
    number: number | null;
    through: Day;
    madeById: string;
    madeAt: Instant;
    entries: number;
    documents: number;
  };
  postings: Omit<Posting, 'reversal'> & { requestSeq: number; position: number; reversal: Bit };
  /** One row for each posting that was exported. `content` is an `ExportedEntry` as JSON. */
  journalEntries: {
    exportId: string;
    requestSeq: number;
    position: number;
    postedOn: Day;
    content: string;
  };
  /** Requests that had nothing left to post when their timeline had this length. It only saves looking at them again. */
  postedRequests: { requestSeq: number; timelineLength: number; exported: Bit };
  /** One row, once the company has entered a number. */
  fixedAccounts: FixedAccounts & { id: 1 };
  /** One row, from a restore until finance has compared the exports with the ledger. */
  ledgerRestoreNotice: { id: 1; takenAt: Instant };
}
