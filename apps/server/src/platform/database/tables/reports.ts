import type {
  BalancePeriod,
  BudgetUse,
  CompanyFigures,
  Day,
  Instant,
  Month,
  RatedFigures,
  Stage,
} from '@countersign/core';
import type { Bit } from './columns';

export interface ReportTables {
  /** One row for each request. */
  figures: RatedFigures &
    CompanyFigures & {
      requestSeq: number;
      /** A code and not an id, so that a cost centre which is listed later finds what was typed before. */
      costCentreKey: string;
      supplierId: string | null;
      submittedOn: Day;
      approvedOn: Day | null;
      /** The day on which it counts against its budget. Until final approval, the day on which it is needed. */
      budgetDay: Day;
      /** Tenths of a day from submitting to final approval. Null for a request that a split or a reorder started. */
      approvalTenths: number | null;
      dueOn: Day | null;
      /** The day of the delivery that completed it, or else the day on which the order was ended. */
      deliveredOn: Day | null;
      /** The day on which the Finance stage ended. */
      settledOn: Day | null;
    };
  /** Running sums of `figures`. They go by the month of `budgetDay`, so they hold whenever the financial year starts. */
  budgetTotals: BudgetUse & { costCentreKey: string; month: Month };
  /** Each time that a request left a stage, with the tenths of a day that it had been there. */
  stageStays: { requestSeq: number; position: number; stage: Stage; leftAt: Instant; leftOn: Day; tenths: number };
  balanceSpells: BalancePeriod & { requestSeq: number };
  /** `outstanding` and `discount` are the invoice's own. The other amounts are those of its whole request. */
  openInvoices: {
    requestSeq: number;
    invoiceId: string;
    outstanding: number;
    discount: number;
    /** Set while the invoice is at the bank. */
    bankFileId: string | null;
    payable: number;
    overrun: Bit;
    uninvoiced: number;
  };
  manualReminders: { requestSeq: number; remindedAt: Instant };
}
