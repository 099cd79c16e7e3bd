import { invoiceRecorders } from '../../finance/acceptances';
import { bills } from '../../finance/open-invoices';
import { findExcess, type Excess } from '../../finance/payable';
import { toAmount } from '../../money/money';
import { authorityUsed } from '../../people/authority';
import { refuse, type Refusal, type Verdict } from '../../refusal';
import type { CommentInput } from '../../schemas/request-inputs';
import type { Acceptance } from '../purchase';
import { goodsReceived } from '../receipts';
import { step, type Effect, type Guard, type Situation, type Step } from '../situation';
import { SIGNINGS, type AcceptanceKind } from '../vocabulary';
import { requireComment } from './checks';
import { withSettlement } from './settling';
import { checkMaySign, firstOfTwo } from './signing';

const SENTENCES: Record<AcceptanceKind, { nothingToAccept: string; sayWhy: string }> = {
  overrun: { nothingToAccept: 'No payment is held by an overrun', sayWhy: 'Say why the higher total is right' },
  early: {
    nothingToAccept: 'No invoice is waiting for goods',
    sayWhy: 'Say why this may be paid before the goods arrive',
  },
  loss: {
    nothingToAccept: 'No paid invoice is for goods that never came',
    sayWhy: 'Say why the money will not come back',
  },
};

export function checkAcceptanceReason(kind: AcceptanceKind, { comment }: CommentInput): Verdict {
  return requireComment(comment, SENTENCES[kind].sayWhy);
}

function checkNotOwnEntry({ purchase, actor }: Situation): Verdict {
  const recorders = invoiceRecorders(purchase);
  if (recorders.includes(actor.id)) return refuse('own_entry');
  if (!actor.onBehalfOf || !recorders.includes(actor.onBehalfOf.id)) return undefined;
  return refuse('own_entry', { message: 'The person you stand in for recorded an invoice on this request' });
}

function sign(situation: Situation, excess: Excess, { comment }: CommentInput): Step {
  const { purchase, actor, facts } = situation;
  const { kind, total } = excess;
  const signed = { comment, amount: toAmount(total), authority: authorityUsed(actor, total, facts) };
  const others = purchase.firstSignatures.filter((signature) => signature.kind !== kind);
  const first = firstOfTwo(situation, excess);
  if (first) {
    const askedFor = kind === 'overrun' ? purchase.askedFor : kind;
    return step({ kind: SIGNINGS[kind].first, ...signed }, { firstSignatures: [...others, first], askedFor });
  }

  const { share, moreMayCome } = goodsReceived(purchase);
  const invoiceIds = bills(purchase.invoices).map(({ id }) => id);
  const orderShare = moreMayCome ? '1' : share.toFixed();
  const acceptance: Acceptance = { kind, total, orderShare, invoiceIds, paidWhenEnded: null };
  return step(
    { kind: SIGNINGS[kind].last, ...signed, invoiceIds },
    withSettlement(purchase, { acceptances: [...purchase.acceptances, acceptance], firstSignatures: others }),
  );
}

/** The checks and the effect of accepting one kind of excess. It grants nothing of the other kinds. */
export function accepting(kind: AcceptanceKind): { when: Guard; guards: Guard[]; effect: Effect<CommentInput> } {
  function withExcess<Result>({ purchase }: Situation, judge: (excess: Excess) => Result): Result | Refusal {
    const excess = findExcess(purchase, kind);
    return excess ? judge(excess) : refuse('no_overrun', { message: SENTENCES[kind].nothingToAccept });
  }
  return {
    when: (situation) => withExcess(situation, () => undefined),
    guards: [checkNotOwnEntry, (situation) => withExcess(situation, (excess) => checkMaySign(situation, excess))],
    effect: (situation, input) =>
      checkAcceptanceReason(kind, input) ?? withExcess(situation, (excess) => sign(situation, excess, input)),
  };
}
