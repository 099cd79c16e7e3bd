import {
  amountProblem,
  changedContent,
  checkLineCosts,
  checkRecoverableTax,
  money,
  netOf,
  OrderChangeInput,
  toDecimal,
  type Money,
  type OrderContent,
} from '@countersign/core';
import { fromTyped, toTyped, toTypedPrice } from '@/i18n/format';

export interface ChangeValues {
  lines: { lineId: string; quantity: string; unitPrice: string }[];
  amount: string;
  recoverableTax: string;
  /** Until the buyer types in these two fields, they follow the lines. */
  amountTyped: boolean;
  taxTyped: boolean;
  comment: string;
}

type Figures = Omit<ChangeValues, 'lines' | 'comment'>;

const typed = (amount: Money | null) => (amount ? toTyped(toDecimal(amount)) : '');

export function startValues({ lines, amount, recoverableTax }: OrderContent): ChangeValues {
  return {
    lines: lines.map(({ lineId, quantity, unitPrice }) => ({
      lineId,
      quantity: toTyped(quantity),
      unitPrice: unitPrice === null ? '' : toTypedPrice(unitPrice, amount.currency),
    })),
    amount: typed(amount),
    recoverableTax: typed(recoverableTax),
    amountTyped: false,
    taxTyped: false,
    comment: '',
  };
}

/** A price may stay empty only on a line that has none. */
function readLines(before: OrderContent, lines: ChangeValues['lines']) {
  return lines.map(({ lineId, quantity, unitPrice }, index) => ({
    lineId,
    quantity: fromTyped(quantity),
    unitPrice: fromTyped(unitPrice) || (before.lines[index]?.unitPrice === null ? null : ''),
  }));
}

export function readChange(before: OrderContent, { lines, amount, recoverableTax, comment }: ChangeValues) {
  return {
    lines: readLines(before, lines),
    amount: fromTyped(amount),
    recoverableTax: fromTyped(recoverableTax) || null,
    comment,
  };
}

/** Undefined while a line is half typed. */
export function parseLines(before: OrderContent, values: ChangeValues['lines']): OrderContent['lines'] | undefined {
  const lines = OrderChangeInput.shape.lines.safeParse(readLines(before, values)).data;
  const changed = lines && changedContent(before, { amount: toDecimal(before.amount), lines }).lines;
  return changed && !checkLineCosts(changed, before.amount.currency) ? changed : undefined;
}

function parseMoney(text: string, currency: string): Money | undefined {
  const amount = OrderChangeInput.shape.recoverableTax.safeParse(fromTyped(text) || '0').data;
  return amount && !amountProblem(amount, currency) ? money(amount, currency) : undefined;
}

/** Undefined while the total or the tax is half typed. */
export function parsePrice(
  values: Pick<Figures, 'amount' | 'recoverableTax'>,
  currency: string,
): Omit<OrderContent, 'lines'> | undefined {
  const [amount, recoverableTax] = [parseMoney(values.amount, currency), parseMoney(values.recoverableTax, currency)];
  if (!amount?.minor || !recoverableTax) return undefined;
  return checkRecoverableTax(toDecimal(recoverableTax), toDecimal(amount), currency)
    ? undefined
    : { amount, recoverableTax };
}

/** The suggested total, with the buyer's own tax if they have typed one. */
export function totalOfLines(suggested: Omit<OrderContent, 'lines'>, values: Figures): Money | undefined {
  if (!Number.isSafeInteger(suggested.amount.minor)) return undefined;
  if (!values.taxTyped) return suggested.amount;
  const tax = parseMoney(values.recoverableTax, suggested.amount.currency);
  return tax && { ...tax, minor: netOf(suggested).minor + tax.minor };
}

/** What the total and the tax should now read. The tax keeps its share of the total. */
export function followingValues(before: OrderContent, values: Figures, linesTotal: Money | undefined) {
  const amount = values.amountTyped || !linesTotal ? values.amount : typed(linesTotal);
  const total = values.taxTyped ? undefined : parseMoney(amount, before.amount.currency);
  const recoverableTax = total
    ? typed(changedContent(before, { amount: toDecimal(total) }).recoverableTax)
    : values.recoverableTax;
  return { amount, recoverableTax };
}
