import { MAX_CHECKED_LINES, refuse, type CheckResult, type ReadLine } from '@countersign/core';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row, Tables } from '../../platform/database/tables';
import { found } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { Reading } from '../invoice-reading/documents';

const COLUMNS = [
  'id',
  'status',
  'source',
  'name',
  'mimeType',
  'sizeBytes',
  'sha256',
  'storagePath',
  'addedAt',
  'addedBy',
  'digitsKey',
  'orderNumber',
  'orderNumbers',
  'startedRequestId',
  'closedAt',
  'closedBy',
  'comment',
] as const;

type Columns = Pick<Row<'incomingInvoices'>, (typeof COLUMNS)[number]>;

export type StoredInvoice = Columns & Reading;

/** Leaves out the lines of a very long invoice. */
export const selectInvoices = (query: Kysely<Tables>) =>
  query
    .selectFrom('incomingInvoices')
    .select([...COLUMNS, 'reading'])
    .select(sql<string>`case when "lineCount" > ${sql.lit(MAX_CHECKED_LINES)} then '[]' else lines end`.as('lines'));

export function toStoredInvoice({
  reading,
  lines,
  ...columns
}: Columns & { reading: string; lines: string }): StoredInvoice {
  const { read, embeddedProblem } = JSON.parse(reading) as Reading;
  return { ...columns, embeddedProblem, read: { ...read, lines: JSON.parse(lines) as ReadLine[] } };
}

const byId = prepared((query, id: Given<string>) => selectInvoices(query).where('id', '=', id));
const byContent = prepared((query, sha256: Given<string>) => selectInvoices(query).where('sha256', '=', sha256));

export const loadInvoice = async (db: Database, id: string) => toStoredInvoice(found((await byId(db, id))[0]));

export const findByContent = async (db: Database, sha256: string) =>
  (await byContent(db, sha256)).map(toStoredInvoice)[0];

export async function loadWithAllLines(db: Database, id: string): Promise<StoredInvoice> {
  const whole = db.query.selectFrom('incomingInvoices').selectAll().where('id', '=', id);
  return toStoredInvoice(found(await whole.executeTakeFirst()));
}

/** Inside a transaction, and after any request's lock: keeps other writers off the invoice. */
export async function lockInvoice(db: Database, id: string): Promise<StoredInvoice> {
  await db.lock(`incoming invoice ${id}`);
  return loadInvoice(db, id);
}

export async function updateInvoice(db: Database, invoice: StoredInvoice, changes: Partial<Columns>) {
  await db.query.updateTable('incomingInvoices').set(changes).where('id', '=', invoice.id).execute();
  return { ...invoice, ...changes };
}

export const namedOrders = ({ orderNumbers }: StoredInvoice) => (orderNumbers ? orderNumbers.split(' ') : []);

export function checkOpen({ status, closedBy }: StoredInvoice): CheckResult {
  if (status === 'open') return undefined;
  const message = msg(`incomingInvoice.closed.${status}`, { name: closedBy ?? '' });
  return refuse(status === 'recorded' ? 'duplicate_invoice' : 'wrong_stage', { message });
}

const liveEntries = prepared((query, id: Given<string>) =>
  query
    .selectFrom('incomingEntries as entries')
    .innerJoin('invoices', (join) =>
      join.onRef('invoices.requestSeq', '=', 'entries.requestSeq').onRef('invoices.id', '=', 'invoiceId'),
    )
    .innerJoin('requests', 'seq', 'entries.requestSeq')
    .select(['invoices.number', 'amount', 'issuedOn', 'recordedAt', 'sharedTotal'])
    .select(['requests.id as requestId', 'requests.number as requestNumber', 'totalCurrency as currency'])
    .where('incomingId', '=', id)
    .where('voidedAt', 'is', null)
    .orderBy('recordedAt'),
);

/** What is recorded from an incoming invoice, and not voided. */
export async function entriesOf(db: Database, id: string) {
  return (await liveEntries(db, id)).map(({ currency, amount, sharedTotal, ...entry }) => ({
    ...entry,
    amount: { minor: amount, currency },
    shared: sharedTotal !== null,
    sharedTotal: sharedTotal === null ? null : { minor: sharedTotal, currency },
  }));
}
