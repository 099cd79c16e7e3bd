import { addDays, formatDay, HOUR } from '../../calendar';
import { invalid, refuse, type Verdict } from '../../refusal';
import type { InvitationInput } from '../../schemas/quotes';
import { supplierOf } from '../comparison';
import { isLive, isUndelivered } from '../invitations';
import { itemOf, replacing, type Invitation } from '../purchase';
import { step, type Effect, type Guard, type Situation } from '../situation';
import type { TimelineKind } from '../vocabulary';
import { checkHasEmail, checkNotPast } from './checks';
import { checkSupplier } from './offering';

const LONGEST_REPLY_DAYS = 366;

/** The supplier's latest one in the round that is under way. */
const earlierInvitation = ({ purchase }: Situation, supplierId: string) =>
  purchase.invitations.findLast((each) => each.supplierId === supplierId && !each.closed);

function checkInvitable(situation: Situation, supplierId: string, { replyBy, extend }: InvitationInput): Verdict {
  const { purchase, facts } = situation;
  const path = 'supplierIds';
  const unusable = checkSupplier(supplierId, facts, path);
  if (unusable) return unusable;
  const supplier = supplierOf({ supplierId }, facts);
  const earlier = earlierInvitation(situation, supplierId);
  if (earlier && isLive(earlier, purchase, facts)) {
    if (!extend) return invalid(path, `${supplier.name} is already invited`);
    if (replyBy <= earlier.replyBy) return invalid('replyBy', `Choose a date after ${formatDay(earlier.replyBy)}`);
  }
  return checkHasEmail(supplier, path);
}

/** What belongs to an offer is another supplier's business. */
function checkShareable({ purchase }: Situation, fileIds: string[] = []): Verdict {
  const file = purchase.files.find(({ id, attachedTo, hidden }) => fileIds.includes(id) && (hidden || attachedTo));
  if (!file) return undefined;
  return invalid(
    'fileIds',
    file.hidden ? 'One of these files was deleted' : `${file.name} belongs to an offer and cannot be shared`,
  );
}

/** Links that have ended never work again, so an invitation that has is followed by a new one, for the same offer. */
function invitationFor(situation: Situation, supplierId: string, input: InvitationInput): Invitation {
  const { purchase, actor, facts } = situation;
  const earlier = earlierInvitation(situation, supplierId);
  const extended = input.extend ? earlier : undefined;
  const terms = {
    replyBy: input.replyBy,
    message: input.message ?? extended?.message ?? null,
    fileIds: input.fileIds ?? extended?.fileIds ?? [],
    mail: 'sending' as const,
  };
  if (earlier && isLive(earlier, purchase, facts)) return { ...earlier, ...terms };
  return {
    ...terms,
    id: facts.newId(),
    supplierId,
    status: extended?.status === 'quoted' ? 'quoted' : 'invited',
    closed: false,
    offerId: earlier?.offerId ?? null,
    invitedBy: actor.id,
    invitedAt: facts.now,
    remindedAt: null,
  };
}

export const inviteSuppliers: Effect<InvitationInput> = (situation, input) => {
  const { purchase, facts } = situation;
  const { supplierIds, replyBy, message, fileIds } = input;
  const refusal =
    supplierIds.map((id) => checkInvitable(situation, id, input)).find(Boolean) ??
    checkNotPast('replyBy', replyBy, facts.today) ??
    (replyBy > addDays(facts.today, LONGEST_REPLY_DAYS)
      ? invalid('replyBy', 'Choose a date within a year')
      : undefined) ??
    checkShareable(situation, fileIds);
  if (refusal) return refusal;

  const sent = supplierIds.map((supplierId) => invitationFor(situation, supplierId, input));
  const subject = sent.map((invitation) => supplierOf(invitation, facts).name).join(', ');
  const byId = new Map([...purchase.invitations, ...sent].map((invitation) => [invitation.id, invitation]));
  return step(
    { kind: 'suppliers_invited', subject, dueOn: replyBy, comment: message },
    { invitations: [...byId.values()] },
  );
};

export const awaitedOrUndelivered: Guard = ({ purchase, facts, itemId }) => {
  const invitation = itemOf(purchase.invitations, itemId);
  const needsMail = invitation.status === 'invited' || isUndelivered(invitation);
  return needsMail && isLive(invitation, purchase, facts) ? undefined : refuse('invitation_ended');
};

export const stillLive: Guard = ({ purchase, facts, itemId }) =>
  isLive(itemOf(purchase.invitations, itemId), purchase, facts) ? undefined : refuse('invitation_ended');

export const notJustReminded: Guard = ({ purchase, facts, itemId }) =>
  facts.now - (itemOf(purchase.invitations, itemId).remindedAt ?? 0) < HOUR ? refuse('just_reminded') : undefined;

function changeInvitation({ purchase, facts, itemId }: Situation, kind: TimelineKind, change: Partial<Invitation>) {
  const invitation = { ...itemOf(purchase.invitations, itemId), ...change };
  return step(
    { kind, itemId, subject: supplierOf(invitation, facts).name },
    { invitations: replacing(purchase.invitations, invitation) },
  );
}

/** A supplier that the invitation did not reach is sent the invitation again, not a reminder of it. */
export const remindSupplier: Effect<unknown> = (situation) => {
  const { purchase, facts, itemId } = situation;
  const invitation = itemOf(purchase.invitations, itemId);
  const supplier = supplierOf(invitation, facts);
  const refusal = checkHasEmail(supplier);
  if (refusal) return refusal;
  if (!isUndelivered(invitation)) return changeInvitation(situation, 'supplier_reminded', { remindedAt: facts.now });
  return step(
    { kind: 'suppliers_invited', itemId, subject: supplier.name, dueOn: invitation.replyBy },
    { invitations: replacing(purchase.invitations, { ...invitation, mail: 'sending' }) },
  );
};

export const revokeInvitation: Effect<unknown> = (situation) =>
  changeInvitation(situation, 'invitation_revoked', { status: 'revoked' });
