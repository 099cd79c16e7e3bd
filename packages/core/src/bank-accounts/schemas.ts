import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { ACCOUNT_STATUSES, BankAccount, CURRENT_ACCOUNT_STATUSES } from '../model/bank-account';
import { isValidIban, normalIban } from '../money/iban';
import { MAX_BATCH } from '../schemas/batches';
import { flagParameter, Named, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';

/** A number that is copied from a letter or a PDF often brings its label, or characters that cannot be seen. */
const tidyNumber = (text: string) => normalIban(text.replace(/\p{Cf}/gu, '')).replace(/^IBAN:?/, '');

const iban = field
  .requiredLine(80, fieldError('bankAccount.enterIban'))
  .overwrite(tidyNumber)
  .refine(isValidIban, fieldError('bankAccount.notAnIban'));

const isBic = (text: string) => /^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$/.test(text) && text !== 'NOTPROVIDED';

const bic = field.clearable(
  field
    .line(40)
    .overwrite(tidyNumber)
    .refine((text) => text === '' || isBic(text), fieldError('bankAccount.notABic')),
);

const ENTER_HOLDER = fieldError('bankAccount.enterHolder');

export const BankAccountInput = z.object({
  iban,
  bic,
  holder: field.line(200, ENTER_HOLDER).regex(/[\p{L}\p{N}]/u, ENTER_HOLDER),
});
export type BankAccountInput = z.infer<typeof BankAccountInput>;

export const SupplierAccountInput = BankAccountInput.extend({
  replacesId: field
    .id()
    .nullish()
    .describe('The account that the person saw, or null for none. If that is out of date, the call is refused.'),
});
export type SupplierAccountInput = z.infer<typeof SupplierAccountInput>;

export const SeenAccount = z.object({
  iban: iban.describe('As the person saw it.'),
  accountId: field.id().optional().describe('Send it too, so that a changed BIC or holder is noticed.'),
});
export type SeenAccount = z.infer<typeof SeenAccount>;

export const RefusalReason = z.object({ comment: field.paragraph().min(1, fieldError('bankAccount.sayWhyRefused')) });

export const AccountRefusalInput = SeenAccount.extend(RefusalReason.shape);
export type AccountRefusalInput = z.infer<typeof AccountRefusalInput>;

export const RemoveAccountQuery = z.object({
  accountId: parameter(field.id()).describe('Refuses the call if the supplier has another account by now.'),
});

export const ConfirmAccountsInput = z.object({
  accountIds: field.list(field.id(), MAX_BATCH, {
    missing: fieldError('bankAccount.nameAccounts'),
    tooMany: fieldError('bankAccount.tooManyAccounts', { max: MAX_BATCH }),
  }),
});

export const ConfirmedAccounts = z.object({
  confirmed: z.array(z.string()),
  refused: z.array(z.object({ accountId: z.string(), code: z.string(), detail: z.string() })),
});
export type ConfirmedAccounts = z.infer<typeof ConfirmedAccounts>;

const ByWhom = z.object({ by: Named, at: z.string() });

export const SupplierAccountView = BankAccount.extend({
  id: z.string().describe('The IBAN, BIC and holder under one id never change.'),
  supplier: Named,
  status: z.enum(ACCOUNT_STATUSES),
  enteredBy: z.array(Named),
  enteredAt: z.string(),
  confirmed: ByWhom.nullable(),
  ended: ByWhom.nullable().describe('Who refused, replaced or removed it.'),
  comment: z.string().nullable().describe('Why it was refused.'),
  canConfirm: z.boolean().describe('Whether the caller may confirm or refuse it now.'),
  waitsFor: z.array(Named),
  stuck: z.string().nullable().describe('What to do, if it waits and nobody could confirm it.'),
  warnings: z.array(z.string()).describe('What to know before confirming it.'),
});
export type SupplierAccountView = z.infer<typeof SupplierAccountView>;

export const SupplierAccounts = z.object({
  account: SupplierAccountView.nullable().describe('The one that waits or is confirmed.'),
  earlier: z.array(SupplierAccountView).describe('The newest first.'),
});
export type SupplierAccounts = z.infer<typeof SupplierAccounts>;

export const BankAccountQuery = PageQuery.extend({
  q: searchParameter.describe('A part of the supplier’s name or tax number, or of the IBAN.'),
  status: parameter(
    z.enum(CURRENT_ACCOUNT_STATUSES, fieldError('field.useOneOf', { values: CURRENT_ACCOUNT_STATUSES })),
  ),
  mine: flagParameter.describe('Only those that the caller may confirm. A final approver gets no others.'),
  total: flagParameter,
});
export type BankAccountQuery = z.infer<typeof BankAccountQuery>;

export const BankAccountSummary = z.object({
  inUse: z.boolean().describe('Whether the company or any supplier has had an account entered.'),
  waiting: z.number().describe('How many of the accounts that the caller may see wait to be confirmed.'),
  mine: z.number().describe('How many of those the caller may confirm.'),
  stuck: z.number().describe('How many of those nobody could confirm.'),
});
export type BankAccountSummary = z.infer<typeof BankAccountSummary>;
