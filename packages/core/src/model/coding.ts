import * as z from 'zod';
import type { Day, Instant } from '../calendar';
import type { Money } from '../money/money';

/** An account that invoices are booked to. It is never deleted, so an id in a coding row always leads to one. */
export const LedgerAccount = z.object({
  id: z.string(),
  code: z.string().describe('Its number in the company’s ledger.'),
  name: z.string(),
  active: z.boolean(),
  version: z.number(),
});
export type LedgerAccount = z.infer<typeof LedgerAccount>;

/** Like an account, it is never deleted. */
export const TaxCode = LedgerAccount.extend({
  code: z.string().describe('Its code in the company’s ledger.'),
  rate: z.string().describe('A percentage.'),
  reverseCharge: z.boolean().describe('The company owes the tax itself, so the invoice shows none.'),
  taxAccount: z.string().describe('The number of the account for its tax. Empty means the company’s usual one.'),
});
export type TaxCode = z.infer<typeof TaxCode>;

/** The company's lists by id, inactive records included. */
export interface CodingLists {
  ledgerAccounts: ReadonlyMap<string, LedgerAccount>;
  taxCodes: ReadonlyMap<string, TaxCode>;
}

/** A part of an invoice. An invoice's rows add up to its amount, and their tax to its recoverable tax. */
export interface CodingRow {
  /** Null means the company's default expense account. */
  ledgerAccountId: string | null;
  taxCodeId: string | null;
  /** With tax, and below 0 on a credit. */
  amount: Money;
  /** The part of `amount` that is recoverable. */
  tax: Money;
}

/** An invoice's rows as they were recorded, or as one correction left them. */
export interface Coding {
  rows: readonly CodingRow[];
  codedAt: Instant;
  /** The day of a correction, in the company's time zone. Null for the rows that the invoice was recorded with. */
  correctedOn: Day | null;
}
