export const remittanceMail = {
  subject: 'Remittance advice from {{company}}',
  heading: 'We have paid {{amounts, and}}',
  intro_one: '{{company}} has paid this invoice from {{supplier}}:',
  intro_other: '{{company}} has paid these {{count, number}} invoices from {{supplier}}:',
  line: '• {{number}} of {{issuedOn, day}}, order {{orderNumber}}: {{amount, money}}, paid on {{paidOn, day}}',
  lineWithDiscount:
    '• {{number}} of {{issuedOn, day}}, order {{orderNumber}}: {{amount, money}} after a discount of {{discount, money}}, paid on {{paidOn, day}}',
  footnote: 'The money may take a few working days to arrive. Reply to this mail if something does not agree.',
} as const;
