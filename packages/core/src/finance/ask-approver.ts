import { msg } from '@countersign/messages';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { requireComment } from '../model/input-checks';
import type { Purchase } from '../model/purchase';
import { toAmount } from '../money/money';
import { refuse, type CheckResult } from '../refusal';
import { excessesOf, findExcess } from './excesses';

/** Finance can ask for an early release, or that a loss be accepted. Where there are both, the loss comes first. */
const askableExcess = (purchase: Purchase) => excessesOf(purchase).findLast(({ kind }) => kind !== 'overrun');

export const somethingToAsk: Guard = ({ purchase }) => {
  const excess = askableExcess(purchase);
  if (!excess) return refuse('no_overrun', { message: msg('excess.nothingToAsk') });
  return purchase.askedFor || excess.waitsForApprover ? refuse('already_asked') : undefined;
};

export const somethingAsked: Guard = ({ purchase }) => (purchase.askedFor ? undefined : refuse('nothing_asked'));

export function checkAskReason({ comment }: CommentInput): CheckResult {
  return requireComment(comment, msg('excess.sayWhy'));
}

function askResult(purchase: Purchase, outcome: 'asked' | 'withdrawn' | 'declined', { comment }: CommentInput) {
  const kind = purchase.askedFor ?? (askableExcess(purchase)?.kind === 'early' ? 'early' : 'loss');
  const total = findExcess(purchase, kind)?.total;
  return actionResult(
    { kind: `${kind === 'early' ? 'release' : 'loss'}_${outcome}`, comment, amount: total && toAmount(total) },
    {
      askedFor: outcome === 'asked' ? kind : null,
      firstSignatures: purchase.firstSignatures.filter((signature) => signature.kind !== kind),
    },
  );
}

export const askApprover: Effect<CommentInput> = ({ purchase }, input) =>
  checkAskReason(input) ?? askResult(purchase, 'asked', input);

export const withdrawAsk: Effect<CommentInput> = ({ purchase }, input) => askResult(purchase, 'withdrawn', input);

export const declineAsk: Effect<CommentInput> = ({ purchase }, input) =>
  checkAskReason(input) ?? askResult(purchase, 'declined', input);
