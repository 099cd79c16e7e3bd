import * as z from 'zod';
import { AmountSchema, Named } from '../schemas/common';
import { STAGES, TIMELINE_KINDS } from './vocabulary';
import { Warning } from './warning';

export const Authority = z.object({
  /** Null is unlimited. */
  limit: AmountSchema.nullable(),
  /** How many units of the amount's currency one unit of `converted`'s bought. */
  rate: z.string().nullable(),
  converted: AmountSchema.nullable(),
});
export type Authority = z.infer<typeof Authority>;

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
  /** Those that the decider was shown. */
  warnings: z.array(Warning.pick({ code: true, message: true })).optional(),
  advancePercent: z.string().optional(),
  tolerancePercent: z.string().optional(),
  issuedOn: z.string().optional(),
  /** Those that a payment, a credit note or an acceptance is for. */
  invoiceIds: z.array(z.string()).optional(),
  sharedInvoice: z.boolean().optional(),
  sharedTotal: AmountSchema.optional(),
  /** It looked like a duplicate, and finance said that it is not. */
  differentInvoice: z.boolean().optional(),
  /** Finance said that no more invoices will come. */
  lastInvoice: z.boolean().optional(),
  average: z.string().optional(),
  files: z.array(z.object({ id: z.string(), name: z.string(), sha256: z.string() })).optional(),
});
export type TimelineEntry = z.infer<typeof TimelineEntry>;
