import type { Migration } from './tools';

export const coding: Migration = async ({ addColumn, addIndex, createTable }) => {
  const listed = {
    id: 'text',
    code: 'text',
    name: 'text',
    active: 'bit',
    sortKey: 'text',
    search: 'text',
    version: 'number',
  } as const;
  await createTable('ledgerAccounts', { columns: listed, key: ['id'] });
  await createTable('taxCodes', {
    columns: { ...listed, rate: 'text', reverseCharge: 'bit', taxAccount: 'text' },
    key: ['id'],
  });

  await addColumn('categories', 'ledgerAccountId', 'text? -> ledgerAccounts.id');
  await addColumn('suppliers', 'creditorNumber', 'text', '');
  await addColumn('invoices', 'codings', 'text?');
  await addIndex('invoices', 'supplierId, recordedAt, id where codings is not null');
};
