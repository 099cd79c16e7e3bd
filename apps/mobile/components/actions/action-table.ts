import type { Api } from '@countersign/client';
import {
  checkAcceptanceReason,
  checkAskReason,
  checkClosingReason,
  checkDecisionComment,
  hasUnsentRevision,
  isPastFinance,
  isRefundDue,
  onlyDirectDebitIsDue,
  type AcceptanceKind,
  type ActionName,
  type Button,
  type CheckResult,
  type CommentInput,
  type OfferChange,
  type Outcome,
  type RequestAction,
  type RequestDetail,
  type Stage,
} from '@countersign/core';
import type { Tone } from '@countersign/design';
import { t } from 'i18next';
import type { RequestScreenName, StackRoutes } from '@/components/routes';
import type { IconName } from '@/components/ui/icon-set';
import { firstName, showAmount } from '@/i18n/format';
import { askedExcess, findExcess } from '@/queries/request-selectors';
import type { RequestWrite } from '@/queries/requests';
import { availabilityOf } from './action-availability';

/** The order's actions that the request's screen offers. The others are on the order's form. */
export const ORDER_MENU_ACTIONS = ['confirm_order', 'change_order', 'withdraw_change', 'reorder', 'end_order'] as const;

/** What a request's action bar and ⋯ menu can start. `place_order` only opens the order's form. */
export type UiAction =
  | RequestAction
  | (typeof ORDER_MENU_ACTIONS)[number]
  | 'place_order'
  | 'extend_offer'
  | 'finish_offer'
  | 'select_and_approve';

/** An action whose only input is a comment. It opens the decision sheet. */
export interface Decision {
  tone: Tone;
  call: (requests: Api['requests']) => RequestWrite<CommentInput>;
  /** Core's rule, where a comment is required. */
  check?: (input: CommentInput, request: RequestDetail) => CheckResult;
}

/** The label of a button, and the texts of its decision sheet. */
type ActionTexts = Partial<Record<'label' | 'question' | 'effect' | 'commentHint' | 'confirm', string>>;

interface ActionEntry {
  icon: IconName;
  /** Its button is red. */
  danger?: boolean;
  /** Overrides the catalogue's `label`, `question` and `effect` where they depend on the request. */
  texts?: (request: RequestDetail) => ActionTexts | undefined;

  /** Whether it belongs in the request's action bar. Otherwise it goes in the ⋯ menu. */
  inBar?: (request: RequestDetail) => boolean;
  /** Puts it in the Finance screen's bar too, where lower numbers come first. */
  financeBarRank?: number;
  /** Keeps it out of both bars while it is allowed but nobody waits for it. */
  isAwaited?: (request: RequestDetail, button: Button<UiAction>) => boolean;
  /** Adds a button that the server lists on the order or an offer, and not on the request. */
  isOffered?: (request: RequestDetail) => boolean;

  /** It is left out while this other action, which does the same, is offered too. */
  sameAs?: UiAction;

  // What a press does. Each action has one of these.
  screen?: RequestScreenName;
  /** What that screen takes besides the request's id. */
  screenParams?: (request: RequestDetail) => object;
  decision?: Decision;
  /** Opens this sheet on the Finance screen. */
  financeSheet?: StackRoutes['Finance']['record'];
  offerSheet?: 'validity' | 'approval';
  requestSheet?: 'category';
  orderSheet?: 'confirmation' | 'ending' | 'reorder';
  /** Saves this status on the offer. */
  offerStatus?: OfferChange['status'];
  /** What the order's form or a Void button calls. */
  call?: keyof Api['requests'];
  /** A Void button that goods-in has too voids one of these. */
  goodsEntries?: 'deliveries' | 'returns';
}

const atStages =
  (...stages: Stage[]) =>
  ({ stage }: RequestDetail) =>
    stages.includes(stage);
const whileSourcing = atStages('offer', 'final_approval');
const onceApproved = atStages('delivery', 'finance', 'evaluation', 'done');

