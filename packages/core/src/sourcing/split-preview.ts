import { netOf, type Line } from '../model/purchase';
import { money, toBig, type Money } from '../money/money';
import { estimatedTotal } from '../requests/estimate';
import { isOpenOffer } from './compare-offers';
import type { OfferView } from './offer-schemas';
import { divideOffer } from './split';

export interface PartPreview {
  estimate: Money;
  /** How many offers could be selected for it. */
  completeOffers: number;
  /** Missing without a complete offer, or without a rate to compare them by. */
  cheapest?: { offer: OfferView; amount: Money };
}

interface RequestToSplit {
  currency: string;
  lines: readonly Pick<Line, 'id' | 'quantity' | 'estUnitPrice'>[];
  offers: readonly OfferView[];
}

const priceOf = ({ amount, recoverableTax, currency, lines }: OfferView) => ({
  amount: money(amount, currency),
  recoverableTax: recoverableTax === null ? null : money(recoverableTax, currency),
  lines,
});

type Share = ReturnType<typeof priceOf> & { offer: OfferView };

function cheapestOf(shares: readonly Share[]): Share | undefined {
  const mixed = new Set(shares.map(({ amount }) => amount.currency)).size > 1;
  if (mixed && shares.some(({ offer }) => offer.converted === null)) return undefined;
  const costOf = (share: Share) => toBig(netOf(share)).div(share.offer.rate ?? 1);
  return [...shares].sort((a, b) => costOf(a).cmp(costOf(b)))[0];
}

/** What each group of lines would cost as a request of its own, and which open offers the split would decline. */
export function previewSplit({ currency, lines, offers }: RequestToSplit, groups: readonly (readonly string[])[]) {
  const sets = groups.map((lineIds) => new Set(lineIds));
  const divided = offers.filter(isOpenOffer).map((offer) => ({ offer, shares: divideOffer(priceOf(offer), sets) }));
  const usable = divided.filter(({ offer }) => !offer.expired && offer.supplier.active);

  const parts = sets.map((ids, index): PartPreview => {
    const complete = usable.flatMap(({ offer, shares }) => {
      const share = shares[index];
      return share?.lines.length === ids.size ? { ...share, offer } : [];
    });
    const ownLines = lines.filter(({ id }) => ids.has(id));
    return {
      estimate: estimatedTotal(ownLines, currency),
      completeOffers: complete.length,
      cheapest: cheapestOf(complete),
    };
  });
  return { parts, declined: divided.flatMap(({ offer, shares }) => (shares.some(Boolean) ? [] : offer)) };
}
