import { msg } from '@countersign/messages';
import type { RuleData } from '../model/action-context';
import { actionResult, applyResult, type ActionResult, type Change } from '../model/action-result';
import type { StoredFile } from '../model/files';
import { replacing, type Invitation, type Purchase } from '../model/purchase';
import { refuse, type Refusal } from '../refusal';
import { withAttachments } from '../requests/attachments';
import { supplierOf } from './compare-offers';
import { isLive } from './invitations';
import { aboutOffer, declined, newOffer } from './offer-actions';
import type { Quote } from './quote-schemas';

/** The context of a supplier's answer: the purchase, and that supplier's invitation. */
export interface Invited {
  purchase: Purchase;
  data: RuleData;
  invitation: Invitation;
}

type Quotation = Pick<StoredFile, 'name' | 'mimeType' | 'sizeBytes' | 'sha256' | 'storagePath'>;

export type Answer = { quote: Quote; file?: Quotation } | { declines: true; reason?: string | null };

export function sharedFiles({ purchase, invitation }: Invited): StoredFile[] {
  return purchase.files.filter(({ id, hidden }) => !hidden && invitation.fileIds.includes(id));
}

/** An offer that a buyer has since put under another supplier's name is no longer this one's to change. */
function ownOffer({ purchase, invitation }: Invited) {
  return purchase.offers.find(
    ({ id, supplierId }) => id === invitation.offerId && supplierId === invitation.supplierId,
  );
}

/** The file that the supplier itself sent with its quote. */
export function ownQuotation(invited: Invited): StoredFile | undefined {
  const offer = ownOffer(invited);
  return invited.purchase.files.find(
    ({ ownerId, attachedTo }) => ownerId === offer?.supplierId && attachedTo === offer.id,
  );
}

/** New terms are judged afresh: neither a buyer's recommendation nor their refusal carries over. */
function quote(invited: Invited, terms: Quote): ActionResult | Refusal {
  const { purchase, data, invitation } = invited;
  const entered = newOffer({ ...terms, supplierId: invitation.supplierId }, invitation.supplierId, invited);
  if ('code' in entered) return entered;

  const earlier = ownOffer(invited);
  const offer = earlier ? { ...entered, id: earlier.id, createdAt: earlier.createdAt } : entered;
  return actionResult(
    { kind: earlier ? 'offer_corrected' : 'offer_added', ...aboutOffer(offer, data) },
    {
      offers: earlier ? replacing(purchase.offers, offer) : [...purchase.offers, offer],
      invitations: replacing(purchase.invitations, {
        ...invitation,
        status: 'quoted',
        mail: 'sent',
        offerId: offer.id,
      }),
    },
  );
}

/** It replaces the supplier's earlier file, so that one supplier cannot use up the request's room. */
function withQuotation(invited: Invited, done: ActionResult, quotation: Quotation): ActionResult | Refusal {
  const { purchase, data, invitation } = invited;
  const supplier = supplierOf(invitation, data);
  const earlier = ownQuotation(invited);
  const file: StoredFile = {
    ...quotation,
    id: data.newId(),
    requestId: null,
    attachedTo: null,
    ownerId: supplier.id,
    ownerName: supplier.name,
    uploadedAt: data.now,
    decidedOn: false,
    hidden: false,
  };
  const files = purchase.files.filter((other) => other !== earlier);
  const attached = withAttachments({ purchase: { ...purchase, files }, actor: supplier }, done, [file]);
  if (attached.ok) return attached;
  return { ...attached, path: 'file', message: msg('quote.noRoomForFile') };
}

function decline(invited: Invited, comment?: string | null): ActionResult {
  const { purchase, invitation } = invited;
  const offer = ownOffer(invited);
  return actionResult(
    { kind: 'quote_declined', itemId: invitation.id, comment },
    {
      offers: offer ? replacing(purchase.offers, declined(offer)) : purchase.offers,
      invitations: replacing(purchase.invitations, { ...invitation, status: 'declined', mail: 'sent' }),
    },
  );
}

function resultOf(invited: Invited, answer: Answer): ActionResult | Refusal {
  if ('declines' in answer) return decline(invited, answer.reason);
  const done = quote(invited, answer.quote);
  return done.ok && answer.file ? withQuotation(invited, done, answer.file) : done;
}

/** Detects a form that was sent twice, which a page without script cannot prevent. A repeat must notify nobody. */
export function isRepeatedAnswer(invited: Invited, lastQuote: Quote | undefined, answer: Answer): boolean {
  const { status } = invited.invitation;
  if ('declines' in answer) return status === 'declined';
  const sameFile = !answer.file || answer.file.sha256 === ownQuotation(invited)?.sha256;
  return status === 'quoted' && sameFile && JSON.stringify(answer.quote) === JSON.stringify(lastQuote);
}

/** A supplier's answer raises the version, so that nobody selects an offer on terms that have just changed. */
export function answerInvitation(invited: Invited, answer: Answer): Change | Refusal {
  const { purchase, data, invitation } = invited;
  if (!isLive(invitation, purchase, data)) return refuse('not_found');
  const done = resultOf(invited, answer);
  if (!done.ok) return done;
  const actor = supplierOf(invitation, data);
  return applyResult(
    { purchase, actor, data },
    actionResult(done.event, { ...done.set, version: purchase.version + 1 }),
  );
}
