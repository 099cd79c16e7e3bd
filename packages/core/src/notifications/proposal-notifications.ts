import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import type { Change } from '../model/action-result';
import { aboutRequest, type NewNotification } from '../model/notification';
import { holds, type Person } from '../people/person';
import type { ProposedSupplier } from '../sourcing/proposal-schemas';
import { quotedWithAuthor } from './quoted-comment';

export function proposalNotifications(
  { purchase, actor, data }: ActionContext,
  { name }: ProposedSupplier,
): NewNotification[] {
  const body = aboutRequest(purchase, msg('proposal.proposes', { buyer: actor.name, name }));
  return data.roleHolders
    .filter((holder) => holds(holder, 'admin') && holder.id !== actor.id)
    .map((person) => ({
      person,
      kind: 'action_needed',
      topic: 'supplier_proposal',
      title: msg('proposal.needed'),
      body,
    }));
}

/** A buyer who answered as an administrator is told too, since that leads them from the console back to their offer. */
export function proposalAnswerNotifications(
  { purchase, event }: Change,
  buyer: Person,
  { name }: ProposedSupplier,
): NewNotification[] {
  if (!holds(buyer, 'buyer')) return [];
  const about = { person: buyer, kind: 'decided', topic: 'supplier_proposal' } as const;
  if (event.kind === 'proposal_declined')
    return [
      { ...about, title: msg('proposal.declined', { name }), body: aboutRequest(purchase, quotedWithAuthor(event)) },
    ];
  const { subject: listed = name } = event;
  const title = listed === name ? msg('proposal.added', { name }) : msg('proposal.listedAs', { name, listed });
  return [{ ...about, title, body: aboutRequest(purchase, msg('proposal.finishOffer')) }];
}
