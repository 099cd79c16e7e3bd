import { HOUR } from '../../calendar';
import { invalid, refuse, type Verdict } from '../../refusal';
import type { InvitationInput } from '../../schemas/quotes';
import { supplierOf } from '../comparison';
import { awaitedInvitations, isLive } from '../invitations';
import { itemOf, replacing, type Invitation } from '../purchase';
import { step, type Effect, type Guard, type Situation } from '../situation';
import type { TimelineKind } from '../vocabulary';
import { checkHasEmail, checkNotPast } from './checks';
import { checkSupplier } from './offering';

function checkInvitable({ purchase, facts }: Situation, supplierId: string): Verdict {
  const path = 'supplierIds';
  const unusable = checkSupplier(supplierId, facts, path);
  if (unusable) return unusable;
  const supplier = supplierOf({ supplierId }, facts);
  const invited = purchase.invitations.some((each) => each.supplierId === supplierId && isLive(each, purchase, facts));
  return invited ? invalid(path, `${supplier.name} is already invited`) : checkHasEmail(supplier, path);
}

export const inviteSuppliers: Effect<InvitationInput> = (situation, { supplierIds, replyBy, message, fileIds }) => {
  const { purchase, actor, facts } = situation;
  const refusal =
    supplierIds.map((id) => checkInvitable(situation, id)).find(Boolean) ??
    checkNotPast('replyBy', replyBy, facts.today);
  if (refusal) return refusal;

  const invitations = supplierIds.map((supplierId): Invitation => ({
    id: facts.newId(),
    supplierId,
    replyBy,
    message: message ?? null,
    fileIds: fileIds ?? [],
    status: 'invited',
    closed: false,
    offerId: null,
    invitedBy: actor.id,
    invitedAt: facts.now,
    remindedAt: null,
  }));
  const subject = invitations.map((invitation) => supplierOf(invitation, facts).name).join(', ');
  return step(
    { kind: 'suppliers_invited', subject, dueOn: replyBy, comment: message },
    { invitations: [...purchase.invitations, ...invitations] },
  );
};

export const stillAwaited: Guard = ({ purchase, facts, itemId }) =>
  awaitedInvitations(purchase, facts).some(({ id }) => id === itemId) ? undefined : refuse('invitation_ended');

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

export const remindSupplier: Effect<unknown> = (situation) =>
  changeInvitation(situation, 'supplier_reminded', { remindedAt: situation.facts.now });

export const revokeInvitation: Effect<unknown> = (situation) =>
  changeInvitation(situation, 'invitation_revoked', { status: 'revoked' });
