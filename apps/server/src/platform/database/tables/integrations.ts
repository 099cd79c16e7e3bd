import type { Instant, WebhookDelivery } from '@countersign/core';

export interface IntegrationTables {
  apiKeys: {
    id: string;
    name: string;
    digest: string;
    ending: string;
    createdBy: string;
    createdAt: Instant;
    lastUsedAt: Instant | null;
  };
  /** Until `claimedUntil`, one process is sending to it. Its secret is derived from the installation's key. */
  webhooks: { id: string; url: string; createdAt: Instant; claimedUntil: Instant };
  webhookMessages: Pick<WebhookDelivery, 'id' | 'type' | 'requestNumber'> & { createdAt: Instant; body: string };
  webhookDeliveries: Pick<WebhookDelivery, 'status' | 'tries' | 'result'> & {
    webhookId: string;
    messageId: string;
    dueAt: Instant | null;
    firstTriedAt: Instant | null;
    lastTriedAt: Instant | null;
  };
}
