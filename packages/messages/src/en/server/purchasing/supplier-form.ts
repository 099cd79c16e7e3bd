export const supplierForm = {
  sentTooOften: 'This form was sent too often. Try again in an hour',
  numberForSupplier: '{{number}} for {{supplier}}',
  questions: 'Questions? Write to {{buyer}}.',
  item: 'Item',
  quantity: 'Quantity',
  amount: 'Amount',
  total: 'Total',
  atPrice: '{{quantity}} at {{price, money}}',
  optional: '(optional)',
  notSent: {
    withReasonAndFile: 'Your answer was not sent. {{reason}}. You will have to choose your file again.',
    withReason: 'Your answer was not sent. {{reason}}.',
    checkFields: 'Check the marked fields',
    typedLine: '{{label}}: {{value}}',
    linkEnded: 'Your answer was not sent.',
    typed: 'What you typed, to copy into your mail',
  },
} as const;
