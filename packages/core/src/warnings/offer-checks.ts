import Big from 'big.js';
import { addDays, daysBetween } from '../calendar';
import { isApproved, netOf } from '../model/purchase';
import { convert } from '../money/exchange';
import { formatMoney } from '../money/format';
import { isCheapest, supplierOf } from '../sourcing/compare-offers';
import { isWithdrawn } from '../sourcing/invitations';
import { competingOffers, inDays, type Check } from './warning-context';

const ESTIMATE_TOLERANCE_PERCENT = 10;
const LOW_SCORE = 3;

export const notCheapest: Check = ({ offer, comparison, data }) => {
  const extra = offer && comparison.aboveCheapest.get(offer.id);
  const cheapest = comparison.offers.find((each) => isCheapest(each, comparison));
  if (!cheapest || !extra?.minor) return undefined;
  return {
    title: 'Not the cheapest offer',
    message: `${supplierOf(cheapest, data).name} offered it for ${formatMoney(extra)} less.`,
  };
};

export const singleOffer: Check = (context) => {
  if (!context.offer || competingOffers(context).length > 0) return undefined;
  return { title: 'Only one offer', message: 'There is no other offer to compare this one with.' };
};

export const aboveEstimate: Check = ({ offer, purchase: { estimatedTotal }, rates }) => {
  const cost = offer && convert(netOf(offer), estimatedTotal.currency, rates);
  if (!cost) return undefined;
  const excess = new Big(cost.minor - estimatedTotal.minor).times(100);
  if (excess.lte(new Big(estimatedTotal.minor).times(ESTIMATE_TOLERANCE_PERCENT))) return undefined;
  return {
    title:
      estimatedTotal.minor > 0 ? `${excess.div(estimatedTotal.minor).toFixed(0)}% above estimate` : 'Above estimate',
    message: `The offer costs ${formatMoney(cost)}, against an estimate of ${formatMoney(estimatedTotal)}.`,
  };
};

export const arrivesLate: Check = ({ offer, purchase, data }) => {
  if (!offer || isApproved(purchase)) return undefined;
  const late = daysBetween(purchase.neededBy, addDays(data.today, offer.leadTimeDays));
  if (late <= 0) return undefined;
  return {
    title: `Arrives ${inDays(late)} late`,
    message: `Ordered today, it would arrive ${inDays(late)} after it is needed.`,
  };
};

export const lowSupplierScore: Check = ({ offer, data }) => {
  const supplier = offer && supplierOf(offer, data);
  if (!supplier?.avgScore || Number(supplier.avgScore) >= LOW_SCORE) return undefined;
  return {
    title: 'Low supplier score',
    message: `${supplier.name} scored ${supplier.avgScore} out of 5 in earlier purchases.`,
  };
};

export const quoteWithdrawn: Check = ({ offer, purchase, timeline, data }) => {
  if (!offer || isApproved(purchase) || !isWithdrawn(offer, purchase, timeline)) return undefined;
  return {
    title: 'Withdrawn by the supplier',
    message: `${supplierOf(offer, data).name} withdrew this quote, and a buyer reinstated it.`,
  };
};
