import type { Instant } from '../calendar';

/** A delivery, a return, an invoice or a payment. It is never edited: a wrong one is voided and entered again. */
export interface Entry {
  id: string;
  recordedBy: string;
  recordedAt: Instant;
  voidedAt: Instant | null;
}

export function notVoided<Item extends Entry>(entries: readonly Item[]): Item[] {
  return entries.filter(({ voidedAt }) => voidedAt === null);
}
