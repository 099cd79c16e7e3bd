import type { Instant } from '../calendar';
import type { Rates } from '../money/exchange';
import type { Decimal } from '../money/money';
import type { Actor, Cover } from '../people/deputies';
import type { Person } from '../people/person';
import type { Refusal, Verdict } from '../refusal';
import type { TimelineEntry } from '../schemas/timeline';
import type { Purchase } from './purchase';
import type { Task } from './tasks';

export interface SupplierFacts {
  id: string;
  name: string;
  email: string | null;
  active: boolean;
  avgScore: Decimal | null;
  evaluationCount: number;
}

/** How the company stands at one moment. */
export interface CompanyFacts extends Cover {
  now: Instant;
  timeZone: string;
  address: string;
  paymentTerms: string;
  currency: string;
  rates: Rates;
  ratesUpdatedAt: Readonly<Record<string, Instant>>;
  invoiceTolerancePercent: Decimal;
  secondApprovalAbove: Decimal | null;
  warnAbove: Decimal;
  officers: readonly Person[];
}

/** All that the rules need to know beyond the purchase, since they look nothing up. */
export interface Facts extends CompanyFacts {
  requester: Person;
  /** Those that the purchase or the input names. */
  suppliers: readonly SupplierFacts[];
  /** As the last change left them. Only they know since when work has waited. */
  storedTasks: readonly Task[];
  newId: () => string;
}

export interface Situation {
  purchase: Purchase;
  actor: Actor;
  facts: Facts;
  /** The offer, invitation, delivery, invoice or payment that is acted on. */
  itemId?: string;
}

/** What an action does: the fields that it sets, and what the timeline says of it. */
export interface Step {
  ok: true;
  set: Partial<Purchase>;
  event: Omit<TimelineEntry, 'stage' | 'actor' | 'onBehalfOf' | 'at' | 'comment'> & { comment?: string | null };
}

export function step(event: Step['event'], set: Step['set']): Step {
  return { ok: true, set, event };
}

export type Guard = (situation: Situation) => Verdict;
export type Effect<Input> = (situation: Situation, input: Input) => Step | Refusal;
