import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { InvoiceIds } from '../finance/input-schemas';
import { CommentInput } from '../model/action-inputs';
import { NumberedRequest } from '../model/timeline';
import { TRANSFER_STATUSES } from '../model/vocabulary';
import { BatchItem, BatchRefusal, MAX_REQUESTS_TO_PAY } from '../schemas/batches';
import { AmountSchema, Named } from '../schemas/common';
import * as field from '../schemas/fields';

const MOST_INVOICES = 2000;

const BankFilePayment = BatchItem.extend({ invoiceIds: InvoiceIds });
export type BankFilePayment = z.infer<typeof BankFilePayment>;

const TOO_LARGE = fieldError('bankFile.tooLarge', { invoices: MOST_INVOICES, requests: MAX_REQUESTS_TO_PAY });

export const BankFileInput = z.object({
  executeOn: field.day().describe('The day on which the bank is to pay. It decides which discounts are taken.'),
  payments: field
    .list(BankFilePayment, MAX_REQUESTS_TO_PAY, { missing: fieldError('bankFile.tickInvoices'), tooMany: TOO_LARGE })
    .refine((payments) => payments.length > 0, fieldError('bankFile.tickInvoices'))
    .refine((payments) => payments.flatMap(({ invoiceIds }) => invoiceIds).length <= MOST_INVOICES, TOO_LARGE)
    .refine(
      (payments) => new Set(payments.map(({ requestId }) => requestId)).size === payments.length,
      fieldError('paying.repeatedRequest'),
    ),
});
export type BankFileInput = z.infer<typeof BankFileInput>;

const UNKNOWN_TRANSFER = fieldError('bankFile.unknownTransfer');

export const ConfirmBankFileInput = z.object({
  paidOn: field.day(),
  failed: field
    .list(field.line(35), MOST_INVOICES, { missing: UNKNOWN_TRANSFER, tooMany: UNKNOWN_TRANSFER })
    .optional()
    .describe('The `endToEndId` of each transfer that the bank did not make. Its invoices are open again.'),
});
export type ConfirmBankFileInput = z.infer<typeof ConfirmBankFileInput>;

export const ReturnTransferInput = CommentInput.extend({
  neverPaid: field.flag
    .optional()
    .describe(
      'It was confirmed by mistake. If a statement shows its debit later, that is recorded and raises an alert.',
    ),
});
export type ReturnTransferInput = z.infer<typeof ReturnTransferInput>;

const ByHandReason = z.enum(['currency', 'country', 'qr_account', 'no_bic', 'no_address', 'name', 'amount']);
export type ByHandReason = z.infer<typeof ByHandReason>;

export const ProposedTransfer = z.object({
  supplier: Named,
  holder: z.string(),
  iban: z.string(),
  bic: z.string().nullable(),
  amount: z.string(),
  currency: z.string(),
  reference: z.string().describe('What the supplier reads on its statement.'),
  byHand: ByHandReason.nullable().describe('Why SEPA cannot carry it. It is then on the list to enter by hand.'),
  newAccount: z.boolean().describe('No earlier transfer had been paid to this account of the supplier.'),
  refundsDue: z
    .array(z.object({ request: NumberedRequest, amount: AmountSchema }))
    .describe('What the supplier owes the company. Empty once the transfer has an outcome.'),
  invoices: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      request: NumberedRequest,
      amount: z.string(),
      discount: z.string(),
    }),
  ),
});
export type ProposedTransfer = z.infer<typeof ProposedTransfer>;

export const BankTransfer = ProposedTransfer.extend({
  endToEndId: z.string(),
  status: z.enum(TRANSFER_STATUSES),
  paidOn: z.string().nullable(),
  accountChanged: z.boolean().describe('It is still at the bank, and the supplier’s confirmed account is now another.'),
  onHold: z.boolean().describe('It is still at the bank, and finance now holds its supplier or one of its invoices.'),
});
export type BankTransfer = z.infer<typeof BankTransfer>;

export const BankFileSummary = z.object({
  id: z.string(),
  messageId: z.string().describe('The name under which the bank knows the file.'),
  status: z.enum(['open', 'confirmed', 'cancelled']),
  executeOn: z.string(),
  madeOn: z.string(),
  madeBy: z.string(),
  downloadedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  closedBy: z.string().nullable(),
  comment: z.string().nullable(),
  sepaCount: z.number().describe('The transfers in the XML file. Without any, there is no such file.'),
  byHandCount: z.number(),
  totals: z.array(AmountSchema),
});
export type BankFileSummary = z.infer<typeof BankFileSummary>;
export type BankFileStatus = BankFileSummary['status'];

const LeftOutRequest = BatchRefusal.extend({ requestNumber: z.string().nullable() });

export const BankFile = BankFileSummary.extend({
  iban: z.string().describe('The company’s account, from which it pays.'),
  transfers: z.array(BankTransfer),
  refused: z.array(LeftOutRequest).describe('The requests that were left out when it was made.'),
});
export type BankFile = z.infer<typeof BankFile>;

export const BankFilePreview = z.object({ transfers: z.array(ProposedTransfer), refused: z.array(LeftOutRequest) });
export type BankFilePreview = z.infer<typeof BankFilePreview>;

export const BankStatus = z.object({
  hasAccount: z.boolean().describe('The company has entered its own bank account.'),
  inUse: z.boolean().describe('It has an account, or has made a file with an earlier one.'),
  uncheckedSince: z
    .string()
    .nullable()
    .describe('When the restored backup was taken, until finance has checked the bank. No file is made meanwhile.'),
});
export type BankStatus = z.infer<typeof BankStatus>;
