import { REPORT_ROLES, type Me, type Role } from '@countersign/core';
import type { Message } from '@countersign/messages';
import * as icons from '@mdi/js';
import type { ComponentType } from 'react';
import { AuditPage } from '../audit/AuditPage';
import { CostCentresPage } from '../cost-centres/CostCentresPage';
import { DeputiesPage } from '../deputies/DeputiesPage';
import { IntegrationsPage } from '../integrations/IntegrationsPage';
import { WebhookPage } from '../integrations/WebhookPage';
import { RatesPage } from '../rates/RatesPage';
import { Requests } from '../reports/Requests';
import { OpenInvoices } from '../reports/invoices/OpenInvoices';
import { Overview } from '../reports/overview/Overview';
import { Reports } from '../reports/views/Reports';
import { SettingsPage } from '../settings/SettingsPage';
import { ImportPage } from '../spreadsheets/ImportPage';
import { SupplierPage } from '../suppliers/SupplierPage';
import { SuppliersPage } from '../suppliers/SuppliersPage';
import { msg } from '../ui/messages';
import { UsersPage } from '../users/UsersPage';

export interface ConsolePage {
  /** Below `/console`. */
  path: string;
  component: ComponentType;
  /** Its entry in the side bar. A page without one is reached only by links. */
  entry?: [title: Message, icon: string];
  /** Any one of these roles opens the page. The server still checks every call. */
  roles: readonly Role[];
}

const openTo = (roles: readonly Role[], pages: Omit<ConsolePage, 'roles'>[]) =>
  pages.map((page) => ({ ...page, roles }));

export const PAGES: ConsolePage[] = [
  ...openTo(REPORT_ROLES, [
    { path: '/', component: Overview, entry: [msg('sideBar.overview'), icons.mdiViewDashboardOutline] },
    { path: '/requests', component: Requests, entry: [msg('sideBar.requests'), icons.mdiClipboardTextOutline] },
    { path: '/invoices', component: OpenInvoices, entry: [msg('sideBar.openInvoices'), icons.mdiReceiptTextOutline] },
    { path: '/reports', component: Reports, entry: [msg('sideBar.reports'), icons.mdiChartBoxOutline] },
  ]),
  ...openTo(
    ['admin'],
    [
      { path: '/users', component: UsersPage, entry: [msg('sideBar.users'), icons.mdiAccountMultipleOutline] },
      { path: '/deputies', component: DeputiesPage, entry: [msg('sideBar.deputies'), icons.mdiAccountSwitchOutline] },
      { path: '/suppliers', component: SuppliersPage, entry: [msg('sideBar.suppliers'), icons.mdiStoreOutline] },
      { path: '/suppliers/:id', component: SupplierPage },
      {
        path: '/cost-centres',
        component: CostCentresPage,
        entry: [msg('sideBar.costCentres'), icons.mdiWalletOutline],
      },
      { path: '/exchange-rates', component: RatesPage, entry: [msg('sideBar.exchangeRates'), icons.mdiSwapHorizontal] },
      { path: '/import', component: ImportPage, entry: [msg('sideBar.import'), icons.mdiTrayArrowUp] },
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

export const mayOpen = (me: Me, { roles }: Pick<ConsolePage, 'roles'>) => roles.some((role) => me.roles.includes(role));
