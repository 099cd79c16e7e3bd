import type { Instant } from '@countersign/core';

export interface QuoteTables {
  quoteLinks: { digest: string; requestId: string; invitationId: string };
  quotePosts: { invitationId: string; id: string; at: Instant };
  /** The supplier's last quote, as JSON. Its page never shows the offer, in which a buyer may have written since. */
  sentQuotes: { invitationId: string; terms: string };
}
