import type { Selectable } from 'kysely';
import type { BankFileTables } from './bank-files';
import type { BankStatementTables } from './bank-statements';
import type { CompanyTables } from './company';
import type { IncomingInvoiceTables } from './incoming-invoices';
import type { IntegrationTables } from './integrations';
import type { LedgerTables } from './ledger';
import type { OrderDocumentTables } from './order-documents';
import type { QuoteTables } from './quotes';
import type { ReminderTables } from './reminders';
import type { ReportTables } from './reports';
import type { RequestTables } from './requests';
import type { SearchTables } from './search';
import type { SignInTables } from './sign-in';
import type { WorkTables } from './work';

export { bit } from './columns';

export type Tables = CompanyTables &
  SignInTables &
  RequestTables &
  SearchTables &
  WorkTables &
  ReportTables &
  QuoteTables &
  OrderDocumentTables &
  IncomingInvoiceTables &
  BankFileTables &
  BankStatementTables &
  LedgerTables &
  ReminderTables &
  IntegrationTables;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The tables whose rows each have content in the file store. */
export const FILE_TABLES = ['files', 'incomingInvoices'] as const;
