import { msg } from '@countersign/messages';
import type { Instant } from '../calendar';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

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

export function checkFileDeletion(file: StoredFile, person: Person): CheckResult {
  if (file.ownerId === person.id || holds(person, 'admin')) return undefined;
  return refuse('not_allowed', { message: msg('file.notYoursToDelete') });
}
