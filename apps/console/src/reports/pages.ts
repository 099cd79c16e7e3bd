import { REPORT_ROLES } from '@countersign/core';
import { mdiChartBoxOutline, mdiClipboardTextOutline, mdiReceiptTextOutline, mdiViewDashboardOutline } from '@mdi/js';
import { lazy } from 'react';
import type { ConsolePage } from '../shell/page';

const roles = REPORT_ROLES;

export const REPORT_PAGES: ConsolePage[] = [
  {
    path: '/',
    label: 'Overview',
    icon: mdiViewDashboardOutline,
    order: 10,
    roles,
    component: lazy(() => import('./overview/Overview')),
  },
  {
    path: '/requests',
    label: 'Requests',
    icon: mdiClipboardTextOutline,
    order: 20,
    roles,
    component: lazy(() => import('./Requests')),
  },
  {
    path: '/invoices',
    label: 'Open invoices',
    icon: mdiReceiptTextOutline,
    order: 30,
    roles,
    component: lazy(() => import('./invoices/OpenInvoices')),
  },
  {
    path: '/reports',
    label: 'Reports',
    icon: mdiChartBoxOutline,
    order: 40,
    roles,
    component: lazy(() => import('./views/Reports')),
  },
];
