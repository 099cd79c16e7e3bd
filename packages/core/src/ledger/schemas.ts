import * as z from 'zod';
import { Named, pageOf } from '../schemas/common';
import * as field from '../schemas/fields';

export const ThroughInput = z.object({ through: field.day() });
export type ThroughInput = z.infer<typeof ThroughInput>;

export const LedgerExport = z.object({
  id: z.string(),
  number: z.number().nullable().describe('Counts from 1. Null until it is finished, and if there was nothing new.'),
  through: z.string(),
  entries: z.number(),
  documents: z.number(),
  madeBy: Named,
  madeAt: z.string(),
});
export type LedgerExport = z.infer<typeof LedgerExport>;

export const LedgerExports = pageOf(LedgerExport).extend({
  restoredBackupOf: z
    .string()
    .nullable()
    .describe('After a restore, the time of its backup. Exports and closings made since then are not known.'),
});
export type LedgerExports = z.infer<typeof LedgerExports>;

export const Closing = z.object({ through: z.string(), closedBy: Named, closedAt: z.string() });
export type Closing = z.infer<typeof Closing>;

export const ClosedPeriod = z.object({
  through: z.string().nullable().describe('The last day that is closed.'),
  closings: z.array(Closing).describe('Newest first.'),
});
export type ClosedPeriod = z.infer<typeof ClosedPeriod>;

export const Unrecorded = z.object({
  incomingInvoices: z.number().describe('The open ones that are dated up to that day.'),
  bankFiles: z.number().describe('Those that were to be paid by that day, and are not confirmed.'),
});
export type Unrecorded = z.infer<typeof Unrecorded>;

export const WithoutTaxCode = z.object({
  invoices: z.number().describe('Those that the next export would hold. 0 if the company keeps no tax codes.'),
  requests: z.array(z.string()).describe('The numbers of their first ten requests.'),
});
export type WithoutTaxCode = z.infer<typeof WithoutTaxCode>;

export const FIXED_ACCOUNTS = [
  'payables',
  'bank',
  'card',
  'inputTax',
  'reverseCharge',
  'discounts',
  'expenses',
] as const;
export type FixedAccount = (typeof FIXED_ACCOUNTS)[number];

const eachAccount = <Schema>(schema: Schema) =>
  Object.fromEntries(FIXED_ACCOUNTS.map((name) => [name, schema])) as Record<FixedAccount, Schema>;

export const FixedAccounts = z.object({
  ...eachAccount(z.string().describe('Its number in the company’s ledger. Empty means a readable name.')),
  version: z.number(),
});
export type FixedAccounts = z.infer<typeof FixedAccounts>;

export const FixedAccountsChange = z.strictObject({ ...eachAccount(field.line(40)), version: field.version }).partial();
export type FixedAccountsChange = z.infer<typeof FixedAccountsChange>;
