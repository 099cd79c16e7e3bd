import { z } from 'zod';
import { INVITATION_STATUSES, ITEM_ACTIONS, QUOTE_ACTIONS } from '../purchase/vocabulary';
import { buttonsNamed } from './buttons';
import { Named } from './common';
import * as field from './fields';
import { fileIds } from './request-inputs';

export const MOST_INVITED_AT_ONCE = 20;

export const InvitationInput = z.object({
  supplierIds: field
    .list(field.id('Choose a supplier'), MOST_INVITED_AT_ONCE, {
      missing: 'Choose at least one supplier',
      tooMany: `Invite at most ${MOST_INVITED_AT_ONCE} suppliers at once`,
    })
    .refine((ids) => ids.length > 0, 'Choose at least one supplier')
    .transform((ids) => [...new Set(ids)]),
  replyBy: field.day(),
  message: field.clearable(field.paragraph()),
  fileIds,
});
export type InvitationInput = z.infer<typeof InvitationInput>;

export const InvitationView = z.object({
  id: z.string(),
  supplierId: z.string(),
  supplier: Named,
  replyBy: z.string(),
  status: z.enum(INVITATION_STATUSES),
  /** Its link still works. */
  live: z.boolean(),
  /** The supplier has not answered, and still may. */
  awaited: z.boolean(),
  offerId: z.string().nullable(),
  invitedAt: z.string(),
  remindedAt: z.string().nullable(),
  actions: buttonsNamed(ITEM_ACTIONS.invitations),
});
export type InvitationView = z.infer<typeof InvitationView>;

export const QuotesView = z.object({ invitations: z.array(InvitationView), actions: buttonsNamed(QUOTE_ACTIONS) });
export type QuotesView = z.infer<typeof QuotesView>;
