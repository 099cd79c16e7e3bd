import { addDays, HOUR } from '../../calendar';
import { invalid, refuse, type Verdict } from '../../refusal';
import type { InvitationInput } from '../../schemas/quotes';
import { supplierOf } from '../comparison';
import { awaitedInvitations, isLive } from '../invitations';
import { itemOf, replacing, type Invitation } from '../purchase';
import { step, type Effect, type Guard, type Situation } from '../situation';
import type { TimelineKind } from '../vocabulary';
import { checkHasEmail, checkNotPast } from './checks';
import { checkSupplier } from './offering';

const LONGEST_REPLY_DAYS = 366;

function checkInvitable({ purchase, facts }: Situation, supplierId: string): Verdict {
  const path = 'supplierIds';
  const unusable = checkSupplier(supplierId, facts, path);
  if (unusable) return unusable;
  const supplier = supplierOf({ supplierId }, facts);
  const invited = purchase.invitations.some((each) => each.supplierId === supplierId && isLive(each, purchase, facts));
  return invited ? invalid(path, `${supplier.name} is already invited`) : checkHasEmail(supplier, path);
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

export const inviteSuppliers: Effect<InvitationInput> = (situation, { supplierIds, replyBy, message, fileIds }) => {
  const { purchase, actor, facts } = situation;
  const refusal =
    supplierIds.map((id) => checkInvitable(situation, id)).find(Boolean) ??
    checkNotPast('replyBy', replyBy, facts.today) ??
    (replyBy > addDays(facts.today, LONGEST_REPLY_DAYS)
      ? invalid('replyBy', 'Choose a date within a year')
      : undefined) ??
    checkShareable(situation, fileIds);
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

export const remindSupplier: Effect<unknown> = (situation) => {
  const { purchase, facts, itemId } = situation;
  return (
    checkHasEmail(supplierOf(itemOf(purchase.invitations, itemId), facts)) ??
    changeInvitation(situation, 'supplier_reminded', { remindedAt: facts.now })
  );
};

export const revokeInvitation: Effect<unknown> = (situation) =>
  changeInvitation(situation, 'invitation_revoked', { status: 'revoked' });
