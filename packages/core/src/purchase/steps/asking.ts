import { payableOf } from '../../finance/payable';
import { toAmount } from '../../money/money';
import { refuse, type Verdict } from '../../refusal';
import type { CommentInput } from '../../schemas/request-inputs';
import type { Purchase } from '../purchase';
import { goodsReceived } from '../receipts';
import { step, type Effect, type Guard } from '../situation';
import type { AskKind } from '../vocabulary';
import { requireComment } from './checks';

/** While goods may still come, finance can ask for an early release. Afterwards it can ask that a loss be accepted. */
const askKindOf = (purchase: Purchase): AskKind => (goodsReceived(purchase).moreMayCome ? 'early' : 'loss');

const askableExcess = (purchase: Purchase) => payableOf(purchase).excesses.find(({ kind }) => kind !== 'overrun');

export const somethingToAsk: Guard = ({ purchase }) => {
  const excess = askableExcess(purchase);
  if (!excess) return refuse('no_overrun', { message: 'There is no early payment or loss to ask about' });
  return excess.waitsForApprover ? refuse('already_asked') : undefined;
};

export const somethingAsked: Guard = ({ purchase }) => (purchase.askedFor ? undefined : refuse('nothing_asked'));

export function checkAskReason({ comment }: CommentInput): Verdict {
  return requireComment(comment, 'Say why');
}

function askStep(purchase: Purchase, outcome: 'asked' | 'withdrawn' | 'declined', { comment }: CommentInput) {
  const kind = askKindOf(purchase);
  const total = askableExcess(purchase)?.total;
  return step(
    { kind: `${kind === 'early' ? 'release' : 'loss'}_${outcome}`, comment, amount: total && toAmount(total) },
    {
      askedFor: outcome === 'asked' ? kind : null,
      firstSignatures: purchase.firstSignatures.filter((signature) => signature.kind !== kind),
    },
  );
}

export const askApprover: Effect<CommentInput> = ({ purchase }, input) =>
  checkAskReason(input) ?? askStep(purchase, 'asked', input);

export const withdrawAsk: Effect<CommentInput> = ({ purchase }, input) => askStep(purchase, 'withdrawn', input);

export const declineAsk: Effect<CommentInput> = ({ purchase }, input) =>
  checkAskReason(input) ?? askStep(purchase, 'declined', input);
