export const orderEnd = {
  endedOn: 'Order ended on {{day}}',
  arrived: 'Has arrived',
  willNotCome: 'Will not come',
  nothing: 'Nothing',
  dropsChange: 'The change to {{amount}} that waits for approval will be dropped.',
  money: {
    none: 'There is nothing to pay, so Finance closes too.',
    toInvoice: 'Finance pays only for what has arrived.',
    invoiced: 'Finance must get back whatever is invoiced or paid beyond what has arrived.',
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
