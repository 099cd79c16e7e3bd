import type * as core from '@countersign/core';
import { TIMEOUT_MS, type Transport } from './transport';

export function integrationCalls({ call }: Transport) {
  const webhook = (id: string) => `/webhooks/${encodeURIComponent(id)}`;

  return {
    listKeys: () => call<core.Page<core.ApiKey>>('GET', '/api-keys'),
    createKey: (data: core.ApiKeyInput, key?: string) => call<core.NewApiKey>('POST', '/api-keys', { data, key }),
    resumeKey: (id: string) => call<undefined>('POST', `/api-keys/${encodeURIComponent(id)}/resume`, { data: {} }),
    revokeKey: (id: string) => call<undefined>('DELETE', `/api-keys/${encodeURIComponent(id)}`),

    listWebhooks: () => call<core.Page<core.Webhook>>('GET', '/webhooks'),
    createWebhook: (data: core.WebhookInput, key?: string) => call<core.NewWebhook>('POST', '/webhooks', { data, key }),
    deleteWebhook: (id: string) => call<undefined>('DELETE', webhook(id)),
    /** The server may itself wait that long for the receiver. */
    testWebhook: (id: string) =>
      call<core.WebhookDelivery>('POST', `${webhook(id)}/test`, { data: {}, timeout: 2 * TIMEOUT_MS }),
    listDeliveries: (id: string, params: Partial<core.WebhookDeliveryQuery> = {}) =>
      call<core.Page<core.WebhookDelivery>>('GET', `${webhook(id)}/deliveries`, { params }),
    resumeWebhook: (id: string) => call<undefined>('POST', `${webhook(id)}/resume`, { data: {} }),
    retryAll: (id: string) => call<undefined>('POST', `${webhook(id)}/retry`, { data: {} }),
    retry: (id: string, deliveryId: string) =>
      call<undefined>('POST', `${webhook(id)}/deliveries/${encodeURIComponent(deliveryId)}/retry`, { data: {} }),
  };
}
