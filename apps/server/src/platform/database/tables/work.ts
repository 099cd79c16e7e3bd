import type {
  Day,
  Instant,
  NotificationKind,
  NotificationTopic,
  Role,
  Stage,
  Status,
  TaskAction,
  WorkingStage,
} from '@countersign/core';
import type { Generated } from 'kysely';
import type { Bit, OfRequest } from './columns';

export interface WorkTables {
  tasks: OfRequest & {
    /** The person, role or role in a department under which it is looked up. */
    queue: string;
    action: TaskAction;
    stage: WorkingStage;
    role: Role | null;
    personId: string | null;
    ruleId: string | null;
    department: string | null;
    excludedId: string | null;
    /** This and `recordedBy` are separated by spaces. */
    signedBy: string | null;
    recordedBy: string | null;
    amount: number | null;
    currency: string | null;
    opensOn: Day | null;
    closesAfter: Day | null;
    since: Instant;
    /** It is counted in `taskTallies`. */
    tallied: Bit;
  };
  /** When a task came up, if that was not when its request entered the stage. `ruleId` is empty for none. */
  waitingSince: { requestSeq: number; action: TaskAction; ruleId: string; since: Instant };
  /** Running counts of the tasks that differ only in their request. A count is the sum of its shards. */
  taskTallies: {
    queue: string;
    stage: WorkingStage;
    /**
     * Empty in the row that counts all tasks. A row with a person's id counts those of them that the person may not do.
     */
    excludedId: string;
    shard: number;
    role: Role | null;
    requests: number;
  };
  /** Requests whose derived rows were worked out under an earlier release's rules. */
  outdatedRequests: { requestSeq: number };
  /** Every pre-approver and reviewer that a request has waited for. */
  routings: {
    requestSeq: number;
    userId: string;
    /** The person's own department may not show it, so their list has to look here. */
    fromElsewhere: Bit;
    /** It came to them as a reviewer or an owner, and not only as a pre-approver. */
    forReview: Bit;
    /** The request's, repeated so that a filtered list has an index. */
    stage: Stage;
    status: Status;
  };
  /** For an upload, `requestId` holds the file's id. */
  idempotencyKeys: { userId: string; key: string; operation: string; requestId: string; createdAt: Instant };

  files: {
    id: string;
    requestSeq: number | null;
    attachedTo: string | null;
    /** A user or a supplier. */
    ownerId: string;
    name: string;
    search: string;
    mimeType: string;
    sizeBytes: number;
    sha256: string;
    storagePath: string;
    uploadedAt: Instant;
    decidedOn: Bit;
    hidden: Bit;
  };
  notifications: {
    seq: Generated<number>;
    id: string;
    userId: string;
    requestId: string;
    requestNumber: string;
    kind: NotificationKind;
    topic: NotificationTopic;
    /** The step that it is about, if it is about one. */
    action: TaskAction | null;
    /** Set until a daily mail has covered it. */
    forDailyMail: Bit;
    /** This and `body` are messages as JSON. */
    title: string;
    body: string;
    /** 0.1.0 stored them as English sentences. */
    isPlainText: Bit;
    /** Set when this one notification was opened. It also counts as read once the person's `readUpTo` has passed it. */
    read: Bit;
    createdAt: Instant;
  };
  /** Each person's unread count, as the sum of its shards. `readUpTo` is the last notification that they marked all as read, and is set at least in shard 0. */
  inboxes: { userId: string; shard: number; unread: number; readUpTo: number };
}
