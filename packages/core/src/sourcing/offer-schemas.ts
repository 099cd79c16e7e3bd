import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { Assessment } from '../budgets/schemas';
import { comment, fileIds, MAX_LINES, tooManyLines, warningCodes } from '../model/action-inputs';
import { ITEM_ACTIONS, OFFER_STATUSES } from '../model/vocabulary';
import { Availability, buttonsNamed } from '../schemas/buttons';
import { AmountSchema, Named } from '../schemas/common';
import * as field from '../schemas/fields';

const LEAD_TIMES = fieldError('sourcing.leadTime');

export const OfferLineInput = z.object({
  lineId: field.id(),
  unitPrice: field.fine(field.notNegative(fieldError('field.enterPrice'))).describe('Without recoverable tax.'),
  quantity: field
    .fine(field.positive(fieldError('field.enterQuantity')))
    .optional()
    .describe('More than was asked for, where packs require it.'),
});

const OfferFields = z.object({
  supplierId: field.id(fieldError('sourcing.chooseSupplier')),
  amount: field.positive(fieldError('field.enterAmount')),
  currency: field.currency,
  leadTimeDays: field
    .decimal(LEAD_TIMES)
    .transform(Number)
    .pipe(z.int(LEAD_TIMES).min(0, LEAD_TIMES).max(365, LEAD_TIMES)),
  validUntil: field.day(),
  recoverableTax: field.notNegative(fieldError('field.enterTax')).nullish(),
  lines: field
    .list(OfferLineInput, MAX_LINES, { missing: fieldError('sourcing.listPrices'), tooMany: tooManyLines })
    .nullish(),
  advancePercent: field.percent.nullish(),
  reference: field.clearable(field.line(80)),
  notes: comment,
  fileIds,
});

export const OfferInput = OfferFields.superRefine(field.amountsInCurrency('amount', 'recoverableTax'));
export type OfferInput = z.infer<typeof OfferInput>;

export const OfferChange = OfferFields.partial().extend({
  status: z.enum(['received', 'shortlisted', 'declined'], fieldError('sourcing.statusValues')).optional(),
});
export type OfferChange = z.infer<typeof OfferChange>;

export const LastLeadTime = z.object({
  leadTimeDays: z.number().nullable().describe('Null if the supplier has never made an offer.'),
});
export type LastLeadTime = z.infer<typeof LastLeadTime>;

export const SelectionInput = z.object({
  offerId: field.id(fieldError('sourcing.chooseOffer')),
  reason: comment,
  approve: field.flag.optional().describe('Gives the final approval too. If that is refused, nothing is selected.'),
  comment: comment.describe('For that final approval.'),
  seenOfferWarnings: warningCodes.describe('Like `seenWarnings`, for the warnings in the offer’s `ifSelected`'),
});
export type SelectionInput = z.infer<typeof SelectionInput>;

const SplitPart = z.object({
  lineIds: field
    .list(field.id(), MAX_LINES, { missing: fieldError('sourcing.chooseLines'), tooMany: tooManyLines })
    .refine((ids) => ids.length > 0, fieldError('sourcing.chooseLines')),
});

export const SplitInput = z.object({
  parts: field
    .list(SplitPart, MAX_LINES, { missing: fieldError('sourcing.chooseLines'), tooMany: tooManyLines })
    .refine((parts) => parts.length > 0, fieldError('sourcing.chooseLines'))
    .describe('Each part becomes a request. At least one line stays.'),
});
export type SplitInput = z.infer<typeof SplitInput>;

export const OfferLineView = z.object({
  lineId: z.string(),
  quantity: z.string(),
  unitPrice: z.string(),
  total: z.string(),
  /** No other offer in the comparison has this line for less. */
  lowest: z.boolean(),
});
export type OfferLineView = z.infer<typeof OfferLineView>;

export const OfferView = z.object({
  id: z.string(),
  requestId: z.string(),
  supplierId: z.string(),
  supplier: Named.extend({
    active: z.boolean(),
    avgScore: z.string().nullable(),
    evaluationCount: z.number(),
    paymentDays: z.number().nullable(),
  }),
  amount: z.string(),
  currency: z.string(),
  recoverableTax: z.string().nullable(),
  /** Empty for an offer that states only its total. */
  lines: z.array(OfferLineView),
  /** It has no price for some lines, so it cannot be selected. */
  incomplete: z.boolean(),
  /** What the total holds besides its lines and recoverable tax. Below 0 it is a discount. Null without prices by line. */
  freight: z.string().nullable(),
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
  /** While it is open: its amount together with the linked requests. Null if they add nothing. */
  linkedTotal: AmountSchema.nullable(),
  expired: z.boolean(),
  /** Its supplier took the quote back. That stays so if a buyer reinstates the offer. */
  withdrawn: z.boolean(),
  /** The request's budget and warnings with this offer. Null unless the viewer can select it. */
  ifSelected: Assessment.nullable(),
  /** Whether the viewer could give the final approval as they select it. Null unless they can select it. */
  approvalIfSelected: Availability.extend({ firstOfTwo: z.boolean() }).nullable(),
  /** There is no other offer to compare it with, and no invited supplier has yet to answer. */
  sole: z.boolean(),
  actions: buttonsNamed(ITEM_ACTIONS.offers),
});
export type OfferView = z.infer<typeof OfferView>;
