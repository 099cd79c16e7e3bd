import {
  formatAmount,
  type AcceptanceKind,
  type FinanceView,
  type InvoiceView,
  type RequestDetail,
} from '@countersign/core';
import { facts, heading, prose, quiet, strong, table, warning, type Block } from '../documents/typesetting/content';
import { phrase } from '../documents/typesetting/direction';
import { shortDay } from './labels';
import { unlessVoided, whyVoided } from './voided';

const EXCESS_LABELS: Record<AcceptanceKind, string> = {
  overrun: 'is held as an overrun',
  early: 'waits for the goods',
  loss: 'was paid for what never came',
};

const amountIn = ({ currency }: FinanceView, amount: string) => formatAmount({ amount, currency });

function forInvoices({ invoices }: FinanceView, ids: (string | null)[]): string {
  const numbers = invoices.filter(({ id }) => ids.includes(id)).map(({ invoiceNumber }) => phrase`${invoiceNumber}`);
  return numbers.length > 0 ? `For ${numbers.join(', ')}` : '';
}

function notesOn(invoice: InvoiceView, { timeline }: RequestDetail, books: FinanceView) {
  const { id, invoiceAmount, creditsInvoiceId, sharedInvoice, sharedTotal } = invoice;
  const isDifferent = timeline.some(({ itemId, differentInvoice }) => itemId === id && differentInvoice);
  const whole = sharedTotal ? `: ${amountIn(books, sharedTotal)} in all` : '';
  return [
    Number(invoiceAmount) < 0 && 'Credit note',
    forInvoices(books, [creditsInvoiceId]),
    sharedInvoice && `One invoice, several orders${whole}`,
    isDifferent && 'Looked like a duplicate. Finance said that it is a different invoice',
  ].map(quiet);
}

function invoiceTable(request: RequestDetail, books: FinanceView): Block {
  return table(books.invoices, [
    {
      title: 'Invoice',
      width: 46,
      cell: (each) => [unlessVoided(each, each.invoiceNumber), notesOn(each, request, books), whyVoided(request, each)],
    },
    { title: 'Dated', width: 15, cell: (each) => unlessVoided(each, shortDay(each.issuedOn)) },
    { title: 'Due', width: 15, cell: (each) => unlessVoided(each, shortDay(each.dueDate)) },
    {
      title: 'Amount',
      width: 24,
      align: 'right',
      cell: (each) => [
        unlessVoided(each, amountIn(books, each.invoiceAmount)),
        quiet(each.recoverableTax && `${amountIn(books, each.recoverableTax)} recoverable tax`),
      ],
    },
  ]);
}

function paymentTable(request: RequestDetail, books: FinanceView): Block {
  return table(books.payments, [
    {
      title: 'Payment',
      width: 61,
      cell: (each) => [
        unlessVoided(each, each.reference),
        quiet(Number(each.amount) < 0 ? 'Refund' : forInvoices(books, each.invoiceIds)),
        whyVoided(request, each),
      ],
    },
    { title: 'Paid', width: 15, cell: (each) => unlessVoided(each, shortDay(each.paidOn)) },
    { title: 'Amount', width: 24, align: 'right', cell: (each) => unlessVoided(each, amountIn(books, each.amount)) },
  ]);
}

function balance(books: FinanceView): Block[] {
  const { approved, invoiceAmount, uninvoiced, paid, outstanding, payable, excesses } = books;
  const shown = (amount: string) => amountIn(books, amount);
  const figures = {
    Approved: shown(approved),
    Invoiced: [shown(invoiceAmount), quiet(Number(uninvoiced) > 0 && `${shown(uninvoiced)} is not invoiced yet`)],
    Paid: shown(paid),
    Outstanding: [
      strong(shown(outstanding)),
      quiet(Number(payable) < Number(outstanding) && `${shown(payable)} may be paid now`),
    ],
  };
  const reasons = excesses.map(({ kind, amount, reason }) => `${shown(amount)} ${EXCESS_LABELS[kind]}. ${reason}`);
  return [facts(figures, { boxed: true }), ...reasons.map((reason) => prose(warning(reason)))];
}

export function finance(request: RequestDetail): Block[] {
  const books = request.finance;
  if (!books?.invoices.length) return [];
  return [
    heading('Invoices and payments'),
    invoiceTable(request, books),
    ...(books.payments.length > 0 ? [paymentTable(request, books)] : []),
    ...balance(books),
  ];
}
