import { fieldError, fromFieldError, type Translate } from '@countersign/messages';
import * as z from 'zod';

/** The same schema with its errors in words, as a form shows them. */
export function withWordedErrors<Output, Input>(schema: z.ZodType<Output, Input>, t: Translate) {
  return z.transform((input: Input, context): Output => {
    // Zod's own errors are in English, and written for developers.
    const result = schema.safeParse(input, { error: () => fieldError('field.invalid') });
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues)
      context.issues.push({ code: 'custom', input, path, message: t(fromFieldError(message)) });
    return z.NEVER;
  });
}
