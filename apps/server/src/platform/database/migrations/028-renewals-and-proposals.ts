import type { Migration } from './tools';

export const renewalsAndProposals: Migration = async ({ addColumn, addIndex, createTable }) => {
  for (const column of ['renewalOfId', 'renewalId', 'letEndOn', 'noticeDueOn'])
    await addColumn('requests', column, 'text?');
  // One lists every renewal, and one finds those that nobody has answered.
  for (const columns of ['noticeDueOn, seq', 'renewalId, letEndOn, noticeDueOn, seq'])
    await addIndex('requests', `${columns} where "noticeDueOn" is not null`);
  await createTable('renewalReminders', {
    columns: { requestSeq: 'number -> requests.seq', userId: 'text -> users.id', remindedOn: 'text' },
    key: ['requestSeq', 'userId'],
  });

  await createTable('supplierProposals', {
    columns: {
      id: 'text',
      requestSeq: 'number -> requests.seq',
      proposedById: 'text -> users.id',
      proposedAt: 'number',
      details: 'text',
      status: 'text',
      supplierId: 'text? -> suppliers.id',
      comment: 'text?',
      draft: 'text',
    },
    key: ['id'],
    indexes: ['requestSeq'],
  });
};
