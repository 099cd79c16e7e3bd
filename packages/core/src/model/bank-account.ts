import * as z from 'zod';
import type { Instant } from '../calendar';

export const BankAccount = z.object({
  iban: z.string().describe('In capitals, without spaces.'),
  bic: z.string().nullable(),
  holder: z.string().describe('The name under which the bank keeps the account.'),
});
export type BankAccount = z.infer<typeof BankAccount>;

/** A supplier has at most one account that is `waiting` or `confirmed`. One that has ended never comes back. */
export const ACCOUNT_STATUSES = ['waiting', 'confirmed', 'refused', 'replaced', 'removed'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const CURRENT_ACCOUNT_STATUSES = ['waiting', 'confirmed'] as const;

/** Its IBAN, BIC and holder never change. A correction is a new account, with an id of its own. */
export interface SupplierAccount extends BankAccount {
  id: string;
  supplierId: string;
  /** Counts the supplier's accounts, from 0. */
  position: number;
  status: AccountStatus;
  /** Whoever entered the IBAN or corrected the BIC or the holder while it waited, the latest last. */
  enteredByIds: readonly string[];
  /** Whether each of them was an administrator at the time. */
  enteredByAdministrator: boolean;
  enteredAt: Instant;
  confirmedById: string | null;
  confirmedAt: Instant | null;
  /** Who refused, replaced or removed it. */
  endedById: string | null;
  endedAt: Instant | null;
  /** Why it was refused. */
  comment: string | null;
}
