import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { Signatures } from '../../approval/schemas';
import { NamedBudget, RequestBudget } from '../../budgets/schemas';
import { DeliveryView, ReturnView } from '../../deliveries/schemas';
import { EvaluationView } from '../../evaluation/schemas';
import { FinanceView } from '../../finance/view-schemas';
import { WORKING_STAGES } from '../../model/stages-and-statuses';
import { TimelineEntry } from '../../model/timeline';
import { REQUEST_ACTIONS } from '../../model/vocabulary';
import { Warning } from '../../model/warning';
import { OrderView } from '../../orders/schemas';
import { ROLES } from '../../people/person';
import { ListedRenewal, RenewalLink, RenewalView } from '../../renewals/schemas';
import { FileItem } from '../../requests/file-schemas';
import { LineView, ListedRequest, RequestRow } from '../../requests/schemas';
import { ReviewView } from '../../reviews/schemas';
import { buttonsNamed } from '../../schemas/buttons';
import { Acting, AmountSchema, Named, parameter } from '../../schemas/common';
import * as field from '../../schemas/fields';
import { OfferView } from '../../sourcing/offer-schemas';
import { SupplierProposal } from '../../sourcing/proposal-schemas';
import { QuotesView } from '../../sourcing/quote-schemas';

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

export const RequestDetail = ListedRequest.extend({
  /** The other requests of a split or a reorder that the viewer may see. */
  linked: z.array(
    RequestRow.pick({ id: true, number: true, stage: true, status: true, total: true }).extend({
      orderEndedOn: z.string().nullable(),
    }),
  ),
  /** While something waits to be signed: its total together with the linked requests, which is what a limit must cover. */
  linkedTotal: AmountSchema.nullable(),
  department: z.string(),
  categoryId: z.string().nullable(),
  category: Named.nullable(),
  suggestedSupplierId: z.string().nullable(),
  suggestedSupplier: Named.extend({ active: z.boolean() }).nullable(),
  renewsOn: z.string().nullable(),
  noticeDays: z.number().nullable(),
  renewal: RenewalView.nullable().describe('Null for a purchase that does not renew.'),
  renewalOf: RenewalLink.nullable().describe('The request that this one renews.'),
  justification: z.string(),
  lines: z.array(LineView),
  offers: z.array(OfferView),
  /** Currencies that lack a rate, so that no offer is marked as the cheapest. */
  missingRates: z.array(z.string()),
  quotes: QuotesView,
  supplierProposals: z.array(SupplierProposal).describe('The viewer’s own. Administrators also get those that wait.'),
  reviews: z.array(ReviewView),
  /** Null unless a final approval or an excess waits for two. */
  signatures: Signatures.nullable(),
  /** Null before final approval. */
  order: OrderView.nullable(),
  deliveries: z.array(DeliveryView),
  returns: z.array(ReturnView),
  finance: FinanceView.nullable(),
  evaluation: EvaluationView.nullable(),
  files: z.array(FileItem),
  timeline: z.array(TimelineEntry),
  actions: buttonsNamed(REQUEST_ACTIONS),
  /** The viewer sees it only as an auditor, and so can neither comment nor attach a file. */
  readOnly: z.boolean(),
  waitingFor: WaitingFor,
  warnings: z.array(Warning),
  /** Null for people who are only requesters, and where the cost centre has none. */
  budget: RequestBudget.nullable(),
  /** The name of the financial year that it counts against, if that is because it is needed then. */
  laterBudgetYear: z.string().nullable(),
});
export type RequestDetail = z.infer<typeof RequestDetail>;

export const Home = z.object({
  /** By the stage of the work: a prepayment counts under `finance` while its request is in `delivery`. */
  waiting: z.record(z.enum(WORKING_STAGES), z.number()),
  /** Counts a request once even if it needs this person for two things. */
  waitingTotal: z.number(),
  oldestWaitingSince: z.string().nullable(),
  /** The request that has waited longest for this person. */
  oldestWaiting: ListedRequest.nullable(),
  renewals: z.array(ListedRenewal).describe('Those that are due for this person to answer, the earliest notice first.'),
  accountsToConfirm: z.number().describe('How many suppliers’ bank accounts this person may confirm.'),
  recent: z.array(ListedRequest),
  unread: z.number(),
  /** Of the cost centres of the person's department, together. */
  budget: NamedBudget.nullable(),
});
export type Home = z.infer<typeof Home>;

export const MAX_SKIPPED = 50;

const SkippedIds = z.array(field.id()).max(MAX_SKIPPED, fieldError('batch.tooLarge', { max: MAX_SKIPPED }));

export const NextRequestQuery = z.object({
  skip: parameter(
    z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(SkippedIds),
  ).describe('The ids of requests to pass over, separated by commas.'),
});

export const NextRequest = z.object({ request: ListedRequest.nullable() });
export type NextRequest = z.infer<typeof NextRequest>;
