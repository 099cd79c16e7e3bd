import { groupBy, shortIban, type AccountChange, type SupplierAccount } from '@countersign/core';
import { toSupplierAccount } from '../../company/bank-accounts';
import type { Database } from '../../platform/database/database';
import { bit } from '../../platform/database/tables';
import type { Administration } from '../administration/administer';
import { overwriting } from '../administration/list-editor';

/** By supplier, the oldest account first. */
export async function accountHistories(
  db: Database,
  supplierIds: readonly string[],
): Promise<Map<string, SupplierAccount[]>> {
  if (supplierIds.length === 0) return new Map();
  const rows = await db.query
    .selectFrom('supplierAccounts')
    .selectAll()
    .where('supplierId', 'in', [...new Set(supplierIds)])
    .orderBy('position')
    .execute();
  return groupBy(rows.map(toSupplierAccount), ({ supplierId }) => supplierId);
}

/** What the audit log keeps of an account, and `verify` compares. */
export function auditedAccount(account: SupplierAccount) {
  const { supplierId, iban, bic, holder, status, enteredByIds, enteredByAdministrator, confirmedById } = account;
  return {
    supplierId,
    iban,
    bic,
    accountHolder: holder,
    accountStatus: status,
    enteredByIds: [...enteredByIds],
    enteredByAdministrator,
    confirmedById,
    reason: account.comment,
  };
}

export interface NamedChange extends AccountChange {
  supplierName: string;
}

export async function saveAccounts(
  { services, audit }: Administration,
  changes: readonly NamedChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ after }) => ({
    ...after,
    enteredByIds: after.enteredByIds.join(' '),
    enteredByAdministrator: bit(after.enteredByAdministrator),
  }));
  await services.db.query
    .insertInto('supplierAccounts')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
    .execute();
  await audit(
    ...changes.map(({ before, after, supplierName }) => ({
      subject: 'bank_account' as const,
      subjectId: after.id,
      subjectName: `${supplierName} (${shortIban(after.iban)})`,
      before: before && auditedAccount(before),
      after: auditedAccount(after),
    })),
  );
}
