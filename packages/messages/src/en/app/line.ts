export const line = {
  usualUnit: 'pcs',
  tooLarge: 'The total is too large',
  edit: 'Edit line',
  save: 'Save line',
  description: 'Description',
  quantity: 'Quantity',
  unit: 'Unit',
  price: 'Estimated unit price',
  total: 'Line total',
  remove: 'Remove line',
  add: 'Add line',
  full: 'No more fit in one request',
} as const;
