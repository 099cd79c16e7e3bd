export interface QuoteTables {
  quoteLinks: { digest: string; requestId: string; invitationId: string };
}
