import type { Kysely } from 'kysely';
import { batchesOf } from '../tables/batches';
import type { Migration, Reference } from './tools';

interface Schema {
  payments: { requestSeq: number; id: string; invoiceIds: string };
  paymentInvoices: { requestSeq: number; paymentId: string; invoiceId: string; position: number };
}

const ofRequest = { requestSeq: 'number -> requests.seq', position: 'number' } as const;
const item = { ...ofRequest, id: 'text' } as const;
const entry = { ...item, recordedBy: 'text -> users.id', recordedAt: 'number', voidedAt: 'number?' } as const;

/** The key starts with the request, so that a request's records are stored together. The id alone is unique too. */
const keyedById = { key: ['requestSeq', 'id'], unique: ['id'] };

const inSameRequest = (column: string, table: string): Reference => ({
  columns: ['requestSeq', column],
  table,
  key: keyedById.key,
});

const sourcing: Migration = async ({ rebuildTable, addReference }) => {
  await rebuildTable('requestLines', {
    columns: { ...item, description: 'text', quantity: 'text', unit: 'text', estUnitPrice: 'text' },
    ...keyedById,
  });
  await rebuildTable('offers', {
    columns: {
      ...item,
      supplierId: 'text -> suppliers.id',
      amount: 'number',
      currency: 'text',
      recoverableTax: 'number?',
      advancePercent: 'text',
      leadTimeDays: 'number',
      validUntil: 'text',
      reference: 'text?',
      notes: 'text?',
      status: 'text',
      passedOver: 'bit',
      createdBy: 'text',
      createdAt: 'number',
    },
    ...keyedById,
    checks: ['amount > 0'],
  });
  await addReference('requests', 'selectedOfferId', 'text? -> offers.id deferrable');
  await rebuildTable('invitations', {
    columns: {
      ...item,
      supplierId: 'text -> suppliers.id',
      replyBy: 'text',
      message: 'text?',
      fileIds: 'text',
      status: 'text',
      closed: 'bit',
      offerId: 'text?',
      invitedBy: 'text -> users.id',
      invitedAt: 'number',
      remindedAt: 'number?',
      mail: 'text',
    },
    ...keyedById,
    references: [inSameRequest('offerId', 'offers')],
  });

  const invitationId = 'text -> invitations.id';
  await rebuildTable('quoteLinks', {
    columns: { digest: 'text', requestId: 'text -> requests.id', invitationId, mailedReplyBy: 'text' },
    key: ['digest'],
    indexes: ['requestId'],
  });
  await rebuildTable('quotePosts', {
    columns: { invitationId, id: 'text', at: 'number' },
    key: ['invitationId', 'id'],
  });
  await rebuildTable('sentQuotes', { columns: { invitationId, terms: 'text' }, key: ['invitationId'] });
};

const deliveries: Migration = async ({ rebuildTable }) => {
  await rebuildTable('deliveries', {
    columns: { ...entry, deliveredOn: 'text', noteNumber: 'text', status: 'text', comment: 'text?' },
    ...keyedById,
  });
  await rebuildTable(
    'deliveryLines',
    {
      columns: { ...ofRequest, deliveryId: 'text', lineId: 'text', receivedQty: 'text' },
      key: ['requestSeq', 'deliveryId', 'lineId'],
      references: [inSameRequest('deliveryId', 'deliveries'), inSameRequest('lineId', 'requestLines')],
    },
    { position: 'row_number() over (partition by "requestSeq", "deliveryId" order by position) - 1' },
  );
};

async function linkPayments(db: Kysely<Schema>): Promise<void> {
  for await (const payments of batchesOf(db, 'payments', ['requestSeq', 'id'])) {
    for (const { requestSeq, id: paymentId, invoiceIds } of payments) {
      if (!invoiceIds) continue;
      const links = invoiceIds
        .split(' ')
        .map((invoiceId, position) => ({ requestSeq, paymentId, invoiceId, position }));
      await db.insertInto('paymentInvoices').values(links).execute();
    }
  }
}

const finance: Migration = async ({ createTable, rebuildTable, dropColumn, convert }) => {
  await rebuildTable('invoices', {
    columns: {
      ...entry,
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
    ...keyedById,
    references: [{ ...inSameRequest('creditsInvoiceId', 'invoices'), deferrable: true }],
    checks: ['amount <> 0'],
    indexes: ['supplierId, digitsKey'],
  });
  await rebuildTable('payments', {
    columns: { ...entry, paidOn: 'text', amount: 'number', reference: 'text', lastInvoice: 'bit', invoiceIds: 'text' },
    ...keyedById,
    checks: ['amount <> 0'],
  });
  await createTable('paymentInvoices', {
    columns: { ...ofRequest, paymentId: 'text', invoiceId: 'text' },
    key: ['requestSeq', 'paymentId', 'invoiceId'],
    references: [inSameRequest('paymentId', 'payments'), inSameRequest('invoiceId', 'invoices')],
  });
  await convert(linkPayments);
  await dropColumn('payments', 'invoiceIds');

  await rebuildTable(
    'openInvoices',
    {
      columns: {
        requestSeq: ofRequest.requestSeq,
        invoiceId: 'text',
        outstanding: 'number',
        payable: 'number',
        overrun: 'bit',
        uninvoiced: 'number',
      },
      key: ['requestSeq', 'invoiceId'],
      references: [inSameRequest('invoiceId', 'invoices')],
    },
    {
      invoiceId: `select id from invoices
        where invoices."requestSeq" = "openInvoices"."requestSeq" and invoices.position = "openInvoices".position`,
    },
  );
};

export const recordIds: Migration = async (tools) => {
  for (const migrate of [sourcing, deliveries, finance]) await migrate(tools);
  await tools.addReference('company', 'escalateToId', 'text? -> users.id');
};
