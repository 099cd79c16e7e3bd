import type { Message, Translate } from '@countersign/messages';
import * as z from 'zod';
import { toAmount } from '../money/money';
import { Acting, AmountSchema, Named } from '../schemas/common';
import type { Purchase } from './purchase';
import type { Review, ReviewApproval } from './review';
import { STAGES } from './stages-and-statuses';
import { HOLD_CAUSES, TIMELINE_KINDS } from './vocabulary';
import { Warning } from './warning';

export const Authority = z.object({
  /** Null is unlimited. */
  limit: AmountSchema.nullable(),
  /** The exchange rate used: units of the amount's currency per unit of `converted`'s currency. */
  rate: z.string().nullable(),
  converted: AmountSchema.nullable(),
});
export type Authority = z.infer<typeof Authority>;

export const OrderLineView = z.object({ lineId: z.string(), quantity: z.string(), unitPrice: z.string().nullable() });

const SplitOffer = z.object({
  id: z.string(),
  supplierId: z.string(),
  amount: AmountSchema,
  advancePercent: z.string(),
  /** The people who had entered or corrected the offer. */
  authors: z.array(Named),
});

export const ReviewApprovalView = z.object({
  by: Acting,
  amount: AmountSchema.describe('Without recoverable tax, and together with any linked requests.'),
  ownAmount: AmountSchema.optional().describe('The same without the linked requests, if they added to it.'),
  isPreApproval: z.boolean(),
});

const SealedDiscount = z.object({ id: z.string(), invoiceId: z.string(), number: z.string(), amount: AmountSchema });

const SealedCodingRow = z.object({
  ledgerAccountId: z.string().nullable(),
  taxCodeId: z.string().nullable(),
  amount: z.string(),
  tax: z.string(),
});

const SealedFile = z.object({ id: z.string(), name: z.string(), sha256: z.string() });
export const NumberedRequest = z.object({ id: z.string(), number: z.string() });
export type NumberedRequest = z.infer<typeof NumberedRequest>;

export const TimelineEntry = z.object({
  kind: z.enum(TIMELINE_KINDS),
  /** The stage in which it happened. */
  stage: z.enum(STAGES),
  /** A person, or a supplier that answered by link. */
  actor: Named,
  onBehalfOf: Named.optional(),
  at: z.string(),
  comment: z.string().optional(),
  /** The offer, delivery, invoice or payment concerned. */
  itemId: z.string().optional(),
  /** What people call that item: its supplier, number or reference. */
  subject: z.string().optional(),
  supplierId: z.string().optional(),
  amount: AmountSchema.optional(),
  validUntil: z.string().optional(),
  /** The day by which a quote or a delivery is asked for. */
  dueOn: z.string().optional(),
  authority: Authority.optional(),
  /** The amount together with the linked requests, which is what the signer's limit covered. */
  linkedTotal: AmountSchema.optional(),
  /** The quantities and prices that were approved or changed. */
  lines: z.array(OrderLineView).optional(),
  /** The requests that a split or a reorder made, or the one that this was made from. */
  requests: z.array(NumberedRequest).optional(),
  renewsOn: z.string().optional(),
  noticeDays: z.number().optional(),
  /** On a first entry: the request that this one renews. */
  renewalOf: NumberedRequest.optional(),
  /** The request that was submitted to renew this one. */
  renewedAs: NumberedRequest.optional(),
  /** The offers to which a split gave a new total. */
  offers: z.array(SplitOffer).optional(),
  /** The pre-approval that a linked request keeps from the one that it was made from. */
  preApproval: z
    .object({ actor: Named, onBehalfOf: Named.optional(), at: z.string(), amount: AmountSchema.optional() })
    .optional(),
  category: Named.optional(),
  /** The reviews that were given, that a signature relied on, or that a linked request keeps. */
  reviews: z.array(ReviewApprovalView.extend({ ruleId: z.string().nullable(), name: z.string() })).optional(),
  /** All that the request keeps afterwards, open or given, if that has changed since the entry before. */
  askedReviews: z
    .array(z.object({ ruleId: z.string().nullable(), name: z.string(), approval: ReviewApprovalView.nullable() }))
    .optional(),
  /** The order's revision afterwards, if it is past the first. */
  revision: z.number().optional(),
  returned: z.array(z.object({ lineId: z.string(), quantity: z.string() })).optional(),
  replacement: z.boolean().optional(),
  /** The supplier was to be mailed that the order has ended. */
  tellSupplier: z.boolean().optional(),
  /** The warnings that the decider was shown. */
  warnings: z.array(Warning.pick({ code: true, message: true })).optional(),
  advancePercent: z.string().optional(),
  tolerancePercent: z.string().optional(),
  /** On a final approval against a later year's budget: the day on which the purchase is needed. */
  budgetDay: z.string().optional(),
  issuedOn: z.string().optional(),
  /** Those that a payment, a credit note or an acceptance is for. */
  invoiceIds: z.array(z.string()).optional(),
  sharedInvoice: z.boolean().optional(),
  sharedTotal: AmountSchema.optional(),
  /** It looked like a duplicate, and finance said that it is not. */
  differentInvoice: z.boolean().optional(),
  /** Finance said that no more invoices will come. */
  lastInvoice: z.boolean().optional(),
  directDebit: z.boolean().optional(),
  discountPercent: z.string().optional(),
  discountUntil: z.string().optional(),
  /** The invoice keeps the hold of the voided one that it replaces. The comment is the reason. */
  keepsHold: z.boolean().optional(),
  /** The payment that was recorded with an invoice that was already paid. */
  payment: z.object({ id: z.string(), amount: AmountSchema }).optional(),
  /** What held a payment that was recorded all the same, because the money had left. */
  despite: z.array(z.enum(HOLD_CAUSES)).optional(),
  beyondApproval: z.boolean().optional(),
  /** The credits for the discounts that a payment took. They are voided with it. */
  discounts: z.array(SealedDiscount).optional(),
  /** The new credits of other payments that settle the same invoices, once a voided payment has given up its discounts. */
  discountsPassedOn: z.array(SealedDiscount.extend({ paymentId: z.string() })).optional(),
  bankFile: z
    .object({ id: z.string(), messageId: z.string(), sha256: z.string() })
    .optional()
    .describe('The file that invoices were sent in. The digest covers its content and the accounts that it pays.'),
  transferItems: z
    .array(z.object({ invoiceId: z.string(), endToEndId: z.string(), amount: AmountSchema, discount: AmountSchema }))
    .optional(),
  /** The transfer that the bank has paid, or has not. */
  endToEndId: z.string().optional(),
  /** The coding rows that these invoices, credit notes and discounts have afterwards. */
  codings: z.array(z.object({ invoiceId: z.string(), rows: z.array(SealedCodingRow) })).optional(),
  average: z.string().optional(),
  files: z.array(SealedFile).optional(),
  original: SealedFile.optional().describe('The incoming invoice that it was recorded or started from.'),
  /** On a request that finance started from an invoice, and on the parts of its split. */
  alreadyInvoiced: z.object({ seller: z.string().nullable(), total: AmountSchema }).optional(),
  /** On a first entry: whoever entered the request for its requester. */
  enteredById: z.string().optional(),
});

