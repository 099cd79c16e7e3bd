import { msg } from '@countersign/messages';
import { canBecome } from '../bank-files/transfer-outcomes';
import type { Day } from '../calendar';
import { groupBy } from '../collections';
import type { Money } from '../money/money';
import { isMoneyPaid, isMoneyReturned, type Booking } from './bookings';
import {
  byFile,
  byPayee,
  byTransferIds,
  ownIdFinder,
  type Doubt,
  type Identified,
  type KnownTransfer,
} from './identify-transfers';
import { debitDays, type Debit } from './repeated-debits';
import type { BankAlertKind } from './schemas';
import { isSameAccount } from './statements';

/** Money has left under one of the company's ids, and should not have. There is one for each kind, file and day. */
export interface NewAlert {
  kind: BankAlertKind;
  messageId: string;
  fileId: string | null;
  bookedOn: Day;
  amount: Money;
}

/** A transfer as it was before the statement, with the booking that changes it. */
export interface ProvenTransfer {
  transfer: KnownTransfer;
  booking: Booking;
}

export interface Proof {
  /** The bookings that are a bank file's transfers, even if they were recorded before. */
  matched: Set<Booking>;
  /** The bookings that a doubt is about. */
  doubted: Set<Booking>;
  /** The transfers that a debit proves, even if they were recorded before. */
  debitedIds: string[];
  /** The transfers that a statement debits for the first time. With these days, a later one can show a second debit. */
  firstDebits: { endToEndId: string; debitedOn: Day }[];
  paid: ProvenTransfer[];
  returned: ProvenTransfer[];
  doubts: (Doubt & { fileId: string })[];
  alerts: NewAlert[];
}

const wasCalledOff = ({ status }: KnownTransfer) => status === 'cancelled' || status === 'failed';

/** What keeps a booking from proving transfers whose ids and amounts it has. */
function doubtAbout(booking: Booking, { messageId: file, fromIban, supplier }: KnownTransfer): Doubt | undefined {
  if (!booking.booked) return { code: 'not_booked', message: msg('statement.notBooked', { file }) };
  if (!isSameAccount(booking.account, fromIban))
    return { code: 'other_payer', message: msg('statement.otherPayer', { file }) };
  if (isMoneyPaid(booking) || isMoneyReturned(booking)) return undefined;
  const about = { supplier: supplier.name, booked: booking.amount };
  const message = booking.reversal ? msg('statement.reversingDebit', about) : msg('statement.plainCredit', about);
  return { code: 'unclear', message };
}

function sumAlerts(alerts: readonly NewAlert[]): NewAlert[] {
  const sums = new Map<string, NewAlert>();
  for (const { amount, ...alert } of alerts) {
    const key = [alert.kind, alert.messageId, alert.bookedOn, amount.currency].join(' ');
    sums.set(key, { ...alert, amount: { ...amount, minor: amount.minor + (sums.get(key)?.amount.minor ?? 0) } });
  }
  return [...sums.values()];
}

/**
 * What bookings prove of the company's bank files. `known` holds all transfers of each file that they name, and recent
 * ones if money came back without an id. Money that has come back stays back, so the order of statements does not matter.
 */
