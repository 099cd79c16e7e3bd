import { z } from 'zod';

export const buttonsNamed = <const Names extends readonly string[]>(names: Names) =>
  z.array(
    z.object({
      name: z.enum(names),
      enabled: z.boolean(),
      code: z.string().optional(),
      /** Why it is disabled, fit to show. */
      reason: z.string().optional(),
    }),
  );

export interface Button<Name extends string> {
  name: Name;
  enabled: boolean;
  code?: string;
  reason?: string;
}
