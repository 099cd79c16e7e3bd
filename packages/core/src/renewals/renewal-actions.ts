import { msg } from '@countersign/messages';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, applyResult, THE_SERVER, type Change, type Effect } from '../model/action-result';
import type { Purchase } from '../model/purchase';
import type { NumberedRequest } from '../model/timeline';
import { holds } from '../people/person';
import { refuse } from '../refusal';
import { noticeDueOn, renewalPeople } from './renewal-state';

export const answersForRenewal = ({ purchase, actor, data }: ActionContext) =>
  renewalPeople(purchase.costCentre, data.requester, data).some(
    ({ id, onBehalfOf }) => id === actor.id && onBehalfOf?.id === actor.onBehalfOf?.id,
  );

export const renewalIsOpen: Guard = ({ purchase }) => {
  if (!noticeDueOn(purchase)) return refuse('no_renewal');
  if (purchase.renewalId) return refuse('already_renewed');
  return purchase.letEndOn ? refuse('already_ending') : undefined;
};

export const isEnding: Guard = ({ purchase }) =>
  purchase.letEndOn ? undefined : refuse('wrong_stage', { message: msg('renewal.notEnding') });

/** A deputy raises the new request in their own name, so their own roles count. */
export const mayRaiseRequests: Guard = ({ actor, data }) => {
  const person = actor.onBehalfOf ? data.delegations.find(({ to }) => to.id === actor.id)?.to : actor;
  return person && holds(person, 'requester')
    ? undefined
    : refuse('not_allowed', { message: msg('renewal.needsRole') });
};

const aboutRenewal = ({ id, number }: NumberedRequest) => ({ subject: number, renewedAs: { id, number } });

/** The input is the new request, which is submitted in the same transaction. */
export const renew: Effect<NumberedRequest> = (_, renewal) =>
  actionResult({ kind: 'renewed', ...aboutRenewal(renewal) }, { renewalId: renewal.id });

export const letEnd: Effect<CommentInput> = ({ data }, { comment }) =>
  actionResult({ kind: 'let_end', comment }, { letEndOn: data.today });

export const undoLetEnd: Effect<unknown> = () => actionResult({ kind: 'let_end_undone' }, { letEndOn: null });

/** Opens the question again, because the request that was to renew this one fell through. */
export function reopenRenewal({ purchase, data }: Omit<ActionContext, 'actor'>, renewal: Purchase): Change {
  return applyResult(
    { purchase, data, actor: THE_SERVER },
    actionResult(
      { kind: 'renewal_fell_through', ...aboutRenewal(renewal) },
      { renewalId: null, version: purchase.version + 1 },
    ),
  );
}
