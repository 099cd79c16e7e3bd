import type { Migration } from './tools';

export const supplierDetails: Migration = async ({ addColumn }) => {
  for (const column of ['street', 'postcode', 'town', 'country']) await addColumn('suppliers', column, 'text', '');
  await addColumn('suppliers', 'paymentDays', 'number?');
  await addColumn('company', 'taxNumber', 'text', '');
};
