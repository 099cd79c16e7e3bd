import type { Instant, KeyPurpose, WebhookDelivery } from '@countersign/core';

export interface IntegrationTables {
  apiKeys: {
    id: string;
    name: string;
    purpose: KeyPurpose;
    digest: string;
    ending: string;
    createdBy: string;
    createdAt: Instant;
    lastUsedAt: Instant | null;
    /** Set by a restore, as a webhook's is, until an administrator resumes it. */
    pausedAt: Instant | null;
  };
  /** Until `claimedUntil`, one process is sending to it. Its secret is derived from the installation's key. */
  webhooks: { id: string; url: string; createdAt: Instant; claimedUntil: Instant; pausedAt: Instant | null };
  webhookMessages: Pick<WebhookDelivery, 'id' | 'type' | 'requestNumber'> & { createdAt: Instant; body: string };
  webhookDeliveries: Pick<WebhookDelivery, 'status' | 'tries' | 'result'> & {
    webhookId: string;
    messageId: string;
    dueAt: Instant | null;
    firstTriedAt: Instant | null;
    lastTriedAt: Instant | null;
  };
}
