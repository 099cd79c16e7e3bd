export const orderEnd = {
  endedOn: 'Order ended on {{day}}',
  endedAt: 'order ended with {{amount}} received',
  arrived: 'Has arrived',
  willNotCome: 'Will not come',
  nothing: 'Nothing',
  dropsChange: 'The change to {{amount}} that waits for approval will be dropped.',
  money: {
    none: 'There is nothing to pay, so Finance closes too.',
    toInvoice: 'Finance pays only for what has arrived.',
    invoiced: 'Anything invoiced or paid beyond what has arrived needs a credit note or a refund.',
  },
  tellSupplier: 'Tell the supplier',
  mail: {
    on: 'A mail to {{email}} says what is cancelled. The supplier reads your reason.',
    off: 'The supplier gets no mail.',
    noAddress: 'The supplier has no e-mail address, so tell them yourself.',
    neverSent: 'The supplier was never sent this order.',
  },
  requestedAgain: 'Requested again in {{number}}',
} as const;
