import { fieldError } from '@countersign/messages';
import * as z from 'zod';

export const MAIL_TIMINGS = ['at_once', 'daily'] as const;

/** Whether a person is mailed each notification at once, or gets one mail each working day. */
export const MailChoice = z.object({
  timing: z.enum(MAIL_TIMINGS, fieldError('field.useOneOf', { values: MAIL_TIMINGS })),
});
export type MailChoice = z.infer<typeof MailChoice>;
