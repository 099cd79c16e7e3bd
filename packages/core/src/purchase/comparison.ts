import type { Day } from '../calendar';
import { convert } from '../money/exchange';
import type { Money } from '../money/money';
import { findSelectedOffer, isApproved, itemOf, netOf, type Offer, type Purchase } from './purchase';
import { ratesOf } from './rates';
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

function isUsable(offer: Offer, facts: Facts): boolean {
  return !isExpired(offer, facts.today) && supplierOf(offer, facts).active;
}

/**
 * The offers among which the cheapest is found. Those that were passed over count for as long as the selection holds,
 * even past their last day, or else waiting would turn a dearer selection into the cheapest. Final approval fixes the list.
 */
export function comparedOffers(purchase: Purchase, facts: Facts): Offer[] {
  const offers = purchase.offers.filter(({ status, passedOver }) => status !== 'declined' || passedOver);
  if (isApproved(purchase)) return offers;
  const selected = findSelectedOffer(purchase);
  const selectionHolds = selected !== undefined && isUsable(selected, facts);
  return offers.filter((offer) =>
    offer.passedOver && selectionHolds ? supplierOf(offer, facts).active : isUsable(offer, facts),
  );
}

export interface Comparison {
  offers: Offer[];
  /** By offer id, how much more than the cheapest each costs. Empty while a rate is missing. */
  aboveCheapest: ReadonlyMap<string, Money>;
  missingRates: string[];
}

/** The cheapest mark, the need for a reason and the `not_cheapest` warning all come from this. */
export function compareOffers(purchase: Purchase, facts: Facts): Comparison {
  const offers = comparedOffers(purchase, facts);
  const rates = ratesOf(purchase, facts);
  const mixed = new Set(offers.map(({ amount }) => amount.currency)).size > 1;

  const costs = new Map<string, Money>();
  const missingRates = new Set<string>();
  for (const offer of offers) {
    const cost = mixed ? convert(netOf(offer), facts.currency, rates) : netOf(offer);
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
