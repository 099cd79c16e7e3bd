// What may be paid, worked out from docs/payments.md over the test's own record of a request, in minor units.
import { converted } from './amounts';
import {
  awaitsGoods,
  goodsOf,
  inTheEnd,
  isDeliveryOpen,
  notVoided,
  order,
  partOfOrder,
  selection,
  shareOf,
  stillExpected,
  total,
} from './goods';

const amountOf = (entries) => total(notVoided(entries).map(({ minor }) => minor));

export const isApproved = ({ status }) => status === 'approved' || status === 'closed';

export const invoiced = ({ invoices }) => amountOf(invoices);
export const paid = ({ payments }) => amountOf(payments);
export const balance = (request) => invoiced(request) - paid(request);
export const afterCredits = ({ invoices }, invoice) =>
  amountOf(invoices.filter((each) => each === invoice || each.credits === invoice));

/** A later credit note takes its share of a discount with it. */
const saved = (request) =>
  total(
    notVoided(request.invoices)
      .filter(({ takenBy }) => takenBy)
      .map(({ minor, credits, leftThen }) => Math.round((-minor * afterCredits(request, credits)) / leftThen)),
  );
/** Against the order, a discount counts as if it had been paid. */
export const charged = (request) => invoiced(request) + saved(request);
const settled = (request) => paid(request) + saved(request);

/** Which invoice a payment covers is taken from the product. The moves check that separately. */
export const openOn = ({ shownInvoices }, invoice) =>
  shownInvoices.find(({ id }) => id === invoice.id)?.outstanding ?? 0;
export const openInvoices = (request) => request.invoices.filter((invoice) => openOn(request, invoice) > 0);
export const totalOpen = (request, isMeant) =>
  total(
    openInvoices(request)
      .filter(isMeant)
      .map((invoice) => openOn(request, invoice)),
  );

export const atBank = ({ invoices }) => total(invoices.map(({ sent }) => (sent ? sent.minor + sent.discount : 0)));

/** For an invoice or a supplier. */
export const isOnHold = ({ heldOn }) => heldOn !== undefined;
export const isDisputed = (request, invoice) => isOnHold(invoice) || isOnHold(selection(request).supplier);

/** An invoice on hold is not compared with the order, unless its money leaves in any case. */
export const isSetAside = (request, invoice) =>
  isOnHold(invoice) && !invoice.debit && !invoice.sent && openOn(request, invoice) > 0;
const setAside = (request, among = request.invoices) =>
  totalOpen(request, (invoice) => among.includes(invoice) && isSetAside(request, invoice));
const undisputed = (request) => charged(request) - setAside(request);

export const isPaidBeyond = ({ payments }) => notVoided(payments).some(({ beyond }) => beyond);

export const valueReceived = (request) => goodsOf(request).value;
export const canBeValued = (request) => goodsOf(request).canBeValued;

const percentOf = (minor, percent) => Math.floor((minor * percent) / 100);
const withTolerance = ({ tolerance }, minor) => minor + percentOf(minor, tolerance);

/** One that has ended covers no more than what was paid under it. */
export const coveredBy = ({ minor, paidByEnd = Infinity }) => Math.min(minor, paidByEnd);
export const accepted = ({ acceptances }, ...kinds) => acceptances.filter(({ kind }) => kinds.includes(kind));
const inForce = (request, kind) =>
  accepted(request, kind)
    .filter(({ paidByEnd }) => paidByEnd === undefined)
    .map((each) => ({ ...each, minor: each.minor - setAside(request, each.covers) }));

/** A charge that was cancelled adds nothing to the value of the goods. */
function asBilled(request, ...kinds) {
  const billed = amountOf(request.invoices.filter((each) => afterCredits(request, each) > 0));
  return accepted(request, ...kinds).map((each) => ({ ...each, minor: Math.min(each.minor, billed) }));
}

/** The most that some goods may cost. An acceptance is for its `share` of the order, and values less in proportion. */
function worthOf(request, goods, acceptances) {
  const under = ({ minor, share }) => {
    if (goods.share >= share - 1e-12) return minor;
    return goods.canBeValued ? withTolerance(request, shareOf(minor, goods.share / share)) : 0;
  };
  return Math.max(
    withTolerance(request, goods.value),
    ...acceptances.map((each) => Math.min(coveredBy(each), under(each))),
  );
}

function goodsToInvoice(request) {
  if (!awaitsGoods(request)) return goodsOf(request);
  return isDeliveryOpen(request) && accepted(request, 'early').length === 0
    ? partOfOrder(request, 1)
    : goodsOf(request, inTheEnd(request));
}

