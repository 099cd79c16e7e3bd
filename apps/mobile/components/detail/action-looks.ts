import {
  isRefundDue,
  type ActionName,
  type Button,
  type RequestAction,
  type RequestDetail,
  type Stage,
} from '@countersign/core';
import { t } from 'i18next';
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
  record_payment: 'plus',
  void_payment: 'cancel',
  close_finance: 'check-all',
  evaluate: 'star-outline',
} satisfies Partial<Record<ActionName | Step, IconName>>;

/** While a refund is due, the only payment that can be recorded is that refund. */
export function actionLabel(name: Step, { finance }: RequestDetail): string {
  return name === 'record_payment' && finance && isRefundDue(finance)
    ? t('payment.kinds.refund.title')
    : t(`action.${name}`);
}

/** Which actions deserve the bar at each stage, the most likely first. Any others go in the menu. */
const BAR_ORDER: Record<Stage, Step[]> = {
  request: ['edit'],
  pre_approval: ['pre_approve', 'return', 'reject'],
  offer: ['select_offer', 'add_offer', 'reject'],
  final_approval: ['final_approve', 'extend_offer', 'select_offer', 'add_offer', 'reject'],
  delivery: ['accept_overrun', 'place_order', 'record_delivery', 'record_payment', 'record_invoice'],
  finance: ['accept_overrun', 'record_payment', 'record_invoice', 'close_finance'],
  evaluation: ['accept_overrun', 'evaluate', 'record_payment'],
  done: ['accept_overrun', 'record_payment'],
};

/** Those of `names` that the server offers this person, in that order. A payment waits out of sight for its invoice. */
export function offeredActions({ actions, offers, order, stage }: RequestDetail, names = BAR_ORDER[stage]) {
  const mayOrder = order?.notOrderedYet && order.actions.length > 0;
  const mayExtend = offers.some(
    (offer) => offer.expired && offer.supplier.active && permitFor(offer, 'extend_offer').enabled,
  );
  const offered: Button<Step>[] = [...actions];
  if (mayOrder) offered.push({ name: 'place_order', enabled: true });
  if (mayExtend) offered.push({ name: 'extend_offer', enabled: true });
  return names.flatMap((name) => offered.filter((action) => action.name === name && action.code !== 'no_invoice'));
}
