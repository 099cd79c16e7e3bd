import { msg } from '@countersign/messages';
import { addDays, HOUR } from '../calendar';
import type { ActionContext, Guard } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import { checkHasEmail, checkNotPast } from '../model/input-checks';
import { itemOf, replacing, type Invitation } from '../model/purchase';
import type { TimelineKind } from '../model/vocabulary';
import { invalid, refuse, type CheckResult } from '../refusal';
import { supplierOf } from './compare-offers';
import { isLive, isUndelivered } from './invitations';
import { checkSupplier } from './offer-actions';
import type { InvitationInput } from './quote-schemas';

const LONGEST_REPLY_DAYS = 366;

/** The supplier's latest one in the round that is under way. */
const earlierInvitation = ({ purchase }: ActionContext, supplierId: string) =>
  purchase.invitations.findLast((each) => each.supplierId === supplierId && !each.closed);

function checkInvitable(context: ActionContext, supplierId: string, { replyBy, extend }: InvitationInput): CheckResult {
  const { purchase, data } = context;
  const path = 'supplierIds';
  const unusable = checkSupplier(supplierId, data, path);
  if (unusable) return unusable;
  const supplier = supplierOf({ supplierId }, data);
  const earlier = earlierInvitation(context, supplierId);
  if (earlier && isLive(earlier, purchase, data)) {
    if (!extend) return invalid(path, msg('quote.alreadyInvited', { name: supplier.name }));
    if (replyBy <= earlier.replyBy) return invalid('replyBy', msg('quote.chooseLaterDate', { day: earlier.replyBy }));
  }
  return checkHasEmail(supplier, path);
}

/**
 * An invited supplier must not be sent a deleted file, or one that belongs to an offer, such as a rival's quotation.
 */
function checkShareable({ purchase }: ActionContext, fileIds: string[] = []): CheckResult {
  const file = purchase.files.find(({ id, attachedTo, hidden }) => fileIds.includes(id) && (hidden || attachedTo));
  if (!file) return undefined;
  return invalid('fileIds', file.hidden ? msg('quote.fileDeleted') : msg('quote.fileOfOffer', { name: file.name }));
}

/**
 * Updates the supplier's invitation if its link still works. Otherwise makes a new one for the same offer, because an
 * ended link must never work again.
 */
function invitationFor(context: ActionContext, supplierId: string, input: InvitationInput): Invitation {
  const { purchase, actor, data } = context;
  const earlier = earlierInvitation(context, supplierId);
  const extended = input.extend ? earlier : undefined;
  const terms = {
    replyBy: input.replyBy,
    message: input.message ?? extended?.message ?? null,
    fileIds: input.fileIds ?? extended?.fileIds ?? [],
    mail: 'sending' as const,
  };
  if (earlier && isLive(earlier, purchase, data)) return { ...earlier, ...terms };
  return {
    ...terms,
    id: data.newId(),
    supplierId,
    status: extended?.status === 'quoted' ? 'quoted' : 'invited',
    closed: false,
    offerId: earlier?.offerId ?? null,
    invitedBy: actor.id,
    invitedAt: data.now,
    remindedAt: null,
  };
}

export const inviteSuppliers: Effect<InvitationInput> = (context, input) => {
  const { purchase, data } = context;
  const { supplierIds, replyBy, message, fileIds } = input;
  const refusal =
    supplierIds.map((id) => checkInvitable(context, id, input)).find(Boolean) ??
    checkNotPast('replyBy', replyBy, data.today) ??
    (replyBy > addDays(data.today, LONGEST_REPLY_DAYS)
      ? invalid('replyBy', msg('quote.replyWithinYear'))
      : undefined) ??
    checkShareable(context, fileIds);
  if (refusal) return refusal;

  const sent = supplierIds.map((supplierId) => invitationFor(context, supplierId, input));
  const subject = sent.map((invitation) => supplierOf(invitation, data).name).join(', ');
  const byId = new Map([...purchase.invitations, ...sent].map((invitation) => [invitation.id, invitation]));
  return actionResult(
    { kind: 'suppliers_invited', subject, dueOn: replyBy, comment: message },
    { invitations: [...byId.values()] },
  );
};

export const awaitedOrUndelivered: Guard = ({ purchase, data, itemId }) => {
  const invitation = itemOf(purchase.invitations, itemId);
  const needsMail = invitation.status === 'invited' || isUndelivered(invitation);
  return needsMail && isLive(invitation, purchase, data) ? undefined : refuse('invitation_ended');
};

export const stillLive: Guard = ({ purchase, data, itemId }) =>
  isLive(itemOf(purchase.invitations, itemId), purchase, data) ? undefined : refuse('invitation_ended');

export const notJustReminded: Guard = ({ purchase, data, itemId }) =>
  data.now - (itemOf(purchase.invitations, itemId).remindedAt ?? 0) < HOUR ? refuse('just_reminded') : undefined;

function changeInvitation({ purchase, data, itemId }: ActionContext, kind: TimelineKind, change: Partial<Invitation>) {
  const invitation = { ...itemOf(purchase.invitations, itemId), ...change };
  return actionResult(
    { kind, itemId, subject: supplierOf(invitation, data).name },
    { invitations: replacing(purchase.invitations, invitation) },
  );
}

/** A supplier that the invitation did not reach is sent the invitation again, not a reminder of it. */
export const remindSupplier: Effect<unknown> = (context) => {
  const { purchase, data, itemId } = context;
  const invitation = itemOf(purchase.invitations, itemId);
  const supplier = supplierOf(invitation, data);
  const refusal = checkHasEmail(supplier);
  if (refusal) return refusal;
  if (!isUndelivered(invitation)) return changeInvitation(context, 'supplier_reminded', { remindedAt: data.now });
  return actionResult(
    { kind: 'suppliers_invited', itemId, subject: supplier.name, dueOn: invitation.replyBy },
    { invitations: replacing(purchase.invitations, { ...invitation, mail: 'sending' }) },
  );
};

export const revokeInvitation: Effect<unknown> = (context) =>
  changeInvitation(context, 'invitation_revoked', { status: 'revoked' });
