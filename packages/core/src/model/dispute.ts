import * as z from 'zod';

/** Why finance holds an invoice, or all payments to a supplier. */
export const Dispute = z.object({
  reason: z.string(),
  /** The day on which it was put on hold, or last kept on hold. */
  heldOn: z.string(),
});
export type Dispute = z.infer<typeof Dispute>;
