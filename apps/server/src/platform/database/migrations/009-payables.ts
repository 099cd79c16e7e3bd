import { convertAcceptances, convertInvoices, convertRequests } from './009-payables-data';
import type { Migration } from './tools';

const ofRequest = { requestSeq: 'number -> requests.seq', position: 'number' } as const;
const key = ['requestSeq', 'position'];

export const payables: Migration = async ({ createTable, addColumn, dropColumn, rebuildTable, convert }) => {
  await addColumn('requests', 'tolerancePercent', 'text', '0');
  await addColumn('requests', 'deliveryReopened', 'bit', 0);
  await addColumn('requests', 'askedFor', 'text?');
  await addColumn('requests', 'hasAcceptances', 'bit', 0);
  await addColumn('requests', 'invoicingClosedOn', 'text?');
  await addColumn('offers', 'advancePercent', 'text', '0');
  await addColumn('signatures', 'kind', 'text', 'approval');
  await addColumn('payments', 'invoiceIds', 'text', '');
  await addColumn('payments', 'lastInvoice', 'bit', 0);
  await createTable('acceptances', {
    columns: {
      ...ofRequest,
      kind: 'text',
      total: 'number',
      orderShare: 'text',
      invoiceIds: 'text',
      paidWhenEnded: 'number?',
    },
    key,
  });
  await rebuildTable(
    'invoices',
    {
      columns: {
        ...ofRequest,
        id: 'text',
        recordedBy: 'text -> users.id',
        recordedAt: 'number',
        voidedAt: 'number?',
        supplierId: 'text -> suppliers.id',
        number: 'text',
        numberKey: 'text',
        digitsKey: 'text',
        amount: 'number',
        recoverableTax: 'number?',
        issuedOn: 'text',
        dueDate: 'text',
        creditsInvoiceId: 'text?',
        shared: 'bit',
        sharedTotal: 'number?',
      },
      key,
      checks: ['amount <> 0'],
      indexes: ['supplierId, digitsKey'],
    },
    { digitsKey: `''`, issuedOn: `''` },
  );
  await rebuildTable('tasks', {
    columns: {
      ...ofRequest,
      queue: 'text',
      action: 'text',
      stage: 'text',
      role: 'text?',
      personId: 'text? -> users.id',
      department: 'text?',
      excludedId: 'text? -> users.id',
      signedBy: 'text?',
      recordedBy: 'text?',
      amount: 'number?',
      currency: 'text?',
      opensOn: 'text?',
      closesAfter: 'text?',
      since: 'number',
      tallied: 'bit',
    },
    key,
    // One lists "Waiting for me" and one counts it. They hold all that is asked, so neither visits the table.
    indexes: ['queue, requestSeq', 'queue, tallied, since, requestSeq'].map(
      (order) => `${order}, stage, role, excludedId, signedBy, recordedBy, opensOn, closesAfter, currency, amount`,
    ),
  });
  await rebuildTable(
    'openInvoices',
    {
      columns: {
        ...ofRequest,
        outstanding: 'number',
        payable: 'number',
        overrun: 'bit',
        uninvoiced: 'number',
      },
      key,
    },
    { payable: '0', overrun: '0', uninvoiced: '0' },
  );
  await createTable('outdatedRequests', { columns: { requestSeq: ofRequest.requestSeq }, key: ['requestSeq'] });

  await convert(convertInvoices);
  await convert(convertAcceptances);
  await convert(convertRequests);
  await dropColumn('requests', 'acceptedTotal');
};
