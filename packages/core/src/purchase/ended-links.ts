import { applyStep, THE_SERVER, type Change } from './change';
import { supplierOf } from './comparison';
import { invitersOf, type Notice } from './notices';
import { isStopped, type Invitation } from './purchase';
import { step, type Situation } from './situation';

/** A restore ends every supplier's link, so the request must stop waiting for answers, and its buyers must hear why. */
export function revokeInvitationsAfterRestore({
  purchase,
  facts,
}: Omit<Situation, 'actor'>): (Change & { notices: Notice[] }) | undefined {
  // An inactive supplier's counts too, because it would be awaited again if the supplier were reactivated.
  const open = purchase.invitations.filter(
    ({ closed, status, replyBy }) => !closed && status !== 'revoked' && replyBy >= facts.today,
  );
  if (open.length === 0 || isStopped(purchase)) return undefined;

  const subject = open.map((invitation) => supplierOf(invitation, facts).name).join(', ');
  const comment = 'The records were restored from a backup, which ends all suppliers’ links';
  const invitations = purchase.invitations.map((each): Invitation =>
    open.includes(each) ? { ...each, status: 'revoked' } : each,
  );
  const title = 'Suppliers’ links ended in a restore';
  const body = `Invite again those whose quote you still need: ${subject}\n${purchase.number} · ${purchase.title}`;
  return {
    ...applyStep(
      { purchase, facts, actor: THE_SERVER },
      step({ kind: 'invitation_revoked', subject, comment }, { invitations }),
    ),
    notices: invitersOf(open, facts).map((person) => ({ person, kind: 'action_needed', topic: 'offer', title, body })),
  };
}
