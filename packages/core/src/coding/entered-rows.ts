import { msg } from '@countersign/messages';
import { sumOf } from '../collections';
import type { CodingLists, CodingRow } from '../model/coding';
import { checkAmount } from '../model/input-checks';
import { money } from '../money/money';
import { invalid, type CheckResult, type Refusal } from '../refusal';
import { taxByCodes, withTax, type InvoiceAmounts } from './row-arithmetic';
import type { CodingRowInput } from './schemas';

type Chosen = readonly Pick<CodingRow, 'ledgerAccountId' | 'taxCodeId'>[];

/** A deactivated account can stay where it is, but cannot be chosen anew. */
export function checkLedgerAccount(
  path: string,
  id: string | null | undefined,
  { ledgerAccounts }: CodingLists,
  keptIds: readonly (string | null | undefined)[] = [],
): CheckResult {
  if (!id || keptIds.includes(id) || ledgerAccounts.get(id)?.active) return undefined;
  return invalid(path, msg('coding.chooseAccount'));
}

function checkRow(row: CodingRowInput, path: string, lists: CodingLists, current: Chosen): CheckResult {
  const { ledgerAccountId, taxCodeId } = row;
  const keptIds = current.flatMap((each) => [each.ledgerAccountId, each.taxCodeId]);
  if (taxCodeId && !keptIds.includes(taxCodeId) && !lists.taxCodes.get(taxCodeId)?.active)
    return invalid(`${path}.taxCodeId`, msg('coding.chooseTaxCode'));
  return checkLedgerAccount(`${path}.ledgerAccountId`, ledgerAccountId, lists, keptIds);
}

/** The rows that someone entered, with their tax. They must add up to the invoice, and agree with its recoverable tax. */
export function enteredRows(
  entered: readonly CodingRowInput[],
  { amount, recoverableTax }: InvoiceAmounts,
  lists: CodingLists,
  current: Chosen = [],
): CodingRow[] | Refusal {
  const inCurrency = (minor: number) => ({ ...amount, minor });
  for (const [at, row] of entered.entries()) {
    const refusal =
      checkRow(row, `coding.${at}`, lists, current) ?? checkAmount(`coding.${at}.amount`, row.amount, amount.currency);
    if (refusal) return refusal;
  }
  const rows = entered.map((row) => ({
    ledgerAccountId: row.ledgerAccountId ?? null,
    taxCodeId: row.taxCodeId ?? null,
    amount: money(row.amount, amount.currency),
  }));
  const sum = inCurrency(sumOf(rows.map((row) => row.amount.minor)));
  if (sum.minor !== amount.minor) return invalid('coding', msg('coding.otherSum', { sum, amount }));

  const byCodes = inCurrency(sumOf(taxByCodes(rows, lists)));
  return (
    withTax(rows, recoverableTax, lists) ??
    invalid('coding', msg('coding.otherTax', { byCodes, tax: recoverableTax ?? inCurrency(0) }))
  );
}
