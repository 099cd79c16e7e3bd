import { dayIn, shortened, type ReminderLine, type ReminderSection } from '@countersign/core';
import { verbatim } from '@countersign/messages';
import { sql } from 'kysely';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { msg } from '../../platform/messages';
import { selectInvoices, toStoredInvoice, type StoredInvoice } from './stored-invoices';

const MOST_LINES = 10;

function lineFor(
  { id, name, read: { invoiceNumber, sellerName }, addedAt }: StoredInvoice,
  timeZone: string,
): ReminderLine {
  return {
    requestId: null,
    incomingId: id,
    label:
      invoiceNumber && sellerName
        ? msg('incomingInvoice.title', { number: shortened(invoiceNumber, 80), seller: shortened(sellerName, 80) })
        : verbatim(name),
    notes: [msg('incomingInvoice.addedOn', { day: dayIn(timeZone, addedAt) })],
  };
}

/** The part of finance's daily mail that lists open incoming invoices, oldest first. Empty if there are none. */
export async function unrecordedInvoices(db: Database, { timeZone }: CompanySnapshot): Promise<ReminderSection[]> {
  const open = selectInvoices(db.query).where('status', '=', 'open');
  const rows = await open.orderBy('id').limit(MOST_LINES).execute();
  if (rows.length === 0) return [];
  const { total } = await open
    .clearSelect()
    .select(sql<number>`count(*)`.as('total'))
    .executeTakeFirstOrThrow();
  const lines = rows.map((row) => lineFor(toStoredInvoice(row), timeZone));
  return [{ topic: 'incoming', lines, more: total - lines.length }];
}
