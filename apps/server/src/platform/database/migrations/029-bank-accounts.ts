import type { Migration } from './tools';

export const bankAccounts: Migration = async ({ addColumn, createTable }) => {
  for (const column of ['iban', 'bic', 'accountHolder']) await addColumn('company', column, 'text?');

  await createTable('supplierAccounts', {
    columns: {
      id: 'text',
      supplierId: 'text -> suppliers.id',
      position: 'number',
      iban: 'text',
      bic: 'text?',
      holder: 'text',
      status: 'text',
      enteredByIds: 'text',
      enteredByAdministrator: 'bit',
      enteredAt: 'number',
      confirmedById: 'text? -> users.id',
      confirmedAt: 'number?',
      endedById: 'text? -> users.id',
      endedAt: 'number?',
      comment: 'text?',
    },
    key: ['id'],
    indexes: ['supplierId, position', 'iban', 'status, enteredAt'],
  });
};
