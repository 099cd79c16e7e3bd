import type { Day } from '../calendar';
import { sumOf } from '../collections';
import { normalIban } from '../money/iban';
import type { Money } from '../money/money';
import { shortened } from '../shortened';
import { distinctEntries, type AccountEntry } from './same-money';
import type { StatedDetail, StatedMovement } from './stated-statement';
import { directionOf, isSameAccount, isTrue, moneyOf, type Direction, type Statement } from './statements';

/** One transaction: an entry, or one of a batch's details. */
export interface Booking {
  source: Statement['source'];
  /** A bank may notify of one payment several times, but its statements (camt.053) show it once. */
  onStatement: boolean;
  account: string;
  direction: Direction;
  booked: boolean;
  bookedOn: Day;
  /** What left the account or came into it. */
  amount: Money;
  /** What may have been ordered: the amount, the amount apart from charges, or one in another currency. */
  ordered: Money[];
  endToEndId: string | null;
  /** Its own, or those of a batch's details that do not add up. */
  endToEndIds: string[];
  /** The statement's entry that holds it. */
  batch: { position: number; ids: string[]; count: number | null; ordered: Money[] };
  bankReference: string | null;
  /** The other party's name and account. */
  name: string;
  iban: string | null;
  text: string;
  /** A direct debit or a card payment. */
  collected: boolean;
  /** Set if it undoes an earlier booking in the other direction. */
  reversal: { code: string | null; text: string | null } | null;
}

const LONGEST_TEXT = 600;
const COLLECTING_FAMILIES = ['RDDT', 'CCRD', 'MCRD'];
const RETURNING_FAMILIES = ['RRTN', 'RPCR', 'ARET', 'UPDD', 'PRDD'];

/** The charges that the amount may include, in minor units. */
function chargesOf({ charges, otherCharges }: StatedMovement, currency: string): number {
  const included = charges.filter((charge) => isTrue(charge.included ?? 'true'));
  const amounts = (charges.length > 0 ? included : otherCharges).map((charge) => moneyOf(charge, currency));
  return sumOf(amounts.map((amount) => (amount?.currency === currency ? amount.minor : 0)));
}

function orderedAmounts(amount: Money, direction: Direction, movements: readonly StatedMovement[]): Money[] {
  const { minor, currency } = amount;
  const charges = movements.map((movement) => chargesOf(movement, currency)).filter((charge) => charge > 0);
  const foreign = movements
    .flatMap((movement) => [...movement.instructed, ...movement.amount])
    .filter((stated) => stated.currency !== currency)
    .flatMap((stated) => moneyOf(stated) ?? []);
  const apartFromCharges = charges.map((charge) => ({
    currency,
    minor: minor + (direction === 'out' ? -charge : charge),
  }));
  return [amount, ...apartFromCharges, ...foreign];
}

/** Each detail's amount and direction, if they add up to the entry with or without its charges. */
function detailsThatAddUp({ stated, amount, direction }: AccountEntry) {
  const { currency } = amount;
  const parts = stated.details.flatMap((detail) => {
    const own = detail.amount.map((each) => moneyOf(each, currency)).find((each) => each?.currency === currency);
    return own ? { detail, amount: own, direction: directionOf(detail) ?? direction } : [];
  });
  if (parts.length < 2 || parts.length < stated.details.length) return undefined;

  const detailCharges = sumOf(stated.details.map((detail) => chargesOf(detail, currency)));
  const gaps = [0, chargesOf(stated, currency), detailCharges].map((gap) => (direction === 'out' ? gap : -gap));
  const addUp = (some: typeof parts) =>
    gaps.includes(
      amount.minor - sumOf(some.map((part) => part.amount.minor * (part.direction === direction ? 1 : -1))),
    );
  return [parts, parts.map((part) => ({ ...part, direction }))].find(addUp);
}

