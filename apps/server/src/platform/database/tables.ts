import type {
  Criterion,
  Day,
  Decimal,
  DeliveryStatus,
  Instant,
  NotificationKind,
  NotificationTopic,
  OfferStatus,
  Outcome,
  Reach,
  Role,
  Stage,
  Status,
  TaskAction,
  WorkingStage,
} from '@countersign/core';
import type { Generated, Selectable } from 'kysely';

// Amounts are whole minor units. A `…Key` column holds the spelling that is matched, and `search` folded text.

/** SQLite has no boolean. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** What administrators list, search and edit. */
interface Listed {
  id: string;
  name: string;
  active: Bit;
  sortKey: string;
  search: string;
  version: number;
}

interface OfRequest {
  requestSeq: number;
  position: number;
}

interface Entry extends OfRequest {
  id: string;
  recordedBy: string;
  recordedAt: Instant;
  voidedAt: Instant | null;
}

interface ChainLink {
  position: number;
  text: string;
  seal: string;
}

export interface Tables {
  company: {
    id: 1;
    name: string;
    currency: string;
    timeZone: string;
    invoiceTolerancePercent: Decimal;
    financialYearStartMonth: number;
    version: number;
    /** Changes with every act of administration. */
    revision: string;
  };
  /** One row: the last day for which people were told of work that changed hands. */
  routedDay: { day: Day };
  users: Listed & {
    authSubject: string;
    email: string;
    phone: string | null;
    department: string;
    /** Separated by spaces. */
    roles: string;
    officer: Bit;
    approvalLimit: number | null;
    currency: string;
  };
  suppliers: Listed & {
    taxNumber: string;
    taxKey: string | null;
    category: string;
    email: string | null;
    scoreTenths: number;
    evaluationCount: number;
  };
  costCentres: Listed & { code: string; codeKey: string; department: string | null };
  budgets: { costCentreId: string; year: number; amount: number };
  exchangeRates: { currency: string; rate: Decimal; updatedAt: Instant };
  audit: ChainLink;

  signInAttempts: {
    digest: string;
    email: string;
    ip: string;
    /** Null for an address that we do not know, which is treated alike but can never succeed. */
    userId: string | null;
    codeSeal: string;
    tries: number;
    redirectUri: string;
    state: string;
    codeChallenge: string;
    createdAt: Instant;
    redeemedAt: Instant | null;
    handOffDigest: string | null;
    handedOffAt: Instant | null;
    sessionId: string | null;
  };
  sessions: {
    id: string;
    tokenDigest: string;
    userId: string;
    deviceName: string;
    platform: string;
    inBrowser: Bit;
    createdAt: Instant;
    lastActiveAt: Instant;
  };
  deviceTokens: { sessionId: string; userId: string; token: string; platform: string; updatedAt: Instant };

  requestCounters: { year: number; last: number };
  requests: {
    seq: Generated<number>;
    id: string;
    number: string;
    title: string;
    search: string;
    requesterId: string;
    department: string;
    departmentKey: string;
    costCentre: string;
    currency: string;
    neededBy: Day;
    justification: string;
    estimatedTotal: number;
    total: number;
    totalCurrency: string;
    stage: Stage;
    status: Status;
    reach: Reach;
    stageSince: Instant;
    selectedOfferId: string | null;
    financeId: string | null;
    acceptedTotal: number | null;
    hasFiles: Bit;
    version: number;
    createdAt: Instant;
    updatedAt: Instant;
  };
  requestLines: OfRequest & { id: string; description: string; quantity: Decimal; unit: string; estUnitPrice: Decimal };
  offers: OfRequest & {
    id: string;
    supplierId: string;
    amount: number;
    currency: string;
    recoverableTax: number | null;
    leadTimeDays: number;
    validUntil: Day;
    notes: string | null;
    status: OfferStatus;
    createdBy: string;
    createdAt: Instant;
  };
  deliveries: Entry & { deliveredOn: Day; noteNumber: string; status: DeliveryStatus; comment: string | null };
  deliveryLines: OfRequest & { deliveryId: string; lineId: string; receivedQty: Decimal };
  invoices: Entry & {
    supplierId: string;
    number: string;
    numberKey: string;
    amount: number;
    recoverableTax: number | null;
    dueDate: Day;
    shared: Bit;
  };
  payments: Entry & { paidOn: Day; amount: number; reference: string };
  evaluations: OfRequest &
    Record<Criterion, number> & {
      id: string;
      supplierId: string;
      averageTenths: number;
      comment: string | null;
      evaluatorId: string;
    };
  decisions: {
    requestSeq: number;
    id: string;
    stage: Stage;
    actorId: string;
    outcome: Outcome;
    comment: string | null;
    at: Instant;
  };
  timeline: ChainLink & { requestSeq: number };
  tasks: OfRequest & {
    /** The person, role or role in a department under which it is looked up. */
    queue: string;
    action: TaskAction;
    stage: WorkingStage;
    role: Role | null;
    personId: string | null;
    department: string | null;
    excludedId: string | null;
    amount: number | null;
    currency: string | null;
    opensOn: Day | null;
    closesAfter: Day | null;
    since: Instant;
  };
  /** Every pre-approver that a request has waited for. */
  routings: {
    requestSeq: number;
    userId: string;
    /** The person's own department may not show it, so their list has to look here. */
    fromElsewhere: Bit;
  };
  idempotencyKeys: { userId: string; key: string; operation: string; requestId: string; createdAt: Instant };

  files: {
    id: string;
    requestSeq: number | null;
    attachedTo: string | null;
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
    title: string;
    body: string;
    read: Bit;
    createdAt: Instant;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
