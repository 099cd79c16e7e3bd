import type { Day, Instant } from '@countersign/core';

export interface QuoteTables {
  /** `mailedReplyBy` is the date that the link's mail named. The link itself lasts as long as its invitation. */
  quoteLinks: { digest: string; requestId: string; invitationId: string; mailedReplyBy: Day };
  quotePosts: { invitationId: string; id: string; at: Instant };
  /** The supplier's last quote, as JSON. Its page never shows the offer, in which a buyer may have written since. */
  sentQuotes: { invitationId: string; terms: string };
}
