import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { LedgerAccount, TaxCode } from '../model/coding';
import { creditorNumber } from '../model/supplier';
import { flagParameter, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';

export const MAX_LEDGER_ACCOUNTS = 5000;
export const MAX_TAX_CODES = 500;
export const MAX_CODING_ROWS = 50;

export const CodingListQuery = PageQuery.extend({ q: searchParameter, active: flagParameter, ...sortedBy('code') });
export type CodingListQuery = z.infer<typeof CodingListQuery>;

export const LedgerAccountInput = z.object({
  code: field.requiredLine(40, fieldError('coding.enterNumber')),
  name: field.requiredLine(120, fieldError('field.enterName')),
  active: field.flag.optional(),
});
export type LedgerAccountInput = z.infer<typeof LedgerAccountInput>;

export const LedgerAccountChange = LedgerAccountInput.extend({ version: field.version }).partial();

export const TaxCodeInput = LedgerAccountInput.extend({
  code: field.requiredLine(40, fieldError('coding.enterCode')),
  rate: field.percent,
  reverseCharge: field.flag.optional(),
  taxAccount: field.line(40).optional(),
});
export type TaxCodeInput = z.infer<typeof TaxCodeInput>;

export const TaxCodeChange = TaxCodeInput.extend({ version: field.version }).partial();

export const CreditorNumberInput = z.object({ creditorNumber, version: field.version.optional() });
export type CreditorNumberInput = z.infer<typeof CreditorNumberInput>;

/** Both lists whole, in the order of their codes, for a form to choose from. */
export const CodingChoices = z.object({ ledgerAccounts: z.array(LedgerAccount), taxCodes: z.array(TaxCode) });
export type CodingChoices = z.infer<typeof CodingChoices>;

export const ledgerAccountId = field.id(fieldError('coding.chooseAccount')).nullish();

const CodingRowInput = z.object({
  ledgerAccountId: ledgerAccountId.describe('The company’s default expense account if left out.'),
  taxCodeId: field.id(fieldError('coding.chooseTaxCode')).nullish(),
  amount: field.notZero(fieldError('field.enterAmount')).describe('With tax. Negative on a credit note.'),
});
export type CodingRowInput = z.infer<typeof CodingRowInput>;

export const CodingRowsInput = field
  .list(CodingRowInput, MAX_CODING_ROWS, {
    missing: fieldError('coding.addRow'),
    tooMany: fieldError('coding.tooManyRows', { max: MAX_CODING_ROWS }),
  })
  .refine((rows) => rows.length > 0, fieldError('coding.addRow'));

export const CodingCorrection = z.object({ coding: CodingRowsInput });
export type CodingCorrection = z.infer<typeof CodingCorrection>;

const Coded = LedgerAccount.pick({ id: true, code: true, name: true });

export const CodingRowView = z.object({
  ledgerAccount: Coded.nullable().describe('Null is the company’s default expense account.'),
  taxCode: Coded.nullable(),
  amount: z.string().describe('With tax.'),
  tax: z.string().describe('The recoverable part of the amount.'),
});
export type CodingRowView = z.infer<typeof CodingRowView>;
