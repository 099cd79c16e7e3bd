import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import type { LedgerAccount } from '../model/coding';
import { money, type Decimal } from '../money/money';
import type { CheckResult } from '../refusal';
import { enteredRows } from './entered-rows';
import type { CodingChoices, CodingRowInput, CodingRowView } from './schemas';

// What the app's and the console's forms share.

/** As in "6815 Office supplies". */
export const codeAndName = ({ code, name }: Pick<LedgerAccount, 'code' | 'name'>) => `${code} ${name}`;

/** The server's check of a correction, for a form that has the invoice's view. */
export function checkCodingRows(
  entered: readonly CodingRowInput[],
  invoice: { invoiceAmount: Decimal; recoverableTax: Decimal | null; coding?: CodingRowView[] },
  currency: string,
  { ledgerAccounts, taxCodes }: CodingChoices,
): CheckResult {
  const amounts = {
    amount: money(invoice.invoiceAmount, currency),
    recoverableTax: money(invoice.recoverableTax ?? '0', currency),
  };
  const lists = {
    ledgerAccounts: new Map(ledgerAccounts.map((account) => [account.id, account])),
    taxCodes: new Map(taxCodes.map((code) => [code.id, code])),
  };
  const rows = enteredRows(entered, amounts, lists, rowsToEdit(invoice.coding ?? [], false));
  return Array.isArray(rows) ? undefined : rows;
}

/** People type a credit note's rows as positive numbers, so a form turns each sign on the way in and on the way out. */
export const turnedIf = (credit: boolean, amount: Decimal): Decimal =>
  credit && amount ? (amount.startsWith('-') ? amount.slice(1) : `-${amount}`) : amount;

export const rowsToEdit = (rows: readonly CodingRowView[], credit: boolean) =>
  rows.map(({ ledgerAccount, taxCode, amount }) => ({
    ledgerAccountId: ledgerAccount?.id ?? null,
    taxCodeId: taxCode?.id ?? null,
    amount: turnedIf(credit, amount),
  }));

const numberIn = (typed: string) => (/^-?\d{1,12}(\.\d+)?$/.test(typed) ? typed : 0);

/** What the rows still lack of the whole. Text that is no number counts as 0. */
export const leftToCode = (whole: string, amounts: readonly string[]): Decimal =>
  amounts.reduce((left, amount) => left.minus(numberIn(amount)), new Big(numberIn(whole))).toFixed();

export function leftToCodeMessage(left: Decimal, currency: string): Message | undefined {
  if (Number(left) === 0) return undefined;
  const amount = money(new Big(left).abs(), currency);
  return msg(Number(left) > 0 ? 'coding.left' : 'coding.over', { amount });
}
