export const pdf = {
  column: {
    number: 'No.',
    description: 'Description',
    quantity: 'Quantity',
    unit: 'Unit',
  },
  footer: '{{name}} {{number}} · Page {{page}} of {{pages}}',
} as const;
