import {
  finalApprove,
  maySignSelection,
  preApprove,
  reject,
  selectionStillUsable,
  sendBack,
} from '../approval/decisions';
import { isInDepartment, preApprovingDepartment } from '../approval/pre-approvers';
import { checkNotOwn } from '../approval/self-approval';
import { canBeEnteredAgain, deliveryIsOpen, recordDelivery, voidDelivery } from '../deliveries/delivery-actions';
import { goodsAreHere, leavesNoReturnBehind, returnGoods, voidReturn } from '../deliveries/return-actions';
import type { DeliveryInput, ReturnInput } from '../deliveries/schemas';
import { evaluate } from '../evaluation/evaluate';
import type { EvaluationInput } from '../evaluation/schemas';
import { accepting } from '../finance/acceptance-actions';
import { askApprover, declineAsk, somethingAsked, somethingToAsk, withdrawAsk } from '../finance/ask-approver';
import { canBeClosed, closeFinance } from '../finance/close-finance';
import { canBeRecoded, correctCoding } from '../coding/code-invoice';
import type { CodingCorrection } from '../coding/schemas';
import { canBeHeld, canBeReleased, holdInvoice, releaseInvoice } from '../finance/disputes';
import type { PaymentInput } from '../finance/input-schemas';
import {
  canBeVoided,
  invoiceNeedNotWaitForBank,
  leavesNoCreditBehind,
  recordInvoice,
  voidInvoice,
  type InvoiceContent,
} from '../finance/invoice-actions';
import {
  leavesNoRefundBehind,
  notSettled,
  paymentNeedNotWaitForBank,
  recordPayment,
  somethingIsPayable,
  voidPayment,
} from '../finance/payment-actions';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { hasRoomFor, hasRoomToCorrect } from '../model/entry-limits';
import { isNotVoided } from '../model/entry-rules';
import type { Stage } from '../model/stages-and-statuses';
import type { NumberedRequest } from '../model/timeline';
import type { ActionName, ItemKind } from '../model/vocabulary';
import {
  aChangeWaits,
  approveChange,
  changeOrder,
  changeStillFits,
  hasRoomForChange,
  isNotOwnChange,
  maySignChange,
  noChangeWaits,
  rejectChange,
  withdrawChange,
} from '../order-changes/change-actions';
import { endOrder, goodsAreOutstanding, reorder, somethingToReorder } from '../order-changes/end-order';
import { awaitsConfirmation, confirmOrder } from '../orders/confirmation';
import {
  canBeSent,
  markOrdered,
  notPlacedYet,
  sendOrder,
  supplierHasEmail,
  updateOrder,
} from '../orders/order-actions';
import type { ConfirmationInput, EndOrderInput, OrderChangeInput, OrderInput } from '../orders/schemas';
import { holds, type Role } from '../people/person';
import {
  answersForRenewal,
  isEnding,
  letEnd,
  mayRaiseRequests,
  renew,
  renewalIsOpen,
  undoLetEnd,
} from '../renewals/renewal-actions';
import { companyHasCategories, correctCategory, type CategoryCorrection } from '../requests/category';
import type { Linking } from '../requests/linked-requests';
import { resubmit, type RequestContent } from '../requests/submit-request';
import {
  approveReview,
  isItsReviewer,
  noReviewIsOpen,
  refuseReview,
  theirReviewIsOpen,
} from '../reviews/review-actions';
import {
  awaitedOrUndelivered,
  inviteSuppliers,
  notJustReminded,
  remindSupplier,
  revokeInvitation,
  stillLive,
} from '../sourcing/invitation-actions';
import {
  addOffer,
  changeOffer,
  offerIs,
  offerIsSelectable,
  selectionIsOpen,
  selectOffer,
  supplierStillActive,
} from '../sourcing/offer-actions';
import type { OfferChange, OfferInput, SelectionInput } from '../sourcing/offer-schemas';
import type { InvitationInput } from '../sourcing/quote-schemas';
import { hasLinesToSplit, split, type SplitContent } from '../sourcing/split';

export interface ActionInputs {
  edit: RequestContent;
  cancel: CommentInput;
  pre_approve: CommentInput;
  reject: CommentInput;
  return: CommentInput;
  approve_review: CommentInput;
  refuse_review: CommentInput;
  correct_category: CategoryCorrection;
  invite_suppliers: InvitationInput;
  remind_supplier: unknown;
  revoke_invitation: unknown;
  add_offer: OfferInput;
  correct_offer: OfferChange;
  extend_offer: OfferChange;
  shortlist_offer: OfferChange;
  unshortlist_offer: OfferChange;
  decline_offer: OfferChange;
  reinstate_offer: OfferChange;
  select_offer: Pick<SelectionInput, 'reason'>;
  split: SplitContent;
  final_approve: CommentInput;
  send_order: OrderInput;
  mark_ordered: OrderInput;
  update_order: OrderInput;
  confirm_order: ConfirmationInput;
  change_order: OrderChangeInput;
  withdraw_change: CommentInput;
  approve_change: CommentInput;
  reject_change: CommentInput;
  end_order: EndOrderInput;
  reorder: Linking;
  record_delivery: DeliveryInput;
  void_delivery: CommentInput;
  return_goods: ReturnInput;
  void_return: CommentInput;
  record_invoice: InvoiceContent;
  void_invoice: CommentInput;
  hold_invoice: CommentInput;
  release_invoice: CommentInput;
  correct_coding: CodingCorrection;
  accept_overrun: CommentInput;
  release_early: CommentInput;
  accept_loss: CommentInput;
  ask_approver: CommentInput;
  withdraw_ask: CommentInput;
  decline_ask: CommentInput;
  record_payment: PaymentInput;
  void_payment: CommentInput;
  close_finance: CommentInput;
  evaluate: EvaluationInput;
  renew: NumberedRequest;
  let_end: CommentInput;
  undo_let_end: unknown;
}

