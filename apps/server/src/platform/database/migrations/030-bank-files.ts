import type { Migration } from './tools';

export const bankFiles: Migration = async ({ createTable, addColumn, addIndex }) => {
  await createTable('bankFiles', {
    columns: {
      id: 'text',
      messageId: 'text',
      status: 'text',
      iban: 'text',
      executeOn: 'text',
      madeOn: 'text',
      madeBy: 'text',
      downloadedAt: 'number?',
      closedAt: 'number?',
      closedBy: 'text?',
      comment: 'text?',
      refused: 'text',
      xml: 'text?',
    },
    key: ['id'],
    unique: ['messageId'],
    indexes: [`executeOn, id where status = 'open'`],
  });
  await createTable('bankTransfers', {
    columns: {
      endToEndId: 'text',
      fileId: 'text -> bankFiles.id',
      position: 'number',
      supplierId: 'text -> suppliers.id',
      holder: 'text',
      iban: 'text',
      bic: 'text?',
      amount: 'number',
      currency: 'text',
      reference: 'text',
      byHand: 'text?',
      newAccount: 'bit',
      status: 'text',
      paidOn: 'text?',
    },
    key: ['endToEndId'],
    indexes: ['fileId, position', 'supplierId, iban, status'],
  });
  await createTable('transferItems', {
    columns: {
      requestSeq: 'number -> requests.seq',
      position: 'number',
      invoiceId: 'text',
      fileId: 'text -> bankFiles.id',
      endToEndId: 'text -> bankTransfers.endToEndId',
      executeOn: 'text',
      amount: 'number',
      discount: 'number',
      status: 'text',
      paymentId: 'text?',
    },
    key: ['requestSeq', 'position'],
    references: [
      { columns: ['requestSeq', 'invoiceId'], table: 'invoices', key: ['requestSeq', 'id'] },
      { columns: ['requestSeq', 'paymentId'], table: 'payments', key: ['requestSeq', 'id'] },
    ],
    indexes: ['endToEndId', 'fileId'],
  });
  await createTable('uncheckedRestore', { columns: { id: 'number', takenAt: 'number' }, key: ['id'] });
  await addColumn('requests', 'hasTransfers', 'bit', 0);
  await addColumn('openInvoices', 'bankFileId', 'text?');
  await addIndex('invoices', 'supplierId, voidedAt where "voidedAt" is not null');
  await addIndex('balanceSpells', 'unpaid, requestSeq where until is null and unpaid < 0');
};