const offerToFinish = ({ supplierProposals }: RequestDetail) =>
  supplierProposals.find(({ status }) => status === 'accepted');

/** A buyer who is also a final approver is not asked about their own change. */
const isOthersChange = (_: RequestDetail, { code }: Button<UiAction>) => code !== 'own_entry';

const approvalDecision = (outcome: Outcome, tone: Tone): Decision => ({
  tone,
  call: (requests) => (target, input) => requests.decide(target, { ...input, outcome }),
  check: (input) => checkDecisionComment({ ...input, outcome }),
});

const changeDecision = (outcome: 'approved' | 'rejected', tone: Tone): Decision => ({
  ...approvalDecision(outcome, tone),
  call: (requests) => (target, input) => requests.decideChange(target, { ...input, outcome }),
});

const reviewDecision = (outcome: 'approved' | 'returned', tone: Tone): Decision => ({
  ...approvalDecision(outcome, tone),
  call: (requests) => (target, input) => requests.review(target, { ...input, outcome }),
});

const excessDecision = (kind: AcceptanceKind): Decision => ({
  tone: 'amber',
  call: (requests) => (target, input) => requests.acceptOverrun(target, { ...input, kind }),
  check: (input) => checkAcceptanceReason(kind, input),
});

const textsNamingRequester =
  (name: 'return' | 'reject') =>
  ({ requester }: RequestDetail) => ({
    effect: t(`action.${name}.effect`, { name: requester.name }),
    commentHint: t('comment.sayWhy', { name: firstName(requester.name) }),
  });

const textsForLoss = (name: 'ask_approver' | 'withdraw_ask' | 'decline_ask') => (request: RequestDetail) =>
  askedExcess(request, name)?.kind !== 'loss'
    ? undefined
    : {
        label: t(`action.${name}.forLoss.label`),
        question: t(`action.${name}.forLoss.question`),
        effect: t(`action.${name}.forLoss.effect`),
      };

/**
 * How each action looks, where its button shows and what a press does. Its texts are in the catalogue's `action.ts`.
 * The order matters: in an action bar, the first one that can move the request on is the main button.
 */
