export const company = {
  lists: {
    people: 'People',
    suppliers: 'Suppliers',
  },
  title: 'Company',
  readOnly: 'View only. Administrators edit these in the console.',
  noSuppliers: 'No suppliers yet',
  dueAtOnce: 'Invoices are due at once',
  paymentDays_one: 'Invoices are due after {{count}} day',
  paymentDays_other: 'Invoices are due after {{count}} days',
  search: 'Name',
  show: 'Show',
} as const;
