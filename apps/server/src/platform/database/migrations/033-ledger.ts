import type { Migration } from './tools';

export const ledger: Migration = async ({ addColumn, createTable, makeAppendOnly }) => {
  const requestSeq = 'number -> requests.seq';

  await addColumn('company', 'closedThrough', 'text?');
  await createTable('closings', {
    columns: {
      through: 'text',
      closedById: 'text -> users.id',
      closedAt: 'number',
      reachedSeq: 'number?',
      digest: 'text',
    },
    key: ['through'],
  });
  await createTable('closedRequests', {
    columns: {
      through: 'text -> closings.through',
      requestSeq,
      supplierId: 'text',
      supplierName: 'text',
      currency: 'text',
      rate: 'text?',
      description: 'text',
    },
    key: ['through', 'requestSeq'],
  });
  await createTable('closedBalances', {
    columns: {
      through: 'text -> closings.through',
      requestSeq,
      since: 'text',
      until: 'text',
      uninvoiced: 'number',
      unpaid: 'number',
    },
    key: ['through', 'requestSeq', 'since'],
  });

  await createTable('ledgerExports', {
    columns: {
      id: 'text',
      number: 'number?',
      through: 'text',
      madeById: 'text -> users.id',
      madeAt: 'number',
      reachedSeq: 'number?',
      entries: 'number',
      documents: 'number',
    },
    key: ['id'],
  });
  await createTable('postings', {
    columns: {
      requestSeq,
      position: 'number',
      entryId: 'text',
      coding: 'number',
      reversal: 'bit',
      postedOn: 'text',
    },
    key: ['requestSeq', 'position'],
    indexes: ['postedOn'],
  });
  await createTable('journalEntries', {
    columns: {
      requestSeq,
      position: 'number',
      exportId: 'text -> ledgerExports.id',
      postedOn: 'text',
      content: 'text',
    },
    key: ['requestSeq', 'position'],
    references: [{ columns: ['requestSeq', 'position'], table: 'postings', key: ['requestSeq', 'position'] }],
    indexes: ['exportId, postedOn, requestSeq, position'],
  });
  await createTable('postedRequests', {
    columns: { requestSeq, timelineLength: 'number', exported: 'bit' },
    key: ['requestSeq'],
  });
  for (const table of ['closedRequests', 'closedBalances', 'postings', 'journalEntries']) await makeAppendOnly(table);

  await createTable('fixedAccounts', {
    columns: {
      id: 'number',
      payables: 'text',
      bank: 'text',
      card: 'text',
      inputTax: 'text',
      reverseCharge: 'text',
      discounts: 'text',
      expenses: 'text',
      version: 'number',
    },
    key: ['id'],
  });
  await createTable('ledgerRestoreNotice', { columns: { id: 'number', takenAt: 'number' }, key: ['id'] });
};
