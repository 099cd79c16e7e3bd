import { fieldError, msg } from '@countersign/messages';
import * as z from 'zod';
import { requireComment } from '../model/input-checks';
import { NumberedRequest } from '../model/timeline';
import { checkHoldsAny, type PersonWithRoles } from '../people/person';
import type { CheckResult } from '../refusal';
import { AmountSchema, flagParameter, Named } from '../schemas/common';
import * as field from '../schemas/fields';

export const BankStatementQuery = z.object({ dryRun: flagParameter });
export type BankStatementQuery = z.infer<typeof BankStatementQuery>;

const MatchReason = z.enum(['iban', 'name', 'number']);
export type MatchReason = z.infer<typeof MatchReason>;

const Invoices = z.array(z.object({ id: z.string(), number: z.string(), request: NumberedRequest }));
const CodedMessage = z.object({ code: z.string(), message: z.string() });

const BankSuggestion = AmountSchema.extend({
  token: z.string().describe('Send it to accept the suggestion, which is stored nowhere.'),
  direction: z
    .enum(['out', 'in'])
    .describe('Money that left pays the invoices. Money that came back opens them again.'),
  bookedOn: z.string(),
  name: z.string().describe('The other party, as the statement names it.'),
  text: z.string(),
  suppliers: z.array(Named),
  invoices: Invoices,
  reasons: z.array(MatchReason).describe('What agrees besides the amount.'),
  cautions: z.array(z.enum(['held', 'other_iban'])),
});
export type BankSuggestion = z.infer<typeof BankSuggestion>;

export const BankStatementResult = z.object({
  debits: z
    .array(
      AmountSchema.extend({
        bookedOn: z.string(),
        endToEndId: z.string().nullable(),
        matched: z.boolean().describe('Its payment is recorded, now or earlier. In a dry run, it would be.'),
      }),
    )
    .describe('Each booked outgoing transaction, in order, and a batch by its details.'),
  paid: z.object({ invoices: z.number(), totals: z.array(AmountSchema) }).describe('What this reading marked as paid.'),
  returned: z
    .array(
      AmountSchema.extend({
        endToEndId: z.string(),
        fileId: z.string(),
        supplier: Named,
        invoices: Invoices,
        reason: z.string(),
      }),
    )
    .describe('The transfers whose money came back. Their invoices are open again.'),
  doubts: z
    .array(CodedMessage.extend({ fileId: z.string() }))
    .describe('What the statement says of a bank file and does not prove.'),
  alerts: z.array(CodedMessage).describe('Debits under the company’s ids that should not have been made.'),
  suggestions: z.array(BankSuggestion),
  warnings: z.array(CodedMessage).describe('About the statement itself, such as `other_account`.'),
});
export type BankStatementResult = z.infer<typeof BankStatementResult>;

export const MOST_SUGGESTIONS_AT_ONCE = 100;

const NO_SUGGESTION = fieldError('statement.unknownSuggestion');

export const AcceptSuggestionsInput = z.object({
  tokens: field
    .list(z.string(NO_SUGGESTION), MOST_SUGGESTIONS_AT_ONCE, {
      missing: NO_SUGGESTION,
      tooMany: fieldError('statement.tooManySuggestions', { max: MOST_SUGGESTIONS_AT_ONCE }),
    })
    .refine((tokens) => tokens.length > 0, NO_SUGGESTION),
});
export type AcceptSuggestionsInput = z.infer<typeof AcceptSuggestionsInput>;

export const AcceptedSuggestions = z.object({
  refused: z
    .array(z.object({ index: z.number(), code: z.string(), detail: z.string() }))
    .describe('All others are recorded, now or earlier.'),
});
export type AcceptedSuggestions = z.infer<typeof AcceptedSuggestions>;

const BankAlertKind = z.enum(['cancelled_file', 'unknown_file', 'other_payee', 'paid_twice']);
export type BankAlertKind = z.infer<typeof BankAlertKind>;

export const BankAlert = AmountSchema.extend({
  id: z.string(),
  kind: BankAlertKind,
  message: z.string(),
  messageId: z.string(),
  fileId: z.string().nullable(),
  bookedOn: z.string(),
  alsoIn: z
    .array(z.object({ id: z.string(), messageId: z.string() }))
    .describe('Files that are still at the bank, and would pay the same invoices again.'),
  resolved: z.object({ by: z.string(), at: z.string(), comment: z.string() }).nullable(),
});
export type BankAlert = z.infer<typeof BankAlert>;

export const checkMayResolveAlert = (person: PersonWithRoles) => checkHoldsAny(person, ['finance', 'admin']);

export const checkAlertComment = (comment: string | null | undefined): CheckResult =>
  requireComment(comment, msg('statement.sayWhatWasDone'));