/** A sentence of ours is sealed as text and as a message, so that each reader gets it in their own language. */
export type TimelineEntry = Omit<z.infer<typeof TimelineEntry>, 'warnings'> & {
  commentWording?: Message;
  warnings?: Pick<Warning, 'code' | 'message' | 'wording'>[];
};

export function entryInWords(entry: TimelineEntry, t: Translate): TimelineEntry {
  const { commentWording, warnings } = entry;
  if (commentWording) return { ...entry, comment: t(commentWording) };
  if (!warnings) return entry;
  return {
    ...entry,
    warnings: warnings.map(({ code, message, wording }) => ({ code, message: wording ? t(wording) : message })),
  };
}

export const approvalView = ({ amount, ownAmount, ...approval }: ReviewApproval) => ({
  ...approval,
  amount: toAmount(amount),
  ...(ownAmount && { ownAmount: toAmount(ownAmount) }),
});

export const toAskedReviews = (reviews: readonly Review[]) =>
  reviews.map(({ ruleId, name, approval }) => ({ ruleId, name, approval: approval && approvalView(approval) }));

/** The approved ones among these reviews, for a timeline entry. */
export function sealedReviews(all: readonly Review[]): Pick<TimelineEntry, 'reviews'> {
  const reviews = all.flatMap(({ ruleId, name, approval }) =>
    approval ? { ruleId, name, ...approvalView(approval) } : [],
  );
  return reviews.length > 0 ? { reviews } : {};
}

/** A contract's renewal terms, for a timeline entry. */
export function sealedRenewalTerms({ renewsOn, noticeDays }: Pick<Purchase, 'renewsOn' | 'noticeDays'>) {
  return renewsOn === null ? {} : { renewsOn, noticeDays: noticeDays ?? 0 };
}

/** Those who entered or corrected an offer, here or on the request that it was split from. */
export function offerAuthors(offerId: string | undefined, timeline: readonly TimelineEntry[]): Named[] {
  const authors = timeline.flatMap(({ kind, itemId, actor, offers }) => {
    if (kind === 'split_off') return offers?.find(({ id }) => id === offerId)?.authors ?? [];
    return itemId === offerId && (kind === 'offer_added' || kind === 'offer_corrected') ? actor : [];
  });
  return [...new Map(authors.map((author) => [author.id, author])).values()];
}
