import { daysBetween } from '../calendar';
import { groupBy, sumBy } from '../collections';
import { isSameAmount, totalMinor, type Money } from '../money/money';
import { isMoneyPaid, isMoneyReturned, type Booking } from './bookings';
import { candidatesOf, DAYS_APART, type Candidate, type RecordsToMatch } from './candidates';
import { bookingKeys, recordKeys } from './match-keys';
import type { BankSuggestion, MatchReason } from './schemas';
import { isSameAccount } from './statements';

export interface Match {
  booking: Booking;
  /** Each with what the booking pays on it. They are all of one kind. */
  parts: { candidate: Candidate; amount: Money }[];
  /** What agrees besides the amount. */
  reasons: MatchReason[];
}

type Hits = Map<Candidate, Set<MatchReason>>;

const WEIGHTS: Record<MatchReason, number> = { number: 4, iban: 2, name: 1 };
const REASONS = ['iban', 'name', 'number'] as const;

/** A shorter number may be a year or a customer's number, so it counts only beside the supplier's name or account. */
const TELLING_LENGTH = 5;

function hitFinder(candidates: readonly Candidate[]): (booking: Booking) => Hits {
  const index = {
    iban: new Map<string, Candidate[]>(),
    name: new Map<string, Candidate[]>(),
    number: new Map<string, Candidate[]>(),
  };
  for (const candidate of candidates) {
    const { supplier, account, invoices, record } = candidate;
    const keys = recordKeys({
      ibans: account ? [account.iban] : [],
      names: [supplier.name, account?.holder ?? ''],
      numbers: [
        ...invoices.flatMap(({ number, request }) => [number, request.number]),
        'transfer' in record ? record.transfer.reference : '',
      ],
    });
    for (const { reason, key } of keys)
      if (!index[reason].get(key)?.push(candidate)) index[reason].set(key, [candidate]);
  }
  return (booking) => {
    const hits: Hits = new Map();
    const keys = bookingKeys(booking);
    for (const reason of REASONS)
      for (const key of keys[reason])
        for (const candidate of index[reason].get(key) ?? []) {
          const isTelling = reason !== 'number' || key.length >= TELLING_LENGTH || hits.has(candidate);
          if (isTelling && candidate.direction === booking.direction)
            hits.set(candidate, (hits.get(candidate) ?? new Set<MatchReason>()).add(reason));
        }
    return hits;
  };
}

function mayBe(
  { bookedOn, direction, collected }: Booking,
  { record, from, to }: Candidate,
  reasons: Set<MatchReason>,
): boolean {
  if (collected && 'transfer' in record) return false;
  return (direction === 'out' && reasons.has('number')) || (bookedOn >= from && bookedOn <= (to ?? bookedOn));
}

function lessDiscount({ record, amount }: Candidate, { bookedOn }: Booking): Money {
  const discount = 'invoice' in record ? record.invoice.discount : null;
  return discount && bookedOn <= discount.until ? { ...amount, minor: amount.minor - discount.minor } : amount;
}

/** The match, if the booking is exactly these together, with or without their discounts. */
function matchOf(
  booking: Booking,
  candidates: readonly Candidate[],
  reasons: Iterable<MatchReason>,
): Match | undefined {
  const currency = candidates[0]?.amount.currency;
  if (!currency || candidates.some(({ amount }) => amount.currency !== currency)) return undefined;
  for (const amountOf of [({ amount }: Candidate) => amount, lessDiscount]) {
    const parts = candidates.map((candidate) => ({ candidate, amount: amountOf(candidate, booking) }));
    const minor = totalMinor(parts);
    if (booking.ordered.some((amount) => isSameAmount(amount, { minor, currency })))
      return { booking, parts, reasons: [...new Set(reasons)] };
  }
  return undefined;
}

/** One record, or several invoices of one supplier: those that the booking names, or all that are open. */
function matchesFor(booking: Booking, allHits: Hits): Match[] {
  const hits = [...allHits].filter(([candidate, reasons]) => mayBe(booking, candidate, reasons));
  const ofInvoices = hits.filter(([{ record }]) => 'invoice' in record);
  const bySupplier = groupBy(ofInvoices, ([{ supplier }]) => supplier.id);
  const groups = [...bySupplier.values()]
    .flatMap((all) => [all.filter(([, reasons]) => reasons.has('number')), all])
    .filter((group) => group.length > 1);
  return [...hits.map((hit) => [hit]), ...groups].flatMap(
    (group) =>
      matchOf(
        booking,
        group.map(([candidate]) => candidate),
        group.flatMap(([, reasons]) => [...reasons]),
      ) ?? [],
  );
}

