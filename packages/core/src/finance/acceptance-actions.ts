import { msg } from '@countersign/messages';
import { aboutAuthority } from '../approval/linked-total';
import { checkMaySign, firstOfTwo } from '../approval/second-signature';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type ActionResult, type Effect } from '../model/action-result';
import { requireComment } from '../model/input-checks';
import type { Acceptance } from '../model/purchase';
import { SIGNINGS, type AcceptanceKind } from '../model/vocabulary';
import { toAmount } from '../money/money';
import { refuse, type CheckResult, type Refusal } from '../refusal';
import { invoiceRecorders } from './acceptances';
import { withSettlement } from './close-finance';
import { findExcess, invoicesSignedFor, shareSignedFor, type Excess } from './excesses';

export function checkAcceptanceReason(kind: AcceptanceKind, { comment }: CommentInput): CheckResult {
  return requireComment(comment, msg(`excess.${kind}.sayWhy`));
}

function checkNotOwnEntry({ purchase, actor }: ActionContext): CheckResult {
  const recorders = invoiceRecorders(purchase);
  if (recorders.includes(actor.id)) return refuse('own_entry');
  if (!actor.onBehalfOf || !recorders.includes(actor.onBehalfOf.id)) return undefined;
  return refuse('own_entry', { message: msg('excess.recordedByAbsent') });
}

function sign(context: ActionContext, excess: Excess, { comment }: CommentInput): ActionResult {
  const { purchase } = context;
  const { kind, total } = excess;
  const signed = { comment, amount: toAmount(total), ...aboutAuthority(context, total) };
  const others = purchase.firstSignatures.filter((signature) => signature.kind !== kind);
  const first = firstOfTwo(context, excess);
  if (first) {
    const askedFor = kind === 'overrun' ? purchase.askedFor : kind;
    return actionResult({ kind: SIGNINGS[kind].first, ...signed }, { firstSignatures: [...others, first], askedFor });
  }

  const invoiceIds = invoicesSignedFor(purchase, kind);
  const orderShare = shareSignedFor(purchase, kind).toFixed();
  const acceptance: Acceptance = { kind, total, orderShare, invoiceIds, paidWhenEnded: null };
  return actionResult(
    { kind: SIGNINGS[kind].last, ...signed, invoiceIds },
    withSettlement(purchase, { acceptances: [...purchase.acceptances, acceptance], firstSignatures: others }),
  );
}

/** The checks and the effect of accepting one kind of excess. It grants nothing of the other kinds. */
export function accepting(kind: AcceptanceKind): { when: Guard; guards: Guard[]; effect: Effect<CommentInput> } {
  function withExcess<Result>({ purchase }: ActionContext, judge: (excess: Excess) => Result): Result | Refusal {
    const excess = findExcess(purchase, kind);
    return excess ? judge(excess) : refuse('no_overrun', { message: msg(`excess.${kind}.nothingToAccept`) });
  }
  return {
    when: (context) => withExcess(context, () => undefined),
    guards: [checkNotOwnEntry, (context) => withExcess(context, (excess) => checkMaySign(context, excess))],
    effect: (context, input) =>
      checkAcceptanceReason(kind, input) ?? withExcess(context, (excess) => sign(context, excess, input)),
  };
}
