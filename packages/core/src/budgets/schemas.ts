import * as z from 'zod';
import { Warning } from '../model/warning';

const Use = z.object({ currency: z.string(), spent: z.string(), committed: z.string(), pending: z.string() });

export const Budget = Use.extend({
  /** Null, like `left`, when no budget is set. */
  amount: z.string().nullable(),
  left: z.string().nullable(),
  /** What deactivated cost centres had not used. It is in neither `amount` nor `left`. Null where there is none. */
  withdrawn: z.string().nullable(),
  /** What is in none of the figures above, because its currency has no rate. */
  unrated: z.array(Use),
});
export type Budget = z.infer<typeof Budget>;

/** The budget that a cost centre or a department has in one financial year. */
export const NamedBudget = Budget.extend({
  name: z.string(),
  year: z.number(),
  /** As people say it: `2027`, or `2026–2027` for one that does not start in January. */
  yearName: z.string(),
  amount: z.string(),
  left: z.string(),
});
export type NamedBudget = z.infer<typeof NamedBudget>;

export const RequestBudget = NamedBudget.extend({
  /**
   * What an undecided request would take, and leave: by its selected offer, else its cheapest, else its estimate.
   * Null once it is decided, or while its currency has no rate.
   */
  thisRequest: z.string().nullable(),
  leftAfter: z.string().nullable(),
  /** That currency, while it has no rate. */
  missingRate: z.string().nullable(),
});
export type RequestBudget = z.infer<typeof RequestBudget>;

/** What a purchase would do to its budget, and what its deciders are warned of. */
export const Assessment = z.object({ budget: RequestBudget.nullable(), warnings: z.array(Warning) });
export type Assessment = z.infer<typeof Assessment>;