/** A lump sum that names nobody may be a whole file that is still at the bank. */
function fileFinder(candidates: readonly Candidate[]): (booking: Booking) => Match[] {
  const files = new Map<string, { fromIban: string; waiting: Candidate[] }>();
  for (const candidate of candidates.filter(({ direction, recorded }) => direction === 'out' && !recorded)) {
    const transfer = 'transfer' in candidate.record ? candidate.record.transfer : undefined;
    if (transfer && !transfer.byHand && !files.get(transfer.fileId)?.waiting.push(candidate))
      files.set(transfer.fileId, { fromIban: transfer.fromIban, waiting: [candidate] });
  }
  return (booking) =>
    booking.direction === 'in' || booking.collected || booking.iban !== null || booking.name !== ''
      ? []
      : [...files.values()]
          .filter(
            ({ fromIban, waiting }) =>
              isSameAccount(booking.account, fromIban) && booking.bookedOn >= (waiting[0]?.from ?? ''),
          )
          .flatMap(({ waiting }) => matchOf(booking, waiting, []) ?? []);
}

/** Lower is better. Money rarely comes back on the day on which it left, and invoices are paid oldest first. */
function rankOf({ booking, parts, reasons }: Match): number[] {
  const candidates = parts.map(({ candidate }) => candidate);
  const days = Math.min(...candidates.map(({ day }) => daysBetween(day, booking.bookedOn)));
  const weight = sumBy(reasons, (reason) => WEIGHTS[reason]);
  const isNews = Number(candidates.some(({ recorded }) => !recorded));
  if (booking.direction === 'in') return [-weight, days === 0 ? DAYS_APART : days, isNews];
  const isInvoice = candidates.some(({ record }) => 'invoice' in record);
  return [-weight, Number(isInvoice), isInvoice ? -days : Math.abs(days), isNews];
}

/** A debit that came back within these bookings paid nothing, and its return undoes nothing that is recorded. */
function withoutUndone(matches: Match[], bookings: readonly Booking[]): Match[] {
  const returns = new Set(bookings.filter(isMoneyReturned));
  const undoes = (back: Booking, debit: Booking) =>
    back.bookedOn >= debit.bookedOn &&
    back.ordered.some((amount) => isSameAmount(amount, debit.amount)) &&
    (back.endToEndIds.length > 0
      ? back.endToEndIds[0] === debit.endToEndIds[0]
      : back.iban !== null && back.iban === debit.iban);
  const undone = new Set<Booking>();
  for (const { booking, parts } of matches) {
    const paysInvoice = parts.some(({ candidate }) => 'invoice' in candidate.record);
    const back = paysInvoice ? [...returns].find((each) => undoes(each, booking)) : undefined;
    if (back && returns.delete(back)) undone.add(booking).add(back);
  }
  return matches.filter(({ booking }) => !undone.has(booking));
}

/**
 * The best match for each booking that has one, in the bookings' order, and no record twice. The amount must agree, and
 * so must the account, the name or a number, since a salary can have the amount of an invoice.
 */
export function suggestMatches(
  bookings: readonly Booking[],
  records: RecordsToMatch,
  debitedIds: ReadonlySet<string>,
): Match[] {
  const candidates = candidatesOf(records).filter(
    ({ direction, record }) =>
      !(direction === 'out' && 'transfer' in record && debitedIds.has(record.transfer.endToEndId)),
  );
  const [hitsOf, filesOf] = [hitFinder(candidates), fileFinder(candidates)];
  const ranked = bookings
    .filter((booking) => isMoneyPaid(booking) || isMoneyReturned(booking))
    .flatMap((booking) => [...matchesFor(booking, hitsOf(booking)), ...filesOf(booking)])
    .map((match) => ({ match, rank: rankOf(match) }))
    .sort((one, other) => one.rank.map((value, index) => value - (other.rank[index] ?? 0)).find(Boolean) ?? 0);

  const chosen = new Map<Booking, Match>();
  const taken = new Set<Candidate>();
  for (const { match } of ranked) {
    if (chosen.has(match.booking) || match.parts.some(({ candidate }) => taken.has(candidate))) continue;
    chosen.set(match.booking, match);
    for (const { candidate } of match.parts) taken.add(candidate);
  }
  return withoutUndone(
    bookings.flatMap((booking) => chosen.get(booking) ?? []),
    bookings,
  );
}

/** What finance should know before it accepts a match. Suppliers often collect direct debits into another account. */
export function cautionsAbout(
  { direction, collected, iban }: Booking,
  candidates: readonly Candidate[],
): BankSuggestion['cautions'] {
  const isHeld = candidates.some(({ record }) => 'invoice' in record && record.invoice.held);
  const isElsewhere =
    direction === 'out' && !collected && candidates.some(({ account }) => account && iban && account.iban !== iban);
  return [...(isHeld ? (['held'] as const) : []), ...(isElsewhere ? (['other_iban'] as const) : [])];
}