/** Invoices above this are an overrun. */
export const mostToInvoice = (request) => worthOf(request, goodsToInvoice(request), inForce(request, 'overrun'));

const finalGoods = (request) =>
  isDeliveryOpen(request) ? stillExpected(request) : goodsOf(request, inTheEnd(request));

function advanceDue(request) {
  if (request.ended || !awaitsGoods(request)) return 0;
  return shareOf(Math.max(0, finalGoods(request).value - valueReceived(request)), selection(request).advance / 100);
}

/** The most that payments may be brought up to. */
export function mostToPay(request) {
  const releases = awaitsGoods(request) ? inForce(request, 'early') : [];
  return Math.max(
    worthOf(request, goodsOf(request), inForce(request, 'overrun')) + advanceDue(request),
    ...releases.map(coveredBy),
  );
}

const wasReduced = ({ returns, changes }) => notVoided(returns).length + changes.length > 0;

/** The most that may stay paid after a return or a change. */
function mostToKeep(request) {
  const worth = (goods) => worthOf(request, goods, asBilled(request, 'overrun'));
  const prepaid = isPaidBeyond(request) && notVoided(request.returns).length === 0 ? [{ minor: settled(request) }] : [];
  const releases = awaitsGoods(request) ? [...accepted(request, 'early'), ...prepaid] : [];
  return Math.max(
    worth(goodsOf(request)) + advanceDue(request),
    ...releases.map((each) => Math.min(coveredBy(each), worth(finalGoods(request)))),
  );
}

function isLoss(request, gone) {
  if (gone <= 0) return false;
  if (wasReduced(request)) {
    const writtenOff = accepted(request, 'loss').map(
      (each) => Math.min(coveredBy(each), gone) - partOfOrder(request, each.share).value,
    );
    return gone - Math.max(0, ...writtenOff) > mostToKeep(request);
  }
  const goods = goodsOf(request);
  const exceeds = (some) => gone > worthOf(request, some, asBilled(request, 'overrun', 'loss'));
  if (!awaitsGoods(request) && goods.share < 1) return exceeds(goods);
  return isPaidBeyond(request) && exceeds(partOfOrder(request, 1));
}

export const shareToAccept = (request, kind) =>
  kind === 'loss' && wasReduced(request)
    ? mostToKeep({ ...request, tolerance: 0 }) / order(request).minor
    : goodsToInvoice(request).share;

/** The total that an approver would sign for to accept each kind of excess, or false while there is none. */
export function toAccept(request, kind) {
  if (!isApproved(request)) return false;
  const above = (most) => undisputed(request) > Math.max(settled(request), most) && undisputed(request);
  if (kind === 'overrun') return above(mostToInvoice(request));
  if (kind === 'early') return awaitsGoods(request) && above(mostToPay(request));
  const gone = Math.min(settled(request), charged(request));
  return isLoss(request, gone) && gone;
}

export const isHeld = (request) => toAccept(request, 'overrun') !== false;

export const covered = (request) =>
  balance(request) <= 0 || isHeld(request)
    ? 0
    : Math.max(0, Math.min(undisputed(request), mostToPay(request)) - settled(request) - atBank(request));

export function payable(request) {
  const toTransfer = totalOpen(request, (invoice) => !invoice.debit && !invoice.sent && !isDisputed(request, invoice));
  return Math.max(0, Math.min(toTransfer, covered(request) - totalOpen(request, ({ debit }) => debit)));
}

/** Goods that have arrived and still await their invoice. A credit note for part of an invoice is a discount. */
export function uninvoiced(request) {
  if (!isApproved(request) || awaitsGoods(request) || request.noMoreInvoices) return 0;
  const discounts = -amountOf(request.invoices.filter(({ credits }) => credits && afterCredits(request, credits) > 0));
  const value = valueReceived(request);
  return value - invoiced(request) - discounts > percentOf(value, request.tolerance) ? value - charged(request) : 0;
}

export const isPaidInFull = (request) =>
  paid(request) > 0 &&
  balance(request) === 0 &&
  !awaitsGoods(request) &&
  uninvoiced({ ...request, noMoreInvoices: false }) === 0;

export function endAcceptances(request, isEnded) {
  for (const each of request.acceptances.filter(isEnded)) each.paidByEnd ??= settled(request) + atBank(request);
}

/** All that is still expected counts until finance is done with it. From then on, what is invoiced or still awaits its invoice. */
function cost(request) {
  const { stage, noMoreInvoices } = request;
  const financeIsDone = stage !== 'delivery' && (noMoreInvoices || (stage !== 'finance' && !awaitsGoods(request)));
  return financeIsDone
    ? invoiced(request) + uninvoiced(request)
    : Math.max(invoiced(request), stillExpected(request).value - saved(request));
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
