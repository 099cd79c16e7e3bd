export const bankFile = {
  invoiceAtBank: 'Invoice {{number}} was sent to the bank. Confirm or cancel its bank file first',
  belowAtBank:
    'This would take the balance below the {{amount, money}} that was sent to the bank. Confirm or cancel that bank file first',
  paidBefore: 'The bank has already paid invoice {{number}} on {{requestNumber}}, so it cannot go into another file',
  paymentVoided:
    'The bank has paid {{amount, money}} on this request, but that payment was voided. Record it again, or say on its bank file that the money came back',
  noSupplierAccount:
    '{{supplier}} has no confirmed bank account. Have one confirmed or, if it has no IBAN, pay at the bank and record the payment',
  nothingToSend: 'None of these invoices can go into a bank file. {{reason}}',
  tickInvoices: 'Tick the invoices to pay',
  tooLarge: 'A bank file can hold at most {{invoices}} invoices of {{requests}} requests',
  tooFarAhead: 'Choose a day within the next year',
  unknownTransfer: 'Name only transfers of this file that are still at the bank',
  paidBeforeMade: 'The file was only made on {{madeOn, day}}',
  sayWhyNotExecuted: 'Say how you know that the bank will not execute this file',
  sayWhyReturned: 'Say why the money came back',
  wasDueOn: 'to be paid on {{executeOn, day}}',
  column: {
    holder: 'Account holder',
    iban: 'IBAN',
    bic: 'BIC',
    amount: 'Amount',
    currency: 'Currency',
    reference: 'Reference',
    executeOn: 'Pay on',
    endToEndId: 'End-to-end id',
    byHand: 'Why by hand',
  },
  already: {
    confirmed: 'This bank file is already confirmed',
    cancelled: 'This bank file was cancelled',
  },
  byHand: {
    currency: 'SEPA carries only euros',
    country: 'An account is outside the SEPA countries',
    qr_account: 'A Swiss QR account takes no SEPA transfer',
    no_bic: 'Outside the EEA, the bank needs the supplier’s BIC',
    no_address: 'Outside the EEA, the bank needs your company’s address',
    name: 'An account holder’s name has no letters that SEPA takes',
    amount: 'The amount is too large for SEPA',
  },
} as const;
