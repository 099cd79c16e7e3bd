import type { RuleData } from '../model/action-context';
import type { Offer, Purchase } from '../model/purchase';
import { isValidOffer } from './compare-offers';
import { awaitedInvitations } from './invitations';

/** The offer to select, if there is nothing to compare: no other is open, and no invited supplier has yet to answer. */
export function soleOffer(purchase: Purchase, data: RuleData): Offer | undefined {
  if (purchase.stage !== 'offer') return undefined;
  const valid = purchase.offers.filter((offer) => isValidOffer(offer, data.today));
  return valid.length === 1 && awaitedInvitations(purchase, data).length === 0 ? valid[0] : undefined;
}
