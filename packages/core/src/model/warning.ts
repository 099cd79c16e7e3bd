import type { Message } from '@countersign/messages';
import * as z from 'zod';
import { WARNING_CODES } from './vocabulary';

export const Warning = z.object({
  code: z.enum(WARNING_CODES),
  /** A few words, for a chip. */
  title: z.string(),
  /** Why, in a sentence. It never names the other request. */
  message: z.string(),
  /** The other request concerned, if the viewer may see it. */
  request: z.object({ id: z.string(), number: z.string() }).optional(),
});
export type Warning = z.infer<typeof Warning> & {
  /** The message in no language, for the timeline. The API leaves it out. */
  wording?: Message;
};
