import { holds, type Role } from '../people/person';
import type { OrderInput } from '../schemas/orders';
import type { InvitationInput } from '../schemas/quotes';
import type {
  CommentInput,
  DeliveryInput,
  EvaluationInput,
  OfferChange,
  OfferInput,
  PaymentInput,
  SelectionInput,
} from '../schemas/request-inputs';
import { isInDepartment, preApprovingDepartment } from './routing';
import type { Effect, Guard, Situation } from './situation';
import { accepting } from './steps/accepting';
import { askApprover, declineAsk, somethingAsked, somethingToAsk, withdrawAsk } from './steps/asking';
import { finalApprove, preApprove, reject, selectionStillUsable, maySignSelection, sendBack } from './steps/deciding';
import { hasRoomFor, hasRoomToCorrect, stillStands } from './steps/entries';
import { evaluate } from './steps/evaluating';
import {
  inviteSuppliers,
  notJustReminded,
  remindSupplier,
  revokeInvitation,
  awaitedOrUndelivered,
  stillLive,
} from './steps/inviting';
import { leavesNoCreditBehind, recordInvoice, voidInvoice, type InvoiceContent } from './steps/invoicing';
import {
  addOffer,
  changeOffer,
  offerIs,
  offerIsSelectable,
  selectionIsOpen,
  selectOffer,
  supplierStillActive,
} from './steps/offering';
import { markOrdered, notPlacedYet, sendOrder, supplierHasEmail, updateOrder } from './steps/ordering';
import { leavesNoRefundBehind, notSettled, recordPayment, somethingIsPayable, voidPayment } from './steps/paying';
import { canBeEnteredAgain, deliveryIsOpen, recordDelivery, voidDelivery } from './steps/receiving';
import { cancel, resubmit, type RequestContent } from './steps/requesting';
import { canBeClosed, closeFinance } from './steps/settling';
import type { ActionName, ItemKind, Stage } from './vocabulary';

export interface ActionInputs {
  edit: RequestContent;
  cancel: CommentInput;
  pre_approve: CommentInput;
  reject: CommentInput;
  return: CommentInput;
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
  final_approve: CommentInput;
  send_order: OrderInput;
  mark_ordered: OrderInput;
  update_order: OrderInput;
  record_delivery: DeliveryInput;
  void_delivery: CommentInput;
  record_invoice: InvoiceContent;
  void_invoice: CommentInput;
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
}

type Party = (situation: Situation) => boolean;

export interface Transition<Input> {
  /** Who may do it, at each stage where it can be done. */
  by: Partial<Record<Stage, Party>>;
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
  (role: Role): Party =>
  ({ actor }) =>
    holds(actor, role);
const buyer = anyone('buyer');
const finalApprover = anyone('final_approver');
const finance = anyone('finance');
const owner: Party = ({ purchase, actor }) => actor.id === purchase.requesterId;
const ownerOr =
  (role: Role): Party =>
  (situation) =>
    owner(situation) || holds(situation.actor, role);
const ownerStillRequester: Party = (situation) => owner(situation) && holds(situation.actor, 'requester');
const itsPreApprover: Party = ({ purchase, actor, facts }) =>
  holds(actor, 'pre_approver') && isInDepartment(actor, preApprovingDepartment(purchase, facts.officers));

const whileSourcing = (party: Party) => ({ offer: party, final_approval: party });
const untilApproved = (party: Party) => ({ request: party, pre_approval: party, ...whileSourcing(party) });
const onceApproved = (party: Party) => ({ delivery: party, finance: party, evaluation: party, done: party });
const invitationUpkeep = { by: { offer: buyer }, on: 'invitations' } as const;
const offerUpkeep = { by: whileSourcing(buyer), on: 'offers' } as const;
const excessDecision = { by: onceApproved(finalApprover), decides: true } as const;

/** The whole workflow. It guards every write and yields every button. */
export const TRANSITIONS: { [Name in ActionName]: Transition<ActionInputs[Name]> } = {
  edit: { by: { request: ownerStillRequester }, effect: resubmit },
  cancel: { by: untilApproved(ownerOr('admin')), effect: cancel },

  pre_approve: { by: { pre_approval: itsPreApprover }, decides: true, effect: preApprove },
  reject: { by: { pre_approval: itsPreApprover, ...whileSourcing(finalApprover) }, decides: true, effect: reject },
  return: {
    by: {
      pre_approval: itsPreApprover,
      offer: (situation) => finalApprover(situation) || buyer(situation),
      final_approval: finalApprover,
    },
    decides: true,
    effect: sendBack,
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
  final_approve: {
    by: { final_approval: finalApprover },
    decides: true,
    guards: [maySignSelection, selectionStillUsable],
    effect: finalApprove,
  },

  send_order: { by: { delivery: buyer }, guards: [supplierHasEmail], effect: sendOrder },
  mark_ordered: { by: { delivery: buyer }, when: notPlacedYet, effect: markOrdered },
  update_order: { by: { delivery: buyer }, effect: updateOrder },

  record_delivery: { by: onceApproved(ownerOr('buyer')), when: deliveryIsOpen, effect: recordDelivery },
  void_delivery: {
    by: onceApproved(ownerOr('buyer')),
    on: 'deliveries',
    when: stillStands('deliveries'),
    guards: [canBeEnteredAgain],
    effect: voidDelivery,
  },

  record_invoice: { by: onceApproved(finance), guards: [hasRoomToCorrect('invoices')], effect: recordInvoice },
  void_invoice: {
    by: onceApproved(finance),
    on: 'invoices',
    when: stillStands('invoices'),
    guards: [leavesNoCreditBehind],
    effect: voidInvoice,
  },
  accept_overrun: { ...excessDecision, ...accepting('overrun') },
  release_early: { ...excessDecision, ...accepting('early') },
  accept_loss: { ...excessDecision, ...accepting('loss') },
  ask_approver: { by: onceApproved(finance), when: somethingToAsk, effect: askApprover },
  withdraw_ask: { by: onceApproved(finance), when: somethingAsked, effect: withdrawAsk },
  decline_ask: { ...excessDecision, when: somethingAsked, effect: declineAsk },
  record_payment: {
    by: onceApproved(finance),
    when: notSettled,
    guards: [somethingIsPayable],
    effect: recordPayment,
  },
  void_payment: {
    by: onceApproved(finance),
    on: 'payments',
    when: stillStands('payments'),
    guards: [leavesNoRefundBehind, hasRoomToCorrect('payments')],
    effect: voidPayment,
  },
  close_finance: { by: { finance, evaluation: finance, done: finance }, when: canBeClosed, effect: closeFinance },

  evaluate: { by: { evaluation: buyer }, effect: evaluate },
};
