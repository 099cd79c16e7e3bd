import {
  accountInRow,
  BankAccountRow,
  invalid,
  type Refusal,
  type RowValues,
  type SupplierAccount,
} from '@countersign/core';
import { currentAccounts } from '../../company/bank-accounts';
import { msg } from '../../platform/messages';
import type { EditContext } from '../administration/administer';
import { supplierEditor } from '../suppliers/save';

/** Finds the supplier that each row of a sheet of accounts means, as an import of suppliers would. It adds none. */
export function accountRowResolver(context: EditContext) {
  const suppliers = supplierEditor(context);
  let accounts = new Map<string, SupplierAccount>();

  async function load(rows: readonly RowValues[]): Promise<void> {
    const inputs = rows.map((row) => BankAccountRow.parse(row));
    await suppliers.load(inputs);
    const ids = inputs.flatMap((input) => suppliers.find(input)?.id ?? []);
    accounts = await currentAccounts(context.services.db, ids);
  }

  function resolve(values: RowValues): { ok: true; values: RowValues; ids: RowValues } | Refusal {
    const row = BankAccountRow.parse(values);
    const supplier = suppliers.find(row);
    if (!supplier) return invalid('name', msg('importRow.unknownSupplier', { text: row.name }));
    // The preview shows whose account it will be, whatever the file calls them.
    const { id, name, taxNumber } = supplier;
    return {
      ok: true,
      values: { name, taxNumber, ...accountInRow(row, name, accounts.get(id)) },
      ids: { supplierId: id },
    };
  }

  return { load, resolve };
}
