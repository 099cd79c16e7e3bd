export const OUTCOMES = ['approved', 'rejected', 'returned'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const OFFER_STATUSES = ['received', 'shortlisted', 'selected', 'declined'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** `sent` means that the mail server took it, and `unconfirmed` that nobody knows whether it did. */
export const MAIL_STATES = ['sending', 'sent', 'failed', 'unconfirmed'] as const;
export type MailState = (typeof MAIL_STATES)[number];

export const INVITATION_STATUSES = ['invited', 'quoted', 'declined', 'revoked'] as const;
export type InvitationStatus = (typeof INVITATION_STATUSES)[number];

export const DELIVERY_STATUSES = ['partial', 'complete'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

/** `dropped` means that the order was ended while the change waited. */
export type ChangeStatus = 'waiting' | 'applied' | 'rejected' | 'withdrawn' | 'dropped';

/** What lists say of an order whose goods have not all come. */
export const ORDER_STATES = ['not_ordered', 'on_its_way', 'late', 'ended'] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const FINANCE_STATUSES = ['awaiting_invoice', 'invoiced', 'part_paid', 'paid'] as const;
export type FinanceStatus = (typeof FINANCE_STATUSES)[number];

/** What final approvers can accept: invoices above the order, paying before the goods arrive, and money paid for goods that never came. */
export const ACCEPTANCE_KINDS = ['overrun', 'early', 'loss'] as const;
export type AcceptanceKind = (typeof ACCEPTANCE_KINDS)[number];
export type AskKind = Exclude<AcceptanceKind, 'overrun'>;

/** What can hold a payment: an overrun, goods that have not arrived, or finance's dispute with the supplier. */
export const HOLD_CAUSES = ['overrun', 'goods', 'dispute'] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];

/** A transfer in a bank file. `failed` is one that the bank did not make, and `returned` one whose money came back. */
export const TRANSFER_STATUSES = ['sent', 'paid', 'cancelled', 'failed', 'returned'] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

export const CRITERIA = ['quality', 'timeliness', 'price', 'communication'] as const;
export type Criterion = (typeof CRITERIA)[number];

/** The buttons of the request as a whole. */
export const REQUEST_ACTIONS = [
  'edit',
  'pre_approve',
  'reject',
  'return',
  'approve_review',
  'refuse_review',
  'correct_category',
  'add_offer',
  'select_offer',
  'split',
  'final_approve',
  'approve_change',
  'reject_change',
  'record_delivery',
  'return_goods',
  'record_invoice',
  'accept_overrun',
  'release_early',
  'accept_loss',
  'ask_approver',
  'withdraw_ask',
  'decline_ask',
  'record_payment',
  'close_finance',
  'evaluate',
  'cancel',
] as const;
export type RequestAction = (typeof REQUEST_ACTIONS)[number];

export const ORDER_ACTIONS = [
  'send_order',
  'mark_ordered',
  'update_order',
  'confirm_order',
  'change_order',
  'withdraw_change',
  'end_order',
  'reorder',
] as const;
export const QUOTE_ACTIONS = ['invite_suppliers'] as const;
export const RENEWAL_ACTIONS = ['renew', 'let_end', 'undo_let_end'] as const;

/** The buttons of one offer, invitation, delivery, invoice or payment. */
export const ITEM_ACTIONS = {
  offers: [
    'select_offer',
    'correct_offer',
    'extend_offer',
    'shortlist_offer',
    'unshortlist_offer',
    'decline_offer',
    'reinstate_offer',
  ],
  invitations: ['remind_supplier', 'revoke_invitation'],
  deliveries: ['void_delivery'],
  returns: ['void_return'],
  invoices: ['void_invoice', 'hold_invoice', 'release_invoice', 'correct_coding'],
  payments: ['void_payment'],
} as const;
export type ItemKind = keyof typeof ITEM_ACTIONS;

export type ActionName =
  | RequestAction
  | (typeof ORDER_ACTIONS)[number]
  | (typeof QUOTE_ACTIONS)[number]
  | (typeof RENEWAL_ACTIONS)[number]
  | (typeof ITEM_ACTIONS)[ItemKind][number];

export const TIMELINE_KINDS = [
  'submitted',
  'resubmitted',
  'pre_approved',
  'reviewed',
  'category_corrected',
  'rejected',
  'returned',
  'cancelled',
  'suppliers_invited',
  'supplier_reminded',
  'invitation_not_sent',
  'invitation_unconfirmed',
  'invitation_revoked',
  'quote_declined',
  'supplier_proposed',
  'proposal_accepted',
  'proposal_declined',
  'proposal_withdrawn',
  'offer_added',
  'offer_corrected',
  'offer_extended',
  'offer_shortlisted',
  'offer_unshortlisted',
  'offer_declined',
  'offer_reinstated',
  'split',
  'split_off',
  'reordered',
  'offer_selected',
  'first_signed',
  'approved',
  'order_updated',
  'order_placed',
  'order_sent',
  'order_not_sent',
  'order_unconfirmed',
  'cancellation_not_sent',
  'supplier_confirmed',
  'supplier_objected',
  'order_changed',
  'change_proposed',
  'change_withdrawn',
  'change_rejected',
  'change_first_signed',
  'change_approved',
  'order_ended',
  'reorder_started',
  'part_delivered',
  'delivered',
  'delivery_voided',
  'goods_returned',
  'return_voided',
  'invoice_recorded',
  'credit_note_recorded',
  'invoice_voided',
  'invoice_held',
  'invoice_released',
  'sent_to_bank',
  'transfer_cancelled',
  'transfer_failed',
  'transfer_returned',
  'coding_corrected',
  'payment_recorded',
  'refund_recorded',
  'payment_voided',
  'overrun_first_signed',
  'overrun_accepted',
  'release_asked',
  'release_withdrawn',
  'release_declined',
  'release_first_signed',
  'released_early',
  'loss_asked',
  'loss_withdrawn',
  'loss_declined',
  'loss_first_signed',
  'loss_accepted',
  'finance_closed',
  'evaluated',
  'renewed',
  'renewal_fell_through',
  'let_end',
  'let_end_undone',
  'commented',
  'file_attached',
  'file_deleted',
] as const;
export type TimelineKind = (typeof TIMELINE_KINDS)[number];

/** Whether an entry is the first of its timeline. */
export const startsRequest = (kind: TimelineKind | undefined) =>
  kind === 'submitted' || kind === 'split_off' || kind === 'reordered';

/** For each thing that final approvers sign: its action, and the timeline entries of the first and the last signature. */
export const SIGNINGS = {
  approval: { action: 'final_approve', first: 'first_signed', last: 'approved' },
  change: { action: 'approve_change', first: 'change_first_signed', last: 'change_approved' },
  overrun: { action: 'accept_overrun', first: 'overrun_first_signed', last: 'overrun_accepted' },
  early: { action: 'release_early', first: 'release_first_signed', last: 'released_early' },
  loss: { action: 'accept_loss', first: 'loss_first_signed', last: 'loss_accepted' },
} as const satisfies Record<string, { action: RequestAction; first: TimelineKind; last: TimelineKind }>;

export const WARNING_CODES = [
  'already_invoiced',
  'not_cheapest',
  'single_offer',
  'above_estimate',
  'over_budget',
  'arrives_late',
  'low_supplier_score',
  'old_rate',
  'same_person',
  'possible_duplicate',
  'possible_split',
  'quote_withdrawn',
] as const;
export type WarningCode = (typeof WARNING_CODES)[number];
