export const incomingInvoice = {
  sendInvoiceField: 'Send the request’s id and version as JSON in the form’s “invoice” field',
  oneFile: 'Send one invoice as a PDF, an XML file or a picture',
  unnamed: 'Invoice',
  dailyLimit: 'You can add at most {{gigabytes}} GB of invoices in 24 hours. Try again tomorrow',
  closed: {
    recorded: '{{name}} has already recorded this invoice',
    dismissed: '{{name}} has dismissed this invoice',
  },
  sayWhyDismissed: 'Say why you dismiss it',
  notApproved: 'Choose an order that is approved',
  enterInCurrency: 'The invoice is in {{stated}}. Enter its amount in {{currency}}',
  onlyEInvoices: 'This is not an e-invoice, so a person must check it against its document.',
  otherOrderNow: 'It is now matched to another order.',
  hasOrder: 'This invoice already has a request: {{number}}',
  noRequestForCredit: 'A credit note belongs to an existing order. Choose that order',
  title: 'Invoice {{number}} from {{seller}}',
  addedOn: 'Added on {{day, day}}',
} as const;
