import type { Migration } from './tools';

export const incomingInvoices: Migration = async ({ createTable, addColumn, addIndex }) => {
  await createTable('incomingInvoices', {
    columns: {
      id: 'text',
      status: 'text',
      source: 'text',
      name: 'text',
      mimeType: 'text',
      sizeBytes: 'number',
      sha256: 'text',
      storagePath: 'text',
      addedAt: 'number',
      addedById: 'text?',
      addedBy: 'text?',
      digitsKey: 'text?',
      orderNumber: 'text?',
      orderNumbers: 'text',
      startedRequestId: 'text? -> requests.id',
      closedAt: 'number?',
      closedBy: 'text?',
      comment: 'text?',
      search: 'text',
      reading: 'text',
      lineCount: 'number',
      lines: 'text',
    },
    key: ['id'],
    unique: ['sha256'],
    indexes: [
      'status, id, search',
      'addedById, addedAt, sizeBytes',
      'digitsKey, id',
      `orderNumber, id where status = 'open'`,
    ],
  });
  await createTable('incomingEntries', {
    columns: {
      incomingId: 'text -> incomingInvoices.id',
      requestSeq: 'number -> requests.seq',
      invoiceId: 'text',
      fileId: 'text?',
    },
    key: ['requestSeq', 'invoiceId'],
    references: [{ columns: ['requestSeq', 'invoiceId'], table: 'invoices', key: ['requestSeq', 'id'] }],
    indexes: ['incomingId', 'fileId'],
  });
  await addColumn('apiKeys', 'purpose', 'text', 'read');
  await addColumn('requests', 'enteredById', 'text? -> users.id');
  await addIndex('requests', `selectedSupplierId, totalCurrency, total where status = 'approved'`);
};
