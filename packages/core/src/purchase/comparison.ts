import type { Day } from '../calendar';
import { convert } from '../money/exchange';
import type { Money } from '../money/money';
import { findSelectedOffer, itemOf, netOf, type Offer, type Purchase } from './purchase';
import type { Facts, SupplierFacts } from './situation';

/** A shortlisted offer counts as received. */
export function isOpenOffer({ status }: Pick<Offer, 'status'>): boolean {
  return status === 'received' || status === 'shortlisted';
}

/** An offer is good through its last day. */
export function isExpired({ validUntil }: Offer, today: Day): boolean {
  return validUntil < today;
}

export function isContender(offer: Offer, today: Day): boolean {
  return isOpenOffer(offer) && !isExpired(offer, today);
}

export function supplierOf({ supplierId }: Pick<Offer, 'supplierId'>, facts: Facts): SupplierFacts {
  return itemOf(facts.suppliers, supplierId);
}

export interface Comparison {
  /** By offer id, how much more than the cheapest each contender costs. Empty while a rate is missing. */
  aboveCheapest: ReadonlyMap<string, Money>;
  missingRates: string[];
}

export function compareCosts(contenders: readonly Offer[], { currency, rates }: Facts): Comparison {
  const mixed = new Set(contenders.map(({ amount }) => amount.currency)).size > 1;

  const costs = new Map<string, Money>();
  const missingRates = new Set<string>();
  for (const offer of contenders) {
    const cost = mixed ? convert(netOf(offer), currency, rates) : netOf(offer);
    if (cost) costs.set(offer.id, cost);
    else missingRates.add(offer.amount.currency);
  }
  if (missingRates.size > 0) return { aboveCheapest: new Map(), missingRates: [...missingRates] };

  const lowest = Math.min(...[...costs.values()].map(({ minor }) => minor));
  const aboveCheapest = new Map([...costs].map(([id, cost]) => [id, { ...cost, minor: cost.minor - lowest }]));
  return { aboveCheapest, missingRates: [] };
}

/** Compares the open, unexpired offers with one another and with a selection that they could replace. */
export function compareOffers(purchase: Purchase, facts: Facts): Comparison {
  const open = purchase.offers.filter(isOpenOffer);
  const selected = open.length > 0 ? findSelectedOffer(purchase) : undefined;
  const contenders = [...open, ...(selected ? [selected] : [])].filter((offer) => !isExpired(offer, facts.today));
  return compareCosts(contenders, facts);
}

export function isCheapest({ id }: Offer, { aboveCheapest }: Comparison): boolean {
  return aboveCheapest.get(id)?.minor === 0;
}
