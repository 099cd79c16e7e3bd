export const ledger = {
  dayNotOver: 'Choose a day that has passed',
  cannotReopen: 'Everything up to {{closedThrough, day}} is closed already, and cannot be reopened',
  lateEntry: 'This day is in a closed month. The entry keeps its date, and counts on {{firstOpen, day}} in the books.',
  lateVoid: 'Its day is in a closed month, which stays as it is. The void counts in the first open month.',
  account: {
    payables: 'Payables',
    bank: 'Bank',
    card: 'Card',
    inputTax: 'Input tax',
    reverseCharge: 'Reverse-charge tax',
    discounts: 'Discounts received',
    expenses: 'Expenses',
  },
  text: {
    invoice: 'Invoice from {{supplier}}: {{title}}',
    credit_note: 'Credit note from {{supplier}}: {{title}}',
    discount: 'Discount from {{supplier}}: {{title}}',
    payment: 'Payment to {{supplier}}: {{title}}',
    refund: 'Refund from {{supplier}}: {{title}}',
    reversal: 'Reversed: {{text}}',
  },
} as const;
