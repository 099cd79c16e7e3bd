// Amounts are whole minor units. A `…Key` column holds the spelling that is matched, and `search` folded text.

/** SQLite has no boolean. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

export interface OfRequest {
  requestSeq: number;
  position: number;
}

export interface ChainLink {
  position: number;
  text: string;
  seal: string;
}

/** A dispute. Both are set while finance holds an invoice or a supplier. */
export interface HoldColumns {
  holdReason: string | null;
  heldOn: string | null;
}
