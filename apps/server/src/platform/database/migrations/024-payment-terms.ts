import { sql } from 'kysely';
import type { Migration } from './tools';

export const paymentTerms: Migration = async ({ addColumn, addIndex, convert }) => {
  await addColumn('invoices', 'directDebit', 'bit', 0);
  for (const column of ['discountPercent', 'discountUntil', 'paymentId']) await addColumn('invoices', column, 'text?');
  await addColumn('payments', 'beyondApproval', 'bit', 0);
  await addColumn('openInvoices', 'discount', 'number', 0);

  for (const table of ['invoices', 'suppliers'])
    for (const column of ['holdReason', 'heldOn']) await addColumn(table, column, 'text?');
  await addIndex('suppliers', 'heldOn where "heldOn" is not null');

  // A prepaid purchase now waits to be closed, and no longer for an invoice.
  await convert((db) =>
    sql`insert into "outdatedRequests" select distinct "requestSeq" from tasks
      where action = 'record_invoice' and "requestSeq" not in (select "requestSeq" from "outdatedRequests")`.execute(
      db,
    ),
  );
};
