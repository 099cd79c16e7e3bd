import * as z from 'zod';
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
  actions: buttonsNamed(ORDER_ACTIONS),
});
export type OrderView = z.infer<typeof OrderView>;
