import {
  isPastFinance,
  isRefundDue,
  type ActionName,
  type Button,
  type RequestAction,
  type RequestDetail,
  type Stage,
} from '@countersign/core';
import { t } from 'i18next';
import { findExcess } from '@/components/requests/facts';
import { permitFor } from '@/components/requests/permits';
import type { IconName } from '@/components/ui/Icon';

/** What the bar and the menu can start. `place_order` opens the form on which an order is mailed or marked. */
export type Step = RequestAction | 'place_order' | 'extend_offer';

export const ACTION_ICONS = {
  edit: 'pencil-outline',
  cancel: 'cancel',
  pre_approve: 'check',
  final_approve: 'check',
  reject: 'close-circle-outline',
  return: 'undo-variant',
  add_offer: 'plus',
  select_offer: 'tag-check-outline',
  correct_offer: 'pencil-outline',
  extend_offer: 'calendar-arrow-right',
  shortlist_offer: 'flag-outline',
  unshortlist_offer: 'flag-off-outline',
  decline_offer: 'close-circle-outline',
  reinstate_offer: 'restore',
  place_order: 'cart-outline',
  send_order: 'send-outline',
  mark_ordered: 'cart-check',
  update_order: 'check',
  record_delivery: 'truck-outline',
  void_delivery: 'cancel',
  record_invoice: 'receipt-text-outline',
  void_invoice: 'cancel',
  accept_overrun: 'check',
  release_early: 'check',
  accept_loss: 'check',
  ask_approver: 'draw-pen',
  withdraw_ask: 'undo-variant',
  decline_ask: 'close-circle-outline',
  record_payment: 'plus',
  void_payment: 'cancel',
  close_finance: 'check-all',
  evaluate: 'star-outline',
} satisfies Partial<Record<ActionName | Step, IconName>>;

/** While goods may still come, finance asks for an early release. Afterwards it asks that a loss be accepted. */
export const askKindOf = (request: RequestDetail) => (findExcess(request, 'loss') ? 'loss' : 'early');

export function actionLabel(name: Step, request: RequestDetail): string {
  const { finance } = request;
  // While a refund is due, the only payment that can be recorded is that refund.
  if (name === 'record_payment' && finance && isRefundDue(finance)) return t('payment.kinds.refund.title');
  if (name === 'record_invoice' && findExcess(request, 'loss')) return t('invoice.kinds.credit.title');
  if (name === 'close_finance' && isPastFinance(request)) return t('finance.noMoreInvoices');
  return name === 'ask_approver' ? t(`finance.excess.${askKindOf(request)}.ask`) : t(`action.${name}`);
}

export const EXCESS_DECISIONS = ['accept_overrun', 'release_early', 'accept_loss', 'decline_ask'] as const;

/** Which actions deserve the bar at each stage, the most likely first. Any others go in the menu. */
const BAR_ORDER: Record<Stage, Step[]> = {
  request: ['edit'],
  pre_approval: ['pre_approve', 'return', 'reject'],
  offer: ['select_offer', 'add_offer', 'reject'],
  final_approval: ['final_approve', 'extend_offer', 'select_offer', 'add_offer', 'reject'],
  delivery: [...EXCESS_DECISIONS, 'place_order', 'record_delivery', 'record_payment', 'record_invoice'],
  finance: [...EXCESS_DECISIONS, 'record_delivery', 'record_payment', 'record_invoice', 'close_finance'],
  evaluation: [...EXCESS_DECISIONS, 'record_delivery', 'evaluate', 'record_payment', 'record_invoice', 'close_finance'],
  done: [...EXCESS_DECISIONS, 'record_delivery', 'record_payment', 'record_invoice', 'close_finance'],
};

/** Some actions are allowed long before anyone waits for them, and stay out of the bar until then. */
function isAwaited({ name, code }: Button<Step>, request: RequestDetail): boolean {
  if (name === 'release_early') return findExcess(request, 'early')?.waitsForApprover === true;
  if (name === 'accept_loss') return findExcess(request, 'loss')?.waitsForApprover === true;
  return code !== 'no_invoice';
}

/** After the Finance stage, a late bill goes in through the menu unless an invoice or a credit note is expected. */
function barOrder(request: RequestDetail): Step[] {
  const expectsInvoice =
    !isPastFinance(request) || Number(request.finance?.uninvoiced) > 0 || findExcess(request, 'loss');
  return BAR_ORDER[request.stage].filter((name) => name !== 'record_invoice' || expectsInvoice);
}

/** Those of `names` that the server offers this person, in that order. */
export function offeredActions(request: RequestDetail, names = barOrder(request)) {
  const { actions, offers, order } = request;
  const mayOrder = order?.notOrderedYet && order.actions.length > 0;
  const mayExtend = offers.some(
    (offer) => offer.expired && offer.supplier.active && permitFor(offer, 'extend_offer').enabled,
  );
  const offered: Button<Step>[] = [...actions];
  if (mayOrder) offered.push({ name: 'place_order', enabled: true });
  if (mayExtend) offered.push({ name: 'extend_offer', enabled: true });
  return names.flatMap((name) => offered.filter((action) => action.name === name && isAwaited(action, request)));
}
