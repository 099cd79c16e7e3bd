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
} as const;
