import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import { notVoided } from '../model/entry';
import { appliedChange, selectedOffer, type Acceptance, type Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import type { AcceptanceKind } from '../model/vocabulary';
import { scale, subtract, type Money } from '../money/money';
import { goodsExpected, goodsReceived, wholeOrder, type GoodsReceived } from '../orders/goods-received';
import { isDeliveryOpen } from '../orders/line-progress';
import { bills, invoicesSetAside, outstandingOn, totalBilled, type UnpaidInvoice } from './open-invoices';
import { balanceBeforeDiscounts, type InvoiceBalance } from './outstanding-balance';

/** What an acceptance covers, in minor units. */
export const coveredBy = ({ total, paidWhenEnded }: Acceptance) =>
  Math.min(total.minor, paidWhenEnded?.minor ?? Infinity);

/** Money that is invoiced or paid beyond what the goods and the signatures cover. Final approvers can accept it. */
export interface Excess {
  kind: AcceptanceKind;
  /** The amount that may not be paid yet. For a loss, the amount that was paid beyond what the goods are worth. */
  amount: Money;
  /** The amount that an approver signs for: what is invoiced and not on hold. For a loss, only what was paid. */
  total: Money;
  /** Why, in a sentence with its figures. */
  reason: Message;
  waitsForApprover: boolean;
}

interface PayableBasis extends InvoiceBalance {
  purchase: Purchase;
  goods: GoodsReceived;
}

export function withTolerance({ minor }: Money, { tolerancePercent }: Purchase): number {
  return new Big(tolerancePercent).plus(100).times(minor).div(100).round(0, Big.roundDown).toNumber();
}

const inForce = ({ acceptances }: Purchase, kind: AcceptanceKind) =>
  acceptances.filter((acceptance) => acceptance.kind === kind && !acceptance.paidWhenEnded);

const highestTotal = (acceptances: readonly Acceptance[]) =>
  Math.max(0, ...acceptances.map(({ total }) => total.minor));

/**
 * How much an acceptance allows for the goods, in minor units. With only half of the goods that it was signed for, that
 * is half of its total plus the tolerance. It is never more than was signed.
 */
function acceptedCover(acceptance: Acceptance, { purchase, goods }: PayableBasis): number {
  const { total, orderShare } = acceptance;
  const most = coveredBy(acceptance);
  if (goods.share.gte(orderShare)) return most;
  return goods.canBeValued ? Math.min(most, withTolerance(scale(total, goods.share.div(orderShare)), purchase)) : 0;
}

/** The most that the goods received so far may cost, in minor units. */
function goodsCover(basis: PayableBasis, acceptances: readonly Acceptance[]): number {
  const accepted = acceptances.map((acceptance) => acceptedCover(acceptance, basis));
  return Math.max(withTolerance(basis.goods.value, basis.purchase), ...accepted);
}

/** How a delivery that has ended falls short of the order. */
function shortfall({ share, canBeValued }: GoodsReceived) {
  if (share.eq(0)) return 'none';
  return canBeValued ? 'short' : 'unvaluedShort';
}

const hasReturns = ({ returns }: Purchase) => notVoided(returns).length > 0;

function invoicedAboveGoods({ purchase, goods, invoiced: total }: PayableBasis): Message {
  const { share, canBeValued, value, moreMayCome } = goods;
  if (canBeValued && hasReturns(purchase)) return msg('excess.invoiced.returned', { total, value });
  if (!moreMayCome) return msg(`excess.invoiced.${shortfall(goods)}`, { total, value });
  if (share.eq(0)) return msg('excess.invoiced.noneYet', { total });
  return msg(canBeValued ? 'excess.invoiced.partSoFar' : 'excess.invoiced.unvaluedSoFar', { total, value });
}

/**
 * The goods that the supplier may invoice: the whole order while its delivery is open, and after that what is here or
 * being replaced. After an early release, goods returned without replacement are left out, so that the release does not
 * pay for them.
 */
function goodsToInvoice({ purchase, goods }: PayableBasis): GoodsReceived {
  if (!goods.moreMayCome) return goods;
  const isWhole = isDeliveryOpen(purchase) && purchase.acceptances.every(({ kind }) => kind !== 'early');
  return { ...goods, ...(isWhole ? wholeOrder(purchase) : goodsExpected(purchase)) };
}

function overrun(received: PayableBasis): Excess | undefined {
  const basis = { ...received, goods: goodsToInvoice(received) };
  const { purchase, goods, invoiced, outstanding } = basis;
  const approved = orderPrice(purchase).amount;
  const acceptances = inForce(purchase, 'overrun');
  const accepted = { ...approved, minor: highestTotal(acceptances) };
  if (outstanding.minor <= 0 || invoiced.minor <= goodsCover(basis, acceptances)) return undefined;

  const aboveSigned =
    accepted.minor > approved.minor
      ? msg('excess.invoiced.aboveAccepted', { total: invoiced, accepted })
      : msg('excess.invoiced.aboveApproved', { total: invoiced, approved });
  const reason = goods.share.eq(1) ? aboveSigned : invoicedAboveGoods(basis);
  return { kind: 'overrun', amount: outstanding, total: invoiced, reason, waitsForApprover: true };
}

/**
 * The goods that are expected in the end. If they cannot be valued while the delivery is open, they take their share of
 * the order's total, so that one return does not bring the value down to 0.
 */
function goodsInTheEnd({ purchase, goods }: PayableBasis): GoodsReceived {
  const expected = { ...goods, ...goodsExpected(purchase) };
  if (expected.canBeValued || !isDeliveryOpen(purchase)) return expected;
  return { ...expected, canBeValued: true, value: scale(orderPrice(purchase).amount, expected.share) };
}

/** What may be paid in advance: the offer's advance percentage of the value of the goods still to come. */
function advanceDue(basis: PayableBasis): Money {
  const { purchase, goods } = basis;
  const expected = goods.moreMayCome && !purchase.orderEndedOn ? goodsInTheEnd(basis) : goods;
  const toCome = { ...goods.value, minor: Math.max(0, expected.value.minor - goods.value.minor) };
  return scale(toCome, new Big(selectedOffer(purchase).advancePercent).div(100));
}

function aheadOfGoods(basis: PayableBasis): Excess | undefined {
  const { purchase, goods, invoiced, paid } = basis;
  if (!goods.moreMayCome) return undefined;
  const { advancePercent } = selectedOffer(purchase);
  const advance = advanceDue(basis);
  const earned = goodsCover(basis, inForce(purchase, 'overrun')) + advance.minor;
  const minor = invoiced.minor - Math.max(earned, highestTotal(inForce(purchase, 'early')), paid.minor);
  if (minor <= 0) return undefined;

  const reason = invoicedAboveGoods(basis);
  return {
    kind: 'early',
    amount: { ...invoiced, minor },
    total: invoiced,
    reason: advance.minor > 0 ? msg('excess.early.withAdvance', { reason, advancePercent }) : reason,
    waitsForApprover: purchase.askedFor === 'early' || !goods.canBeValued,
  };
}

/**
 * The accepted overruns and losses, ended ones included, since those still cover what was paid. Each is capped at what
 * is billed now, so that a voided or fully credited invoice no longer raises what may be paid.
 */
function acceptedAsBilled({ acceptances, invoices }: Purchase): Acceptance[] {
  return acceptances
    .filter(({ kind }) => kind !== 'early')
    .map((each) => ({ ...each, total: { ...each.total, minor: Math.min(each.total.minor, totalBilled(invoices)) } }));
}

/** Without a return or an order change, a loss can only come from a delivery that ended short. */
const hasReturnsOrChanges = (purchase: Purchase) => hasReturns(purchase) || appliedChange(purchase) !== undefined;

export const isPaidBeyondApproval = ({ payments }: Purchase) =>
  notVoided(payments).some(({ beyondApproval }) => beyondApproval);

/**
 * What may have been paid by now. An early release covers no more than the goods that are still expected. Money that left
 * ahead of the goods is treated the same until some are returned, since it is not lost while they may come.
 */
function paymentsCover(basis: PayableBasis): number {
  const { purchase, goods } = basis;
  const overruns = acceptedAsBilled(purchase).filter(({ kind }) => kind === 'overrun');
  const earned = goodsCover(basis, overruns) + advanceDue(basis).minor;
  const releases = purchase.acceptances.filter(({ kind }) => kind === 'early').map(coveredBy);
  if (isPaidBeyondApproval(purchase) && !hasReturns(purchase)) releases.push(basis.paid.minor);
  if (!goods.moreMayCome || releases.length === 0) return earned;

  const released = Math.max(...releases);
  return Math.max(earned, Math.min(released, goodsCover({ ...basis, goods: goodsInTheEnd(basis) }, overruns)));
}

const withoutTolerance = (basis: PayableBasis) => ({
  ...basis,
  purchase: { ...basis.purchase, tolerancePercent: '0' },
});
const coverWithoutTolerance = (basis: PayableBasis) => paymentsCover(withoutTolerance(basis));

/** The amount that approvers have accepted as lost. It does not grow after they sign, so a later loss shows up anew. */
function writtenOff(purchase: Purchase, paid: Money): number {
  const losses = purchase.acceptances
    .filter(({ kind }) => kind === 'loss')
    .map(
      (each) =>
        Math.min(coveredBy(each), paid.minor) - scale(orderPrice(purchase).amount, new Big(each.orderShare)).minor,
    );
  return Math.max(0, ...losses);
}

/** If there is a loss, the part of `paid` that is not lost. Undefined if all of it is covered, within the tolerance. */
function partCovered(basis: PayableBasis, paid: Money): Money | undefined {
  const { purchase, goods } = basis;
  if (hasReturnsOrChanges(purchase)) {
    const accepted = writtenOff(purchase, paid);
    if (paid.minor <= paymentsCover(basis) + accepted) return undefined;
    return { ...paid, minor: coverWithoutTolerance(basis) + accepted };
  }
  if (!goods.moreMayCome && !goods.share.eq(1))
    return paid.minor <= goodsCover(basis, acceptedAsBilled(purchase)) ? undefined : goods.value;
  if (!isPaidBeyondApproval(purchase)) return undefined;

  const whole = { ...basis, goods: { ...goods, ...wholeOrder(purchase) } };
  const accepted = acceptedAsBilled(purchase);
  if (paid.minor <= goodsCover(whole, accepted)) return undefined;
  return { ...paid, minor: goodsCover(withoutTolerance(whole), accepted) };
}

function whyLost({ purchase, goods }: PayableBasis, total: Money, covered: Money): Message {
  if (!goods.moreMayCome && !goods.share.eq(1) && !hasReturns(purchase))
    return msg(`excess.paid.${shortfall(goods)}`, { total, value: goods.value });
  return msg(hasReturnsOrChanges(purchase) ? 'excess.paid.reduced' : 'excess.paid.aboveApproved', { total, covered });
}

/** What is paid beyond the invoices is a refund due, so a loss is only what is both invoiced and paid. */
function loss(basis: PayableBasis): Excess | undefined {
  const { purchase, invoiced, paid } = basis;
  const total = paid.minor < invoiced.minor ? paid : invoiced;
  const covered = partCovered(basis, total);
  if (!covered) return undefined;
  return {
    kind: 'loss',
    amount: subtract(total, covered),
    total,
    reason: whyLost(basis, total, covered),
    waitsForApprover: purchase.askedFor === 'loss',
  };
}

/** The `orderShare` of an acceptance that is signed now. */
export function shareSignedFor(purchase: Purchase, kind: AcceptanceKind): Big {
  const basis = { ...balanceBeforeDiscounts(purchase), purchase, goods: goodsReceived(purchase) };
  if (kind !== 'loss' || !hasReturnsOrChanges(purchase)) return goodsToInvoice(basis).share;
  return new Big(coverWithoutTolerance(basis)).div(orderPrice(purchase).amount.minor);
}

/** The invoices that an acceptance covers if it is signed now. A loss is money that was paid, whatever is on hold. */
export function invoicesSignedFor(purchase: Purchase, kind: AcceptanceKind): string[] {
  const setAside = kind === 'loss' ? [] : invoicesSetAside(purchase).map(({ invoice }) => invoice.id);
  return bills(purchase.invoices)
    .map(({ id }) => id)
    .filter((id) => !setAside.includes(id));
}

/** Takes these invoices out of the sums. What was signed for them goes too, so that no other invoice can use it. */
function without(setAside: readonly UnpaidInvoice[], basis: PayableBasis): PayableBasis {
  const less = (amount: Money, some = setAside) => ({ ...amount, minor: amount.minor - outstandingOn(some) });
  const acceptances = basis.purchase.acceptances.map((acceptance) => {
    const signedFor = setAside.filter(({ invoice }) => acceptance.invoiceIds.includes(invoice.id));
    return { ...acceptance, total: less(acceptance.total, signedFor) };
  });
  const purchase = { ...basis.purchase, acceptances };
  return { ...basis, purchase, invoiced: less(basis.invoiced), outstanding: less(basis.outstanding) };
}

function unpaidExcesses(basis: PayableBasis): Excess[] {
  const find = (among: PayableBasis) => [overrun(among), aheadOfGoods(among)].filter((excess) => excess !== undefined);
  const setAside = invoicesSetAside(basis.purchase);
  if (setAside.length === 0) return find(basis);

  const held = { ...basis.invoiced, minor: outstandingOn(setAside) };
  return find(without(setAside, basis)).map((excess) => ({
    ...excess,
    reason: msg('excess.withoutHeld', { reason: excess.reason, held }),
  }));
}

/** Why not all of an approved purchase's balance may be paid, or why too much has been. An overrun comes first. */
export function excessesOf(purchase: Purchase): Excess[] {
  const balance = balanceBeforeDiscounts(purchase);
  if (balance.invoiced.minor === 0) return [];
  const basis = { ...balance, purchase, goods: goodsReceived(purchase) };
  return [...unpaidExcesses(basis), loss(basis)].filter((excess) => excess !== undefined);
}

export function findExcess(purchase: Purchase, kind: AcceptanceKind): Excess | undefined {
  return excessesOf(purchase).find((excess) => excess.kind === kind);
}
