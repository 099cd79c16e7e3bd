import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { fileIds, MAX_LINES, tooManyLines } from '../model/action-inputs';
import { Supplier, SupplierInput } from '../model/supplier';
import { NumberedRequest } from '../model/timeline';
import { FileItem } from '../requests/file-schemas';
import { Named } from '../schemas/common';
import * as field from '../schemas/fields';

const typed = field.line(200);

const TypedPrice = z.object({ lineId: field.id(), unitPrice: typed, quantity: typed });

/** An offer as far as it has been typed. It is checked only when it is saved as an offer. */
export const OfferDraft = z
  .object({
    amount: typed,
    currency: typed,
    recoverableTax: typed,
    advancePercent: typed,
    leadTimeDays: typed,
    validUntil: typed,
    reference: typed,
    notes: field.paragraph(4000),
    prices: z.array(TypedPrice),
  })
  .partial();
export type OfferDraft = z.infer<typeof OfferDraft>;

export const OfferDraftInput = z.object({
  offer: OfferDraft.extend({
    prices: field
      .list(TypedPrice, MAX_LINES, { missing: fieldError('sourcing.listPrices'), tooMany: tooManyLines })
      .optional(),
  })
    .strict()
    .optional(),
  fileIds: fileIds.describe('The buyer’s own files. They stay private until the offer is saved.'),
});
export type OfferDraftInput = z.infer<typeof OfferDraftInput>;

export const ProposedSupplierInput = SupplierInput.omit({ active: true, category: true, creditorNumber: true });

export const SupplierProposalInput = OfferDraftInput.extend({
  ...ProposedSupplierInput.shape,
  replacesId: field.id().optional().describe('An earlier proposal of the caller’s, which this one corrects.'),
});
export type SupplierProposalInput = z.infer<typeof SupplierProposalInput>;

/** What adding an offer takes besides its own fields. */
export const FinishedProposal = z.object({
  proposalId: field.id().optional().describe('The supplier proposal whose draft this offer finishes.'),
});
export type FinishedProposal = z.infer<typeof FinishedProposal>;

export const ProposedSupplier = Supplier.pick({
  name: true,
  taxNumber: true,
  email: true,
  address: true,
  paymentDays: true,
});
export type ProposedSupplier = z.infer<typeof ProposedSupplier>;

export const SupplierProposal = z.object({
  id: z.string(),
  status: z.enum(['waiting', 'accepted', 'declined']),
  details: ProposedSupplier,
  proposedBy: Named,
  supplier: Supplier.nullable().describe('The one that an administrator added or chose.'),
  comment: z.string().nullable().describe('Why it was declined.'),
  offer: OfferDraft.nullable().describe('Null for anyone but the buyer who typed it.'),
  files: z.array(FileItem),
});
export type SupplierProposal = z.infer<typeof SupplierProposal>;

/** One supplier, however many buyers proposed it. */
export const WaitingSupplier = z.object({
  id: z.string().describe('Of its first proposal. The answer to any of them goes to all.'),
  details: ProposedSupplier,
  proposedAt: z.string(),
  proposals: z.array(z.object({ id: z.string(), proposedBy: Named, request: NumberedRequest })),
  listed: Supplier.nullable().describe('A supplier with the same tax number or name, such as a deactivated one.'),
});
export type WaitingSupplier = z.infer<typeof WaitingSupplier>;

export const ProposalAcceptance = z.object({
  supplier: SupplierInput.omit({ active: true }).optional().describe('Corrected details, in place of those proposed.'),
  supplierId: field
    .id(fieldError('sourcing.chooseSupplier'))
    .optional()
    .describe('A listed supplier. None is added then.'),
});
export type ProposalAcceptance = z.infer<typeof ProposalAcceptance>;
