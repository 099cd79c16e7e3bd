import type {
  AcceptanceKind,
  DeliveryStatus,
  FinanceStatus,
  OfferStatus,
  OrderState,
  Stage,
  Status,
} from '@countersign/core';
import type { Tone } from '@countersign/design';
import type { IconName } from './icon-set';

/** An icon with its colour. */
export interface TonedIcon {
  tone: Tone | 'ink';
  icon: IconName;
}

export const STAGE_ICONS: Record<Stage, TonedIcon> = {
  request: { tone: 'grey', icon: 'pencil-outline' },
  pre_approval: { tone: 'amber', icon: 'account-check-outline' },
  offer: { tone: 'blue', icon: 'tag-outline' },
  final_approval: { tone: 'violet', icon: 'draw-pen' },
  delivery: { tone: 'teal', icon: 'truck-outline' },
  finance: { tone: 'pink', icon: 'cash-multiple' },
  evaluation: { tone: 'olive', icon: 'star-outline' },
  done: { tone: 'green', icon: 'check-all' },
};

export type AnyStatus =
  | Status
  | OfferStatus
  | DeliveryStatus
  | FinanceStatus
  | OrderState
  | 'arrived'
  | 'voided'
  | 'expired'
  | 'cheapest'
  | 'inactive';

const waiting: TonedIcon = { tone: 'amber', icon: 'clock-outline' };
const good: TonedIcon = { tone: 'green', icon: 'check' };
const refused: TonedIcon = { tone: 'red', icon: 'close-circle-outline' };
const withdrawn: TonedIcon = { tone: 'grey', icon: 'cancel' };

export const STATUS_ICONS: Record<AnyStatus, TonedIcon> = {
  draft: { tone: 'grey', icon: 'file-outline' },
  pending: waiting,
  approved: good,
  rejected: refused,
  cancelled: withdrawn,
  closed: { tone: 'green', icon: 'lock-outline' },
  received: { tone: 'blue', icon: 'inbox' },
  shortlisted: { tone: 'violet', icon: 'flag-outline' },
  selected: good,
  declined: refused,
  expired: { tone: 'red', icon: 'timer-sand-complete' },
  cheapest: { tone: 'green', icon: 'arrow-down' },
  partial: waiting,
  complete: good,
  awaiting_invoice: waiting,
  invoiced: { tone: 'blue', icon: 'receipt-text-outline' },
  part_paid: { tone: 'violet', icon: 'circle-half-full' },
  paid: good,
  not_ordered: { tone: 'amber', icon: 'cart-outline' },
  on_its_way: { tone: 'blue', icon: 'cart-check' },
  late: { tone: 'red', icon: 'clock-alert-outline' },
  ended: withdrawn,
  arrived: good,
  voided: withdrawn,
  inactive: withdrawn,
};

export const EXCESS_ICONS: Record<AcceptanceKind, IconName> = {
  overrun: 'pause-circle-outline',
  early: 'truck-outline',
  loss: 'cash-refund',
};

export const ON_HOLD_ICON: TonedIcon = { tone: 'amber', icon: 'pause-circle-outline' };
