import {
  mdiAccountMultipleOutline,
  mdiAccountSwitchOutline,
  mdiCogOutline,
  mdiHistory,
  mdiStoreOutline,
  mdiSwapHorizontal,
  mdiWalletOutline,
} from '@mdi/js';
import { lazy } from 'react';
import { INTEGRATION_PAGES } from '../integrations/pages';
import { REPORT_PAGES } from '../reports/pages';
import { SPREADSHEET_PAGES } from '../spreadsheets/pages';
import { ADMINISTRATORS, type ConsolePage } from './page';

const ADMINISTRATION_PAGES = [
  {
    path: '/users',
    label: 'Users',
    icon: mdiAccountMultipleOutline,
    order: 50,
    component: lazy(() => import('../users/UsersPage')),
  },
  {
    path: '/deputies',
    label: 'Deputies',
    icon: mdiAccountSwitchOutline,
    order: 55,
    component: lazy(() => import('../deputies/DeputiesPage')),
  },
  {
    path: '/suppliers',
    label: 'Suppliers',
    icon: mdiStoreOutline,
    order: 60,
    component: lazy(() => import('../suppliers/SuppliersPage')),
  },
  {
    path: '/suppliers/:id',
    label: 'Supplier',
    icon: mdiStoreOutline,
    component: lazy(() => import('../suppliers/SupplierPage')),
  },
  {
    path: '/cost-centres',
    label: 'Cost centres',
    icon: mdiWalletOutline,
    order: 70,
    component: lazy(() => import('../cost-centres/CostCentresPage')),
  },
  {
    path: '/exchange-rates',
    label: 'Exchange rates',
    icon: mdiSwapHorizontal,
    order: 80,
    component: lazy(() => import('../rates/RatesPage')),
  },
  {
    path: '/audit',
    label: 'Audit log',
    icon: mdiHistory,
    order: 100,
    component: lazy(() => import('../audit/AuditPage')),
  },
  {
    path: '/settings',
    label: 'Settings',
    icon: mdiCogOutline,
    order: 110,
    component: lazy(() => import('../settings/SettingsPage')),
  },
].map((page) => ({ ...page, roles: ADMINISTRATORS }));

// In the side bar, reports take 10 to 40, Import 90 and Integrations 95.
export const PAGES: ConsolePage[] = [
  ...REPORT_PAGES,
  ...ADMINISTRATION_PAGES,
  ...SPREADSHEET_PAGES,
  ...INTEGRATION_PAGES,
];
