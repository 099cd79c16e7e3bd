import Big from 'big.js';
import type { Day } from '../calendar';
import type { RuleData, SupplierData } from '../model/action-context';
import { ratesOf } from '../model/approval-rates';
import {
  findSelectedOffer,
  isApproved,
  itemOf,
  netOf,
  type Offer,
  type OfferLine,
  type Purchase,
} from '../model/purchase';
import { convert, exchange } from '../money/exchange';
import type { Money } from '../money/money';
import { coversAllLines } from './offer-lines';

/** A shortlisted offer counts as received. */
export function isOpenOffer({ status }: Pick<Offer, 'status'>): boolean {
  return status === 'received' || status === 'shortlisted';
}

/** An offer is good through its last day. */
export function isExpired({ validUntil }: Offer, today: Day): boolean {
  return validUntil < today;
}

export function isValidOffer(offer: Offer, today: Day): boolean {
  return isOpenOffer(offer) && !isExpired(offer, today);
}

export function supplierOf({ supplierId }: Pick<Offer, 'supplierId'>, data: RuleData): SupplierData {
  return itemOf(data.suppliers, supplierId);
}

function isUsable(offer: Offer, data: RuleData): boolean {
  return !isExpired(offer, data.today) && supplierOf(offer, data).active;
}

/**
 * The offers that are still in the running. Those that were passed over count for as long as the selection holds, even
 * past their last day, or else waiting would turn a dearer selection into the cheapest. Final approval fixes the list.
 */
function currentOffers(purchase: Purchase, data: RuleData): Offer[] {
  const offers = purchase.offers.filter(({ status, passedOver }) => status !== 'declined' || passedOver);
  if (isApproved(purchase)) return offers;
  const selected = findSelectedOffer(purchase);
  const selectionHolds = selected !== undefined && isUsable(selected, data);
  return offers.filter((offer) =>
    offer.passedOver && selectionHolds ? supplierOf(offer, data).active : isUsable(offer, data),
  );
}

/** The offers among which the cheapest is found. */
export function comparedOffers(purchase: Purchase, data: RuleData): Offer[] {
  return currentOffers(purchase, data).filter((offer) => coversAllLines(offer, purchase));
}

/** For each line, the prices that cost least for the quantity offered. A line with a rate missing has none. */
export function lowestPrices(purchase: Purchase, data: RuleData): Set<OfferLine> {
  const offers = currentOffers(purchase, data).filter(({ lines }) => lines);
  const rates = ratesOf(purchase, data);
  const mixed = new Set(offers.map(({ amount }) => amount.currency)).size > 1;
  const lowest = new Map<string, { cost: Big; lines: OfferLine[] }>();
  const unrated = new Set<string>();
  for (const { lines, amount } of offers) {
    for (const line of lines ?? []) {
      const own = new Big(line.quantity).times(line.unitPrice);
      const cost = mixed ? exchange(own, amount.currency, data.currency, rates) : own;
      const best = lowest.get(line.lineId);
      if (!cost) unrated.add(line.lineId);
      else if (!best || cost.lt(best.cost)) lowest.set(line.lineId, { cost, lines: [line] });
      else if (cost.eq(best.cost)) best.lines.push(line);
    }
  }
  return new Set([...lowest].flatMap(([lineId, { lines }]) => (unrated.has(lineId) ? [] : lines)));
}

export interface Comparison {
  offers: Offer[];
  /** By offer id, how much more than the cheapest each costs. Empty while a rate is missing. */
  aboveCheapest: ReadonlyMap<string, Money>;
  missingRates: string[];
}

/** The cheapest mark, the need for a reason and the `not_cheapest` warning all come from this. */
export function compareOffers(purchase: Purchase, data: RuleData): Comparison {
  const offers = comparedOffers(purchase, data);
  const rates = ratesOf(purchase, data);
  const mixed = new Set(offers.map(({ amount }) => amount.currency)).size > 1;

  const costs = new Map<string, Money>();
  const missingRates = new Set<string>();
  for (const offer of offers) {
    const cost = mixed ? convert(netOf(offer), data.currency, rates) : netOf(offer);
    if (cost) costs.set(offer.id, cost);
    else missingRates.add(offer.amount.currency);
  }
  if (missingRates.size > 0) return { offers, aboveCheapest: new Map(), missingRates: [...missingRates] };

  const lowest = Math.min(...[...costs.values()].map(({ minor }) => minor));
  const aboveCheapest = new Map([...costs].map(([id, cost]) => [id, { ...cost, minor: cost.minor - lowest }]));
  return { offers, aboveCheapest, missingRates: [] };
}

export function isCheapest({ id }: Offer, { aboveCheapest }: Comparison): boolean {
  return aboveCheapest.get(id)?.minor === 0;
}
