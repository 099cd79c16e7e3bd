import type { SchemaStep } from './tools';

const requestSeq = 'number -> requests.seq';

export const reports: SchemaStep = async ({ createTable }) => {
  await createTable('figures', {
    columns: {
      // As a serial, SQLite keeps the rows in this key's order and needs no index for it.
      requestSeq: 'serial -> requests.seq',
      costCentreKey: 'text',
      supplierId: 'text? -> suppliers.id',
      submittedOn: 'text',
      approvedOn: 'text?',
      approvalTenths: 'number?',
      dueOn: 'text?',
      deliveredOn: 'text?',
      settledOn: 'text?',
      currency: 'text',
      rate: 'text?',
      ownPending: 'number',
      ownApproved: 'number',
      ownSpent: 'number',
      ownCommitted: 'number',
      estimateCurrency: 'text',
      estimateRate: 'text?',
      ownEstimate: 'number',
      approved: 'number?',
      spent: 'number?',
      committed: 'number?',
      estimate: 'number?',
    },
    key: ['requestSeq'],
    indexes: ['requestSeq where "approvedOn" is not null and (rate is null or "estimateRate" is null)'],
  });
  await createTable('budgetTotals', {
    columns: {
      costCentreKey: 'text',
      month: 'text',
      currency: 'text',
      spent: 'number',
      committed: 'number',
      pending: 'number',
    },
    key: ['costCentreKey', 'month', 'currency'],
  });
  await createTable('stageStays', {
    columns: { requestSeq, version: 'number', stage: 'text', leftAt: 'number', leftOn: 'text', tenths: 'number' },
    key: ['requestSeq', 'version'],
    indexes: ['stage, tenths, leftOn, requestSeq'],
  });
  await createTable('balanceSpells', {
    columns: { requestSeq, since: 'text', until: 'text?', uninvoiced: 'number', unpaid: 'number' },
    key: ['requestSeq', 'since'],
  });
  await createTable('openInvoices', {
    columns: { requestSeq, position: 'number', follows: 'number?', outstanding: 'number' },
    key: ['requestSeq', 'position'],
  });
  await createTable('manualReminders', { columns: { requestSeq, remindedAt: 'number' }, key: ['requestSeq'] });
};
