// What may be paid, worked out from docs/payments.md over the test's own record of a request, in minor units.
import { converted, halfUp } from './amounts';

const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
const amountOf = (entries) => total(standing(entries).map(({ minor }) => minor));

export const standing = (entries) => entries.filter(({ voided }) => !voided);
export const selection = ({ offers }) => offers.find(({ status }) => status === 'selected');
export const isApproved = ({ status }) => status === 'approved' || status === 'closed';

export const invoiced = ({ invoices }) => amountOf(invoices);
export const paid = ({ payments }) => amountOf(payments);
export const balance = (request) => invoiced(request) - paid(request);
export const afterCredits = ({ invoices }, invoice) =>
  amountOf(invoices.filter((each) => each === invoice || each.credits === invoice));

/** For each line, how many have not arrived. */
export const missing = ({ lines, deliveries }) =>
  lines.map(({ quantity }, line) =>
    Math.max(0, quantity - total(standing(deliveries).map(({ quantities }) => quantities[line]))),
  );
export const isShort = (request) => missing(request).some((count) => count > 0);
/** Voiding a delivery makes what is then outstanding expected again, until the next complete one. */
export const awaitsGoods = (request) =>
  request.stage === 'delivery' || (request.voidedSinceComplete.length > 0 && isShort(request));
export const takesDeliveries = (request) =>
  awaitsGoods(request) || request.voidedSinceComplete.some(({ status }) => status === 'complete');
const hasNothing = (request) => missing(request).every((count, line) => count === request.lines[line].quantity);
export const canBeValued = (request) =>
  !isShort(request) || hasNothing(request) || request.lines.every(({ price }) => price > 0);

/** What has arrived, if the whole order is worth `minor`. */
export function valueReceived(request, minor = selection(request).minor) {
  if (!canBeValued(request)) return 0;
  const ordered = total(request.lines.map(({ quantity, price }) => quantity * price));
  const absent = total(missing(request).map((count, line) => count * request.lines[line].price));
  return halfUp(minor, ordered - absent, ordered);
}

const percentOf = (minor, percent) => Math.floor((minor * percent) / 100);
const withTolerance = ({ tolerance }, minor) => minor + percentOf(minor, tolerance);
/** One that has ended covers no more than what was paid under it, and no charge that was cancelled. */
function accepted(request, kind, worth = ({ minor }) => minor) {
  const billed = amountOf(request.invoices.filter((each) => afterCredits(request, each) > 0));
  const ofKind = request.acceptances
    .filter((each) => each.kind === kind)
    .map((each) => ({ ...each, minor: Math.min(each.minor, billed) }));
  return Math.max(
    0,
    ...ofKind.map((each) =>
      Math.min(worth(each), each.paidByEnd === undefined ? Infinity : Math.min(each.paidByEnd, paid(request))),
    ),
  );
}

/** The most that the goods received may cost. What was accepted after the delivery holds while those goods stand. */
function worthOfGoods(request) {
  const overrun = accepted(request, 'overrun', ({ minor, missingAtEnd }) => {
    if (missingAtEnd?.every((count, line) => missing(request)[line] <= count)) return minor;
    const value = valueReceived(request, minor);
    return awaitsGoods(request) ? Math.min(minor, withTolerance(request, value)) : value;
  });
  return Math.max(withTolerance(request, valueReceived(request)), overrun);
}

/** Invoices above this are an overrun. */
export function mostToInvoice(request) {
  return awaitsGoods(request)
    ? Math.max(withTolerance(request, selection(request).minor), accepted(request, 'overrun'))
    : worthOfGoods(request);
}

/** The most that may have been paid in all. */
export function mostToPay(request) {
  if (!awaitsGoods(request)) return worthOfGoods(request);
  const { minor, advance } = selection(request);
  return Math.max(
    worthOfGoods(request) + halfUp(minor - valueReceived(request), advance, 100),
    accepted(request, 'early'),
  );
}

/** The total that an approver would sign for to accept each kind of excess, or false while there is none. */
export function toAccept(request, kind) {
  if (!isApproved(request)) return false;
  const held = balance(request) > 0 && invoiced(request) > mostToInvoice(request);
  if (kind === 'overrun') return held && invoiced(request);
  if (kind === 'early')
    return awaitsGoods(request) && balance(request) > 0 && invoiced(request) > mostToPay(request) && invoiced(request);
  const gone = Math.min(paid(request), invoiced(request));
  return (
    !awaitsGoods(request) &&
    isShort(request) &&
    gone > Math.max(worthOfGoods(request), accepted(request, 'loss')) &&
    gone
  );
}

export const isHeld = (request) => toAccept(request, 'overrun') !== false;

export const payable = (request) =>
  balance(request) <= 0 || isHeld(request)
    ? 0
    : Math.max(0, Math.min(invoiced(request), mostToPay(request)) - paid(request));

/** Goods that have arrived and still await their invoice. A credit note for part of an invoice is a discount. */
export function uninvoiced(request) {
  if (!isApproved(request) || awaitsGoods(request) || request.noMoreInvoices) return 0;
  const discounts = -amountOf(request.invoices.filter(({ credits }) => credits && afterCredits(request, credits) > 0));
  const value = valueReceived(request);
  return value - invoiced(request) - discounts > percentOf(value, request.tolerance) ? value - invoiced(request) : 0;
}

export function endAcceptances(request, isEnded) {
  for (const each of request.acceptances.filter(isEnded)) each.paidByEnd ??= paid(request);
}

/** The whole order counts until finance is done with it. From then on, what is invoiced or still awaits its invoice. */
function cost(request) {
  const { stage, noMoreInvoices } = request;
  const financeIsDone = stage !== 'delivery' && (noMoreInvoices || (stage !== 'finance' && !awaitsGoods(request)));
  return financeIsDone
    ? invoiced(request) + uninvoiced(request)
    : Math.max(invoiced(request), selection(request).minor);
}

/** In euro cents, each purchase at the rate of its approval, or else at the first one entered after it. */
export function budgetUse({ requests }) {
  const rated = requests.filter((request) => isApproved(request) && request.rate);
  const inEuros = (minorOf) =>
    total(
      rated.map((request) => {
        const { currency } = selection(request);
        return converted({ minor: minorOf(request), currency }, 'EUR', { EUR: 10_000, [currency]: request.rate });
      }),
    );
  return { spent: inEuros(paid), committed: inEuros(cost) - inEuros(paid) };
}
