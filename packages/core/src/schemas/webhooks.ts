export const WEBHOOK_TYPES = [
  'request.submitted',
  'request.approved',
  'request.rejected',
  'request.cancelled',
  'request.delivered',
  'request.paid',
  'request.closed',
] as const;
export type WebhookType = (typeof WEBHOOK_TYPES)[number];
