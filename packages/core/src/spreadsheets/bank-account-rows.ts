import { BankAccountInput } from '../bank-accounts/schemas';
import type { BankAccount } from '../model/bank-account';
import { SupplierInput } from '../model/supplier';
import * as field from '../schemas/fields';

/** The name and the tax number only say which supplier is meant. */
export const BankAccountRow = SupplierInput.pick({ name: true, taxNumber: true }).extend({
  ...BankAccountInput.shape,
  holder: field.clearable(field.line(200)).pipe(BankAccountInput.shape.holder.nullish()),
});

/** An empty cell keeps what is stored for the same IBAN, so that a sparse list undoes no confirmation. */
export function accountInRow(
  { iban, bic, holder }: { iban: string; bic?: string | null; holder?: string | null },
  supplierName: string,
  current: BankAccount | undefined,
): BankAccount {
  const kept = current?.iban === iban ? current : undefined;
  return { iban, bic: bic ?? kept?.bic ?? null, holder: holder ?? kept?.holder ?? supplierName };
}
