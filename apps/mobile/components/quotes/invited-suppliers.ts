import type { InvitationView, Named, RequestDetail } from '@countersign/core';
import { msg } from '@countersign/messages';
import { showMessage } from '@/i18n';

/** Each supplier's latest invitation of the round that is under way. */
export function currentInvitations({ quotes }: RequestDetail): InvitationView[] {
  const round = quotes.invitations.filter(({ closed }) => !closed);
  return [...new Map(round.map((invitation) => [invitation.supplierId, invitation])).values()];
}

export function awaitedSuppliers({ quotes }: RequestDetail): Named[] {
  return quotes.invitations.filter(({ awaited }) => awaited).map(({ supplier }) => supplier);
}

/** "Birch, Cedar and Dogwood". */
export const showNames = (named: readonly Named[]) =>
  showMessage(msg('general.allOf', { names: named.map(({ name }) => name) }));
