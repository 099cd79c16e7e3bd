import type { ReadInvoice, ReadLine } from './read-invoice';
import { requestNumbersIn } from './text/request-numbers';

const MAX_ORDER_NUMBERS = 50;

const numbersIn = (texts: (string | null)[]) => texts.flatMap((text) => (text ? requestNumbersIn(text) : []));

export const orderNumbersOfLine = (line: ReadLine) => numbersIn([line.orderReference, line.description, line.details]);

/** Every number of ours that an invoice names, anywhere. Its order reference comes first. */
export function orderNumbersOf(read: ReadInvoice): string[] {
  const numbers = [
    ...numbersIn([read.orderReference, read.buyerReference]),
    ...read.lines.flatMap(orderNumbersOfLine),
    ...numbersIn([...read.notes, read.paymentReference, read.paymentTerms]),
    ...read.mentions.requestNumbers,
  ];
  return [...new Set(numbers)].slice(0, MAX_ORDER_NUMBERS);
}
