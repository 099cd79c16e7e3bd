import * as z from 'zod';

export const MAIL_TIMINGS = ['at_once', 'daily'] as const;

/** Whether a person is mailed each notice, or gets only the one mail a working day. */
export const MailChoice = z.object({ timing: z.enum(MAIL_TIMINGS, 'Use at_once or daily') });
export type MailChoice = z.infer<typeof MailChoice>;
