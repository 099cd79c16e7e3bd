import { mdiPowerPlugOutline, mdiWebhook } from '@mdi/js';
import { lazy } from 'react';
import { ADMINISTRATORS, type ConsolePage } from '../shell/page';

export const INTEGRATION_PAGES: ConsolePage[] = [
  {
    path: '/integrations',
    label: 'Integrations',
    icon: mdiPowerPlugOutline,
    order: 95,
    roles: ADMINISTRATORS,
    component: lazy(() => import('./IntegrationsPage')),
  },
  {
    path: '/integrations/webhooks/:id',
    label: 'Webhook',
    icon: mdiWebhook,
    roles: ADMINISTRATORS,
    component: lazy(() => import('./WebhookPage')),
  },
];
