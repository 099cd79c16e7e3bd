import type { Language } from '@countersign/messages';
import type { Instant } from '../calendar';
import type { Rates } from '../money/exchange';
import type { Decimal } from '../money/money';
import type { Actor, DeputySchedule } from '../people/deputies';
import type { Person } from '../people/person';
import type { CheckResult } from '../refusal';
import type { Named } from '../schemas/common';
import type { CodingLists } from './coding';
import type { Dispute } from './dispute';
import type { Purchase } from './purchase';
import type { ReviewRule } from './review';
import type { Task } from './task';

export interface SupplierData {
  id: string;
  name: string;
  email: string | null;
  paymentDays: number | null;
  /** Null is the company's. */
  language: Language | null;
  active: boolean;
  avgScore: Decimal | null;
  evaluationCount: number;
  /** Set while finance holds all payments to it. */
  dispute: Dispute | null;
  /** Its payment days in words, if it has any. */
  paymentTerms?: string;
}

/** The company's people, rates and policy at one moment. */
export interface CompanyData extends DeputySchedule, CodingLists {
  now: Instant;
  timeZone: string;
  language: Language;
  address: string;
  paymentTerms: string;
  currency: string;
  rates: Rates;
  ratesUpdatedAt: Readonly<Record<string, Instant>>;
  invoiceTolerancePercent: Decimal;
  secondApprovalAbove: Decimal | null;
  warnAbove: Decimal;
  financialYearStartMonth: number;
  /** From a cost centre's caseless code to the coming years in which it has a budget. */
  laterBudgets: ReadonlyMap<string, readonly number[]>;
  roleHolders: readonly Person[];
  categories: ReadonlyMap<string, Named & { active: boolean; ledgerAccountId: string | null }>;
  reviewRules: readonly ReviewRule[];
  /** Each cost centre's owner, by the caseless spelling of its code. */
  ownerIds: ReadonlyMap<string, string>;
}

/** All that the rules need to know beyond the purchase, since they look nothing up. */
export interface RuleData extends CompanyData {
  requester: Person;
  /** Only the suppliers that the purchase or the action's input refers to. */
  suppliers: readonly SupplierData[];
  /** The tasks as the last change saved them. A task that is still open takes its waiting time from here. */
  storedTasks: readonly Task[];
  newId: () => string;
}

export interface ActionContext {
  purchase: Purchase;
  actor: Actor;
  data: RuleData;
  /** The offer, invitation, delivery, invoice or payment that is acted on. */
  itemId?: string;
}

export type Guard = (context: ActionContext) => CheckResult;
