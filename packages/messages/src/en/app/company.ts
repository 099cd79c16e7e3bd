export const company = {
  lists: {
    people: 'People',
    suppliers: 'Suppliers',
  },
  title: 'Company',
  readOnly: 'View only. Administrators edit these in the console.',
  noSuppliers: 'No suppliers yet',
  search: 'Name',
  show: 'Show',
} as const;
