import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { comment, MAX_LINES, tooManyLines } from '../model/action-inputs';
import { OrderLineView } from '../model/timeline';
import { ORDER_ACTIONS } from '../model/vocabulary';
import { buttonsNamed } from '../schemas/buttons';
import * as field from '../schemas/fields';

/** A field that is left out stays as the detail's `order` shows it. */
export const OrderInput = z
  .object({
    deliverTo: field.paragraph(400),
    deliverBy: field.day(),
    paymentTerms: field.line(200),
    quoteReference: field.line(80),
  })
  .partial();
export type OrderInput = z.infer<typeof OrderInput>;

export const ConfirmationInput = z.object({ deliveryOn: field.day(), comment });
export type ConfirmationInput = z.infer<typeof ConfirmationInput>;

export type OrderAnswer = ConfirmationInput | { problem: string };

const ChangedLine = z.object({
  lineId: field.id(),
  quantity: field.fine(field.notNegative(fieldError('field.enterQuantity'))),
  unitPrice: field.fine(field.notNegative(fieldError('field.enterPrice'))).nullish(),
});

export const OrderChangeInput = z.object({
  amount: field.positive(fieldError('field.enterAmount')).describe('The new total, in the order’s currency.'),
  recoverableTax: field
    .notNegative(fieldError('field.enterTax'))
    .nullish()
    .describe('It keeps its share of the total if left out.'),
  lines: field
    .list(ChangedLine, MAX_LINES, { missing: fieldError('ordering.listLines'), tooMany: tooManyLines })
    .optional()
    .describe('Lines that are left out stay as they are.'),
  comment,
});
export type OrderChangeInput = z.infer<typeof OrderChangeInput>;

export const ChangeDecisionInput = z.object({
  outcome: z.enum(['approved', 'rejected'], fieldError('ordering.outcomeValues')),
  comment,
});

export const EndOrderInput = z.object({
  comment,
  tellSupplier: field.flag.optional().describe('Mails the supplier what is cancelled, and the comment.'),
});
export type EndOrderInput = z.infer<typeof EndOrderInput>;

export const OrderContentView = z.object({
  amount: z.string(),
  currency: z.string(),
  recoverableTax: z.string().nullable(),
  /** Below 0 it is a discount. Null unless every line has a price. */
  freight: z.string().nullable(),
  lines: z.array(OrderLineView),
});
export type OrderContentView = z.infer<typeof OrderContentView>;

const ChangeView = OrderContentView.extend({
  id: z.string(),
  comment: z.string(),
  proposedBy: z.string(),
  proposedAt: z.string(),
});

/** Delivery dates that were moved after they had passed, oldest first. */
export const MissedDates = z.array(z.object({ dueOn: z.string(), movedOn: z.string() }));

export const OrderView = z.object({
  deliverTo: z.string(),
  deliverBy: z.string(),
  paymentTerms: z.string(),
  quoteReference: z.string(),
  placedOn: z.string().nullable(),
  mailedTo: z.string().nullable(),
  /** Where sending it would go. */
  supplierEmail: z.string().nullable(),
  /** Neither mailed nor marked, while nothing has arrived. */
  notOrderedYet: z.boolean(),
  /** The day that lateness counts from. It is `deliverBy` once a buyer has confirmed that. */
  dueOn: z.string(),
  /** It includes the days by which earlier dates were missed. */
  daysLate: z.number(),
  missedDates: MissedDates,
  /** The newest. */
  revision: z.number(),
  /** The last that was mailed or marked as ordered, or 0. A later one is "Not sent yet". */
  sentRevision: z.number(),
  /** When a mail first asked the supplier to confirm the sent revision. */
  confirmationAskedOn: z.string().nullable(),
  confirmedDeliveryOn: z.string().nullable(),
  supplierProblem: z.string().nullable(),
  /** The total that holds now. The quantities and prices are in the request's lines. */
  price: OrderContentView.omit({ lines: true }),
  /** The change that waits for approval. */
  change: ChangeView.nullable(),
  endedOn: z.string().nullable(),
  /** The request that was started for what is missing. */
  reorderId: z.string().nullable(),
  actions: buttonsNamed(ORDER_ACTIONS),
});
export type OrderView = z.infer<typeof OrderView>;
