import type { Migration } from './tools';

export const bankStatements: Migration = async ({ createTable, addColumn, addIndex }) => {
  await createTable('acceptedBookings', {
    columns: {
      id: 'text',
      marksKey: 'text',
      source: 'text',
      account: 'text',
      direction: 'text',
      bookedOn: 'text',
      amount: 'number',
      currency: 'text',
      iban: 'text?',
      bankReference: 'text?',
      endToEndId: 'text?',
      name: 'text',
      text: 'text',
      paymentIds: 'text',
    },
    key: ['id'],
    indexes: ['bookedOn, marksKey'],
  });
  await createTable('bankAlerts', {
    columns: {
      id: 'text',
      kind: 'text',
      messageId: 'text',
      fileId: 'text? -> bankFiles.id',
      bookedOn: 'text',
      amount: 'number',
      currency: 'text',
      resolvedAt: 'number?',
      resolvedBy: 'text?',
      comment: 'text?',
    },
    key: ['id'],
  });
  await addColumn('company', 'remittanceAdvice', 'bit', 0);
  await addIndex('payments', 'paidOn, requestSeq');
};
