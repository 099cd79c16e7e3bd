import {
  BANK_ACCOUNT_ROLES,
  CODING_ROLES,
  BANK_FILE_READERS,
  CONFIRMING_ROLES,
  INCOMING_INVOICE_ROLES,
  mayRead,
  REPORT_ROLES,
  type Me,
  type Role,
} from '@countersign/core';
import type { Message } from '@countersign/messages';
import * as icons from '@mdi/js';
import type { ComponentType } from 'react';
import { AuditPage } from '../features/audit-log/AuditPage';
import { BankAccountsPage } from '../features/bank-accounts/BankAccountsPage';
import { CreditorNumbersPage } from '../features/coding/CreditorNumbersPage';
import { LedgerAccountsPage } from '../features/coding/LedgerAccountsPage';
import { TaxCodesPage } from '../features/coding/TaxCodesPage';
import { BankFilePage } from '../features/bank-files/BankFilePage';
import { BankFilesPage } from '../features/bank-files/BankFilesPage';
import { StatementsPage } from '../features/bank-statements/StatementsPage';
import { CostCentresPage } from '../features/cost-centres/CostCentresPage';
import { DeputiesPage } from '../features/deputies/DeputiesPage';
import { RatesPage } from '../features/exchange-rates/RatesPage';
import { CodingImportPage, ImportAccountsPage, ImportPage } from '../features/import/ImportPage';
import { IncomingInvoicesPage } from '../features/incoming-invoices/IncomingInvoicesPage';
import { InvoiceReviewPage } from '../features/incoming-invoices/InvoiceReviewPage';
import { IntegrationsPage } from '../features/integrations/IntegrationsPage';
import { WebhookPage } from '../features/integrations/WebhookPage';
import { OpenInvoicesPage } from '../features/invoices/OpenInvoicesPage';
import { ClosingPage } from '../features/ledger/ClosingPage';
import { ExportsPage } from '../features/ledger/ExportsPage';
import { OverviewPage } from '../features/overview/OverviewPage';
import { RenewalsPage } from '../features/renewals/RenewalsPage';
import { ReportsPage } from '../features/reports/ReportsPage';
import { RequestsPage } from '../features/requests/RequestsPage';
import { CategoriesPage } from '../features/reviews/CategoriesPage';
import { RulesPage } from '../features/reviews/RulesPage';
import { SettingsPage } from '../features/settings/SettingsPage';
import { SupplierPage } from '../features/suppliers/SupplierPage';
import { SuppliersPage } from '../features/suppliers/SuppliersPage';
import { UsersPage } from '../features/users/UsersPage';
import { msg } from '../ui/messages';

export interface ConsolePage {
  /** Below `/console`. */
  path: string;
  component: ComponentType;
  /** Its entry in the side bar. A page without one is reached only by links. */
  entry?: [title: Message, icon: string];
  /** Another path whose pages belong to its entry. */
  alsoCurrentAt?: string;
  /** Any one of these roles opens the page. An auditor opens it read-only. The server still checks every call. */
  roles: readonly Role[];
  /** These open it read-only too. */
  readers?: readonly Role[];
  /** There is nothing on it to read, so auditors do not get it. */
  onlyChanges?: true;
  /** The side bar leaves it out until the company has a renewal. */
  needsRenewals?: true;
  /** The side bar leaves it out until the company has its own bank account. */
  needsBank?: true;
}

const openTo = (roles: readonly Role[], pages: Omit<ConsolePage, 'roles'>[]) =>
  pages.map((page) => ({ ...page, roles }));

