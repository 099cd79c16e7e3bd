import { createHmac } from 'node:crypto';
import type { Instant } from '@countersign/core';
import { sign } from '../../platform/secrets';

export interface WebhookMessage {
  id: string;
  body: string;
}

/** 32 bytes that are stored nowhere, so a copy of the database cannot sign. */
export const signingKey = (secretKey: string, webhookId: string) =>
  Buffer.from(sign(secretKey, 'webhook secret', webhookId), 'base64url');

export const asSecret = (key: Buffer) => `whsec_${key.toString('base64')}`;

/** As Standard Webhooks defines them. */
export function signatureHeaders(key: Buffer, { id, body }: WebhookMessage, now: Instant) {
  const timestamp = Math.floor(now / 1000);
  const signature = createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64');
  return { 'webhook-id': id, 'webhook-timestamp': timestamp, 'webhook-signature': `v1,${signature}` };
}