export const ACTIONS = {
  edit: { icon: 'pencil-outline', inBar: atStages('request'), screen: 'EditRequest' },
  pre_approve: { icon: 'check', inBar: atStages('pre_approval'), decision: approvalDecision('approved', 'green') },
  approve_review: {
    icon: 'check',
    texts: (request) =>
      whileSourcing(request)
        ? undefined
        : {
            question: t('action.approve_review.forChange.question'),
            effect: t('action.approve_review.forChange.effect'),
          },
    inBar: () => true,
    decision: reviewDecision('approved', 'green'),
  },
  final_approve: { icon: 'check', inBar: atStages('final_approval'), decision: approvalDecision('approved', 'green') },
  extend_offer: {
    icon: 'calendar-arrow-right',
    inBar: atStages('final_approval'),
    isOffered: ({ offers }) =>
      offers.some((offer) => offer.expired && offer.supplier.active && availabilityOf(offer, 'extend_offer').enabled),
    offerSheet: 'validity',
  },
  select_and_approve: {
    icon: 'check',
    inBar: atStages('offer'),
    isOffered: ({ offers }) => offers.some(({ sole, approvalIfSelected }) => sole && approvalIfSelected?.enabled),
    offerSheet: 'approval',
  },
  select_offer: { icon: 'tag-check-outline', inBar: whileSourcing, screen: 'OfferComparison' },
  finish_offer: {
    icon: 'pencil-outline',
    inBar: whileSourcing,
    isOffered: (request) => offerToFinish(request) !== undefined && availabilityOf(request, 'add_offer').enabled,
    screen: 'OfferEditor',
    screenParams: (request) => ({ proposal: offerToFinish(request)?.id }),
  },
  add_offer: { icon: 'plus', inBar: whileSourcing, screen: 'OfferEditor' },
  split: { icon: 'call-split', screen: 'Split' },
  return: {
    icon: 'undo-variant',
    texts: textsNamingRequester('return'),
    inBar: atStages('pre_approval'),
    sameAs: 'refuse_review',
    decision: approvalDecision('returned', 'amber'),
  },
  refuse_review: {
    icon: 'undo-variant',
    texts: (request) =>
      whileSourcing(request)
        ? textsNamingRequester('return')(request)
        : {
            label: t('action.reject_change.label'),
            question: t('action.reject_change.question'),
            effect: t('action.reject_change.effect'),
          },
    inBar: () => true,
    decision: reviewDecision('returned', 'amber'),
  },
  correct_category: { icon: 'label-outline', requestSheet: 'category' },
  reject: {
    icon: 'close-circle-outline',
    danger: true,
    texts: textsNamingRequester('reject'),
    inBar: atStages('pre_approval', 'offer', 'final_approval'),
    decision: approvalDecision('rejected', 'red'),
  },
  cancel: { icon: 'cancel', danger: true, decision: { tone: 'red', call: (requests) => requests.cancel } },

  approve_change: {
    icon: 'check',
    inBar: onceApproved,
    isAwaited: isOthersChange,
    decision: changeDecision('approved', 'green'),
  },
  reject_change: {
    icon: 'close-circle-outline',
    danger: true,
    inBar: onceApproved,
    isAwaited: isOthersChange,
    sameAs: 'refuse_review',
    decision: changeDecision('rejected', 'red'),
  },
  change_order: { icon: 'pencil-outline', screen: 'ChangeOrder' },
  withdraw_change: { icon: 'undo-variant', decision: { tone: 'grey', call: (requests) => requests.withdrawChange } },
  confirm_order: { icon: 'check-circle-outline', orderSheet: 'confirmation' },
  end_order: { icon: 'cancel', danger: true, orderSheet: 'ending' },
  reorder: { icon: 'plus-circle-outline', orderSheet: 'reorder' },

  accept_overrun: {
    icon: 'check',
    texts(request) {
      const loss = findExcess(request, 'loss');
      if (!loss || !request.finance) return undefined;
      const amount = showAmount({ amount: loss.amount, currency: request.finance.currency });
      return { effect: t('action.accept_overrun.effectWithLoss', { amount }) };
    },
    inBar: onceApproved,
    financeBarRank: 1,
    decision: excessDecision('overrun'),
  },
  release_early: {
    icon: 'check',
    inBar: onceApproved,
    financeBarRank: 1,
    isAwaited: (request) => findExcess(request, 'early')?.waitsForApprover === true,
    decision: excessDecision('early'),
  },
  accept_loss: {
    icon: 'check',
    inBar: onceApproved,
    financeBarRank: 1,
    isAwaited: (request) => findExcess(request, 'loss')?.waitsForApprover === true,
    decision: excessDecision('loss'),
  },
  ask_approver: {
    icon: 'draw-pen',
    texts: (request) => ({ ...textsForLoss('ask_approver')(request), confirm: t('action.ask_approver.confirm') }),
    decision: { tone: 'violet', call: (requests) => requests.askApprover, check: checkAskReason },
  },
  withdraw_ask: {
    icon: 'undo-variant',
    texts: textsForLoss('withdraw_ask'),
    decision: { tone: 'grey', call: (requests) => requests.withdrawAsk },
  },
  decline_ask: {
    icon: 'close-circle-outline',
    danger: true,
    texts: textsForLoss('decline_ask'),
    inBar: onceApproved,
    financeBarRank: 1,
    decision: { tone: 'red', call: (requests) => requests.declineAsk, check: checkAskReason },
  },

  place_order: {
    icon: 'cart-outline',
    texts: ({ order }) =>
      order && hasUnsentRevision(order)
        ? { label: t('action.place_order.forRevision', { revision: order.revision }) }
        : undefined,
    inBar: onceApproved,
    isOffered: ({ order }) =>
      order !== null &&
      (order.notOrderedYet || hasUnsentRevision(order)) &&
      availabilityOf(order, 'mark_ordered').enabled,
    screen: 'Order',
  },
  record_delivery: { icon: 'truck-outline', inBar: onceApproved, screen: 'DeliveryEditor' },
  return_goods: { icon: 'undo-variant', screen: 'ReturnEditor' },
  evaluate: { icon: 'star-outline', inBar: atStages('evaluation'), financeBarRank: 2, screen: 'EvaluationForm' },
  record_payment: {
    icon: 'plus',
    // While a refund is due, the only payment that can be recorded is that refund.
    texts({ finance }) {
      if (finance && isRefundDue(finance)) return { label: t('payment.kinds.refund.title') };
      return finance && onlyDirectDebitIsDue(finance) ? { label: t('payment.recordDebit') } : undefined;
    },
    inBar: onceApproved,
    financeBarRank: 1,
    isAwaited: (_, { code }) => code !== 'no_invoice',
    financeSheet: 'payment',
  },
  record_invoice: {
    icon: 'receipt-text-outline',
    texts: (request) => findExcess(request, 'loss') && { label: t('invoice.kinds.credit.title') },
    // After the Finance stage it moves to the menu, unless an invoice or a credit note is still expected.
    inBar: (request) =>
      !isPastFinance(request) || Number(request.finance?.uninvoiced) > 0 || findExcess(request, 'loss') !== undefined,
    financeBarRank: 2,
    isAwaited: ({ stage, finance }) => !(stage === 'finance' && finance?.paidInFull && finance.excesses.length === 0),
    financeSheet: 'invoice',
  },
  close_finance: {
    icon: 'check-all',
    texts(request) {
      const { finance } = request;
      const label = isPastFinance(request) ? t('action.close_finance.afterFinance.label') : undefined;
      if (!finance || Number(finance.uninvoiced) === 0) return { label };
      const variant = isPastFinance(request) ? 'afterFinance' : 'uninvoiced';
      const amount = showAmount({ amount: finance.uninvoiced, currency: finance.currency });
      return {
        label,
        question: t('action.close_finance.uninvoiced.question'),
        effect: t(`action.close_finance.${variant}.effect`, { amount }),
      };
    },
    inBar: atStages('finance', 'evaluation', 'done'),
    financeBarRank: 2,
    decision: {
      tone: 'pink',
      call: (requests) => requests.closeFinance,
      check: (input, { finance }) => checkClosingReason(input, finance?.paidInFull ?? false),
    },
  },

  // In an offer's menu.
  correct_offer: { icon: 'pencil-outline', screen: 'OfferEditor' },
  shortlist_offer: { icon: 'flag-outline', offerStatus: 'shortlisted' },
  unshortlist_offer: { icon: 'flag-off-outline', offerStatus: 'received' },
  decline_offer: { icon: 'close-circle-outline', danger: true, offerStatus: 'declined' },
  reinstate_offer: { icon: 'restore', offerStatus: 'received' },

  // On the order's form.
  send_order: { icon: 'send-outline', call: 'sendOrder' },
  mark_ordered: { icon: 'cart-check', call: 'markOrdered' },
  update_order: { icon: 'check', call: 'updateOrder' },

  // On a delivery, a return, an invoice or a payment.
  void_delivery: { icon: 'cancel', goodsEntries: 'deliveries' },
  void_return: { icon: 'cancel', goodsEntries: 'returns' },
  void_invoice: { icon: 'cancel', call: 'voidInvoice' },
  void_payment: { icon: 'cancel', call: 'voidPayment' },
} satisfies Record<UiAction, ActionEntry> & Partial<Record<ActionName, ActionEntry>>;

type Table = typeof ACTIONS;

/** The names of the actions whose entries have this field. */
export type ActionWith<Field extends keyof ActionEntry> = {
  [Name in keyof Table]: Field extends keyof Table[Name] ? Name : never;
}[keyof Table];

export const actionHas = <Field extends keyof ActionEntry>(
  name: keyof Table,
  field: Field,
): name is ActionWith<Field> => field in ACTIONS[name];

/** For reading a field that only some entries have. */
export const actionEntry = (name: keyof Table): ActionEntry => ACTIONS[name];