type ActorCheck = (context: ActionContext) => boolean;

export interface Transition<Input> {
  /** Who may do it, at each stage where it can be done. */
  by: Partial<Record<Stage, ActorCheck>>;
  /** Nobody decides on their own request. */
  decides?: true;
  /** The list that `itemId` points into. */
  on?: ItemKind;
  /** While this objects, the button is left out. */
  when?: Guard;
  /** While one of these objects, the button is disabled and shows the reason. */
  guards?: Guard[];
  effect: Effect<Input>;
}

const anyone =
  (role: Role): ActorCheck =>
  ({ actor }) =>
    holds(actor, role);
const buyer = anyone('buyer');
const finalApprover = anyone('final_approver');
const finance = anyone('finance');
const owner: ActorCheck = ({ purchase, actor }) => actor.id === purchase.requesterId;
const ownerOr =
  (role: Role): ActorCheck =>
  (context) =>
    owner(context) || holds(context.actor, role);
const receivers: ActorCheck = (context) => ownerOr('buyer')(context) || holds(context.actor, 'receiver');
const ownerStillRequester: ActorCheck = (context) => owner(context) && holds(context.actor, 'requester');
const itsPreApprover: ActorCheck = ({ purchase, actor, data }) =>
  holds(actor, 'pre_approver') && isInDepartment(actor, preApprovingDepartment(purchase, data.roleHolders));

const whileSourcing = (mayAct: ActorCheck) => ({ offer: mayAct, final_approval: mayAct });
const untilApproved = (mayAct: ActorCheck) => ({ request: mayAct, pre_approval: mayAct, ...whileSourcing(mayAct) });
const onceApproved = (mayAct: ActorCheck) => ({ delivery: mayAct, finance: mayAct, evaluation: mayAct, done: mayAct });
const invitationUpkeep = { by: { offer: buyer }, on: 'invitations' } as const;
const offerUpkeep = { by: whileSourcing(buyer), on: 'offers' } as const;
const laterDecision = { by: onceApproved(finalApprover), decides: true } as const;
const reviewing = {
  by: { ...whileSourcing(isItsReviewer), ...onceApproved(isItsReviewer) },
  decides: true,
  when: theirReviewIsOpen,
} as const;

const cancel: Effect<CommentInput> = (_, { comment }) =>
  actionResult({ kind: 'cancelled', comment }, { status: 'cancelled' });

