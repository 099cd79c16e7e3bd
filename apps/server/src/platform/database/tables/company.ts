import type { Day, Decimal, Instant } from '@countersign/core';
import type { Bit, ChainLink } from './columns';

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
    currency: string;
    timeZone: string;
    invoiceTolerancePercent: Decimal;
    financialYearStartMonth: number;
    version: number;
    /** Changes with every act of administration. */
    revision: string;
  };
  /** One row: the last day for which people were told of work that changed hands. */
  routedDay: { day: Day };
  users: Listed & {
    authSubject: string;
    email: string;
    phone: string | null;
    department: string;
    /** Separated by spaces. */
    roles: string;
    officer: Bit;
    approvalLimit: number | null;
    currency: string;
  };
  suppliers: Listed & {
    taxNumber: string;
    taxKey: string | null;
    category: string;
    email: string | null;
    scoreTenths: number;
    evaluationCount: number;
  };
  costCentres: Listed & { code: string; codeKey: string; department: string | null };
  budgets: { costCentreId: string; year: number; amount: number };
  exchangeRates: { currency: string; rate: Decimal; updatedAt: Instant };
  audit: ChainLink;
}
