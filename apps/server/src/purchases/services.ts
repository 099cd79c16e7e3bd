import type { ActionContext, DecisionContext, Purchase, PurchaseUpdate, RuleData, Task } from '@countersign/core';
import type { Caller } from '../company/caller';
import type { CompanySnapshot } from '../company/snapshot';
import type { Database } from '../platform/database/database';
import type { Platform } from '../platform/installation/platform';
import type { Mailer } from '../platform/mail/mail-types';
import type { Reader } from '../platform/messages';
import type { Workers } from '../platform/workers/jobs';

export interface StoredPurchase {
  /** The key of its row in `requests`. */
  seq: number;
  purchase: Purchase;
}

/** A stored purchase with the data that the rules need. */
export interface LoadedRequest extends StoredPurchase {
  data: RuleData & CompanySnapshot;
}

/** A purchase that was loaded for one person to read or to act on. */
export type RequestWithActor = LoadedRequest &
  ActionContext &
  Reader & {
    /** They see it only as an auditor. */
    readOnly?: boolean;
  };

/** Makes a loaded request the caller's to read or to act on. */
export const actingAs = ({ person, language }: Caller) => ({ actor: person, language });

/** A purchase that has just been saved, or whose approvers or rates have just changed. */
export interface SavedChange extends PurchaseUpdate {
  seq: number;
  data: RuleData & CompanySnapshot;
  tasks: readonly Task[];
  /** Another step on the purchase follows in the same transaction. */
  isInterim?: boolean;
}

/** Something that follows from a change to a purchase. It runs inside that change's transaction. */
export type Reaction = (services: WriteServices, saved: SavedChange) => Promise<void>;

/** The platform, plus what this layer needs from `features`. It may not import them, so `wiring` passes them in. */
export interface Services extends Platform {
  reactions: readonly Reaction[];
  /** Looks up the timeline, the budget and the warnings for a request's detail. */
  decisionContext: (db: Database, request: RequestWithActor) => Promise<DecisionContext>;
  workers: Workers<JobContext>;
}

/** What a job has in a worker thread. */
export type JobContext = Pick<Services, 'db' | 'reactions'>;

/** The services that a change to the records needs. A worker thread or a restore can provide these too. */
export interface WriteServices extends Pick<Services, 'db' | 'now' | 'publicUrl' | 'secretKey' | 'reactions'> {
  mailer: Pick<Mailer, 'send'> | undefined;
}
