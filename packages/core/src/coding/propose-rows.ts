import { sumOf } from '../collections';
import type { CodingLists, CodingRow, TaxCode } from '../model/coding';
import type { Decimal } from '../money/money';
import { activeTaxCodes } from './access';
import { isRoundedFrom, rowsFollowing, spread, withTax, type InvoiceAmounts } from './row-arithmetic';

/** What an e-invoice states for one tax rate, in minor units. */
export interface StatedRate {
  rate: Decimal;
  reverseCharge: boolean;
  /** With tax. */
  amount: number;
}

/** An invoice states a rate of 0 for a reverse charge, so any such code fits it. */
export const isCodeFor = (code: TaxCode, { rate, reverseCharge }: StatedRate) =>
  code.reverseCharge === reverseCharge && (reverseCharge || Number(code.rate) === Number(rate));

/** The sources from which an invoice's rows are proposed. */
export interface CodingClues {
  /** The account that a person chose for the whole invoice. */
  chosenAccountId?: string | null;
  /** An e-invoice's tax rates. For a share, those of the order's own lines come first, and then the whole invoice's. */
  statedRates?: readonly (readonly StatedRate[])[];
  /** The rows of the invoice that a credit note names. */
  credited?: readonly CodingRow[];
  /** The rows of the order's last invoice. */
  ofOrder?: readonly CodingRow[];
  categoryAccountId?: string | null;
  /** The rows of the supplier's last invoice. */
  ofSupplier?: readonly CodingRow[];
}

/** A part of the invoice before it has an account. Only the proportions of the weights count. */
interface TaxCodeShare {
  taxCodeId: string | null;
  weight: number;
}

const largestFirst = (rows: readonly CodingRow[] = []) =>
  rows.toSorted((one, other) => Math.abs(other.amount.minor) - Math.abs(one.amount.minor));

const isActive = (list: ReadonlyMap<string, { active: boolean }>, id: string | null | undefined) =>
  Boolean(id && list.get(id)?.active);

function accountFor(taxCodeId: string | null, clues: CodingClues, { ledgerAccounts }: CodingLists): string | null {
  const accountsOf = (rows: readonly CodingRow[] | undefined) =>
    largestFirst(rows)
      .sort((one, other) => Number(other.taxCodeId === taxCodeId) - Number(one.taxCodeId === taxCodeId))
      .map((row) => row.ledgerAccountId);
  const { chosenAccountId, credited, ofOrder, categoryAccountId, ofSupplier } = clues;
  if (credited && !chosenAccountId) return accountsOf(credited)[0] ?? null;
  const ids = [chosenAccountId, ...accountsOf(ofOrder), categoryAccountId, ...accountsOf(ofSupplier)];
  return ids.find((id) => isActive(ledgerAccounts, id)) ?? null;
}

/** The ways to divide the invoice among tax codes, the likeliest first. */
function* waysToDivide(invoice: InvoiceAmounts, clues: CodingClues, lists: CodingLists): Generator<TaxCodeShare[]> {
  const { credited, ofOrder, ofSupplier, statedRates = [] } = clues;
  const active = activeTaxCodes(lists);
  const used = [credited, ofOrder, ofSupplier]
    .flatMap((rows) => largestFirst(rows))
    .flatMap(({ taxCodeId }) => active.find(({ id }) => id === taxCodeId) ?? []);
  /** If several codes fit and this supplier has had none of them, it picks none. A guess could misstate the tax return. */
  function codeThat(fits: (code: TaxCode) => boolean): string | null {
    const [only, another] = active.filter(fits);
    return (used.find(fits) ?? (another ? undefined : only))?.id ?? null;
  }

  for (const rates of statedRates) {
    const parts = rates.map((rate) => ({ taxCodeId: codeThat((code) => isCodeFor(code, rate)), weight: rate.amount }));
    const stated = sumOf(rates.map(({ amount }) => amount));
    if (stated === 0) continue;
    yield parts;
    // What the seller collects beyond the taxed total, such as a deposit, has no code.
    if (invoice.amount.minor / stated > 1) yield [...parts, { taxCodeId: null, weight: invoice.amount.minor - stated }];
  }

  const fitsAlone = ({ id }: TaxCode) =>
    withTax([{ ledgerAccountId: null, taxCodeId: id, amount: invoice.amount }], invoice.recoverableTax, lists) !==
    undefined;
  // An invoice that was typed without tax says nothing of why it has none.
  if (invoice.recoverableTax?.minor) yield [{ taxCodeId: codeThat(fitsAlone), weight: 1 }];
  else if (statedRates.length === 0 && used[0]) yield [{ taxCodeId: used[0].id, weight: 1 }];
}

function joinedByCode(parts: readonly TaxCodeShare[]): TaxCodeShare[] {
  const weights = new Map<string | null, number>();
  for (const { taxCodeId, weight } of parts) weights.set(taxCodeId, (weights.get(taxCodeId) ?? 0) + weight);
  return Array.from(weights, ([taxCodeId, weight]) => ({ taxCodeId, weight }));
}

/** Earlier rows that serve as they are: those of the credited invoice, or of an invoice for the same amount. */
function rowsToFollow({ amount, recoverableTax }: InvoiceAmounts, clues: CodingClues, lists: CodingLists) {
  const { credited, ofOrder, categoryAccountId, ofSupplier } = clues;
  const rows = credited ?? ofOrder ?? (categoryAccountId ? undefined : ofSupplier) ?? [];
  const share = amount.minor / sumOf(rows.map((row) => row.amount.minor));
  const canBeUsedAgain = ({ ledgerAccountId, taxCodeId }: CodingRow) =>
    isActive(lists.ledgerAccounts, ledgerAccountId) && (!taxCodeId || isActive(lists.taxCodes, taxCodeId));
  const isRepeat = share === 1 && rows.length > 1 && rows.every((row) => canBeUsedAgain(row));
  const taxFits = isRoundedFrom(recoverableTax?.minor ?? 0, sumOf(rows.map(({ tax }) => tax.minor)) * share, 1);
  return !clues.chosenAccountId && (credited !== undefined || isRepeat) && taxFits ? rows : undefined;
}

/** The rows of an invoice for which nobody entered any. It never fails: what cannot be told is left empty. */
export function proposeRows(invoice: InvoiceAmounts, clues: CodingClues, lists: CodingLists): CodingRow[] {
  const { amount, recoverableTax } = invoice;
  const followed = rowsToFollow(invoice, clues, lists);
  if (followed) return rowsFollowing(followed, invoice);

  const rowOf = (taxCodeId: string | null, minor = 0) => ({
    ledgerAccountId: accountFor(taxCodeId, clues, lists),
    taxCodeId,
    amount: { ...amount, minor },
  });
  for (const way of waysToDivide(invoice, clues, lists)) {
    const parts = joinedByCode(way);
    const amounts = spread(
      amount.minor,
      parts.map(({ weight }) => weight),
    );
    const untaxed = parts.map((part, at) => rowOf(part.taxCodeId, amounts[at])).filter((row) => row.amount.minor !== 0);
    const rows = withTax(untaxed, recoverableTax, lists);
    if (rows) return rows;
  }
  return [{ ...rowOf(null, amount.minor), tax: recoverableTax ?? { ...amount, minor: 0 } }];
}