/** Money that comes back names the supplier as its debtor or, as in the payment that it undoes, as its creditor. */
function otherParty(detail: StatedDetail | undefined, direction: Direction, account: string) {
  const partyOf = (name = '', iban = '') => ({ name: shortened(name, 140), iban: normalIban(iban) || null });
  const creditor = partyOf(detail?.creditor, detail?.creditorIban);
  if (direction === 'out') return creditor;
  const parties = [partyOf(detail?.debtor, detail?.debtorIban), creditor];
  const others = parties.filter(({ iban }) => iban === null || !isSameAccount(account, iban));
  return others.find(({ iban }) => iban) ?? { name: others.flatMap(({ name }) => name || []).join(', '), iban: null };
}

const realIds = (ids: readonly (string | undefined)[]) => [
  ...new Set(ids.flatMap((id) => (id === undefined || /^NOT ?PROVIDED$/i.test(id) ? [] : id))),
];

function bookingsOf(entry: AccountEntry, position: number): Booking[] {
  const { statement, onStatement, stated, booked, bookedOn } = entry;
  const { source, account } = statement;
  const { batches, details } = stated;
  const lone = details.length === 1 ? details : [];
  const batch = {
    position,
    ids: realIds([...batches, ...lone].flatMap(({ messageId, batchId }) => [messageId, batchId])),
    count: sumOf(batches.map(({ count }) => Number(count))) || null,
    ordered: orderedAmounts(entry.amount, entry.direction, [stated, ...lone]),
  };

  function toBooking(direction: Direction, amount: Money, ordered: Money[], own: StatedDetail[]): Booking {
    const detail = own.length === 1 ? own[0] : undefined;
    const isWhole = own === details;
    const movements = [...(detail ? [detail] : []), stated];
    const [returned] = own.flatMap(({ returns }) => returns);
    const isReversal =
      returned !== undefined ||
      isTrue(stated.reversal) ||
      movements.some(({ subFamily = '' }) => RETURNING_FAMILIES.includes(subFamily));
    const texts = (isWhole ? movements : own).flatMap((each) => each.texts.flatMap(({ text }) => text ?? []));
    return {
      source,
      onStatement,
      account,
      direction,
      booked,
      bookedOn,
      amount,
      ordered,
      endToEndId: realIds([detail?.endToEndId])[0] ?? null,
      endToEndIds: realIds(own.map(({ endToEndId }) => endToEndId)),
      batch: {
        ...batch,
        ids: realIds([...batch.ids, ...own.flatMap(({ messageId, batchId }) => [messageId, batchId])]),
      },
      bankReference: (isWhole ? stated.bankReference : undefined) ?? detail?.bankReference ?? null,
      ...otherParty(detail, direction, account),
      text: shortened([...new Set(texts)].join(' ').replace(/\s+/g, ' '), LONGEST_TEXT),
      collected:
        detail?.mandateId !== undefined || movements.some(({ family = '' }) => COLLECTING_FAMILIES.includes(family)),
      reversal: isReversal ? { code: returned?.code ?? null, text: returned?.text ?? null } : null,
    };
  }

  return (
    detailsThatAddUp(entry)?.map(({ detail, amount, direction }) =>
      toBooking(direction, amount, orderedAmounts(amount, direction, [detail]), [detail]),
    ) ?? [toBooking(entry.direction, entry.amount, batch.ordered, details)]
  );
}

/** The money that left, and the money that came back, in order. What others paid in is of no use here. */
export function bookingsIn(statements: readonly Statement[]): Booking[] {
  return distinctEntries(statements)
    .flatMap(bookingsOf)
    .filter(({ direction, reversal, endToEndIds }) => direction === 'out' || reversal || endToEndIds.length > 0);
}

export const isMoneyPaid = ({ booked, direction, reversal }: Booking) => booked && direction === 'out' && !reversal;

export const isMoneyReturned = ({ booked, direction, reversal }: Booking) =>
  booked && direction === 'in' && reversal !== null;
