import * as z from 'zod';
import {
  DELIVERY_STATUSES,
  ITEM_ACTIONS,
  OFFER_STATUSES,
  REQUEST_ACTIONS,
  STAGES,
  STATUSES,
  WORKING_STAGES,
} from '../purchase/vocabulary';
import { ROLES } from '../people/person';
import { NamedBudget, RequestBudget } from './budgets';
import { buttonsNamed } from './buttons';
import { Acting, AmountSchema, Named } from './common';
import { FileItem } from './files';
import { FinanceView, Signatures } from './finance-views';
import { OrderView } from './orders';
import { QuotesView } from './quotes';
import { TimelineEntry } from './timeline';
import { Assessment, Warning } from './warnings';

export const RequestRow = z.object({
  id: z.string(),
  number: z.string(),
  title: z.string(),
  requesterId: z.string(),
  requester: Named,
  costCentre: z.string(),
  currency: z.string(),
  neededBy: z.string(),
  stage: z.enum(STAGES),
  status: z.enum(STATUSES),
  estimatedTotal: z.string(),
  /** The estimate until an offer is selected, then that offer's amount. */
  total: AmountSchema,
  selectedOfferId: z.string().nullable(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type RequestRow = z.infer<typeof RequestRow>;

export const LineView = z.object({
  id: z.string(),
  requestId: z.string(),
  description: z.string(),
  quantity: z.string(),
  unit: z.string(),
  estUnitPrice: z.string(),
  total: z.string(),
  receivedQty: z.string(),
  outstandingQty: z.string(),
});
export type LineView = z.infer<typeof LineView>;

export const OfferView = z.object({
  id: z.string(),
  requestId: z.string(),
  supplierId: z.string(),
  supplier: Named.extend({ active: z.boolean(), avgScore: z.string().nullable(), evaluationCount: z.number() }),
  amount: z.string(),
  currency: z.string(),
  recoverableTax: z.string().nullable(),
  /** The share that may be paid before the goods arrive, from 0 to 100. */
  advancePercent: z.string(),
  /** The amount in the company's currency; null without a rate. */
  converted: z.string().nullable(),
  /** How many units of the offer's currency one of the company's buys: today, or at final approval once that is given. */
  rate: z.string().nullable(),
  leadTimeDays: z.number(),
  validUntil: z.string(),
  reference: z.string().nullable(),
  notes: z.string().nullable(),
  status: z.enum(OFFER_STATUSES),
  createdBy: z.string(),
  cheapest: z.boolean(),
  /** How much more than the cheapest it costs, recoverable tax aside. Null where it is not compared. */
  aboveCheapest: AmountSchema.nullable(),
  expired: z.boolean(),
  /** Its supplier took the quote back. That stays so if a buyer reinstates the offer. */
  withdrawn: z.boolean(),
  /** The request's budget and warnings with this offer. Null unless the viewer can select it. */
  ifSelected: Assessment.nullable(),
  actions: buttonsNamed(ITEM_ACTIONS.offers),
});
export type OfferView = z.infer<typeof OfferView>;

export const DeliveryView = z.object({
  id: z.string(),
  requestId: z.string(),
  deliveredOn: z.string(),
  noteNumber: z.string(),
  status: z.enum(DELIVERY_STATUSES),
  lines: z.array(z.object({ lineId: z.string(), receivedQty: z.string() })),
  comment: z.string().nullable(),
  recordedBy: z.string(),
  voided: z.boolean(),
  actions: buttonsNamed(ITEM_ACTIONS.deliveries),
});
export type DeliveryView = z.infer<typeof DeliveryView>;

export const EvaluationView = z.object({
  id: z.string(),
  requestId: z.string(),
  supplierId: z.string(),
  quality: z.number(),
  timeliness: z.number(),
  price: z.number(),
  communication: z.number(),
  average: z.string(),
  comment: z.string().nullable(),
  evaluatorId: z.string(),
});
export type EvaluationView = z.infer<typeof EvaluationView>;

export const WaitingFor = z.object({
  people: z.array(Acting),
  roles: z.array(z.enum(ROLES)),
  /** Null once nothing is left to do. */
  since: z.string().nullable(),
  /** Why the next step cannot be completed, when that is so, and what an administrator can do about it. */
  stuck: z.string().nullable(),
  /** If it is stuck only because someone is away: who, and their last day away. */
  away: Named.extend({ until: z.string() }).nullable(),
});
export type WaitingFor = z.infer<typeof WaitingFor>;

export const RequestDetail = RequestRow.extend({
  department: z.string(),
  justification: z.string(),
  lines: z.array(LineView),
  offers: z.array(OfferView),
  /** Currencies that lack a rate, so that no offer is marked as the cheapest. */
  missingRates: z.array(z.string()),
  quotes: QuotesView,
  /** Null unless a final approval or an excess waits for two. */
  signatures: Signatures.nullable(),
  /** Null before final approval. */
  order: OrderView.nullable(),
  deliveries: z.array(DeliveryView),
  finance: FinanceView.nullable(),
  evaluation: EvaluationView.nullable(),
  files: z.array(FileItem),
  timeline: z.array(TimelineEntry),
  actions: buttonsNamed(REQUEST_ACTIONS),
  waitingFor: WaitingFor,
  warnings: z.array(Warning),
  /** Null for people who are only requesters, and where the cost centre has none. */
  budget: RequestBudget.nullable(),
});
export type RequestDetail = z.infer<typeof RequestDetail>;

export const Home = z.object({
  /** By the stage of the work: a prepayment counts under `finance` while its request is in `delivery`. */
  waiting: z.record(z.enum(WORKING_STAGES), z.number()),
  /** Counts a request once even if it needs this person for two things. */
  waitingTotal: z.number(),
  oldestWaitingSince: z.string().nullable(),
  recent: z.array(RequestRow),
  unread: z.number(),
  /** Of the cost centres of the person's department, together. */
  budget: NamedBudget.nullable(),
});
export type Home = z.infer<typeof Home>;
