const STILL_WAITING = 'The invoices go on waiting for the goods.';
const STILL_CHASING = 'Finance goes on chasing the money.';
const VOID_EFFECT = 'It stays on record but no longer counts. You can then enter it again.';

/** For each action: its button's `label`, and the `question` and `effect` on the sheet that confirms it. */
export const action = {
  edit: { label: 'Edit request' },
  cancel: { label: 'Cancel request', question: 'Cancel this request?', effect: 'This ends it. It cannot be reopened.' },
  pre_approve: {
    label: 'Pre-approve',
    question: 'Pre-approve this request?',
    effect: 'It goes to the buyers, who collect offers.',
  },
  final_approve: {
    label: 'Final approve',
    question: 'Approve this purchase?',
    effect: 'The order can then go to the supplier.',
    effectOfFirstSignature: 'Nothing can be ordered until a second person has signed too.',
  },
  reject: { label: 'Reject', question: 'Reject this request?', effect: 'This ends it. {{name}} will be told.' },
  return: {
    label: 'Return',
    question: 'Return this request?',
    effect: '{{name}} can change it and submit it again, for a fresh pre-approval.',
  },

  approve_review: {
    label: 'Approve review',
    question: 'Approve this review?',
    effect:
      'A final approver can decide once every review is in. You are asked again if the cost rises by more than 10%.',
    forChange: {
      question: 'Agree to this change?',
      effect: 'The current order holds until every review is in and a final approver has approved the change.',
    },
  },
  refuse_review: {
    label: 'Return',
    question: 'Return this request?',
    effect: '{{name}} can change it and submit it again, for a fresh pre-approval.',
  },
  correct_category: { label: 'Correct category' },

  add_offer: { label: 'Add offer' },
  finish_offer: { label: 'Finish offer' },
  select_offer: { label: 'Select offer' },
  select_and_approve: {
    label: 'Select and approve',
    question: 'Select this offer and approve?',
    confirmFirstSignature: 'Select and sign',
  },
  split: { label: 'Split request' },
  correct_offer: { label: 'Correct offer' },
  extend_offer: {
    label: 'Extend validity',
    hint: 'Enter the date that {{supplier}} has confirmed.',
    confirm: 'Save date',
  },
  shortlist_offer: { label: 'Shortlist' },
  unshortlist_offer: { label: 'Remove from shortlist' },
  decline_offer: { label: 'Decline offer' },
  reinstate_offer: {
    label: 'Reinstate offer',
    question: 'Reinstate a withdrawn quote?',
    effect: '{{supplier}} withdrew this quote and may not honour it. Ask them first. Approvers will be warned.',
    confirm: 'Reinstate anyway',
  },

  change_order: { label: 'Change order' },
  approve_change: {
    label: 'Approve change',
    question: 'Approve this change?',
    effect: 'It replaces the current order, and the buyer can send it to the supplier.',
    effectOfFirstSignature: 'The current order holds until a second person has signed too.',
  },
  reject_change: {
    label: 'Reject change',
    question: 'Reject this change?',
    effect: 'The order stays as it is. The buyer will be told.',
  },
  withdraw_change: {
    label: 'Withdraw change',
    question: 'Withdraw this change?',
    effect: 'The order stays as it is, and nobody needs to sign.',
  },
  confirm_order: {
    label: 'Note confirmation',
    question: 'Has the supplier confirmed?',
    effect: 'Note what they told you by phone or by mail.',
    confirm: 'Save confirmation',
  },
  end_order: {
    label: 'End order',
    question: 'End this order?',
    effect: 'No more goods are expected, and the rest of its budget is freed. This cannot be undone.',
  },
  reorder: {
    label: 'Request what is missing',
    question: 'Request what is missing?',
    effect: 'A linked request starts at Offer. It keeps the pre-approval, and {{name}} as its requester.',
    confirm: 'Start request',
  },

  place_order: { label: 'Place order', forRevision: 'Send revision {{revision}}' },
  send_order: { label: 'Mail to supplier', again: 'Mail again', done: 'The order is on its way to {{email}}' },
  mark_ordered: { label: 'Mark as ordered', done: 'Marked as ordered' },
  update_order: { label: 'Save changes', done: 'Saved. The supplier was not mailed.' },
  record_delivery: { label: 'Record delivery' },
  void_delivery: { label: 'Void delivery', question: 'Void this delivery?', effect: VOID_EFFECT },
  return_goods: { label: 'Return goods' },
  void_return: { label: 'Void return', question: 'Void this return?', effect: VOID_EFFECT },

  record_invoice: { label: 'Record invoice' },
  void_invoice: { label: 'Void invoice', question: 'Void this invoice?', effect: VOID_EFFECT },
  accept_overrun: {
    label: 'Accept overrun',
    question: 'Accept the higher total?',
    effect: 'Finance can then pay this total, except for goods that are still to come.',
    effectWithLoss:
      'Finance can then pay this total, and stops chasing the {{amount}} that was paid for missing goods.',
    effectOfFirstSignature: 'Payments stay held until a second person has accepted the overrun too.',
  },
  release_early: {
    label: 'Release early',
    question: 'Pay before the goods arrive?',
    effect: 'Finance can then pay these invoices without waiting for the goods.',
    effectOfFirstSignature: 'The invoices go on waiting for the goods until a second person has released them too.',
  },
  accept_loss: {
    label: 'Accept loss',
    question: 'Accept the loss?',
    effect: 'Finance then stops chasing the money, and it stays in the books as spent.',
    effectOfFirstSignature: 'Finance goes on chasing the money until a second person has accepted the loss too.',
  },
  ask_approver: {
    label: 'Ask for early release',
    question: 'Ask for an early release?',
    effect: 'A final approver decides whether the invoices may be paid before the goods arrive.',
    confirm: 'Ask',
    forLoss: {
      label: 'Ask to accept the loss',
      question: 'Ask to accept the loss?',
      effect: 'A final approver decides whether to give the money up.',
    },
  },
  withdraw_ask: {
    label: 'Stop asking',
    question: 'Stop asking for an early release?',
    effect: STILL_WAITING,
    forLoss: { label: 'Stop asking', question: 'Stop asking to accept the loss?', effect: STILL_CHASING },
  },
  decline_ask: {
    label: 'Decline',
    question: 'Decline the early release?',
    effect: STILL_WAITING,
    forLoss: { label: 'Decline', question: 'Decline to accept the loss?', effect: STILL_CHASING },
  },
  record_payment: { label: 'Record payment' },
  void_payment: { label: 'Void payment', question: 'Void this payment?', effect: VOID_EFFECT },
  close_finance: {
    label: 'Close finance',
    question: 'Close the finance step?',
    effect: 'Nothing is outstanding. The request moves on to Evaluation.',
    uninvoiced: {
      question: 'Expect no more invoices?',
      effect:
        '{{amount}} is received but not invoiced. It goes back to the budget. Nothing is outstanding. The request moves on to Evaluation.',
    },
    afterFinance: {
      label: 'No more invoices',
      effect: '{{amount}} is received but not invoiced. It goes back to the budget.',
    },
  },

  evaluate: { label: 'Evaluate' },
} as const;
