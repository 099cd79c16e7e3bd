export const payment = {
  kinds: {
    payment: {
      title: 'Record payment',
      date: 'Paid on',
      save: 'Save payment',
      confirm: 'Confirm payment',
    },
    refund: {
      title: 'Record refund',
      date: 'Received on',
      save: 'Save refund',
      confirm: 'Confirm refund',
    },
  },
  refund: 'Refund',
  invoices: 'Invoices paid',
  moreInvoices: 'Will more invoices come?',
  more: {
    yes: {
      name: 'Yes',
      effect: '{{amount}} is received but not invoiced. It stays committed, and waits for finance.',
    },
    no: { name: 'No', effect: '{{amount}} is received but not invoiced. It goes back to the budget.' },
  },
  settleTitle: 'Settle the balance?',
  settleMoves: 'Nothing will be outstanding, and the request moves on to Evaluation.',
  settleStays: 'Nothing will be outstanding after this.',
  reference: 'Reference',
  recordDebit: 'Record direct debit',
  directDebitHint: 'Record this once the supplier has collected it. Do not transfer it.',
  discountTaken: 'Discount of {{amount}} taken',
  discountEnded: 'The discount was for payments until {{day}}.',
  afterDiscount: '{{amount}} discount',
} as const;
