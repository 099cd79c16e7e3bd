export const invoicing = {
  noneExpected: 'No further invoice is expected',
  sayWhyNoMore: 'Say why no further invoice will come',
  sharedInOtherCurrency: 'This invoice is in {{currency}} on {{requestNumber}}',
  sharedWithOtherTotal: 'This invoice’s total was given as {{sharedTotal, money}} on {{requestNumber}}',
  sharesAboveTotal:
    '{{recorded, money}} of this invoice is already recorded on {{requests, list}}. With this share it would come to more than its total of {{total, money}}',
  duplicate: 'Invoice {{number}} from this supplier, for {{amount, money}}, is already recorded on {{requests, list}}',
  enterSharedTotal: 'Enter the total of the whole invoice',
  enterNumber: 'Enter the number',
  chooseInvoice: 'Choose the invoice',
  totalBelowShare: 'The total cannot be less than this order’s share',
  onlyCreditNotesName: 'Only a credit note can name an invoice',
  chooseOwnInvoice: 'Choose one of this request’s invoices',
  voidCreditNoteFirst: 'Void its credit note first',
  leftToCredit: 'Only {{left, money}} of invoice {{number}} is left to credit',
} as const;
