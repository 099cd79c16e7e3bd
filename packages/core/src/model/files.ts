import type { Instant } from '../calendar';

export interface StoredFile {
  id: string;
  requestId: string | null;
  /** The offer, delivery or invoice that it belongs to. */
  attachedTo: string | null;
  /** A person, or the supplier that sent it with a quote. */
  ownerId: string;
  ownerName: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  storagePath: string;
  uploadedAt: Instant;
  /** A decision was taken while it was attached, so it is evidence. */
  decidedOn: boolean;
  /** Deleted by its owner but kept for administrators. */
  hidden: boolean;
}
