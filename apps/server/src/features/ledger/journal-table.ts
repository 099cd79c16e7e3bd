import type { JournalRow, LedgerExport } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Column, Table } from '../documents/send-table';
import { entriesIn, type DatedEntry } from './read-exports';

interface RowWithEntry extends JournalRow {
  entry: DatedEntry;
}

/** A ledger's import goes by these names, so they are the same in every language. Add new ones only at the end. */
const COLUMNS: Column<RowWithEntry>[] = [
  { header: 'date', type: 'date', value: ({ entry }) => entry.postedOn },
  { header: 'document', width: 18, value: ({ entry }) => entry.document },
  { header: 'text', width: 56, value: ({ entry }) => entry.text },
  { header: 'debit', width: 32, value: ({ debit }) => debit },
  { header: 'credit', width: 32, value: ({ credit }) => credit },
  { header: 'amount', type: 'number', value: ({ amount }) => amount },
  { header: 'currency', width: 10, value: ({ entry }) => entry.currency },
  { header: 'rate', type: 'number', value: ({ entry }) => entry.rate },
  { header: 'companyAmount', type: 'number', value: ({ companyAmount }) => companyAmount },
  { header: 'companyCurrency', width: 10, value: ({ entry }) => entry.companyCurrency },
  { header: 'taxCode', width: 10, value: ({ taxCode }) => taxCode },
  { header: 'costCentre', width: 14, value: ({ entry }) => entry.costCentre },
  { header: 'supplier', value: ({ entry }) => entry.supplier },
  { header: 'kind', width: 12, value: ({ entry }) => entry.kind },
  { header: 'documentDate', type: 'date', value: ({ entry }) => entry.documentDate },
  { header: 'dueDate', type: 'date', value: ({ entry }) => entry.dueDate },
  { header: 'paymentReference', value: ({ entry }) => entry.paymentReference },
  { header: 'request', width: 16, value: ({ entry }) => entry.request },
  { header: 'entry', width: 18, value: ({ entry }) => entry.reference },
  { header: 'reverses', width: 18, value: ({ entry }) => entry.reverses },
  { header: 'files', width: 56, value: ({ entry }) => entry.documents.map(({ path }) => path).join(' | ') },
];

async function* rowsIn(db: Database, exportId: string): AsyncGenerator<RowWithEntry> {
  for await (const entry of entriesIn(db, exportId)) for (const row of entry.rows) yield { ...row, entry };
}

export function journalTable(db: Database, { id, number, through }: LedgerExport): Table<RowWithEntry> {
  return { name: ['journal', number, through].filter(Boolean).join('_'), columns: COLUMNS, rows: rowsIn(db, id) };
}
