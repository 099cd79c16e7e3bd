export const invoiceReading = {
  attach: 'Attach the invoice to fill this in',
  reading: 'Reading the invoice…',
  notRead: 'The file could not be read.',
  agrees: 'This e-invoice agrees with the order.',
  agreesAsRead: 'What was read agrees with the order. Check it against the invoice.',
  otherOrder: 'It names another order, {{number}}.',
  prepaid: '{{amount}} of it was paid in advance. Record that payment too',
  share: 'This is one order’s share of {{total}}',
} as const;
