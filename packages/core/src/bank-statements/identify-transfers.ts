import { msg, type Message } from '@countersign/messages';
import { daysBetween, type Day } from '../calendar';
import type { TransferStatus } from '../model/vocabulary';
import { isSameAmount, totalMinor, type Money } from '../money/money';
import type { Named } from '../schemas/common';
import type { Booking } from './bookings';
import { isSameAccount } from './statements';

/** A transfer of one of the company's bank files. */
export interface KnownTransfer {
  endToEndId: string;
  fileId: string;
  messageId: string;
  /** The company's account. */
  fromIban: string;
  executeOn: Day;
  supplier: Named;
  holder: string;
  iban: string;
  amount: Money;
  reference: string;
  byHand: boolean;
  status: TransferStatus;
  paidOn: Day | null;
  /** The booking day of its debit on the first statement (camt.053) that showed one. */
  debitedOn: Day | null;
}

/** Something that a statement says of a bank file, and that proves nothing. */
export interface Doubt {
  code: 'other_amount' | 'other_total' | 'other_payee' | 'other_payer' | 'not_booked' | 'unclear';
  message: Message;
}

/** The transfers that a booking is about. It proves them unless there is a doubt. */
export interface Identified {
  transfers: KnownTransfer[];
  doubt?: Doubt;
  /** It names only their file. */
  asBatch?: boolean;
}

/** Banks return money within days, but a direct debit can be recalled for eight weeks. */
export const RETURNS_WITHIN_DAYS = 60;

/** Gives a function that finds this installation's ids in a booking. Some banks put them only into its text. */
export function ownIdFinder(prefix: string) {
  const pattern = new RegExp(`(${prefix}\\d{6}-[0-9A-Z]{6})(-\\d+)?`, 'gi');
  const idsIn = (texts: string[]) => [...texts.join(' ').matchAll(pattern)];
  return ({ endToEndIds, batch, text }: Booking) => {
    const stated = idsIn([...endToEndIds, ...batch.ids]);
    const found = stated.some(([, , number]) => number) ? stated : [...stated, ...idsIn([text])];
    return {
      messageIds: [...new Set(found.map(([, messageId = '']) => messageId.toUpperCase()))],
      transferIds: [...new Set(found.flatMap(([id, , number]) => (number ? id.toUpperCase() : [])))],
    };
  };
}

function totalOfTransfers(transfers: readonly KnownTransfer[]): Money {
  const minor = totalMinor(transfers);
  return { minor, currency: transfers[0]?.amount.currency ?? 'EUR' };
}

const comeTo = (ordered: readonly Money[], transfers: readonly KnownTransfer[]) =>
  transfers.length > 0 && ordered.some((amount) => isSameAmount(amount, totalOfTransfers(transfers)));

/** The whole file, or what is left of it where other statements or finance have said which transfers failed. */
const BATCHES: readonly (readonly TransferStatus[])[] = [
  ['paid'],
  ['paid', 'returned'],
  ['sent', 'paid'],
  ['sent', 'paid', 'returned'],
  ['sent', 'paid', 'returned', 'failed', 'cancelled'],
];

function wholeBatch({ batch }: Booking, inFile: readonly KnownTransfer[]): Identified | undefined {
  const transfers = BATCHES.map((statuses) => inFile.filter(({ status }) => statuses.includes(status))).find(
    (some) => comeTo(batch.ordered, some) && (batch.count ?? some.length) === some.length,
  );
  return transfers && { transfers, asBatch: true };
}

function otherTotal({ amount, batch }: Booking, transfers: KnownTransfer[]): Identified {
  const about = {
    booked: batch.ordered[0] ?? amount,
    total: totalOfTransfers(transfers),
    file: transfers[0]?.messageId ?? '',
  };
  const message = isSameAmount(about.booked, about.total)
    ? msg('statement.otherCount', about)
    : msg('statement.otherTotal', about);
  return { transfers, asBatch: true, doubt: { code: 'other_total', message } };
}

function oneTransfer(booking: Booking, transfer: KnownTransfer): Identified {
  const { direction, iban, amount: booked, ordered } = booking;
  const about = { supplier: transfer.supplier.name, amount: transfer.amount, booked };
  const transfers = [transfer];
  // Money may come back from an account of the supplier's bank.
  if (direction === 'out' && iban !== null && iban !== transfer.iban)
    return { transfers, doubt: { code: 'other_payee', message: msg('statement.otherPayee', { ...about, iban }) } };
  if (comeTo(ordered, transfers)) return { transfers };
  const message = direction === 'out' ? msg('statement.otherAmount', about) : msg('statement.otherAmountBack', about);
  return { transfers, doubt: { code: 'other_amount', message } };
}

/** For a booking that names these transfers. The only detail of a whole batch may name just its first. */
export function byTransferIds(booking: Booking, named: KnownTransfer[], inFile: KnownTransfer[]): Identified {
  const [first, second] = named;
  if (!first || second) return comeTo(booking.ordered, named) ? { transfers: named } : otherTotal(booking, named);
  const identified = oneTransfer(booking, first);
  const isWholeEntry = booking.batch.ordered.some((amount) => isSameAmount(amount, booking.amount));
  const mayBeBatch = identified.doubt?.code === 'other_amount' && isWholeEntry && (booking.batch.count ?? 0) > 1;
  return (mayBeBatch ? wholeBatch(booking, inFile) : undefined) ?? identified;
}

/** For a booking that names only the file. `taken` are the transfers that earlier bookings were about. */
export function byFile(booking: Booking, inFile: KnownTransfer[], taken: { has: (id: string) => boolean }): Identified {
  const { iban, direction, ordered } = booking;
  const sameAmount = inFile.filter((transfer) => comeTo(ordered, [transfer]));
  const samePayee = sameAmount.filter((transfer) => transfer.iban === iban);
  const alone = direction === 'in' || iban !== null ? sameAmount : [];
  const free = samePayee.filter(({ endToEndId }) => !taken.has(endToEndId));
  const one =
    free.find(({ debitedOn }) => direction === 'in' || debitedOn === null || debitedOn === booking.bookedOn) ??
    free[0] ??
    samePayee[0] ??
    (alone.length === 1 ? alone[0] : undefined);
  if (one) return { ...oneTransfer(booking, one), asBatch: true };
  return wholeBatch(booking, inFile) ?? otherTotal(booking, inFile);
}

/** For money that came back without an id: the only recent transfer of that amount to that account. */
export function byPayee(booking: Booking, all: readonly KnownTransfer[]): Identified | undefined {
  const transfers = all.filter((transfer) => {
    if (transfer.iban !== booking.iban) return false;
    const days = daysBetween(transfer.executeOn, booking.bookedOn);
    const isRecent = days >= 0 && days <= RETURNS_WITHIN_DAYS && transfer.status !== 'cancelled';
    return isRecent && comeTo(booking.ordered, [transfer]);
  });
  const [only, second] = transfers;
  return only && !second && booking.endToEndIds.length === 0 && isSameAccount(booking.account, only.fromIban)
    ? { transfers }
    : undefined;
}
