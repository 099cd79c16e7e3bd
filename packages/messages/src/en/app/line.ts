export const line = {
  usualUnit: 'pcs',
  quantityWithUnit: '{{quantity}} {{unit}}',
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
