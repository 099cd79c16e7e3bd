import type { AmountKind } from './amount-labels';
import type { Cell } from './cells';
import { areOneCurrency } from './currency';
import { findAmounts, isSame, type FoundAmount } from './find-amounts';
import { agreed, headsLines, phrases } from './labels';

const EARLIER_BALANCE = phrases(
  '(previous|prior|past due)( unpaid)? (balance|amount), balance (brought )?forward, saldovortrag, solde (anterieur|precedent), saldo anterior, vorig saldo',
);
/** Sums stand at the end, and an invoice has few of them. */
const MAX_SUMS = 60;

interface Totals {
  total?: FoundAmount;
  payable?: FoundAmount;
  /** These three have no sign. */
  net?: number;
  tax?: number;
  paid?: number;
}

/** Rounding can leave a cent between a sum and its parts. */
const addsUp = (a: number, b: number, sum: number) => Math.abs(a + b - sum) < 0.0105;
const sumOf = (sizes: Iterable<number>) => [...sizes].reduce((sum, size) => sum + size, 0);
const theOne = (amounts: readonly FoundAmount[]) =>
  agreed(amounts.map(({ size }) => size)) === null ? undefined : amounts.at(-1);
const isTotal = ({ kind }: FoundAmount) => kind === 'gross' || kind === 'total' || kind === 'payable';

/** Labelled amounts, without counts, single lines of the invoice, and what it repeats in a second currency. */
function sumsAmong(amounts: readonly FoundAmount[], largest: number): FoundAmount[] {
  const labelled = amounts.filter(({ kind, isMoney, size }) => kind && (isMoney || size >= largest)).slice(-MAX_SUMS);
  const isBeside = ({ label }: FoundAmount) => label?.place !== 'above';
  const hasTotalBeside = labelled.some((amount) => isTotal(amount) && isBeside(amount));
  const sums = labelled.filter((amount) => {
    if (!amount.label || isBeside(amount)) return true;
    if (headsLines(amount.label) || amount.kind === 'total') return !hasTotalBeside && amount.size >= largest;
    return !isTotal(amount) || !hasTotalBeside || amount.size >= largest;
  });
  const first = sums.find((amount) => isTotal(amount) && amount.mark)?.mark;
  const inCurrency = sums.filter(({ mark }) => !mark || !first || areOneCurrency(mark, first));

  // A row of sums ends with the total, and a row for a tax rate has its base beside the tax.
  return inCurrency.filter((amount) => {
    const row = inCurrency.filter(({ label, kind }) => label?.cell === amount.label?.cell && kind === amount.kind);
    const sizes = row.map(({ size }) => size);
    if (amount.kind === 'tax')
      return amount === row.at(sizes.length > 2 && sizes.at(-1) === Math.max(...sizes) ? -2 : -1);
    return sizes.at(-1) !== Math.max(...sizes) || amount === row.at(-1);
  });
}

export function totalsOf(cells: readonly Cell[]): Totals {
  const amounts = findAmounts(cells);
  const money = amounts.filter(({ isMoney }) => isMoney);
  const largest = money.reduce((most, { size }) => Math.max(most, size), 0);
  const sums = sumsAmong(amounts, largest);
  const ofKind = (...kinds: AmountKind[]) => sums.filter(({ kind }) => kind && kinds.includes(kind));

  const stated = ofKind('tax').map(({ size }) => size);
  const taxes = stated.length > 0 ? [...new Set([...stated, sumOf(stated), sumOf(new Set(stated))])] : [];
  const partsOf = ({ size }: FoundAmount) =>
    ofKind('net', 'total', 'gross').flatMap(({ size: net, kind }) =>
      taxes
        .filter((tax) => (tax > 0.02 || kind === 'net') && tax < net && addsUp(net, tax, size))
        .map((tax) => ({ net, tax })),
    );
  const isProven = (amount: FoundAmount) => partsOf(amount).length > 0;

  // A "total" to which the tax is then added is the net sum, and a table of taxes has a "total" too.
  const greatest = money.findLast(({ size }) => size === largest);
  const parts = [...sums.filter(isTotal), ...(greatest ? [greatest] : [])]
    .flatMap(partsOf)
    .filter(({ tax }) => tax > 0.02);
  const isWhole = ({ size }: FoundAmount) => !parts.some(({ net, tax }) => isSame(size, net) || isSame(size, tax));

  const payables = ofKind('payable');
  const payable = theOne(payables) ?? theOne(payables.filter(({ size }) => size === 0));
  const paid = theOne(ofKind('paid').filter(({ size }) => size > 0));
  const owed = payables.filter(({ size }) => size > 0);
  const isOwedOrPaid = ({ size }: FoundAmount) =>
    size > 0 && (paid ? isSame(size, paid.size + (payable?.size ?? 0)) : owed.some((due) => isSame(due.size, size)));
  const best = (found: FoundAmount[]) =>
    theOne(found) ?? theOne(found.filter(isOwedOrPaid)) ?? theOne(found.filter(isProven));

  function choose(): FoundAmount | undefined {
    const gross = ofKind('gross').filter(isWhole);
    const plain = ofKind('total').filter(isWhole);
    const last = sums.findLast(isTotal);
    // Freight or fees can follow a sum that already includes tax.
    const closing = last?.size === largest && last.kind !== 'payable' ? last : undefined;
    if (gross.length > 0) return theOne(gross.filter(isOwedOrPaid)) ?? closing ?? best(gross);

    const due = cells.some(({ folded }) => EARLIER_BALANCE.test(folded)) ? undefined : best(owed);
    const total = best(plain) ?? closing;
    if (total && (!due || paid || isOwedOrPaid(total) || isProven(total))) return total;
    if (due && (isProven(due) || (!paid && due.size >= (total?.size ?? 0)))) return due;
    if (plain.length > 0 || !greatest) return undefined;
    const isNamed =
      ofKind('net', 'payable').length === 0 &&
      theOne(ofKind('vague').filter(({ isMoney }) => isMoney))?.size === largest;
    return isNamed || isProven(greatest) || (paid && isOwedOrPaid(greatest)) ? greatest : undefined;
  }

  const total = choose();
  const splits = total ? partsOf(total) : [];
  const split = agreed(splits.map(({ net }) => net)) === null ? undefined : splits[0];
  return { total, payable, paid: paid?.size, ...split };
}
