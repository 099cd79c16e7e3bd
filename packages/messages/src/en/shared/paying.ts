export const paying = {
  tickInvoices: 'Tick the invoices that this pays',
  nameInvoices: 'Name the invoices',
  tooManyInvoices: 'Name at most 500 invoices',
  nothingOutstanding: 'Nothing is outstanding',
  unknownInvoice: 'Name each of the request’s open invoices at most once',
  partHeld:
    'Only {{amount, money}} can be paid until more goods arrive, or a final approver releases the payment early',
  allHeld: 'Nothing can be paid until more goods arrive, or a final approver releases the payment early',
  onlyRefundDue: 'A refund of {{amount, money}} is due, and nothing more',
  aboveBalance: 'Only {{outstanding, money}} is outstanding',
  aboveInvoices_one: 'Only {{outstanding, money}} is outstanding on this invoice',
  aboveInvoices_other: 'Only {{outstanding, money}} is outstanding on these invoices',
  lastOneOnly:
    'A request can have at most {{max}} payments. There is still room for one that settles all that can be paid or refunded now, which is {{amount, money}}',
  runAmountDiffers: '{{outstanding, money}} is outstanding on these invoices',
  tickPaidInvoices: 'Tick the invoices that were paid',
  repeatedRequest: 'Name each request once',
  runTooLarge: 'One run can pay at most {{max}} requests',
} as const;
