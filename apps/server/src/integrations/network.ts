/** How webhooks reach the outside. */
export interface WebhookNetwork {
  privateHosts: string[];
}

export function webhookNetwork(privateHosts: string[]): WebhookNetwork {
  return { privateHosts };
}
