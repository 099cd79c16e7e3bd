import { CURRENT_ACCOUNT_STATUSES, type BankAccount, type EnteredBy, type SupplierAccount } from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';

/** The account from which the company pays, or null. Pass the company's snapshot. */
export function ownAccountOf({ iban, bic, accountHolder: holder }: Row<'company'>): BankAccount | null {
  return iban === null || holder === null ? null : { iban, bic, holder };
}

export const ownAccountColumns = (account: BankAccount | null) => ({
  iban: account?.iban ?? null,
  bic: account?.bic ?? null,
  accountHolder: account?.holder ?? null,
});

export const toEnteredBy = (row: Pick<Row<'supplierAccounts'>, keyof EnteredBy>): EnteredBy => ({
  enteredByIds: row.enteredByIds.split(' '),
  enteredByAdministrator: row.enteredByAdministrator === 1,
});

export const toSupplierAccount = (row: Row<'supplierAccounts'>): SupplierAccount => ({ ...row, ...toEnteredBy(row) });

/** Each supplier's account that waits or is confirmed, by the supplier's id. */
export async function currentAccounts(
  db: Database,
  supplierIds: readonly string[],
): Promise<Map<string, SupplierAccount>> {
  if (supplierIds.length === 0) return new Map();
  const rows = await db.query
    .selectFrom('supplierAccounts')
    .selectAll()
    .where('supplierId', 'in', [...new Set(supplierIds)])
    .where('status', 'in', CURRENT_ACCOUNT_STATUSES)
    .orderBy('position')
    .execute();
  return new Map(rows.map((row) => [row.supplierId, toSupplierAccount(row)]));
}

/**
 * The only accounts that may be paid, by the supplier's id. A supplier whose new account waits has none.
 * Hold `COMPANY_LOCK`, at least shared, from reading them until the payment is stored.
 */
export async function confirmedAccounts(
  db: Database,
  supplierIds: readonly string[],
): Promise<Map<string, SupplierAccount>> {
  return new Map([...(await currentAccounts(db, supplierIds))].filter(([, { status }]) => status === 'confirmed'));
}
