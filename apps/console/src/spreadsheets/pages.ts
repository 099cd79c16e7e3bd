import { mdiTrayArrowUp } from '@mdi/js';
import { lazy } from 'react';
import { ADMINISTRATORS, type ConsolePage } from '../shell/page';

export const SPREADSHEET_PAGES: ConsolePage[] = [
  {
    path: '/import',
    label: 'Import',
    icon: mdiTrayArrowUp,
    order: 90,
    roles: ADMINISTRATORS,
    component: lazy(() => import('./ImportPage')),
  },
];
