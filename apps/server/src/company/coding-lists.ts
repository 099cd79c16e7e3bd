import type { CodingLists, LedgerAccount, TaxCode } from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';

export const toLedgerAccount = ({ id, code, name, active, version }: Row<'ledgerAccounts'>): LedgerAccount => ({
  id,
  code,
  name,
  active: active === 1,
  version,
});

export const toTaxCode = (row: Row<'taxCodes'>): TaxCode => ({
  ...toLedgerAccount(row),
  rate: row.rate,
  reverseCharge: row.reverseCharge === 1,
  taxAccount: row.taxAccount,
});

export async function readCodingLists({ query }: Database): Promise<CodingLists> {
  const accounts = await query.selectFrom('ledgerAccounts').selectAll().orderBy('sortKey').execute();
  const taxCodes = await query.selectFrom('taxCodes').selectAll().orderBy('sortKey').execute();
  return {
    ledgerAccounts: new Map(accounts.map((row) => [row.id, toLedgerAccount(row)])),
    taxCodes: new Map(taxCodes.map((row) => [row.id, toTaxCode(row)])),
  };
}