export const PAGES: ConsolePage[] = [
  ...openTo(REPORT_ROLES, [
    { path: '/', component: OverviewPage, entry: [msg('sideBar.overview'), icons.mdiViewDashboardOutline] },
    { path: '/requests', component: RequestsPage, entry: [msg('sideBar.requests'), icons.mdiClipboardTextOutline] },
  ]),
  ...openTo(
    ['finance'],
    [
      {
        path: '/incoming-invoices',
        component: IncomingInvoicesPage,
        entry: [msg('sideBar.incomingInvoices'), icons.mdiInboxArrowDownOutline],
        readers: INCOMING_INVOICE_ROLES,
      },
      { path: '/incoming-invoices/:id', component: InvoiceReviewPage, readers: INCOMING_INVOICE_ROLES },
    ],
  ),
  ...openTo(REPORT_ROLES, [
    {
      path: '/invoices',
      component: OpenInvoicesPage,
      entry: [msg('sideBar.openInvoices'), icons.mdiReceiptTextOutline],
    },
  ]),
  ...openTo(
    ['finance'],
    [
      {
        path: '/bank',
        component: BankFilesPage,
        entry: [msg('sideBar.bank'), icons.mdiBankOutline],
        readers: BANK_FILE_READERS,
        needsBank: true,
      },
      { path: '/bank/statements', component: StatementsPage, readers: BANK_FILE_READERS },
      { path: '/bank/files/:id', component: BankFilePage, readers: BANK_FILE_READERS },
    ],
  ),
  ...openTo(REPORT_ROLES, [
    {
      path: '/renewals',
      component: RenewalsPage,
      entry: [msg('sideBar.renewals'), icons.mdiAutorenew],
      needsRenewals: true,
    },
    { path: '/reports', component: ReportsPage, entry: [msg('sideBar.reports'), icons.mdiChartBoxOutline] },
  ]),
  ...openTo(CODING_ROLES, [
    { path: '/ledger', component: ExportsPage, entry: [msg('sideBar.ledger'), icons.mdiBookOpenOutline] },
    { path: '/ledger/closing', component: ClosingPage },
    { path: '/ledger/accounts', component: LedgerAccountsPage },
    { path: '/ledger/tax-codes', component: TaxCodesPage },
    { path: '/ledger/creditor-numbers', component: CreditorNumbersPage },
    { path: '/ledger/import', component: CodingImportPage, onlyChanges: true },
  ]),
  ...openTo(
    ['admin'],
    [
      { path: '/users', component: UsersPage, entry: [msg('sideBar.users'), icons.mdiAccountMultipleOutline] },
      { path: '/deputies', component: DeputiesPage, entry: [msg('sideBar.deputies'), icons.mdiAccountSwitchOutline] },
    ],
  ),
  ...openTo(
    ['admin', 'finance'],
    [
      {
        path: '/suppliers',
        component: SuppliersPage,
        entry: [msg('sideBar.suppliers'), icons.mdiStoreOutline],
        alsoCurrentAt: '/bank-accounts',
      },
      { path: '/suppliers/:id', component: SupplierPage },
    ],
  ),
  ...openTo(CONFIRMING_ROLES, [{ path: '/bank-accounts', component: BankAccountsPage }]),
  ...openTo(BANK_ACCOUNT_ROLES, [{ path: '/bank-accounts/import', component: ImportAccountsPage, onlyChanges: true }]),
  ...openTo(
    ['admin'],
    [
      {
        path: '/cost-centres',
        component: CostCentresPage,
        entry: [msg('sideBar.costCentres'), icons.mdiWalletOutline],
      },
      { path: '/reviews', component: RulesPage, entry: [msg('sideBar.reviews'), icons.mdiAccountCheckOutline] },
      { path: '/reviews/categories', component: CategoriesPage },
      { path: '/exchange-rates', component: RatesPage, entry: [msg('sideBar.exchangeRates'), icons.mdiSwapHorizontal] },
      {
        path: '/import',
        component: ImportPage,
        entry: [msg('sideBar.import'), icons.mdiTrayArrowUp],
        onlyChanges: true,
      },
      {
        path: '/integrations',
        component: IntegrationsPage,
        entry: [msg('sideBar.integrations'), icons.mdiPowerPlugOutline],
      },
      { path: '/integrations/webhooks/:id', component: WebhookPage },
      { path: '/audit', component: AuditPage, entry: [msg('sideBar.auditLog'), icons.mdiHistory] },
      { path: '/settings', component: SettingsPage, entry: [msg('sideBar.settings'), icons.mdiCogOutline] },
    ],
  ),
];

type PageAccess = Pick<ConsolePage, 'roles' | 'readers' | 'onlyChanges'>;

export const mayUse = (me: Me, { roles }: PageAccess) => roles.some((role) => me.roles.includes(role));

export const mayOpen = (me: Me, page: PageAccess) =>
  page.onlyChanges ? mayUse(me, page) : mayRead(me, [...page.roles, ...(page.readers ?? [])]);
