import type { Line } from '../model/purchase';
import { isOpenOffer } from './compare-offers';
import type { OfferView } from './offer-schemas';

export interface BestPriceGroup {
  /** Missing for the lines that no open offer has a price for. */
  offer: OfferView | undefined;
  lineIds: string[];
}

/**
 * Groups the lines by the offer that has each for least. A tie goes to the offer with more such lines, so that there
 * are fewer orders. The first group is the one that stays on the request.
 */
export function groupByBestPrice(lines: readonly Pick<Line, 'id'>[], offers: readonly OfferView[]): BestPriceGroup[] {
  const unassigned = new Set(lines.map(({ id }) => id));
  const groups = offers
    .filter(isOpenOffer)
    .map((offer) => ({ offer, lineIds: offer.lines.filter(({ lowest }) => lowest).map(({ lineId }) => lineId) }))
    .sort((a, b) => b.lineIds.length - a.lineIds.length)
    .map(({ offer, lineIds }) => ({ offer, lineIds: lineIds.filter((id) => unassigned.delete(id)) }));
  return [{ offer: undefined, lineIds: [...unassigned] }, ...groups].filter(({ lineIds }) => lineIds.length > 0);
}
