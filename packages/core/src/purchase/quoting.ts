import { refuse, type Refusal } from '../refusal';
import type { OfferInput } from '../schemas/request-inputs';
import { applyStep, type Change } from './change';
import { supplierOf } from './comparison';
import { isLive } from './invitations';
import { replacing, type Invitation, type Purchase } from './purchase';
import { step, type Facts, type Step } from './situation';
import { aboutOffer, declined, newOffer } from './steps/offering';

export type Answer = { quote: Omit<OfferInput, 'supplierId' | 'fileIds'> } | { declines: true; reason?: string | null };

function quote(purchase: Purchase, facts: Facts, invitation: Invitation, input: OfferInput): Step | Refusal {
  const entered = newOffer(input, invitation.supplierId, facts);
  if ('code' in entered) return entered;

  const earlier = purchase.offers.find(({ id }) => id === invitation.offerId);
  const offer = earlier ? { ...entered, id: earlier.id, createdAt: earlier.createdAt } : entered;
  return step(
    { kind: earlier ? 'offer_corrected' : 'offer_added', ...aboutOffer(offer, facts) },
    {
      offers: earlier ? replacing(purchase.offers, offer) : [...purchase.offers, offer],
      invitations: replacing(purchase.invitations, { ...invitation, status: 'quoted', offerId: offer.id }),
    },
  );
}

function decline(purchase: Purchase, invitation: Invitation, comment?: string | null): Step {
  return step(
    { kind: 'quote_declined', itemId: invitation.id, comment },
    {
      offers: purchase.offers.map((offer) => (offer.id === invitation.offerId ? declined(offer) : offer)),
      invitations: replacing(purchase.invitations, { ...invitation, status: 'declined' }),
    },
  );
}

/** A supplier's answer raises the version, so that nobody selects an offer on terms that have just changed. */
export function answerInvitation(
  { purchase, facts }: { purchase: Purchase; facts: Facts },
  invitation: Invitation,
  answer: Answer,
): Change | Refusal {
  if (!isLive(invitation, purchase, facts)) return refuse('not_found');
  const done =
    'quote' in answer
      ? quote(purchase, facts, invitation, { ...answer.quote, supplierId: invitation.supplierId })
      : decline(purchase, invitation, answer.reason);
  if (!done.ok) return done;
  const actor = supplierOf(invitation, facts);
  return applyStep({ purchase, actor, facts }, step(done.event, { ...done.set, version: purchase.version + 1 }));
}
