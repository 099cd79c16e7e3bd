import * as z from 'zod';
import { Named } from './common';

export const Availability = z.object({
  enabled: z.boolean(),
  code: z.string().optional(),
  /** Why it is disabled, fit to show. */
  reason: z.string().optional(),
  /** Set when it would be done as this person's deputy. */
  onBehalfOf: Named.optional(),
});
export type Availability = z.infer<typeof Availability>;

export const buttonsNamed = <const Names extends readonly string[]>(names: Names) =>
  z.array(z.object({ name: z.enum(names), ...Availability.shape }));

export interface Button<Name extends string> extends Availability {
  name: Name;
}
