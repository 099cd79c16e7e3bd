import { REPORT_ROLES, type Me, type Role } from '@countersign/core';
import * as icons from '@mdi/js';
import type { ComponentType } from 'react';
import { AuditPage } from '../audit/AuditPage';
import { CostCentresPage } from '../cost-centres/CostCentresPage';
import { DeputiesPage } from '../deputies/DeputiesPage';
import { IntegrationsPage } from '../integrations/IntegrationsPage';
import { WebhookPage } from '../integrations/WebhookPage';
import { RatesPage } from '../rates/RatesPage';
import { OpenInvoices } from '../reports/invoices/OpenInvoices';
import { Overview } from '../reports/overview/Overview';
import { Requests } from '../reports/Requests';
import { Reports } from '../reports/views/Reports';
import { SettingsPage } from '../settings/SettingsPage';
import { ImportPage } from '../spreadsheets/ImportPage';
import { SupplierPage } from '../suppliers/SupplierPage';
import { SuppliersPage } from '../suppliers/SuppliersPage';
import { UsersPage } from '../users/UsersPage';

export interface ConsolePage {
  /** Below `/console`. */
  path: string;
  component: ComponentType;
  /** Its entry in the side bar. A page without one is reached only by links. */
  entry?: [label: string, icon: string];
  /** Any of these opens it. The server checks every call all the same. */
  roles: readonly Role[];
}

const openTo = (roles: readonly Role[], pages: Omit<ConsolePage, 'roles'>[]) =>
  pages.map((page) => ({ ...page, roles }));

export const PAGES: ConsolePage[] = [
  ...openTo(REPORT_ROLES, [
    { path: '/', component: Overview, entry: ['Overview', icons.mdiViewDashboardOutline] },
    { path: '/requests', component: Requests, entry: ['Requests', icons.mdiClipboardTextOutline] },
    { path: '/invoices', component: OpenInvoices, entry: ['Open invoices', icons.mdiReceiptTextOutline] },
    { path: '/reports', component: Reports, entry: ['Reports', icons.mdiChartBoxOutline] },
  ]),
  ...openTo(
    ['admin'],
    [
      { path: '/users', component: UsersPage, entry: ['Users', icons.mdiAccountMultipleOutline] },
      { path: '/deputies', component: DeputiesPage, entry: ['Deputies', icons.mdiAccountSwitchOutline] },
      { path: '/suppliers', component: SuppliersPage, entry: ['Suppliers', icons.mdiStoreOutline] },
      { path: '/suppliers/:id', component: SupplierPage },
      { path: '/cost-centres', component: CostCentresPage, entry: ['Cost centres', icons.mdiWalletOutline] },
      { path: '/exchange-rates', component: RatesPage, entry: ['Exchange rates', icons.mdiSwapHorizontal] },
      { path: '/import', component: ImportPage, entry: ['Import', icons.mdiTrayArrowUp] },
      { path: '/integrations', component: IntegrationsPage, entry: ['Integrations', icons.mdiPowerPlugOutline] },
      { path: '/integrations/webhooks/:id', component: WebhookPage },
      { path: '/audit', component: AuditPage, entry: ['Audit log', icons.mdiHistory] },
      { path: '/settings', component: SettingsPage, entry: ['Settings', icons.mdiCogOutline] },
    ],
  ),
];

export const mayOpen = (me: Me, { roles }: Pick<ConsolePage, 'roles'>) => roles.some((role) => me.roles.includes(role));
