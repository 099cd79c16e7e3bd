import type { Day, Decimal, Instant, SupplierAccount } from '@countersign/core';
import type { Language } from '@countersign/messages';
import type { Bit, ChainLink, HoldColumns } from './columns';

/** What administrators list, search and edit. */
interface Listed {
  id: string;
  name: string;
  active: Bit;
  sortKey: string;
  search: string;
  version: number;
}

export interface CompanyTables {
  company: {
    id: 1;
    name: string;
    address: string;
    taxNumber: string;
    logoId: string | null;
    currency: string;
    timeZone: string;
    language: Language;
    invoiceTolerancePercent: Decimal;
    financialYearStartMonth: number;
    /** The last day of the latest closing that is finished. */
    closedThrough: Day | null;
    secondApprovalAbove: Decimal | null;
    warnAbove: Decimal;
    escalateToId: string | null;
    paymentTerms: string;
    /** The company's own account. The IBAN and the holder are set together. */
    iban: string | null;
    bic: string | null;
    accountHolder: string | null;
    remittanceAdvice: Bit;
    version: number;
    /** Changes with every act of administration. */
    revision: string;
  };
  /** Apart from `company`, which nearly every call reads. */
  logos: { id: string; mimeType: string; base64: string };
  setupLinks: { digest: string; expiresAt: Instant };
  /** One row: how the last try at sending mail ended. */
  mailHealth: { id: 1; problem: string | null; at: Instant };
  /** One row: the last day for which people were told of work that changed hands. */
  routedDay: { day: Day };
  /** One row, from a restore until an administrator has checked the records. */
  restoreNotice: { id: 1; takenAt: Instant; restoredAt: Instant; skippedNumbers: string };
  users: Listed & {
    authSubject: string;
    email: string;
    phone: string | null;
    department: string;
    departmentSortKey: string;
    /** Separated by spaces. */
    roles: string;
    officer: Bit;
    language: Language | null;
    approvalLimit: number | null;
    currency: string;
  };
  delegations: { id: string; fromUserId: string; toUserId: string; startsOn: Day; endsOn: Day; lendsAuthority: Bit };
  welcomes: {
    userId: string;
    /** When the mail server last took one. */
    sentAt: Instant | null;
    /** When a process was last known to be sending one. */
    mailingAt: Instant | null;
    /** Why the latest one failed. */
    problem: string | null;
  };
  suppliers: Listed &
    HoldColumns & {
      taxNumber: string;
      /** Null when the tax number has no digit. Suppliers that release 0.1.0 stored may share one. */
      taxKey: string | null;
      category: string;
      categorySortKey: string;
      email: string | null;
      street: string;
      postcode: string;
      town: string;
      country: string;
      paymentDays: number | null;
      language: Language | null;
      creditorNumber: string;
      evaluationCount: number;
      /** This and the points are sums over all its evaluations. */
      scoreTenths: number;
      qualityPoints: number;
      timelinessPoints: number;
      pricePoints: number;
      communicationPoints: number;
    };
  supplierAccounts: Omit<SupplierAccount, 'enteredByIds' | 'enteredByAdministrator'> & {
    /** Separated by spaces. */
    enteredByIds: string;
    enteredByAdministrator: Bit;
  };
  costCentres: Listed & {
    code: string;
    codeKey: string;
    nameSortKey: string;
    department: string | null;
    departmentMatch: string | null;
    ownerId: string | null;
    departmentSortKey: string;
  };
  categories: Listed & { ledgerAccountId: string | null };
  ledgerAccounts: Listed & { code: string };
  taxCodes: Listed & { code: string; rate: Decimal; reverseCharge: Bit; taxAccount: string };
  reviewRules: Omit<Listed, 'active'> & { categoryId: string | null; costCentre: string | null; above: number | null };
  ruleReviewers: { ruleId: string; userId: string; position: number };
  budgets: { costCentreId: string; year: number; amount: number };
  exchangeRates: { currency: string; rate: Decimal; updatedAt: Instant };
  /** Rates that were replaced lately. A new rate is compared with these too, so that small moves add up. */
  formerRates: { currency: string; rate: Decimal; replacedAt: Instant };
  audit: ChainLink;
}