export function provePayments(bookings: readonly Booking[], known: readonly KnownTransfer[], prefix: string): Proof {
  const idsOf = ownIdFinder(prefix);
  const byId = new Map(known.map((transfer) => [transfer.endToEndId, transfer]));
  const bySepa = known.filter(({ byHand }) => !byHand);
  const files = groupBy(bySepa, ({ messageId }) => messageId);

  const debits = new Map<string, ProvenTransfer & { all: Debit[] }>();
  const returns = new Map<string, ProvenTransfer>();
  const [matched, doubted] = [new Set<Booking>(), new Set<Booking>()];
  const doubts: (Doubt & Pick<Identified, 'transfers'> & { fileId: string })[] = [];
  const alerts: NewAlert[] = [];

  function alert(
    kind: BankAlertKind,
    { bookedOn }: Pick<Booking, 'bookedOn'>,
    file: { messageId: string; fileId?: string },
    amount: Money,
  ) {
    alerts.push({ kind, messageId: file.messageId, fileId: file.fileId ?? null, bookedOn, amount });
  }

  /** With the status that the bookings so far give it, so that details can explain a batch that is short. */
  function asNowKnown(transfer: KnownTransfer): KnownTransfer {
    if (returns.has(transfer.endToEndId)) return { ...transfer, status: 'returned' };
    return debits.has(transfer.endToEndId) && transfer.status === 'sent' ? { ...transfer, status: 'paid' } : transfer;
  }

  function identify(booking: Booking, { messageIds, transferIds }: ReturnType<typeof idsOf>): Identified | undefined {
    const [messageId] = messageIds;
    if (!messageId) return isMoneyReturned(booking) ? byPayee(booking, known) : undefined;
    const named = transferIds.flatMap((id) => byId.get(id) ?? []);
    if (named.length > 0) return byTransferIds(booking, named, files.get(messageId) ?? []);
    const inFile = transferIds.length === 0 ? messageIds.flatMap((id) => files.get(id) ?? []).map(asNowKnown) : [];
    if (inFile.length > 0) return byFile(booking, inFile, booking.direction === 'out' ? debits : returns);
    if (isMoneyPaid(booking)) alert('unknown_file', booking, { messageId }, booking.amount);
    return undefined;
  }

  function note(booking: Booking, { transfers, asBatch = false, ...identified }: Identified): void {
    const [first] = transfers;
    if (!first) return;
    const doubt = doubtAbout(booking, first) ?? identified.doubt;
    if (doubt) {
      doubted.add(booking);
      doubts.push({ ...doubt, transfers, fileId: first.fileId });
      if (!isMoneyPaid(booking)) return;
      if (identified.doubt?.code === 'other_payee') alert('other_payee', booking, first, booking.amount);
      else if (transfers.every(wasCalledOff)) alert('cancelled_file', booking, first, booking.amount);
      return;
    }
    matched.add(booking);
    for (const { endToEndId, ...rest } of transfers) {
      const transfer = byId.get(endToEndId) ?? { endToEndId, ...rest };
      const earlier = debits.get(endToEndId);
      if (booking.direction === 'in') returns.set(endToEndId, { transfer, booking });
      else if (earlier) earlier.all.push({ booking, asBatch });
      else debits.set(endToEndId, { transfer, booking, all: [{ booking, asBatch }] });
    }
  }

  const withIds = bookings.map((booking) => ({ booking, ids: idsOf(booking) }));
  for (const namesTransfers of [true, false])
    for (const { booking, ids } of withIds.filter((each) => each.ids.transferIds.length > 0 === namesTransfers)) {
      const identified = identify(booking, ids);
      if (identified) note(booking, identified);
    }

  const isBack = ({ endToEndId, status }: KnownTransfer) => status === 'returned' || returns.has(endToEndId);
  const stillOpen = new Set(known.flatMap((each) => (asNowKnown(each).status === 'sent' ? each.fileId : [])));
  const firstDebits: Proof['firstDebits'] = [];
  for (const [endToEndId, { transfer, all }] of debits) {
    const [debitedOn, ...later] = debitDays(transfer, all, stillOpen.has(transfer.fileId));
    if (debitedOn && transfer.debitedOn === null) firstDebits.push({ endToEndId, debitedOn });
    for (const bookedOn of later) alert('paid_twice', { bookedOn }, transfer, transfer.amount);
  }
  for (const { transfer, booking } of debits.values())
    if (transfer.status === 'cancelled' || (transfer.status === 'failed' && !isBack(transfer)))
      alert('cancelled_file', booking, transfer, transfer.amount);

  const isAwaited = ({ endToEndId, status }: KnownTransfer) =>
    status !== 'paid' && status !== 'returned' && !debits.has(endToEndId);
  const told = doubts.filter(({ code, transfers }) => code !== 'not_booked' || transfers.some(isAwaited));
  return {
    matched,
    doubted,
    debitedIds: [...debits.keys()],
    firstDebits,
    paid: [...debits.values()].filter(({ transfer }) => canBecome(transfer.status, 'paid') && !isBack(transfer)),
    returned: [...returns.values()].filter(({ transfer }) => canBecome(transfer.status, 'returned')),
    doubts: [
      ...new Map(
        told.map(({ code, message, fileId }) => [JSON.stringify(message), { code, message, fileId }]),
      ).values(),
    ],
    alerts: sumAlerts(alerts),
  };
}
