import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { comment } from '../model/action-inputs';
import { OUTCOMES } from '../model/vocabulary';
import { Acting } from '../schemas/common';

export const DecisionInput = z.object({ outcome: z.enum(OUTCOMES, fieldError('approval.outcomeValues')), comment });
export type DecisionInput = z.infer<typeof DecisionInput>;

export const Signatures = z.object({
  signed: z.array(Acting.extend({ at: z.string() })),
  canSign: z.array(Acting),
});
export type Signatures = z.infer<typeof Signatures>;
