export const paymentRun = {
  earlyDateBody_one:
    'That is long before {{numbers, and}} was requested. A wrong date changes the figures of a period that may be closed.',
  earlyDateBody_other:
    'That is long before {{numbers, and}} were requested. A wrong date changes the figures of a period that may be closed.',
  subtitle_one: '{{count, number}} invoice · {{amounts}}',
  subtitle_other: '{{count, number}} invoices · {{amounts}}',
  earlyDateTitle: 'Was this paid on {{paidOn}}?',
  earlyDateConfirm: 'The date is right',
  earlyDateCancel: 'Correct it',
  moreInvoices: 'Will more invoices come for {{number}}?',
  moreInvoicesHint: '{{title}}: {{uninvoiced, money}} is received and not yet invoiced.',
  moreInvoicesYes: 'Yes, keep the rest committed',
  moreInvoicesNo: 'No, free the rest of the budget',
  title: 'Record a payment run',
  submit: 'Record as paid',
  paidOn: 'Paid on',
  reference: 'Reference',
  referenceHint: 'Optional, such as the bank’s number for the run.',
  discountTaken: 'Discount of {{discount, money}} taken on {{number}}',
  withReference: 'on {{day}} with the reference “{{reference}}”',
  withoutReference: 'on {{day}} with no reference',
  recorded: '{{heading}} {{numbers, and}}.',
  recordedHeading_one: 'Recorded {{amounts}} for {{count, number}} invoice:',
  recordedHeading_other: 'Recorded {{amounts}} for {{count, number}} invoices:',
  alreadyRecorded:
    '{{heading}} as paid {{payments, and}}. What you entered now did not change that. To correct a payment, void it in the app and record it again.',
  alreadyRecordedHeading: 'Already recorded: {{numbers, and}},',
  refused: '{{heading}} {{reason}}.',
  refusedHeading: 'Not recorded: {{numbers, and}} on {{request}}.',
  lastChange:
    'Last change: {{change}}, by {{name}}. Check what is outstanding now, and tick it again if it is still to be recorded.',
  notRecorded: 'Not recorded',
} as const;
