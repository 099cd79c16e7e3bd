import {
  checkIncomingInvoice,
  field,
  isReadyToRecord,
  recordingCurrency,
  type CountedPage,
  type IncomingInvoice,
  type IncomingInvoiceQuery,
  type IncomingOverview,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { containsWords } from '../../platform/database/dialects/dialect';
import { inTurns } from '../../platform/event-loop-turns';
import { readCursor, toPage } from '../../platform/http/paging';
import { lookUpContext } from './look-up';
import { loadInvoice, selectInvoices, toStoredInvoice } from './stored-invoices';
import { viewOf } from './view';

/** Later ones come into the overview as these are recorded. */
const MAX_IN_OVERVIEW = 2000;

export async function listInvoices(
  db: Database,
  caller: Caller,
  query: IncomingInvoiceQuery,
): Promise<CountedPage<IncomingInvoice>> {
  const { status, q, order = 'desc' } = query;
  let matching = selectInvoices(db.query);
  if (status) matching = matching.where('status', '=', status);
  if (q) matching = matching.where(containsWords('search', q));

  const after = readCursor(query, field.id());
  const rest = after ? matching.where('id', order === 'asc' ? '>' : '<', after) : matching;
  const rows = await rest
    .orderBy('id', order)
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query, ({ id }) => id, toStoredInvoice);
  const items = [];
  for await (const invoice of inTurns(page.items)) items.push(await viewOf(db, caller, invoice));

  const counting = matching.clearSelect().select(sql<number>`count(*)`.as('total'));
  return { ...page, items, ...(query.total && (await counting.executeTakeFirst())) };
}

export async function overviewOf(
  db: Database,
  company: CompanySnapshot,
  callerLeft: AbortSignal,
): Promise<IncomingOverview> {
  const open = await db.query
    .selectFrom('incomingInvoices')
    .select(['id', 'source', 'orderNumber'])
    .where('status', '=', 'open')
    .orderBy('id')
    .limit(MAX_IN_OVERVIEW)
    .execute();

  const ready: IncomingOverview['ready'] = [];
  for await (const { id } of inTurns(open.filter(({ source, orderNumber }) => source === 'e_invoice' && orderNumber))) {
    callerLeft.throwIfAborted();
    const context = await lookUpContext(db, company, await loadInvoice(db, id));
    const { values, findings } = checkIncomingInvoice(context);
    if (!context.order || !values.invoiceAmount || !isReadyToRecord({ ...context, findings })) continue;
    const amount = { amount: values.invoiceAmount, currency: recordingCurrency(context) };
    ready.push({ id, requestId: context.order.purchase.id, amount });
  }
  const readyIds = new Set(ready.map(({ id }) => id));
  return { ready, toCheck: open.map(({ id }) => id).filter((id) => !readyIds.has(id)) };
}
