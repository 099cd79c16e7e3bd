import type { Api } from '@countersign/client';
import {
  checkAcceptanceReason,
  checkAskReason,
  checkClosingReason,
  checkDecisionComment,
  isPastFinance,
  SIGNINGS,
  type AcceptanceKind,
  type CommentInput,
  type ExcessView,
  type Outcome,
  type RequestDetail,
  type CheckResult,
} from '@countersign/core';
import type { Tone } from '@countersign/design';
import { t } from 'i18next';
import { showActing } from '@/components/profile/person-words';
import { findExcess } from '@/components/requests/facts';
import { showAmount } from '@/i18n/format';
import type { RequestWrite } from '@/queries/requests';
import { STAGE_MARKS } from '@/theme/marks';
import { ACTION_ICONS, actionLabel, askKindOf } from './action-looks';

interface Decision {
  tone: Tone;
  call: (requests: Api['requests']) => RequestWrite<CommentInput>;
  check?: (input: CommentInput) => CheckResult;
}

const ASKING = ['ask_approver', 'withdraw_ask', 'decline_ask'] as const;
type Asking = (typeof ASKING)[number];
type Signing = (typeof SIGNINGS)[keyof typeof SIGNINGS]['action'];

export type DecisionName = 'pre_approve' | 'reject' | 'return' | 'cancel' | 'close_finance' | Signing | Asking;

const isAsking = (decision: DecisionName): decision is Asking => ASKING.some((name) => name === decision);
const isSigning = (decision: DecisionName): decision is Signing =>
  Object.values(SIGNINGS).some(({ action }) => action === decision);

const deciding = (outcome: Outcome, tone: Tone): Decision => ({
  tone,
  call:
    ({ decide }) =>
    (target, input) =>
      decide(target, { ...input, outcome }),
  check: (input) => checkDecisionComment({ ...input, outcome }),
});

const accepting = (kind: AcceptanceKind): Decision => ({
  tone: 'amber',
  call:
    ({ acceptOverrun }) =>
    (target, input) =>
      acceptOverrun(target, { ...input, kind }),
  check: (input) => checkAcceptanceReason(kind, input),
});

/** The actions whose only input is a comment. */
export const DECISIONS: Record<DecisionName, Decision> = {
  pre_approve: deciding('approved', 'green'),
  final_approve: deciding('approved', 'green'),
  reject: deciding('rejected', 'red'),
  return: deciding('returned', 'amber'),
  cancel: { tone: 'red', call: ({ cancel }) => cancel },
  accept_overrun: accepting('overrun'),
  release_early: accepting('early'),
  accept_loss: accepting('loss'),
  ask_approver: { tone: 'violet', call: ({ askApprover }) => askApprover, check: checkAskReason },
  withdraw_ask: { tone: 'grey', call: ({ withdrawAsk }) => withdrawAsk },
  decline_ask: { tone: 'red', call: ({ declineAsk }) => declineAsk, check: checkAskReason },
  close_finance: { tone: 'pink', call: ({ closeFinance }) => closeFinance, check: checkClosingReason },
};

/** The overrun, early payment or loss that a decision is about, if it is about one. */
export function excessAtStake(decision: DecisionName, request: RequestDetail): ExcessView | undefined {
  if (isAsking(decision)) return findExcess(request, askKindOf(request));
  return request.finance?.excesses.find(({ kind }) => SIGNINGS[kind].action === decision);
}

export function signaturesFor(decision: DecisionName, request: RequestDetail) {
  if (decision === 'final_approve') return request.signatures;
  return isSigning(decision) ? excessAtStake(decision, request)?.signatures : undefined;
}

function wordingOf(decision: DecisionName, request: RequestDetail): { title: string; effect: string } {
  if (isAsking(decision)) {
    const kind = askKindOf(request);
    return { title: t(`decision.question.${decision}.${kind}`), effect: t(`decision.effect.${decision}.${kind}`) };
  }
  const { requester, finance } = request;
  const effect = t(`decision.effect.${decision}`, { name: requester.name });
  const loss = decision === 'accept_overrun' && findExcess(request, 'loss');
  if (loss && finance) {
    const amount = showAmount({ amount: loss.amount, currency: finance.currency });
    return { title: t('decision.question.accept_overrun'), effect: t('decision.overrunWithLoss', { amount }) };
  }
  if (decision !== 'close_finance' || !finance || Number(finance.uninvoiced) === 0)
    return { title: t(`decision.question.${decision}`), effect };

  const freed = t('payment.more.no.effect', {
    amount: showAmount({ amount: finance.uninvoiced, currency: finance.currency }),
  });
  return { title: t('decision.noMoreInvoices'), effect: isPastFinance(request) ? freed : `${freed} ${effect}` };
}

/** The first of two signatures approves nothing yet, and must not sound as if it did. */
export function headingOf(decision: DecisionName, request: RequestDetail) {
  const { title, effect } = wordingOf(decision, request);
  const usual = {
    title,
    text: effect,
    mark: { tone: DECISIONS[decision].tone, icon: ACTION_ICONS[decision] },
    label: decision === 'ask_approver' ? t('decision.ask') : actionLabel(decision, request),
  };
  const signatures = signaturesFor(decision, request);
  if (!signatures || !isSigning(decision)) return usual;

  const [first] = signatures.signed;
  if (first)
    return { ...usual, text: t('signatures.secondEffect', { name: showActing(first.name, first.onBehalfOf), effect }) };
  return {
    title: t('signatures.firstQuestion'),
    text: t(`signatures.firstEffect.${decision}`),
    mark: STAGE_MARKS.final_approval,
    label: t('signatures.sign'),
  };
}