/** The whole workflow. It guards every write and yields every button. */
export const TRANSITIONS: { [Name in ActionName]: Transition<ActionInputs[Name]> } = {
  edit: { by: { request: ownerStillRequester }, effect: resubmit },
  cancel: { by: untilApproved(ownerOr('admin')), effect: cancel },

  pre_approve: { by: { pre_approval: itsPreApprover }, decides: true, effect: preApprove },
  reject: { by: { pre_approval: itsPreApprover, ...whileSourcing(finalApprover) }, decides: true, effect: reject },
  return: {
    by: {
      pre_approval: itsPreApprover,
      offer: (context) => finalApprover(context) || buyer(context),
      final_approval: finalApprover,
    },
    decides: true,
    effect: sendBack,
  },

  approve_review: { ...reviewing, effect: approveReview },
  refuse_review: { ...reviewing, effect: refuseReview },
  correct_category: {
    by: { pre_approval: itsPreApprover, ...whileSourcing((context) => buyer(context) || itsPreApprover(context)) },
    when: (context) => checkNotOwn(context) ?? companyHasCategories(context),
    effect: correctCategory,
  },

  invite_suppliers: { by: { offer: buyer }, guards: [hasRoomFor('invitations')], effect: inviteSuppliers },
  remind_supplier: {
    ...invitationUpkeep,
    when: awaitedOrUndelivered,
    guards: [notJustReminded],
    effect: remindSupplier,
  },
  revoke_invitation: { ...invitationUpkeep, when: stillLive, effect: revokeInvitation },

  add_offer: { by: whileSourcing(buyer), guards: [hasRoomFor('offers')], effect: addOffer },
  correct_offer: { ...offerUpkeep, when: offerIs('received', 'shortlisted'), effect: changeOffer('offer_corrected') },
  extend_offer: { ...offerUpkeep, when: offerIs('selected'), effect: changeOffer('offer_extended') },
  shortlist_offer: { ...offerUpkeep, when: offerIs('received'), effect: changeOffer('offer_shortlisted') },
  unshortlist_offer: { ...offerUpkeep, when: offerIs('shortlisted'), effect: changeOffer('offer_unshortlisted') },
  decline_offer: { ...offerUpkeep, when: offerIs('received', 'shortlisted'), effect: changeOffer('offer_declined') },
  reinstate_offer: {
    ...offerUpkeep,
    when: offerIs('declined'),
    guards: [supplierStillActive],
    effect: changeOffer('offer_reinstated'),
  },
  select_offer: {
    by: whileSourcing(finalApprover),
    decides: true,
    on: 'offers',
    when: selectionIsOpen,
    guards: [offerIsSelectable],
    effect: selectOffer,
  },
  split: { by: { offer: buyer }, when: hasLinesToSplit, effect: split },
  final_approve: {
    by: { final_approval: finalApprover },
    decides: true,
    guards: [maySignSelection, selectionStillUsable, noReviewIsOpen],
    effect: finalApprove,
  },

  send_order: { by: onceApproved(buyer), when: canBeSent, guards: [supplierHasEmail], effect: sendOrder },
  mark_ordered: {
    by: onceApproved(buyer),
    when: (context) => canBeSent(context) ?? notPlacedYet(context),
    effect: markOrdered,
  },
  update_order: { by: { delivery: buyer }, effect: updateOrder },
  confirm_order: { by: { delivery: buyer }, when: awaitsConfirmation, effect: confirmOrder },

  change_order: { by: { delivery: buyer }, guards: [noChangeWaits, hasRoomForChange], effect: changeOrder },
  withdraw_change: { by: onceApproved(buyer), when: aChangeWaits, effect: withdrawChange },
  approve_change: {
    ...laterDecision,
    when: aChangeWaits,
    guards: [isNotOwnChange, maySignChange, changeStillFits, noReviewIsOpen],
    effect: approveChange,
  },
  reject_change: { ...laterDecision, when: aChangeWaits, guards: [isNotOwnChange], effect: rejectChange },
  end_order: { by: onceApproved(buyer), when: goodsAreOutstanding, effect: endOrder },
  reorder: { by: onceApproved(buyer), when: somethingToReorder, effect: reorder },

  record_delivery: { by: onceApproved(receivers), when: deliveryIsOpen, effect: recordDelivery },
  void_delivery: {
    by: onceApproved(receivers),
    on: 'deliveries',
    when: isNotVoided('deliveries'),
    guards: [leavesNoReturnBehind, canBeEnteredAgain],
    effect: voidDelivery,
  },
  return_goods: {
    by: onceApproved(receivers),
    when: goodsAreHere,
    guards: [hasRoomFor('returns')],
    effect: returnGoods,
  },
  void_return: { by: onceApproved(receivers), on: 'returns', when: isNotVoided('returns'), effect: voidReturn },

  record_invoice: { by: onceApproved(finance), guards: [hasRoomToCorrect('invoices')], effect: recordInvoice },
  void_invoice: {
    by: onceApproved(finance),
    on: 'invoices',
    when: canBeVoided,
    guards: [invoiceNeedNotWaitForBank, leavesNoCreditBehind],
    effect: voidInvoice,
  },
  hold_invoice: { by: onceApproved(finance), on: 'invoices', when: canBeHeld, effect: holdInvoice },
  release_invoice: { by: onceApproved(finance), on: 'invoices', when: canBeReleased, effect: releaseInvoice },
  correct_coding: { by: onceApproved(finance), on: 'invoices', when: canBeRecoded, effect: correctCoding },
  accept_overrun: { ...laterDecision, ...accepting('overrun') },
  release_early: { ...laterDecision, ...accepting('early') },
  accept_loss: { ...laterDecision, ...accepting('loss') },
  ask_approver: { by: onceApproved(finance), when: somethingToAsk, effect: askApprover },
  withdraw_ask: { by: onceApproved(finance), when: somethingAsked, effect: withdrawAsk },
  decline_ask: { ...laterDecision, when: somethingAsked, effect: declineAsk },
  record_payment: {
    by: onceApproved(finance),
    when: notSettled,
    guards: [somethingIsPayable],
    effect: recordPayment,
  },
  void_payment: {
    by: onceApproved(finance),
    on: 'payments',
    when: isNotVoided('payments'),
    guards: [leavesNoRefundBehind, paymentNeedNotWaitForBank, hasRoomToCorrect('payments')],
    effect: voidPayment,
  },
  close_finance: { by: { finance, evaluation: finance, done: finance }, when: canBeClosed, effect: closeFinance },

  evaluate: { by: { evaluation: buyer }, effect: evaluate },

  renew: { by: onceApproved(answersForRenewal), when: renewalIsOpen, guards: [mayRaiseRequests], effect: renew },
  let_end: { by: onceApproved(answersForRenewal), when: renewalIsOpen, effect: letEnd },
  undo_let_end: { by: onceApproved(answersForRenewal), when: isEnding, effect: undoLetEnd },
};
