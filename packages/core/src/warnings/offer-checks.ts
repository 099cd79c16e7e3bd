import { msg } from '@countersign/messages';
import Big from 'big.js';
import { addDays, daysBetween } from '../calendar';
import { appliedChange, isApproved, netOf, waitingChange } from '../model/purchase';
import { convert } from '../money/exchange';
import { isCheapest, supplierOf } from '../sourcing/compare-offers';
import { isWithdrawn } from '../sourcing/invitations';
import { competingOffers, type Check } from './warning-context';

const ESTIMATE_TOLERANCE_PERCENT = 10;
const LOW_SCORE = 3;

export const notCheapest: Check = ({ offer, comparison, data }) => {
  const extra = offer && comparison.aboveCheapest.get(offer.id);
  const cheapest = comparison.offers.find((each) => isCheapest(each, comparison));
  if (!cheapest || !extra?.minor) return undefined;
  return {
    title: msg('warning.not_cheapest.title'),
    message: msg('warning.not_cheapest.text', { supplier: supplierOf(cheapest, data).name, extra }),
  };
};

export const singleOffer: Check = (context) => {
  if (!context.offer || competingOffers(context).length > 0) return undefined;
  return { title: msg('warning.single_offer.title'), message: msg('warning.single_offer.text') };
};

export const aboveEstimate: Check = ({ offer, purchase, rates }) => {
  const { estimatedTotal } = purchase;
  const change = waitingChange(purchase) ?? appliedChange(purchase);
  const cost = offer && convert(netOf(change ?? offer), estimatedTotal.currency, rates);
  if (!cost) return undefined;
  const excess = new Big(cost.minor - estimatedTotal.minor).times(100);
  if (excess.lte(new Big(estimatedTotal.minor).times(ESTIMATE_TOLERANCE_PERCENT))) return undefined;
  return {
    title:
      estimatedTotal.minor > 0
        ? msg('warning.above_estimate.titleWithPercent', { percent: excess.div(estimatedTotal.minor).toFixed(0) })
        : msg('warning.above_estimate.title'),
    message: msg(change ? 'warning.above_estimate.changed' : 'warning.above_estimate.text', { cost, estimatedTotal }),
  };
};

export const arrivesLate: Check = ({ offer, purchase, data, timeline }) => {
  if (!offer || isApproved(purchase) || timeline[0]?.alreadyInvoiced) return undefined;
  const late = daysBetween(purchase.neededBy, addDays(data.today, offer.leadTimeDays));
  if (late <= 0) return undefined;
  return {
    title: msg('warning.arrives_late.title', { count: late }),
    message: msg('warning.arrives_late.text', { count: late }),
  };
};

export const lowSupplierScore: Check = ({ offer, data }) => {
  const supplier = offer && supplierOf(offer, data);
  if (!supplier?.avgScore || Number(supplier.avgScore) >= LOW_SCORE) return undefined;
  return {
    title: msg('warning.low_supplier_score.title'),
    message: msg('warning.low_supplier_score.text', { supplier: supplier.name, score: supplier.avgScore }),
  };
};

export const quoteWithdrawn: Check = ({ offer, purchase, timeline, data }) => {
  if (!offer || isApproved(purchase) || !isWithdrawn(offer, purchase, timeline)) return undefined;
  return {
    title: msg('warning.quote_withdrawn.title'),
    message: msg('warning.quote_withdrawn.text', { supplier: supplierOf(offer, data).name }),
  };
};
