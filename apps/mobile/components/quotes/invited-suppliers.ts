import type { InvitationView, Named, RequestDetail } from '@countersign/core';
import { t } from 'i18next';

/** Each supplier's latest invitation of the round that is under way. */
export function currentInvitations({ quotes }: RequestDetail): InvitationView[] {
  const round = quotes.invitations.filter(({ closed }) => !closed);
  return [...new Map(round.map((invitation) => [invitation.supplierId, invitation])).values()];
}

export function awaitedSuppliers({ quotes }: RequestDetail): Named[] {
  return quotes.invitations.filter(({ awaited }) => awaited).map(({ supplier }) => supplier);
}

/** "Birch, Cedar and Dogwood". Hermes, the phones' engine, has no `Intl.ListFormat`. */
export function showNames(named: readonly Named[]): string {
  const names = named.map(({ name }) => name);
  const last = names.pop() ?? '';
  return names.length === 0 ? last : t('quotes.and', { others: names, last });
}
