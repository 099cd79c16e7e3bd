import { discountsTaken } from '../finance/open-invoices';
import { invoiceBalance } from '../finance/outstanding-balance';
import { uninvoicedRest } from '../finance/uninvoiced';
import { notVoided } from '../model/entry';
import { findSelectedOffer, isApproved, isPastFinance, netOf, type Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { convert } from '../money/exchange';
import { money, scale, sum, toBig, type Decimal, type Money } from '../money/money';
import { goodsReceived, shareExpected } from '../orders/goods-received';
import { comparedEstimate } from './compared-estimate';

/** What a purchase means to a budget: minor units of its total's currency, without the tax that comes back. */
export interface OwnFigures {
  ownPending: number;
  /** The order as it stands now, without what was cancelled or returned for good. */
  ownApproved: number;
  ownSpent: number;
  ownCommitted: number;
  /** The estimate for the same goods, in the estimate's own currency. */
  ownEstimate: number;
}

/** What stays committed even where less is invoiced: the order until it is settled, and then goods that await an invoice. */
function expectedCost(purchase: Purchase, approved: Money): number {
  if (purchase.invoicingClosedOn && purchase.stage !== 'delivery') return 0;
  const { share, moreMayCome } = goodsReceived(purchase);
  if (moreMayCome || !isPastFinance(purchase)) return scale(approved, shareExpected(purchase)).minor;
  return uninvoicedRest(purchase).minor > 0 ? scale(approved, share).minor : 0;
}

export function ownFigures(purchase: Purchase): OwnFigures {
  if (!isApproved(purchase)) {
    const selected = findSelectedOffer(purchase);
    const { minor } = selected ? netOf(selected) : purchase.estimatedTotal;
    const ownPending = purchase.status === 'pending' ? minor : 0;
    return { ownPending, ownApproved: 0, ownSpent: 0, ownCommitted: 0, ownEstimate: purchase.estimatedTotal.minor };
  }

  const price = orderPrice(purchase);
  const balance = invoiceBalance(purchase);
  const approved = netOf(price);
  const invoiced = sum(notVoided(purchase.invoices).map(netOf), approved.currency);
  // Money can have been paid although every invoice is now voided or credited. Then only the offer says how much of it is tax.
  const [net, whole] = balance.invoiced.minor > 0 ? [invoiced, balance.invoiced] : [approved, price.amount];
  const spent = money(toBig(balance.paid).times(net.minor).div(whole.minor), approved.currency).minor;

  const saved = Math.round(discountsTaken(purchase.invoices) * (net.minor / whole.minor));
  const cost = Math.max(Math.max(0, expectedCost(purchase, approved) - saved), invoiced.minor);
  const ownApproved = scale(approved, shareExpected(purchase)).minor;
  const ownEstimate = comparedEstimate(purchase).minor;
  return { ownPending: 0, ownApproved, ownSpent: spent, ownCommitted: cost - spent, ownEstimate };
}

/** The rates are those of the final approval, and null until there is one. */
export interface RatedFigures extends OwnFigures {
  currency: string;
  rate: Decimal | null;
  estimateCurrency: string;
  estimateRate: Decimal | null;
}

export function atFixedRate(amount: Money, rate: Decimal | null, companyCurrency: string): number | null {
  if (rate === null) return null;
  return convert(amount, companyCurrency, { [companyCurrency]: '1', [amount.currency]: rate })?.minor ?? null;
}

/** In minor units of the company's currency. Null where the rate is missing. */
export type CompanyFigures = Record<'approved' | 'spent' | 'committed' | 'estimate', number | null>;

export function companyFigures(figures: RatedFigures, companyCurrency: string): CompanyFigures {
  const { currency, rate, ownEstimate, estimateCurrency, estimateRate } = figures;
  const converted = (minor: number) => atFixedRate({ minor, currency }, rate, companyCurrency);
  const spent = converted(figures.ownSpent);
  // Converted as one sum, so that rounding never lets a payment change what is left of a budget.
  const cost = converted(figures.ownSpent + figures.ownCommitted);
  return {
    approved: converted(figures.ownApproved),
    spent,
    committed: cost === null || spent === null ? null : cost - spent,
    estimate: atFixedRate({ minor: ownEstimate, currency: estimateCurrency }, estimateRate, companyCurrency),
  };
}
