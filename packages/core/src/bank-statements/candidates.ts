import { addDays, type Day } from '../calendar';
import type { Money } from '../money/money';
import type { Named } from '../schemas/common';
import { RETURNS_WITHIN_DAYS, type KnownTransfer } from './identify-transfers';
import type { Direction } from './statements';

export interface NamedInvoice {
  id: string;
  number: string;
  request: { id: string; number: string };
}

interface OfSupplier {
  supplier: Named;
  /** Its confirmed account. */
  account: { iban: string; holder: string } | null;
}

export interface InvoiceToMatch extends NamedInvoice, OfSupplier {
  issuedOn: Day;
  outstanding: Money;
  discount: { minor: number; until: Day } | null;
  held: boolean;
}

/** A payment that no bank file made. */
export interface PaymentToMatch extends OfSupplier {
  id: string;
  requestId: string;
  paidOn: Day;
  amount: Money;
  voided: boolean;
  /** It was recorded from a statement, so no other debit is this payment. */
  fromStatement: boolean;
  invoices: NamedInvoice[];
}

export interface TransferToMatch extends KnownTransfer {
  invoices: NamedInvoice[];
}

export interface RecordsToMatch {
  invoices: readonly InvoiceToMatch[];
  payments: readonly PaymentToMatch[];
  transfers: readonly TransferToMatch[];
}

/** An invoice, a payment or a transfer that a booking may match. */
export interface Candidate extends OfSupplier {
  record: { invoice: InvoiceToMatch } | { payment: PaymentToMatch } | { transfer: TransferToMatch };
  direction: Direction;
  /** Accepting it would change nothing. */
  recorded: boolean;
  amount: Money;
  day: Day;
  /** The booking's day lies between these, unless it names an invoice's number. */
  from: Day;
  to: Day | null;
  invoices: NamedInvoice[];
}

/** How far the day that finance entered may be from the bank's. */
export const DAYS_APART = 7;

const around = (day: Day) => ({ day, from: addDays(day, -DAYS_APART), to: addDays(day, DAYS_APART) });
const after = (day: Day) => ({ day, from: day, to: addDays(day, RETURNS_WITHIN_DAYS) });

function ofInvoice(invoice: InvoiceToMatch): Candidate {
  const { supplier, account, outstanding: amount, issuedOn } = invoice;
  const days = { ...around(issuedOn), to: null };
  return {
    record: { invoice },
    direction: 'out',
    recorded: false,
    supplier,
    account,
    amount,
    ...days,
    invoices: [invoice],
  };
}

function ofPayment(payment: PaymentToMatch): Candidate[] {
  const { supplier, account, amount, invoices, paidOn, voided } = payment;
  const common = { record: { payment }, supplier, account, amount, invoices };
  const back: Candidate = { ...common, direction: 'in', recorded: voided, ...after(paidOn) };
  return voided || payment.fromStatement
    ? [back]
    : [back, { ...common, direction: 'out', recorded: true, ...around(paidOn) }];
}

function ofTransfer(transfer: TransferToMatch): Candidate[] {
  const { supplier, iban, holder, amount, invoices, status, executeOn, paidOn } = transfer;
  if (status === 'cancelled' || status === 'failed') return [];
  const common = { record: { transfer }, supplier, account: { iban, holder }, amount, invoices };
  const days = status === 'sent' ? { ...around(executeOn), to: null } : around(paidOn ?? executeOn);
  return [
    { ...common, direction: 'out', recorded: status !== 'sent', ...days },
    { ...common, direction: 'in', recorded: status === 'returned', ...after(paidOn ?? executeOn) },
  ];
}

export const candidatesOf = ({ invoices, payments, transfers }: RecordsToMatch): Candidate[] => [
  ...transfers.flatMap(ofTransfer),
  ...payments.flatMap(ofPayment),
  ...invoices.map(ofInvoice),
];
