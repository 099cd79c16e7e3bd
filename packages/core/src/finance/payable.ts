import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import { appliedChange, notVoided, orderPrice, selectedOffer, type Acceptance, type Purchase } from '../model/purchase';
import type { AcceptanceKind } from '../model/vocabulary';
import { scale, subtract, type Money } from '../money/money';
import { goodsReceived, shareExpected, type GoodsReceived } from '../orders/goods-received';
import { invoiceBalance, type InvoiceBalance } from './invoice-balance';
import { totalBilled } from './open-invoices';

/** Money that is invoiced or paid beyond what the goods and the signatures cover. Final approvers can accept it. */
export interface Excess {
  kind: AcceptanceKind;
  /** What is held back or, for a loss, what was paid for nothing. */
  amount: Money;
  /** What an approver signs for: all that is invoiced or, for a loss, all of that which is paid. */
  total: Money;
  /** Why, in a sentence with its figures. */
  reason: Message;
  waitsForApprover: boolean;
}

export interface Payable {
  /** What may be paid now. It is never more than is outstanding. */
  amount: Money;
  /** Why the rest may not be paid, or why too much has been. An overrun comes first. */
  excesses: Excess[];
}

interface PayableBasis extends InvoiceBalance {
  purchase: Purchase;
  goods: GoodsReceived;
}

function withTolerance({ minor }: Money, { tolerancePercent }: Purchase): number {
  return new Big(tolerancePercent).plus(100).times(minor).div(100).round(0, Big.roundDown).toNumber();
}

const inForce = ({ acceptances }: Purchase, kind: AcceptanceKind) =>
  acceptances.filter((acceptance) => acceptance.kind === kind && !acceptance.paidWhenEnded);

const highestTotal = (acceptances: readonly Acceptance[]) =>
  Math.max(0, ...acceptances.map(({ total }) => total.minor));

/** An accepted total values the goods in the offer's place, but no tolerance takes it higher than was signed. */
function acceptedCover({ total, orderShare, paidWhenEnded }: Acceptance, { purchase, goods }: PayableBasis): number {
  const most = Math.min(total.minor, paidWhenEnded?.minor ?? Infinity);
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

function overrun(basis: PayableBasis): Excess | undefined {
  const { purchase, goods, invoiced, outstanding } = basis;
  const approved = orderPrice(purchase).amount;
  const acceptances = inForce(purchase, 'overrun');
  const accepted = { ...approved, minor: highestTotal(acceptances) };
  const most = goods.moreMayCome
    ? Math.max(withTolerance(approved, purchase), accepted.minor)
    : goodsCover(basis, acceptances);
  if (outstanding.minor <= 0 || invoiced.minor <= most) return undefined;

  const aboveSigned =
    accepted.minor > approved.minor
      ? msg('excess.invoiced.aboveAccepted', { total: invoiced, accepted })
      : msg('excess.invoiced.aboveApproved', { total: invoiced, approved });
  const reason = goods.moreMayCome || goods.share.eq(1) ? aboveSigned : invoicedAboveGoods(basis);
  return { kind: 'overrun', amount: outstanding, total: invoiced, reason, waitsForApprover: true };
}

/** The approved share of what is still to come. */
function advanceDue({ purchase, goods }: PayableBasis): Money {
  const expected = scale(orderPrice(purchase).amount, purchase.orderEndedOn ? new Big(0) : shareExpected(purchase));
  const toCome = { ...expected, minor: goods.moreMayCome ? Math.max(0, expected.minor - goods.value.minor) : 0 };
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

/** Ended acceptances still cover what was paid, but a charge that was voided or credited in full adds no value to the goods. */
function acceptedAsBilled({ acceptances, invoices }: Purchase): Acceptance[] {
  return acceptances
    .filter(({ kind }) => kind !== 'early')
    .map((each) => ({ ...each, total: { ...each.total, minor: Math.min(each.total.minor, totalBilled(invoices)) } }));
}

/** While goods may still come, what was released early covers as much of them as is still expected. */
function releasedCover({ purchase, goods }: PayableBasis): number {
  const releases = goods.moreMayCome ? purchase.acceptances.filter(({ kind }) => kind === 'early') : [];
  const released = Math.max(
    0,
    ...releases.map(({ total, paidWhenEnded }) => Math.min(total.minor, paidWhenEnded?.minor ?? Infinity)),
  );
  return Math.min(released, withTolerance(scale(orderPrice(purchase).amount, shareExpected(purchase)), purchase));
}

/** What is paid beyond the invoices is a refund due, so a loss is only what is both invoiced and paid. */
function loss(basis: PayableBasis): Excess | undefined {
  const { purchase, goods, invoiced, paid } = basis;
  const total = paid.minor < invoiced.minor ? paid : invoiced;
  // Only a return or a change can make a payment too much before the delivery has ended short.
  const wasReduced = hasReturns(purchase) || appliedChange(purchase) !== undefined;
  if (!wasReduced && (goods.moreMayCome || goods.share.eq(1))) return undefined;
  const advance = advanceDue(basis);
  const released = releasedCover(basis);
  if (total.minor <= Math.max(goodsCover(basis, acceptedAsBilled(purchase)) + advance.minor, released))
    return undefined;

  const covered = {
    ...total,
    minor: Math.max(
      goods.value.minor + advance.minor,
      Math.min(released, scale(orderPrice(purchase).amount, shareExpected(purchase)).minor),
    ),
  };
  return {
    kind: 'loss',
    amount: subtract(total, covered),
    total,
    reason:
      goods.moreMayCome || goods.share.eq(1) || hasReturns(purchase)
        ? msg('excess.paid.reduced', { total, covered })
        : msg(`excess.paid.${shortfall(goods)}`, { total, value: goods.value }),
    waitsForApprover: purchase.askedFor === 'loss',
  };
}

/** What may be paid on an approved purchase, and why not more. Every payment, task, screen and report asks here. */
export function payableOf(purchase: Purchase): Payable {
  const balance = invoiceBalance(purchase);
  const { invoiced, outstanding } = balance;
  if (invoiced.minor === 0) return { amount: invoiced, excesses: [] };

  const basis = { ...balance, purchase, goods: goodsReceived(purchase) };
  const excesses = [overrun(basis), aheadOfGoods(basis), loss(basis)].filter((excess) => excess !== undefined);
  const held = excesses.find(({ kind }) => kind !== 'loss')?.amount.minor ?? 0;
  return { amount: { ...outstanding, minor: Math.max(0, outstanding.minor - held) }, excesses };
}

export function findExcess(purchase: Purchase, kind: AcceptanceKind): Excess | undefined {
  return payableOf(purchase).excesses.find((excess) => excess.kind === kind);
}
