import Big from 'big.js';
import { sumOf } from '../collections';
import type { CodingLists, CodingRow } from '../model/coding';
import type { Invoice } from '../model/finance-records';
import type { Money } from '../money/money';

export type InvoiceAmounts = Pick<Invoice, 'amount' | 'recoverableTax'>;
export type UntaxedRow = Omit<CodingRow, 'tax'>;

/** Splits whole minor units in proportion to the weights. Rounding the running sum makes the parts add up exactly. */
export function spread(whole: number, weights: readonly number[]): number[] {
  const all = sumOf(weights);
  let [weighed, given] = [0, 0];
  return weights.map((weight) => {
    weighed += weight;
    const upToHere = all === 0 ? whole : new Big(whole).times(weighed).div(all).round().toNumber();
    const part = upToHere - given || 0;
    given = upToHere;
    return part;
  });
}

/** Suppliers round the tax on each line, so theirs may be off by 2 minor units a row, or by 1%. */
export const isRoundedFrom = (tax: number, exact: number, rowCount: number) =>
  Math.abs(tax - exact) <= Math.max(2 * rowCount, Math.abs(exact) / 100);

/** The tax that each row's code says is in its amount. A reverse charge puts none on the invoice. */
export function taxByCodes(rows: readonly UntaxedRow[], { taxCodes }: CodingLists): number[] {
  return rows.map(({ taxCodeId, amount }) => {
    const code = taxCodeId === null ? undefined : taxCodes.get(taxCodeId);
    if (!code || code.reverseCharge) return 0;
    return new Big(amount.minor).times(code.rate).div(new Big(code.rate).plus(100)).round().toNumber() || 0;
  });
}

/**
 * Shares the invoice's recoverable tax out among the rows. Each takes what its code says, and those without a code take
 * what is left. Undefined if the codes cannot give that tax.
 */
export function withTax(
  rows: readonly UntaxedRow[],
  recoverableTax: Money | null,
  lists: CodingLists,
): CodingRow[] | undefined {
  const tax = recoverableTax?.minor ?? 0;
  const byCodes = taxByCodes(rows, lists);
  const left = tax - sumOf(byCodes);
  const uncoded = rows.map(({ taxCodeId, amount }) => (taxCodeId ? 0 : amount.minor));
  const isRounding = byCodes.some(Boolean) && isRoundedFrom(tax, sumOf(byCodes), rows.length);
  const uncodedShare = left / sumOf(uncoded);
  if (left !== 0 && !isRounding && !(uncodedShare > 0 && uncodedShare <= 1)) return undefined;

  const rest = spread(left, isRounding ? byCodes.map(Math.abs) : uncoded);
  return rows.map((row, at) => ({ ...row, tax: { ...row.amount, minor: (byCodes[at] ?? 0) + (rest[at] ?? 0) } }));
}

/** The same accounts and codes in the same proportions, for a credit note or a discount on the invoice that has `rows`. */
export function rowsFollowing(rows: readonly CodingRow[], { amount, recoverableTax }: InvoiceAmounts): CodingRow[] {
  const amountWeights = rows.map((row) => row.amount.minor);
  const taxWeights = rows.map((row) => row.tax.minor);
  const amounts = spread(amount.minor, amountWeights);
  const taxes = spread(recoverableTax?.minor ?? 0, sumOf(taxWeights) === 0 ? amountWeights : taxWeights);
  const part = (minor = 0) => ({ ...amount, minor });
  return rows
    .map((row, at) => ({ ...row, amount: part(amounts[at]), tax: part(taxes[at]) }))
    .filter((row) => row.amount.minor !== 0 || row.tax.minor !== 0);
}

const rowKey = ({ ledgerAccountId, taxCodeId, amount, tax }: CodingRow) =>
  [ledgerAccountId, taxCodeId, amount.minor, tax.minor].join();

export const isSameCoding = (one: readonly CodingRow[], other: readonly CodingRow[]) =>
  one.map(rowKey).join(' ') === other.map(rowKey).join(' ');
